import type { Bundle, Product } from '../catalog/records';
import { indexByName, matchesBarcode, searchIndex, type Indexed } from '../catalog/search';
import type { Money } from '../numbers/money';
import type { Tier } from './pricing';

/** A product or a bundle, as the till sees it. */
export interface ShelfItem {
  id: string;
  isBundle: boolean;
  isForSale: boolean;
  name: string;
  price: Money;
  tiers: readonly Tier[];
  unit: string;
  categoryId: string | null;
  sku: string | null;
  barcode: string | null;
  photoKey: string | null;
}

type Listing = Omit<ShelfItem, 'isBundle' | 'isForSale'> & Pick<Product, 'sellable' | 'archived'>;

export interface Shelf {
  /** Archived items too, since a cart may still hold one. */
  byId: ReadonlyMap<string, ShelfItem>;
  forSale: readonly Indexed<ShelfItem>[];
  /** The categories that have something for sale, and `BUNDLES` if a bundle is. */
  sections: ReadonlySet<string | null>;
}

export const BUNDLES = 'bundles';

const sectionOf = (item: ShelfItem): string | null => (item.isBundle ? BUNDLES : item.categoryId);

function itemOfProduct(product: Listing): ShelfItem {
  const { id, name, price, tiers, unit, categoryId, sku, barcode, photoKey } = product;
  const isForSale = product.sellable && !product.archived;
  const isBundle = false;
  return { id, isBundle, isForSale, name, price, tiers, unit, categoryId, sku, barcode, photoKey };
}

/** An item with only a name and a price. */
export function plainItem(item: Pick<ShelfItem, 'id' | 'name' | 'price' | 'photoKey'>): ShelfItem {
  const { id, name, price, photoKey } = item;
  const lacking = { tiers: [], unit: '', categoryId: null, sku: null, barcode: null };
  return { id, isBundle: false, isForSale: true, name, price, photoKey, ...lacking };
}

function itemOfBundle(bundle: Bundle): ShelfItem {
  return { ...plainItem(bundle), isBundle: true, isForSale: !bundle.archived };
}

export function shelfOf(products: readonly Listing[], bundles: readonly Bundle[]): Shelf {
  const items = [...products.map(itemOfProduct), ...bundles.map(itemOfBundle)];
  const forSale = indexByName(items.filter((item) => item.isForSale));
  return {
    byId: new Map(items.map((item) => [item.id, item])),
    forSale,
    sections: new Set(forSale.map(({ item }) => sectionOf(item))),
  };
}

export function searchShelf(shelf: Shelf, typed: string, section?: string): ShelfItem[] {
  const found = searchIndex(shelf.forSale, typed);
  return section === undefined ? found : found.filter((item) => sectionOf(item) === section);
}

/** The items whose barcode or SKU is this code, whether for sale or not. */
export function itemsWithCode(shelf: Shelf, code: string): ShelfItem[] {
  return [...shelf.byId.values()].filter(
    ({ barcode, sku }) => matchesBarcode(barcode, code) || matchesBarcode(sku, code),
  );
}
