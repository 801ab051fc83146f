import { z } from 'zod';
import { moneyFigure as money, quantityFigure } from '../input/fields';
import { PAYMENT_METHODS } from '../sales/records';

const text = z.string();
const count = z.int();

export const itemSalesSchema = z.object({
  id: text,
  name: text,
  qty: quantityFigure,
  sales: money,
  cogs: money,
});

export const itemStockSchema = z.object({
  id: text,
  name: text,
  qty: quantityFigure,
  avgCost: money,
  value: money,
});

const profitSchema = z.object({
  from: text,
  to: text,
  sales: money,
  cogs: money,
  grossProfit: money,
  expenses: money,
  netProfit: money,
});

export const reportSchema = profitSchema.extend({
  currency: text,
  count,
  discounts: money,
  tax: money,
  collected: money,
  /** The extra costs (labour, packaging) already counted in the period's sales and batches. */
  extraCosts: money,
  profitAfterStock: money,
  stockValuation: money,
  stockBridge: z.object({
    opening: money,
    purchases: money,
    production: money,
    sold: money,
    counts: money,
    differences: money,
    closing: money,
  }),
  /** The top 10 by quantity; then by sales, and by profit. */
  bestSellers: z.array(itemSalesSchema),
  bestBySales: z.array(itemSalesSchema),
  bestByProfit: z.array(itemSalesSchema),
  /** Items whose sales in the period were under their cost; and those sold with no cost. */
  belowCost: z.array(itemSalesSchema),
  withoutCost: z.array(itemSalesSchema),
  paymentBreakdown: z.array(z.object({ method: z.enum(PAYMENT_METHODS), count, amount: money })),
  expenseBreakdown: z.array(z.object({ category: text, amount: money })),
  cashiers: z.array(
    z.object({
      memberId: text,
      count,
      sales: money,
      discounts: money,
      cash: money,
      voidedCount: count,
    }),
  ),
  days: z.array(z.object({ date: text, sales: money, cogs: money, expenses: money })),
  voided: z.object({ count, amount: money }),
  belowZero: z.array(itemStockSchema.pick({ id: true, name: true, qty: true })),
  /** The devices that sold in the last 7 days. */
  devices: z.array(z.object({ prefix: text, lastSyncAt: text })),
  previous: profitSchema,
});

export type ItemSales = z.infer<typeof itemSalesSchema>;
export type ItemStock = z.infer<typeof itemStockSchema>;
export type Report = z.infer<typeof reportSchema>;
