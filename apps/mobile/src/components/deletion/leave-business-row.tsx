import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordDialog } from '@/components/auth/password-dialog';
import { DialogRow } from '@/components/ui';
import { leaveEmptyBusiness, useBusiness } from '@/stores/session';

export function LeaveBusinessRow(): ReactElement {
  const { t } = useTranslation();
  const { name } = useBusiness();
  return (
    <DialogRow
      icon="exit-outline"
      tone="warn"
      title={t('deletion.empty.row')}
      subtitle={t('deletion.empty.help')}
    >
      {(onClose) => (
        <PasswordDialog
          tone="bad"
          icon="exit-outline"
          title={t('deletion.empty.title', { name })}
          message={t('deletion.empty.message')}
          confirmLabel={t('deletion.empty.confirm')}
          onConfirm={leaveEmptyBusiness}
          onClose={onClose}
        />
      )}
    </DialogRow>
  );
}
