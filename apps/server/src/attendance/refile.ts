import { workdayOf } from '@cashier/core';
import { wallClockIn } from '../business/time-zone';
import type { Push } from '../changes/push-context';
import { dayOf, saveDay, toAttendance } from './records';

/** Moves each clock-in to its day in the new time zone. One whose new day has another stays put. */
export async function refileAttendance(push: Push): Promise<void> {
  const { db, business } = push;
  const rows = await db
    .selectFrom('attendance')
    .selectAll()
    .where('businessId', '=', business.id)
    .where('clockIn', 'is not', null)
    .$narrowType<{ clockIn: number }>()
    .orderBy('date')
    .execute();
  const moves = rows.map((row) => ({
    row,
    ...workdayOf(wallClockIn(row.clockIn, business.timeZone), row.shiftStart),
  }));
  // Taken from the end that they move towards, so that each finds its new day vacated.
  const movesLater = moves.some(({ row, date }) => date > row.date);

  for (const { row, date, status } of movesLater ? moves.toReversed() : moves) {
    const day = { ...toAttendance(row), shiftStart: row.shiftStart, status };
    const target = date === row.date ? day : await dayOf(push, row.memberId, date);
    if (target.clockIn === null) {
      await db
        .deleteFrom('attendance')
        .where((each) =>
          each.and({ businessId: business.id, memberId: row.memberId, date: row.date }),
        )
        .execute();
      await saveDay(push, { ...day, id: target.id, date, note: row.note ?? target.note });
    } else if (status !== row.status) {
      await saveDay(push, day);
    }
  }
}
