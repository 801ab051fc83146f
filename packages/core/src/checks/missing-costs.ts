import { sellsWork, type BusinessType } from '../business/records';
import { marginOf, previewOf, type Margin } from '../catalog/previews';
import { ingredientsOf, productKind, type CostMakeup } from '../catalog/product-kind';
import type { Bundle, Product } from '../catalog/records';
import { unitKind } from '../catalog/units';
import { compareText } from '../collections/compare-text';
import {
  addMoney,
  multiplyMoney,
  NO_MONEY,
  sharePercent,
  totalOf,
  type Money,
} from '../numbers/money';
import type { Quantity } from '../numbers/quantity';
import type { Report } from '../reports/schemas';
import type { Charges } from '../sales/pricing';

const HONEST_UP_TO_PERCENT = 5;

/** The sales that count as all profit for want of a cost, once they are over 5% of the period's. */
export function profitDoubt(
  report: Pick<Report, 'sales' | 'withoutCost'>,
): { amount: Money; percent: number } | undefined {
  const amount = totalOf(report.withoutCost, 'sales');
  if (amount <= 0 || amount * 100 <= report.sales * HONEST_UP_TO_PERCENT) return undefined;
  const whole = report.sales > amount ? report.sales : amount;
  return { amount, percent: sharePercent(amount, whole) ?? 0 };
}

/**
 * Where a shop sells its work, what it keeps no stock of and gives no cost is likely to have none.
 * In any other shop that is likely to be goods whose cost is not known.
 */
export function isLikelyFree(type: BusinessType, makeup: CostMakeup): boolean {
  const hasCost = makeup.purchaseCost > 0 || makeup.extraCostPerUnit > 0;
  return sellsWork(type) && productKind(makeup) === 'service' && !hasCost;
}

export interface MissingCost {
  product: Product;
  /** What was sold without a cost: of it, or of what is made from it. */
  sales: Money;
}

const SMALL_MEASURES_COSTED = 1000 as Quantity;

/** How many units a cost is typed for. A gram alone would cost less than the smallest coin. */
export function costedQty({ perQty, unit }: Product): Quantity {
  return perQty === 1 && unitKind(unit) === 'smallMeasure' ? SMALL_MEASURES_COSTED : perQty;
}

/** The margin that a cost for `costedQty` leaves, where the product is sold at a price. */
export function marginAtCost(product: Product, cost: Money, charges: Charges): Margin | undefined {
  if (!product.sellable || product.price === 0) return undefined;
  return previewOf(() => marginOf(multiplyMoney(product.price, costedQty(product)), cost, charges));
}

const hasNoCost = ({ exactAvgCost, purchaseCost, hasReceived, trackStock }: Product): boolean =>
  !exactAvgCost && (!purchaseCost || (hasReceived && trackStock));

/** A typed cost reaches stock that was counted in, as an import's is, but not a delivery at 0. */
export function needsDeliveryCorrected(product: Product): boolean {
  const { trackStock, hasReceived, purchaseCost, lastCount } = product;
  return trackStock && hasReceived && (Boolean(purchaseCost) || !lastCount);
}

/** The products whose cost is still to be typed, best sellers first, but for those of `firstItemId`. */
export function missingCosts(
  catalog: { products: readonly Product[]; bundles: readonly Bundle[] },
  soldWithoutCost: readonly { itemId: string; sales: Money }[],
  firstItemId?: string,
): MissingCost[] {
  const partsOf = new Map([
    ...catalog.products.map((product) => [product.id, ingredientsOf(product)] as const),
    ...catalog.bundles.map(({ id, items }) => [id, items] as const),
  ]);
  const madeOf = (itemId: string): Set<string> => {
    const reached = new Set([itemId]);
    for (const id of reached)
      for (const { productId } of partsOf.get(id) ?? []) reached.add(productId);
    return reached;
  };
  const salesOf = new Map<string, Money>();
  for (const { itemId, sales } of soldWithoutCost) {
    for (const id of madeOf(itemId)) salesOf.set(id, addMoney(salesOf.get(id) ?? NO_MONEY, sales));
  }
  const first = madeOf(firstItemId ?? '');
  const isFirst = ({ product }: MissingCost): number => Number(first.has(product.id));
  return catalog.products
    .filter(({ recipe }) => recipe.length === 0)
    .filter((product) => salesOf.has(product.id) || (!product.archived && hasNoCost(product)))
    .map((product) => ({ product, sales: salesOf.get(product.id) ?? NO_MONEY }))
    .sort(
      (a, b) =>
        isFirst(b) - isFirst(a) || b.sales - a.sales || compareText(a.product.name, b.product.name),
    );
}
