import { monthOf, shiftDate, type Business, type LocalDate } from '@cashier/core';
import { sql } from 'kysely';
import { dayAt } from '../business/time-zone';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { DAWN_OF_TIME } from './counters';
import { dayEnd } from './paging';

const BY_TIME = ['sales', 'refunds', 'stockMoves', 'moneyMoves', 'moneyCounts', 'postings'];
const BY_DAY = { expenses: 'date', dayTotals: 'day', takings: 'day' };

const findNext = prepared((db, p: { businessId: string; start: number; after: LocalDate }) => {
  const least = (table: string, column: string, condition: unknown) =>
    sql<number | LocalDate | null>`(select min(${sql.id(column)}) from ${sql.id(table)}
      where "businessId" = ${p.businessId} and ${sql.id(column)} ${condition})`;
  return db.selectNoFrom([
    ...BY_TIME.map((table) => least(table, 'createdAt', sql`>= ${p.start}`).as(table)),
    ...Object.entries(BY_DAY).map(([table, day]) => least(table, day, sql`> ${p.after}`).as(table)),
    least('shifts', 'closedAt', sql`>= ${p.start}`).as('shifts'),
    least('expenses', 'lastPartOn', sql`> ${p.after} and "date" <= ${p.after}`).as('lastPart'),
  ]);
});

/** The next day that has a record, a part of one or a stored total; after null, the first. */
export async function nextBookedDay(
  db: Db,
  { id: businessId, timeZone }: Business,
  after: LocalDate | null,
): Promise<LocalDate | null> {
  const start = after ? dayEnd(after, timeZone) : DAWN_OF_TIME;
  const [next] = await findNext(db, { businessId, start, after: after ?? '' });
  const days = Object.values(next ?? {})
    .filter((found) => found !== null)
    .map((found) => (typeof found === 'number' ? dayAt(found, timeZone) : found));
  if (after && next?.lastPart) days.push(monthOf(after, 1).from);
  const [first = null] = days.sort();
  // Where the clocks go back across midnight, a time after a day's end can show that day again.
  return first && after && first <= after ? shiftDate(after, 1) : first;
}
