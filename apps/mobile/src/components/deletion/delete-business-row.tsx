import { DELETION_DAYS } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordDialog } from '@/components/auth/password-dialog';
import { DialogRow } from '@/components/ui';
import { requestDeletion, useBusiness, useReadOnly } from '@/stores/session';

export function DeleteBusinessRow(): ReactElement {
  const { t } = useTranslation();
  const { name } = useBusiness();
  const isRequested = useReadOnly();
  return (
    <DialogRow
      icon="trash-outline"
      tone="bad"
      title={t('deletion.title')}
      subtitle={
        isRequested
          ? t('deletion.business.requested')
          : t('deletion.business.help', { days: DELETION_DAYS })
      }
      disabled={isRequested}
    >
      {(onClose) => (
        <PasswordDialog
          tone="bad"
          icon="trash-outline"
          title={t('deletion.business.title', { name })}
          message={t('deletion.business.message', { days: DELETION_DAYS })}
          confirmLabel={t('deletion.business.confirm')}
          onConfirm={requestDeletion}
          onClose={onClose}
        />
      )}
    </DialogRow>
  );
}
