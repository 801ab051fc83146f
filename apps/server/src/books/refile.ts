import type { Business, LocalDate } from '@cashier/core';
import { sql } from 'kysely';
import { toBusiness } from '../business/records';
import type { Database, Db } from '../db/database';
import { allDebtAccounts, reworkDues } from '../money/dues';
import { settleCounts } from '../money/settle-counts';
import { nextBookedDay } from './booked-days';
import { setItemTotals } from './item-totals';
import { findMoneyCounts, recountItems, scopeOf } from './recount';
import { lackingOn } from './stored-totals';
import { writeTotals } from './write-totals';

/** Comes before the first day of a refile, for what is summed over all days. */
export async function startRefile(db: Db, businessId: string): Promise<void> {
  await db.deleteFrom('itemTotals').where('businessId', '=', businessId).execute();
  await db.deleteFrom('balances').where('businessId', '=', businessId).execute();
  await sql`insert into "balances" ("businessId", "account", "billions", "amount")
    select "businessId", "account", sum("billions"), sum("amount") from "dayTotals"
    where "businessId" = ${businessId} group by "businessId", "account"`.execute(db);
  await reworkDues(db, businessId, await allDebtAccounts(db, businessId));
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
  await reworkDues(db, business.id, await writeTotals(db, await lackingOn(db, business, day)));
  await settleCounts(db, business, await findMoneyCounts(db, scopeOf(business, day)));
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
