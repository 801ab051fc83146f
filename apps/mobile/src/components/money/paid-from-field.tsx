import {
  contactPlace,
  dateField,
  isContactKind,
  placeKindOf,
  recordOfPlace,
  type LocalDate,
  type Place,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBoundField } from '@/components/form';
import { Chip, Folded } from '@/components/ui';
import { useHasCountedMoney } from '@/hooks/money/use-accounts';
import { today } from '@/stores/session';
import { AccountChips } from './account-chips';
import { ContactInput } from './contact-input';
import { ContactSheet } from './contact-sheet';
import { DueDateInput } from './due-date-input';

interface PaidFromFieldProps<Values extends FieldValues, Output> {
  /** Of a form that has `paidFrom` and `dueDate`. */
  control: Control<Values, unknown, Output>;
  /** The day of the record, from which a due date is counted. */
  day?: LocalDate;
  /** Where the form names the supplier itself. It must then keep an owed `paidFrom` in step. */
  supplierId?: string | null;
  /** It may have been paid before these books began. */
  offersOpening?: boolean;
  /** The form folds it away itself. */
  isOpen?: boolean;
}

/** What paid for something, or whom it is owed to and by when. */
export function PaidFromField<Values extends FieldValues, Output>({
  control,
  day,
  supplierId,
  offersOpening,
  isOpen,
}: PaidFromFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const paidFrom = useBoundField({ control, name: 'paidFrom' as FieldPath<Values> });
  const dueDate = useBoundField({ control, name: 'dueDate' as FieldPath<Values> });
  const place = String(paidFrom.value ?? 'owner');
  const kind = placeKindOf(place);
  const isOwed = isContactKind(kind);
  const [isFinding, setFinding] = useState(false);
  const hasCounted = useHasCountedMoney();
  const [isFolded] = useState(!isOpen && place === 'owner' && !hasCounted);

  function pay(from: Place): void {
    paidFrom.onChange(from);
    dueDate.onChange(null);
  }

  function owe(contactId: string): void {
    setFinding(false);
    paidFrom.onChange(contactPlace(isOwed ? kind : 'supplier', contactId));
  }

  const fields = (
    <>
      <AccountChips
        withOwner
        label={t('money.paidFrom.label')}
        hideLabel={isFolded}
        hint={kind === 'opening' ? t('money.paidFrom.openingHint') : undefined}
        value={place}
        error={paidFrom.error}
        onChange={pay}
      >
        <Chip
          role="radio"
          label={t('money.paidFrom.owed')}
          selected={isOwed}
          onPress={() => isOwed || (supplierId ? owe(supplierId) : setFinding(true))}
        />
        {(offersOpening || kind === 'opening') && (
          <Chip
            role="radio"
            label={t('money.paidFrom.opening')}
            selected={kind === 'opening'}
            onPress={() => pay('opening')}
          />
        )}
      </AccountChips>
      {isOwed && recordOfPlace(place) !== supplierId && (
        <ContactInput
          kind={kind}
          label={t('money.paidFrom.owedTo')}
          value={recordOfPlace(place)}
          onChange={owe}
        />
      )}
      {isOwed && (
        <DueDateInput
          day={dateField.safeParse(day).data ?? today()}
          value={dueDate.value as LocalDate | null}
          error={dueDate.error}
          onChange={dueDate.onChange}
        />
      )}
      {isFinding && (
        <ContactSheet
          kind="supplier"
          onChoose={({ id }) => owe(id)}
          onClose={() => setFinding(false)}
        />
      )}
    </>
  );
  if (!isFolded) return fields;
  return (
    <Folded
      title={t('money.paidFrom.label')}
      summary={t('money.paidFrom.owner')}
      isForcedOpen={place !== 'owner'}
    >
      {fields}
    </Folded>
  );
}
