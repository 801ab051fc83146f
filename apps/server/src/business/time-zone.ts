import { localDateAt, RuleError, shiftDate, wallClockAt, type LocalDate } from '@cashier/core';
import { tzOffset } from '@date-fns/tz';

const MINUTE_MS = 60_000;

export function utcOffsetAt(instant: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(instant));
}

export function wallClockIn(instant: number, timeZone: string): string {
  return wallClockAt(instant, utcOffsetAt(instant, timeZone));
}

export function dayAt(instant: number, timeZone: string): LocalDate {
  return localDateAt(instant, utcOffsetAt(instant, timeZone));
}

/** The first instant of a day, also where a change of the clocks skips or repeats midnight. */
export function dayStart(date: LocalDate, timeZone: string): number {
  const candidates = [shiftDate(date, -1), shiftDate(date, 1)].map((near) =>
    Math.round(Date.parse(date) - utcOffsetAt(Date.parse(near), timeZone) * MINUTE_MS),
  );
  const earlier = Math.min(...candidates);
  return dayAt(earlier, timeZone) >= date ? earlier : Math.max(...candidates);
}

export function requireTimeZone(timeZone: string): void {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new RuleError('invalid_time_zone', 'timeZone');
  }
}

/** The instant at which the shop's clock shows `time` (`HH:mm:ss.SSS`) on a date. */
export function instantOn(date: LocalDate, time: string, timeZone: string): number {
  const wallClock = Date.parse(`${date}T${time}Z`);
  const guess = wallClock - utcOffsetAt(wallClock, timeZone) * MINUTE_MS;
  return Math.round(wallClock - utcOffsetAt(guess, timeZone) * MINUTE_MS);
}

export const noonOf = (date: LocalDate, timeZone: string): number =>
  instantOn(date, '12:00', timeZone);
