import { fromMicros, type LocalDate } from '@cashier/core';
import { dayAt } from '../business/time-zone';
import type { Db } from '../db/database';
import type { ExpenseRow } from '../expenses/tables';
import type { SaleLineRow, SaleRow } from '../sales/tables';
import type { StockMoveRow } from '../stock/tables';
import { addVolume } from './counters';
import { addAmounts, addToItemTotals, NOTHING_SOLD } from './item-totals';
import { postedExpense, postedSale } from './posted-records';
import type { BooksRow, ItemAmounts } from './tables';
import { Tally, type Sign } from './tally';

/** Gathers what a change does to the totals. A sign of -1 takes a record back out. */
export class Rollups {
  private readonly tally: Tally;
  private readonly itemsByDay = new Map<LocalDate, Map<string, ItemAmounts>>();
  private latest = { at: NaN, day: '' };

  constructor(
    private readonly counters: BooksRow,
    private readonly timeZone: string,
  ) {
    this.tally = new Tally(counters.businessId);
  }

  addSale(sale: SaleRow, lines: readonly SaleLineRow[], sign: Sign = 1): void {
    addVolume(
      this.counters,
      'volume',
      sign * (sale.subtotal + sale.service + sale.tax + sale.cogs),
    );
    const day = this.dayOf(sale.createdAt);
    this.tally.postSale(day, sale.memberId, postedSale(sale), sign);

    const items = this.itemsByDay.get(day) ?? new Map<string, ItemAmounts>();
    this.itemsByDay.set(day, items);
    for (const line of lines) {
      const { itemId, sales, lineCost: cogs } = line;
      const qty = line.stockQty ?? line.qty;
      const sold = addAmounts(items.get(itemId) ?? NOTHING_SOLD, { qty, sales, cogs }, sign);
      fromMicros(sold.qty); // refuses a quantity that a report could not show
      items.set(itemId, sold);
    }
  }

  /** `sale` is as it stood before the void. */
  voidSale(sale: SaleRow, lines: readonly SaleLineRow[]): void {
    this.addSale(sale, lines, -1);
    addVolume(this.counters, 'voidedVolume', sale.total);
    const voided = { ...postedSale(sale), isVoided: true };
    this.tally.postSale(this.dayOf(sale.createdAt), sale.memberId, voided);
  }

  addMove(move: StockMoveRow, sign: Sign = 1): void {
    const { bookedValue, difference } = move;
    addVolume(this.counters, 'volume', sign * (Math.abs(bookedValue) + Math.abs(difference)));
    this.tally.post(this.dayOf(move.createdAt), 'stockMove', move, sign);
  }

  addExpense(expense: ExpenseRow, sign: Sign = 1): void {
    if (expense.deleted === 0) addVolume(this.counters, 'volume', sign * expense.amount);
    this.tally.post(expense.date, 'expense', postedExpense(expense), sign);
  }

  async write(db: Db): Promise<void> {
    await this.tally.write(db);
    for (const [day, sold] of this.itemsByDay) {
      await addToItemTotals(db, this.counters.businessId, day, sold);
    }
  }

  /** Asking the time zone is slow, and a sale and all its moves share one time. */
  private dayOf(at: number): LocalDate {
    if (at !== this.latest.at) this.latest = { at, day: dayAt(at, this.timeZone) };
    return this.latest.day;
  }
}
