import { milliseconds } from 'date-fns/milliseconds';
import { RuleError } from '../input/problems';
import type { LocalDate } from '../time/periods';
import { attendanceKey, type Attendance } from './records';
import type { Workday } from './workday';

const LONGEST_SHIFT_MS = milliseconds({ hours: 18 });

type ClockedDay = Attendance & { clockIn: string };

interface Clocking {
  at: number;
  offline: boolean;
}

export function blankDay(memberId: string, date: LocalDate): Attendance {
  const nothing = { clockIn: null, clockOut: null, photoKey: null, note: null };
  const id = attendanceKey(memberId, date);
  return { id, memberId, date, status: 'absent', offline: false, marked: false, ...nothing };
}

/** Nobody has clocked in or marked it, so it is an absence only if the member was expected. */
export function isBlankDay({ clockIn, marked }: Attendance): boolean {
  return clockIn === null && !marked;
}

export function latestClockIn(
  days: readonly Attendance[],
  memberId: string,
): ClockedDay | undefined {
  return days
    .filter((day): day is ClockedDay => day.memberId === memberId && day.clockIn !== null)
    .sort((a, b) => a.date.localeCompare(b.date))
    .pop();
}

/** It has been open too long for any shift, so no clock-out at `now` or later closes it. */
export function hasNoClockOut({ clockIn, clockOut }: Attendance, now: number): boolean {
  return clockIn !== null && clockOut === null && now - Date.parse(clockIn) >= LONGEST_SHIFT_MS;
}

/** The earliest clock-in of a day stands: undefined if this is not it. It replaces a mark. */
export function withClockIn(
  day: Attendance,
  {
    at,
    offline,
    status,
    photoKey,
  }: Clocking & Pick<Workday, 'status'> & { photoKey?: string | null },
): Attendance | undefined {
  if (day.clockIn !== null && Date.parse(day.clockIn) <= at) return undefined;
  const clockIn = new Date(at).toISOString();
  return { ...day, status, clockIn, offline, marked: false, photoKey: photoKey ?? day.photoKey };
}

/**
 * Closes the latest record that the member had begun by then, unless it was forgotten. `date` is
 * the clock-out's calendar day.
 */
export function withClockOut(
  days: readonly Attendance[],
  { memberId, date, at, offline }: Clocking & Pick<Attendance, 'memberId' | 'date'>,
): Attendance | undefined {
  const begun = days.filter((day) => day.date <= date || Date.parse(day.clockIn ?? '') <= at);
  const day = latestClockIn(begun, memberId);
  if (!day || day.clockOut !== null) throw new RuleError('no_clock_in');
  if (hasNoClockOut(day, at)) return undefined;
  // The two times may come from different clocks.
  const clockOut = new Date(Math.max(at, Date.parse(day.clockIn))).toISOString();
  return { ...day, clockOut, offline: offline || day.offline };
}

export function withMark(
  day: Attendance,
  { status, note }: { status: 'leave' | 'absent'; note?: string },
): Attendance {
  if (day.clockIn !== null) throw new RuleError('already_clocked_in', 'date');
  return { ...day, status, marked: true, note: note || null };
}

/** A clock-in has replaced its mark already. */
export function withoutMark(day: Attendance): Attendance {
  return day.clockIn === null ? blankDay(day.memberId, day.date) : day;
}
