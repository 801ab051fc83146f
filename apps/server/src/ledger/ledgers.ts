import type { Moment, StockState } from '@cashier/core';
import type { Dependents } from '../catalog/dependents';
import type { CatalogTimeline } from '../catalog/timeline';
import type { Db } from '../db/database';
import type { StoredRefund } from '../refunds/tables';
import type { StoredSale } from '../sales/tables';
import type { StockMoveRow } from '../stock/tables';

/** A product's ledger just before some moment. */
export interface Standing {
  state: StockState;
  /** Null where no move comes before. */
  lastMove: Moment | null;
}

/** A move as it is stored and as it has now been worked. It may be new, or gone. */
export type MoveChange =
  { stored?: StockMoveRow; worked: StockMoveRow } | { stored: StockMoveRow; worked?: undefined };

/**
 * What a record is worked against. A pass stores the results and follows them up; the check of
 * the books only compares them with what is stored.
 */
export interface Ledgers {
  readonly db: Db;
  readonly businessId: string;
  readonly catalog: CatalogTimeline;
  readonly dependents: Dependents;
  before(productId: string, at: Moment): Promise<Standing>;
  /** False only where it is known that no move of the product stands at or after that time. */
  mayMoveFrom(productId: string, at: Moment): boolean;
  putMove(change: MoveChange): Promise<void>;
  putSale(stored: StoredSale, worked: StoredSale): Promise<void>;
  putRefund(stored: StoredRefund, worked: StoredRefund): Promise<void>;
}

/** Whether working a row again has left each of its columns as it was. */
export function isUnchanged<Row extends object>(stored: Row, worked: Row): boolean {
  for (const column in worked) if (worked[column] !== stored[column]) return false;
  return true;
}

export function areUnchanged<Row extends object>(
  stored: readonly Row[],
  worked: readonly Row[],
): boolean {
  return worked.every((row, index) => isUnchanged(stored[index] ?? row, row));
}
