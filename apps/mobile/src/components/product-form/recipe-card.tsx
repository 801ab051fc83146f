import { LIMITS, ONE_UNIT, previewOf, type Money, type Product } from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ComponentLines } from '@/components/catalog/component-lines';
import { MarginBanner } from '@/components/catalog/margin-banner';
import { ProductPicker } from '@/components/catalog/product-picker';
import { MoneyField } from '@/components/form';
import { Banner, Button, Card, FigureRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { describeError } from '@/language/describe-error';
import { records } from '@/stores/records';
import { checkDraftRecipe, useDraftCosts, useDraftForm } from './draft';

interface RecipeCardProps {
  id: string;
  saved: Product | undefined;
}

export function RecipeCard({ id, saved }: RecipeCardProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { control, getValues, setValue } = useDraftForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const [price, sellable, unit] = useWatch({ control, name: ['price', 'sellable', 'unit'] });
  const { items, costing } = useDraftCosts(id);
  const [isPicking, setPicking] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const cost = previewOf(() => costing?.productionCost(id));

  function add(productId: string): void {
    const recipe = [{ ingredientId: productId, qty: ONE_UNIT }];
    try {
      checkDraftRecipe({ id, name: getValues('name'), recipe }, records.products.get);
    } catch (error) {
      return setRefusal(describeError(error, t));
    }
    setRefusal(undefined);
    const hasStock = Boolean(saved?.stockQty || getValues('openingQty'));
    if (fields.length === 0 && !hasStock) setValue('trackStock', false, { shouldDirty: true });
    append({ productId, qty: null });
  }

  return (
    <Card
      icon="restaurant-outline"
      iconTone="accent"
      title={t('catalog.recipe.title')}
      subtitle={t(fields.length > 0 ? 'catalog.recipe.forOne' : 'catalog.recipe.none', { unit })}
    >
      <ComponentLines
        rows={fields}
        items={items}
        costing={costing}
        total={cost}
        onRemove={remove}
      />
      {refusal && <Banner tone="bad" message={refusal} />}
      <Button
        variant="tinted"
        icon="add"
        label={t('catalog.recipe.add')}
        disabled={fields.length >= LIMITS.componentLines}
        onPress={() => setPicking(true)}
      />
      <MoneyField
        emptyIsZero
        control={control}
        name="extraCostPerUnit"
        label={t('catalog.form.extraCost')}
        hint={t('catalog.form.extraCostHint', { unit })}
      />
      {fields.length > 0 && cost !== undefined && (
        <>
          <FigureRow
            strong
            testID="production-cost"
            label={t('catalog.recipe.cost')}
            value={money(cost)}
          />
          {sellable && <MarginBanner price={price as Money | null} cost={cost} />}
        </>
      )}
      {isPicking && (
        <ProductPicker
          ingredientsFirst
          title={t('catalog.recipe.add')}
          emptyMessage={t('catalog.recipe.noProducts')}
          offers={(other) => other.id !== id && !items.some((item) => item.productId === other.id)}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
