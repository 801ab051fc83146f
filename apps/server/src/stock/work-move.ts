import {
  applyLedgerEntry,
  fromMicros,
  NO_MONEY,
  toMicros,
  type BridgeTerm,
  type LedgerEntry,
  type MoveType,
  type StockState,
} from '@cashier/core';
import { toFlag, type Flag } from '../db/values';
import type { MoveFacts, MoveResults } from './tables';

type Move = MoveFacts & { cancelled: Flag };

export const MOVE_RESULTS = [
  'qty',
  'qtyAfter',
  'avgCostAfter',
  'hasReceived',
  'term',
  'bookedValue',
  'difference',
] as const satisfies (keyof MoveResults)[];

const TERMS: Record<MoveType, BridgeTerm | null> = {
  stock_in: 'purchases',
  production: 'production',
  sale: 'sold',
  adjust: 'counts',
  void: null,
};

function ledgerEntryOf(move: Move): LedgerEntry {
  const { startingCost, totalCost, countedQty } = move;
  if (move.cancelled || move.type === 'void') return { effect: 'none' };
  if (countedQty !== null) {
    return { effect: 'count', countedQty: fromMicros(countedQty), startingCost };
  }
  const qty = fromMicros(Math.abs(move.qty));
  const unitCost = move.unitCost ?? NO_MONEY;
  if (move.qty < 0) return { effect: 'issue', qty, frozenAverage: unitCost, startingCost };
  return { effect: 'receive', qty, cost: totalCost === null ? { unitCost } : { totalCost } };
}

/** What a move does to the stock that it finds. */
export function workMove(before: StockState, move: Move): MoveResults {
  const entry = ledgerEntryOf(move);
  const { after, change, bookedValue, difference, isOpeningStock } = applyLedgerEntry(
    before,
    entry,
  );
  const hasEffect = entry.effect !== 'none';
  return {
    // A cancelled move keeps the quantity that its reversal takes back.
    qty: hasEffect ? toMicros(change) : move.qty,
    qtyAfter: toMicros(after.qty),
    avgCostAfter: after.avgCost,
    hasReceived: toFlag(after.hasReceived),
    term: hasEffect ? (isOpeningStock ? 'purchases' : TERMS[move.type]) : null,
    bookedValue,
    difference,
  };
}

export function stateAfter(
  move: Pick<MoveResults, 'qtyAfter' | 'avgCostAfter' | 'hasReceived'>,
): StockState {
  const { qtyAfter, avgCostAfter, hasReceived } = move;
  return { qty: fromMicros(qtyAfter), avgCost: avgCostAfter, hasReceived: hasReceived === 1 };
}

export function sameResults(left: MoveResults, right: MoveResults): boolean {
  return MOVE_RESULTS.every((name) => left[name] === right[name]);
}
