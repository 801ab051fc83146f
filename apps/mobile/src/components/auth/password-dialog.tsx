import { passwordBody } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField, useSubmit, useZodForm } from '@/components/form';
import { Banner, Dialog } from '@/components/ui';
import type { DialogProps } from '@/components/ui/dialog';
import type { PasswordBody } from '@/services/api/api';
import { blamePassword } from '@/services/auth/wrong-password';

interface PasswordDialogProps extends Omit<DialogProps, 'visible' | 'action'> {
  confirmLabel: string;
  onConfirm: (body: PasswordBody) => Promise<void>;
}

/** Asks for the user's password before a grave step, and closes once that is done. */
export function PasswordDialog({
  confirmLabel,
  onConfirm,
  children,
  ...dialog
}: PasswordDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(passwordBody, { password: '' });
  const { submit, busy, error } = useSubmit(form, async (body) => {
    await onConfirm(body).catch(blamePassword);
    dialog.onClose();
  });
  return (
    <Dialog visible {...dialog} action={{ label: confirmLabel, busy, onPress: submit }}>
      {children}
      <PasswordField control={form.control} name="password" label={t('auth.password')} />
      {error && <Banner tone="bad" message={error} />}
    </Dialog>
  );
}
