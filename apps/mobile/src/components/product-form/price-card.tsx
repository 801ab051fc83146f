import { previewOf, type Money, type Product } from '@cashier/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MarginBanner } from '@/components/catalog/margin-banner';
import { MoneyField, SwitchField } from '@/components/form';
import { Card, SwitchRow } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useDraftCosts, useDraftForm } from './draft';

interface PriceCardProps {
  id: string;
  saved: Product | undefined;
}

export function PriceCard({ id, saved }: PriceCardProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { control, setValue, clearErrors } = useDraftForm();
  const [price, sellable, trackStock, unit] = useWatch({
    control,
    name: ['price', 'sellable', 'trackStock', 'unit'],
  });
  const { items, costing } = useDraftCosts(id);
  const average = trackStock && saved?.hasReceived ? saved.avgCost : undefined;

  // What is not sold needs no price, and what is sold must not be free by oversight.
  function setSellable(isSold: boolean): void {
    setValue('sellable', isSold, { shouldDirty: true });
    if (price) return;
    setValue('price', isSold ? null : 0);
    clearErrors('price');
  }

  return (
    <Card icon="pricetag-outline" iconTone="good" title={t('catalog.form.pricing')}>
      <MoneyField
        control={control}
        name="price"
        emptyIsZero={!sellable}
        label={t('catalog.form.price')}
      />
      {items.length === 0 && (
        <MoneyField
          emptyIsZero
          control={control}
          name="purchaseCost"
          label={t('catalog.form.purchaseCost')}
          hint={
            average === undefined
              ? t('catalog.form.purchaseCostHint', { unit })
              : t('catalog.form.averageInUse', { amount: money(average) })
          }
        />
      )}
      {sellable && (
        <MarginBanner price={price as Money | null} cost={previewOf(() => costing?.unitCost(id))} />
      )}
      <SwitchRow label={t('catalog.form.sellable')} value={sellable} onChange={setSellable} />
      <SwitchField control={control} name="isIngredient" label={t('catalog.form.isIngredient')} />
    </Card>
  );
}
