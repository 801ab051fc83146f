import { marginOf, negateMoney, type Money } from '@cashier/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/language/use-format';
import { useBusiness } from '@/stores/session';

interface MarginBannerProps {
  price: Money | null;
  cost: Money | undefined;
}

export function MarginBanner({ price, cost }: MarginBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  if (price === null || cost === undefined) return null;
  if (cost === 0) {
    return <Banner tone="neutral" message={t('catalog.margin.noCost')} />;
  }
  const { profit, percent } = marginOf(price, cost, business);
  const figures = { cost: format.money(cost), percent: format.percent(percent ?? 0) };
  const taxed = business.taxIncluded && business.taxRatePct > 0 ? 'AfterTax' : '';
  if (profit < 0) {
    return (
      <Banner
        tone="bad"
        icon="trending-down"
        title={t(`catalog.margin.loss${taxed}`, { amount: format.money(negateMoney(profit)) })}
        message={t('catalog.margin.belowCost', figures)}
      />
    );
  }
  return (
    <Banner
      tone={profit > 0 ? 'good' : 'warn'}
      icon="trending-up"
      title={t(`catalog.margin.profit${taxed}`, { amount: format.money(profit) })}
      message={t('catalog.margin.detail', figures)}
    />
  );
}
