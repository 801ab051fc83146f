import type { Indexed } from '../catalog/search-index';
import {
  inShelfOrder,
  sectionsOf,
  shelfOf,
  type Shelf,
  type ShelfItem,
  type WholeShelf,
} from './shelf';

/** With more edits than this the shelf is built whole, which makes the next one quick again. */
const MOST_PATCHED = 200;

/** Where an entry is, or belongs. */
function placeOf(entry: Indexed<ShelfItem>, sorted: Shelf['forSale']): number {
  let [from, to] = [0, sorted.length];
  while (from < to) {
    const middle = Math.floor((from + to) / 2);
    if (inShelfOrder(sorted[middle] ?? entry, entry) < 0) from = middle + 1;
    else to = middle;
  }
  return from;
}

/** As `shelfOf`, but a product that is the same object in the same place is not indexed again. */
export function shelfAfter(
  earlier: Shelf,
  products: WholeShelf['products'],
  bundles: WholeShelf['bundles'],
): Shelf {
  const whole = 'whole' in earlier ? earlier.whole : earlier;
  const changed = products.filter((product, at) => product !== whole.products[at]);
  const replaced = whole.products.filter((product, at) => product !== products[at]);
  if (Math.max(changed.length, replaced.length) > MOST_PATCHED) return shelfOf(products, bundles);

  const stale = shelfOf(replaced, whole.bundles);
  const edited = shelfOf(changed, bundles);
  const forSale = whole.forSale.slice();
  for (const entry of stale.forSale) forSale.splice(placeOf(entry, forSale), 1);
  for (const entry of edited.forSale) forSale.splice(placeOf(entry, forSale), 0, entry);
  const get = (id: string): ShelfItem | undefined =>
    (stale.byId.has(id) || edited.byId.has(id) ? edited : whole).byId.get(id);
  return { byId: { get }, forSale, sections: sectionsOf(forSale), whole, edited };
}
