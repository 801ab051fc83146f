import type { Database, Work } from '../db/database';
import { givingWayBetweenStatements } from '../db/giving-way';
import { finishRework, isBehind } from './rework';

/** As `database.read`, in a snapshot whose figures all follow from its records. It waits for one. */
export async function readBooks<T>(
  database: Database,
  businessId: string,
  work: Work<T>,
  snapshot: Database['read'] = database.read,
): Promise<T> {
  for (;;) {
    const read = await snapshot(async (db) =>
      (await isBehind(db, businessId))
        ? undefined
        : { result: await work(givingWayBetweenStatements(db)) },
    );
    if (read) return read.result;
    await finishRework(database, businessId);
  }
}

/** The database, with every read waiting for one business's books. */
export function settledBooks(database: Database, businessId: string): Database {
  return { ...database, read: (work) => readBooks(database, businessId, work) };
}
