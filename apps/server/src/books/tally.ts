import {
  DRAWER_ACCOUNT,
  familyOf,
  isContactKind,
  isListedAccount,
  postingsOf,
  TAKINGS_AMOUNTS,
  type Account,
  type DayTotal,
  type InShift,
  type LocalDate,
  type Moment,
  type PostedRecords,
  type PostedRecordType,
  type Posting,
  type Takings,
  type TakingsAmount,
} from '@cashier/core';
import { dayAt, dayStart } from '../business/time-zone';
import type { Span } from './paging';
import { Summed, type Sign } from './summed';
import type { PostingRow, TakingsRow } from './tables';

/** A record that gets posting rows of its own. */
export interface Listing {
  recordId: string;
  dueDate?: LocalDate | null;
  settles?: string;
}

export type MoneyChange = Moment & { account: Account; amount: number };

/** Which records' posting rows are wanted. */
export type Listed = 'all' | 'expenses';

type TotalKey = Omit<DayTotal, 'amount'>;
type TakingsKey = Pick<TakingsRow, 'day' | 'memberId' | 'method'>;
type PostingKey = Omit<PostingRow, 'businessId' | 'amount'>;

/** What some records add to the stored totals. A sign of -1 takes a record back out. */
export class Tally {
  readonly totals = new Summed<TotalKey, 'amount'>(['amount']);
  readonly takings = new Summed<TakingsKey, TakingsAmount>(TAKINGS_AMOUNTS);
  readonly postings = new Summed<PostingKey, 'amount'>(['amount']);
  readonly shiftCash = new Summed<{ id: string }, 'amount'>(['amount']);
  /** A count of the account that stands after one of these must be worked again. */
  readonly moneyChanges: MoneyChange[] = [];
  private latest = { at: NaN, day: '' };

  /** Postings outside `window` are left out. */
  constructor(
    readonly business: { id: string; timeZone: string },
    private readonly window?: Span,
    private readonly listed: Listed = 'all',
  ) {}

  /** Answers the record's postings. */
  post<Type extends PostedRecordType>(
    type: Type,
    record: PostedRecords[Type],
    standing: Moment & InShift,
    listing: Listing | null,
    sign: Sign,
  ): Posting[] {
    const postings = postingsOf(type, record);
    const { arrival, shiftId } = standing;
    const isListed = this.listed === 'all' || type === 'expense';
    for (const { topic, account, other, amount, day: partDay } of postings) {
      const createdAt = partDay ? dayStart(partDay, this.business.timeZone) : standing.createdAt;
      if (this.window && (createdAt < this.window.start || createdAt >= this.window.end)) continue;
      this.addTotal({ day: partDay ?? this.dayOf(createdAt), account, topic }, amount, sign);
      const family = familyOf(account);
      if (family === 'money')
        this.moneyChanges.push({ account, createdAt, arrival, amount: sign * amount });
      if (shiftId && account === DRAWER_ACCOUNT)
        this.shiftCash.add(shiftId, { id: shiftId }, { amount }, sign);
      if (!listing || !isListed || !isListedAccount(account)) continue;
      const { recordId, settles = '' } = listing;
      const terms = { dueDate: (isContactKind(family) && listing.dueDate) || '', settles };
      this.addPosting(
        { createdAt, arrival, recordId, type, account, topic, other, ...terms },
        amount,
        sign,
      );
    }
    return postings;
  }

  take(
    { createdAt, memberId }: { createdAt: number; memberId: string },
    all: Takings[],
    sign: Sign,
  ): void {
    const day = this.dayOf(createdAt);
    for (const takings of all)
      this.addTakings({ day, memberId, method: takings.method }, takings, sign);
  }

  addTotal(key: TotalKey, amount: number | bigint, sign: Sign): void {
    this.totals.add(`${key.day} ${key.topic} ${key.account}`, key, { amount }, sign);
  }

  addTakings(key: TakingsKey, amounts: Record<TakingsAmount, number | bigint>, sign: Sign): void {
    this.takings.add(key.day + key.memberId + key.method, key, amounts, sign);
  }

  addPosting(key: PostingKey, amount: number, sign: Sign): void {
    const { createdAt, arrival, recordId, account, topic, other, dueDate, settles } = key;
    const text = [createdAt, arrival, recordId, topic, dueDate, settles, account, other].join('\0');
    this.postings.add(text, key, { amount }, sign);
  }

  /** Asking the time zone is slow, and a sale and all its moves share one time. */
  dayOf(at: number): LocalDate {
    if (at !== this.latest.at) this.latest = { at, day: dayAt(at, this.business.timeZone) };
    return this.latest.day;
  }
}
