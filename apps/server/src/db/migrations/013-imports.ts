import type { Kysely } from 'kysely';
import type { Engine } from '../database';
import { businessTable } from './business-table';

export async function up(db: Kysely<unknown>, engine: Engine): Promise<void> {
  await businessTable(db, engine, 'imports', [], {
    id: 'text',
    memberId: 'text',
    reason: 'text',
    sliceCount: 'bigint?',
  });
  const slice = { position: 'bigint', changes: 'text' } as const;
  await businessTable(db, engine, 'importSlices', ['position'], slice, { rowid: true });
}
