import { contactPlace, type Contact, type ContactKind } from '@cashier/core';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '@/components/form';
import { Banner, Button, Sheet } from '@/components/ui';
import { askToDiscard } from '@/hooks/ui/use-discard-guard';
import { haptics } from '@/services/haptics';
import { DEBT_ACTS } from './act-looks';
import { MoveFields } from './move/move-fields';
import { useMoveForm } from './move/use-move-form';

interface PaymentSheetProps {
  kind: ContactKind;
  contact: Contact;
  onClose: () => void;
}

/** A customer's instalment or deposit, or the shop's payment to a supplier or a lender. */
export function PaymentSheet({ kind, contact, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const move = useMoveForm({ act: DEBT_ACTS[kind].pay, place: contactPlace(kind, contact.id) });
  const { isDirty } = useFormState({ control: move.form.control });
  const { submit, busy, error } = useSubmit(move.form, async (values) => {
    await move.save(values);
    haptics.success();
    onClose();
  });

  async function leave(): Promise<void> {
    if (!isDirty || (await askToDiscard(t))) onClose();
  }

  return (
    <Sheet
      visible
      title={t(`money.debts.${kind}.payment`, { name: contact.name })}
      onClose={leave}
      footer={
        <>
          {error && <Banner tone="bad" message={error} />}
          <Button
            variant="good"
            icon="checkmark"
            label={t('common.save')}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <MoveFields hasPerson move={move} onSubmit={submit} />
    </Sheet>
  );
}
