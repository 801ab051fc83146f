import { RuleError } from '../input/problems';
import { sharePercent, subtractMoney, type Money } from '../numbers/money';
import type { Average } from '../stock/average';

export interface Margin {
  profit: Money;
  /** Of the price; null for something given away. */
  percent: number | null;
}

export function marginOf(price: Money, cost: Money): Margin {
  const profit = subtractMoney(price, cost);
  return { profit, percent: sharePercent(profit, price) };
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
