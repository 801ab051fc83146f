import type { Db } from '../db/database';
import type { RestoreRow } from './tables';

export function latestRestore(db: Db, businessId: string): Promise<RestoreRow | undefined> {
  return db
    .selectFrom('restores')
    .selectAll()
    .where('businessId', '=', businessId)
    .orderBy('restoredAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}
