import { RuleError } from '@cashier/core';
import { END_OF_TIME } from '../books/counters';
import { workLedgers } from '../books/ledger-pass';
import { findMovesOfSale } from '../stock/move-store';
import { reverseMoves } from '../stock/movements';
import type { Handlers, Item, Push } from '../changes/push-context';
import { correctPayments } from './correct-payments';
import { recordSales } from './record-sales';
import { findLines, findSale } from './sale-store';

async function voidSale(push: Push, { payload, createdAt }: Item<'sale.void'>): Promise<void> {
  const { db, business, member, changeSeq } = push;
  const { id, reason } = payload;
  const businessId = business.id;
  const [sale] = await findSale(db, { businessId, id });
  if (!sale) throw new RuleError('unknown_sale', 'id');
  if (sale.voidedAt !== null) return;

  const at = Math.max(createdAt, sale.createdAt);
  await db
    .updateTable('sales')
    .set({ voidedAt: at, voidedBy: member.id, voidReason: reason, changeSeq })
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .execute();
  await workLedgers(push, END_OF_TIME, async (pass) => {
    pass.rollups.voidSale(sale, await findLines(db, [sale.arrival], { businessId }));
    await reverseMoves(pass, await findMovesOfSale(db, sale), { at, reason });
  });
}

export const saleHandlers = {
  'sale.create': { applyRun: recordSales },
  'sale.payments': { applyOne: correctPayments },
  'sale.void': { applyOne: voidSale },
} satisfies Handlers;
