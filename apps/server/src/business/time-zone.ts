import { firstInstantOf, localDateAt, RuleError, wallClockAt, type LocalDate } from '@cashier/core';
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

export function dayStart(date: LocalDate, timeZone: string): number {
  return firstInstantOf(date, (instant) => utcOffsetAt(instant, timeZone));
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
