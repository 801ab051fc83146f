import { DELETION_DAYS } from '@cashier/core';
import { milliseconds } from 'date-fns';
import { beginChange } from '../changes/change-counter';
import type { Database, Db } from '../db/database';
import { toFlag } from '../db/values';
import { isSameServer, NO_ACCESS, readAccess, type Access } from './access';
import { carryAccess } from './carry-access';
import { latestRestore } from './restores';

/** Written with the restored data, so that no kill can leave that data with its old passwords. */
export const PENDING_RESTORE = 'pendingRestore';

export interface PendingRestore {
  restoredAt: number;
  kept: Access;
}

const DAYS_TO_CANCEL = 7;

/** The owner may have cancelled since the backup, and a purge cannot be undone. */
async function leaveTimeToCancel(db: Db, businessId: string, now: number): Promise<void> {
  const earliest = now - milliseconds({ days: DELETION_DAYS - DAYS_TO_CANCEL });
  await db
    .updateTable('businesses')
    .set({ deletionRequestedAt: earliest })
    .where('id', '=', businessId)
    .where('deletionRequestedAt', '<', earliest)
    .execute();
}

/** Any of them may have been dismissed since the backup. */
async function shutOutUnknownStaff(db: Db, businessId: string, kept: Access): Promise<void> {
  const known = kept.members.filter((member) => member.businessId === businessId);
  let staff = db
    .updateTable('members')
    .set({ active: 0, unconfirmed: 1 })
    .where((row) => row.and({ businessId, active: 1 }))
    .where('role', '<>', 'owner');
  for (const { id } of known) staff = staff.where('id', '<>', id);
  await staff.execute();
}

async function noteRestore(db: Db, businessId: string, pending: PendingRestore): Promise<void> {
  const { changeSeq } = await beginChange(db, businessId);
  const business = db.updateTable('businesses').where('id', '=', businessId);
  await business.set({ profileChangeSeq: changeSeq }).execute();
  await db.updateTable('members').set({ changeSeq }).where('businessId', '=', businessId).execute();

  const { backupSyncedAt } = await db
    .selectFrom('devices')
    .select(({ fn }) => fn.max<number | null>('lastSyncAt').as('backupSyncedAt'))
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow();
  const previous = (await latestRestore(db, businessId))?.restoredAt ?? 0;
  const restoredAt = Math.max(pending.restoredAt, previous + 1);
  const accountsKept = toFlag(pending.kept.businesses.some(({ id }) => id === businessId));
  await db
    .insertInto('restores')
    .values({ businessId, restoredAt, changeSeq, backupSyncedAt, accountsKept })
    .execute();
}

/** Makes restored data safe to serve. Answers whether the replaced database's accounts were kept. */
export async function settleRestore(db: Db, pending: PendingRestore): Promise<boolean> {
  const { restoredAt } = pending;
  const isKept = isSameServer(pending.kept, await readAccess(db));
  const kept = isKept ? pending.kept : NO_ACCESS;
  await carryAccess(db, kept, restoredAt);
  const known = new Set(kept.businesses.map(({ id }) => id));
  for (const { id } of await db.selectFrom('businesses').select('id').execute()) {
    if (!known.has(id)) await leaveTimeToCancel(db, id, restoredAt);
    await shutOutUnknownStaff(db, id, kept);
    await noteRestore(db, id, { restoredAt, kept });
  }
  return isKept;
}

/** Run by the restore, and at every start in case that was cut short. */
export function finishRestore(database: Database): Promise<boolean> {
  return database.write(async (db) => {
    const pending = await db
      .deleteFrom('settings')
      .where('name', '=', PENDING_RESTORE)
      .returning('value')
      .executeTakeFirst();
    return pending ? settleRestore(db, JSON.parse(pending.value) as PendingRestore) : false;
  });
}
