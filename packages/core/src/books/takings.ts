import { groupBy } from '../collections/group-by';
import { negateMoney, NO_MONEY, totalOf, type Money } from '../numbers/money';
import { mainMethod } from '../sales/payments';
import type { PaymentMethod } from '../sales/records';
import type { PostedRefund, PostedSale } from './posted-records';
import { SALES_ACCOUNTS, sidesOf } from './totals';
import type { Posting } from './transfer';

const NO_TAKINGS = {
  /** Sales count under their main method, and `paidCount` under each of their methods. */
  count: 0,
  paidCount: 0,
  sales: NO_MONEY,
  discounts: NO_MONEY,
  collected: NO_MONEY,
  voidedCount: 0,
  voidedAmount: NO_MONEY,
  refundCount: 0,
  refundAmount: NO_MONEY,
};

/** What no account tells: how many sales there were, and by which method they were paid. */
export type Takings = typeof NO_TAKINGS & { method: PaymentMethod };
export type TakingsAmount = keyof typeof NO_TAKINGS;

export const TAKINGS_AMOUNTS = Object.keys(NO_TAKINGS) as TakingsAmount[];

function soldIn(postings: readonly Posting[]): Record<'sales' | 'discounts', Money> {
  const { debit, credit } = sidesOf(postings);
  const sales = credit(...SALES_ACCOUNTS);
  return { sales, discounts: debit('discounts') };
}

/** `count` is for a record that is the sum of that many like sales. */
export function saleTakings(sale: PostedSale, postings: readonly Posting[], count = 1): Takings[] {
  const main = mainMethod(sale.payments);
  if (sale.isVoided) {
    const voidedAmount = totalOf(sale.payments, 'amount');
    return [{ ...NO_TAKINGS, method: main, voidedCount: count, voidedAmount }];
  }
  return [...groupBy(sale.payments, 'method')].map(([method, paid]) => ({
    ...NO_TAKINGS,
    ...(method === main && { count, ...soldIn(postings) }),
    method,
    paidCount: count,
    collected: totalOf(paid, 'amount'),
  }));
}

export function refundTakings(refund: PostedRefund, postings: readonly Posting[]): Takings[] {
  if (refund.cancelled) return [];
  const { method, amount } = refund;
  const given = { collected: negateMoney(amount), refundCount: 1, refundAmount: amount };
  return [{ ...NO_TAKINGS, ...soldIn(postings), ...given, method }];
}
