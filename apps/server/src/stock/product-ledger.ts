import { EMPTY_STOCK, fromMicros, toMicros, type StockState } from '@cashier/core';
import { DAWN_OF_TIME, END_OF_TIME } from '../books/counters';
import type { Rollups } from '../books/rollups';
import type { Db } from '../db/database';
import { toFlag } from '../db/values';
import { findMovesAfter, findMoveUpTo, LEDGER_PAGE, rewriteMoves } from './move-store';
import type { MoveResults, StockLevelRow, StockMoveRow } from './tables';
import { sameResults, stateAfter, workMove } from './work-move';

type Place = Pick<StockMoveRow, 'createdAt' | 'arrival'>;

/**
 * A place in one product's ledger, which only goes forward. A move is added where it stands, and
 * the stored moves that it passes afterwards are worked again. Nothing is read for a place after
 * the last move, which is where nearly every sale goes.
 */
export class ProductLedger {
  state: StockState;
  lastMoveAt: number | null;
  isChanged = false;

  private hasStarted = false;
  /** Stored moves that were read and not yet passed, the nearest last. */
  private ahead: StockMoveRow[] = [];
  /** Where reading goes on, or null at the ledger's end. */
  private unread: Place | null = null;
  private reworked: StockMoveRow[] = [];
  private readonly toCancel = new Set<number>();

  constructor(
    private readonly db: Db,
    private readonly rollups: Rollups,
    readonly stored: StockLevelRow,
  ) {
    const { qty, avgCost, hasReceived, lastMoveAt } = stored;
    this.state = { qty: fromMicros(qty), avgCost, hasReceived: hasReceived === 1 };
    this.lastMoveAt = lastMoveAt;
  }

  /** Passes every move up to and including that time. */
  async advanceTo(at: number): Promise<void> {
    if (!this.hasStarted) {
      this.hasStarted = true;
      if (this.lastMoveAt === null || at >= this.lastMoveAt) return;
      return this.startAt(at);
    }
    if (this.unread && this.ahead.length === 0) await this.readOn(this.unread);
    for (let next = this.ahead.at(-1); next && next.createdAt <= at; next = this.ahead.at(-1)) {
      this.ahead.pop();
      this.pass(next);
      if (this.unread && this.ahead.length === 0) await this.readOn(this.unread);
    }
  }

  /** The ledger must have been advanced to the move's time. */
  add(facts: Omit<StockMoveRow, Exclude<keyof MoveResults, 'qty'>>): StockMoveRow {
    const move = Object.assign(facts, workMove(this.state, facts));
    this.state = stateAfter(move);
    this.lastMoveAt = Math.max(this.lastMoveAt ?? DAWN_OF_TIME, move.createdAt);
    this.isChanged = true;
    this.rollups.addMove(move);
    return move;
  }

  /** Works the ledger as if the move had not happened. It must not have been advanced before. */
  async cancel(move: StockMoveRow): Promise<void> {
    await this.advanceTo(move.createdAt - 1);
    this.toCancel.add(move.arrival);
    this.isChanged = true;
  }

  /** Works the remaining moves, after which `state` is the product's stock. */
  async finish(): Promise<void> {
    await this.advanceTo(END_OF_TIME);
    await this.writeReworked();
  }

  /** The product's level; one that was only read still has the stored one. */
  level(): StockLevelRow {
    if (!this.isChanged) return this.stored;
    const { qty, avgCost, hasReceived } = this.state;
    const { stored, lastMoveAt } = this;
    return { ...stored, qty: toMicros(qty), avgCost, hasReceived: toFlag(hasReceived), lastMoveAt };
  }

  private async startAt(at: number): Promise<void> {
    const { businessId, id: productId } = this.stored;
    const [move] = await findMoveUpTo(this.db, { businessId, productId, createdAt: at });
    this.state = move ? stateAfter(move) : EMPTY_STOCK;
    this.unread = move ?? { createdAt: DAWN_OF_TIME, arrival: 0 };
  }

  private async readOn({ createdAt, arrival }: Place): Promise<void> {
    await this.writeReworked();
    const { businessId, id: productId } = this.stored;
    const page = await findMovesAfter(this.db, { businessId, productId, createdAt, arrival });
    this.unread = page[LEDGER_PAGE - 1] ?? null;
    this.ahead = page.reverse();
  }

  private pass(stored: StockMoveRow): void {
    const cancelled = this.toCancel.has(stored.arrival) ? 1 : stored.cancelled;
    const move: StockMoveRow = { ...stored, cancelled };
    Object.assign(move, workMove(this.state, move));
    this.state = stateAfter(move);
    if (sameResults(move, stored)) return;
    this.rollups.addMove(stored, -1);
    this.rollups.addMove(move);
    this.reworked.push(move);
  }

  private async writeReworked(): Promise<void> {
    if (this.reworked.length > 0) await rewriteMoves(this.db, this.reworked.splice(0));
  }
}
