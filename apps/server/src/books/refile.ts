import { shiftDate, type Business, type LocalDate } from '@cashier/core';
import { differenceInCalendarDays } from 'date-fns';
import { findBusiness, toBusiness } from '../business/records';
import type { Change } from '../changes/change-counter';
import type { Database, Db } from '../db/database';
import { prepared } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';
import type { Flag } from '../db/values';
import { debtAccountsAfter, reworkDues } from '../money/dues';
import { settleCounts } from '../money/settle-counts';
import { nextBookedDay } from './booked-days';
import { findMoneyCounts, scopeOf } from './recount';
import { readLacking } from './stored-totals';
import type { StaleBooksRow } from './tables';
import type { Tally } from './tally';
import { writeTotals } from './write-totals';

const DAYS_AT_A_TIME = 4;
const DEBTS_AT_A_TIME = 100;

type HasTime = () => Promise<boolean>;

/** What the totals of the days after `from.refiledTo` lack. Without any, the days are done. */
export interface Recount {
  from: StaleBooksRow;
  days: { day: LocalDate; lacking: () => Tally }[];
}

const findStale = prepared((db, p: { businessId: string }) =>
  db.selectFrom('staleBooks').selectAll().where('businessId', '=', p.businessId),
);

const PROGRESS = ['markedIn', 'refiledTo', 'duesTo'] as const;
const writeStale = insertOrReplace('staleBooks', [], [...PROGRESS, 'isZoneOnly']);
/** A whole recount that is under way stays one. */
const writeProgress = insertOrReplace('staleBooks', [], PROGRESS);

function startOf({ business, changeSeq }: Change, isZoneOnly: Flag): StaleBooksRow {
  const businessId = business.id;
  return { businessId, markedIn: changeSeq, isZoneOnly, refiledTo: null, duesTo: null };
}

/** Has all totals and posting rows counted again from the records. */
export function recountBooks(db: Db, change: Change): Promise<void> {
  return writeStale(db, [startOf(change, 0)]);
}

/** Has the totals follow the days of the business's new time zone. */
export function refileBooks(push: Change & { db: Db }): Promise<void> {
  return writeProgress(push.db, [startOf(push, 1)]);
}

/**
 * Counts the next days of a refile, or those `after` a later one, in a snapshot that holds up no
 * sale. What they lack stays true, since a later write changes a day's records and totals alike.
 */
export async function recountSome(
  db: Db,
  businessId: string,
  after?: LocalDate,
): Promise<Recount | undefined> {
  const [[stale], row] = await Promise.all([
    findStale(db, { businessId }),
    findBusiness(db, businessId),
  ]);
  if (!stale || !row) return undefined;
  const from = { ...stale, refiledTo: after ?? stale.refiledTo };
  const business = toBusiness(row);
  const first = await nextBookedDay(db, business, from.refiledTo);
  const rowsOf = from.isZoneOnly ? 'expenses' : 'all';
  const days = first ? Array.from({ length: DAYS_AT_A_TIME }, (_, n) => shiftDate(first, n)) : [];
  const count = async (day: LocalDate) => ({
    day,
    lacking: await readLacking(db, business, day, rowsOf),
  });
  return { from, days: await Promise.all(days.map(count)) };
}

/** The part of a recount that is still to be stored, unless the refile has left it behind. */
function restOf(recount: Recount | undefined, stale: StaleBooksRow): Recount | undefined {
  if (recount?.from.markedIn !== stale.markedIn) return undefined;
  const { from, days } = recount;
  if (from.refiledTo === stale.refiledTo) return { from: stale, days };
  const done = days.findIndex(({ day }) => day === stale.refiledTo) + 1;
  return done > 0 && done < days.length ? { from: stale, days: days.slice(done) } : undefined;
}

/** Counts a business's days ahead of the slices that store them. */
export class Recounter {
  private current: Recount | undefined;
  private following: Promise<Recount | undefined> | undefined;

  constructor(
    private readonly database: Database,
    private readonly businessId: string,
  ) {}

  /** What the next slice of a refile is to store, if one is under way. */
  async next(): Promise<Recount | undefined> {
    const [stale] = await findStale(this.database.db, { businessId: this.businessId });
    const rest = stale && restOf(this.current, stale);
    if (!stale || rest) return rest;
    this.current = restOf(await this.following, stale) ?? (await this.count());
    const last = this.current?.days.at(-1);
    // If it fails, so will the count that takes its place.
    this.following = last && this.count(last.day).catch(() => undefined);
    return this.current;
  }

  private count(after?: LocalDate): Promise<Recount | undefined> {
    return this.database.readAside((db) => recountSome(db, this.businessId, after));
  }
}

/** A record that moves to another day leaves its contact's balance wrong until both are done. */
async function reworkSomeDues(db: Db, stale: StaleBooksRow, hasTime: HasTime): Promise<void> {
  const { businessId } = stale;
  let { duesTo } = stale;
  const accounts = await debtAccountsAfter(db, businessId, duesTo, DEBTS_AT_A_TIME);
  for (const account of accounts) {
    if (!(await hasTime())) break;
    await reworkDues(db, businessId, [(duesTo = account)]);
  }
  if (accounts.length > 0) await writeProgress(db, [{ ...stale, duesTo }]);
  else await db.deleteFrom('staleBooks').where('businessId', '=', businessId).execute();
}

/** The next step of a refile, unless it has gone on or begun again since the recount. */
export async function refileSome(
  db: Db,
  business: Business,
  recount: Recount,
  hasTime: HasTime,
): Promise<void> {
  const [stale] = await findStale(db, recount.from);
  const days = stale && restOf(recount, stale)?.days;
  if (!days) return;
  if (days.length === 0) return reworkSomeDues(db, stale, hasTime);
  let { refiledTo } = stale;
  for (const { day, lacking } of days) {
    if (!(await hasTime())) break;
    await writeTotals(db, lacking());
    await settleCounts(db, business, await findMoneyCounts(db, scopeOf(business, day)));
    refiledTo = day;
  }
  await writeProgress(db, [{ ...stale, refiledTo }]);
}

/** From 0 to 1, or undefined if no refile is under way. */
export async function refileProgress(db: Db, businessId: string): Promise<number | undefined> {
  const [stale] = await findStale(db, { businessId });
  if (!stale?.refiledTo) return stale && 0;
  const days = db.selectFrom('dayTotals').select('day').where('businessId', '=', businessId);
  const first = await days.orderBy('day').limit(1).executeTakeFirst();
  const last = await days.orderBy('day', 'desc').limit(1).executeTakeFirst();
  if (!first || !last) return 0;
  const done = differenceInCalendarDays(stale.refiledTo, first.day);
  return Math.max(done, 0) / Math.max(differenceInCalendarDays(last.day, first.day), done, 1);
}
