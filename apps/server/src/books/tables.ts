import type {
  Account,
  DayTotal,
  LocalDate,
  Money,
  PostedRecordType,
  Takings,
  Topic,
} from '@cashier/core';
import type { CatalogTables } from '../catalog/tables';
import type { SplitAmount } from '../db/exact-sums';
import type { Flag } from '../db/values';
import type { ExpenseTables } from '../expenses/tables';
import type { LedgerTables } from '../ledger/tables';
import type { RefundTables } from '../refunds/tables';
import type { ItemTotalTables } from '../item-totals/tables';
import type { MoneyTables } from '../money/tables';
import type { SaleTables } from '../sales/tables';
import type { ShiftTables } from '../shifts/tables';
import type { StockTables } from '../stock/tables';

export interface BooksRow {
  businessId: string;
  /** Numbers records as they arrive, to order those that share a time. */
  arrivals: number;
  /** When the latest catalogue edit came into force. */
  lastEditAt: number;
  /** While the worker has marked records to work: the time of the earliest that it has had. */
  reworkFrom: number | null;
  /** When the latest of them was marked. */
  reworkTo: number;
}

export type DayTotalRow = Omit<DayTotal, 'amount'> & SplitAmount & { businessId: string };
export type TakingsRow = Takings & { businessId: string; day: LocalDate; memberId: string };

/** The sum of an account's day totals. Its balance on a date is this, less the days since. */
export interface BalanceRow extends SplitAmount {
  businessId: string;
  account: Account;
}

/** One record's postings to a listed account. All but `type` and `amount` is the key. */
export interface PostingRow {
  businessId: string;
  createdAt: number;
  arrival: number;
  recordId: string;
  type: PostedRecordType;
  account: Account;
  topic: Topic;
  other: Account;
  /** Empty unless the account is a contact's. */
  dueDate: LocalDate;
  /** A refund's sale; else empty. */
  settles: string;
  amount: Money;
}

/** Marks the books whose totals are being counted again, and says how far that is. */
export interface StaleBooksRow {
  businessId: string;
  /** The change that asked for it. */
  markedIn: number;
  /** Only the time zone has changed, which moves no posting rows but those of expenses. */
  isZoneOnly: Flag;
  refiledTo: LocalDate | null;
  /** After the last day, what falls due is worked again, in order of account. */
  duesTo: Account | null;
}

export interface BookTables
  extends
    CatalogTables,
    StockTables,
    SaleTables,
    ExpenseTables,
    MoneyTables,
    ShiftTables,
    ItemTotalTables,
    LedgerTables,
    RefundTables {
  books: BooksRow;
  takings: TakingsRow;
  dayTotals: DayTotalRow;
  balances: BalanceRow;
  postings: PostingRow;
  staleBooks: StaleBooksRow;
}
