import { barcodeKey } from '../catalog/barcodes';
import { memoizeByObject } from '../collections/memoize';
import { multiplyMoney, toMoney, type Money } from '../numbers/money';
import {
  fromMicros,
  MICROS_PER_UNIT,
  ONE_UNIT,
  toMicros,
  type Quantity,
} from '../numbers/quantity';
import { divideRounded } from '../numbers/rounding';
import { readScaleLabel, type ScaleLabel } from './scale-label';
import type { Shelf, ShelfItem, WholeShelf } from './shelf';

/** What a code stands for. Only a scale's label has another quantity than 1, or a price. */
export interface Scanned {
  item: ShelfItem;
  qty: Quantity;
  price?: Money;
}

type CodeIndex = Map<string, ShelfItem[]>;

/** A scale pads its item codes with zeros, which the owner may have left off. */
const scaleKey = (digits: string): string => `scale ${Number(digits)}`;

function indexCodes(shelf: WholeShelf): CodeIndex {
  const index: CodeIndex = new Map();
  function put(key: string, item: ShelfItem): void {
    const items = index.get(key);
    if (!items) index.set(key, [item]);
    else if (items.at(-1) !== item) items.push(item);
  }
  function add(item: ShelfItem): void {
    for (const code of [item.barcode, item.sku]) {
      if (code) put(barcodeKey(code), item);
      if (code && /^\d{1,7}$/.test(code)) put(scaleKey(code), item);
    }
    item.packs.forEach(add);
  }
  shelf.byId.forEach(add);
  return index;
}

const codeIndexOf = memoizeByObject(indexCodes);

function itemsUnder(key: string, shelf: Shelf): ShelfItem[] {
  if (!('whole' in shelf)) return codeIndexOf(shelf).get(key) ?? [];
  const { whole, edited, byId } = shelf;
  const kept = itemsUnder(key, whole).filter(({ id }) => byId.get(id) === whole.byId.get(id));
  return [...kept, ...itemsUnder(key, edited)];
}

/** Indexes the codes now, so that the first scan need not. */
export const prepareCodes = (shelf: Shelf): void => void itemsUnder('', shelf);

const GRAMS_IN = new Map([...['g', 'gr', 'gram'].map((unit) => [unit, 1] as const), ['ons', 100]]);

/** The weight that comes to exactly this amount: in whole grams, if one does. */
function weightCosting(amount: Money, unitPrice: Money): Quantity | undefined {
  const exact = BigInt(amount) * MICROS_PER_UNIT;
  return [1_000_000n, 1000n, 1n]
    .map((step) => fromMicros(divideRounded(exact, BigInt(unitPrice) * step) * step))
    .find((qty) => multiplyMoney(unitPrice, qty) === amount);
}

function ofLabel(item: ShelfItem, { carries, value }: ScaleLabel): Scanned {
  if (carries === 'weight') {
    const gramsInUnit = GRAMS_IN.get(item.unit.trim().toLowerCase()) ?? 1000;
    return { item, qty: fromMicros(toMicros(value as Quantity) / gramsInUnit) };
  }
  const price = toMoney(value);
  const qty = item.price > 0 && !item.openPrice ? weightCosting(price, item.price) : undefined;
  // A wholesale tier would take the line below what its label says.
  if (qty) return item.tiers.length > 0 ? { item, qty, price: item.price } : { item, qty };
  return { item, qty: ONE_UNIT, price };
}

/** The items whose barcode, SKU or scale's label this is, whether for sale or not. */
export function lookUpCode(shelf: Shelf, code: string, scaleLayout = ''): Scanned[] {
  const items = itemsUnder(barcodeKey(code), shelf);
  if (items.length > 0) return items.map((item) => ({ item, qty: ONE_UNIT }));
  const label = readScaleLabel(code.trim(), scaleLayout);
  if (!label) return [];
  return itemsUnder(scaleKey(label.itemCode), shelf).map((item) => ofLabel(item, label));
}
