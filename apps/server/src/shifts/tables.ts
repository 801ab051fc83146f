import type { Money } from '@cashier/core';
import type { SplitAmount } from '../db/exact-sums';

export interface ShiftRow {
  businessId: string;
  id: string;
  /** When it opened. */
  createdAt: number;
  arrival: number;
  memberId: string;
  deviceId: string | null;
  float: Money;
  firstFloat: Money;
  /** In JSON. The next three follow from them. */
  counts: string;
  closedAt: number | null;
  closeArrival: number;
  counted: Money | null;
  /** The float and the shift's row in `shiftCash`. */
  expected: Money;
  changeSeq: number;
}

export interface ShiftTables {
  shifts: ShiftRow;
  /** The postings to cash of the records that name a shift, which may itself not have arrived. */
  shiftCash: SplitAmount & { businessId: string; id: string };
}
