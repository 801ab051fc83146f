import type { Money } from '@cashier/core';
import { postShift } from '../books/post-rows';
import type { Tally } from '../books/tally';
import { currentChange } from '../changes/current-change';
import type { Db } from '../db/database';
import { split } from '../db/exact-sums';
import { prepared } from '../db/prepared';
import { insertOrAdd } from '../db/upsert';
import { findShifts, loadExpected } from './shift-store';

export const addShiftCash = insertOrAdd('shiftCash', ['id'], ['billions', 'amount']);

export const writeExpected = prepared(
  (db, p: { businessId: string; id: string; expected: Money }) =>
    db
      .updateTable('shifts')
      .set({ expected: p.expected, changeSeq: currentChange(p.businessId) })
      .where('businessId', '=', p.businessId)
      .where('id', '=', p.id),
);

/**
 * Stores what a tally's records do to their shifts' drawers. Where a shift has closed, the tally
 * gains the change in its difference, so a late or corrected record puts that right.
 */
export async function settleShifts(db: Db, tally: Tally): Promise<void> {
  const businessId = tally.business.id;
  const changes = tally.shiftCash.rows();
  if (changes.length === 0) return;
  await addShiftCash(
    db,
    changes.map(({ id, amount }) => ({ businessId, id, ...split(amount) })),
  );
  const ids = changes.map(({ id }) => id);
  for (const shift of await findShifts(db, businessId, ids)) {
    const expected = await loadExpected(db, shift);
    postShift(tally, shift, -1);
    postShift(tally, { ...shift, expected }, 1);
    await writeExpected(db, { businessId, id: shift.id, expected });
  }
}
