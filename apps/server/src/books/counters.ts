import { RuleError } from '@cashier/core';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { BooksRow } from './tables';
import { insertOrReplace } from '../db/upsert';

/** Before any record: an item's first version is in force from here. */
export const DAWN_OF_TIME = Date.UTC(1000, 0);
export const END_OF_TIME = Date.UTC(9000, 0);

// Half of what a number holds exactly, so that a figure less another is exact too.
const MAX_VOLUME = 2 ** 52;

const findBooks = prepared((db, p: { businessId: string }) =>
  db.selectFrom('books').selectAll().where('businessId', '=', p.businessId),
);

const writeBooks = insertOrReplace(
  'books',
  [],
  ['arrivals', 'lastEditAt', 'volume', 'voidedVolume'],
);

export async function loadCounters(db: Db, businessId: string): Promise<BooksRow> {
  const [row] = await findBooks(db, { businessId });
  return row ?? { businessId, arrivals: 0, lastEditAt: DAWN_OF_TIME, volume: 0, voidedVolume: 0 };
}

export function saveCounters(db: Db, counters: BooksRow): Promise<void> {
  return writeBooks(db, [counters]);
}

/** Refusing the one record that is too much keeps every later report exact. */
export function addVolume(
  counters: BooksRow,
  counter: 'volume' | 'voidedVolume',
  amount: number,
): void {
  counters[counter] += amount;
  if (counters[counter] > MAX_VOLUME) throw new RuleError('books_too_large');
}
