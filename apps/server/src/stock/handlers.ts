import {
  addMoney,
  deliveryUnitCost,
  ingredientsOf,
  multiplyMoney,
  NO_MONEY,
  productKind,
  RuleError,
  stockTakes,
  toMicros,
} from '@cashier/core';
import { END_OF_TIME } from '../books/counters';
import { checkAmount, workLedgers, type LedgerPass } from '../books/ledger-pass';
import type { Handlers, Item, Push } from '../changes/push-context';
import { findMovesOfRecord } from './move-store';
import { issueStock, reverseMoves } from './movements';

type StockItem = Item<'stock.in'> | Item<'stock.adjust'> | Item<'stock.produce'>;

/** Posts a stock-in, count or batch that stands at `at`, unless its id is in the ledger already. */
async function recordOnce(
  push: Push,
  { payload, createdAt }: StockItem,
  at: number,
  work: (pass: LedgerPass) => Promise<void>,
): Promise<void> {
  const known = await findMovesOfRecord(push.db, {
    businessId: push.business.id,
    refId: payload.id,
  });
  if (known.some(({ type }) => type !== 'void')) return;
  await workLedgers(push, Math.min(at, createdAt), async (pass) => {
    const { catalog } = pass;
    await catalog.load([payload.productId]);
    // It may have been entered offline, before or after an edit that has overtaken it.
    const wasTracked = catalog.productAt(payload.productId, createdAt).trackStock;
    if (!wasTracked && !catalog.productAt(payload.productId).trackStock) {
      throw new RuleError('not_tracked', 'productId');
    }
    await work(pass);
  });
}

/** Where a move stands in the ledger: at the time that it names, else when it was entered. */
function timeOf(push: Push, item: StockItem, named: string | undefined): number {
  return named ? Math.min(Date.parse(named), push.now) : item.createdAt;
}

function receiveStock(push: Push, item: Item<'stock.in'>): Promise<void> {
  const { id, productId, qty, totalCost, deliveredAt } = item.payload;
  const at = timeOf(push, item, deliveredAt);
  const cost =
    totalCost === undefined ? { unitCost: item.payload.unitCost ?? NO_MONEY } : { totalCost };
  return recordOnce(push, item, at, async (pass) => {
    const unitCost = checkAmount(deliveryUnitCost(qty, cost), 'totalCost');
    await pass.ledgerOf(productId).advanceTo(at);
    const delivery = { qty: toMicros(qty), unitCost, totalCost };
    pass.addMove(productId, at, { id, refId: id, type: 'stock_in', ...delivery });
  });
}

function countStock(push: Push, item: Item<'stock.adjust'>): Promise<void> {
  const { id, productId, countedQty, reason, countedAt } = item.payload;
  const at = timeOf(push, item, countedAt);
  return recordOnce(push, item, at, async (pass) => {
    const costing = await pass.costingAt(at, [productId]);
    const count = {
      countedQty: toMicros(countedQty),
      startingCost: costing.startingCost(productId),
    };
    pass.addMove(productId, at, { id, refId: id, type: 'adjust', reason, ...count });
  });
}

function makeBatch(push: Push, item: Item<'stock.produce'>): Promise<void> {
  const { id, productId, qty, madeAt } = item.payload;
  const at = timeOf(push, item, madeAt);
  return recordOnce(push, item, at, async (pass) => {
    const { catalog } = pass;
    const catalogAt = [at, END_OF_TIME].find(
      (time) => productKind(catalog.productAt(productId, time)) === 'made_ahead',
    );
    if (catalogAt === undefined) throw new RuleError('not_made_ahead', 'productId');

    const product = catalog.productAt(productId, catalogAt);
    const items = ingredientsOf(product);
    const costing = await pass.costingAt(at, [productId], catalogAt);
    const extraPerUnit = addMoney(costing.bundleExtraCost(items), product.extraCostPerUnit);
    const batch = {
      qty: toMicros(qty),
      unitCost: costing.productionCost(productId),
      extraCost: multiplyMoney(extraPerUnit, qty),
    };
    const takes = stockTakes([{ items, qty }], (part) => catalog.productAt(part, catalogAt));
    issueStock(pass, takes, costing, { at, type: 'production', refId: id });
    pass.addMove(productId, at, { id, refId: id, type: 'production', ...batch });
  });
}

async function cancelRecord(push: Push, item: Item<'stock.cancel'>): Promise<void> {
  const { id, reason } = item.payload;
  const found = await findMovesOfRecord(push.db, { businessId: push.business.id, refId: id });
  const moves = found.filter(({ type }) => type !== 'void').sort((a, b) => a.arrival - b.arrival);
  if (moves.length === 0) throw new RuleError('unknown_move', 'id');
  if (moves.some(({ cancelled }) => cancelled)) return;
  await workLedgers(push, END_OF_TIME, (pass) =>
    reverseMoves(pass, moves, { at: item.createdAt, reason }),
  );
}

export const stockHandlers = {
  'stock.in': { applyOne: receiveStock },
  'stock.adjust': { applyOne: countStock },
  'stock.produce': { applyOne: makeBatch },
  'stock.cancel': { applyOne: cancelRecord },
} satisfies Handlers;
