import { checkRefund, NO_MONEY, RuleError, toMicros } from '@cashier/core';
import type { Handlers, Item, Push } from '../changes/push-context';
import { toFlag } from '../db/values';
import { workLedgers } from '../ledger/work-ledgers';
import { checkPlace } from '../money/places';
import { checkRepeat, takeApproval } from '../pins/approvals';
import { findSale, withLines } from '../sales/sale-store';
import { markRefunds } from './mark-refunds';
import { findRefund, writeRefund } from './refund-store';
import type { RefundLineRow, RefundRow } from './tables';
import { workRefund } from './work-refund';

async function refundSale(push: Push, { payload, createdAt }: Item<'sale.refund'>): Promise<void> {
  const { db, business, member, changeSeq } = push;
  const { id, saleId, amount, method, accountId = null, shiftId = null, reason } = payload;
  const businessId = business.id;
  const record = { kind: 'sale.refund', id, saleId, amount, method } as const;
  const [known] = await findRefund(db, { businessId, id });
  if (known) return checkRepeat(push, record, payload.approval);
  const [row] = await findSale(db, { businessId, id: saleId });
  const [sale] = await withLines(db, row ? [row] : []);
  if (!row || !sale) throw new RuleError('unknown_sale', 'saleId');
  const act = { act: 'refund', createdAt, saleId, number: sale.number, amount } as const;
  await takeApproval(push, record, payload.approval, act);
  checkRefund(sale, payload);
  await checkPlace(push, accountId, 'accountId');

  const refundCount = row.refundCount + 1;
  await db
    .updateTable('sales')
    .set({ refundCount, changeSeq })
    .where('businessId', '=', businessId)
    .where('id', '=', saleId)
    .execute();
  const itemIds = new Map(sale.lines.map((line) => [line.id, line.productId ?? line.bundleId]));
  await workLedgers(push, async (pass) => {
    const at = pass.newMoment(Math.max(createdAt, row.createdAt));
    const refund: RefundRow = {
      ...{ businessId, ...at, id, saleId, memberId: member.id, amount, method, accountId },
      ...{ customerId: sale.customerId, shiftId, reason },
      ...{
        tax: NO_MONEY,
        service: NO_MONEY,
        rounding: NO_MONEY,
        cost: NO_MONEY,
        extraCost: NO_MONEY,
      },
      ...{ cancelled: 0, cancelledAt: null, cancelledBy: null, cancelReason: null },
    };
    const lines = payload.lines.map(({ lineId, qty, restock }, position): RefundLineRow => ({
      ...{ businessId, arrival: at.arrival, position, lineId, itemId: itemIds.get(lineId) ?? '' },
      ...{ qty: toMicros(qty), restock: toFlag(restock) },
      ...{ stockQty: 0, sales: NO_MONEY, cost: NO_MONEY, uncosted: NO_MONEY },
    }));
    await writeRefund(db, { refund, lines });
    pass.rollups.addRefund({ refund, lines });
    await workRefund(pass, refund, []);
    await markRefunds(pass, { ...row, refundCount }, at);
  });
}

export const refundHandlers = { 'sale.refund': { applyOne: refundSale } } satisfies Handlers;
