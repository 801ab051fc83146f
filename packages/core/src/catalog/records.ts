import { z } from 'zod';
import { everyRow, syncedTable } from '../changes/synced-table';
import { moneyFigure, quantityFigure } from '../input/fields';
import { averageFigure, lastCountSchema } from '../stock/records';

const text = z.string();

/** When each field that bears on cost last changed. One that never did is left out. */
const editTimes = z.record(text, text);

const categorySchema = z.object({
  id: text,
  businessId: text,
  name: text,
  sortOrder: z.number(),
  archived: z.boolean(),
});

const packSchema = z.object({
  name: text,
  /** The stock units in one. */
  unitSize: quantityFigure,
  /** Without one the till does not offer the pack, and a scan of it sells at its contents' price. */
  price: moneyFigure.nullable(),
  barcode: text.nullable(),
});

/** From `min` to `max` of these products are added to each one sold, as sizes or add-ons. */
const choiceSchema = z.object({
  name: text,
  min: z.number(),
  max: z.number(),
  productIds: z.array(text),
});

const productSchema = z.object({
  id: text,
  businessId: text,
  categoryId: text.nullable(),
  name: text,
  sku: text.nullable(),
  barcode: text.nullable(),
  unit: text,
  price: moneyFigure,
  /** The till asks for the price, and proposes `price`. */
  openPrice: z.boolean(),
  favourite: z.boolean(),
  trackStock: z.boolean(),
  stockQty: quantityFigure,
  lowStockAt: quantityFigure,
  /** Its unit can then change only with `unitWasWrong`. */
  hasMoves: z.boolean(),
  /** Its `avgCost` is a moving average from then on. */
  hasReceived: z.boolean(),
  /** It has been sold, or has gone into something that was sold or made. */
  wasSold: z.boolean(),
  /** The number of units that `purchaseCost`, or the recipe, is for. */
  perQty: quantityFigure,
  photoKey: text.nullable(),
  isIngredient: z.boolean(),
  sellable: z.boolean(),
  archived: z.boolean(),
  updatedAt: text,
  tiers: z.array(z.object({ minQty: quantityFigure, unitPrice: moneyFigure })),
  recipe: z.array(z.object({ ingredientId: text, qty: quantityFigure })),
  packs: z.array(packSchema),
  choices: z.array(choiceSchema),
  purchaseCost: moneyFigure.optional(),
  avgCost: moneyFigure.optional(),
  /** `avgCost` before it is rounded. */
  exactAvgCost: averageFigure.optional(),
  costsEditedAt: editTimes.optional(),
  lastCount: lastCountSchema.nullable().optional(),
  extraCostPerUnit: moneyFigure.optional(),
});

const bundleSchema = z.object({
  id: text,
  businessId: text,
  name: text,
  price: moneyFigure,
  photoKey: text.nullable(),
  archived: z.boolean(),
  items: z.array(z.object({ productId: text, qty: quantityFigure })),
  wasSold: z.boolean(),
  costsEditedAt: editTimes.optional(),
});

export type Category = z.infer<typeof categorySchema>;
export type Pack = z.infer<typeof packSchema>;
export type Choice = z.infer<typeof choiceSchema>;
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
    archived: 'seeShop',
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
    openPrice: 'seeShop',
    favourite: 'seeShop',
    trackStock: 'seeShop',
    stockQty: 'seeShop',
    lowStockAt: 'seeShop',
    hasMoves: 'seeShop',
    hasReceived: 'seeShop',
    wasSold: 'seeShop',
    perQty: 'seeShop',
    photoKey: 'seeShop',
    isIngredient: 'seeShop',
    sellable: 'seeShop',
    archived: 'seeShop',
    updatedAt: 'seeShop',
    tiers: { minQty: 'seeShop', unitPrice: 'seeShop' },
    recipe: { ingredientId: 'seeShop', qty: 'seeShop' },
    packs: { name: 'seeShop', unitSize: 'seeShop', price: 'seeShop', barcode: 'seeShop' },
    choices: { name: 'seeShop', min: 'seeShop', max: 'seeShop', productIds: 'seeShop' },
    purchaseCost: 'seeBooks',
    avgCost: 'seeBooks',
    exactAvgCost: 'seeBooks',
    costsEditedAt: 'seeBooks',
    lastCount: 'seeBooks',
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
    wasSold: 'seeShop',
    costsEditedAt: 'seeBooks',
  },
});
