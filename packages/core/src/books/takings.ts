import { NO_MONEY, type Money } from '../numbers/money';
import type { PaymentMethod } from '../sales/records';
import type { PostedSale } from './posted-records';
import { postingsOf } from './postings';
import { postedFigures } from './totals';

/** What no account tells: how much was taken by which method. Only `voided…` counts voided sales. */
export interface Takings {
  method: PaymentMethod;
  count: number;
  sales: Money;
  discounts: Money;
  collected: Money;
  voidedCount: number;
  voidedAmount: Money;
}

/** `count` is for a record that is the sum of that many like sales. */
export function takingsOf(sale: PostedSale, count = 1): Takings[] {
  const { sales, discounts, collected } = postedFigures(postingsOf('sale', sale));
  const counts = sale.isVoided
    ? { count: 0, voidedCount: count, voidedAmount: sale.total }
    : { count, voidedCount: 0, voidedAmount: NO_MONEY };
  return [{ method: sale.paymentMethod, sales, discounts, collected, ...counts }];
}
