import type { ListedApproval } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { Card, EmptyState, List, ListRow } from '@/components/ui';
import { useMemberName } from '@/hooks/business/use-member-name';
import { useFormat } from '@/hooks/language/use-format';
import { pagingOf, useServerList } from '@/hooks/sync/use-server';
import type { DetailProps } from '@/navigation/types';

export function ApprovalsScreen({ navigation }: DetailProps<'Approvals'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useMemberName();
  const read = useServerList(['approvals'], (api, cursor) => api.approvals(cursor));

  const detailOf = (approval: ListedApproval): string =>
    t('pins.list.detail', {
      manager: nameOf(approval.approvedBy),
      cashier: nameOf(approval.memberId),
      device: approval.devicePrefix ?? '?',
      time: format.dateTime(approval.createdAt, 'short'),
    });

  return (
    <Screen title={t('pins.list.title')}>
      <List
        items={read.items}
        keyOf={({ id }) => id}
        renderItem={(approval) => (
          <Card flush>
            <ListRow
              title={`${t(`pins.list.acts.${approval.act}`)} · ${approval.number}`}
              subtitle={detailOf(approval)}
              value={format.money(approval.amount)}
              onPress={() => navigation.navigate('SaleDetail', { saleId: approval.saleId })}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('pins.list.none')}
            message={t('pins.list.noneHint')}
          />
        }
        {...pagingOf(read)}
      />
    </Screen>
  );
}
