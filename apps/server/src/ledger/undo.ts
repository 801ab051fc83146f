import type { Moment } from '@cashier/core';
import type { StockMoveRow } from '../stock/tables';
import type { LedgerPass } from './pass';
import { withoutEffect } from './place-moves';

export interface Undoing {
  at: number;
  memberId: string;
  reason: string;
}

async function addWithoutEffect(pass: LedgerPass, move: StockMoveRow): Promise<void> {
  await pass.putMove({ worked: await withoutEffect(pass, move) });
}

async function addReversals(
  pass: LedgerPass,
  moves: readonly StockMoveRow[],
  { at, memberId, reason }: Undoing,
): Promise<void> {
  const moment = pass.newMoment(Math.max(at, moves[0]?.createdAt ?? at));
  const blank = { id: null, countedQty: null, totalCost: null, paidFrom: null, dueDate: null };
  const reversal = { ...moment, ...blank, type: 'void', shiftId: null, memberId, reason } as const;
  for (const move of moves) {
    await addWithoutEffect(pass, { ...move, ...reversal, cancelled: 0, qty: 0 - move.qty });
  }
}

/** Marks the moves of one record as cancelled, and writes a reversing move for each. */
export async function reverseMoves(
  pass: LedgerPass,
  moves: readonly StockMoveRow[],
  undoing: Undoing,
): Promise<void> {
  await pass.catalog.load(moves.map(({ productId }) => productId));
  for (const stored of moves) {
    await pass.putMove({ stored, worked: await withoutEffect(pass, { ...stored, cancelled: 1 }) });
  }
  await addReversals(pass, moves, undoing);
}

/** As `reverseMoves`, for a record that has given up its moment and now stands at `movedTo`. */
export async function reverseReplacedMoves(
  pass: LedgerPass,
  moves: readonly StockMoveRow[],
  undoing: Undoing,
  movedTo: Moment,
): Promise<void> {
  for (const move of moves) await addWithoutEffect(pass, { ...move, ...movedTo, cancelled: 1 });
  await addReversals(pass, moves, undoing);
}
