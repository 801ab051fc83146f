import { previewOf, productKind, valueAt, type Product } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, FigureRow, Text } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import { useProductLookup } from '@/hooks/catalog/use-product-lookup';
import { costingOver } from '@/services/catalog/lookups';
import { stockOf } from '@/services/stock/history';
import { useCategory } from '@/stores/records';
import { useCan } from '@/stores/session';
import { ItemThumbnail } from './item-thumbnail';
import { MarginBanner } from './margin-banner';

interface FactsProps {
  product: Product;
}

export function ProductSummary({ product }: FactsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const costText = useCostText();
  const category = useCategory(product.categoryId);
  const seesCosts = useCan('seeBooks');
  const costing = costingOver(useProductLookup());
  const cost = seesCosts ? previewOf(() => costing.unitCost(product.id)) : undefined;
  const kind = t(`catalog.kinds.${productKind(product)}.name`);
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <ItemThumbnail item={product} size={80} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{product.name}</Text>
          <Text variant="small" tone="faint">
            {category && !category.archived ? `${category.name} · ${kind}` : kind}
          </Text>
          {product.sellable ? (
            <Text tabular variant="title" tone="primary">
              {product.openPrice && !product.price
                ? t('catalog.till.openPrice')
                : format.money(product.price)}
            </Text>
          ) : (
            <Text variant="small" tone="second">
              {t('catalog.notForSale')}
            </Text>
          )}
        </View>
      </View>
      {product.tiers.map(({ minQty, unitPrice }) => (
        <FigureRow
          key={minQty}
          label={t('catalog.tiers.from', { qty: format.quantity(minQty, product.unit) })}
          value={format.money(unitPrice)}
        />
      ))}
      {product.packs.map(({ name, unitSize, price }) => (
        <FigureRow
          key={name}
          label={`1 ${name} = ${format.quantity(unitSize, product.unit)}`}
          value={price === null || !product.sellable ? '' : format.money(price)}
        />
      ))}
      {product.sku && <FigureRow label={t('catalog.form.sku')} value={product.sku} />}
      {product.barcode && <FigureRow label={t('catalog.form.barcode')} value={product.barcode} />}
      {product.sellable && <MarginBanner price={product.price} cost={cost} />}
      {!product.sellable && !product.trackStock && cost !== undefined && (
        <FigureRow
          label={t('catalog.unitCost')}
          value={costText.short(stockOf(product).average, product.unit)}
        />
      )}
    </Card>
  );
}

export function RecipeFacts({ product }: FactsProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const productOf = useProductLookup();
  const seesCosts = useCan('seeBooks');
  if (product.recipe.length === 0) return null;
  const cost = seesCosts
    ? previewOf(() => costingOver(productOf).productionCost(product.id))
    : undefined;
  return (
    <Card
      icon="restaurant-outline"
      iconTone="accent"
      title={t('catalog.recipe.title')}
      subtitle={t('catalog.recipe.makes', { qty: format.quantity(product.perQty, product.unit) })}
    >
      {product.recipe.map(({ ingredientId, qty }) => (
        <FigureRow
          key={ingredientId}
          label={productOf(ingredientId)?.name ?? ''}
          value={format.quantity(qty, productOf(ingredientId)?.unit)}
        />
      ))}
      {cost !== undefined && product.extraCostPerUnit ? (
        <FigureRow
          label={t('catalog.form.extraCost')}
          value={format.money(valueAt(product.extraCostPerUnit, product.perQty))}
        />
      ) : null}
      {cost !== undefined && (
        <FigureRow strong label={t('catalog.recipe.cost')} value={format.money(cost)} />
      )}
    </Card>
  );
}
