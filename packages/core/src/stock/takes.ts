import { productKind, type BundleItem, type Makeup } from '../catalog/product-kind';
import { LIMITS } from '../input/limits';
import type { Money } from '../numbers/money';
import {
  cappedQuantity,
  MICROS_PER_UNIT,
  NO_QUANTITY,
  toMicros,
  type Quantity,
} from '../numbers/quantity';
import { divideRounded } from '../numbers/rounding';
import { cappedValue } from './average';

/** One sale line: `qty` times a product or a bundle's items, and times `unitSize` for a pack. */
export interface Usage {
  items: readonly BundleItem[];
  qty: Quantity;
  unitSize?: Quantity | null;
}

/** How much of each product is used, at every level of its recipes, before any rounding. */
export type ExactUses = Map<string, bigint>;

type MakeupOf = (productId: string) => Makeup;

// Six places for each recipe level, the bundle, the pack and the line, and as many again for what
// dividing by `perQty` leaves.
const EXACT_UNIT = MICROS_PER_UNIT ** BigInt(LIMITS.recipeDepth + 8);
const EXACT_MICRO = EXACT_UNIT / MICROS_PER_UNIT;

const exactQty = (qty: Quantity): bigint => BigInt(toMicros(qty)) * EXACT_MICRO;
const times = (exact: bigint, qty: Quantity): bigint =>
  (exact * BigInt(toMicros(qty))) / MICROS_PER_UNIT;

/** Rounds up in the last place, so that a third of one and a half is still a whole half. */
export function exactlyPer(exact: bigint, perQty: Quantity): bigint {
  const divisor = BigInt(toMicros(perQty));
  return (exact * MICROS_PER_UNIT + divisor - 1n) / divisor;
}

export const roundExactQty = (exact: bigint): Quantity =>
  cappedQuantity(divideRounded(exact, EXACT_MICRO));
export const roundExactCost = (exact: bigint): Money =>
  cappedValue(divideRounded(exact, EXACT_UNIT));

function addUse(uses: ExactUses, productId: string, exact: bigint): void {
  uses.set(productId, (uses.get(productId) ?? 0n) + exact);
}

function addIngredients(uses: ExactUses, { recipe, perQty }: Makeup, made: bigint): void {
  const batches = exactlyPer(made, perQty);
  for (const { ingredientId, qty } of recipe) {
    const exact = batches * BigInt(toMicros(qty));
    addUse(uses, ingredientId, (exact + MICROS_PER_UNIT - 1n) / MICROS_PER_UNIT);
  }
}

/** Opens each recipe once, after all that use it, so the time goes with the number of lines. */
function withIngredients(uses: ExactUses, productAt: MakeupOf): ExactUses {
  const seen = new Set<string>();
  const deepestFirst: [string, Makeup][] = [];
  function visit(productId: string): void {
    if (seen.has(productId)) return;
    seen.add(productId);
    const product = productAt(productId);
    if (productKind(product) !== 'made_to_order') return;
    for (const { ingredientId } of product.recipe) visit(ingredientId);
    deepestFirst.push([productId, product]);
  }
  for (const productId of uses.keys()) visit(productId);
  for (const [id, product] of deepestFirst.reverse()) {
    addIngredients(uses, product, uses.get(id) ?? 0n);
  }
  return uses;
}

export function usesOfLine({ items, qty, unitSize }: Usage, productAt: MakeupOf): ExactUses {
  const sold = unitSize ? times(exactQty(qty), unitSize) : exactQty(qty);
  const uses: ExactUses = new Map();
  for (const item of items) addUse(uses, item.productId, times(sold, item.qty));
  return withIngredients(uses, productAt);
}

/** What goes into making `qty` of a product. */
export function usesOfBatch(made: Makeup, qty: Quantity, productAt: MakeupOf): ExactUses {
  const uses: ExactUses = new Map();
  addIngredients(uses, made, exactQty(qty));
  return withIngredients(uses, productAt);
}

export const exactCostOf = (unitCost: Money, qty: Quantity): bigint =>
  BigInt(unitCost) * exactQty(qty);

/** What leaves the shelves, by tracked product. Each line or batch is rounded once. */
export function stockTakes(
  lines: readonly ExactUses[],
  productAt: MakeupOf,
): Map<string, Quantity> {
  const takes = new Map<string, Quantity>();
  for (const [productId, exact] of lines.flatMap((uses) => [...uses])) {
    const micros = productAt(productId).trackStock ? toMicros(roundExactQty(exact)) : 0;
    if (micros === 0) continue;
    takes.set(productId, cappedQuantity(toMicros(takes.get(productId) ?? NO_QUANTITY) + micros));
  }
  return takes;
}
