import { shelfOf, type Shelf } from '@cashier/core';
import memoizeOne from 'memoize-one';
import { useSyncExternalStore } from 'react';
import { device } from './device';
import { records } from './records';

const latestShelfOf = memoizeOne(shelfOf);

/** Built again only when the catalogue is edited: a sale does not change it. */
export const currentShelf = (): Shelf =>
  latestShelfOf(records.productListings.list(), records.bundles.list());

export const useShelf = (): Shelf => useSyncExternalStore(device.view.onChange, currentShelf);
