import { reasonField } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner, Dialog, type DialogProps } from '@/components/ui';
import { askToDiscard } from '@/hooks/ui/use-discard-guard';
import { TextField } from './text-fields';
import { useSubmit } from './use-submit';
import { useZodForm } from './use-zod-form';

const reasonForm = z.object({ reason: reasonField });

interface ReasonDialogProps extends Omit<DialogProps, 'action'> {
  confirmLabel: string;
  placeholder?: string;
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  onConfirm: (reason: string) => unknown;
}

export function ReasonDialog(props: ReasonDialogProps): ReactElement | null {
  return props.visible ? <OpenReasonDialog {...props} /> : null;
}

function OpenReasonDialog({
  confirmLabel,
  placeholder,
  onConfirm,
  onClose,
  children,
  tone = 'bad',
  ...dialog
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(reasonForm, { reason: '' });
  const { submit, busy, error } = useSubmit(form, async ({ reason }) => {
    await onConfirm(reason);
    onClose();
  });
  async function leave(): Promise<void> {
    if (!form.getValues('reason')?.trim() || (await askToDiscard(t))) onClose();
  }
  return (
    <Dialog
      {...dialog}
      tone={tone}
      onClose={leave}
      action={{ label: confirmLabel, busy, onPress: submit }}
    >
      {children}
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        placeholder={placeholder}
        onSubmitEditing={submit}
      />
      {error && <Banner tone="bad" message={error} />}
    </Dialog>
  );
}
