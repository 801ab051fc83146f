import { blankDay, shiftDate, type Attendance, type LocalDate } from '@cashier/core';
import type { Push } from '../changes/push-context';
import { toFlag, toIsoOrNull } from '../db/values';
import type { AttendanceRow } from './tables';

export function toAttendance(row: AttendanceRow): Attendance {
  return {
    id: row.id,
    memberId: row.memberId,
    date: row.date,
    status: row.status,
    clockIn: toIsoOrNull(row.clockIn),
    clockOut: toIsoOrNull(row.clockOut),
    offline: row.offline === 1,
    marked: row.marked === 1,
    photoKey: row.photoKey,
    note: row.note,
  };
}

/** The member's record of that day, or a blank one. */
export async function dayOf(
  { db, business }: Push,
  memberId: string,
  date: LocalDate,
): Promise<Attendance> {
  const row = await db
    .selectFrom('attendance')
    .selectAll()
    .where((each) => each.and({ businessId: business.id, memberId, date }))
    .executeTakeFirst();
  return row ? toAttendance(row) : blankDay(memberId, date);
}

/** The sender's latest clock-ins: one made on `date` may belong to the day before or after. */
export async function clockInsAround(
  { db, business, member }: Push,
  date: LocalDate,
): Promise<Attendance[]> {
  const rows = await db
    .selectFrom('attendance')
    .selectAll()
    .where((each) => each.and({ businessId: business.id, memberId: member.id }))
    .where('date', '<=', shiftDate(date, 1))
    .where('clockIn', 'is not', null)
    .orderBy('date', 'desc')
    .limit(3)
    .execute();
  return rows.map(toAttendance);
}

/** A `shiftStart` comes with a clock-in, and is otherwise left as it is. */
export async function saveDay(
  { db, business, changeSeq }: Push,
  day: Attendance & Partial<Pick<AttendanceRow, 'shiftStart'>>,
): Promise<void> {
  const row = {
    ...day,
    businessId: business.id,
    clockIn: day.clockIn === null ? null : Date.parse(day.clockIn),
    clockOut: day.clockOut === null ? null : Date.parse(day.clockOut),
    offline: toFlag(day.offline),
    marked: toFlag(day.marked),
    changeSeq,
  };
  await db
    .insertInto('attendance')
    .values(row)
    .onConflict((conflict) => conflict.columns(['businessId', 'memberId', 'date']).doUpdateSet(row))
    .execute();
}
