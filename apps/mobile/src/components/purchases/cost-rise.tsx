import {
  addMoney,
  hasRisen,
  marginOf,
  NO_MONEY,
  priceKeepingMargin,
  roundAverage,
  setPriceOf,
  type Average,
  type Money,
  type Product,
} from '@cashier/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '@/components/form';
import { Banner } from '@/components/ui';
import { useCostText } from '@/hooks/catalog/use-cost-text';
import { useFormat } from '@/hooks/language/use-format';
import { useBusiness, useCan } from '@/stores/session';
import { usePurchaseForm } from './form';

interface CostRiseProps {
  product: Product;
  path: `lines.${number}`;
  landed: Average | undefined;
  usual: Average | undefined;
}

/** The margin that is left when a cost has risen, and a price that would bring it back. */
export function CostRise({ product, path, landed, usual }: CostRiseProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const costText = useCostText();
  const mayPrice = useCan('editCatalog');
  const { control, setValue } = usePurchaseForm();
  const name = `${path}.newPrice` as const;
  const newPrice = useWatch({ control, name }) as Money | null;
  const [isPricing, setPricing] = useState(newPrice !== null);
  const price = setPriceOf(product);
  const whole = (cost: Average): Money =>
    addMoney(roundAverage(cost), product.extraCostPerUnit ?? NO_MONEY);
  const marginAt = (at: Money, cost: Average): string =>
    format.percent(marginOf(at, whole(cost), business).percent ?? 0);

  function rise(cost: Average, before: Average): ReactElement {
    const offered = price
      ? priceKeepingMargin(price, whole(before) || before, whole(cost) || cost)
      : undefined;
    function offer(): void {
      setValue(name, offered ?? null, { shouldDirty: true });
      setPricing(true);
    }
    return (
      <Banner
        tone={price && marginOf(price, whole(cost), business).profit < 0 ? 'bad' : 'warn'}
        icon="trending-up"
        className="mt-1"
        title={t('purchases.rise.title', {
          before: costText.short(before, product.unit),
          cost: costText.short(cost, product.unit),
        })}
        message={
          price
            ? t('purchases.rise.margin', {
                price: format.money(price),
                before: marginAt(price, before),
                margin: marginAt(price, cost),
              })
            : undefined
        }
        action={
          offered && mayPrice && !isPricing
            ? { label: t('purchases.rise.offer', { price: format.money(offered) }), onPress: offer }
            : undefined
        }
      />
    );
  }

  return (
    <>
      {landed !== undefined &&
        usual !== undefined &&
        hasRisen(landed, usual) &&
        rise(landed, usual)}
      {isPricing && (
        <MoneyField
          control={control}
          name={name}
          label={t('purchases.rise.newPrice')}
          hint={
            newPrice && landed !== undefined
              ? t('catalog.bundles.margin', { percent: marginAt(newPrice, landed) })
              : t('purchases.rise.keep')
          }
        />
      )}
    </>
  );
}
