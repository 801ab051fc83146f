import type { Account, DayTotal, LocalDate, Money, Takings } from '@cashier/core';
import type { CatalogTables } from '../catalog/tables';
import type { ExpenseTables } from '../expenses/tables';
import type { SaleTables } from '../sales/tables';
import type { StockTables } from '../stock/tables';

export interface BooksRow {
  businessId: string;
  /** Numbers records as they arrive, to order those that share a time. */
  arrivals: number;
  /** When the latest catalogue edit came into force. */
  lastEditAt: number;
  /** The sum of every amount that counts, without its sign: no figure can be larger. */
  volume: number;
  voidedVolume: number;
}

/** `qty` is in millionths. */
export type ItemAmounts = Record<'qty' | 'sales' | 'cogs', number>;

/**
 * All that an item had sold by the end of a day on which it was rung up. Any period is then one
 * row less another, however long it is.
 */
export interface ItemTotalRow extends ItemAmounts {
  businessId: string;
  itemId: string;
  day: LocalDate;
}

export type DayTotalRow = DayTotal & { businessId: string };
export type TakingsRow = Takings & { businessId: string; day: LocalDate; memberId: string };

/** The sum of an account's day totals. Its balance on a date is this, less the days since. */
export interface BalanceRow {
  businessId: string;
  account: Account;
  amount: Money;
}

export interface BookTables extends CatalogTables, StockTables, SaleTables, ExpenseTables {
  books: BooksRow;
  takings: TakingsRow;
  dayTotals: DayTotalRow;
  balances: BalanceRow;
  itemTotals: ItemTotalRow;
  /** Marks the books whose derived figures must be worked again from the records. */
  staleBooks: { businessId: string };
}
