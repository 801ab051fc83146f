import { payloadOf, purchaseTotal, type StockRecord } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { MOVE_LOOKS } from '@/components/stock/move-label';
import { SendBadge } from '@/components/sync/send-badge';
import { Badge, Button, Card, EmptyState, List, ListRow } from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useFormat } from '@/hooks/language/use-format';
import { pagingOf, useServerList } from '@/hooks/sync/use-server';
import { useAppNavigation } from '@/navigation/hooks';
import { useOverlay } from '@/stores/overlay';
import { usePurchaseDraft } from '@/stores/purchase-draft';
import { useContact } from '@/stores/records';
import { useToday } from '@/stores/session';

const kind = 'stock.purchase';

function PurchaseRow({ record }: { record: StockRecord }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const today = useToday();
  const purchase = payloadOf(record, kind);
  const supplier = useContact(purchase?.supplierId);
  if (!purchase) return null;
  const { id, createdAt, cancelledAt } = record;
  const day = format.dayOf(createdAt);
  const facts = [
    format.date(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'),
    t('catalog.count', { count: purchase.lines.length }),
    purchase.reference,
  ];
  return (
    <Card flush>
      <ListRow
        {...MOVE_LOOKS.purchase}
        title={supplier?.name ?? t('purchases.one')}
        subtitle={facts.filter(Boolean).join(' · ')}
        value={format.money(purchaseTotal(purchase))}
        valueTone={cancelledAt ? 'faint' : undefined}
        onPress={() => navigation.navigate('StockRecord', { id })}
      >
        <View className="flex-row flex-wrap gap-1">
          {cancelledAt && <Badge tone="bad" label={t('stock.history.cancelled')} />}
          <SendBadge of={id} />
        </View>
      </ListRow>
    </Card>
  );
}

export function PurchasesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const mayAdd = useMayWrite('moveStock');
  const hasDraft = usePurchaseDraft(({ draft }) => draft !== null);
  const sent = useServerList(['purchases'], (api, cursor) => api.stockRecords({ kind, cursor }));
  const purchases = useOverlay()
    .over('stockRecords', sent.items)
    .filter((record) => record.kind === kind && !record.replacedBy)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return (
    <Screen
      title={t('purchases.title')}
      footer={
        mayAdd && (
          <Button
            icon={hasDraft ? 'create-outline' : 'add'}
            label={t(hasDraft ? 'purchases.draft.resume' : 'purchases.new')}
            onPress={() => navigation.navigate('Purchase')}
          />
        )
      }
    >
      <List
        items={purchases}
        keyOf={({ id }) => id}
        renderItem={(record) => <PurchaseRow record={record} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('purchases.empty.title')}
            message={t('purchases.empty.message')}
          />
        }
        {...pagingOf(sent)}
      />
    </Screen>
  );
}
