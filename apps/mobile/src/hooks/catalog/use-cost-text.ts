import { costingUnit, valueAt, type Average } from '@cashier/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/language/use-format';

interface CostText {
  /** Rp6,000 / pcs. That of a gram is given by the kilo. */
  perUnit: (cost: Average, unit: string) => string;
  /** Without the unit, where that is the stock's own. */
  short: (cost: Average, unit: string) => string;
}

export function useCostText(): CostText {
  const { t } = useTranslation();
  const { money } = useFormat();
  const amountOf = (cost: Average, unit: string): string =>
    money(valueAt(cost, costingUnit(unit).unitSize));
  const perUnit: CostText['perUnit'] = (cost, unit) =>
    t('catalog.perUnit', { amount: amountOf(cost, unit), unit: costingUnit(unit).name });
  return {
    perUnit,
    short: (cost, unit) => (costingUnit(unit).name === unit ? amountOf : perUnit)(cost, unit),
  };
}
