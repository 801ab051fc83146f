import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingProduct } from '@/components/catalog/missing-product';
import { Screen } from '@/components/layout';
import { MoveRow } from '@/components/stock/move-row';
import { MoveSheet } from '@/components/stock/move-sheet';
import { StockActions } from '@/components/stock/stock-actions';
import { StockFacts } from '@/components/stock/stock-facts';
import { Banner, Card, Chip, ChipRow, EmptyState, List } from '@/components/ui';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import { useServerList } from '@/hooks/sync/use-server';
import type { DetailProps } from '@/navigation/types';
import { useOverlay } from '@/stores/overlay';

// Sales soon bury the moves that someone may need to correct.
const TYPES = [undefined, 'stock_in', 'adjust', 'production', 'sale'] as const;

export function StockHistoryScreen({ route }: DetailProps<'StockHistory'>): ReactElement {
  const { t } = useTranslation();
  const { productId } = route.params;
  const productOf = useProductLookup();
  const product = productOf(productId);
  const [type, setType] = useState<(typeof TYPES)[number]>();
  const [openId, setOpenId] = useState<string>();
  const sent = useServerList(['stock-moves', productId, type], (api, cursor) =>
    api.stockMoves({ productId, type, cursor }),
  );
  const { listed } = useOverlay();
  if (!product) return <MissingProduct />;

  const moves = listed('stockMoves', sent.items).filter(
    (move) => move.productId === productId && (!type || move.type === type),
  );
  const opened = moves.find((move) => keyOf(move) === openId);

  const header = (
    <>
      <StockFacts product={product} />
      {moves.some(({ isCancelling }) => isCancelling) && (
        <Banner tone="warn" message={t('stock.history.cancelling')} />
      )}
      <StockActions product={product} />
      <ChipRow>
        {TYPES.map((each) => (
          <Chip
            key={each ?? 'all'}
            label={each ? t(`stock.history.types.${each}`) : t('common.all')}
            selected={each === type}
            onPress={() => setType(each)}
          />
        ))}
      </ChipRow>
    </>
  );
  return (
    <Screen title={product.name} subtitle={t('stock.history.title')}>
      <List
        items={moves}
        keyOf={keyOf}
        renderItem={(move) => (
          <Card flush>
            <MoveRow move={move} onPress={() => setOpenId(keyOf(move))} />
          </Card>
        )}
        header={header}
        empty={
          <EmptyState
            compact
            icon="time-outline"
            title={t('stock.history.empty.title')}
            message={t('stock.history.empty.message')}
          />
        }
        loading={sent.isPending || sent.isLoadingMore}
        error={sent.error}
        onRetry={sent.refetch}
        onRefresh={sent.refetch}
        onEndReached={sent.loadMore}
      />
      {opened && <MoveSheet product={product} move={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

/** The same before and after a move is sent. */
const keyOf = ({ type, refId }: { type: string; refId: string }): string => `${type}:${refId}`;
