import type { Db } from '../db/database';
import { noteCorrections, noteOf } from '../item-totals/corrections';
import { openDays } from '../item-totals/store';
import { utcDayStart } from '../business/time-zone';
import type { StoredRefund } from '../refunds/tables';
import type { SaleRow, StoredSale } from '../sales/tables';
import type { StockMoveRow } from '../stock/tables';
import { postMove, postRefund, postSale, postSaleCorrection } from './post-rows';
import type { Sign } from './summed';
import { Tally } from './tally';
import { writeTally } from './write-tally';

/** Gathers what sales and stock do to the totals. A sign of -1 takes a record back out. */
export class Rollups {
  private readonly tally: Tally;
  private readonly itemDays = new Set<number>();
  private readonly itemNotes = new Map<number, string>();

  constructor({ businessId }: { businessId: string }, timeZone: string) {
    this.tally = new Tally({ id: businessId, timeZone });
  }

  addSale(sale: SaleRow, sign: Sign = 1): void {
    postSale(this.tally, sale, sign);
    this.itemDays.add(utcDayStart(sale.createdAt));
  }

  /** For a sale of which only the cost has changed. */
  correctSale(stored: StoredSale, { sale, lines }: StoredSale): void {
    postSaleCorrection(this.tally, stored.sale, sale);
    const day = utcDayStart(sale.createdAt);
    const notes = lines.map((line, index) => noteOf(stored.lines[index] ?? line, line));
    if (notes.includes(null)) this.itemDays.add(day);
    else if (notes.some(Boolean))
      this.itemNotes.set(day, (this.itemNotes.get(day) ?? '') + notes.join(''));
  }

  /** `sale` is as it stood before the void. */
  voidSale(sale: SaleRow): void {
    this.addSale(sale, -1);
    this.addSale({ ...sale, voidedAt: sale.createdAt });
  }

  addRefund({ refund }: StoredRefund, sign: Sign = 1): void {
    postRefund(this.tally, refund, sign);
    this.itemDays.add(utcDayStart(refund.createdAt));
  }

  addMove(move: StockMoveRow, sign: Sign = 1): void {
    postMove(this.tally, move, sign);
  }

  async write(db: Db): Promise<void> {
    await writeTally(db, this.tally);
    await noteCorrections(db, this.tally.business.id, this.itemNotes);
    await openDays(db, this.tally.business.id, this.itemDays);
  }
}
