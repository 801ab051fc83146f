import {
  averageOf,
  LIMITS,
  ONE_UNIT,
  previewOf,
  roundAverage,
  type Money,
  type Product,
  type Quantity,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ComponentLines } from '@/components/catalog/component-lines';
import { MarginBanner } from '@/components/catalog/margin-banner';
import { ProductPicker } from '@/components/catalog/product-picker';
import { MoneyField } from '@/components/form';
import { Banner, Button, Card, FigureRow } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import { describeError } from '@/language/describe-error';
import { records } from '@/stores/records';
import { checkDraftRecipe, useDraftCosts, useDraftForm } from './draft';
import { PerQtyField } from './per-qty-field';

interface RecipeCardProps {
  id: string;
  saved: Product | undefined;
}

export function RecipeCard({ id, saved }: RecipeCardProps): ReactElement {
  const { t } = useTranslation();
  const { money, quantity } = useFormat();
  const costText = useCostText();
  const { control, getValues, setValue } = useDraftForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const [price, sellable, unit, perQty, trackStock] = useWatch({
    control,
    name: ['price', 'sellable', 'unit', 'perQty', 'trackStock'],
  });
  const makes = (perQty || ONE_UNIT) as Quantity;
  const { items, costing } = useDraftCosts(id);
  const [isPicking, setPicking] = useState(false);
  const [refusal, setRefusal] = useState<string>();
  const [hasUntracked, setUntracked] = useState(false);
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
    if (fields.length === 0 && !hasStock && trackStock) {
      setValue('trackStock', false, { shouldDirty: true });
      setUntracked(true);
    }
    append({ productId, qty: null });
  }

  return (
    <Card
      icon="restaurant-outline"
      iconTone="accent"
      title={t('catalog.recipe.title')}
      subtitle={t(fields.length > 0 ? 'catalog.recipe.makes' : 'catalog.recipe.none', {
        qty: quantity(makes, unit),
      })}
    >
      {hasUntracked && !trackStock && (
        <Banner
          message={t('catalog.recipe.untracked')}
          action={{
            label: t('catalog.recipe.track'),
            onPress: () => setValue('trackStock', true, { shouldDirty: true }),
          }}
        />
      )}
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
      {fields.length > 0 && <PerQtyField of="recipe" />}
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
            note={makes === 1 ? undefined : costText.perUnit(averageOf(cost, makes), unit)}
            value={money(cost)}
          />
          {sellable && (
            <MarginBanner
              price={price as Money | null}
              cost={roundAverage(averageOf(cost, makes))}
            />
          )}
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
