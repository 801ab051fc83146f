import { clockInStatus } from '@cashier/core';
import { dayAt, wallClockIn } from '../business/time-zone';
import type { Push } from '../changes/push-context';
import { dayOf, saveDay } from './records';

/** Moves each clock-in to its day in the new time zone. One whose new day has another stays put. */
export async function refileAttendance({ db, business, changeSeq }: Push): Promise<void> {
  const { id: businessId, timeZone } = business;
  const ofBusiness = db.selectFrom('attendance').selectAll().where('businessId', '=', businessId);
  const rows = await ofBusiness
    .where('clockIn', 'is not', null)
    .$narrowType<{ clockIn: number }>()
    .orderBy('date')
    .execute();
  // Taken from the end that they move towards, so that each finds its new day vacated.
  const movesLater = rows.some((row) => dayAt(row.clockIn, timeZone) > row.date);

  for (const row of movesLater ? rows.toReversed() : rows) {
    const status = clockInStatus(wallClockIn(row.clockIn, timeZone), row.shiftStart);
    const date = dayAt(row.clockIn, timeZone);
    const target = date === row.date ? row : await dayOf(db, businessId, row.memberId, date);
    if (target.clockIn === null) {
      await db
        .deleteFrom('attendance')
        .where('businessId', '=', businessId)
        .where('memberId', '=', row.memberId)
        .where('date', '=', row.date)
        .execute();
      await saveDay(db, {
        ...row,
        id: target.id,
        date,
        status,
        note: row.note ?? target.note,
        changeSeq,
      });
    } else if (status !== row.status) {
      await saveDay(db, { ...row, status, changeSeq });
    }
  }
}
