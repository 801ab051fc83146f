import {
  indexByName,
  searchIndex,
  needsRestocking,
  previewOf,
  stockLevel,
  stockWorth,
  sumMoney,
  type Product,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTiles } from '@/components/catalog/action-tiles';
import { Screen } from '@/components/layout';
import { LevelRow } from '@/components/stock/level-row';
import {
  Button,
  Card,
  Chip,
  ChipRow,
  EmptyState,
  FigureRow,
  List,
  SearchField,
} from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useMayWrite } from '@/hooks/business/use-may-write';
import type { DetailProps } from '@/navigation/types';
import { stockOf } from '@/services/stock/history';
import { useProducts } from '@/stores/records';
import { useCan } from '@/stores/session';
import { syncNow } from '@/stores/sync';

const FILTERS = {
  all: () => true,
  low: (product: Product) => !product.archived && needsRestocking(stockLevel(product)),
  belowZero: (product: Product) => stockLevel(product) === 'below_zero',
};
const FILTER_NAMES = ['all', 'low', 'belowZero'] as const;

export function StockScreen({ navigation }: DetailProps<'Stock'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seesBooks = useCan('seeBooks');
  const mayMove = useMayWrite('moveStock');
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<keyof typeof FILTERS>('all');
  // An archived product stays while it has stock, since the books still value it.
  const tracked = useProducts().filter((p) => p.trackStock && (!p.archived || p.stockQty !== 0));
  const index = indexByName(tracked);
  const worth = previewOf(() => sumMoney(tracked.map(stockOf).map(stockWorth)));

  const header = (
    <>
      {seesBooks && worth !== undefined && (
        <Card>
          <FigureRow
            strong
            label={t('stock.worth')}
            note={t('stock.worthNote')}
            value={format.money(worth)}
          />
        </Card>
      )}
      <ActionTiles
        tiles={[
          seesBooks && {
            label: t('purchases.title'),
            icon: 'document-text-outline',
            tone: 'good',
            onPress: () => navigation.navigate('Purchases'),
          },
          mayMove && {
            label: t('stock.sheet.title'),
            icon: 'clipboard-outline',
            tone: 'warn',
            onPress: () => navigation.navigate('CountSheet'),
          },
          seesBooks && {
            label: t('stock.shopping.title'),
            icon: 'cart-outline',
            tone: 'accent',
            onPress: () => navigation.navigate('ShoppingList'),
          },
        ]}
      />
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`stock.filters.${name}`, {
              total: format.count(tracked.filter(FILTERS[name]).length),
            })}
            selected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
    </>
  );
  const empty = tracked.length === 0 ? 'stock.empty' : 'catalog.noMatch';
  return (
    <Screen
      title={t('stock.title')}
      search={<SearchField placeholder={t('catalog.search')} value={typed} onChange={setTyped} />}
      footer={
        mayMove &&
        tracked.length > 0 && (
          <Button
            icon="download-outline"
            label={t('stock.in.title')}
            onPress={() => navigation.navigate('StockIn')}
          />
        )
      }
    >
      <List
        items={searchIndex(index, typed).filter(FILTERS[filter])}
        keyOf={({ id }) => id}
        renderItem={(product) => (
          <LevelRow
            product={product}
            onPress={() =>
              navigation.navigate(seesBooks ? 'StockHistory' : 'ProductDetail', {
                productId: product.id,
              })
            }
          />
        )}
        header={tracked.length > 0 && header}
        empty={
          <EmptyState
            icon="layers-outline"
            title={t(`${empty}.title`)}
            message={t(`${empty}.message`)}
          />
        }
        onRefresh={syncNow}
      />
    </Screen>
  );
}
