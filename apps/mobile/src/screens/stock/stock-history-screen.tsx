import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingProduct } from '@/components/catalog/missing-product';
import { Screen } from '@/components/layout';
import { MoveRow } from '@/components/stock/move-row';
import { MoveSheet } from '@/components/stock/move-sheet';
import { StockActions } from '@/components/stock/stock-actions';
import { StockFacts } from '@/components/stock/stock-facts';
import { Card, Chip, ChipRow, EmptyState, List } from '@/components/ui';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import { useStockHistory } from '@/hooks/stock/use-stock-history';
import { pagingOf } from '@/hooks/sync/use-server';
import type { DetailProps } from '@/navigation/types';

// Sales soon bury the moves that someone may need to correct.
const TYPES = [undefined, 'stock_in', 'adjust', 'stock_out', 'production', 'sale'] as const;

export function StockHistoryScreen({ route }: DetailProps<'StockHistory'>): ReactElement {
  const { t } = useTranslation();
  const { productId } = route.params;
  const productOf = useProductLookup();
  const product = productOf(productId);
  const [type, setType] = useState<(typeof TYPES)[number]>();
  const [openId, setOpenId] = useState<string>();
  const history = useStockHistory(productId, type);
  if (!product) return <MissingProduct />;

  const moves = history.items;
  const opened = moves.find((move) => keyOf(move) === openId);

  const header = (
    <>
      <StockFacts product={product} />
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
        {...pagingOf(history)}
      />
      {opened && <MoveSheet product={product} move={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}

/** The same before and after a move is history. */
const keyOf = ({ type, refId }: { type: string; refId: string }): string => `${type}:${refId}`;
