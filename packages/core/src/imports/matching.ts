import { barcodeKey } from '../catalog/barcodes';
import type { ProductFields } from '../catalog/payloads';
import type { Quantity } from '../numbers/quantity';
import { textOf, type ListedProduct } from './listed-product';
import type { Stepwise } from './product-list';

export interface KnownProduct extends ProductFields {
  id: string;
  stockQty: Quantity;
  hasMoves: boolean;
  hasReceived: boolean;
  /** It was made up for a sale whose product the server lacked, as after a restore. */
  isStandIn?: boolean;
}

type Either = ListedProduct | KnownProduct;
type Key = string | false | null | undefined;

export const wordKey = (text: string): string => textOf(text).normalize('NFKC').toLowerCase();

const byName = ({ name }: Either): string => wordKey(name);
const bySku = ({ sku }: Either): Key => sku && wordKey(sku);
const byLabel = (each: Either): string => `${barcodeKey(each.barcode ?? '')}\n${byName(each)}`;
const byAll = (each: Either): string =>
  `${bySku(each) || ''}\n${byLabel(each)}\n${each.price ?? 0}`;

/**
 * The keys of a row and of a product, from the surest to the loosest. Two different SKUs never
 * match, and without a SKU two different barcodes never do.
 */
const WAYS: [ofRow: (row: ListedProduct) => Key, ofProduct: (product: KnownProduct) => Key][] = [
  [({ id }) => id, ({ id }) => id],
  [byAll, byAll],
  [
    (row) => row.sku && `${bySku(row)}\n${byName(row)}`,
    (product) => `${bySku(product)}\n${byName(product)}`,
  ],
  [bySku, bySku],
  [byLabel, (product) => !product.sku && byLabel(product)],
  [(row) => !row.sku && byLabel(row), byLabel],
  [byName, (product) => !product.sku && !product.barcode && byName(product)],
  [(row) => !row.sku && !row.barcode && byName(row), byName],
  [(row) => !row.sku && byName(row), (product) => !product.barcode && byName(product)],
  [(row) => !row.barcode && byName(row), (product) => !product.sku && byName(product)],
];

/** Each product answers for one row at most, so twins in a file stay twins when it comes again. */
export function* matchProducts(
  rows: readonly ListedProduct[],
  products: readonly KnownProduct[],
): Stepwise<Map<ListedProduct, KnownProduct>> {
  const matches = new Map<ListedProduct, KnownProduct>();
  // Taken from the end, so the oldest product in use comes first.
  const left = new Set(
    [...products].reverse().sort((a, b) => Number(b.archived) - Number(a.archived)),
  );
  for (const [ofRow, ofProduct] of WAYS) {
    if (left.size === 0 || matches.size === rows.length) break;
    const candidates = new Map<Key, KnownProduct[]>();
    for (const product of left) {
      const key = ofProduct(product);
      if (key && !candidates.get(key)?.push(product)) candidates.set(key, [product]);
      yield;
    }
    for (const row of rows) {
      const product = matches.has(row) ? undefined : candidates.get(ofRow(row))?.pop();
      if (product && left.delete(product)) matches.set(row, product);
      yield;
    }
  }
  return matches;
}
