import {
  applyLedgerEntry,
  averageOf,
  deliveryUnitCost,
  NO_MONEY,
  roundAverage,
  toMicros,
  withoutStock,
  type Costing,
  type LedgerEntry,
  type LedgerStep,
  type Moment,
  type Money,
  type PlannedMove,
} from '@cashier/core';
import { stateColumns } from '../stock/stock-state';
import type { MoveSource, StockMoveRow } from '../stock/tables';
import type { Ledgers } from './ledgers';

function unitCostOf(entry: LedgerEntry, { after }: LedgerStep): Money | null {
  if (entry.effect === 'issue') return roundAverage(after.average);
  if (entry.effect === 'return') return roundAverage(averageOf(entry.value, entry.qty));
  return entry.effect === 'receive' ? roundAverage(deliveryUnitCost(entry.qty, entry.cost)) : null;
}

function countedQtyOf(entry: LedgerEntry): number | null {
  if (entry.effect === 'count') return toMicros(entry.countedQty);
  return entry.effect === 'close' ? 0 : null;
}

async function stepOf(
  ledgers: Ledgers,
  at: Moment,
  { productId, entry }: PlannedMove,
  costing: Pick<Costing, 'average'>,
): Promise<LedgerStep> {
  const { state } = await ledgers.before(productId, at);
  if (entry.effect === 'close') return applyLedgerEntry(state, entry);
  const needsStart = !state.hasReceived && entry.effect !== 'receive';
  const startingCost = needsStart ? costing.average(productId) : undefined;
  if (ledgers.catalog.isTrackedFrom(productId, at)) {
    return applyLedgerEntry(state, entry, startingCost);
  }
  // No screen can count such a product any more.
  if (entry.effect === 'count') return applyLedgerEntry(state, { effect: 'close' });
  return withoutStock(state, applyLedgerEntry(state, entry, startingCost));
}

function rowOf(source: MoveSource, plan: PlannedMove, step: LedgerStep, id: string | null) {
  const { entry } = plan;
  return {
    businessId: source.businessId,
    createdAt: source.createdAt,
    arrival: source.arrival,
    productId: plan.productId,
    id,
    type: plan.type,
    refId: source.refId,
    memberId: source.memberId,
    reason: source.reason ?? null,
    paidFrom: step.isOpeningStock ? 'opening' : (source.paidFrom ?? null),
    dueDate: source.dueDate ?? null,
    shiftId: source.shiftId ?? null,
    cancelled: 0,
    qty: toMicros(step.change),
    countedQty: countedQtyOf(entry),
    unitCost: unitCostOf(entry, step),
    totalCost:
      entry.effect === 'receive' && 'totalCost' in entry.cost ? entry.cost.totalCost : null,
    extraCost: plan.extraCost ?? NO_MONEY,
    term: step.isOpeningStock ? 'purchases' : plan.term,
    bookedValue: step.bookedValue,
    unentered: step.unentered,
    difference: step.difference,
    ...stateColumns(step.after),
  } satisfies StockMoveRow;
}

/** Makes `planned` the moves of a record, in place of those that are stored at its moment. */
export async function placeMoves(
  ledgers: Ledgers,
  source: MoveSource,
  planned: readonly PlannedMove[],
  storedMoves: readonly StockMoveRow[],
  costing: Pick<Costing, 'average'>,
): Promise<StockMoveRow[]> {
  const placed: StockMoveRow[] = [];
  const left = new Map(storedMoves.map((move) => [move.productId, move]));
  for (const plan of planned) {
    const stored = left.get(plan.productId);
    left.delete(plan.productId);
    const keptId = stored?.refId === source.refId ? stored.id : null;
    const id = plan.productId === source.productId ? source.refId : keptId;
    const worked = rowOf(source, plan, await stepOf(ledgers, source, plan, costing), id);
    await ledgers.putMove({ stored, worked });
    placed.push(worked);
  }
  for (const stored of left.values()) await ledgers.putMove({ stored });
  return placed;
}

/** A cancelled move, or the one that reverses it: it keeps its quantity, and changes nothing. */
export async function withoutEffect(ledgers: Ledgers, move: StockMoveRow): Promise<StockMoveRow> {
  const { state } = await ledgers.before(move.productId, move);
  const values = { bookedValue: NO_MONEY, unentered: NO_MONEY, difference: NO_MONEY };
  return { ...move, term: null, ...values, ...stateColumns(state) };
}
