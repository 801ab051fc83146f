import type { Bundle, Choice, Pack, Product } from '../catalog/records';
import { searchIndex } from '../catalog/search';
import { indexByName, type Indexed } from '../catalog/search-index';
import { compareText } from '../collections/compare-text';
import { memoizeByObject } from '../collections/memoize';
import { LIMITS } from '../input/limits';
import { exactAmount, roundAmount, type Money } from '../numbers/money';
import { ONE_UNIT } from '../numbers/quantity';
import type { Tier } from './pricing';

/** A product, a pack of one, or a bundle, as the till sees it. */
export interface ShelfItem {
  /** A pack has its product's. */
  id: string;
  isBundle: boolean;
  isForSale: boolean;
  archived: boolean;
  name: string;
  price: Money;
  openPrice: boolean;
  favourite: boolean;
  tiers: readonly Tier[];
  choices: readonly Choice[];
  unit: string;
  /** Set when this is a pack. */
  pack: Pack | null;
  packs: readonly ShelfItem[];
  categoryId: string | null;
  sku: string | null;
  barcode: string | null;
  photoKey: string | null;
}

type Listing = Omit<ShelfItem, 'isBundle' | 'isForSale' | 'pack' | 'packs'> &
  Pick<Product, 'sellable' | 'packs'>;

export type BundleListing = Pick<Bundle, 'id' | 'name' | 'price' | 'photoKey' | 'archived'>;

interface ShelfContents {
  /** Archived items too, since a cart may still hold one. */
  byId: Pick<ReadonlyMap<string, ShelfItem>, 'get'>;
  /** Favourites first, and then by name. A pack is among them if it has a price of its own. */
  forSale: readonly Indexed<ShelfItem>[];
  /** The categories that have something for sale, and `BUNDLES` if a bundle is. */
  sections: ReadonlySet<string | null>;
}

export interface WholeShelf extends ShelfContents {
  byId: ReadonlyMap<string, ShelfItem>;
  products: readonly Listing[];
  bundles: readonly BundleListing[];
}

/** The last shelf that was built whole, under a small one of what has been edited since. */
interface PatchedShelf extends ShelfContents {
  whole: WholeShelf;
  edited: WholeShelf;
}

export type Shelf = WholeShelf | PatchedShelf;

export const BUNDLES = 'bundles';

const NONE: readonly never[] = [];

const sectionOf = (item: ShelfItem): string | null => (item.isBundle ? BUNDLES : item.categoryId);

/** An item with only a name and a price. */
export function plainItem(item: Pick<ShelfItem, 'id' | 'name' | 'price' | 'photoKey'>): ShelfItem {
  return {
    id: item.id,
    isBundle: false,
    isForSale: true,
    archived: false,
    name: item.name,
    price: item.price,
    openPrice: false,
    favourite: false,
    tiers: NONE,
    choices: NONE,
    unit: '',
    pack: null,
    packs: NONE,
    categoryId: null,
    sku: null,
    barcode: null,
    photoKey: item.photoKey,
  };
}

/** A pack has no wholesale tiers. Without a price of its own it costs what its contents do. */
export function inPack(item: ShelfItem, pack: Pack): ShelfItem {
  const most = exactAmount(LIMITS.amount as Money, ONE_UNIT);
  const contents = exactAmount(item.price, pack.unitSize);
  const price = pack.price ?? roundAmount(contents < most ? contents : most);
  const codes = { sku: null, barcode: pack.barcode };
  return { ...item, ...codes, pack, packs: NONE, tiers: NONE, unit: pack.name, price };
}

function itemOfProduct(product: Listing): ShelfItem {
  // Filled in place: spreading costs too much in a catalogue of many thousands.
  const item = plainItem(product);
  item.isForSale = product.sellable && !product.archived;
  item.archived = product.archived;
  item.openPrice = product.openPrice;
  item.favourite = product.favourite;
  item.tiers = product.tiers;
  item.choices = product.choices;
  item.unit = product.unit;
  item.categoryId = product.categoryId;
  item.sku = product.sku;
  item.barcode = product.barcode;
  if (product.packs.length > 0) item.packs = product.packs.map((pack) => inPack(item, pack));
  return item;
}

function itemOfBundle(bundle: BundleListing): ShelfItem {
  const { archived } = bundle;
  return { ...plainItem(bundle), isBundle: true, isForSale: !archived, archived };
}

const fullName = ({ name, pack }: ShelfItem): string => (pack ? `${name} ${pack.name}` : name);

export const inShelfOrder = (a: Indexed<ShelfItem>, b: Indexed<ShelfItem>): number =>
  Number(b.item.favourite) - Number(a.item.favourite) ||
  compareText(a.words, b.words) ||
  compareText(a.item.id, b.item.id);

export function sectionsOf(forSale: Shelf['forSale']): Shelf['sections'] {
  return new Set(forSale.map(({ item }) => sectionOf(item)));
}

export function shelfOf(
  products: readonly Listing[],
  bundles: readonly BundleListing[],
): WholeShelf {
  const items = [...products.map(itemOfProduct), ...bundles.map(itemOfBundle)];
  const pricedPacks = items
    .flatMap(({ packs }) => packs)
    .filter(({ pack }) => pack?.price !== null);
  const offered = items.concat(pricedPacks).filter((item) => item.isForSale);
  const byId = new Map(items.map((item) => [item.id, item]));
  const forSale = indexByName(offered, fullName).sort(inShelfOrder);
  return { byId, forSale, sections: sectionsOf(forSale), products, bundles };
}

const allForSale = memoizeByObject(({ forSale }: Shelf) => searchIndex(forSale, ''));

export function searchShelf(shelf: Shelf, typed: string, section?: string): readonly ShelfItem[] {
  const found = typed === '' ? allForSale(shelf) : searchIndex(shelf.forSale, typed);
  return section === undefined ? found : found.filter((item) => sectionOf(item) === section);
}
