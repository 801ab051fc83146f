import { memoizeById } from '../collections/memoize';
import { addMoney, exactAmount, NO_MONEY, roundAmount, type Money } from '../numbers/money';
import { ingredientsOf, productKind, type BundleItem, type Makeup } from './product-kind';

export interface CostInputs extends Makeup {
  purchaseCost: Money;
  extraCostPerUnit: Money;
  /** The moving average, or null until the product first receives stock. */
  receivedAverage: Money | null;
}

export interface Costing {
  /** What one unit costs when it is sold or used. */
  unitCost(productId: string): Money;
  /** The product's `avgCost`: what its stock is valued at, or its unit cost if untracked. */
  averageCost(productId: string): Money;
  /** What its stock is valued at until it first receives some. */
  startingCost(productId: string): Money;
  productionCost(productId: string): Money;
  /** The part of the unit cost that is extra cost, an ingredient's included, and not stock. */
  extraCost(productId: string): Money;
  bundleCost(items: readonly BundleItem[]): Money;
  bundleExtraCost(items: readonly BundleItem[]): Money;
}

function totalOver(items: readonly BundleItem[], costOf: (id: string) => Money): Money {
  return roundAmount(
    items.reduce((sum, { productId, qty }) => sum + exactAmount(costOf(productId), qty), 0n),
  );
}

/**
 * Costs against the catalogue as it stands at one moment: the server passes the versions and
 * averages in force at a sale's time, and an editor passes its draft. Answers are remembered, so
 * make a new one when the catalogue changes.
 */
export function createCosting(productAt: (productId: string) => CostInputs): Costing {
  function productionCost(productId: string): Money {
    const product = productAt(productId);
    return addMoney(totalOver(ingredientsOf(product), unitCost), product.extraCostPerUnit);
  }

  function startingCost(productId: string): Money {
    const product = productAt(productId);
    return product.recipe.length > 0 ? productionCost(productId) : product.purchaseCost;
  }

  function averageCost(productId: string): Money {
    const product = productAt(productId);
    if (!product.trackStock) return unitCost(productId);
    return product.receivedAverage ?? startingCost(productId);
  }

  const unitCost = memoizeById((productId): Money => {
    const product = productAt(productId);
    switch (productKind(product)) {
      case 'bought_in':
        return addMoney(averageCost(productId), product.extraCostPerUnit);
      case 'made_to_order':
        return productionCost(productId);
      case 'made_ahead':
        return averageCost(productId);
      case 'service':
        return addMoney(product.purchaseCost, product.extraCostPerUnit);
    }
  });

  const extraCost = memoizeById((productId): Money => {
    const product = productAt(productId);
    if (productKind(product) === 'made_ahead') return NO_MONEY;
    return addMoney(totalOver(ingredientsOf(product), extraCost), product.extraCostPerUnit);
  });

  return {
    unitCost,
    averageCost,
    startingCost,
    productionCost,
    extraCost,
    bundleCost: (items) => totalOver(items, unitCost),
    bundleExtraCost: (items) => totalOver(items, extraCost),
  };
}
