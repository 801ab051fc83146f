import { moneyField } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MoneyField, useSubmit, useZodForm } from '@/components/form';
import { useFocusOnOpen } from '@/components/sales/cart/use-focus-on-open';
import { Banner, Button, Dialog, toast } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { newId, submit } from '@/stores/outbox';
import { deviceId } from '@/stores/shifts';

const schema = z.object({ float: moneyField });

interface OpenShiftDialogProps {
  onOpened: () => void;
  /** Offers to go on with no shift. */
  onSkip?: () => void;
  onClose: () => void;
}

/** It proposes no float: one that is only confirmed says nothing about the drawer. */
export function OpenShiftDialog({ onOpened, onSkip, onClose }: OpenShiftDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [id] = useState(newId);
  const form = useZodForm(schema, { float: null });
  useFocusOnOpen(form.setFocus, 'float');
  const opening = useSubmit(form, async ({ float }) => {
    await submit('shift.open', { id, float, deviceId: deviceId() });
    toast(t('shifts.open.done', { amount: format.money(float) }));
    onOpened();
  });
  return (
    <Dialog
      visible
      icon="lock-open-outline"
      title={t('shifts.open.title')}
      message={t('shifts.open.message')}
      action={{ label: t('shifts.open.confirm'), busy: opening.busy, onPress: opening.submit }}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="float"
        label={t('shifts.float')}
        onSubmitEditing={opening.submit}
      />
      {opening.error && <Banner tone="bad" message={opening.error} />}
      {onSkip && (
        <Button variant="plain" size="small" label={t('shifts.open.skip')} onPress={onSkip} />
      )}
    </Dialog>
  );
}
