import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordDialog } from '@/components/auth/password-dialog';
import { Banner, DialogRow, toast } from '@/components/ui';
import { useOwnUnsent } from '@/stores/own-unsent';
import { deleteAccount } from '@/stores/session';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogRow
      icon="trash-outline"
      tone="bad"
      title={t('deletion.title')}
      subtitle={t('deletion.account.help')}
    >
      {(onClose) => <DeleteAccountDialog onClose={onClose} />}
    </DialogRow>
  );
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const count = useOwnUnsent('all');
  return (
    <PasswordDialog
      tone="bad"
      icon="trash-outline"
      title={t('deletion.account.title')}
      message={t('deletion.account.message')}
      confirmLabel={t('deletion.account.confirm')}
      onConfirm={(body) => deleteAccount(body).then(() => toast(t('deletion.account.done')))}
      onClose={onClose}
    >
      {count > 0 && <Banner tone="warn" message={t('deletion.account.unsent', { count })} />}
    </PasswordDialog>
  );
}
