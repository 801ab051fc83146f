import { shiftDate, type LocalDate } from '@cashier/core';
import { findBusiness, toBusiness } from '../business/records';
import type { Database, Db } from '../db/database';
import { prepared } from '../db/prepared';
import { nextBookedDay } from './booked-days';
import type { AddUp } from './recount';
import { readLacking } from './stored-totals';
import type { StaleBooksRow } from './tables';
import type { Tally } from './tally';

const DAYS_AT_A_TIME = 4;

/** What the totals of the days after `from.refiledTo` lack. Without any, the days are done. */
export interface Recount<Lacking = Tally> {
  from: StaleBooksRow;
  days: { day: LocalDate; lacking: Lacking }[];
}

type ReadDays = Recount<AddUp>;

export const findStale = prepared((db, p: { businessId: string }) =>
  db.selectFrom('staleBooks').selectAll().where('businessId', '=', p.businessId),
);

/** The next days of a refile, or those `after` a later one. */
async function readDays(
  db: Db,
  businessId: string,
  after?: LocalDate,
): Promise<ReadDays | undefined> {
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
  const read = async (day: LocalDate) => ({
    day,
    lacking: await readLacking(db, business, day, rowsOf),
  });
  return { from, days: await Promise.all(days.map(read)) };
}

/** The part of a recount that is still to be stored, unless the refile has left it behind. */
export function restOf<Lacking>(
  recount: Recount<Lacking> | undefined,
  stale: StaleBooksRow,
): Recount<Lacking> | undefined {
  if (recount?.from.markedIn !== stale.markedIn) return undefined;
  const { from, days } = recount;
  if (from.refiledTo === stale.refiledTo) return { from: stale, days };
  const done = days.findIndex(({ day }) => day === stale.refiledTo) + 1;
  return done > 0 && done < days.length ? { from: stale, days: days.slice(done) } : undefined;
}

/**
 * Counts a business's days ahead of the slices that store them, in snapshots that hold up no sale.
 * What a day lacks stays true, since a later write changes its records and its totals alike.
 */
export class Recounter {
  private counted: Recount | undefined;
  private following: Promise<ReadDays | undefined> | undefined;

  constructor(
    private readonly database: Database,
    private readonly businessId: string,
  ) {}

  /** What the next slice of a refile is to store, if one is under way. */
  async next(): Promise<Recount | undefined> {
    const [stale] = await findStale(this.database.db, { businessId: this.businessId });
    const rest = stale && restOf(this.counted, stale);
    if (!stale || rest) return rest;
    const read = restOf(await this.following, stale) ?? (await this.read());
    const last = read?.days.at(-1);
    // If it fails, so will the reading that takes its place.
    this.following = last && this.read(last.day).catch(() => undefined);
    return (this.counted = read && (await this.addUp(read)));
  }

  private read(after?: LocalDate): Promise<ReadDays | undefined> {
    return this.database.readAside((db) => readDays(db, this.businessId, after));
  }

  private async addUp({ from, days }: ReadDays): Promise<Recount> {
    const recount: Recount = { from, days: [] };
    const { pause } = this.database;
    for (const { day, lacking } of days) recount.days.push({ day, lacking: await lacking(pause) });
    await pause();
    return recount;
  }
}
