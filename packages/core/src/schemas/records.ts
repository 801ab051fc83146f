import { z } from 'zod';
import { ROLES } from '../roles';
import { moneyFigure, quantityFigure } from './fields';

// What the server sends. An optional field is one that some roles never receive.

export const BUSINESS_TYPES = [
  'restaurant',
  'salon',
  'repair',
  'car_wash',
  'pharmacy',
  'retail',
  'other',
] as const;
export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'ewallet'] as const;
export const MOVE_TYPES = ['sale', 'stock_in', 'adjust', 'void', 'production'] as const;
export const BRIDGE_TERMS = ['purchases', 'production', 'sold', 'counts'] as const;
export const ATTENDANCE_STATUSES = ['present', 'late', 'absent', 'leave'] as const;

export type BusinessType = (typeof BUSINESS_TYPES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type MoveType = (typeof MOVE_TYPES)[number];
export type BridgeTerm = (typeof BRIDGE_TERMS)[number];
export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

const text = z.string();
const owned = { id: text, businessId: text };

export const businessSchema = z.object({
  id: text,
  name: text,
  type: z.enum(BUSINESS_TYPES),
  currency: text,
  taxRatePct: z.number(),
  timeZone: text,
  receiptFooter: text,
  createdAt: text,
  deletionRequestedAt: text.nullable(),
});

export const memberSchema = z.object({
  ...owned,
  /** Null, with an empty name, once the employee has deleted their account. */
  userId: text.nullable(),
  displayName: text,
  role: z.enum(ROLES),
  active: z.boolean(),
  shiftStart: text.nullable(),
  identity: text.nullable().optional(),
  payNote: text.optional(),
});

export const categorySchema = z.object({ ...owned, name: text, sortOrder: z.number() });

export const productSchema = z.object({
  ...owned,
  categoryId: text.nullable(),
  name: text,
  sku: text.nullable(),
  barcode: text.nullable(),
  unit: text,
  price: moneyFigure,
  trackStock: z.boolean(),
  stockQty: quantityFigure,
  lowStockAt: quantityFigure,
  /** Its unit is fixed from then on. */
  hasMoves: z.boolean(),
  /** Its `avgCost` is a moving average from then on. */
  hasReceived: z.boolean(),
  photoKey: text.nullable(),
  isIngredient: z.boolean(),
  sellable: z.boolean(),
  archived: z.boolean(),
  updatedAt: text,
  tiers: z.array(z.object({ minQty: quantityFigure, unitPrice: moneyFigure })),
  recipe: z.array(z.object({ ingredientId: text, qty: quantityFigure })),
  purchaseCost: moneyFigure.optional(),
  avgCost: moneyFigure.optional(),
  extraCostPerUnit: moneyFigure.optional(),
});

export const bundleSchema = z.object({
  ...owned,
  name: text,
  price: moneyFigure,
  photoKey: text.nullable(),
  archived: z.boolean(),
  items: z.array(z.object({ productId: text, qty: quantityFigure })),
});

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
  ...owned,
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

export const stockMoveSchema = z.object({
  id: text,
  productId: text,
  type: z.enum(MOVE_TYPES),
  qty: quantityFigure,
  countedQty: quantityFigure.nullable(),
  unitCost: moneyFigure.nullable(),
  /** The sale, stock-in, count or batch that it belongs to: the id that voids or cancels it. */
  refId: text,
  memberId: text,
  reason: text.nullable(),
  createdAt: text,
  qtyAfter: quantityFigure,
  avgCostAfter: moneyFigure,
  cancelled: z.boolean(),
  /** Where its booked value counts in the stock bridge; null if it has no effect. */
  term: z.enum(BRIDGE_TERMS).nullable(),
  bookedValue: moneyFigure,
  difference: moneyFigure,
});

export const expenseSchema = z.object({
  ...owned,
  date: text,
  category: text,
  amount: moneyFigure,
  /** Paid on top of `amount`, but counted in the products' extra costs instead of here. */
  leftOut: moneyFigure,
  note: text,
  memberId: text,
  deleted: z.boolean(),
});

/** One member's day, which `memberId` and `date` identify. */
export const attendanceSchema = z.object({
  id: text,
  memberId: text,
  date: text,
  status: z.enum(ATTENDANCE_STATUSES),
  clockIn: text.nullable(),
  clockOut: text.nullable(),
  offline: z.boolean(),
  photoKey: text.nullable(),
  note: text.nullable(),
});

export type Business = z.infer<typeof businessSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Category = z.infer<typeof categorySchema>;
export type Product = z.infer<typeof productSchema>;
export type Bundle = z.infer<typeof bundleSchema>;
export type SaleLine = z.infer<typeof saleLineSchema>;
export type Sale = z.infer<typeof saleSchema>;
export type StockMove = z.infer<typeof stockMoveSchema>;
export type Expense = z.infer<typeof expenseSchema>;
export type Attendance = z.infer<typeof attendanceSchema>;
