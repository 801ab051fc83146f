import { NO_MONEY, RuleError } from '@cashier/core';
import type { Handlers, Item, Push } from '../changes/push-context';
import { reverseMoves } from '../ledger/undo';
import { workLedgers } from '../ledger/work-ledgers';
import { checkRepeat, takeApproval } from '../pins/approvals';
import { cancelRefunds } from '../refunds/cancel-refunds';
import { findMovesAt } from '../stock/move-store';
import { correctPayments } from './correct-payments';
import { recordSales } from './record-sales';
import { findLines, findSale } from './sale-store';

async function voidSale(push: Push, { payload, createdAt }: Item<'sale.void'>): Promise<void> {
  const { db, business, member, changeSeq } = push;
  const { id, reason } = payload;
  const businessId = business.id;
  const [sale] = await findSale(db, { businessId, id });
  if (!sale) throw new RuleError('unknown_sale', 'id');
  const record = { kind: 'sale.void', id } as const;
  if (sale.voidedAt !== null) return checkRepeat(push, record, payload.approval);

  const at = Math.max(createdAt, sale.createdAt);
  const act = { createdAt: at, saleId: id, number: sale.number, amount: sale.total };
  await takeApproval(push, record, payload.approval, { act: 'void', ...act });
  await db
    .updateTable('sales')
    .set({ voidedAt: at, voidedBy: member.id, voidReason: reason, changeSeq })
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .execute();
  await workLedgers(push, async (pass) => {
    // The books are worked without it from now on, so it has only its frozen cost.
    const lines = await findLines(db, [sale.arrival], { businessId });
    const frozen = {
      sale: { ...sale, costCorrection: NO_MONEY },
      lines: lines.map((line) => ({ ...line, costCorrection: NO_MONEY })),
    };
    await pass.putSale({ sale, lines }, frozen);
    pass.rollups.voidSale(frozen.sale);
    const undoing = { at, memberId: member.id, reason };
    await reverseMoves(pass, await findMovesAt(db, sale), undoing);
    if (sale.refundCount > 0) await cancelRefunds(pass, id, undoing);
  });
}

export const saleHandlers = {
  'sale.create': { applyRun: recordSales },
  'sale.payments': { applyOne: correctPayments },
  'sale.void': { applyOne: voidSale },
} satisfies Handlers;
