import { sql, type Kysely } from 'kysely';
import type { Engine } from '../database';
import { plainTable } from './business-table';

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await db.schema.alterTable('members').addColumn('formerUserId', 'text').execute();
  await db.schema
    .createIndex('members_formerUserId')
    .on('members')
    .column('formerUserId')
    .execute();
  await plainTable(db, engine, 'purgedBusinesses', ['idHash'], { idHash: 'text' });

  // Earlier shift starts were not kept, so the present one stands for them.
  await db.schema.alterTable('memberTerms').addColumn('shiftStart', 'text').execute();
  await sql`update "memberTerms" set "shiftStart" = (select "shiftStart" from members
    where "businessId" = "memberTerms"."businessId" and id = "memberTerms"."memberId")`.execute(db);

  await db.schema
    .alterTable('attendance')
    .addColumn('marked', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`update attendance set marked = 1 where "clockIn" is null`.execute(db);
}
