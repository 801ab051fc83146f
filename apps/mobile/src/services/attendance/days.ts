import { attendanceKey, type Attendance, type Member, type Period } from '@cashier/core';
import type { Api } from '../api/api';

export interface MemberDay {
  member: Member;
  day: Attendance | undefined;
}

export async function readAttendance(api: Api, period: Period): Promise<Attendance[]> {
  const days: Attendance[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.attendance({ ...period, cursor });
    days.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return days;
}

/** Newest first. Only the server knows absences, and only the device its unsent clock-ins. */
export function mergeDays(
  fromServer: readonly Attendance[],
  onDevice: readonly Attendance[],
  { from, to }: Period,
): Attendance[] {
  const days = [...fromServer, ...onDevice].filter(({ date }) => date >= from && date <= to);
  const byKey = new Map(days.map((day) => [attendanceKey(day.memberId, day.date), day]));
  return [...byKey.values()].sort((a, b) => b.date.localeCompare(a.date));
}

function isExpected({ active, role, shiftStart }: Member): boolean {
  return active && (role !== 'owner' || shiftStart !== null);
}

/** Everyone who is expected at work or has a record among one date's `days`, by name. */
export function rollCall(members: readonly Member[], days: readonly Attendance[]): MemberDay[] {
  return members
    .map((member) => ({ member, day: days.find(({ memberId }) => memberId === member.id) }))
    .filter(({ member, day }) => day !== undefined || isExpected(member))
    .sort((a, b) => a.member.displayName.localeCompare(b.member.displayName));
}
