import { z } from 'zod';
import { everyRow, syncedTable } from '../changes/synced-table';
import { moneyFigure, quantityFigure } from '../input/fields';
import { REFUND_FIELDS, refundSchema } from '../refunds/records';
import { localDateAt } from '../time/periods';
import { PAYMENT_METHODS } from './methods';

export * from './methods';

const text = z.string();

const saleLineSchema = z.object({
  id: text,
  saleId: text,
  productId: text.nullable(),
  bundleId: text.nullable(),
  name: text,
  qty: quantityFigure,
  unitPrice: moneyFigure,
  tierApplied: z.boolean(),
  /** The name of its unit or pack. */
  unit: text.nullable(),
  /** The stock units in one, for a line sold by the pack. */
  unitSize: quantityFigure.nullable(),
  /** The line that this one is an add-on to. */
  parentId: text.nullable(),
  note: text.nullable(),
  lineCost: moneyFigure.optional(),
  costCorrection: moneyFigure.optional(),
});

const paymentSchema = z.object({
  method: z.enum(PAYMENT_METHODS),
  amount: moneyFigure,
  accountId: text.nullable(),
  fee: moneyFigure,
});

export const saleSchema = z.object({
  id: text,
  businessId: text,
  number: text,
  memberId: text,
  createdAt: text,
  receivedAt: text.nullable(),
  lines: z.array(saleLineSchema),
  subtotal: moneyFigure,
  discount: moneyFigure,
  servicePct: z.number(),
  service: moneyFigure,
  taxRatePct: z.number(),
  taxIncluded: z.boolean(),
  tax: moneyFigure,
  rounding: moneyFigure,
  total: moneyFigure,
  paymentMethod: z.enum(PAYMENT_METHODS),
  payments: z.array(paymentSchema),
  tendered: moneyFigure,
  change: moneyFigure,
  customerId: text.nullable(),
  dueDate: text.nullable(),
  shiftId: text.nullish(),
  /** `pending_sync` exists only on the device that has not sent the sale yet. */
  status: z.enum(['pending_sync', 'completed', 'voided']),
  voidReason: text.nullable(),
  voidedAt: text.nullable(),
  voidedBy: text.nullable(),
  /** Oldest first. */
  refunds: z.array(refundSchema),
  /** Frozen when the server records the sale. */
  cogs: moneyFigure.optional(),
  /** Its cost by the books as they now stand, less `cogs`. */
  costCorrection: moneyFigure.optional(),
});

export type Payment = z.infer<typeof paymentSchema>;
export type SaleLine = z.infer<typeof saleLineSchema>;
export type Sale = z.infer<typeof saleSchema>;

export const saleTable = syncedTable(saleSchema, {
  seenBy: 'seeShop',
  seesRow: everyRow,
  dayOf: ({ createdAt }, utcOffsetMinutes) => localDateAt(createdAt, utcOffsetMinutes),
  fields: {
    id: 'seeShop',
    businessId: 'seeShop',
    number: 'seeShop',
    memberId: 'seeShop',
    createdAt: 'seeShop',
    receivedAt: 'seeShop',
    subtotal: 'seeShop',
    discount: 'seeShop',
    servicePct: 'seeShop',
    service: 'seeShop',
    taxRatePct: 'seeShop',
    taxIncluded: 'seeShop',
    tax: 'seeShop',
    rounding: 'seeShop',
    total: 'seeShop',
    paymentMethod: 'seeShop',
    payments: { method: 'seeShop', amount: 'seeShop', accountId: 'seeShop', fee: 'seeShop' },
    tendered: 'seeShop',
    change: 'seeShop',
    customerId: 'seeShop',
    dueDate: 'seeShop',
    shiftId: 'seeShop',
    status: 'seeShop',
    voidReason: 'seeShop',
    voidedAt: 'seeShop',
    voidedBy: 'seeShop',
    lines: {
      id: 'seeShop',
      saleId: 'seeShop',
      productId: 'seeShop',
      bundleId: 'seeShop',
      name: 'seeShop',
      qty: 'seeShop',
      unitPrice: 'seeShop',
      tierApplied: 'seeShop',
      unit: 'seeShop',
      unitSize: 'seeShop',
      parentId: 'seeShop',
      note: 'seeShop',
      lineCost: 'seeBooks',
      costCorrection: 'seeBooks',
    },
    refunds: REFUND_FIELDS,
    cogs: 'seeBooks',
    costCorrection: 'seeBooks',
  },
});
