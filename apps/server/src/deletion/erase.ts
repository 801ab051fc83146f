import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { notePurge } from './purged';

/** Found by their column, so that a table added later cannot be forgotten. */
export async function businessTables(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables();
  return tables
    .filter(({ isView, columns }) => !isView && columns.some(({ name }) => name === 'businessId'))
    .map(({ name }) => name);
}

/** Removes every row of the business, and leaves its members' accounts. */
export async function eraseBusiness(db: Db, businessId: string): Promise<void> {
  await db.deleteFrom('businesses').where('id', '=', businessId).execute();
  for (const table of await businessTables(db)) {
    await sql`delete from ${sql.table(table)} where "businessId" = ${businessId}`.execute(db);
  }
  await notePurge(db, businessId);
}

/** Has the next purge rewrite the files, which holds up every business while it runs. */
export async function requireScrub(db: Db): Promise<void> {
  const value = randomUUID();
  await db
    .insertInto('settings')
    .values({ name: 'scrubDue', value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
