import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessTable } from './business-table';

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await db.schema
    .alterTable('businesses')
    .addColumn('discountLimitPct', 'double precision')
    .execute();
  await db.schema.alterTable('sessions').addColumn('deviceId', 'text').execute();
  await businessTable(db, engine, 'enrolments', ['deviceId', 'memberId', 'key'], {
    deviceId: 'text',
    memberId: 'text',
    key: 'text',
  });
  await businessTable(db, engine, 'approvals', ['id'], {
    id: 'text',
    act: 'text',
    createdAt: 'bigint',
    saleId: 'text',
    number: 'text',
    amount: 'bigint',
    memberId: 'text',
    approvedBy: 'text',
    deviceId: 'text',
  });
  await db.schema
    .createIndex('approvalsByTime')
    .on('approvals')
    .columns(['businessId', 'createdAt', 'id'])
    .execute();
}
