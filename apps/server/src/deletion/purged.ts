import { sha256 } from '../auth/secrets';
import type { Db } from '../db/database';

type Notes = 'purgedBusinesses' | 'removedUsers';

const noteIn =
  (table: Notes) =>
  async (db: Db, id: string): Promise<void> => {
    await db
      .insertInto(table)
      .values({ idHash: sha256(id) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  };

const isNotedIn =
  (table: Notes) =>
  async (db: Db, id: string): Promise<boolean> => {
    const notes = db.selectFrom(table).select('idHash').where('idHash', '=', sha256(id));
    return (await notes.executeTakeFirst()) !== undefined;
  };

export const notePurge = noteIn('purgedBusinesses');
export const noteRemoval = noteIn('removedUsers');

/** A business that is merely unknown is not purged: the server may be restored, or another one. */
export const wasPurged = isNotedIn('purgedBusinesses');
export const wasRemoved = isNotedIn('removedUsers');
