import {
  attendanceKey,
  clockInStatus,
  localDateAt,
  RuleError,
  wallClockAt,
  type Attendance,
  type LocalDate,
} from '@cashier/core';
import type { Draft } from '../records/draft';
import type { Effects } from '../records/effect';

function dayOf(draft: Draft, memberId: string, date: LocalDate): Attendance {
  const id = attendanceKey(memberId, date);
  const nothing = { clockIn: null, clockOut: null, offline: false, photoKey: null, note: null };
  return draft.get('attendance', id) ?? { id, memberId, date, status: 'absent', ...nothing };
}

export function latestClockIn(
  days: readonly Attendance[],
  memberId: string,
): Attendance | undefined {
  return days
    .filter((day) => day.memberId === memberId && day.clockIn !== null)
    .sort((a, b) => a.date.localeCompare(b.date))
    .pop();
}

export const attendanceEffects: Effects<
  'attendance.clock_in' | 'attendance.clock_out' | 'attendance.photo' | 'attendance.mark'
> = {
  'attendance.clock_in'({ payload, memberId, createdAt }, { draft, utcOffsetMinutes }) {
    const day = dayOf(draft, memberId, localDateAt(createdAt, utcOffsetMinutes));
    if (day.clockIn !== null) return;
    const shiftStart = draft.get('members', memberId)?.shiftStart ?? null;
    draft.put('attendance', {
      ...day,
      status: clockInStatus(wallClockAt(createdAt, utcOffsetMinutes), shiftStart),
      clockIn: createdAt,
      offline: payload.offline,
      photoKey: payload.photoKey ?? null,
    });
  },

  'attendance.clock_out'({ memberId, createdAt }, { draft }) {
    const day = latestClockIn(draft.all('attendance'), memberId);
    if (!day || day.clockOut !== null) throw new RuleError('no_clock_in');
    draft.put('attendance', { ...day, clockOut: createdAt });
  },

  'attendance.photo'({ payload: { date, photoKey }, memberId }, { draft }) {
    const day = draft.get('attendance', attendanceKey(memberId, date));
    if (day) draft.put('attendance', { ...day, photoKey });
  },

  'attendance.mark'({ payload: { memberId, date, status, note } }, { draft }) {
    const day = dayOf(draft, memberId, date);
    if (day.clockIn !== null) throw new RuleError('already_clocked_in', 'date');
    draft.put('attendance', { ...day, status, note: note ?? null });
  },
};
