import { doubtAboutCost, NO_MONEY, type Average, type Money } from '@cashier/core';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui';
import { firstFew } from '@/language/first-few';
import { useCostText } from './use-cost-text';

const MOST_NAMED = 4;

export interface CheckedCost {
  /** Given where the form has several items. */
  name?: string;
  unit: string;
  cost: Average;
  usual?: Average;
  price?: Money;
}

/** Asks about the costs and prices that look like slips. It answers true if there are none. */
export function useCostCheck(): (costs: readonly CheckedCost[]) => Promise<boolean> {
  const { t } = useTranslation();
  const costText = useCostText();
  return async (costs) => {
    const lines = costs.flatMap((checked) => {
      const doubt = doubtAboutCost(checked);
      if (!doubt) return [];
      const { name, unit, cost, usual = NO_MONEY, price = NO_MONEY } = checked;
      const line = t(`catalog.doubts.${doubt}`, {
        cost: costText.short(cost, unit),
        usual: costText.short(usual, unit),
        price: costText.short(price, unit),
        largest: costText.short(cost > price ? cost : price, unit),
      });
      return name ? `${name}: ${line}` : line;
    });
    if (lines.length === 0) return true;
    return confirm({
      tone: 'warn',
      title: t('catalog.doubts.title'),
      message: firstFew(lines, MOST_NAMED).join('\n\n'),
      confirmLabel: t('catalog.doubts.confirm'),
      cancelLabel: t('catalog.doubts.change'),
    });
  };
}
