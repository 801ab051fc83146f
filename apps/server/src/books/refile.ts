import type { Business, LocalDate } from '@cashier/core';
import { toBusiness } from '../business/records';
import type { Database, Db } from '../db/database';
import { setItemTotals } from './item-totals';
import { nextBookedDay, recountDay, recountItems } from './recount';
import { subtractStored } from './stored-totals';

/** Comes before the first day of a refile: an item's running totals are written anew. */
export async function startRefile(db: Db, businessId: string): Promise<void> {
  await db.deleteFrom('itemTotals').where('businessId', '=', businessId).execute();
}

/**
 * Brings the totals of the next day in line with its records, and answers that day, or null at the
 * end. Records may arrive between two days of a refile.
 */
export async function refileNextDay(
  db: Db,
  business: Business,
  after: LocalDate | null,
): Promise<LocalDate | null> {
  const day = await nextBookedDay(db, business, after);
  if (day === null) return null;
  const lacking = await recountDay(db, business, day);
  await subtractStored(db, lacking, { businessId: business.id, day });
  await lacking.write(db);
  await setItemTotals(db, business.id, day, await recountItems(db, business, day));
  return day;
}

/** Works all totals again from the records, with days cut in the business's time zone. */
export async function refileBooks({ db, business }: { db: Db; business: Business }): Promise<void> {
  await startRefile(db, business.id);
  let day: LocalDate | null = null;
  do day = await refileNextDay(db, business, day);
  while (day !== null);
}

/** Refiles the books that a migration has marked. */
export async function refileStaleBooks(database: Database): Promise<void> {
  for (const { businessId } of await database.db.selectFrom('staleBooks').selectAll().execute()) {
    await database.write(async (db) => {
      // The update holds the business's lock, and changes nothing that devices pull.
      const locked = db
        .updateTable('businesses')
        .set({ id: businessId })
        .where('id', '=', businessId);
      const row = await locked.returningAll().executeTakeFirstOrThrow();
      await refileBooks({ db, business: toBusiness(row) });
      await db.deleteFrom('staleBooks').where('businessId', '=', businessId).execute();
    });
  }
}
