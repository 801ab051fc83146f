import type { Kysely } from 'kysely';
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
}
