import {
  fromMicros,
  movesOfSale,
  negateMoney,
  NO_MONEY,
  ONE_UNIT,
  subtractMoney,
  sumCosts,
  type Average,
  type Cost,
  type Moment,
  type Usage,
} from '@cashier/core';
import { costingAt, type CostingAt } from '../ledger/costing-at';
import type { Ledgers } from '../ledger/ledgers';
import { placeMoves } from '../ledger/place-moves';
import type { MoveSource, StockMoveRow } from '../stock/tables';
import { findLines } from './sale-store';
import type { SaleLineRow, SaleRow } from './tables';

type SoldLine = Pick<SaleLineRow, 'itemId' | 'isBundle' | 'qty' | 'unitSize'>;

/** The averages at which a sale's stored moves took their stock. */
export function averagesOf(moves: readonly StockMoveRow[]): Map<string, Average> {
  return new Map(moves.map(({ productId, avgCostAfter }) => [productId, avgCostAfter]));
}

/** What each line costs by the books as they now stand at the sale's own moment. */
export async function costLines(
  ledgers: Ledgers,
  at: Moment,
  lines: readonly SoldLine[],
  averages?: ReadonlyMap<string, Average>,
): Promise<{ costs: Cost[]; costing: CostingAt }> {
  const costing = await costingAt(ledgers, at, {
    items: lines.map(({ itemId }) => itemId),
    averages,
  });
  const usages = lines.map(({ itemId, isBundle, qty, unitSize }): Usage => ({
    items: isBundle
      ? ledgers.catalog.bundleItemsAt(itemId, at)
      : [{ productId: itemId, qty: ONE_UNIT }],
    qty: fromMicros(qty),
    unitSize: unitSize === null ? null : fromMicros(unitSize),
  }));
  return { costs: costing.saleCosts(usages), costing };
}

export function sourceOfSale({ businessId, createdAt, arrival, id }: SaleRow): MoveSource {
  return { businessId, createdAt, arrival, refId: id, memberId: null };
}

/**
 * Where these moves of a sale find the average that they had, its cost stays and only their
 * quantities are carried on. Answers whether that was so.
 */
export async function carryQuantities(
  ledgers: Ledgers,
  moves: readonly StockMoveRow[],
): Promise<boolean> {
  await ledgers.catalog.load(moves.map(({ productId }) => productId));
  for (const move of moves) {
    const { hasReceived, average } = (await ledgers.before(move.productId, move)).state;
    const had = move.hasReceived ? move.avgCostAfter : null;
    if ((hasReceived ? average : null) !== had) return false;
  }
  for (const move of moves) {
    const { productId, qty, bookedValue, avgCostAfter } = move;
    const takes = [{ productId, qty: fromMicros(-qty), value: negateMoney(bookedValue) }];
    const source = { ...move, productId: undefined };
    await placeMoves(ledgers, source, movesOfSale({ takes }), [move], {
      average: () => avgCostAfter,
    });
  }
  return true;
}

/** Costs a sale again. What differs from its frozen cost is its correction. */
export async function workSale(
  ledgers: Ledgers,
  sale: SaleRow,
  storedMoves: readonly StockMoveRow[],
  changed?: ReadonlySet<string>,
): Promise<void> {
  if (sale.voidedAt !== null) return;
  const lines = await findLines(ledgers.db, [sale.arrival], { businessId: sale.businessId });
  const productIds = storedMoves.map(({ productId }) => productId);
  await ledgers.catalog.load([...lines.map(({ itemId }) => itemId), ...productIds]);
  const settled = changed ? storedMoves.filter(({ productId }) => !changed.has(productId)) : [];
  const { costs, costing } = await costLines(ledgers, sale, lines, averagesOf(settled));
  const cost = sumCosts(costs);

  const values = new Map(cost.takes.map(({ productId, value }) => [productId, value]));
  const kept = new Set(
    settled
      .filter((move) => values.get(move.productId) === 0 - move.bookedValue)
      .map((move) => move.productId),
  );
  const isOpen = ({ productId }: { productId: string }): boolean => !kept.has(productId);
  const planned = movesOfSale(cost).filter(isOpen);
  await placeMoves(ledgers, sourceOfSale(sale), planned, storedMoves.filter(isOpen), costing);

  const costCorrection = subtractMoney(cost.total, sale.cogs);
  const corrected = lines.map((line, index) => ({
    ...line,
    costCorrection: subtractMoney(costs[index]?.total ?? NO_MONEY, line.lineCost),
  }));
  await ledgers.putSale(
    { sale, lines },
    { sale: { ...sale, costCorrection, extraCost: cost.extraCost }, lines: corrected },
  );
}
