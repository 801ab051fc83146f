import type { Business, Changes, LocalDate, Member } from '@cashier/core';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { PULLED_ROWS, type LastChanges, type PulledTable } from './last-changes';

const PULL_PAGE_ROWS = 500;

/** Where a source's next page starts, in an order of its own, such as `[changeSeq, id]`. */
export type Position = [number, string];

/** Asks for the records with `since < changeSeq <= upTo`. The first pull has a `since` of 0. */
export interface PullWindow {
  db: Db;
  business: Business;
  member: Member;
  now: number;
  since: number;
  upTo: number;
  /** The start of the oldest day that a device keeps. */
  recent: { date: LocalDate; at: number };
  lastChanges: LastChanges | undefined;
  after: Position | undefined;
}

/** Gives whole records. The pull cuts them down to what the member's role may see. */
export type PullSource<Name extends keyof Changes> = (
  window: PullWindow,
) => Promise<{ records: Changes[Name]; next?: Position | undefined }>;

export type PullSources = { [Name in keyof Changes]?: PullSource<Name> };

interface Stamped {
  id: string;
  changeSeq: number;
}

interface RowPage<Table extends PulledTable> {
  rows: Selectable<Tables[Table]>[];
  next: Position | undefined;
}

/** One page of a table's changed rows. */
export async function changedRows<Table extends PulledTable>(
  { db, business, since, upTo, lastChanges, after }: PullWindow,
  table: Table,
  condition = sql<boolean>`true`,
): Promise<RowPage<Table>> {
  if ((lastChanges?.[table] ?? 0) <= since) return { rows: [], next: undefined };
  const start = after
    ? sql`("changeSeq", id) > (${after[0]}, ${after[1]})`
    : sql`"changeSeq" > ${since}`;
  const { rows } = await sql<Selectable<Tables[Table]> & Stamped>`
    select * from ${sql.table(table)}
    where "businessId" = ${business.id} and ${PULLED_ROWS[table]}
      and ${start} and "changeSeq" <= ${upTo} and ${condition}
    order by "changeSeq", id limit ${sql.lit(PULL_PAGE_ROWS)}`.execute(db);
  const last = rows[PULL_PAGE_ROWS - 1];
  return { rows, next: last && [last.changeSeq, last.id] };
}

/**
 * As `changedRows`, of the rows that a device keeps. An index must find those, so that a first
 * pull can start at the earliest of their changes, and pass over the history before it.
 */
export async function recentRows<Table extends PulledTable>(
  window: PullWindow,
  table: Table,
  isRecent: RawBuilder<boolean>,
): Promise<RowPage<Table>> {
  // The `case` and the `+ 0` keep each search off the other's index.
  const condition = sql<boolean>`case when ${isRecent} then true end`;
  if (window.since > 0 || window.after) return changedRows(window, table, condition);
  const { rows } = await sql<{ first: number | null }>`
    select min("changeSeq" + 0) as "first" from ${sql.table(table)}
    where "businessId" = ${window.business.id} and (${isRecent})`.execute(window.db);
  const first = rows[0]?.first ?? window.upTo + 1;
  return changedRows({ ...window, since: first - 1 }, table, condition);
}
