import { isDeepStrictEqual } from 'node:util';
import type { Business } from '@cashier/core';
import { sql } from 'kysely';
import { findBusiness, toBusiness } from '../business/records';
import type { Database, Db } from '../db/database';
import { preparedIn } from '../db/prepared';
import { checkLedgers } from '../stock/check-ledgers';
import { beginChange } from '../changes/change-counter';
import { loadCounters, saveCounters } from './counters';
import { recountDays, recountVolumes, ROLLUP_TABLES, type DayRollups } from './recount';
import { refileBooks } from './refile';
import { sumOf } from '../db/sums';

type RollupTable = (typeof ROLLUP_TABLES)[number];

const TABLE_NAMES: Record<RollupTable, string> = {
  takings: 'takings',
  stockFlows: 'stock totals',
  itemTotals: 'item totals',
};

const findItemTotals = preparedIn((db, ids: string[], p: { businessId: string; day: string }) =>
  db
    .selectFrom('itemTotals')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('itemId', 'in', ids)
    .where('day', '=', p.day),
);

function storedRows(
  db: Db,
  businessId: string,
  table: RollupTable,
  { day, itemTotals }: DayRollups,
): Promise<object[]> {
  if (table === 'itemTotals') {
    const itemIds = itemTotals.map(({ itemId }) => itemId);
    return findItemTotals(db, itemIds, { businessId, day });
  }
  const rows = db.selectFrom(table).where('businessId', '=', businessId).where('day', '=', day);
  return rows.selectAll().execute();
}

function sameRows(left: readonly object[], right: readonly object[]): boolean {
  const columns = Object.keys(left[0] ?? {});
  const written = (rows: readonly object[]) =>
    rows.map((row) => JSON.stringify(row, columns)).sort();
  return isDeepStrictEqual(written(left), written(right));
}

/** A line's cost and its share of the sales are frozen, and must add up to its sale's. */
async function checkSales(db: Db, businessId: string): Promise<string[]> {
  const sales = await db
    .selectFrom('sales')
    .select('number')
    .where('businessId', '=', businessId)
    .where(
      sql<boolean>`("lineCount", "cogs", "total" - "tax" - "service" - "rounding") <> (
        select count(*), ${sumOf('"lineCost"')}, ${sumOf('"line"."sales"')} from "saleLines" as "line"
        where "line"."businessId" = "sales"."businessId" and "line"."arrival" = "sales"."arrival")`,
    )
    .execute();
  return sales.map(({ number }) => `The lines of sale ${number} do not add up to it.`);
}

async function checkRollups(db: Db, business: Business): Promise<string[]> {
  const differences: string[] = [];
  const matched = { takings: 0, stockFlows: 0, itemTotals: 0 };
  for await (const recount of recountDays(db, business)) {
    for (const table of ROLLUP_TABLES) {
      const stored = await storedRows(db, business.id, table, recount);
      matched[table] += stored.length;
      if (!sameRows(recount[table], stored)) {
        differences.push(`The ${TABLE_NAMES[table]} of ${recount.day} differ from the records.`);
      }
    }
  }
  for (const table of ROLLUP_TABLES) {
    const rows = db.selectFrom(table).where('businessId', '=', business.id);
    const { count } = await rows.select(sumOf('1').as('count')).executeTakeFirstOrThrow();
    if (count > matched[table]) {
      differences.push(`The ${TABLE_NAMES[table]} have rows with no record behind them.`);
    }
  }
  const counters = await loadCounters(db, business.id);
  if (!isDeepStrictEqual(counters, { ...counters, ...(await recountVolumes(db, business.id)) })) {
    differences.push('The running total of all amounts differs from the records.');
  }
  return differences;
}

/** Works everything out again from the records, and says where the stored figures differ. */
export function checkBooks(database: Database, businessId: string): Promise<string[]> {
  return database.read(async (db) => {
    const row = await findBusiness(db, businessId);
    if (!row) return [];
    return [
      ...(await checkSales(db, businessId)),
      ...(await checkLedgers(db, businessId)),
      ...(await checkRollups(db, toBusiness(row))),
    ];
  });
}

/** Replaces every derived figure. The records, and the costs frozen in them, stay as they are. */
export function rebuildBooks(database: Database, businessId: string): Promise<void> {
  return database.write(async (db) => {
    const { business, changeSeq } = await beginChange(db, businessId);
    await checkLedgers(db, businessId, { changeSeq });
    await refileBooks({ db, business });
    const counters = await loadCounters(db, businessId);
    await saveCounters(db, { ...counters, ...(await recountVolumes(db, businessId)) });
  });
}
