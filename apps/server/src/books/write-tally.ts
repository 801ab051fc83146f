import type { Db } from '../db/database';
import { reworkDues } from '../money/dues';
import { countsAfter, settleCounts } from '../money/settle-counts';
import { settleShifts } from '../shifts/settle-shifts';
import type { Tally } from './tally';
import { writeTotals } from './write-totals';

/** Stores a tally, with what follows from it: what shifts and counts found, and what falls due. */
export async function writeTally(db: Db, tally: Tally): Promise<void> {
  const { business, moneyChanges } = tally;
  await settleShifts(db, tally);
  await reworkDues(db, business.id, await writeTotals(db, tally));
  await settleCounts(db, business, await countsAfter(db, business.id, moneyChanges));
}
