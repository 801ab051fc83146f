import { saleRecordOf, type Quantity, type Sale } from '@cashier/core';
import { takesOfLines } from '../catalog/lookups';
import type { Draft } from '../records/draft';
import type { Effects } from '../records/effect';
import { shiftStock } from '../stock/effects';

function takesOf(draft: Draft, sale: Sale): Map<string, Quantity> {
  return takesOfLines(
    { product: (id) => draft.get('products', id), bundle: (id) => draft.get('bundles', id) },
    sale.lines,
  );
}

export const saleEffects: Effects<'sale.create' | 'sale.void'> = {
  'sale.create'(item, { draft, isUndone }) {
    // After a lost reply the server's records already hold the sale and its stock.
    if (draft.get('sales', item.payload.id)) return;
    const sale = saleRecordOf(item.payload, item);
    draft.put('sales', sale);
    if (!isUndone(sale.id)) shiftStock(draft, takesOf(draft, sale), 'out');
  },

  'sale.void'({ payload: { id, reason }, memberId, createdAt }, { draft, countedSince }) {
    const sale = draft.get('sales', id);
    if (!sale || sale.status === 'voided') return;
    const voided = { voidReason: reason, voidedAt: createdAt, voidedBy: memberId };
    draft.put('sales', { ...sale, ...voided, status: 'voided' });
    if (sale.status !== 'completed') return;
    const takes = takesOf(draft, sale);
    for (const productId of countedSince(sale.createdAt)) takes.delete(productId);
    shiftStock(draft, takes, 'back');
  },
};
