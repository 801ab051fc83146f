import {
  moneyField,
  NO_QUANTITY,
  quantityField,
  reasonField,
  refundableQty,
  type RefundLine,
  type Sale,
  type SaleLine,
} from '@cashier/core';
import { z } from 'zod';
import { records } from '@/stores/records';

export const refundForm = z.object({
  /** One for each line of the sale, in its order. */
  lines: z.array(z.object({ qty: quantityField, restock: z.boolean() })),
  /** Null for the lines' share of the total. */
  amount: moneyField.nullable(),
  reason: reasonField,
});

export type RefundValues = z.output<typeof refundForm>;

/** Goods that are counted can go back on the shelf. A dish or a job cannot. */
function isLikelyRestocked({ productId, bundleId }: SaleLine): boolean {
  const parts = bundleId ? (records.bundles.get(bundleId)?.items ?? []) : [{ productId }];
  return parts.every((part) => records.products.get(part.productId ?? '')?.trackStock);
}

export function refundLinesOf(sale: Sale, isWhole: boolean): RefundValues['lines'] {
  return sale.lines.map((line) => ({
    qty: isWhole ? refundableQty(sale, line) : NO_QUANTITY,
    restock: line.parentId === null && isLikelyRestocked(line),
  }));
}

/** An add-on goes back on the shelf with its line. */
export function chosenLines(
  sale: Sale,
  lines: RefundValues['lines'],
): Pick<RefundLine, 'lineId' | 'qty' | 'restock'>[] {
  const byId = new Map(sale.lines.map(({ id }, index) => [id, lines[index]]));
  return sale.lines.flatMap(({ id, parentId }) => {
    const qty = byId.get(id)?.qty;
    const decides = byId.get(parentId ?? id);
    return qty ? [{ lineId: id, qty, restock: Boolean(decides?.qty && decides.restock) }] : [];
  });
}
