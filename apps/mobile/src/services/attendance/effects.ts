import {
  attendanceKey,
  blankDay,
  localDateAt,
  wallClockAt,
  withClockIn,
  withClockOut,
  withMark,
  withoutMark,
  workdayOf,
  type Attendance,
  type ItemKind,
} from '@cashier/core';
import type { Draft } from '../records/draft';
import type { Effects } from '../records/effect';

function dayOf(
  draft: Draft,
  { memberId, date }: Pick<Attendance, 'memberId' | 'date'>,
): Attendance {
  return draft.get('attendance', attendanceKey(memberId, date)) ?? blankDay(memberId, date);
}

export const attendanceEffects: Effects<Extract<ItemKind, `attendance.${string}`>> = {
  'attendance.clock_in'({ payload, memberId, createdAt }, { draft, utcOffsetMinutes }) {
    const shiftStart = draft.get('members', memberId)?.shiftStart ?? null;
    const { date, status } = workdayOf(wallClockAt(createdAt, utcOffsetMinutes), shiftStart);
    const clocking = { ...payload, at: Date.parse(createdAt), status };
    const day = withClockIn(dayOf(draft, { memberId, date }), clocking);
    if (day) draft.put('attendance', day);
  },

  'attendance.clock_out'({ payload, memberId, createdAt }, { draft, utcOffsetMinutes }) {
    const date = localDateAt(createdAt, utcOffsetMinutes);
    const clocking = { ...payload, memberId, date, at: Date.parse(createdAt) };
    const day = withClockOut(draft.all('attendance'), clocking);
    if (day) draft.put('attendance', day);
  },

  'attendance.photo'({ payload: { date, photoKey }, memberId }, { draft }) {
    const day = draft.get('attendance', attendanceKey(memberId, date));
    if (day) draft.put('attendance', { ...day, photoKey });
  },

  'attendance.mark': ({ payload }, { draft }) =>
    draft.put('attendance', withMark(dayOf(draft, payload), payload)),

  'attendance.unmark': ({ payload }, { draft }) =>
    draft.put('attendance', withoutMark(dayOf(draft, payload))),
};
