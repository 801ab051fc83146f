import { z } from 'zod';
import { EXPENSE_SOURCES } from '../books/accounts';
import { PROFIT_FIGURES, type PostedFigures } from '../books/totals';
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
  /** The part of `sales` that was sold with no cost. */
  uncosted: money,
});

export const itemStockSchema = z.object({
  id: text,
  name: text,
  qty: quantityFigure,
  avgCost: money,
  value: money,
});

const figures = Object.fromEntries(PROFIT_FIGURES.map((name) => [name, money])) as Record<
  keyof PostedFigures,
  typeof money
>;

export const profitSchema = z.object({
  from: text,
  to: text,
  ...figures,
  /** A row with a `source` is not a category, and has the source as its name. */
  expenseBreakdown: z.array(
    z.object({ category: text, amount: money, source: z.enum(EXPENSE_SOURCES).optional() }),
  ),
});

export const reportSchema = profitSchema.extend({
  currency: text,
  count,
  refunds: z.object({ count, amount: money }),
  stockValuation: money,
  stockBridge: z.object({
    opening: money,
    purchases: money,
    production: money,
    sold: money,
    counts: money,
    ownUse: money,
    unentered: money,
    differences: money,
    closing: money,
  }),
  /** The top 10 by quantity; then by sales, and by profit. */
  bestSellers: z.array(itemSalesSchema),
  bestBySales: z.array(itemSalesSchema),
  bestByProfit: z.array(itemSalesSchema),
  /** Items whose sales in the period were under their cost; and those sold with no cost, each with that part as its `sales`. */
  belowCost: z.array(itemSalesSchema),
  withoutCost: z.array(itemSalesSchema),
  paymentBreakdown: z.array(z.object({ method: z.enum(PAYMENT_METHODS), count, amount: money })),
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
  /** `until` is the instant at which it stops, where the period is still running. */
  previous: profitSchema.extend({ until: text.nullable() }),
});

export type ItemSales = z.infer<typeof itemSalesSchema>;
export type ItemStock = z.infer<typeof itemStockSchema>;
export type Profit = z.infer<typeof profitSchema>;
export type Report = z.infer<typeof reportSchema>;
