import {
  DRAWER_ACCOUNT,
  isShiftEntry,
  shiftSales,
  sumFigures,
  type Business,
  type Money,
  type PaidInShift,
  type ShiftEntry,
  type ShiftReport,
} from '@cashier/core';
import { sql } from 'kysely';
import { postExpense, postMoneyMove, postMove, postRefund } from '../books/post-rows';
import { Tally } from '../books/tally';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { describePostings, oneForEachRecord } from '../money/posting-records';
import { storedPayments } from '../sales/stored-payments';
import { toShift } from './shift-store';
import type { ShiftRow } from './tables';

type Key = { businessId: string; id: string };

const inShift = (db: Db, table: keyof Tables, { businessId, id }: Key) =>
  db
    .selectFrom(table as 'sales')
    .where('businessId', '=', businessId)
    .where('shiftId', '=', id);

const rowsOf = <Table extends keyof Tables>(table: Table) =>
  prepared((db, key: Key) => inShift(db, table, key).selectAll().$castTo<Tables[Table]>());

const findRefunds = rowsOf('refunds');
const findExpenses = rowsOf('expenses');
const findMoneyMoves = rowsOf('moneyMoves');
const findStockMoves = rowsOf('stockMoves');

/** The database adds up the plain sales, since a shift may have been left open for months. */
const sumSales = prepared((db, key: Key) =>
  inShift(db, 'sales', key)
    .select(['paymentMethod', 'payments'])
    .select(sql<number | null>`max("voidedAt")`.as('voidedAt'))
    .select(sql<string | null>`max("customerId")`.as('customerId'))
    .select(sql<Money>`sum(cast("total" as double precision))`.as('total'))
    .select(sql<number>`count(*)`.as('count'))
    .groupBy(['paymentMethod', 'payments', sql`"voidedAt" is null`])
    .groupBy(sql`case when "payments" is not null then "id" end`),
);

async function loadSales(db: Db, key: Key): Promise<PaidInShift[]> {
  return (await sumSales(db, key)).map(({ voidedAt, customerId, count, ...paid }) => {
    const payments = storedPayments({ ...paid, total: sumFigures(paid.total) });
    return { isVoided: voidedAt !== null, payments, customerId, count };
  });
}

async function loadEntries(db: Db, business: Business, key: Key): Promise<ShiftEntry[]> {
  const tally = new Tally(business);
  for (const row of await findRefunds(db, key)) postRefund(tally, row, 1);
  for (const row of await findExpenses(db, key)) postExpense(tally, row, 1);
  for (const row of await findMoneyMoves(db, key)) postMoneyMove(tally, row, 1);
  for (const row of await findStockMoves(db, key)) postMove(tally, row, 1);
  const found = oneForEachRecord(
    tally.postings
      .rows()
      .filter(({ account, type }) => isShiftEntry(account, type === 'refund'))
      .map((row) => ({ ...row, amount: sumFigures(Number(row.amount)) })),
  );
  return (await describePostings(db, business.id, found)).map((posting, index) => ({
    ...posting,
    inDrawer: found[index]?.account === DRAWER_ACCOUNT,
  }));
}

/** Worked from the records that name the shift. */
export async function loadShiftReport(
  db: Db,
  business: Business,
  row: ShiftRow,
): Promise<ShiftReport> {
  return {
    shift: toShift(row),
    ...shiftSales(await loadSales(db, row)),
    entries: await loadEntries(db, business, row),
  };
}
