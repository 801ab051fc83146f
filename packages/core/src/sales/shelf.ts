import type { Bundle, Choice, Pack, Product } from '../catalog/records';
import { searchIndex } from '../catalog/search';
import { indexByName, type Indexed } from '../catalog/search-index';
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

export interface Shelf {
  /** Archived items too, since a cart may still hold one. */
  byId: ReadonlyMap<string, ShelfItem>;
  /** Favourites first, and then by name. A pack is among them if it has a price of its own. */
  forSale: readonly Indexed<ShelfItem>[];
  /** The categories that have something for sale, and `BUNDLES` if a bundle is. */
  sections: ReadonlySet<string | null>;
}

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

export function shelfOf(products: readonly Listing[], bundles: readonly BundleListing[]): Shelf {
  const items = [...products.map(itemOfProduct), ...bundles.map(itemOfBundle)];
  const pricedPacks = items
    .flatMap(({ packs }) => packs)
    .filter(({ pack }) => pack?.price !== null);
  const offered = items.concat(pricedPacks).filter((item) => item.isForSale);
  const byName = indexByName(offered, fullName);
  const forSale = byName
    .filter(({ item }) => item.favourite)
    .concat(byName.filter(({ item }) => !item.favourite));
  return {
    byId: new Map(items.map((item) => [item.id, item])),
    forSale,
    sections: new Set(offered.map(sectionOf)),
  };
}

export function searchShelf(shelf: Shelf, typed: string, section?: string): ShelfItem[] {
  const found = searchIndex(shelf.forSale, typed);
  return section === undefined ? found : found.filter((item) => sectionOf(item) === section);
}
