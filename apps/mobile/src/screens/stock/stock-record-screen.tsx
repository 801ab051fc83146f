import { payloadOf, type StockRecord } from '@cashier/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout';
import { PurchaseFacts } from '@/components/purchases/purchase-facts';
import { LevelRow } from '@/components/stock/level-row';
import { MoveFigures } from '@/components/stock/move-sheet';
import { RecordActions } from '@/components/stock/record-actions';
import { RecordFacts } from '@/components/stock/record-facts';
import { RecordState } from '@/components/stock/record-state';
import { SendBadge } from '@/components/sync/send-badge';
import { Button, Card, LoadingState, RetryState, Text } from '@/components/ui';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import { useServerRead } from '@/hooks/sync/use-server';
import { useAppNavigation } from '@/navigation/hooks';
import type { DetailProps } from '@/navigation/types';
import { costingOver } from '@/services/catalog/lookups';
import { movesOfRecord } from '@/services/stock/history';
import { useStockRecord } from '@/stores/records';

function OwnMove({ record }: { record: StockRecord }): ReactElement | null {
  const navigation = useAppNavigation();
  const productOf = useProductLookup();
  // A batch's own move comes after its ingredients'.
  const move = movesOfRecord(record, costingOver(productOf)).at(-1);
  const product = move && productOf(move.productId);
  if (!product) return null;
  const openHistory = (): void => navigation.navigate('StockHistory', { productId: product.id });
  return (
    <>
      <LevelRow product={product} onPress={openHistory} />
      <Card>
        {move.reason ? <Text tone="second">{move.reason}</Text> : null}
        <MoveFigures move={move} unit={product.unit} />
      </Card>
    </>
  );
}

export function StockRecordScreen({ navigation, route }: DetailProps<'StockRecord'>): ReactElement {
  const { t } = useTranslation();
  const { id } = route.params;
  const held = useStockRecord(id);
  const read = useServerRead(['stock-record', id], (api) => api.stockRecord(id), {
    enabled: !held,
  });
  const record = held ?? read.data;

  // Whoever has just corrected it expects to see the new one.
  const [standingId, setStandingId] = useState<string>();
  if (record && !record.cancelledAt && standingId !== id) setStandingId(id);
  const successor = standingId === id ? record?.replacedBy : undefined;
  useEffect(() => {
    if (successor) navigation.setParams({ id: successor });
  }, [navigation, successor]);

  if (!record) {
    return (
      <ScrollScreen title={t('stock.title')}>
        {read.error ? <RetryState error={read.error} onRetry={read.refetch} /> : <LoadingState />}
      </ScrollScreen>
    );
  }

  const purchase = payloadOf(record, 'stock.purchase');
  const { replacedBy } = record;
  return (
    <ScrollScreen title={t(`stock.records.${record.kind.replace('stock.', '') as 'in'}`)}>
      <RecordState record={record} />
      {replacedBy && (
        <Button
          variant="tinted"
          label={t('stock.history.openCorrection')}
          onPress={() => navigation.setParams({ id: replacedBy })}
        />
      )}
      <Card>
        <SendBadge of={id} />
        <RecordFacts createdAt={record.createdAt} memberId={record.memberId} entered={record} />
      </Card>
      {purchase ? <PurchaseFacts purchase={purchase} /> : <OwnMove record={record} />}
      <RecordActions record={record} />
    </ScrollScreen>
  );
}
