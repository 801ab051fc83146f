import {
  addQuantity,
  applyLedgerEntry,
  deliveryUnitCost,
  ingredientsOf,
  negateQuantity,
  NO_MONEY,
  productKind,
  RuleError,
  stockTakes,
  type LedgerEntry,
  type Product,
  type Quantity,
} from '@cashier/core';
import { costingOver } from '../catalog/lookups';
import type { Draft } from '../records/draft';
import type { Effects } from '../records/effect';
import { listMove, listTakes } from './unsent-moves';

export function shiftStock(draft: Draft, takes: Map<string, Quantity>, way: 'out' | 'back'): void {
  for (const [productId, qty] of takes) {
    const product = productOf(draft, productId);
    const stockQty = addQuantity(product.stockQty, way === 'out' ? negateQuantity(qty) : qty);
    draft.put('products', { ...product, stockQty, hasMoves: true });
  }
}

function productOf(draft: Draft, productId: string): Product {
  const product = draft.get('products', productId);
  if (!product) throw new RuleError('unknown_product', 'productId');
  return product;
}

function trackedProductOf(draft: Draft, productId: string): Product {
  const product = productOf(draft, productId);
  if (!product.trackStock) throw new RuleError('not_tracked', 'productId');
  return product;
}

function move(draft: Draft, product: Product, entry: LedgerEntry): void {
  const { stockQty, avgCost = NO_MONEY, hasReceived } = product;
  const { qty, ...cost } = applyLedgerEntry({ qty: stockQty, avgCost, hasReceived }, entry).after;
  draft.put('products', { ...product, ...cost, stockQty: qty, hasMoves: true });
}

const costingOf = (draft: Draft) => costingOver((id) => draft.get('products', id));

// The device keeps no moves, so each is worked at the end of the ledger. The server then puts it
// in its place in time.
export const stockEffects: Effects<'stock.in' | 'stock.adjust' | 'stock.produce' | 'stock.cancel'> =
  {
    'stock.in'(item, context) {
      const { draft, isUndone } = context;
      const { id, productId, qty, unitCost, totalCost, deliveredAt: createdAt } = item.payload;
      const cost = totalCost === undefined ? { unitCost: unitCost ?? NO_MONEY } : { totalCost };
      const costs = { unitCost: deliveryUnitCost(qty, cost), bookedValue: totalCost };
      listMove(item, context, { type: 'stock_in', productId, qty, createdAt, ...costs });
      if (isUndone(id)) return;
      move(draft, trackedProductOf(draft, productId), { effect: 'receive', qty, cost });
    },

    'stock.adjust'(item, context) {
      const { draft, isUndone } = context;
      const { id, productId, countedQty, reason, countedAt: createdAt } = item.payload;
      listMove(item, context, { type: 'adjust', productId, countedQty, reason, createdAt });
      if (isUndone(id)) return;
      const product = trackedProductOf(draft, productId);
      const startingCost = costingOf(draft).startingCost(productId);
      move(draft, product, { effect: 'count', countedQty, startingCost });
    },

    'stock.produce'(item, context) {
      const { draft, isUndone } = context;
      const { id, productId, qty, madeAt: createdAt } = item.payload;
      const product = productOf(draft, productId);
      const takes = stockTakes([{ items: ingredientsOf(product), qty }], (ingredientId) =>
        productOf(draft, ingredientId),
      );
      listMove(item, context, { type: 'production', productId, qty, createdAt });
      listTakes(item, context, takes, { type: 'production', createdAt });
      if (isUndone(id)) return;
      if (productKind(product) !== 'made_ahead') throw new RuleError('not_made_ahead', 'productId');
      const cost = { unitCost: costingOf(draft).productionCost(productId) };
      move(draft, product, { effect: 'receive', qty, cost });
      shiftStock(draft, takes, 'out');
    },

    // An unsent move is left out through `isUndone`; one already sent is the server's to undo.
    'stock.cancel': () => undefined,
  };
