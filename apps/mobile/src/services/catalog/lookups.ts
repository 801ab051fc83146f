import {
  createCosting,
  NO_MONEY,
  ONE_UNIT,
  stockTakes,
  usesOfLine,
  type Bundle,
  type Costing,
  type CostMakeup,
  type CostSources,
  type Product,
  type Quantity,
} from '@cashier/core';

export interface SoldLine {
  productId?: string | null;
  bundleId?: string | null;
  qty: Quantity;
  unitSize?: Quantity | null;
}

export interface Catalog<Item = Product> {
  product(id: string): Item | undefined;
  bundle(id: string): Bundle | undefined;
}

type ProductOf = (id: string) => Partial<Product> | undefined;

/** An item that this device does not know takes nothing, and costs nothing. */
function makeupsOver(productOf: ProductOf): (id: string) => CostMakeup {
  return (id) => {
    const product = productOf(id);
    return {
      trackStock: product?.trackStock ?? false,
      recipe: product?.recipe ?? [],
      perQty: product?.perQty || ONE_UNIT,
      purchaseCost: product?.purchaseCost ?? NO_MONEY,
      extraCostPerUnit: product?.extraCostPerUnit ?? NO_MONEY,
    };
  };
}

export function takesOfLines(catalog: Catalog, lines: readonly SoldLine[]): Map<string, Quantity> {
  const makeupOf = makeupsOver(catalog.product);
  const uses = lines.map(({ productId, bundleId, qty, unitSize }) => {
    const items = productId
      ? [{ productId, qty: ONE_UNIT }]
      : (catalog.bundle(bundleId ?? '')?.items ?? []);
    return usesOfLine({ items, qty, unitSize }, makeupOf);
  });
  return stockTakes(uses, makeupOf);
}

export function costSourcesOver(productOf: ProductOf): CostSources {
  return {
    productAt: makeupsOver(productOf),
    receivedAverage(id) {
      const product = productOf(id);
      return product?.hasReceived ? (product.exactAvgCost ?? product.avgCost ?? null) : null;
    },
  };
}

export const costingOver = (productOf: ProductOf): Costing =>
  createCosting(costSourcesOver(productOf));
