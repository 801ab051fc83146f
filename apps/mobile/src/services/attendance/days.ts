import {
  isBlankDay,
  isExpectedAtWork,
  type Attendance,
  type Member,
  type Period,
} from '@cashier/core';
import type { Api } from '../api/api';
import { readAllPages } from '../api/pages';
import type { Overlay } from '../records/overlay';

export interface MemberDay {
  member: Member;
  day: Attendance | undefined;
}

export function readAttendance(api: Api, period: Period): Promise<Attendance[]> {
  return readAllPages((cursor) => api.attendance({ ...period, cursor }));
}

/** Newest first. A day whose mark was removed shows only if the server counts it as an absence. */
export function shownDays(
  overlay: Overlay,
  fromServer: readonly Attendance[],
  { from, to }: Period,
): Attendance[] {
  const absences = new Set(fromServer.filter(isBlankDay).map(({ id }) => id));
  return overlay
    .over('attendance', fromServer)
    .filter(
      (day) => day.date >= from && day.date <= to && (!isBlankDay(day) || absences.has(day.id)),
    )
    .sort((a, b) => b.date.localeCompare(a.date));
}

/** Everyone who is expected at work or has a record among one date's `days`, by name. */
export function rollCall(members: readonly Member[], days: readonly Attendance[]): MemberDay[] {
  return members
    .map((member) => ({ member, day: days.find(({ memberId }) => memberId === member.id) }))
    .filter(({ member, day }) => day !== undefined || isExpectedAtWork(member))
    .sort((a, b) => a.member.displayName.localeCompare(b.member.displayName));
}
