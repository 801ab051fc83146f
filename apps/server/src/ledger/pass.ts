import { compareMoments, type Business, type Moment } from '@cashier/core';
import { Rollups } from '../books/rollups';
import type { BooksRow } from '../books/tables';
import { Dependents } from '../catalog/dependents';
import { CatalogTimeline } from '../catalog/timeline';
import type { Db } from '../db/database';
import { isSameRefund, writeRefund } from '../refunds/refund-store';
import type { StoredRefund } from '../refunds/tables';
import { stampSale, storeSaleCosts } from '../sales/sale-costs';
import { findSale } from '../sales/sale-store';
import type { StoredSale } from '../sales/tables';
import { deleteMove, writeMoves } from '../stock/move-store';
import { receivedAverage, stateOf } from '../stock/stock-state';
import type { StockMoveRow } from '../stock/tables';
import { isUnchanged, type Ledgers, type MoveChange, type Standing } from './ledgers';
import { Marks } from './marks';
import { justBefore } from './moments';
import { ProductLedger } from './product-ledger';

/** A transaction that holds the business's lock. */
export interface Change {
  readonly db: Db;
  readonly business: Business;
  readonly changeSeq: number;
  readonly now: number;
}

/**
 * Stores what working records gives. Whatever that changes for a later record is not worked here,
 * but marked: the product's next move, and the starting cost of what is made from it.
 */
export class LedgerPass implements Ledgers {
  readonly db: Db;
  readonly businessId: string;
  readonly catalog: CatalogTimeline;
  readonly dependents: Dependents;
  readonly rollups: Rollups;
  readonly marks: Marks;
  readonly ledgers = new Map<string, ProductLedger>();
  /** The products that devices must pull again, though their stock may be the same. */
  readonly touched = new Set<string>();
  /** The products whose makeup has changed, and with it the cost of all that is made from them. */
  readonly recosted = new Set<string>();
  /** While records are worked in order of time: the products whose dependents are marked already. */
  followed: Set<string> | undefined;

  private readonly unwritten: StockMoveRow[] = [];
  private readonly arrivalsBefore: number;

  /** No record from before `earliest` may be worked until the catalogue has reached back. */
  constructor(
    readonly change: Change,
    readonly counters: BooksRow,
    earliest: number,
  ) {
    this.db = change.db;
    this.businessId = change.business.id;
    this.arrivalsBefore = counters.arrivals;
    this.catalog = new CatalogTimeline(this.db, this.businessId, earliest);
    this.dependents = new Dependents(this.db, this.businessId);
    this.rollups = new Rollups(counters, change.business.timeZone);
    this.marks = new Marks(this.db, this.businessId, counters.reworkFrom !== null);
  }

  /** A moment at this time, after every record that has it already. */
  newMoment(createdAt: number): Moment {
    return { createdAt, arrival: ++this.counters.arrivals };
  }

  ledgerOf(productId: string): ProductLedger {
    let ledger = this.ledgers.get(productId);
    if (!ledger) {
      const level = this.catalog.levelOf(productId);
      ledger = new ProductLedger(level, this.arrivalsBefore, () => this.flushed());
      this.ledgers.set(productId, ledger);
    }
    return ledger;
  }

  before(productId: string, at: Moment): Promise<Standing> {
    return this.ledgerOf(productId).before(at);
  }

  mayMoveFrom(productId: string, { createdAt }: Moment): boolean {
    return (this.ledgerOf(productId).level.lastMoveAt ?? -Infinity) >= createdAt;
  }

  /** The database, once it has every move that was put. */
  async flushed(): Promise<Db> {
    if (this.unwritten.length > 0) await writeMoves(this.db, this.unwritten.splice(0));
    return this.db;
  }

  async putMove(change: MoveChange): Promise<void> {
    const { stored, worked } = change;
    const move = change.worked ?? change.stored;
    const { productId } = move;
    const ledger = this.ledgerOf(productId);
    const { state: before, lastMove } = await ledger.before(move);
    const [was, is] = [stored ? stateOf(stored) : before, worked ? stateOf(worked) : before];
    const isNewOrGone = !stored || !worked;
    const isSameState = isUnchanged(was, is);
    const next = await ledger.pass(move, worked && is, isNewOrGone || !isSameState);
    if (stored && worked && isUnchanged(stored, worked)) return;

    if (stored) this.rollups.addMove(stored, -1);
    if (worked) this.rollups.addMove(worked);
    if (worked) this.unwritten.push(worked);
    else await deleteMove(await this.flushed(), move);
    if (move.type === 'adjust') this.touched.add(productId);

    if (next && !isSameState) await this.marks.add(next, 'ledger', productId);
    if (receivedAverage(was) !== receivedAverage(is)) await this.followAverage(productId, move);
    if (isNewOrGone && lastMove === null) {
      for (const end of this.catalog.endsOfTracking(productId)) {
        if (compareMoments(end, move) > 0) await this.marks.add(end);
      }
    }
  }

  async putSale(stored: StoredSale, worked: StoredSale): Promise<void> {
    if (await storeSaleCosts(this.change, stored, worked)) this.rollups.correctSale(stored, worked);
  }

  async putRefund(stored: StoredRefund, worked: StoredRefund): Promise<void> {
    if (isSameRefund(stored, worked)) return;
    const { db, businessId } = this;
    await writeRefund(db, worked);
    for (const sale of await findSale(db, { businessId, id: worked.refund.saleId })) {
      await stampSale(this.change, sale);
    }
    this.rollups.addRefund(stored, -1);
    this.rollups.addRefund(worked);
  }

  /** Marks the moves, from a moment on, that these products made at their starting cost. */
  async followStarts(productIds: readonly string[], from: Moment): Promise<void> {
    await this.catalog.load(productIds);
    for (const id of productIds.filter((each) => this.catalog.has(each, 'product'))) {
      if (!this.mayMoveFrom(id, from)) continue;
      if ((await this.before(id, from)).state.hasReceived) continue;
      await this.flushed();
      await this.marks.follow('start', id, justBefore(from));
    }
  }

  /** A made-ahead product that has no stock yet follows its ingredients, without moving them. */
  private async followAverage(productId: string, { createdAt, arrival }: Moment): Promise<void> {
    if (this.followed?.has(productId)) return;
    this.followed?.add(productId);
    const made = (await this.dependents.of([productId])).filter((id) => id !== productId);
    await this.followStarts(made, { createdAt, arrival: arrival + 1 });
  }
}
