import { contactPlace, isContactKind, recordOfPlace } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoundField } from '@/components/form';
import { AccountChips } from '../account-chips';
import { ContactInput } from '../contact-input';
import type { MoveForm } from './use-move-form';

/** One end of a move, where there is anything to choose. */
export function EndField({
  move,
  name,
}: {
  move: MoveForm;
  name: 'from' | 'to';
}): ReactElement | null {
  const { t } = useTranslation();
  const { value, onChange, error } = useBoundField({ control: move.form.control, name });
  const kinds = move.rules[name];
  const [kind] = kinds;
  if (isContactKind(kind)) {
    return (
      <ContactInput
        kind={kind}
        value={recordOfPlace(String(value))}
        error={error}
        onChange={(id) => onChange(contactPlace(kind, id))}
      />
    );
  }
  if (kind !== 'money') return null;
  return (
    <AccountChips
      label={t(`money.move.${name}`)}
      withOwner={kinds.includes('owner')}
      value={String(value)}
      error={error}
      onChange={onChange}
    />
  );
}
