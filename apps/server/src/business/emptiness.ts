import { sql } from 'kysely';
import type { Db } from '../db/database';
import { TABLES_WITH_MONEY } from './dependents';

export async function hasAmounts(db: Db, businessId: string): Promise<boolean> {
  for (const table of TABLES_WITH_MONEY) {
    const anyRow = sql`select 1 from ${sql.table(table)} where "businessId" = ${businessId} limit 1`;
    if ((await anyRow.execute(db)).rows.length > 0) return true;
  }
  return false;
}

/** It has only ever had its owner, and nothing that books could hold. */
export async function isEmptyBusiness(db: Db, businessId: string): Promise<boolean> {
  const employee = await db
    .selectFrom('members')
    .select('id')
    .where('businessId', '=', businessId)
    .where('role', '!=', 'owner')
    .limit(1)
    .executeTakeFirst();
  return !employee && !(await hasAmounts(db, businessId));
}
