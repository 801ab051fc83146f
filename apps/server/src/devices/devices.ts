import { createHash } from 'node:crypto';
import { milliseconds } from 'date-fns';
import { LRUCache } from 'lru-cache';
import { READABLE_CHARACTERS } from '../auth/secrets';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { toIso } from '../db/values';

// No digits, which would read as part of the sale's serial number.
const LETTERS = READABLE_CHARACTERS.replace(/\d/g, '');
const PREFIX_LENGTH = 3;
const TRIES_PER_LENGTH = 8;
/** Devices sync every few seconds, and each write to note it would wait for the disk. */
const SYNC_TIME_STEP_MS = milliseconds({ minutes: 1 });
const TIMES_REMEMBERED = 4000;

interface Visit {
  businessId: string;
  id: string;
  now: number;
}

/** Drawn from the id, not counted: a restored database would hand a counted prefix out twice. */
function candidatePrefix(id: string, attempt: number): string {
  const digest = createHash('sha256').update(`${id} ${attempt}`).digest();
  const bytes = digest.subarray(0, PREFIX_LENGTH + Math.floor(attempt / TRIES_PER_LENGTH));
  return Array.from(bytes, (byte) => LETTERS[byte % LETTERS.length]).join('');
}

const selectDevice = prepared((db, { businessId, id }: Visit) =>
  db.selectFrom('devices').selectAll().where('businessId', '=', businessId).where('id', '=', id),
);

/** The device's sale-number prefix, which is unique in the business and the same on a repeat. */
export async function registerDevice(db: Db, visit: Visit): Promise<string> {
  const { businessId, id, now } = visit;
  for (let attempt = 0; ; attempt++) {
    const [device] = await selectDevice(db, visit);
    if (device) return device.prefix;
    await db
      .insertInto('devices')
      .values({ businessId, id, prefix: candidatePrefix(id, attempt), lastSyncAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

const isFresh = (at: number | null | undefined, now: number): at is number =>
  typeof at === 'number' && Math.abs(now - at) < SYNC_TIME_STEP_MS;

/** Notes when devices sync and sell. It remembers the times that it has read, to ask less often. */
export class SyncTimes {
  private readonly stored = new LRUCache<string, number>({ max: TIMES_REMEMBERED });

  async note(db: Db, visit: Visit, sold: boolean): Promise<void> {
    const { businessId, id, now } = visit;
    const key = `${businessId} ${id} ${sold}`;
    if (isFresh(this.stored.get(key), now)) return;
    const [device] = await selectDevice(db, visit);
    const at = sold ? device?.lastSoldAt : device?.lastSyncAt;
    if (isFresh(at, now)) return void this.stored.set(key, at);
    // A restored database may have forgotten a device that is still selling.
    if (!device && sold) await registerDevice(db, visit);
    if (!device && !sold) return;
    await db
      .updateTable('devices')
      .set({ lastSyncAt: now, lastSoldAt: sold ? now : undefined })
      .where('businessId', '=', businessId)
      .where('id', '=', id)
      .execute();
  }
}

export async function sellingDevices(
  db: Db,
  businessId: string,
  since: number,
): Promise<{ prefix: string; lastSyncAt: string }[]> {
  const rows = await db
    .selectFrom('devices')
    .select(['prefix', 'lastSyncAt'])
    .where('businessId', '=', businessId)
    .where('lastSoldAt', '>=', since)
    .orderBy('prefix')
    .execute();
  return rows.map(({ prefix, lastSyncAt }) => ({ prefix, lastSyncAt: toIso(lastSyncAt) }));
}
