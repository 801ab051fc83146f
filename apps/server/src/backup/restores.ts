import type { Push } from '../changes/push-context';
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

/** A lost item shows that the database was put back, if only by copying its file. */
export async function noteUnannouncedRestore(
  { db, business, changeSeq, now }: Push,
  lostAt: number,
): Promise<void> {
  if (((await latestRestore(db, business.id))?.restoredAt ?? -Infinity) >= lostAt) return;
  const restore = { businessId: business.id, restoredAt: Math.max(now, lostAt), changeSeq };
  await db
    .insertInto('restores')
    .values({ ...restore, backupSyncedAt: null, accountsKept: 0 })
    .execute();
}
