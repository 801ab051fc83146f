import { DELETION_DAYS } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, ListRow } from '@/components/ui';
import { useAction } from '@/hooks/ui/use-action';
import { requestDeletion, useBusiness, useReadOnly } from '@/stores/session';

export function DeleteBusinessRow(): ReactElement {
  const { t } = useTranslation();
  const { name } = useBusiness();
  const isRequested = useReadOnly();
  const { run } = useAction();

  async function request(): Promise<void> {
    const isSure = await confirm({
      tone: 'bad',
      icon: 'trash-outline',
      title: t('deletion.business.title', { name }),
      message: t('deletion.business.message', { days: DELETION_DAYS }),
      confirmLabel: t('deletion.business.confirm'),
    });
    if (isSure) await requestDeletion();
  }

  return (
    <ListRow
      icon="trash-outline"
      tone="bad"
      title={t('deletion.title')}
      subtitle={
        isRequested
          ? t('deletion.business.requested')
          : t('deletion.business.help', { days: DELETION_DAYS })
      }
      onPress={isRequested ? undefined : () => run(request)}
    />
  );
}
