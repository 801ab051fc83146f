import {
  cappedQuantity,
  checkDeliveries,
  movesOfEntry,
  ownTimeOf,
  productKind,
  productsOf,
  roundAverage,
  RuleError,
  shiftIdAfter,
  toMicros,
  type Average,
  type InShift,
  type Outcome,
  type Product,
  type Quantity,
  type StockEntry,
  type StockRecord,
  type StockRecordKind,
} from '@cashier/core';
import { costingOver } from '../catalog/lookups';
import { noteSold } from '../catalog/note-sold';
import { book } from '../money/book';
import { deliveryBooking } from '../money/bookings';
import type { ChangeItem, Stamp } from '../outbox/item';
import type { Draft } from '../records/draft';
import type { EffectContext, Effects } from '../records/effect';
import {
  NO_TRAILS,
  outcomeOf,
  productsChangedBy,
  reachOf,
  resultsOf,
  type StockChange,
} from './changes';
import { movesOfRecord } from './history';
import { trailsOnDevice, type StockBook } from './past-moves';

function productOf(draft: Draft, productId: string): Product {
  const product = draft.get('products', productId);
  if (!product) throw new RuleError('unknown_product', 'productId');
  return product;
}

const stockWith = ({ stockQty }: Product, micros: number): Quantity =>
  cappedQuantity(toMicros(stockQty) + micros);

export const averageFields = (average: Average): Pick<Product, 'avgCost' | 'exactAvgCost'> => ({
  avgCost: roundAverage(average),
  exactAvgCost: average,
});

export function shiftStock(draft: Draft, takes: Map<string, Quantity>, way: 'out' | 'back'): void {
  for (const [productId, qty] of takes) {
    const product = productOf(draft, productId);
    const stockQty = stockWith(product, toMicros(qty) * (way === 'out' ? -1 : 1));
    draft.put('products', { ...product, stockQty, hasMoves: true });
  }
}

export const stockBookOf = (draft: Draft): StockBook => ({
  product: (id) => draft.get('products', id),
  bundle: (id) => draft.get('bundles', id),
  sales: () => draft.all('sales'),
  stockRecords: () => draft.all('stockRecords'),
});

/** For an item whose form has not worked it out. Most stand at the end, and need no history. */
function outcomeOnDevice(draft: Draft, change: StockChange, isDated: boolean): Outcome {
  const known = stockBookOf(draft);
  const { at, undoes } = change;
  const ids = productsChangedBy(known, change);
  const isCountedSince = ids.some((id) => Date.parse(known.product(id)?.lastCount?.at ?? '') > at);
  const since = reachOf(known, ids, undoes ? [at, Date.parse(undoes.createdAt)] : [at]);
  const reachesBack = isDated || undoes || isCountedSince;
  const trails = reachesBack ? trailsOnDevice(known, ids, since, undoes) : NO_TRAILS;
  return outcomeOf(known, resultsOf(known, trails, change));
}

function showOutcome(draft: Draft, outcome: Outcome): void {
  for (const { productId, qtyChange, average, hasReceived, lastCount } of outcome) {
    const product = productOf(draft, productId);
    draft.put('products', {
      ...product,
      ...averageFields(average),
      ...(lastCount !== undefined && { lastCount }),
      stockQty: stockWith(product, toMicros(qtyChange)),
      hasReceived,
      hasMoves: true,
    });
  }
}

function checkProducts(draft: Draft, entry: StockEntry): void {
  for (const product of productsOf(entry).map((id) => productOf(draft, id))) {
    if (entry.kind === 'stock.produce' && productKind(product) !== 'made_ahead') {
      throw new RuleError('not_made_ahead', 'productId');
    }
    if (!product.trackStock) throw new RuleError('not_tracked', 'productId');
  }
}

/** Stores the record, and pays for it or, if it is cancelled, takes that payment back. */
function putRecord(draft: Draft, record: StockRecord): void {
  draft.put('stockRecords', record);
  const booking = deliveryBooking(record);
  if (booking) book(draft, booking, record.cancelledAt ? -1 : 1);
}

function cancelled(record: StockRecord, by: Stamp, cancelReason: string): StockRecord {
  return { ...record, cancelledAt: by.createdAt, cancelledBy: by.memberId, cancelReason };
}

function recordStock(item: ChangeItem<StockRecordKind>, context: EffectContext): void {
  const { draft, list, isUndone } = context;
  const entry = item as StockEntry;
  const { outcome, ...payload } = entry.payload;
  const { id, replaces, correctionReason = '' } = payload;
  const undoes = replaces ? draft.get('stockRecords', replaces) : undefined;
  const shiftId = shiftIdAfter(payload as InShift, undoes?.payload as InShift | undefined);
  const ownTime = ownTimeOf(entry);
  const record: StockRecord = {
    id,
    kind: entry.kind,
    memberId: item.memberId,
    createdAt: ownTime ?? undoes?.createdAt ?? item.createdAt,
    enteredAt: item.createdAt,
    payload: shiftId ? { ...payload, shiftId } : payload,
    cancelledAt: null,
    cancelledBy: null,
    cancelReason: null,
    replacedBy: null,
  };
  const costing = costingOver((productId) => draft.get('products', productId));
  for (const move of movesOfRecord(record, costing)) {
    list('stockMoves', { ...move, cancelled: isUndone(id) });
  }
  if (undoes?.cancelledAt) throw new RuleError('already_cancelled', 'replaces');
  checkProducts(draft, entry);
  checkDeliveries(movesOfEntry(entry, costing));
  const made =
    entry.kind === 'stock.produce' ? productOf(draft, entry.payload.productId) : undefined;
  noteSold(draft, made?.recipe.map(({ ingredientId }) => ingredientId) ?? []);

  const change = { adds: [entry], at: Date.parse(record.createdAt), undoes };
  // Without the record that it corrects, nothing is known of the difference that it makes.
  if (outcome || undoes || !replaces) {
    showOutcome(draft, outcome ?? outcomeOnDevice(draft, change, ownTime !== undefined));
  }
  if (undoes) putRecord(draft, { ...cancelled(undoes, item, correctionReason), replacedBy: id });
  putRecord(draft, record);
}

export const stockEffects: Effects<StockRecordKind | 'stock.cancel'> = {
  'stock.in': recordStock,
  'stock.purchase': recordStock,
  'stock.adjust': recordStock,
  'stock.produce': recordStock,
  'stock.out': recordStock,
  'stock.cancel'(item, { draft }) {
    const { id, reason, outcome } = item.payload;
    const undoes = draft.get('stockRecords', id);
    if (!undoes || undoes.cancelledAt) return;
    const change = { adds: [], at: Date.parse(undoes.createdAt), undoes };
    showOutcome(draft, outcome ?? outcomeOnDevice(draft, change, true));
    putRecord(draft, cancelled(undoes, item, reason));
  },
};
