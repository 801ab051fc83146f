import { z } from 'zod';
import {
  distinctBy,
  idField,
  instantField,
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

const pack = z.object({
  name: nameField,
  unitSize: positiveQuantityField,
  price: moneyField.nullable().default(null),
  barcode: shortTextField.nullable().default(null),
});

const optionCount = z.int().min(0, refusedAs('negative')).max(LIMITS.componentLines);
const choice = z
  .object({
    name: nameField,
    min: optionCount,
    max: optionCount.min(1, refusedAs('not_positive')),
    productIds: listOf(idField, LIMITS.componentLines, 'too_many_choices')
      .refine((ids) => ids.length > 0, refusedAs('empty_choice'))
      .refine((ids) => new Set(ids).size === ids.length, refusedAs('component_repeated')),
  })
  .refine(({ min, max, productIds }) => min <= max && min <= productIds.length, {
    ...refusedAs('impossible_choice'),
    path: ['min'],
  });

export const categoryPayload = z.object({
  id: idField,
  name: nameField,
  sortOrder: z.int32().optional(),
  archived: z.boolean().optional(),
});

export const productFields = z.object({
  name: nameField,
  price: moneyField,
  openPrice: z.boolean(),
  favourite: z.boolean(),
  unit: nameField,
  categoryId: idField.nullable(),
  sku: shortTextField.nullable(),
  barcode: shortTextField.nullable(),
  purchaseCost: moneyField,
  perQty: positiveQuantityField,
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
  packs: listOf(pack, LIMITS.packs, 'too_many_packs').superRefine(
    distinctBy('name', 'name_repeated'),
  ),
  choices: listOf(choice, LIMITS.choices, 'too_many_choices'),
});
export const productPayload = productFields.partial().extend({
  id: idField,
  /** The costs and the recipe that the save carries were in force from this time. */
  costsFrom: instantField.optional(),
  /** The unit was misnamed: every quantity stays as it is, and now reads in the new one. */
  unitWasWrong: z.boolean().optional(),
});

export const bundleFields = z.object({
  name: nameField,
  price: moneyField,
  photoKey: nameField.nullable(),
  archived: z.boolean(),
  items: listOf(bundleItem, LIMITS.componentLines, 'too_many_components').superRefine(
    distinctBy('productId', 'component_repeated'),
  ),
});
export const bundlePayload = bundleFields
  .partial()
  .extend({ id: idField, costsFrom: instantField.optional() });

export type ProductFields = z.infer<typeof productFields>;
export type BundleFields = z.infer<typeof bundleFields>;
