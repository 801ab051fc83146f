import { averageOf, negateQuantity, type Product } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Divider, FigureRow } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import { useFormat } from '@/hooks/language/use-format';
import type { Results } from '@/services/stock/changes';
import { ResultRows } from './result-rows';

interface BatchPreviewProps {
  product: Product;
  results: Results;
}

export function BatchPreview({ product, results }: BatchPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const costText = useCostText();
  const productOf = useProductLookup();
  const made = results.get(product.id);
  if (!made?.added) return null;
  const { bookedValue, change } = made.added.step;
  const uses = [...results].flatMap(([id, { added, now }]) => {
    const ingredient = productOf(id);
    if (!ingredient || !added || id === product.id) return [];
    return { ...ingredient, used: negateQuantity(added.step.change), left: now.qty };
  });
  return (
    <Card icon="restaurant-outline" iconTone="accent" title={t('stock.batch.uses')}>
      {uses.map(({ id, name, unit, used, left }) => (
        <FigureRow
          key={id}
          label={name}
          note={t('stock.batch.left', { qty: format.quantity(left, unit) })}
          value={format.quantity(used, unit)}
          tone={left < 0 ? 'bad' : undefined}
        />
      ))}
      {uses.some(({ left }) => left < 0) && <Banner tone="warn" message={t('stock.batch.short')} />}
      <Divider />
      <FigureRow
        testID="batch-cost"
        label={t('stock.batch.cost')}
        note={costText.perUnit(averageOf(bookedValue, change), product.unit)}
        value={format.money(bookedValue)}
      />
      <Divider />
      <ResultRows withAverage product={product} result={made} />
    </Card>
  );
}
