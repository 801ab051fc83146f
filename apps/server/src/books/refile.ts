import type { Business } from '@cashier/core';
import type { Db } from '../db/database';
import { writeItemTotals } from './item-totals';
import { recountDays, ROLLUP_TABLES } from './recount';
import { addStockFlows, addTakings } from './rollups';

/** Replaces the rollups by a recount of the records, with days cut in the business's time zone. */
export async function refileBooks({ db, business }: { db: Db; business: Business }): Promise<void> {
  for (const table of ROLLUP_TABLES) {
    await db.deleteFrom(table).where('businessId', '=', business.id).execute();
  }
  for await (const { takings, stockFlows, itemTotals } of recountDays(db, business)) {
    await addTakings(db, takings);
    await addStockFlows(db, stockFlows);
    await writeItemTotals(db, itemTotals);
  }
}
