import { randomUUID } from 'node:crypto';
import {
  createCosting,
  LIMITS,
  NO_MONEY,
  RuleError,
  type Costing,
  type Money,
} from '@cashier/core';
import { withDependents } from '../catalog/recipe-uses';
import { CatalogTimeline } from '../catalog/timeline';
import { insertMoves, writeLevels } from '../stock/move-store';
import { ProductLedger } from '../stock/product-ledger';
import type { MoveFacts, StockLevelRow, StockMoveRow } from '../stock/tables';
import type { Push } from '../changes/push-context';
import { END_OF_TIME, loadCounters, saveCounters } from './counters';
import { Rollups } from './rollups';
import type { BooksRow } from './tables';

export type NewMove = Pick<MoveFacts, 'type' | 'refId'> & Partial<MoveFacts>;

export function checkAmount(amount: Money, field?: string): Money {
  if (Math.abs(amount) > LIMITS.amount) throw new RuleError('amount_too_large', field);
  return amount;
}

/**
 * One pass over the books, forward in time. Records are added to it in memory; closing it writes
 * the moves, the stock levels and the rollups together.
 */
export class LedgerPass {
  readonly catalog: CatalogTimeline;
  readonly rollups: Rollups;
  /** The products whose catalogue entry this pass changed. */
  readonly edited = new Set<string>();

  private readonly ledgers = new Map<string, ProductLedger>();
  private readonly moves: StockMoveRow[] = [];

  constructor(
    readonly push: Push,
    readonly counters: BooksRow,
    earliest: number,
  ) {
    this.catalog = new CatalogTimeline(push.db, push.business.id, earliest);
    this.rollups = new Rollups(counters, push.business.timeZone);
  }

  nextArrival(): number {
    return ++this.counters.arrivals;
  }

  ledgerOf(productId: string): ProductLedger {
    let ledger = this.ledgers.get(productId);
    if (!ledger) {
      ledger = new ProductLedger(this.push.db, this.rollups, this.catalog.levelOf(productId));
      this.ledgers.set(productId, ledger);
    }
    return ledger;
  }

  /** Brings these loaded items and their parts to a time, and answers their costs at it. */
  async costingAt(at: number, itemIds: Iterable<string>, catalogAt = at): Promise<Costing> {
    for (const id of this.catalog.productsUnder(itemIds, catalogAt)) {
      await this.ledgerOf(id).advanceTo(at);
    }
    return this.costing(catalogAt, (ledger) => ledger.state);
  }

  addMove(productId: string, at: number, move: NewMove): void {
    const added = this.ledgerOf(productId).add({
      businessId: this.push.business.id,
      createdAt: at,
      arrival: this.nextArrival(),
      id: move.id ?? randomUUID(),
      productId,
      type: move.type,
      refId: move.refId,
      memberId: this.push.member.id,
      reason: move.reason ?? null,
      qty: move.qty ?? 0,
      countedQty: move.countedQty ?? null,
      unitCost: move.unitCost ?? null,
      totalCost: move.totalCost ?? null,
      startingCost: move.startingCost ?? NO_MONEY,
      extraCost: move.extraCost ?? NO_MONEY,
      cancelled: 0,
    });
    checkAmount(added.bookedValue, 'qty');
    this.moves.push(added);
  }

  /** Counts a product that is no longer tracked to zero, after the last of its moves. */
  async countToZero(productId: string, earliest: number): Promise<void> {
    const ledger = this.ledgerOf(productId);
    await ledger.finish();
    const id = randomUUID();
    const at = Math.max(earliest, ledger.lastMoveAt ?? earliest);
    const startingCost = ledger.state.avgCost;
    this.addMove(productId, at, { id, refId: id, type: 'adjust', countedQty: 0, startingCost });
  }

  async close(): Promise<void> {
    const { db } = this.push;
    for (const [productId, ledger] of this.ledgers) {
      if (!ledger.isChanged) continue;
      await ledger.finish();
      // A late or cancelled move can leave stock on a product that no screen can count any more.
      if (ledger.state.qty !== 0 && !this.catalog.productAt(productId).trackStock) {
        await this.countToZero(productId, this.catalog.costedFrom(productId));
      }
    }
    await insertMoves(db, this.moves);
    await writeLevels(db, await this.changedLevels());
    await this.rollups.write(db);
    await saveCounters(db, this.counters);
  }

  private costing(
    catalogAt: number,
    stockOf: (ledger: ProductLedger) => { avgCost: Money; hasReceived: boolean | number },
  ): Costing {
    return createCosting((id) => {
      const { trackStock, recipe, purchaseCost, extraCostPerUnit } = this.catalog.productAt(
        id,
        catalogAt,
      );
      const { avgCost, hasReceived } = stockOf(this.ledgerOf(id));
      const receivedAverage = hasReceived ? avgCost : null;
      return { trackStock, recipe, purchaseCost, extraCostPerUnit, receivedAverage };
    });
  }

  /** The levels that moved, and those of every product whose cost follows from one of them. */
  private async changedLevels(): Promise<StockLevelRow[]> {
    const { db, business, changeSeq } = this.push;
    const levels = new Map<string, StockLevelRow>();
    const recosted = [...this.edited];
    for (const [id, ledger] of this.ledgers) {
      if (!ledger.isChanged) continue;
      const { stored } = ledger;
      const level = ledger.level();
      levels.set(id, { ...level, changeSeq });
      const isSameCost = level.hasReceived ? level.avgCost === stored.avgCost : true;
      if (!isSameCost || level.hasReceived !== stored.hasReceived) recosted.push(id);
    }

    const affected = await withDependents(db, business.id, recosted);
    await this.catalog.load(affected);
    const costing = this.costing(END_OF_TIME, (ledger) => ledger.level());
    for (const id of affected) {
      // Refused here, a cost that is too large can never stop a sale or a pull.
      checkAmount(costing.productionCost(id));
      const shownCost = checkAmount(costing.averageCost(id));
      const level = this.ledgerOf(id).level();
      if (shownCost !== level.shownCost || this.edited.has(id)) {
        levels.set(id, { ...level, shownCost, changeSeq });
      }
    }
    return [...levels.values()];
  }
}

/** Runs `work` on a pass that reaches back to `earliest`, and writes what it changed. */
export async function workLedgers(
  push: Push,
  earliest: number,
  work: (pass: LedgerPass) => Promise<void>,
): Promise<void> {
  const pass = new LedgerPass(push, await loadCounters(push.db, push.business.id), earliest);
  await work(pass);
  await pass.close();
}
