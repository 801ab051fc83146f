import { RuleError } from '../input/problems';
import { NO_MONEY, sharePercent, subtractMoney, type Money } from '../numbers/money';
import { taxWithin, type Charges } from '../sales/pricing';
import type { Average } from '../stock/average';

export interface Margin {
  profit: Money;
  /** Of the price without its tax; null for something given away. */
  percent: number | null;
}

/** As a report will show it: tax that the price includes is not the shop's. */
export function marginOf(price: Money, cost: Money, charges: Charges): Margin {
  const tax = charges.taxIncluded ? taxWithin(price, charges.taxRatePct) : NO_MONEY;
  const sales = subtractMoney(price, tax);
  const profit = subtractMoney(sales, cost);
  return { profit, percent: sharePercent(profit, sales) };
}

/** Over double or under half the average: more likely a slip of the thumb than a new price. */
export function isUnusualCost(unitCost: Average, average: Average): boolean {
  return average > 0 && (unitCost > average * 2 || unitCost * 2 < average);
}

/** A figure worked from half-typed input, or undefined while a rule refuses that input. */
export function previewOf<Figure>(work: () => Figure): Figure | undefined {
  try {
    return work();
  } catch (error) {
    if (error instanceof RuleError) return undefined;
    throw error;
  }
}
