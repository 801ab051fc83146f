import { RECENT_DAYS, type Finding } from '@cashier/core';
import { milliseconds } from 'date-fns';
import { latestRestore } from '../backup/restores';
import type { Db } from '../db/database';
import { toIsoOrNull } from '../db/values';

const IN_USE_MS = milliseconds({ days: RECENT_DAYS });

/** The latest restore, with how much has come back and the devices that are still to sync. */
export async function restoreFindings(db: Db, businessId: string): Promise<Finding[]> {
  const restore = await latestRestore(db, businessId);
  if (!restore) return [];
  const { restoredAt, backupSyncedAt, changeSeq } = restore;
  const { count } = await db
    .selectFrom('returnedCopies')
    .select((row) => row.fn.countAll<number>().as('count'))
    .where('businessId', '=', businessId)
    .where('changeSeq', '>=', changeSeq)
    .where('waitsFor', 'is', null)
    .executeTakeFirstOrThrow();
  const silent = await db
    .selectFrom('devices')
    .select('prefix')
    .where('businessId', '=', businessId)
    .where('lastSyncAt', '<=', backupSyncedAt ?? 0)
    .where('lastSyncAt', '>', (backupSyncedAt ?? 0) - IN_USE_MS)
    .orderBy('prefix')
    .execute();
  const facts = {
    backupAt: toIsoOrNull(backupSyncedAt),
    broughtBack: count,
    silentDevices: silent.map(({ prefix }) => prefix),
  };
  return [{ kind: 'restored', key: String(restoredAt), at: restoredAt, facts }];
}
