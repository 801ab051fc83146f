import type { Business, LocalDate } from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { sumOf } from '../db/sums';
import type { Tables } from '../db/tables';
import { addAmounts, NOTHING_SOLD } from './item-totals';
import { spanOf, type Span } from './paging';
import {
  MOVE_AMOUNTS,
  postExpense,
  postMoneyCount,
  postMoneyMove,
  postMove,
  postRefund,
  postSale,
  SALE_AMOUNTS,
} from './post-rows';
import type { ItemAmounts } from './tables';
import { Tally } from './tally';

// The totals as they follow from the records alone. The postings of a sum of like records are the
// sum of their postings, so the database adds up the ordinary sales and their moves first.

export type Scope = Span & { businessId: string };

export const isWithin = (table: string, scope: Scope): RawBuilder<boolean> =>
  sql`${sql.id(table, 'businessId')} = ${scope.businessId}
    and ${sql.id(table, 'createdAt')} >= ${scope.start}
    and ${sql.id(table, 'createdAt')} < ${scope.end}`;

export const scopeOf = (
  { id, timeZone }: Pick<Business, 'id' | 'timeZone'>,
  day: LocalDate,
): Scope => ({
  businessId: id,
  ...spanOf({ from: day, to: day }, timeZone),
});

/** No day has so many of these that their sum is inexact. */
const areSmall = (columns: readonly string[]): string =>
  `${columns.map((column) => `abs("${column}")`).join(' + ')} < 1000000000`;

const ORDINARY_SALE = sql.raw<boolean>(`("payments" is null and ${areSmall(SALE_AMOUNTS)})`);
const ORDINARY_MOVE = sql.raw<boolean>(`("type" = 'sale' and ${areSmall(MOVE_AMOUNTS)})`);

const sums = <Column extends string>(columns: readonly Column[]) =>
  columns.map((column) => sumOf(`"${column}"`).as(column));

const sumSales = prepared((db, scope: Scope) =>
  db
    .selectFrom('sales')
    .select([
      'memberId',
      'paymentMethod',
      'voidedAt',
      sumOf('1').as('count'),
      ...sums(SALE_AMOUNTS),
    ])
    .where(isWithin('sales', scope))
    .where(ORDINARY_SALE)
    .groupBy(['memberId', 'paymentMethod', 'voidedAt']),
);

const sumMoves = prepared((db, scope: Scope) =>
  db
    .selectFrom('stockMoves')
    .select(['term', ...sums(MOVE_AMOUNTS)])
    .where(isWithin('stockMoves', scope))
    .where(ORDINARY_MOVE)
    .groupBy('term'),
);

export const rowsOf = <Table extends keyof Tables>(table: Table, condition = sql<boolean>`true`) =>
  prepared((db, scope: Scope) =>
    db
      .selectFrom(table as 'sales')
      .selectAll()
      .where(isWithin(table, scope))
      .where(condition)
      .$castTo<Tables[Table]>(),
  );

const findOtherSales = rowsOf('sales', sql`not ${ORDINARY_SALE}`);
const findOtherMoves = rowsOf('stockMoves', sql`not ${ORDINARY_MOVE}`);
const findRefunds = rowsOf('refunds');
const findMoneyMoves = rowsOf('moneyMoves');
export const findMoneyCounts = rowsOf('moneyCounts');

/** Those of that date, and the earlier ones that are still being spread. */
const findExpenses = prepared((db, p: { businessId: string; day: LocalDate }) => {
  const ours = db.selectFrom('expenses').selectAll().where('businessId', '=', p.businessId);
  return ours
    .where('date', '=', p.day)
    .unionAll(ours.where('lastPartOn', '>=', p.day).where(sql`"date" || ''`, '<', p.day));
});

/** A day's records, or those of them that stand before `end`. */
export async function recountDay(
  db: Db,
  business: Business,
  day: LocalDate,
  end = Infinity,
): Promise<Tally> {
  const whole = scopeOf(business, day);
  const scope = { ...whole, end: Math.min(whole.end, end) };
  const tally = new Tally(business, scope);
  const standing = { createdAt: scope.start, arrival: 0 };
  for (const sum of await sumSales(db, scope))
    postSale(tally, { ...sum, ...standing }, 1, sum.count);
  for (const sum of await sumMoves(db, scope)) postMove(tally, { ...sum, ...standing }, 1);
  for (const row of await findOtherSales(db, scope)) postSale(tally, row, 1);
  for (const row of await findRefunds(db, scope)) postRefund(tally, row, 1);
  for (const row of await findOtherMoves(db, scope)) postMove(tally, row, 1);
  for (const row of await findExpenses(db, { ...scope, day })) postExpense(tally, row, 1);
  for (const row of await findMoneyMoves(db, scope)) postMoneyMove(tally, row, 1);
  for (const row of await findMoneyCounts(db, scope)) postMoneyCount(tally, row, 1);
  return tally;
}

const findSold = prepared((db, scope: Scope) =>
  db
    .selectFrom('sales')
    .crossJoin('saleLines as line')
    .select(['itemId', 'voidedAt', 'line.sales'])
    .select(sql<number>`"lineCost" + "line"."costCorrection"`.as('cogs'))
    .select(sql<number>`coalesce("stockQty", "qty")`.as('qty'))
    .where(isWithin('sales', scope))
    .whereRef('line.businessId', '=', 'sales.businessId')
    .whereRef('line.arrival', '=', 'sales.arrival'),
);

const findRefunded = prepared((db, scope: Scope) =>
  db
    .selectFrom('refunds')
    .crossJoin('refundLines as line')
    .select(['itemId', 'cancelled', 'stockQty as qty', 'line.sales', 'line.cost as cogs'])
    .where(isWithin('refunds', scope))
    .whereRef('line.businessId', '=', 'refunds.businessId')
    .whereRef('line.arrival', '=', 'refunds.arrival'),
);

/** What each item that was rung up on a day sold on it. */
export async function recountItems(
  db: Db,
  business: Business,
  day: LocalDate,
): Promise<Map<string, ItemAmounts>> {
  const sold = new Map<string, ItemAmounts>();
  for (const line of await findSold(db, scopeOf(business, day))) {
    const before = sold.get(line.itemId) ?? NOTHING_SOLD;
    sold.set(line.itemId, line.voidedAt === null ? addAmounts(before, line) : before);
  }
  for (const line of await findRefunded(db, scopeOf(business, day))) {
    const before = sold.get(line.itemId) ?? NOTHING_SOLD;
    sold.set(line.itemId, line.cancelled ? before : addAmounts(before, line, -1));
  }
  return sold;
}
