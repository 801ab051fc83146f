import { memoizeById } from '../collections/memoize';
import { NO_MONEY, type Money } from '../numbers/money';
import { ONE_UNIT, type Quantity } from '../numbers/quantity';
import { averageOf, valueAt, type Average } from '../stock/average';
import {
  exactCostOf,
  exactlyPer,
  roundExactCost,
  roundExactQty,
  usesOfBatch,
  usesOfLine,
  type ExactUses,
  type Usage,
} from '../stock/takes';
import { costAllowance, costOf, type Allowance, type Cost, type Take } from './cost';
import { productKind, type BundleItem, type CostMakeup } from './product-kind';

/** The catalogue and the stock as they stand at one moment. */
export interface CostSources {
  productAt(productId: string): CostMakeup;
  /** The moving average, or null until the product first receives stock. */
  receivedAverage(productId: string): Average | null;
  /** The product's later versions and its first priced delivery, in order of time. */
  laterCosts?(productId: string): readonly (CostMakeup | Average)[];
}

export interface Costing {
  /** The cost of each line of one sale. */
  saleCosts(lines: readonly Usage[]): Cost[];
  lineCost(line: Usage): Cost;
  batchCost(productId: string, qty: Quantity): Cost;
  /** What a tracked product's stock is valued at. */
  average(productId: string): Average;
  /** What one unit costs when it is sold. */
  unitCost(productId: string): Money;
  /** What its recipe costs, which makes `perQty` units. */
  productionCost(productId: string): Money;
  bundleCost(items: readonly BundleItem[]): Money;
}

export function usageOfProduct(productId: string, qty: Quantity): Usage {
  return { items: [{ productId, qty: ONE_UNIT }], qty };
}

/**
 * Answers "what do these units cost" at one moment: the server passes the versions and averages in
 * force at a record's time, and an editor passes its draft. Answers are remembered, so make a new
 * one when anything changes.
 */
export function createCosting({ productAt, receivedAverage, laterCosts }: CostSources): Costing {
  function costOfUses(uses: ExactUses, allow: Allowance, ownExtra = 0n): Cost {
    const takes: Take[] = [];
    let [extra, goods] = [ownExtra, 0n];
    for (const [productId, exact] of uses) {
      const product = productAt(productId);
      const kind = productKind(product);
      if (kind !== 'made_ahead') extra += exact * BigInt(product.extraCostPerUnit);
      if (kind === 'service') {
        goods += exactlyPer(exact * BigInt(product.purchaseCost), product.perQty);
      }
      const qty = product.trackStock && roundExactQty(exact);
      if (qty) takes.push({ productId, qty, value: allow(valueAt(average(productId), qty)) });
    }
    return costOf(takes, allow(roundExactCost(extra)), allow(roundExactCost(goods)));
  }

  function costOfMaking(product: CostMakeup, qty: Quantity): Cost {
    const extra = exactCostOf(product.extraCostPerUnit, qty);
    return costOfUses(usesOfBatch(product, qty, productAt), costAllowance(), extra);
  }

  function catalogCost(product: CostMakeup): Average {
    const { recipe, perQty, purchaseCost } = product;
    return averageOf(
      recipe.length > 0 ? costOfMaking(product, perQty).total : purchaseCost,
      perQty,
    );
  }

  // A later recipe may hold a product that today is made from this one.
  const beingCosted = new Set<string>();

  /** Goods on a shelf are never free: with no cost yet, the first that they get reaches back. */
  function startingCost(productId: string): Average {
    if (beingCosted.has(productId)) return NO_MONEY;
    beingCosted.add(productId);
    let cost = catalogCost(productAt(productId));
    for (const later of cost === 0 ? (laterCosts?.(productId) ?? []) : []) {
      cost = typeof later === 'number' ? later : catalogCost(later);
      if (cost > 0) break;
    }
    beingCosted.delete(productId);
    return cost;
  }

  const average = memoizeById((id): Average => receivedAverage(id) ?? startingCost(id));
  const lineCost = (usage: Usage, allow = costAllowance()): Cost =>
    costOfUses(usesOfLine(usage, productAt), allow);

  return {
    saleCosts(lines) {
      const allow = costAllowance();
      return lines.map((usage) => lineCost(usage, allow));
    },
    lineCost: (usage) => lineCost(usage),
    batchCost: (id, qty) => costOfMaking(productAt(id), qty),
    average,
    unitCost: (id) => lineCost(usageOfProduct(id, ONE_UNIT)).total,
    productionCost: (id) => costOfMaking(productAt(id), productAt(id).perQty).total,
    bundleCost: (items) => lineCost({ items, qty: ONE_UNIT }).total,
  };
}
