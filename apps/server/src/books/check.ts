import { sql } from 'kysely';
import { findBusiness, toBusiness } from '../business/records';
import type { Database, Db } from '../db/database';
import { checkLedgers } from '../ledger/check-ledgers';
import { Marks } from '../ledger/marks';
import { FIRST_MOMENT } from '../ledger/moments';
import { beginChange } from '../changes/change-counter';
import { checkTotals, rebuildLifetimeTotals } from './check-totals';
import { loadCounters, saveCounters } from './counters';
import { readBooks } from './read-books';
import { recountBooks } from './refile';
import { finishRework } from './rework';
import { sumOf } from '../db/sums';
import { checkShifts, repairShifts } from '../shifts/check-shifts';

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
  return readBooks(database, businessId, async (db) => {
    const row = await findBusiness(db, businessId);
    if (!row) return [];
    return [
      ...(await checkSales(db, businessId)),
      ...(await checkLedgers(db, businessId)),
      ...(await checkShifts(db, toBusiness(row))),
      ...(await checkTotals(db, toBusiness(row))),
    ];
  });
}

/** Replaces every derived figure. The records, and the costs frozen in them, stay as they are. */
export async function rebuildBooks(database: Database, businessId: string): Promise<void> {
  await database.write(async (db) => {
    const { business, changeSeq } = await beginChange(db, businessId);
    await new Marks(db, businessId, true).add(FIRST_MOMENT, 'all');
    await saveCounters(db, { ...(await loadCounters(db, businessId)), reworkFrom: 0 });
    await repairShifts(db, business);
    await rebuildLifetimeTotals(db, businessId);
    await recountBooks(db, { business, changeSeq });
  });
  await finishRework(database, businessId);
}
