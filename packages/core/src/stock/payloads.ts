import { z } from 'zod';
import {
  dateField,
  idField,
  instantField,
  listOf,
  moneyField,
  noteField,
  positiveQuantityField,
  quantityField,
  quantityFigure,
  reasonField,
  refusedAs,
  shortTextField,
} from '../input/fields';
import { LIMITS } from '../input/limits';
import { paidFromField } from '../money/places';
import { averageFigure, STOCK_USES } from './records';

/**
 * What a form has worked out that a back-dated record, a correction or a cancel will leave. The
 * device shows it while the item is unsent; the server works its own and reads none of it.
 */
export const outcomeField = listOf(
  z.object({ productId: idField, qtyChange: quantityFigure, average: averageFigure }),
  LIMITS.saleLines,
  'too_many_purchase_lines',
).optional();

const stockRecord = z.object({
  id: idField,
  /** The record of the same kind that this one corrects. */
  replaces: idField.optional(),
  correctionReason: noteField.optional(),
  outcome: outcomeField,
});

const delivery = stockRecord.extend({
  deliveredAt: instantField.optional(),
  /** Without one the owner paid. */
  paidFrom: paidFromField.nullish(),
  dueDate: dateField.nullish(),
  shiftId: idField.nullish(),
});

export const stockInPayload = delivery
  .extend({
    productId: idField,
    qty: positiveQuantityField,
    unitCost: moneyField.optional(),
    totalCost: moneyField.optional(),
  })
  .refine(({ unitCost, totalCost }) => (unitCost === undefined) !== (totalCost === undefined), {
    ...refusedAs('one_cost_needed'),
    path: ['unitCost'],
  });

const purchaseLine = z.object({
  productId: idField,
  qty: positiveQuantityField,
  totalCost: moneyField,
});

export const purchasePayload = delivery.extend({
  lines: listOf(purchaseLine, LIMITS.saleLines, 'too_many_purchase_lines').refine(
    (lines) => lines.length > 0,
    refusedAs('empty_bundle'),
  ),
  discount: moneyField.optional(),
  freight: moneyField.optional(),
  supplierId: idField.nullish(),
  reference: shortTextField.nullish(),
});

export const countPayload = stockRecord.extend({
  productId: idField,
  countedQty: quantityField,
  reason: reasonField,
  countedAt: instantField.optional(),
});

export const batchPayload = stockRecord.extend({
  productId: idField,
  qty: positiveQuantityField,
  madeAt: instantField.optional(),
});

export const stockOutPayload = stockRecord.extend({
  productId: idField,
  qty: positiveQuantityField,
  use: z.enum(STOCK_USES),
  note: noteField.nullish(),
  at: instantField.optional(),
});

interface StockPayloads {
  'stock.in': z.output<typeof stockInPayload>;
  'stock.purchase': z.output<typeof purchasePayload>;
  'stock.adjust': z.output<typeof countPayload>;
  'stock.produce': z.output<typeof batchPayload>;
  'stock.out': z.output<typeof stockOutPayload>;
}

export type StockRecordKind = keyof StockPayloads;
export type Purchase = StockPayloads['stock.purchase'];

/** A delivery, count, batch or stock out, as it was entered. */
export type StockEntry = {
  [Kind in StockRecordKind]: { kind: Kind; payload: StockPayloads[Kind] };
}[StockRecordKind];

/** The time that a record gives for itself. Without one it stands when it was entered. */
export function ownTimeOf({ kind, payload }: StockEntry): string | undefined {
  if (kind === 'stock.adjust') return payload.countedAt;
  if (kind === 'stock.produce') return payload.madeAt;
  return kind === 'stock.out' ? payload.at : payload.deliveredAt;
}

/** The products that a record names, without a batch's ingredients. */
export function productsOf({ kind, payload }: StockEntry): string[] {
  if (kind !== 'stock.purchase') return [payload.productId];
  return payload.lines.map(({ productId }) => productId);
}

/** Why stock was counted, or taken out. */
export function reasonOf(payload: StockEntry['payload']): string | null {
  if ('reason' in payload) return payload.reason;
  return ('note' in payload && payload.note) || null;
}
