import { sql, type Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessTable } from './business-table';

async function createCopies(db: Kysely<unknown>, engine: Engine): Promise<void> {
  const large = { rowid: true };
  await db.schema.alterTable('acceptedItems').addColumn('changeSeq', 'bigint').execute();
  await businessTable(
    db,
    engine,
    'recentCopies',
    ['changeSeq'],
    { changeSeq: 'bigint', expiresAt: 'bigint', copies: 'text' },
    large,
  );
  await businessTable(
    db,
    engine,
    'returnedCopies',
    ['id'],
    {
      id: 'text',
      key: 'text',
      order: 'bigint',
      changeSeq: 'bigint',
      expiresAt: 'bigint',
      waitsFor: 'text?',
      seal: 'text',
    },
    large,
  );
  const index = (name: string) => db.schema.createIndex(name).on('returnedCopies');
  await index('returnedCopiesByKey').columns(['businessId', 'key']).execute();
  await index('returnedCopiesWaiting')
    .column('businessId')
    .where(sql.ref('waitsFor'), 'is not', null)
    .execute();
  await businessTable(db, engine, 'standIns', ['id'], { id: 'text' });
}

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await createCopies(db, engine);
  await db.schema.alterTable('businesses').addColumn('lastOrder', 'bigint').execute();
  await sql`
    update "businesses" set "lastOrder" = 1000 * (
      select max("createdAt") from "sales" where "sales"."businessId" = "businesses"."id")`.execute(
    db,
  );
}
