import { ONE_UNIT, toQuantity } from '../numbers/quantity';
import { valueAt, type Average } from '../stock/average';
import type { BundleFields, ProductFields } from './payloads';
import type { CostMakeup } from './product-kind';
import type { Bundle, Product } from './records';
import { unitKind } from './units';
import { COST_FIELDS } from './versions';

/** What a form needs to ask "from now on, or was it wrong before?". */
export interface PastDoubt {
  /** When the changed fields were last edited; undefined if they never were. */
  lastEditAt: string | undefined;
  /** Then "since the start" is the likely answer. */
  hadNoCost: boolean;
}

function doubtOver(item: Product | Bundle, fields: string[], hadNoCost: boolean) {
  if (fields.length === 0) return undefined;
  const edits = fields.flatMap((field) => item.costsEditedAt?.[field] ?? []);
  return { lastEditAt: edits.sort().at(-1), hadNoCost };
}

/** Undefined where the save changes no cost, or nothing has happened that it could correct. */
export function doubtAboutProductPast(
  product: Product,
  patch: Partial<ProductFields>,
): PastDoubt | undefined {
  const { wasSold, hasMoves, hasReceived, lastCount, purchaseCost, recipe } = product;
  if (!wasSold && !lastCount && !(hasMoves && !hasReceived)) return undefined;
  const wasStocked = hasReceived || Boolean(lastCount);
  // The purchase cost takes over from the average of a stock that is no longer tracked.
  const endsStock = wasStocked && patch.trackStock === false;
  const fields = COST_FIELDS.filter((field) => {
    if (patch[field] === undefined) return false;
    if (field === 'trackStock') return !wasStocked && patch.trackStock !== product.trackStock;
    return !(endsStock && (field === 'purchaseCost' || field === 'perQty'));
  });
  const hadNoCost = !purchaseCost && recipe.length === 0 && !product.exactAvgCost;
  return doubtOver(product, fields, hadNoCost);
}

export function doubtAboutBundlePast(
  bundle: Bundle,
  patch: Partial<BundleFields>,
): PastDoubt | undefined {
  return doubtOver(bundle, bundle.wasSold && patch.items ? ['items'] : [], false);
}

/** A cost or a recipe means nothing without the quantity that it is for, so both go back. */
export function withItsQuantity(
  patch: Partial<ProductFields>,
  saved: CostMakeup,
): Partial<ProductFields> {
  if ((patch.purchaseCost ?? patch.recipe ?? patch.perQty) === undefined) return {};
  const { perQty, purchaseCost, recipe } = saved;
  return recipe.length > 0 ? { perQty, recipe: [...recipe] } : { perQty, purchaseCost };
}

/** An average as a purchase cost. That of a gram needs a thousand of them to be exact enough. */
export function purchaseCostAt(
  average: Average,
  unit: string,
): Pick<CostMakeup, 'purchaseCost' | 'perQty'> {
  const isFine = unitKind(unit) === 'smallMeasure' && !Number.isInteger(average);
  const perQty = isFine ? toQuantity(1000) : ONE_UNIT;
  return { perQty, purchaseCost: valueAt(average, perQty) };
}
