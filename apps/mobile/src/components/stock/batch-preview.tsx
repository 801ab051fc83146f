import {
  applyLedgerEntry,
  averageOf,
  previewOf,
  roundAverage,
  type Product,
  type Quantity,
} from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Divider, FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import { stockOf } from '@/services/stock/history';
import { costingOver } from '@/services/catalog/lookups';

interface BatchPreviewProps {
  product: Product;
  qty: Quantity;
}

export function BatchPreview({ product, qty }: BatchPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const productOf = useProductLookup();
  const batch = previewOf(() => {
    const { total: totalCost, takes } = costingOver(productOf).batchCost(product.id, qty);
    const step = applyLedgerEntry(stockOf(product), {
      effect: 'receive',
      qty,
      cost: { totalCost },
    });
    return { unitCost: roundAverage(averageOf(totalCost, qty)), ...step, takes };
  });
  if (!batch) return null;
  const uses = batch.takes.flatMap(({ productId: id, qty: used }) => {
    const ingredient = productOf(id);
    return ingredient ? [{ ...ingredient, used, isShort: used > ingredient.stockQty }] : [];
  });
  return (
    <Card icon="restaurant-outline" iconTone="accent" title={t('stock.batch.uses')}>
      {uses.map(({ id, name, unit, stockQty, used, isShort }) => (
        <FigureRow
          key={id}
          label={name}
          note={t('stock.badges.in_stock', { qty: format.quantity(stockQty, unit) })}
          value={format.quantity(used, unit)}
          tone={isShort ? 'bad' : undefined}
        />
      ))}
      {uses.some(({ isShort }) => isShort) && (
        <Banner tone="warn" message={t('stock.batch.short')} />
      )}
      <Divider />
      <FigureRow
        label={t('stock.in.costPer', { unit: product.unit })}
        value={format.money(batch.unitCost)}
      />
      <FigureRow
        label={t('stock.in.newAverage')}
        value={format.money(roundAverage(batch.after.average))}
      />
      <FigureRow
        strong
        testID="batch-cost"
        label={t('stock.batch.cost')}
        value={format.money(batch.bookedValue)}
      />
    </Card>
  );
}
