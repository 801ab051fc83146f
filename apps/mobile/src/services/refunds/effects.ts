import {
  checkRefund,
  compareText,
  NO_MONEY,
  refundParts,
  RuleError,
  type Quantity,
  type Refund,
  type Sale,
} from '@cashier/core';
import { takesOfLines } from '../catalog/lookups';
import { book } from '../money/book';
import { refundBooking } from '../money/bookings';
import type { Draft } from '../records/draft';
import type { Effects } from '../records/effect';
import { shiftStock, stockBookOf } from '../stock/effects';
import { listTakes } from '../stock/unsent-moves';

/** By today's recipes. The server puts back what the sale itself took. */
function restockedBy(draft: Draft, sale: Sale, refund: Refund): Map<string, Quantity> {
  const lines = sale.lines.flatMap((line) => {
    const back = refund.lines.find(({ lineId, restock }) => restock && lineId === line.id);
    return back ? [{ ...line, qty: back.qty }] : [];
  });
  return takesOfLines(stockBookOf(draft), lines);
}

function apply(draft: Draft, sale: Sale, refund: Refund, sign: 1 | -1): void {
  book(draft, refundBooking(sale, refund), sign);
  shiftStock(draft, restockedBy(draft, sale, refund), sign > 0 ? 'back' : 'out');
}

/** The sale with one of its refunds cancelled or, without an id, all that stand. */
export function withoutRefunds(draft: Draft, sale: Sale, cancelReason: string, id?: string): Sale {
  const refunds = sale.refunds.map((refund) => {
    if (refund.cancelled || (id && refund.id !== id)) return refund;
    apply(draft, sale, refund, -1);
    return { ...refund, cancelled: true, cancelReason };
  });
  return { ...sale, refunds };
}

export function cancelRefund(draft: Draft, id: string, reason: string): void {
  const sale = draft.all('sales').find(({ refunds }) => refunds.some((refund) => refund.id === id));
  if (sale) draft.put('sales', withoutRefunds(draft, sale, reason, id));
}

export const refundEffects: Effects<'sale.refund'> = {
  'sale.refund'(item, context) {
    const { draft } = context;
    const { id, saleId, amount, method, accountId = null, reason, lines } = item.payload;
    const sale = draft.get('sales', saleId);
    if (!sale) throw new RuleError('unknown_sale', 'saleId');
    if (sale.refunds.some((refund) => refund.id === id)) return;
    checkRefund(sale, item.payload);

    const standing = sale.refunds.filter(({ cancelled }) => !cancelled);
    const { lineSales, ...parts } = refundParts(sale, standing, item.payload);
    const createdAt =
      compareText(item.createdAt, sale.createdAt) < 0 ? sale.createdAt : item.createdAt;
    const refund: Refund = {
      ...{ id, saleId, memberId: item.memberId, createdAt, amount, ...parts, method, accountId },
      lines: lines.map((line, index) => ({ ...line, sales: lineSales[index] ?? NO_MONEY })),
      shiftId: item.payload.shiftId ?? null,
      reason,
      cancelled: false,
      cancelReason: null,
    };
    listTakes(item, context, restockedBy(draft, sale, refund), { type: 'refund', reason });
    apply(draft, sale, refund, 1);
    draft.put('sales', { ...sale, refunds: [...sale.refunds, refund] });
  },
};
