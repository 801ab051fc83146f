import { fromMicros, toMicros, type Quantity } from '../numbers/quantity';
import { proportionOf } from '../numbers/rounding';
import type { Money } from '../numbers/money';
import type { MoneyAccount } from '../money/records';
import { mainMeansOf } from '../sales/means';
import type { Sale, SaleLine } from '../sales/records';
import type { Means } from '../sales/tender';
import { refundableQty } from './shares';

/** An add-on comes back with its line, as far as it has not come back already. */
export function addOnQtyBack(
  sale: Sale,
  addOn: SaleLine,
  parent: SaleLine,
  qty: Quantity,
): Quantity {
  const share = proportionOf(toMicros(addOn.qty), toMicros(qty), toMicros(parent.qty));
  return fromMicros(Math.min(share, toMicros(refundableQty(sale, addOn))));
}

/** Off the customer's debt while they owe, and else the way that the money came. */
export function likelyRefundMeans(
  sale: Sale,
  customer: { owes: Money } | undefined,
  accounts: readonly MoneyAccount[],
): Means {
  if (customer && customer.owes > 0) return { method: 'credit' };
  return sale.paymentMethod === 'credit' ? { method: 'cash' } : mainMeansOf(sale, accounts);
}

export const hasRefundableLines = (sale: Sale): boolean =>
  sale.lines.some((line) => refundableQty(sale, line) > 0);
