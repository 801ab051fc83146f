import type { Attendance, LocalDate } from '@cashier/core';
import type { Db } from '../db/database';
import { toIsoOrNull } from '../db/values';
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
    photoKey: row.photoKey,
    note: row.note,
  };
}

export function absentDay(businessId: string, memberId: string, date: LocalDate): AttendanceRow {
  const nothing = { clockIn: null, clockOut: null, shiftStart: null, photoKey: null, note: null };
  const id = `${memberId}/${date}`;
  return { businessId, id, memberId, date, status: 'absent', offline: 0, changeSeq: 0, ...nothing };
}

/** The member's record of that day, or a new one. */
export async function dayOf(
  db: Db,
  businessId: string,
  memberId: string,
  date: LocalDate,
): Promise<AttendanceRow> {
  const row = await db
    .selectFrom('attendance')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('memberId', '=', memberId)
    .where('date', '=', date)
    .executeTakeFirst();
  return row ?? absentDay(businessId, memberId, date);
}

export async function saveDay(db: Db, day: AttendanceRow): Promise<void> {
  await db
    .insertInto('attendance')
    .values(day)
    .onConflict((conflict) => conflict.columns(['businessId', 'memberId', 'date']).doUpdateSet(day))
    .execute();
}
