import { sha256 } from '../auth/secrets';
import type { Db } from '../db/database';

export async function notePurge(db: Db, businessId: string): Promise<void> {
  await db
    .insertInto('purgedBusinesses')
    .values({ idHash: sha256(businessId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A business that is merely unknown is not purged: the server may be restored, or another one. */
export async function wasPurged(db: Db, businessId: string): Promise<boolean> {
  const note = await db
    .selectFrom('purgedBusinesses')
    .select('idHash')
    .where('idHash', '=', sha256(businessId))
    .executeTakeFirst();
  return note !== undefined;
}
