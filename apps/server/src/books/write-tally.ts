import type { Db } from '../db/database';
import { reworkDues } from '../money/dues';
import { countsAfter, settleCounts } from '../money/settle-counts';
import type { Tally } from './tally';
import { writeTotals } from './write-totals';

/** Stores a tally, with what follows from it: what later counts found, and what falls due. */
export async function writeTally(db: Db, tally: Tally): Promise<void> {
  const { business, moneyChanges } = tally;
  await reworkDues(db, business.id, await writeTotals(db, tally));
  await settleCounts(db, business, await countsAfter(db, business.id, moneyChanges));
}
