import type { Business } from '@cashier/core';
import type { Change } from '../changes/change-counter';
import type { Db } from '../db/database';
import { insertOrReplace } from '../db/upsert';
import type { Flag } from '../db/values';
import { debtAccountsAfter, reworkDues } from '../money/dues';
import { settleCounts } from '../money/settle-counts';
import { findMoneyCounts, scopeOf } from './recount';
import { findStale, restOf, type Recount } from './recounter';
import type { StaleBooksRow } from './tables';
import { writeTotals } from './write-totals';

const DEBTS_AT_A_TIME = 100;

type HasTime = () => Promise<boolean>;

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
    await writeTotals(db, lacking);
    await settleCounts(db, business, await findMoneyCounts(db, scopeOf(business, day)));
    refiledTo = day;
  }
  await writeProgress(db, [{ ...stale, refiledTo }]);
}
