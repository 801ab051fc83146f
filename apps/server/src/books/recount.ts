import { shiftDate, type Business, type LocalDate } from '@cashier/core';
import { sql } from 'kysely';
import { dayAt } from '../business/time-zone';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { sumOf } from '../db/sums';
import { DAWN_OF_TIME, END_OF_TIME } from './counters';
import { dayEnd, spanOf, type Span } from './paging';
import { postedExpense, postedSale } from './posted-records';
import type { BooksRow, ItemAmounts } from './tables';
import { Tally } from './tally';

// The totals as they follow from the records alone. The postings of a sum of like records are the
// sum of their postings, so the database adds the many sales and moves up first.

type Scope = Span & { businessId: string };

const isWithin = (table: string, scope: Scope) =>
  sql<boolean>`${sql.id(table, 'businessId')} = ${scope.businessId}
    and ${sql.id(table, 'createdAt')} >= ${scope.start}
    and ${sql.id(table, 'createdAt')} < ${scope.end}`;

const sums = <Column extends string>(...columns: Column[]) =>
  columns.map((column) => sumOf(`"${column}"`).as(column));
const sumWhen = (condition: string, amount: string) =>
  sumOf(`case when ${condition} then ${amount} else 0 end`);
const sumCompleted = (amount: string) => sumWhen('"voidedAt" is null', amount);
const sumVoided = (amount: string) => sumWhen('"voidedAt" is not null', amount);

const sumSales = prepared((db, scope: Scope) =>
  db
    .selectFrom('sales')
    .where(isWithin('sales', scope))
    .select(['memberId', 'paymentMethod', 'voidedAt', sumOf('1').as('count')])
    .select(sums('discount', 'tax', 'total', 'cogs', 'extraCost'))
    .groupBy(['memberId', 'paymentMethod', 'voidedAt']),
);

const sumMoves = prepared((db, scope: Scope) =>
  db
    .selectFrom('stockMoves')
    .where(isWithin('stockMoves', scope))
    .select('term')
    .select(sums('bookedValue', 'difference', 'extraCost'))
    .groupBy('term'),
);

const findExpenses = prepared((db, p: { businessId: string; day: LocalDate }) =>
  db
    .selectFrom('expenses')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('date', '=', p.day),
);

const sumItems = prepared((db, scope: Scope) =>
  db
    .selectFrom('sales')
    .where(isWithin('sales', scope))
    .crossJoin('saleLines as line')
    .whereRef('line.businessId', '=', 'sales.businessId')
    .whereRef('line.arrival', '=', 'sales.arrival')
    .select([
      'itemId',
      sumCompleted('coalesce("stockQty", "qty")').as('qty'),
      sumCompleted('"line"."sales"').as('sales'),
      sumCompleted('"lineCost"').as('cogs'),
    ])
    .groupBy('itemId'),
);

const findNext = prepared((db, p: Scope & { day: LocalDate }) => {
  const firstTime = (table: 'sales' | 'stockMoves') =>
    db
      .selectFrom(table)
      .where(isWithin(table, p))
      .select(sql<number | null>`min("createdAt")`.as('at'))
      .as(table);
  const firstDay = <Table extends string>(table: Table, column: string) =>
    sql<LocalDate | null>`(select min(${sql.id(column)}) from ${sql.id(table)}
      where "businessId" = ${p.businessId} and ${sql.id(column)} > ${p.day})`.as(table);
  return db
    .selectNoFrom([firstTime('sales'), firstTime('stockMoves'), firstDay('expenses', 'date')])
    .select([firstDay('dayTotals', 'day'), firstDay('takings', 'day')]);
});

const scopeOf = ({ id, timeZone }: Business, day: LocalDate): Scope => ({
  businessId: id,
  ...spanOf({ from: day, to: day }, timeZone),
});

/** The next day that has a record or a stored total; after null, the first. */
export async function nextBookedDay(
  db: Db,
  { id: businessId, timeZone }: Business,
  after: LocalDate | null,
): Promise<LocalDate | null> {
  const start = after ? dayEnd(after, timeZone) : DAWN_OF_TIME;
  const [next] = await findNext(db, { businessId, start, end: END_OF_TIME, day: after ?? '' });
  const days = Object.values(next ?? {})
    .filter((found) => found !== null)
    .map((found) => (typeof found === 'number' ? dayAt(found, timeZone) : found));
  const [first = null] = days.sort();
  // Where the clocks go back across midnight, a time after a day's end can show that day again.
  return first && after && first <= after ? shiftDate(after, 1) : first;
}

export async function recountDay(db: Db, business: Business, day: LocalDate): Promise<Tally> {
  const scope = scopeOf(business, day);
  const tally = new Tally(business.id);
  for (const sales of await sumSales(db, scope)) {
    tally.postSale(day, sales.memberId, postedSale(sales), 1, sales.count);
  }
  for (const moves of await sumMoves(db, scope)) tally.post(day, 'stockMove', moves);
  for (const expense of await findExpenses(db, { businessId: business.id, day })) {
    tally.post(day, 'expense', postedExpense(expense));
  }
  return tally;
}

/** What each item that was rung up on a day sold on it. */
export async function recountItems(
  db: Db,
  business: Business,
  day: LocalDate,
): Promise<Map<string, ItemAmounts>> {
  const rows = await sumItems(db, scopeOf(business, day));
  return new Map(rows.map(({ itemId, ...sold }) => [itemId, sold]));
}

export async function recountVolumes(
  db: Db,
  businessId: string,
): Promise<Pick<BooksRow, 'volume' | 'voidedVolume'>> {
  const total = async (
    table: 'sales' | 'stockMoves' | 'expenses',
    sum: ReturnType<typeof sumOf>,
  ) => {
    const rows = db.selectFrom(table).where('businessId', '=', businessId);
    return (await rows.select(sum.as('total')).executeTakeFirstOrThrow()).total;
  };
  return {
    volume:
      (await total('sales', sumCompleted('"subtotal" + "service" + "tax" + "cogs"'))) +
      (await total('stockMoves', sumOf('abs("bookedValue") + abs("difference")'))) +
      (await total('expenses', sumWhen('"deleted" = 0', '"amount"'))),
    voidedVolume: await total('sales', sumVoided('"total"')),
  };
}
