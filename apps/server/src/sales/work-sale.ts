import {
  addMoney,
  fromMicros,
  LIMITS,
  movesOfSale,
  negateMoney,
  ONE_UNIT,
  subtractMoney,
  sumCosts,
  sumMoney,
  totalOf,
  type Average,
  type Cost,
  type Moment,
  type Money,
  type Usage,
} from '@cashier/core';
import { costingAt, type CostingAt } from '../ledger/costing-at';
import type { Ledgers } from '../ledger/ledgers';
import { placeMoves } from '../ledger/place-moves';
import type { MoveSource, StockMoveRow } from '../stock/tables';
import { findLines } from './sale-store';
import type { SaleLineRow, SaleRow, StoredSale } from './tables';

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

const costOfLine = (line: SaleLineRow): Money => addMoney(line.lineCost, line.costCorrection);

function withCosts({ sale, lines }: StoredSale, costs: ReadonlyMap<SaleLineRow, Cost | undefined>) {
  const corrected = lines.map((line) => {
    const cost = costs.get(line);
    return cost ? { ...line, costCorrection: subtractMoney(cost.total, line.lineCost) } : line;
  });
  return {
    sale: { ...sale, costCorrection: totalOf(corrected, 'costCorrection') },
    lines: corrected,
  };
}

/**
 * Where only the averages of some products have changed, costs just the lines that hold them.
 * Answers false for a sale at the limit on cost, whose lines all depend on one another.
 */
async function recostLines(
  ledgers: Ledgers,
  stored: StoredSale,
  moves: readonly StockMoveRow[],
  changed: ReadonlySet<string>,
): Promise<boolean> {
  const users = new Set(await ledgers.dependents.of([...changed]));
  const lines = stored.lines.filter(({ itemId }) => users.has(itemId));
  await ledgers.catalog.load(lines.map(({ itemId }) => itemId));
  const isChanged = ({ productId }: { productId: string }): boolean => changed.has(productId);
  const averages = averagesOf(moves.filter((move) => !isChanged(move)));
  const { costs, costing } = await costLines(ledgers, stored.sale, lines, averages);
  const worked = withCosts(stored, new Map(lines.map((line, index) => [line, costs[index]])));
  if ([stored, worked].some((each) => sumMoney(each.lines.map(costOfLine)) >= LIMITS.cost))
    return false;

  const planned = movesOfSale(sumCosts(costs)).filter(isChanged);
  await placeMoves(ledgers, sourceOfSale(stored.sale), planned, moves.filter(isChanged), costing);
  await ledgers.putSale(stored, worked);
  return true;
}

/** Costs a sale again. What differs from its frozen cost is its correction. */
export async function workSale(
  ledgers: Ledgers,
  sale: SaleRow,
  moves: readonly StockMoveRow[],
  changed?: ReadonlySet<string>,
): Promise<void> {
  if (sale.voidedAt !== null) return;
  const lines = await findLines(ledgers.db, [sale.arrival], { businessId: sale.businessId });
  const stored = { sale, lines };
  if (changed && (await recostLines(ledgers, stored, moves, changed))) return;

  const productIds = moves.map(({ productId }) => productId);
  await ledgers.catalog.load([...lines.map(({ itemId }) => itemId), ...productIds]);
  const { costs, costing } = await costLines(ledgers, sale, lines);
  const cost = sumCosts(costs);
  await placeMoves(ledgers, sourceOfSale(sale), movesOfSale(cost), moves, costing);
  const worked = withCosts(stored, new Map(lines.map((line, index) => [line, costs[index]])));
  await ledgers.putSale(stored, { ...worked, sale: { ...worked.sale, extraCost: cost.extraCost } });
}
