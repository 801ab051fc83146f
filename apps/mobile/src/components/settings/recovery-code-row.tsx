import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordDialog } from '@/components/auth/password-dialog';
import { DialogRow } from '@/components/ui';
import { renewRecoveryCode } from '@/stores/session';

export function RecoveryCodeRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogRow
      icon="key-outline"
      title={t('settings.recoveryCode.title')}
      subtitle={t('settings.recoveryCode.help')}
    >
      {(onClose) => (
        <PasswordDialog
          icon="key-outline"
          title={t('settings.recoveryCode.title')}
          message={t('settings.recoveryCode.message')}
          confirmLabel={t('settings.recoveryCode.confirm')}
          onConfirm={renewRecoveryCode}
          onClose={onClose}
        />
      )}
    </DialogRow>
  );
}
