import { correctedPayments, itemIdOfLine, saleRecordOf } from '@cashier/core';
import { takesOfLines } from '../catalog/lookups';
import { noteSold } from '../catalog/note-sold';
import { book } from '../money/book';
import { saleBooking } from '../money/bookings';
import type { Effects } from '../records/effect';
import { withoutRefunds } from '../refunds/effects';
import { shiftStock, stockBookOf } from '../stock/effects';
import { countedSince, listTakes } from '../stock/unsent-moves';

export const saleEffects: Effects<'sale.create' | 'sale.payments' | 'sale.void'> = {
  'sale.create'(item, context) {
    const { draft, isUndone } = context;
    // A pull may have brought the sale that another tab has just sent.
    if (draft.get('sales', item.payload.id)) return;
    const sale = saleRecordOf(item.payload, item);
    draft.put('sales', sale);
    book(draft, saleBooking(sale), 1);
    noteSold(draft, sale.lines.map(itemIdOfLine));
    const takes = takesOfLines(stockBookOf(draft), sale.lines);
    listTakes(item, context, takes, { type: 'sale' });
    if (!isUndone(sale.id)) shiftStock(draft, takes, 'out');
  },

  'sale.payments'({ payload }, { draft }) {
    const sale = draft.get('sales', payload.id);
    if (!sale) return;
    const corrected = { ...sale, ...correctedPayments(sale, payload) };
    draft.put('sales', corrected);
    book(draft, saleBooking(sale), -1);
    book(draft, saleBooking(corrected), 1);
  },

  'sale.void'({ payload: { id, reason }, memberId, createdAt }, { draft, listedSoFar }) {
    const sale = draft.get('sales', id);
    if (!sale || sale.status === 'voided') return;
    const voided = { voidReason: reason, voidedAt: createdAt, voidedBy: memberId };
    draft.put('sales', { ...withoutRefunds(draft, sale, reason), ...voided, status: 'voided' });
    book(draft, saleBooking(sale), -1);
    if (sale.status !== 'completed') return;
    const takes = takesOfLines(stockBookOf(draft), sale.lines);
    for (const id of countedSince(listedSoFar('stockMoves'), sale.createdAt)) takes.delete(id);
    shiftStock(draft, takes, 'back');
  },
};
