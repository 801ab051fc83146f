import { moneyField, type Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MoneyField, useFocusOnOpen, useSubmit, useZodForm } from '@/components/form';
import { Banner, Dialog, type DialogProps } from '@/components/ui';

const schema = z.object({ float: moneyField });

interface FloatDialogProps extends Pick<DialogProps, 'title' | 'message' | 'onClose' | 'children'> {
  float: Money | null;
  confirmLabel: string;
  onConfirm: (float: Money) => Promise<void>;
}

export function FloatDialog({
  float,
  confirmLabel,
  onConfirm,
  children,
  ...dialog
}: FloatDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(schema, { float });
  useFocusOnOpen(form.setFocus, 'float');
  const { submit, busy, error } = useSubmit(form, (values) => onConfirm(values.float));
  return (
    <Dialog
      visible
      icon="lock-open-outline"
      action={{ label: confirmLabel, busy, onPress: submit }}
      {...dialog}
    >
      <MoneyField
        control={form.control}
        name="float"
        label={t('shifts.float')}
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
      {children}
    </Dialog>
  );
}
