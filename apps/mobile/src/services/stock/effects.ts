import {
  applyLedgerEntry,
  cappedQuantity,
  checkDeliveries,
  deliveryUnitCost,
  movesOfEntry,
  ownTimeOf,
  productKind,
  productsOf,
  roundAverage,
  RuleError,
  toMicros,
  type Average,
  type Costing,
  type Payload,
  type PlannedMove,
  type Product,
  type Quantity,
  type StockEntry,
  type StockRecordKind,
} from '@cashier/core';
import { costingOver } from '../catalog/lookups';
import { noteSold } from '../catalog/note-sold';
import type { ChangeItem } from '../outbox/item';
import type { Draft } from '../records/draft';
import type { EffectContext, Effects } from '../records/effect';
import { stockOf } from './history';
import { listPlannedMoves } from './unsent-moves';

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

/** Stock that was counted in with no cost at all takes the first one that it gets. */
export const lacksCost = ({ exactAvgCost, avgCost, purchaseCost }: Product): boolean =>
  !(exactAvgCost ?? avgCost) && !purchaseCost;

function move(draft: Draft, { productId, entry }: PlannedMove, at: string, costing: Costing): void {
  const product = productOf(draft, productId);
  // A count is final: what is dated before it changes its loss, and not the stock.
  if (product.lastCount && Date.parse(at) < Date.parse(product.lastCount.at)) return;
  const before = stockOf(product);
  if (entry.effect === 'receive' && product.lastCount && lacksCost(product)) {
    before.average = deliveryUnitCost(entry.qty, entry.cost);
  }
  const { after, change } = applyLedgerEntry(before, entry, costing.average(productId));
  draft.put('products', {
    ...product,
    ...averageFields(after.average),
    ...(entry.effect === 'count' && { lastCount: { at, change } }),
    stockQty: after.qty,
    hasReceived: after.hasReceived,
    hasMoves: true,
  });
}

function showOutcome(draft: Draft, outcome: Payload<'stock.cancel'>['outcome'] = []): void {
  for (const { productId, qtyChange, average } of outcome) {
    const product = productOf(draft, productId);
    const stockQty = stockWith(product, toMicros(qtyChange));
    draft.put('products', { ...product, ...averageFields(average), stockQty });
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

/** An unsent record that is undone is left out. The effect of a sent one is in the server's stock. */
function isOnServer({ listedSoFar }: EffectContext, id: string): boolean {
  return !listedSoFar('stockMoves').some(({ refId }) => refId === id);
}

// The device keeps no moves, so a record is worked at the end of the ledger, unless its form has
// worked out what it leaves. The server then puts it in its place in time.
function recordStock(item: ChangeItem<StockRecordKind>, context: EffectContext): void {
  const { draft, isUndone } = context;
  const entry = item as StockEntry;
  const { id, replaces, outcome } = entry.payload;
  const at = ownTimeOf(entry) ?? item.createdAt;
  const costing = costingOver((productId) => draft.get('products', productId));
  const planned = movesOfEntry(entry, costing);
  listPlannedMoves(item, context, planned, at);
  if (isUndone(id)) return;
  checkProducts(draft, entry);
  checkDeliveries(planned);
  const made = entry.kind === 'stock.produce' && productOf(draft, entry.payload.productId);
  if (made)
    noteSold(
      draft,
      made.recipe.map(({ ingredientId }) => ingredientId),
    );
  if (replaces ? isOnServer(context, replaces) : outcome) showOutcome(draft, outcome);
  else for (const each of planned) move(draft, each, at, costing);
}

export const stockEffects: Effects<StockRecordKind | 'stock.cancel'> = {
  'stock.in': recordStock,
  'stock.purchase': recordStock,
  'stock.adjust': recordStock,
  'stock.produce': recordStock,
  'stock.out': recordStock,
  'stock.cancel'({ payload: { id, outcome } }, context) {
    if (isOnServer(context, id)) showOutcome(context.draft, outcome);
  },
};
