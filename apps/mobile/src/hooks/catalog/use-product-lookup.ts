import type { Product } from '@cashier/core';
import { useProducts } from '@/stores/records';

export type ProductLookup = (id: string) => Product | undefined;

/** A new function whenever a product changes, so that what is worked from it is worked again. */
export function useProductLookup(): ProductLookup {
  const byId = new Map(useProducts().map((product) => [product.id, product]));
  return (id) => byId.get(id);
}
