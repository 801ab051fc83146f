import {
  bundleFields,
  DEFAULT_UNIT,
  ingredientsOf,
  moneyField,
  NO_MONEY,
  NO_QUANTITY,
  ONE_UNIT,
  productFields,
  quantityField,
  refusedAs,
  type Bundle,
  type BundleFields,
  type BundleItem,
  type Product,
  type ProductFields,
  type RecipeLine,
} from '@cashier/core';
import { z } from 'zod';
import { changedFields } from '../records/changed-fields';
import { choiceForm, choiceOf, choiceValuesOf } from './choice-edits';
import type { Catalog } from './lookups';

/** The local file of a newly chosen photo; `KEPT_PHOTO`; or null once it is removed. */
const photo = z.string().nullable();
export const KEPT_PHOTO = '';

// A field that the form can hide is nullable, so that what was left in it blocks no save.
export const productForm = productFields
  .omit({ photoKey: true, archived: true, recipe: true })
  .extend({
    photo,
    items: bundleFields.shape.items,
    choices: z.array(choiceForm),
    purchaseCost: moneyField.nullable(),
    lowStockAt: quantityField.nullable(),
    openingQty: quantityField.nullable(),
    /** The owner's answer where a new service is proposed as free. */
    isCostUnknown: z.boolean(),
  });
export const bundleForm = bundleFields.omit({ photoKey: true, archived: true }).extend({
  photo,
  items: bundleFields.shape.items.refine((items) => items.length > 0, refusedAs('empty_bundle')),
});

export type ProductValues = z.output<typeof productForm>;
export type BundleValues = z.output<typeof bundleForm>;

export function productValuesOf(
  product: Partial<Product>,
  productOf: Catalog['product'],
): ProductValues {
  return {
    name: product.name ?? '',
    price: product.price ?? NO_MONEY,
    unit: product.unit ?? DEFAULT_UNIT,
    categoryId: product.categoryId ?? null,
    sku: product.sku ?? '',
    barcode: product.barcode ?? '',
    purchaseCost: product.purchaseCost ?? NO_MONEY,
    extraCostPerUnit: product.extraCostPerUnit ?? NO_MONEY,
    trackStock: product.trackStock ?? true,
    lowStockAt: product.lowStockAt ?? NO_QUANTITY,
    isIngredient: product.isIngredient ?? false,
    sellable: product.sellable ?? true,
    openPrice: product.openPrice ?? false,
    favourite: product.favourite ?? false,
    perQty: product.perQty ?? ONE_UNIT,
    tiers: product.tiers ?? [],
    packs: product.packs ?? [],
    choices: (product.choices ?? []).map((choice) => choiceValuesOf(choice, productOf)),
    items: ingredientsOf({ recipe: product.recipe ?? [] }),
    openingQty: NO_QUANTITY,
    isCostUnknown: false,
    photo: KEPT_PHOTO,
  };
}

export function bundleValuesOf(bundle: Partial<Bundle>): BundleValues {
  const { name = '', price = NO_MONEY, items = [] } = bundle;
  return { name, price, items, photo: KEPT_PHOTO };
}

export function recipeOf(items: readonly BundleItem[]): RecipeLine[] {
  return items.map(({ productId, qty }) => ({ ingredientId: productId, qty }));
}

const photoRemoval = (photo: string | null): { photoKey?: null } =>
  photo === null ? { photoKey: null } : {};

function fieldsOf({
  items,
  openingQty,
  isCostUnknown,
  photo,
  ...fields
}: ProductValues): Partial<ProductFields> {
  return {
    ...fields,
    ...photoRemoval(photo),
    purchaseCost: fields.purchaseCost ?? NO_MONEY,
    lowStockAt: fields.lowStockAt ?? NO_QUANTITY,
    recipe: recipeOf(items),
    choices: fields.choices.map(choiceOf),
  };
}

/** What a save sends. `opened` is what the form began with, or undefined for a new product. */
export function productPatch(
  opened: ProductValues | undefined,
  values: ProductValues,
): Partial<ProductFields> {
  const patch = changedFields(opened && fieldsOf(opened), fieldsOf(values));
  // A first recipe that comes alone turns tracking off, whatever the form's switch shows.
  const gainsRecipe = opened?.items.length === 0 && values.items.length > 0;
  return gainsRecipe ? { ...patch, trackStock: values.trackStock } : patch;
}

export function bundlePatch(
  opened: BundleValues | undefined,
  values: BundleValues,
): Partial<BundleFields> {
  const { photo, ...patch } = changedFields(opened, values);
  return { ...patch, ...photoRemoval(values.photo) };
}
