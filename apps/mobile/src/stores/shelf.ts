import { shelfAfter, shelfOf, type BundleListing, type Shelf } from '@cashier/core';
import isEqual from 'fast-deep-equal';
import memoizeOne from 'memoize-one';
import { useSyncExternalStore } from 'react';
import { records } from './records';
import { followRecords } from './redraws';

let latest: Shelf = shelfOf([], []);
const latestShelfOf = memoizeOne(
  (...catalog: Parameters<typeof shelfOf>) => (latest = shelfAfter(latest, ...catalog)),
);
const whileEqual = memoizeOne((listings: BundleListing[]) => listings, isEqual);

/** A bundle's record also changes at its first sale, which must not hold up Confirm. */
const listingsOf = memoizeOne((bundles: readonly BundleListing[]) =>
  whileEqual(
    bundles.map(({ id, name, price, photoKey, archived }) => ({
      id,
      name,
      price,
      photoKey,
      archived,
    })),
  ),
);

/** It changes only when the catalogue is edited, and not with a sale. */
export const currentShelf = (): Shelf =>
  latestShelfOf(records.productListings.list(), listingsOf(records.bundles.list()));

export const useShelf = (): Shelf => useSyncExternalStore(followRecords, currentShelf);
