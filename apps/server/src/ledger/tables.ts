import type { Moment } from '@cashier/core';

/**
 * Why a record is to be worked again, and what comes after it.
 * - `record`: its own facts have changed.
 * - `ledger`: the product's move before it has changed.
 * - `start`: so has the product's starting cost; its moves follow until it has received stock.
 * - `moves`: all the product's later moves follow.
 * - `item`: the item's makeup has changed; all its later sales and moves follow.
 * - `all`: every later record follows.
 */
export type MarkScope = 'record' | 'ledger' | 'start' | 'moves' | 'item' | 'all';

/** A record that is waiting to be worked again. The books are right up to the earliest. */
export interface MarkRow extends Moment {
  businessId: string;
  scope: MarkScope;
  /** Empty for `record` and `all`. */
  itemId: string;
}

export interface LedgerTables {
  reworkMarks: MarkRow;
}
