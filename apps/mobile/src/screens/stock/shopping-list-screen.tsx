import {
  multiplyQuantity,
  NO_MONEY,
  shoppingList,
  startOfLocalDate,
  sumFigures,
  valueAt,
  weekEnding,
  type Quantity,
  type ShoppingLine,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { ShoppingRow } from '@/components/stock/shopping-row';
import {
  Button,
  Card,
  EmptyState,
  FieldFrame,
  FigureRow,
  List,
  SegmentedControl,
  toast,
} from '@/components/ui';
import { useMayWrite } from '@/hooks/business/use-may-write';
import { useFormat } from '@/hooks/language/use-format';
import { useStockBook } from '@/hooks/stock/use-stock-book';
import { useAction } from '@/hooks/ui/use-action';
import type { DetailProps } from '@/navigation/types';
import { shareText } from '@/services/platform/share-text';
import { emptyLine } from '@/services/stock/delivery-lines';
import { stockOf } from '@/services/stock/history';
import { usedSince } from '@/services/stock/week-use';
import { addToDraft } from '@/stores/purchase-draft';
import { useProducts } from '@/stores/records';
import { useBusiness, useToday } from '@/stores/session';

const SPANS = [3, 7, 14];

const stockQtyOf = ({ count, unit }: ShoppingLine): Quantity =>
  multiplyQuantity(count as Quantity, unit.unitSize);

export function ShoppingListScreen({ navigation }: DetailProps<'ShoppingList'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [today, business] = [useToday(), useBusiness()];
  const mayBuy = useMayWrite('moveStock');
  const { run } = useAction();
  const [days, setDays] = useState(7);
  const [changed, setChanged] = useState<Record<string, Pick<ShoppingLine, 'count' | 'unit'>>>({});
  const since = startOfLocalDate(weekEnding(today).from, format.utcOffsetMinutes);
  const proposed = shoppingList(useProducts(), usedSince(useStockBook(), since), days);
  const lines = proposed.map((line) => ({ ...line, ...changed[line.product.id] }));
  const wanted = lines.filter(({ count }) => count > 0);
  const costs = wanted.map((line) => valueAt(stockOf(line.product).average, stockQtyOf(line)));

  async function share(): Promise<void> {
    const heading = `${t('stock.shopping.title')}: ${business.name}, ${format.date(today)}`;
    const rows = wanted.map(
      ({ product, count, unit }) =>
        `- ${product.name}: ${format.quantity(count as Quantity, unit.name)}`,
    );
    if ((await shareText([heading, ...rows].join('\n'))) === 'copied') toast(t('common.copied'));
  }

  function buy(): void {
    addToDraft(
      wanted.map((line) => ({
        ...emptyLine(line.product.id),
        qty: stockQtyOf(line),
        typedIn: line.unit.unitSize === 1 ? null : line.unit,
        newPrice: null,
      })),
    );
    navigation.navigate('Purchase');
  }

  const label = t('stock.shopping.span');
  const header = (
    <Card>
      <FieldFrame label={label} hint={t('stock.shopping.advice')}>
        <SegmentedControl
          label={label}
          value={days}
          onChange={setDays}
          options={SPANS.map((value) => ({
            value,
            label: t('stock.shopping.days', { days: value }),
          }))}
        />
      </FieldFrame>
      {wanted.length > 0 && (
        <FigureRow
          strong
          label={t('stock.shopping.estimate')}
          note={t('stock.worthNote')}
          value={format.money(costs.reduce((sum, cost) => sumFigures(sum, cost), NO_MONEY))}
        />
      )}
    </Card>
  );
  const actions = (
    <View className="flex-row gap-2">
      <Button
        variant="tinted"
        icon="share-social-outline"
        label={t('stock.shopping.share')}
        onPress={() => run(share)}
      />
      {mayBuy && <Button label={t('stock.shopping.buy')} onPress={buy} className="flex-1" />}
    </View>
  );
  return (
    <Screen title={t('stock.shopping.title')} footer={wanted.length > 0 && actions}>
      <List
        items={lines}
        keyOf={({ product }) => product.id}
        renderItem={(line) => (
          <ShoppingRow
            line={line}
            onChange={(count) =>
              setChanged((others) => ({ ...others, [line.product.id]: { count, unit: line.unit } }))
            }
          />
        )}
        header={header}
        empty={
          <EmptyState tone="good" icon="checkmark-circle-outline" title={t('stock.noneLow')} />
        }
      />
    </Screen>
  );
}
