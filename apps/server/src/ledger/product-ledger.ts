import { compareMoments, EMPTY_STOCK, type Moment, type StockState } from '@cashier/core';
import type { Db } from '../db/database';
import { findMoveBefore, findNextMove, findNextMoves, MOVES_AT_A_TIME } from '../stock/move-store';
import { stateColumns, stateOf } from '../stock/stock-state';
import type { StockLevelRow, StockMoveRow } from '../stock/tables';
import type { Standing } from './ledgers';
import { FIRST_MOMENT, justBefore, momentOf } from './moments';

/**
 * A place in one product's ledger. It starts at the end, which is where nearly every sale goes,
 * and reads stored moves only for a record that stands anywhere else.
 */
export class ProductLedger {
  /** Where the ledger ends. It is the stored row itself until something changes. */
  level: StockLevelRow;

  private standing: Standing;
  /** The move after `standing`: null at the end, and undefined until it is looked for. */
  private next: Moment | null | undefined = null;
  /** While `next` is unknown: no move stands between `standing` and this. */
  private clearTo = FIRST_MOMENT;
  /** The stored moves from `next` on, where they were read ahead, and whether they are the last. */
  private ahead: { moves: StockMoveRow[]; areLast: boolean } | undefined;

  /** `flushed` gives the database once it has every move that was put. */
  constructor(
    readonly stored: StockLevelRow,
    arrivals: number,
    private readonly flushed: () => Promise<Db>,
  ) {
    const { lastMoveAt: createdAt } = stored;
    const lastMove = createdAt === null ? null : { createdAt, arrival: arrivals };
    this.level = stored;
    this.standing = { state: stateOf(stored), lastMove };
  }

  async before(at: Moment): Promise<Standing> {
    const { lastMove } = this.standing;
    const isPast = lastMove === null || compareMoments(lastMove, at) < 0;
    const isNear = this.next === null || compareMoments(at, this.next ?? this.clearTo) <= 0;
    return isPast && isNear ? this.standing : this.read(at);
  }

  /** As `before`, but trusting nothing except the stored moves. */
  async read(at: Moment): Promise<Standing> {
    const [move] = await findMoveBefore(await this.flushed(), this.keyAt(at));
    this.next = this.ahead = undefined;
    this.clearTo = at;
    const state = move ? stateOf(move) : EMPTY_STOCK;
    return (this.standing = { state, lastMove: move ? momentOf(move) : null });
  }

  /** The stored move at a moment. Those after it are read too, since a change mostly runs on. */
  async moveAt(at: Moment): Promise<StockMoveRow | undefined> {
    await this.before(at);
    if (!this.ahead?.moves[0]) {
      const moves = await findNextMoves(await this.flushed(), this.keyAt(justBefore(at)));
      this.ahead = { moves, areLast: moves.length < MOVES_AT_A_TIME };
      this.next = moves[0] ?? null;
    }
    const [move] = this.ahead.moves;
    return move && compareMoments(move, at) === 0 ? move : undefined;
  }

  /**
   * Goes past the move at a moment, for which `before` has been asked; `after` is undefined if
   * the move is gone. Where the move has changed, answers the next one, if there is any.
   */
  async pass(
    at: Moment,
    after: StockState | undefined,
    isChanged: boolean,
  ): Promise<Moment | null> {
    if (this.next && compareMoments(this.next, at) <= 0) {
      this.ahead?.moves.shift();
      this.next = this.ahead?.moves[0] ?? (this.ahead?.areLast ? null : undefined);
    }
    if (this.next === undefined && isChanged) {
      this.next = (await findNextMove(await this.flushed(), this.keyAt(at)))[0] ?? null;
    }
    if (after) this.standing = { state: after, lastMove: momentOf(at) };
    if (!isChanged) return null;
    if (this.next === null) this.endAt(this.standing);
    return this.next ?? null;
  }

  endAt({ state, lastMove }: Standing): void {
    this.level = { ...this.level, ...stateColumns(state), lastMoveAt: lastMove?.createdAt ?? null };
  }

  private keyAt({ createdAt, arrival }: Moment) {
    return { businessId: this.stored.businessId, productId: this.stored.id, createdAt, arrival };
  }
}
