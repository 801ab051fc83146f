import { z } from 'zod';
import {
  dateField,
  idField,
  instantField,
  listOf,
  moneyField,
  nameField,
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
import {
  averageFigure,
  lastCountSchema,
  STOCK_USES,
  type StockRecord,
  type StockRecordKind,
} from './records';

/**
 * What a form has worked out that a back-dated record, a correction or a cancel will leave. The
 * device shows it while the item is unsent; the server works its own and reads none of it.
 */
export const outcomeField = listOf(
  z.object({
    productId: idField,
    qtyChange: quantityFigure,
    average: averageFigure,
    hasReceived: z.boolean(),
    lastCount: lastCountSchema.nullish(),
  }),
  LIMITS.saleLines,
  'too_many_purchase_lines',
).optional();

export type Outcome = NonNullable<z.output<typeof outcomeField>>;

export const typingUnitField = z.object({ name: nameField, unitSize: positiveQuantityField });

/** The unit that a form took a delivery in, and the cost of one. It changes no figure. */
const typedAs = z.object({ unit: typingUnitField.optional(), cost: moneyField.optional() });

export type TypedAs = z.output<typeof typedAs>;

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
    typedAs: typedAs.optional(),
  })
  .refine(({ unitCost, totalCost }) => (unitCost === undefined) !== (totalCost === undefined), {
    ...refusedAs('one_cost_needed'),
    path: ['unitCost'],
  });

const purchaseLine = z.object({
  productId: idField,
  qty: positiveQuantityField,
  totalCost: moneyField,
  typedAs: typedAs.optional(),
});

export type PurchaseLine = z.output<typeof purchaseLine>;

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

const TIME_FIELDS = {
  'stock.in': 'deliveredAt',
  'stock.purchase': 'deliveredAt',
  'stock.adjust': 'countedAt',
  'stock.produce': 'madeAt',
  'stock.out': 'at',
} as const;

export function withOwnTime({ kind, payload }: StockEntry, time: number | undefined): StockEntry {
  const own = time === undefined ? undefined : new Date(time).toISOString();
  return { kind, payload: { ...payload, [TIME_FIELDS[kind]]: own } } as StockEntry;
}

export const entryOfRecord = ({ kind, payload }: StockRecord): StockEntry =>
  ({ kind, payload }) as StockEntry;

/** What was entered, if the record is of that kind. */
export function payloadOf<Kind extends StockRecordKind>(
  record: StockRecord | null | undefined,
  kind: Kind,
): StockPayloads[Kind] | undefined {
  return record?.kind === kind ? (record.payload as StockPayloads[Kind]) : undefined;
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
