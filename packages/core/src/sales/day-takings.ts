import { NO_MONEY, subtractMoney, sumMoney, totalOf, type Money } from '../numbers/money';
import { paidBy } from './payments';
import type { Sale } from './records';

export interface DayTakings {
  count: number;
  collected: Money;
  tax: Money;
  cash: Money;
  /** Of the sales that the server has costed: the unsent ones are left out. */
  grossProfit: Money;
  unsentCount: number;
}

/** Home's figures, from the sales that a device holds for one day. */
export function dayTakings(sales: readonly Sale[]): DayTakings {
  const standing = sales.filter(({ status }) => status !== 'voided');
  const costed = standing.filter(({ status }) => status === 'completed');
  const costedSales = subtractMoney(totalOf(costed, 'total'), totalOf(costed, 'tax'));
  return {
    count: standing.length,
    collected: totalOf(standing, 'total'),
    tax: totalOf(standing, 'tax'),
    cash: sumMoney(standing.map(({ payments }) => paidBy('cash', payments))),
    grossProfit: subtractMoney(costedSales, sumMoney(costed.map(({ cogs }) => cogs ?? NO_MONEY))),
    unsentCount: standing.length - costed.length,
  };
}
