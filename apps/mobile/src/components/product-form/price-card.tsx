import { averageOf, previewOf, type Money, type Product, type Quantity } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MarginBanner } from '@/components/catalog/margin-banner';
import { MoneyField, SwitchField } from '@/components/form';
import { Card, SwitchRow } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { stockOf } from '@/services/stock/history';
import { useDraftCosts, useDraftForm } from './draft';
import { PerQtyField } from './per-qty-field';

interface PriceCardProps {
  id: string;
  saved: Product | undefined;
}

function PurchaseCostFields({ saved }: Pick<PriceCardProps, 'saved'>): ReactElement {
  const { t } = useTranslation();
  const costText = useCostText();
  const { control } = useDraftForm();
  const [trackStock, unit, cost, perQty] = useWatch({
    control,
    name: ['trackStock', 'unit', 'purchaseCost', 'perQty'],
  });

  function hint(): string | undefined {
    const average = trackStock && saved?.hasReceived && stockOf(saved).average;
    if (average) return t('catalog.form.averageInUse', { amount: costText.short(average, unit) });
    if (perQty === 1) return t('catalog.form.purchaseCostHint', { unit });
    if (!cost || !perQty) return undefined;
    return `= ${costText.perUnit(averageOf(cost as Money, perQty as Quantity), unit)}`;
  }

  return (
    <>
      <MoneyField
        emptyIsZero
        control={control}
        name="purchaseCost"
        label={t('catalog.form.purchaseCost')}
        hint={hint()}
      />
      {(cost !== 0 || perQty !== 1) && <PerQtyField of="cost" />}
    </>
  );
}

export function PriceCard({ id, saved }: PriceCardProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, clearErrors } = useDraftForm();
  const [price, sellable, openPrice] = useWatch({
    control,
    name: ['price', 'sellable', 'openPrice'],
  });
  const { items, costing } = useDraftCosts(id);

  // What is not sold needs no price, and what is sold must not be free by oversight.
  function setSellable(isSold: boolean): void {
    setValue('sellable', isSold, { shouldDirty: true });
    if (price) return;
    setValue('price', isSold && !openPrice ? null : 0);
    clearErrors('price');
  }

  return (
    <Card icon="pricetag-outline" iconTone="good" title={t('catalog.form.pricing')}>
      <MoneyField
        control={control}
        name="price"
        emptyIsZero={!sellable || openPrice}
        label={t('catalog.form.price')}
        hint={sellable && openPrice ? t('catalog.till.suggested') : undefined}
      />
      {items.length === 0 && <PurchaseCostFields saved={saved} />}
      {sellable && (!openPrice || Boolean(price)) && (
        <MarginBanner price={price as Money | null} cost={previewOf(() => costing?.unitCost(id))} />
      )}
      <SwitchRow label={t('catalog.form.sellable')} value={sellable} onChange={setSellable} />
      <SwitchField control={control} name="isIngredient" label={t('catalog.form.isIngredient')} />
    </Card>
  );
}
