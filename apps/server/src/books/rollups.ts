import type { LocalDate } from '@cashier/core';
import type { Db } from '../db/database';
import type { StoredRefund } from '../refunds/tables';
import type { SaleLineRow, SaleRow } from '../sales/tables';
import type { StockMoveRow } from '../stock/tables';
import { addAmounts, addToItemTotals, NOTHING_SOLD } from './item-totals';
import { postMove, postRefund, postSale } from './post-rows';
import type { Sign } from './summed';
import type { ItemAmounts } from './tables';
import { Tally } from './tally';
import { writeTally } from './write-tally';

/** Gathers what sales and stock do to the totals. A sign of -1 takes a record back out. */
export class Rollups {
  private readonly tally: Tally;
  private readonly itemsByDay = new Map<LocalDate, Map<string, ItemAmounts>>();

  constructor({ businessId }: { businessId: string }, timeZone: string) {
    this.tally = new Tally({ id: businessId, timeZone });
  }

  addSale(sale: SaleRow, lines: readonly SaleLineRow[], sign: Sign = 1): void {
    postSale(this.tally, sale, sign);
    for (const { itemId, qty, stockQty, sales, lineCost, costCorrection } of lines) {
      const cogs = lineCost + costCorrection;
      this.addSold(sale.createdAt, itemId, { qty: stockQty ?? qty, sales, cogs }, sign);
    }
  }

  /** `sale` is as it stood before the void. */
  voidSale(sale: SaleRow, lines: readonly SaleLineRow[]): void {
    this.addSale(sale, lines, -1);
    postSale(this.tally, { ...sale, voidedAt: sale.createdAt }, 1);
  }

  addRefund({ refund, lines }: StoredRefund, sign: Sign = 1): void {
    postRefund(this.tally, refund, sign);
    for (const { itemId, stockQty: qty, sales, cost } of refund.cancelled ? [] : lines) {
      this.addSold(refund.createdAt, itemId, { qty, sales, cogs: cost }, -sign as Sign);
    }
  }

  addMove(move: StockMoveRow, sign: Sign = 1): void {
    postMove(this.tally, move, sign);
  }

  async write(db: Db): Promise<void> {
    await writeTally(db, this.tally);
    for (const [day, sold] of this.itemsByDay) {
      await addToItemTotals(db, this.tally.business.id, day, sold);
    }
  }

  private addSold(
    at: number,
    itemId: string,
    sold: Record<keyof ItemAmounts, number>,
    sign: Sign,
  ): void {
    const day = this.tally.dayOf(at);
    const items = this.itemsByDay.get(day) ?? new Map<string, ItemAmounts>();
    this.itemsByDay.set(day, items);
    items.set(itemId, addAmounts(items.get(itemId) ?? NOTHING_SOLD, sold, sign));
  }
}
