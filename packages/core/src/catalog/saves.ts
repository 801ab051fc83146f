import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { NO_MONEY } from '../numbers/money';
import { NO_QUANTITY, ONE_UNIT, type Quantity } from '../numbers/quantity';
import type { BundleFields, ProductFields } from './payloads';
import type { RecipeLine } from './product-kind';
import { DEFAULT_UNIT } from './units';

const NEW_PRODUCT: Omit<ProductFields, 'name' | 'price'> = {
  openPrice: false,
  favourite: false,
  unit: DEFAULT_UNIT,
  categoryId: null,
  sku: null,
  barcode: null,
  purchaseCost: NO_MONEY,
  perQty: ONE_UNIT,
  trackStock: true,
  lowStockAt: NO_QUANTITY,
  photoKey: null,
  isIngredient: false,
  sellable: true,
  archived: false,
  extraCostPerUnit: NO_MONEY,
  tiers: [],
  recipe: [],
  packs: [],
  choices: [],
};

/** The fields that a save carries; one set to `undefined` is not carried. */
export function carriedFields<Fields extends object>(patch: Partial<Fields>): Partial<Fields> {
  const carried: Partial<Fields> = {};
  for (const field in patch) if (patch[field] !== undefined) carried[field] = patch[field];
  return carried;
}

function checkNamedAndPriced<Item extends Partial<Pick<ProductFields, 'name' | 'price'>>>(
  item: Item,
): asserts item is Item & Pick<ProductFields, 'name' | 'price'> {
  if (item.name === undefined) throw new RuleError('required', 'name');
  if (item.price === undefined) throw new RuleError('required', 'price');
}

/** A product's fields after a `product.save`; `current` is undefined for a new one. */
export function savedProductFields(
  current: (ProductFields & { stockQty: Quantity; hasMoves: boolean }) | undefined,
  patch: Partial<ProductFields> & { unitWasWrong?: boolean },
): ProductFields {
  // Spreads are several times slower here, which an import of 50,000 rows feels.
  const saved = Object.assign({}, NEW_PRODUCT, current, carriedFields(patch));
  checkNamedAndPriced(saved);
  if (current?.hasMoves && saved.unit !== current.unit && !patch.unitWasWrong)
    throw new RuleError('unit_fixed', 'unit');

  const dearTier = saved.tiers.findIndex(({ unitPrice }) => unitPrice >= saved.price);
  if (dearTier >= 0) {
    const field = patch.tiers ? `tiers.${dearTier}.unitPrice` : 'price';
    throw new RuleError('tier_price_not_lower', field);
  }

  const gainsRecipe = saved.recipe.length > 0 && !current?.recipe.length;
  const hasStock = (current?.stockQty ?? 0) > 0;
  const stopsTracking = gainsRecipe && patch.trackStock === undefined && !hasStock;
  return Object.assign(saved, {
    sku: saved.sku || null,
    barcode: saved.barcode || null,
    packs: saved.packs.map((pack) => ({ ...pack, barcode: pack.barcode || null })),
    trackStock: saved.trackStock && !stopsTracking,
    tiers: [...saved.tiers].sort((a, b) => a.minQty - b.minQty),
  });
}

/** A bundle's fields after a `bundle.save`; `current` is undefined for a new one. */
export function savedBundleFields(
  current: BundleFields | undefined,
  patch: Partial<BundleFields>,
): BundleFields {
  const saved = { photoKey: null, archived: false, items: [], ...current, ...carriedFields(patch) };
  checkNamedAndPriced(saved);
  if (saved.items.length === 0 && !saved.archived) throw new RuleError('empty_bundle', 'items');
  return saved;
}

/**
 * Refuses a loop or too deep a nest under any of `rootIds`. Pass the saved product first, then
 * those that have recipes, since a longer recipe also deepens the ones that use it.
 */
export function checkRecipes(
  rootIds: Iterable<string>,
  productOf: (id: string) => { name: string; recipe: readonly RecipeLine[] } | undefined,
): void {
  const depths = new Map<string, number>();
  const path: { id: string; name: string }[] = [];

  function depthOf(id: string): number {
    const known = depths.get(id);
    if (known !== undefined) return known;
    const product = productOf(id);
    if (!product) throw new RuleError('unknown_product', 'recipe');

    const loopStart = path.findIndex((step) => step.id === id);
    if (loopStart >= 0) {
      const loop = [...path.slice(loopStart), product].map(({ name }) => name).join(' → ');
      throw new RuleError('recipe_loop', 'recipe', { loop });
    }
    path.push({ id, name: product.name });
    const depth = Math.max(0, ...product.recipe.map((line) => 1 + depthOf(line.ingredientId)));
    path.pop();
    if (depth > LIMITS.recipeDepth) throw new RuleError('recipe_too_deep', 'recipe');
    depths.set(id, depth);
    return depth;
  }

  for (const id of rootIds) depthOf(id);
}
