import { compareText, type ListedDevice } from '@cashier/core';
import type { Db } from '../db/database';
import { toIso } from '../db/values';
import { Refusal } from '../http/refusal';

function signInsOf(db: Db, businessId: string) {
  return db
    .selectFrom('members')
    .innerJoin('sessions', 'sessions.userId', 'members.userId')
    .where('members.businessId', '=', businessId);
}

/** The last seen first. */
export async function listDevices(
  db: Db,
  businessId: string,
  now: number,
): Promise<ListedDevice[]> {
  const devices = await db
    .selectFrom('devices')
    .selectAll()
    .where('businessId', '=', businessId)
    .execute();
  const signIns = await signInsOf(db, businessId)
    .select(['members.id', 'sessions.deviceId'])
    .where('sessions.expiresAt', '>', now)
    .execute();
  return devices
    .sort((a, b) => b.lastSyncAt - a.lastSyncAt)
    .map(({ id, prefix, lastSyncAt }) => {
      const memberIds = signIns.filter(({ deviceId }) => deviceId === id).map((row) => row.id);
      const each = [...new Set(memberIds)].sort(compareText);
      return { id, prefix, lastSyncAt: toIso(lastSyncAt), memberIds: each };
    });
}

/** Ends every sign-in of the business on the device, and what its managers' PINs can approve. */
export async function signOutDevice(db: Db, businessId: string, deviceId: string): Promise<void> {
  const device = await db
    .selectFrom('devices')
    .select('id')
    .where((row) => row.and({ businessId, id: deviceId }))
    .executeTakeFirst();
  if (!device) throw new Refusal('not_found');
  const there = signInsOf(db, businessId).where('sessions.deviceId', '=', deviceId);
  await db.deleteFrom('sessions').where('id', 'in', there.select('sessions.id')).execute();
  await db
    .deleteFrom('enrolments')
    .where((row) => row.and({ businessId, deviceId }))
    .execute();
}
