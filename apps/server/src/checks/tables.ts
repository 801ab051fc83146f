import type { CheckKind, CheckMark } from '@cashier/core';

/** An entry that was raised when its record arrived. `facts` is its kind's, as JSON. */
export interface CheckRow {
  businessId: string;
  kind: CheckKind;
  key: string;
  at: number;
  facts: string;
}

/** Kept apart from its entry, which may be worked out on reading, or arrive after it. */
export interface CheckMarkRow {
  businessId: string;
  checkId: string;
  mark: CheckMark;
  memberId: string;
  markedAt: number;
}

export interface CheckTables {
  checks: CheckRow;
  checkMarks: CheckMarkRow;
}
