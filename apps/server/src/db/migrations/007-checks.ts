import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessTable } from './business-table';

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'checks', ['kind', 'key'], {
    kind: 'text',
    key: 'text',
    at: 'bigint',
    facts: 'text',
  });
  await businessTable(db, engine, 'pastPrices', ['ofId', 'until'], {
    ofId: 'text',
    until: 'bigint',
    prices: 'text',
  });
  await businessTable(db, engine, 'checkMarks', ['checkId'], {
    checkId: 'text',
    mark: 'text',
    memberId: 'text',
    markedAt: 'bigint',
  });
}
