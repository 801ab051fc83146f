import { sql, type Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessTable, plainTable } from './business-table';

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'restores', ['restoredAt'], {
    restoredAt: 'bigint',
    changeSeq: 'bigint',
    backupSyncedAt: 'bigint?',
    accountsKept: 'bigint',
  });
  await db.schema
    .alterTable('members')
    .addColumn('unconfirmed', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await plainTable(db, engine, 'removedUsers', ['idHash'], { idHash: 'text' });
  await businessTable(db, engine, 'unusedPhotos', ['key'], { key: 'text', since: 'bigint' });
  await sql`create index "photosBySize" on "photos" ("businessId", length("bytes"))`.execute(db);
}
