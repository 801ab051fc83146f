import type { Business, LocalDate } from '@cashier/core';
import { differenceInCalendarDays } from 'date-fns';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';
import { reworkDues } from '../money/dues';
import { settleCounts } from '../money/settle-counts';
import { nextBookedDay } from './booked-days';
import { findMoneyCounts, scopeOf } from './recount';
import { lackingOn } from './stored-totals';
import { writeTotals } from './write-totals';

const findStale = prepared((db, p: { businessId: string }) =>
  db.selectFrom('staleBooks').select('refiledTo').where('businessId', '=', p.businessId),
);

const writeStale = insertOrReplace('staleBooks', [], ['refiledTo']);

/** Has all totals counted again from the records, with days cut in the business's time zone. */
export function refileBooks({ db, business }: { db: Db; business: Business }): Promise<void> {
  return writeStale(db, [{ businessId: business.id, refiledTo: null }]);
}

/** Brings one day's totals in line with its records. Records may arrive between two days. */
async function refileDay(db: Db, business: Business, day: LocalDate): Promise<void> {
  const lacking = await lackingOn(db, business, day);
  // A record that moves to another day changes a balance twice, and none of its posting rows.
  const rebalanced = lacking.totals.rows().map(({ account }) => account);
  const reposted = await writeTotals(db, lacking);
  await reworkDues(db, business.id, [...new Set([...rebalanced, ...reposted])]);
  await settleCounts(db, business, await findMoneyCounts(db, scopeOf(business, day)));
}

/** Goes on with a refile, a day at a time, for as long as there is time. */
export async function refileSome(
  db: Db,
  business: Business,
  hasTime: () => Promise<boolean>,
): Promise<void> {
  const businessId = business.id;
  const [stale] = await findStale(db, { businessId });
  if (!stale) return;
  let { refiledTo } = stale;
  while (await hasTime()) {
    refiledTo = await nextBookedDay(db, business, refiledTo);
    if (refiledTo === null) {
      await db.deleteFrom('staleBooks').where('businessId', '=', businessId).execute();
      return;
    }
    await refileDay(db, business, refiledTo);
  }
  await writeStale(db, [{ businessId, refiledTo }]);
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
