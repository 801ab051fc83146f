import { z } from 'zod';
import { moneyFigure, quantityFigure } from '../input/fields';
import { PAYMENT_METHODS } from '../sales/methods';

const text = z.string();

const refundLineSchema = z.object({
  lineId: text,
  /** In the unit or pack of the sale's line. */
  qty: quantityFigure,
  restock: z.boolean(),
  /** Its share of the refund, without tax, service and rounding. */
  sales: moneyFigure,
  /** What the part that was put back had cost. */
  cost: moneyFigure.optional(),
});

export const refundSchema = z.object({
  id: text,
  saleId: text,
  memberId: text,
  createdAt: text,
  lines: z.array(refundLineSchema),
  /** All that was given back, of which the next three are parts. */
  amount: moneyFigure,
  tax: moneyFigure,
  service: moneyFigure,
  rounding: moneyFigure,
  method: z.enum(PAYMENT_METHODS),
  accountId: text.nullable(),
  shiftId: text.nullish(),
  reason: text,
  /** Also where its sale is voided. */
  cancelled: z.boolean(),
  cancelReason: text.nullable(),
  cost: moneyFigure.optional(),
});

export type RefundLine = z.infer<typeof refundLineSchema>;
export type Refund = z.infer<typeof refundSchema>;

/** Who sees each field of a sale's refunds. */
export const REFUND_FIELDS = {
  id: 'seeShop',
  saleId: 'seeShop',
  memberId: 'seeShop',
  createdAt: 'seeShop',
  lines: {
    lineId: 'seeShop',
    qty: 'seeShop',
    restock: 'seeShop',
    sales: 'seeShop',
    cost: 'seeBooks',
  },
  amount: 'seeShop',
  tax: 'seeShop',
  service: 'seeShop',
  rounding: 'seeShop',
  method: 'seeShop',
  accountId: 'seeShop',
  shiftId: 'seeShop',
  reason: 'seeShop',
  cancelled: 'seeShop',
  cancelReason: 'seeShop',
  cost: 'seeBooks',
} as const;
