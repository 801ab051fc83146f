import {
  NO_QUANTITY,
  previewOf,
  type KnownCount,
  type Product,
  type StockEntry,
} from '@cashier/core';
import type { Catalog } from '../catalog/lookups';
import { NO_TRAILS, resultsOf, type Results } from './changes';

/** Later than any move, and still a date. */
export const AT_THE_END = 8e15;

/** The last count of each product that the entries move. */
export function lastCountsOf(catalog: Catalog, adds: readonly StockEntry[]): KnownCount[] {
  const results = previewOf(() => resultsOf(catalog, NO_TRAILS, { adds, at: AT_THE_END })) ?? [];
  return [...results].flatMap(([id, { added }]) => {
    const { name = '', lastCount } = catalog.product(id) ?? {};
    const delivered = added && added.step.change > 0 ? added.step.change : undefined;
    return lastCount ? { ...lastCount, name, delivered } : [];
  });
}

interface Hole {
  /** With its stock as the delivery finds it. */
  product: Product;
  isFilled: boolean;
}

/** Where a delivery finds stock below zero. */
export function holesIn(catalog: Catalog, results: Results): Hole[] {
  return [...results].flatMap(([id, { added }]) => {
    const product = catalog.product(id);
    if (!product || !added || added.found.qty >= 0) return [];
    return {
      product: { ...product, stockQty: added.found.qty },
      isFilled: added.step.after.qty >= 0,
    };
  });
}

export function countToZero(productId: string, reason: string): StockEntry {
  return { kind: 'stock.adjust', payload: { id: '', productId, countedQty: NO_QUANTITY, reason } };
}
