import { isDeepStrictEqual } from 'node:util';
import type { Business, LocalDate } from '@cashier/core';
import { differenceInCalendarDays } from 'date-fns';
import { findBusiness, toBusiness } from '../business/records';
import type { Change } from '../changes/change-counter';
import type { Db } from '../db/database';
import { TURN_MS } from '../db/giving-way';
import { prepared } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';
import type { Flag } from '../db/values';
import { debtAccountsAfter, reworkDues } from '../money/dues';
import { settleCounts } from '../money/settle-counts';
import { nextBookedDay } from './booked-days';
import { findMoneyCounts, scopeOf } from './recount';
import { lackingOn } from './stored-totals';
import type { StaleBooksRow } from './tables';
import type { Tally } from './tally';
import { writeTotals } from './write-totals';

const DEBTS_AT_A_TIME = 100;

type HasTime = () => Promise<boolean>;

/** What the totals of the next days lack. */
export interface Recount {
  from: StaleBooksRow;
  days: { day: LocalDate; lacking: Tally }[];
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
 * Counts the next day of a refile, or several quiet ones, in a snapshot that holds up no sale.
 * What they lack stays true, since a later write changes a day's records and totals alike.
 */
export async function recountSome(db: Db, businessId: string): Promise<Recount | undefined> {
  const [from] = await findStale(db, { businessId });
  const row = from && (await findBusiness(db, businessId));
  if (!from || !row) return undefined;
  const business = toBusiness(row);
  const days: Recount['days'] = [];
  const rowsOf = from.isZoneOnly ? 'expenses' : 'all';
  const end = performance.now() + TURN_MS;
  let day = from.refiledTo;
  while ((day = await nextBookedDay(db, business, day))) {
    days.push({ day, lacking: await lackingOn(db, business, day, rowsOf) });
    if (performance.now() >= end) break;
  }
  return { from, days };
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
  { from, days }: Recount,
  hasTime: HasTime,
): Promise<void> {
  if (!isDeepStrictEqual(await findStale(db, from), [from])) return;
  const last = days.at(-1);
  if (!last) return reworkSomeDues(db, from, hasTime);
  for (const { day, lacking } of days) {
    await writeTotals(db, lacking);
    await settleCounts(db, business, await findMoneyCounts(db, scopeOf(business, day)));
  }
  await writeProgress(db, [{ ...from, refiledTo: last.day }]);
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
