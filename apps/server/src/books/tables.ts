import type { LocalDate, StockFlow, Takings } from '@cashier/core';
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

export type TakingsRow = Takings & { businessId: string };
export type StockFlowRow = StockFlow & { businessId: string };

export interface BookTables extends CatalogTables, StockTables, SaleTables, ExpenseTables {
  books: BooksRow;
  takings: TakingsRow;
  stockFlows: StockFlowRow;
  itemTotals: ItemTotalRow;
}
