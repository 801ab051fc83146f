import { z } from 'zod';
import { everyRow, syncedTable } from '../changes/synced-table';
import { moneyFigure, quantityFigure } from '../input/fields';

const text = z.string();

export const categorySchema = z.object({
  id: text,
  businessId: text,
  name: text,
  sortOrder: z.number(),
});

export const productSchema = z.object({
  id: text,
  businessId: text,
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
  id: text,
  businessId: text,
  name: text,
  price: moneyFigure,
  photoKey: text.nullable(),
  archived: z.boolean(),
  items: z.array(z.object({ productId: text, qty: quantityFigure })),
});

export type Category = z.infer<typeof categorySchema>;
export type Product = z.infer<typeof productSchema>;
export type Bundle = z.infer<typeof bundleSchema>;

export const categoryTable = syncedTable(categorySchema, {
  seenBy: 'seeShop',
  seesRow: everyRow,
  dayOf: null,
  fields: {
    id: 'seeShop',
    businessId: 'seeShop',
    name: 'seeShop',
    sortOrder: 'seeShop',
  },
});

export const productTable = syncedTable(productSchema, {
  seenBy: 'seeShop',
  seesRow: everyRow,
  dayOf: null,
  fields: {
    id: 'seeShop',
    businessId: 'seeShop',
    categoryId: 'seeShop',
    name: 'seeShop',
    sku: 'seeShop',
    barcode: 'seeShop',
    unit: 'seeShop',
    price: 'seeShop',
    trackStock: 'seeShop',
    stockQty: 'seeShop',
    lowStockAt: 'seeShop',
    hasMoves: 'seeShop',
    hasReceived: 'seeShop',
    photoKey: 'seeShop',
    isIngredient: 'seeShop',
    sellable: 'seeShop',
    archived: 'seeShop',
    updatedAt: 'seeShop',
    tiers: { minQty: 'seeShop', unitPrice: 'seeShop' },
    recipe: { ingredientId: 'seeShop', qty: 'seeShop' },
    purchaseCost: 'seeBooks',
    avgCost: 'seeBooks',
    extraCostPerUnit: 'seeBooks',
  },
});

export const bundleTable = syncedTable(bundleSchema, {
  seenBy: 'seeShop',
  seesRow: everyRow,
  dayOf: null,
  fields: {
    id: 'seeShop',
    businessId: 'seeShop',
    name: 'seeShop',
    price: 'seeShop',
    photoKey: 'seeShop',
    archived: 'seeShop',
    items: { productId: 'seeShop', qty: 'seeShop' },
  },
});
