import { sql } from 'kysely';
import { findBusiness, toBusiness } from '../business/records';
import type { Database, Db } from '../db/database';
import { checkLedgers } from '../stock/check-ledgers';
import { beginChange } from '../changes/change-counter';
import { checkTotals } from './check-totals';
import { refileBooks } from './refile';
import { sumOf } from '../db/sums';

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

/** Works everything out again from the records, and says where the stored figures differ. */
export function checkBooks(database: Database, businessId: string): Promise<string[]> {
  return database.read(async (db) => {
    const row = await findBusiness(db, businessId);
    if (!row) return [];
    return [
      ...(await checkSales(db, businessId)),
      ...(await checkLedgers(db, businessId)),
      ...(await checkTotals(db, toBusiness(row))),
    ];
  });
}

/** Replaces every derived figure. The records, and the costs frozen in them, stay as they are. */
export function rebuildBooks(database: Database, businessId: string): Promise<void> {
  return database.write(async (db) => {
    const { business, changeSeq } = await beginChange(db, businessId);
    await checkLedgers(db, businessId, { changeSeq });
    await refileBooks({ db, business });
  });
}
