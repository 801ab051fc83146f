import type { Db } from '../db/database';
import { openDays } from '../item-totals/store';
import { utcDayStart } from '../item-totals/utc-spans';
import type { StoredRefund } from '../refunds/tables';
import type { SaleRow } from '../sales/tables';
import type { StockMoveRow } from '../stock/tables';
import { postMove, postRefund, postSale } from './post-rows';
import type { Sign } from './summed';
import { Tally } from './tally';
import { writeTally } from './write-tally';

/** Gathers what sales and stock do to the totals. A sign of -1 takes a record back out. */
export class Rollups {
  private readonly tally: Tally;
  private readonly itemDays = new Set<number>();

  constructor({ businessId }: { businessId: string }, timeZone: string) {
    this.tally = new Tally({ id: businessId, timeZone });
  }

  addSale(sale: SaleRow, sign: Sign = 1): void {
    postSale(this.tally, sale, sign);
    this.itemDays.add(utcDayStart(sale.createdAt));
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
    await openDays(db, this.tally.business.id, this.itemDays);
  }
}
