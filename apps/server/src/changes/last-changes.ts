import { sql } from 'kysely';
import { prepared } from '../db/prepared';

const ALL = sql<boolean>`true`;

/** The tables that pulls read, each with the rows of it that they read. */
export const PULLED_ROWS = {
  members: ALL,
  attendance: ALL,
  categories: ALL,
  // A product is pulled by its stock level.
  items: sql<boolean>`"kind" = 'bundle'`,
  stockLevels: ALL,
  stockRecords: ALL,
  sales: ALL,
  expenses: ALL,
  coversAnswers: ALL,
  contacts: ALL,
  moneyAccounts: ALL,
  moneyMoves: ALL,
  moneyCounts: ALL,
  shifts: ALL,
};

export type PulledTable = keyof typeof PULLED_ROWS;

/** The number of each table's latest change, or null where it has no rows. */
export type LastChanges = Record<PulledTable, number | null>;

/** Most pulls bring one sale, and this one query spares them a search of each other table. */
export const findLastChanges = prepared((db, p: { businessId: string }) =>
  db
    .selectNoFrom(
      Object.entries(PULLED_ROWS).map(([table, isPulled]) =>
        sql`(select "changeSeq" from ${sql.table(table)}
          where "businessId" = ${p.businessId} and ${isPulled}
          order by "changeSeq" desc limit 1)`.as(table),
      ),
    )
    .$castTo<LastChanges>(),
);
