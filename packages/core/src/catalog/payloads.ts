import { z } from 'zod';
import {
  distinctBy,
  idField,
  listOf,
  moneyField,
  nameField,
  positiveQuantityField,
  quantityField,
  refusedAs,
  shortTextField,
} from '../input/fields';
import { LIMITS } from '../input/limits';

const tier = z.object({
  minQty: quantityField.refine((qty) => qty > 1, refusedAs('tier_quantity_too_low')),
  unitPrice: moneyField,
});
const recipeLine = z.object({ ingredientId: idField, qty: positiveQuantityField });
const bundleItem = z.object({ productId: idField, qty: positiveQuantityField });

export const categoryPayload = z.object({
  id: idField,
  name: nameField,
  sortOrder: z.int32().optional(),
});

export const productFields = z.object({
  name: nameField,
  price: moneyField,
  unit: nameField,
  categoryId: idField.nullable(),
  sku: shortTextField.nullable(),
  barcode: shortTextField.nullable(),
  purchaseCost: moneyField,
  trackStock: z.boolean(),
  lowStockAt: quantityField,
  photoKey: nameField.nullable(),
  isIngredient: z.boolean(),
  sellable: z.boolean(),
  archived: z.boolean(),
  extraCostPerUnit: moneyField,
  tiers: listOf(tier, LIMITS.tiers, 'too_many_tiers').superRefine(
    distinctBy('minQty', 'tier_quantity_repeated'),
  ),
  recipe: listOf(recipeLine, LIMITS.componentLines, 'too_many_components').superRefine(
    distinctBy('ingredientId', 'component_repeated'),
  ),
});
export const productPayload = productFields.partial().extend({ id: idField });

export const bundleFields = z.object({
  name: nameField,
  price: moneyField,
  photoKey: nameField.nullable(),
  archived: z.boolean(),
  items: listOf(bundleItem, LIMITS.componentLines, 'too_many_components').superRefine(
    distinctBy('productId', 'component_repeated'),
  ),
});
export const bundlePayload = bundleFields.partial().extend({ id: idField });

export type ProductFields = z.infer<typeof productFields>;
export type BundleFields = z.infer<typeof bundleFields>;
