import { MOVE_TYPES, type Business, type LocalDate, type Money } from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { findClosedShifts } from '../shifts/list-shifts';
import { spanOf, type Span } from './paging';
import {
  MOVE_AMOUNTS,
  postExpense,
  postMoneyCount,
  postMoneyMove,
  postMove,
  postRefund,
  postSale,
  postShift,
  SALE_AMOUNTS,
} from './post-rows';
import { Tally, type Listed } from './tally';

// The totals as they follow from the records alone. The postings of a sum of like records are the
// sum of their postings, so the database adds up the plain sales and the moves of sales first.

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

const PLAIN_SALE = sql<boolean>`"payments" is null`;
const MOVE_OF_A_SALE = sql<boolean>`"type" = 'sale' and "term" = 'sold'`;
/** Each type is named, so that their own index finds them. */
const OTHER_MOVE = sql<boolean>`"type" <> 'sale'
  and "type" in (${sql.join(MOVE_TYPES.filter((type) => type !== 'sale').map(sql.lit))})`;

/** Past this size, the sums of some rows may be inexact, and they are posted one by one. */
const EXACT_UP_TO = 2 ** 52;

const ROWS_IN_A_TURN = 100;

const floatSumOf = (expression: string) =>
  sql<Money>`sum(cast(${sql.raw(expression)} as double precision))`;

const sums = <Column extends string>(columns: readonly Column[]) => [
  ...columns.map((column) => floatSumOf(`"${column}"`).as(column)),
  floatSumOf(columns.map((column) => `abs("${column}")`).join(' + ')).as('size'),
];

const sumSales = prepared((db, scope: Scope) =>
  db
    .selectFrom('sales')
    .select([
      'memberId',
      'paymentMethod',
      'voidedAt',
      floatSumOf('1').as('count'),
      ...sums(SALE_AMOUNTS),
    ])
    .where(isWithin('sales', scope))
    .where(PLAIN_SALE)
    .groupBy(['memberId', 'paymentMethod', 'voidedAt']),
);

const sumMoves = prepared((db, scope: Scope) =>
  db
    .selectFrom('stockMoves')
    .select(sums(MOVE_AMOUNTS))
    .where(isWithin('stockMoves', scope))
    .where(MOVE_OF_A_SALE)
    .groupBy('businessId'),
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

const findPlainSales = rowsOf('sales', PLAIN_SALE);
const findOtherSales = rowsOf('sales', sql`"payments" is not null`);
const findMovesOfSales = rowsOf('stockMoves', MOVE_OF_A_SALE);
/** An import's opening stock is thousands of these on one day. */
const findOtherMoves = prepared((db, scope: Scope) =>
  db
    .selectFrom('stockMoves')
    .select(['createdAt', 'arrival', 'term', 'refId', 'paidFrom', 'dueDate', 'shiftId'])
    .select(MOVE_AMOUNTS)
    .where(isWithin('stockMoves', scope))
    .where(OTHER_MOVE),
);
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

/** Adds up what was read. It awaits `pause` every so many rows. */
export type AddUp = (pause?: () => Promise<void>) => Promise<Tally>;

/** One for each row. */
type Poster = (tally: Tally) => void;

async function postersOf<Row>(
  rows: Promise<Row[]>,
  post: (tally: Tally, row: Row, sign: 1) => void,
): Promise<Poster[]> {
  return (await rows).map((row) => (tally) => post(tally, row, 1));
}

async function readPlainSales(db: Db, scope: Scope): Promise<Poster[]> {
  const [sales, moves] = await Promise.all([sumSales(db, scope), sumMoves(db, scope)]);
  if ([...sales, ...moves].some(({ size }) => size > EXACT_UP_TO)) {
    return [
      ...(await postersOf(findPlainSales(db, scope), postSale)),
      ...(await postersOf(findMovesOfSales(db, scope), postMove)),
    ];
  }
  const standing = { createdAt: scope.start, arrival: 0 };
  const postSums: Poster = (tally) => {
    for (const sum of sales) postSale(tally, { ...sum, ...standing }, 1, sum.count);
    for (const sum of moves) postMove(tally, { ...sum, ...standing, term: 'sold' }, 1);
  };
  return [postSums];
}

/**
 * Reads a day's records, or those of them that stand before `end`. Adding them up takes as long
 * again, so the caller chooses when.
 */
export async function readDay(
  db: Db,
  business: Business,
  day: LocalDate,
  { end = Infinity, listed }: { end?: number; listed?: Listed },
): Promise<AddUp> {
  const whole = scopeOf(business, day);
  const scope = { ...whole, end: Math.min(whole.end, end) };
  const parts = await Promise.all([
    readPlainSales(db, scope),
    postersOf(findOtherSales(db, scope), postSale),
    postersOf(findRefunds(db, scope), postRefund),
    postersOf(findOtherMoves(db, scope), postMove),
    postersOf(findExpenses(db, { ...scope, day }), postExpense),
    postersOf(findMoneyMoves(db, scope), postMoneyMove),
    postersOf(findMoneyCounts(db, scope), postMoneyCount),
    postersOf(findClosedShifts(db, scope), postShift),
  ]);
  return async (pause) => {
    const tally = new Tally(business, scope, listed);
    for (const [index, postTo] of parts.flat().entries()) {
      if (index % ROWS_IN_A_TURN === 0) await pause?.();
      postTo(tally);
    }
    return tally;
  };
}
