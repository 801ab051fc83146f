import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { BooksRow } from './tables';
import { insertOrReplace } from '../db/upsert';

/** Before any record: an item's first version is in force from here. */
export const DAWN_OF_TIME = Date.UTC(1000, 0);
export const END_OF_TIME = Date.UTC(9000, 0);

const findBooks = prepared((db, p: { businessId: string }) =>
  db.selectFrom('books').selectAll().where('businessId', '=', p.businessId),
);

const writeBooks = insertOrReplace(
  'books',
  [],
  ['arrivals', 'lastEditAt', 'reworkFrom', 'reworkTo'],
);

export async function loadCounters(db: Db, businessId: string): Promise<BooksRow> {
  const [row] = await findBooks(db, { businessId });
  return (
    row ?? { businessId, arrivals: 0, lastEditAt: DAWN_OF_TIME, reworkFrom: null, reworkTo: 0 }
  );
}

export function saveCounters(db: Db, counters: BooksRow): Promise<void> {
  return writeBooks(db, [counters]);
}
