import {
  createCosting,
  ingredientsOf,
  NO_MONEY,
  ONE_UNIT,
  stockQtyOf,
  stockTakes,
  type Bundle,
  type Costing,
  type Makeup,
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

const UNKNOWN: Makeup = { trackStock: false, recipe: [] };

/** An item that this device does not know takes nothing. */
export function takesOfLines(catalog: Catalog, lines: readonly SoldLine[]): Map<string, Quantity> {
  const usages = lines.map(({ productId, bundleId, qty, unitSize }) => ({
    qty: stockQtyOf({ qty, unitSize }),
    items: productId
      ? [{ productId, qty: ONE_UNIT }]
      : (catalog.bundle(bundleId ?? '')?.items ?? []),
  }));
  return stockTakes(usages, (id) => catalog.product(id) ?? UNKNOWN);
}

export function takesOfBatch(
  productOf: Catalog['product'],
  made: Product,
  qty: Quantity,
): Map<string, Quantity> {
  return stockTakes([{ items: ingredientsOf(made), qty }], (id) => productOf(id) ?? UNKNOWN);
}

export function costingOver(productOf: (id: string) => Partial<Product> | undefined): Costing {
  return createCosting((id) => {
    const product = productOf(id);
    return {
      trackStock: product?.trackStock ?? false,
      recipe: product?.recipe ?? [],
      purchaseCost: product?.purchaseCost ?? NO_MONEY,
      extraCostPerUnit: product?.extraCostPerUnit ?? NO_MONEY,
      receivedAverage: product?.hasReceived ? (product.avgCost ?? null) : null,
    };
  });
}
