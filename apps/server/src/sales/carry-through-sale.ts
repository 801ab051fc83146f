import {
  addMoney,
  fromMicros,
  LIMITS,
  movesOfSale,
  negateMoney,
  sumCosts,
  sumMoney,
  type Moment,
  type Money,
} from '@cashier/core';
import type { LedgerPass } from '../ledger/pass';
import { placeMoves } from '../ledger/place-moves';
import { markRefunds } from '../refunds/mark-refunds';
import { findMovesAt } from '../stock/move-store';
import { receivedAverage, stateOf } from '../stock/stock-state';
import type { StockMoveRow } from '../stock/tables';
import { findSaleAt } from './sale-costs';
import { findLines } from './sale-store';
import type { SaleRow, StoredSale } from './tables';
import { averagesOf, costLines, sourceOfSale, withCosts } from './work-sale';

// Nearly all that a late or corrected record changes is later sales, through one product each.

/**
 * Where these moves of a sale find the average that they had, its cost stays and only their
 * quantities are carried on. Answers whether that was so.
 */
async function carryQuantities(pass: LedgerPass, moves: readonly StockMoveRow[]): Promise<boolean> {
  for (const move of moves) {
    const { state } = await pass.before(move.productId, move);
    if (receivedAverage(state) !== receivedAverage(stateOf(move))) return false;
  }
  for (const move of moves) {
    const { businessId, createdAt, arrival, refId, memberId } = move;
    const { productId, qty, bookedValue, avgCostAfter } = move;
    const takes = [{ productId, qty: fromMicros(-qty), value: negateMoney(bookedValue) }];
    const source = { businessId, createdAt, arrival, refId, memberId };
    await placeMoves(pass, source, movesOfSale({ takes }), [move], { average: () => avgCostAfter });
  }
  return true;
}

const costOf = ({ lines }: StoredSale): Money =>
  sumMoney(lines.map((line) => addMoney(line.lineCost, line.costCorrection)));

/**
 * Costs just the lines that hold the products of these moves. Answers false for a sale at the
 * limit on cost, whose lines all depend on one another.
 */
async function recostLines(
  pass: LedgerPass,
  sale: SaleRow,
  moves: readonly StockMoveRow[],
  changed: ReadonlySet<string>,
): Promise<boolean> {
  const stored = { sale, lines: await findLines(pass.db, [sale.arrival], sale) };
  const users = new Set(await pass.dependents.of([...changed]));
  const lines = stored.lines.filter(({ itemId }) => users.has(itemId));
  await pass.catalog.load(lines.map(({ itemId }) => itemId));
  const isChanged = ({ productId }: { productId: string }): boolean => changed.has(productId);
  const holdsOthers = lines.some(({ itemId }) => !changed.has(itemId));
  const all = holdsOthers ? await findMovesAt(await pass.flushed(), sale) : [];
  const averages = averagesOf(all.filter((move) => !isChanged(move)));
  const { costs, costing } = await costLines(pass, sale, lines, averages);
  const worked = withCosts(stored, new Map(lines.map((line, index) => [line, costs[index]])));
  if (costOf(stored) >= LIMITS.cost || costOf(worked) >= LIMITS.cost) return false;

  const planned = movesOfSale(sumCosts(costs)).filter(isChanged);
  await placeMoves(pass, sourceOfSale(sale), planned, moves, costing);
  await pass.putSale(stored, worked);
  await markRefunds(pass, sale, sale);
  return true;
}

/**
 * Works a sale of which nothing has changed but these products' earlier moves. Answers false,
 * having changed nothing, where the record at that moment must be worked whole.
 */
export async function carryThroughSale(
  pass: LedgerPass,
  at: Moment,
  changed: ReadonlySet<string>,
): Promise<boolean> {
  await pass.catalog.load(changed);
  const moves: StockMoveRow[] = [];
  for (const productId of changed) {
    const move = await pass.ledgerOf(productId).moveAt(at);
    if (move?.type !== 'sale' || move.cancelled) return false;
    moves.push(move);
  }
  if (await carryQuantities(pass, moves)) return true;
  const [sale] = await findSaleAt(pass.db, { businessId: pass.businessId, ...at });
  return sale !== undefined && recostLines(pass, sale, moves, changed);
}
