import { NO_MONEY, sumFigures, type Money } from '../numbers/money';
import type { Refund } from '../refunds/records';
import type { Report } from '../reports/schemas';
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

/** Home's figures, from the sales and refunds that a device holds for one day. */
export function dayTakings(sales: readonly Sale[], refunds: readonly Refund[] = []): DayTakings {
  const standing = sales.filter(({ status }) => status !== 'voided');
  const costed = standing.filter(({ status }) => status === 'completed');
  const given = refunds.filter(({ cancelled }) => !cancelled);
  const net = (
    ofSale: (sale: Sale) => number,
    ofRefund: (refund: Refund) => number,
    of = standing,
  ) =>
    [...of.map(ofSale), ...given.map((refund) => -ofRefund(refund))].reduce<Money>(
      (sum, amount) => sumFigures(sum, amount),
      NO_MONEY,
    );
  return {
    count: standing.length,
    collected: net(
      ({ total }) => total,
      ({ amount }) => amount,
    ),
    tax: net(
      ({ tax }) => tax,
      ({ tax }) => tax,
    ),
    cash: net(
      ({ payments }) => paidBy('cash', payments),
      (refund) => paidBy('cash', [refund]),
    ),
    grossProfit: net(
      ({ total, tax, cogs = 0, costCorrection = 0 }) => total - tax - cogs - costCorrection,
      ({ amount, tax, cost }) => (cost === undefined ? 0 : amount - tax - cost),
      costed,
    ),
    unsentCount: standing.length - costed.length,
  };
}

/** The same from the day's report, which also knows refunds of sales that no device holds any more. */
export function reportedTakings({
  count,
  collected,
  tax,
  grossProfit,
  paymentBreakdown,
}: Report): DayTakings {
  return {
    count,
    collected,
    tax,
    cash: paidBy('cash', paymentBreakdown),
    grossProfit,
    unsentCount: 0,
  };
}
