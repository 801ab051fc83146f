import { shelfOf, type Bundle, type Shelf } from '@cashier/core';
import { useSyncExternalStore } from 'react';
import { device } from './device';
import { records, type ProductListing } from './records';

let last: { products: readonly ProductListing[]; bundles: readonly Bundle[]; shelf: Shelf };

/** Built again only when the catalogue is edited: a sale does not change it. */
export function currentShelf(): Shelf {
  const products = records.productListings.list();
  const bundles = records.bundles.list();
  if (last?.products !== products || last.bundles !== bundles) {
    last = { products, bundles, shelf: shelfOf(products, bundles) };
  }
  return last.shelf;
}

export const useShelf = (): Shelf => useSyncExternalStore(device.view.onChange, currentShelf);
