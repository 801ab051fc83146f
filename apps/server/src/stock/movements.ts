import { toMicros, type Costing, type MoveType, type Quantity } from '@cashier/core';
import type { LedgerPass } from '../books/ledger-pass';
import type { StockMoveRow } from './tables';

/** Takes products off the shelves, each at its average of that moment. */
export function issueStock(
  pass: LedgerPass,
  takes: ReadonlyMap<string, Quantity>,
  costing: Costing,
  { at, type, refId }: { at: number; type: MoveType; refId: string },
): void {
  for (const [productId, qty] of takes) {
    pass.addMove(productId, at, {
      type,
      refId,
      qty: -toMicros(qty),
      unitCost: costing.averageCost(productId),
      startingCost: costing.startingCost(productId),
    });
  }
}

/** Marks the moves of one record as cancelled, and writes a reversing move for each. */
export async function reverseMoves(
  pass: LedgerPass,
  moves: readonly StockMoveRow[],
  { at, reason }: { at: number; reason: string },
): Promise<void> {
  await pass.catalog.load(moves.map(({ productId }) => productId));
  for (const move of moves) {
    const { productId, refId, unitCost } = move;
    const reversedAt = Math.max(at, move.createdAt);
    const ledger = pass.ledgerOf(productId);
    await ledger.cancel(move);
    await ledger.advanceTo(reversedAt);
    const qty = 0 - move.qty;
    pass.addMove(productId, reversedAt, { type: 'void', refId, reason, qty, unitCost });
  }
}
