import { sql, type Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessIndexes, type Index } from './business-indexes';
import { businessTable } from './business-table';

const IN_SHIFT = '"shiftId" is not null';

const INDEXES: Index[] = [
  ['shifts', 'ByChange', ['changeSeq', 'id']],
  ['shifts', 'ByTime', ['createdAt', 'arrival']],
  ['shifts', 'ByClose', ['closedAt']],
  ['sales', 'ByShift', ['shiftId', 'createdAt', 'arrival'], IN_SHIFT],
  ['refunds', 'ByShift', ['shiftId'], IN_SHIFT],
  ['stockMoves', 'ByShift', ['shiftId'], IN_SHIFT],
  ['expenses', 'ByShift', ['shiftId'], IN_SHIFT],
  ['moneyMoves', 'ByShift', ['shiftId'], IN_SHIFT],
];

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await sql`alter table "businesses" add column "useShifts" bigint not null default 0`.execute(db);
  for (const table of ['sales', 'expenses', 'moneyMoves']) {
    await db.schema.alterTable(table).addColumn('shiftId', 'text').execute();
  }
  await businessTable(db, engine, 'shifts', ['id'], {
    id: 'text',
    createdAt: 'bigint',
    arrival: 'bigint',
    memberId: 'text',
    deviceId: 'text?',
    float: 'bigint',
    firstFloat: 'bigint',
    counts: 'text',
    closedAt: 'bigint?',
    closeArrival: 'bigint',
    counted: 'bigint?',
    expected: 'bigint',
    changeSeq: 'bigint',
  });
  await businessTable(db, engine, 'shiftCash', ['id'], {
    id: 'text',
    billions: 'bigint',
    amount: 'bigint',
  });
  await businessIndexes(db, INDEXES);
}
