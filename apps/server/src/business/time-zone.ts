import {
  firstInstantOf,
  instantAt,
  localDateAt,
  RuleError,
  wallClockAt,
  type LocalDate,
} from '@cashier/core';
import { tzOffset } from '@date-fns/tz';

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

export function instantOn(date: LocalDate, time: string, timeZone: string): number {
  return instantAt(date, time, (instant) => utcOffsetAt(instant, timeZone));
}

export const noonOf = (date: LocalDate, timeZone: string): number =>
  instantOn(date, '12:00', timeZone);
