import type { Push } from '../changes/push-context';
import { loadCounters, saveCounters } from './counters';
import { Tally } from './tally';
import { writeTally } from './write-tally';

/** The number of a record that arrives now, which orders it among those of the same time. */
export async function nextArrival({ db, business }: Push): Promise<number> {
  const counters = await loadCounters(db, business.id);
  await saveCounters(db, { ...counters, arrivals: counters.arrivals + 1 });
  return counters.arrivals + 1;
}

/** For a record that moves no stock: takes its old row out of the books, and puts its new one in. */
export function repost<Row>(
  { db, business }: Push,
  post: (tally: Tally, row: Row, sign: 1 | -1) => void,
  before: Row | undefined,
  after: Row,
): Promise<void> {
  const tally = new Tally(business);
  if (before) post(tally, before, -1);
  post(tally, after, 1);
  return writeTally(db, tally);
}
