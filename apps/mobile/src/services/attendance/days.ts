import type { Attendance, Member, Period } from '@cashier/core';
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
