import { barcodeKey } from '../catalog/barcodes';
import type { ProductFields } from '../catalog/payloads';
import { carriedFields } from '../catalog/saves';
import { NO_MONEY } from '../numbers/money';
import { MICROS_PER_UNIT, toMicros } from '../numbers/quantity';
import { divideRounded } from '../numbers/rounding';
import { COST_PLACES, textOf, type ListedProduct } from './listed-product';
import { wordKey, type KnownProduct } from './matching';

/** One unit's cost as finely as a list gives it: in `10^-COST_PLACES` of a minor unit. */
export function listedCostOf({
  purchaseCost,
  perQty,
}: Pick<ProductFields, 'purchaseCost' | 'perQty'>): bigint {
  const scaled = BigInt(purchaseCost) * 10n ** BigInt(COST_PLACES) * MICROS_PER_UNIT;
  return divideRounded(scaled, BigInt(toMicros(perQty)));
}

/** The fields in which a row differs from its product: for a new one, all that the row gives. */
export function patchOf(
  row: ListedProduct,
  categoryId: string | undefined,
  known: KnownProduct | undefined,
): Partial<ProductFields> {
  const { name, price, cost, unit, sku, barcode, lowStockAt, trackStock, sellable } = row;
  const priced = price === null ? { openPrice: true, price: known?.price ?? NO_MONEY } : { price };
  const listed = {
    name,
    ...priced,
    unit,
    categoryId,
    sku,
    barcode,
    lowStockAt,
    trackStock,
    sellable,
  };
  if (!known) return carriedFields<ProductFields>({ ...listed, ...cost });

  const spelledAlike = {
    name: name === textOf(known.name),
    unit: wordKey(unit ?? '') === wordKey(known.unit),
    sku: wordKey(sku ?? '') === wordKey(known.sku ?? ''),
    barcode: barcodeKey(barcode ?? '') === barcodeKey(known.barcode ?? ''),
  } as Record<string, boolean>;
  const changed = Object.entries(listed).filter(
    ([field, value]) => !spelledAlike[field] && value !== known[field as keyof ProductFields],
  );
  // A recipe gives its own cost, and its `perQty` is how many it makes.
  const costChanges =
    cost && known.recipe.length === 0 && listedCostOf(cost) !== listedCostOf(known);
  return carriedFields<ProductFields>({ ...Object.fromEntries(changed), ...(costChanges && cost) });
}
