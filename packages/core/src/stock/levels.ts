import type { Quantity } from '../numbers/quantity';

export type StockLevel = 'untracked' | 'below_zero' | 'out' | 'low' | 'in_stock';

export function stockLevel(product: {
  trackStock: boolean;
  stockQty: Quantity;
  lowStockAt: Quantity;
}): StockLevel {
  if (!product.trackStock) return 'untracked';
  if (product.stockQty < 0) return 'below_zero';
  if (product.stockQty === 0) return 'out';
  return product.stockQty <= product.lowStockAt ? 'low' : 'in_stock';
}

/** At or below the product's threshold. */
export function needsRestocking(level: StockLevel): boolean {
  return level !== 'untracked' && level !== 'in_stock';
}
