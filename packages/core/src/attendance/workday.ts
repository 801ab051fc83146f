import type { Member } from '../business/records';
import { shiftDate, type LocalDate } from '../time/periods';

export const GRACE_MINUTES = 15;

const DAY_MINUTES = 24 * 60;
const NEAR_START_MINUTES = 4 * 60;

export interface Workday {
  date: LocalDate;
  status: 'present' | 'late';
}

/** The owner counts only with a shift. */
export function isExpectedAtWork(member: Pick<Member, 'active' | 'role' | 'shiftStart'>): boolean {
  return member.active && (member.role !== 'owner' || member.shiftStart !== null);
}

const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/**
 * The day that a clock-in belongs to: that of a shift start within 4 hours, across midnight too,
 * or else the calendar's. `wallClock` is the shop's. With no shift nobody is late.
 */
export function workdayOf(wallClock: string, shiftStart: string | null): Workday {
  const today = wallClock.slice(0, 10);
  if (shiftStart === null) return { date: today, status: 'present' };
  const minutesAfterStart = (daysLater: number): number =>
    minutesOf(wallClock.slice(11)) - minutesOf(shiftStart) - daysLater * DAY_MINUTES;
  const days = [-1, 1].find((each) => Math.abs(minutesAfterStart(each)) <= NEAR_START_MINUTES) ?? 0;
  return {
    date: shiftDate(today, days),
    status: minutesAfterStart(days) > GRACE_MINUTES ? 'late' : 'present',
  };
}
