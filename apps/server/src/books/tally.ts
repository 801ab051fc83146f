import {
  postingsOf,
  takingsOf,
  type LocalDate,
  type PostedRecords,
  type PostedRecordType,
  type PostedSale,
} from '@cashier/core';
import type { Db } from '../db/database';
import { insertOrAdd } from '../db/upsert';
import type { BalanceRow, DayTotalRow, TakingsRow } from './tables';

export type Sign = 1 | -1;

export const TAKINGS_AMOUNTS = [
  'count',
  'sales',
  'discounts',
  'collected',
  'voidedCount',
  'voidedAmount',
] as const;

const addDayTotals = insertOrAdd('dayTotals', ['day', 'account', 'topic'], ['amount']);
const addBalances = insertOrAdd('balances', ['account'], ['amount']);
const addTakings = insertOrAdd('takings', ['day', 'memberId', 'method'], TAKINGS_AMOUNTS);

type Sums<Amount extends string> = Record<Amount, number>;

/** Rows that are added up by a key. */
class Summed<Row extends Sums<Amount>, Amount extends string> {
  private readonly byKey = new Map<string, Row>();

  constructor(private readonly amounts: readonly Amount[]) {}

  /** Keeps `row`, and changes it. */
  add(key: string, row: Row, sign: Sign): void {
    const known: Sums<Amount> | undefined = this.byKey.get(key);
    const sums: Sums<Amount> = known ?? row;
    for (const name of this.amounts) sums[name] = (known?.[name] ?? 0) + sign * row[name];
    if (!known) this.byKey.set(key, row);
  }

  /** Those that are not all zero. */
  rows(): Row[] {
    return [...this.byKey.values()].filter((row) => this.amounts.some((name) => row[name] !== 0));
  }
}

/** Records' postings and takings, added up by day. A sign of -1 takes a record back out. */
export class Tally {
  private readonly totals = new Summed<DayTotalRow, 'amount'>(['amount']);
  private readonly taken = new Summed<TakingsRow, (typeof TAKINGS_AMOUNTS)[number]>(
    TAKINGS_AMOUNTS,
  );

  constructor(private readonly businessId: string) {}

  get dayTotals(): DayTotalRow[] {
    return this.totals.rows();
  }

  get takings(): TakingsRow[] {
    return this.taken.rows();
  }

  post<Type extends PostedRecordType>(
    day: LocalDate,
    type: Type,
    record: PostedRecords[Type],
    sign: Sign = 1,
  ): void {
    const { businessId } = this;
    for (const { topic, account, amount } of postingsOf(type, record)) {
      this.addTotal({ businessId, day, account, topic, amount }, sign);
    }
  }

  postSale(day: LocalDate, memberId: string, sale: PostedSale, sign: Sign = 1, count = 1): void {
    this.post(day, 'sale', sale, sign);
    for (const takings of takingsOf(sale, count)) {
      this.addTakings({ businessId: this.businessId, day, memberId, ...takings }, sign);
    }
  }

  addTotal(row: DayTotalRow, sign: Sign): void {
    this.totals.add(`${row.day} ${row.topic} ${row.account}`, row, sign);
  }

  addTakings(row: TakingsRow, sign: Sign): void {
    this.taken.add(row.day + row.memberId + row.method, row, sign);
  }

  /** Adds it all to the stored totals, and to each account's balance. */
  async write(db: Db): Promise<void> {
    const { businessId, dayTotals } = this;
    const balances = new Summed<BalanceRow, 'amount'>(['amount']);
    for (const { account, amount } of dayTotals) {
      balances.add(account, { businessId, account, amount }, 1);
    }
    await addDayTotals(db, dayTotals);
    await addBalances(db, balances.rows());
    await addTakings(db, this.takings);
  }
}
