import { drawerChangeOf, sumFigures, type Business, type Money } from '@cashier/core';
import type { Db } from '../db/database';
import { split } from '../db/exact-sums';
import { toIso } from '../db/values';
import { addShiftCash, writeExpected } from './settle-shifts';
import { loadShiftReport } from './shift-report';
import { loadExpected } from './shift-store';
import type { ShiftRow } from './tables';

/** The shifts whose stored figures differ from their records, each with what it should expect. */
async function wrongShifts(db: Db, business: Business): Promise<[ShiftRow, Money][]> {
  const shifts = db.selectFrom('shifts').selectAll().where('businessId', '=', business.id);
  const wrong: [ShiftRow, Money][] = [];
  for (const shift of await shifts.orderBy('createdAt').execute()) {
    const change = drawerChangeOf(await loadShiftReport(db, business, shift));
    const expected = sumFigures(shift.float, change);
    const stored = [shift.expected, await loadExpected(db, shift)];
    if (stored.some((amount) => amount !== expected)) wrong.push([shift, expected]);
  }
  return wrong;
}

export async function checkShifts(db: Db, business: Business): Promise<string[]> {
  return (await wrongShifts(db, business)).map(
    ([{ createdAt }]) => `The shift opened at ${toIso(createdAt)} differs from its records.`,
  );
}

/** Their differences reach the totals when the days are counted again. */
export async function repairShifts(db: Db, business: Business): Promise<void> {
  for (const [shift, expected] of await wrongShifts(db, business)) {
    const key = { businessId: business.id, id: shift.id };
    const lacking = BigInt(expected) - BigInt(await loadExpected(db, shift));
    await addShiftCash(db, [{ ...key, ...split(lacking) }]);
    await writeExpected(db, { ...key, expected });
  }
}
