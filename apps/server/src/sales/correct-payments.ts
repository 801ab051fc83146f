import { correctedPayments, RuleError } from '@cashier/core';
import { repost } from '../books/change-books';
import { postSale } from '../books/post-rows';
import type { Item, Push } from '../changes/push-context';
import { workLedgers } from '../ledger/work-ledgers';
import { checkPaymentPlaces } from '../money/places';
import { markRefunds } from '../refunds/mark-refunds';
import { findSale } from './sale-store';
import { paymentsToStore } from './stored-payments';

/** The correction holds as of the sale's own time. */
export async function correctPayments(
  push: Push,
  { payload }: Item<'sale.payments'>,
): Promise<void> {
  const { db, business, changeSeq } = push;
  const [sale] = await findSale(db, { businessId: business.id, id: payload.id });
  if (!sale) throw new RuleError('unknown_sale', 'id');
  const { payments, paymentMethod, customerId, dueDate, tendered } = correctedPayments(
    sale,
    payload,
  );
  await checkPaymentPlaces(push, payload);

  const paid = {
    payments: paymentsToStore(payments),
    paymentMethod,
    customerId,
    dueDate,
    tendered,
  };
  await db
    .updateTable('sales')
    .set({ ...paid, changeSeq })
    .where('businessId', '=', business.id)
    .where('id', '=', sale.id)
    .execute();
  await repost(push, postSale, sale, { ...sale, ...paid });
  // A refund as credit goes to whoever the customer now is.
  if (sale.refundCount > 0) await workLedgers(push, (pass) => markRefunds(pass, sale, sale));
}
