import {
  firstInstantOf,
  instantAt,
  localDateAt,
  RuleError,
  wallClockAt,
  type LocalDate,
} from '@cashier/core';
import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

export const utcDayStart = (at: number): number =>
  Math.floor(at / millisecondsInDay) * millisecondsInDay;

/** Asking `Intl` is slow. By zone and UTC day; NaN for a day on which the clocks change. */
const offsetsOfDays = new LRUCache<string, number>({ max: 5000 });

export function utcOffsetAt(instant: number, timeZone: string): number {
  const offsetAt = (at: number): number => tzOffset(timeZone, new Date(at));
  const start = utcDayStart(instant);
  const key = `${timeZone} ${start}`;
  let offset = offsetsOfDays.get(key);
  if (offset === undefined) {
    offset = offsetAt(start);
    if (offset !== offsetAt(start + millisecondsInDay)) offset = NaN;
    offsetsOfDays.set(key, offset);
  }
  return Number.isNaN(offset) ? offsetAt(instant) : offset;
}

export function wallClockIn(instant: number, timeZone: string): string {
  return wallClockAt(instant, utcOffsetAt(instant, timeZone));
}

/** Writing a date is slow too, and records come day by day. */
let latestDay = { midnight: NaN, date: '' };

export function dayAt(instant: number, timeZone: string): LocalDate {
  const midnight = utcDayStart(instant + utcOffsetAt(instant, timeZone) * millisecondsInMinute);
  if (midnight !== latestDay.midnight) latestDay = { midnight, date: localDateAt(midnight, 0) };
  return latestDay.date;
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
