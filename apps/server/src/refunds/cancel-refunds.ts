import type { Item, Push } from '../changes/push-context';
import type { LedgerPass } from '../ledger/pass';
import { reverseMoves, type Undoing } from '../ledger/undo';
import { workLedgers } from '../ledger/work-ledgers';
import { findSale } from '../sales/sale-store';
import { findMovesAt } from '../stock/move-store';
import { markRefunds } from './mark-refunds';
import { findRefund, loadRefunds } from './refund-store';

/** Cancels one of a sale's refunds or, without an id, all that stand. */
export async function cancelRefunds(
  pass: LedgerPass,
  saleId: string,
  undoing: Undoing,
  id?: string,
): Promise<void> {
  const { at: cancelledAt, memberId: cancelledBy, reason: cancelReason } = undoing;
  for (const stored of await loadRefunds(pass.db, pass.businessId, [saleId])) {
    const { refund, lines } = stored;
    if (refund.cancelled || (id && refund.id !== id)) continue;
    const cancelled = { ...refund, cancelled: 1, cancelledAt, cancelledBy, cancelReason } as const;
    await pass.putRefund(stored, { refund: cancelled, lines });
    await reverseMoves(pass, await findMovesAt(await pass.flushed(), refund), undoing);
  }
}

/** Answers whether the id is a refund's. */
export async function cancelRefund(push: Push, item: Item<'money.cancel'>): Promise<boolean> {
  const { db, business, member } = push;
  const { id, reason } = item.payload;
  const [refund] = await findRefund(db, { businessId: business.id, id });
  const [sale] = refund ? await findSale(db, { businessId: business.id, id: refund.saleId }) : [];
  if (!refund || !sale) return false;
  await workLedgers(push, async (pass) => {
    await cancelRefunds(pass, sale.id, { at: item.createdAt, memberId: member.id, reason }, id);
    await markRefunds(pass, sale, refund);
  });
  return true;
}
