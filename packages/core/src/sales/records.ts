import { z } from 'zod';
import { everyRow, syncedTable } from '../changes/synced-table';
import { moneyFigure, quantityFigure } from '../input/fields';
import { localDateAt } from '../time/periods';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'ewallet'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const text = z.string();

export const saleLineSchema = z.object({
  id: text,
  saleId: text,
  productId: text.nullable(),
  bundleId: text.nullable(),
  name: text,
  qty: quantityFigure,
  unitPrice: moneyFigure,
  tierApplied: z.boolean(),
  lineCost: moneyFigure.optional(),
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
  taxRatePct: z.number(),
  tax: moneyFigure,
  total: moneyFigure,
  paymentMethod: z.enum(PAYMENT_METHODS),
  tendered: moneyFigure,
  change: moneyFigure,
  /** `pending_sync` exists only on the device that has not sent the sale yet. */
  status: z.enum(['pending_sync', 'completed', 'voided']),
  voidReason: text.nullable(),
  voidedAt: text.nullable(),
  voidedBy: text.nullable(),
  cogs: moneyFigure.optional(),
});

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
    taxRatePct: 'seeShop',
    tax: 'seeShop',
    total: 'seeShop',
    paymentMethod: 'seeShop',
    tendered: 'seeShop',
    change: 'seeShop',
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
      lineCost: 'seeBooks',
    },
    cogs: 'seeBooks',
  },
});
