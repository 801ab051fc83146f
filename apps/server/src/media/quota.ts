import { sql } from 'kysely';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';

export const DEFAULT_PHOTO_QUOTA_MB = 2048;

const MEGABYTE = 1024 * 1024;
/** A tiny photo still takes a row, so their number is bounded too. */
const LEAST_BYTES_EACH = 32 * 1024;

export async function requireRoomForPhoto(
  db: Db,
  businessId: string,
  { length }: Buffer,
  quotaMb = DEFAULT_PHOTO_QUOTA_MB,
): Promise<void> {
  const { count, bytes } = await db
    .selectFrom('photos')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      sql<number | null>`sum(length("bytes"))`.as('bytes'),
    ])
    .where('businessId', '=', businessId)
    .executeTakeFirstOrThrow();
  const needed = Math.max((bytes ?? 0) + length, (count + 1) * LEAST_BYTES_EACH);
  if (needed > quotaMb * MEGABYTE) throw new Refusal('photo_quota');
}
