import { DELETION_DAYS } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, ListRow } from '@/components/ui';
import { useAction } from '@/hooks/use-action';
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
      title: t('people.deletion.business.title', { name }),
      message: t('people.deletion.business.message', { days: DELETION_DAYS }),
      confirmLabel: t('people.deletion.business.confirm'),
    });
    if (isSure) await requestDeletion();
  }

  return (
    <ListRow
      icon="trash-outline"
      tone="bad"
      title={t('people.deletion.title')}
      subtitle={
        isRequested
          ? t('people.deletion.business.requested')
          : t('people.deletion.business.help', { days: DELETION_DAYS })
      }
      onPress={isRequested ? undefined : () => run(request)}
    />
  );
}
