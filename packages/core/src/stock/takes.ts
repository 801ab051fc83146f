import { ingredientsOf, type BundleItem, type Makeup } from '../catalog/product-kind';
import { memoizeById } from '../collections/memoize';
import { LIMITS } from '../input/limits';
import { fromMicros, MICROS_PER_UNIT, toMicros, type Quantity } from '../numbers/quantity';
import { divideRounded } from '../numbers/rounding';

/** `qty` times a list of products: a bundle's items, a batch's ingredients, or one product. */
export interface Usage {
  items: readonly BundleItem[];
  qty: Quantity;
}

type ExactTakes = Map<string, bigint>;

// Six places for each recipe level, the bundle and the line, so that nothing rounds on the way.
const EXACT_UNIT = MICROS_PER_UNIT ** BigInt(LIMITS.recipeDepth + 2);

function addScaled(into: ExactTakes, takes: ExactTakes, qty: Quantity): void {
  const micros = BigInt(toMicros(qty));
  for (const [productId, exact] of takes) {
    into.set(productId, (into.get(productId) ?? 0n) + (exact * micros) / MICROS_PER_UNIT);
  }
}

/** What leaves the shelves, by tracked product: summed exactly and rounded once. */
export function stockTakes(
  usages: readonly Usage[],
  productAt: (productId: string) => Makeup,
): Map<string, Quantity> {
  function takesOfAll(items: readonly BundleItem[]): ExactTakes {
    const takes: ExactTakes = new Map();
    for (const { productId, qty } of items) addScaled(takes, takesOfOne(productId), qty);
    return takes;
  }

  const takesOfOne = memoizeById((productId): ExactTakes => {
    const product = productAt(productId);
    if (product.trackStock) return new Map([[productId, EXACT_UNIT]]);
    return takesOfAll(ingredientsOf(product));
  });

  const total: ExactTakes = new Map();
  for (const { items, qty } of usages) addScaled(total, takesOfAll(items), qty);

  const rounded = new Map<string, Quantity>();
  for (const [productId, exact] of total) {
    const micros = divideRounded(exact, EXACT_UNIT / MICROS_PER_UNIT);
    if (micros > 0n) rounded.set(productId, fromMicros(micros));
  }
  return rounded;
}
