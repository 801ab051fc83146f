import type { LocalDate, Rework } from '@cashier/core';
import { differenceInCalendarDays } from 'date-fns';
import type { Db } from '../db/database';
import { findFirstMark } from '../ledger/marks';
import { loadCounters } from './counters';
import { findStale } from './recounter';

/** An upgrade or a rebuild works every record, and then counts the totals in this share of it. */
const RECOUNT_SHARE = 0.05;

const shareOf = (done: number, whole: number): number =>
  Math.min(Math.max(done / Math.max(whole, 1), 0), 1);

/** Of the time from the earliest mark to the latest record. */
async function shareWorked(db: Db, businessId: string, workedTo: number): Promise<number> {
  const { reworkFrom, reworkTo } = await loadCounters(db, businessId);
  const from = reworkFrom ?? workedTo;
  return shareOf(workedTo - from, reworkTo - from);
}

async function shareRefiled(db: Db, businessId: string, to: LocalDate | null): Promise<number> {
  if (!to) return 0;
  const days = db.selectFrom('dayTotals').select('day').where('businessId', '=', businessId);
  const first = await days.orderBy('day').limit(1).executeTakeFirst();
  const last = await days.orderBy('day', 'desc').limit(1).executeTakeFirst();
  if (!first || !last) return 0;
  const daysTo = (day: LocalDate): number => differenceInCalendarDays(day, first.day);
  return shareOf(daysTo(to), daysTo(last.day));
}

export async function reworkProgress(db: Db, businessId: string): Promise<Rework> {
  const [mark] = await findFirstMark(db, { businessId });
  const [stale] = await findStale(db, { businessId });
  const worked = mark ? await shareWorked(db, businessId, mark.createdAt) : 1;
  if (!stale) return { working: mark !== undefined, progress: worked };
  const refiled = await shareRefiled(db, businessId, stale.refiledTo);
  if (stale.isZoneOnly) return { working: true, progress: mark ? worked : refiled };
  return { working: true, progress: worked * (1 - RECOUNT_SHARE) + refiled * RECOUNT_SHARE };
}
