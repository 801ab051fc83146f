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

/** What an item sold for until an edit, or under the business's id, its tax and service. As JSON. */
export interface PastPriceRow {
  businessId: string;
  ofId: string;
  until: number;
  prices: string;
}

export interface CheckTables {
  pastPrices: PastPriceRow;
  checks: CheckRow;
  checkMarks: CheckMarkRow;
}
