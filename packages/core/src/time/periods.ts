import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { minutesAheadAt, type UtcOffsetMinutes } from './utc-offset';

/** A calendar date in the business's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** Both dates are included. */
export interface Period {
  from: LocalDate;
  to: LocalDate;
}

export function toLocalDate(date: Date): LocalDate {
  return formatISO(date, { representation: 'date' });
}

/** What the shop's wall clock shows at an instant, as `YYYY-MM-DDTHH:mm:ss`. */
export function wallClockAt(instant: number | string, utcOffsetMinutes: UtcOffsetMinutes): string {
  const ms = new Date(instant).getTime();
  const shifted = ms + minutesAheadAt(ms, utcOffsetMinutes) * 60_000;
  return new Date(shifted).toISOString().slice(0, 19);
}

export function localDateAt(
  instant: number | string,
  utcOffsetMinutes: UtcOffsetMinutes,
): LocalDate {
  return wallClockAt(instant, utcOffsetMinutes).slice(0, 10);
}

/** The first instant of a day, also where a change of the clocks skips or repeats midnight. */
export function firstInstantOf(date: LocalDate, offsetAt: (instantMs: number) => number): number {
  const candidates = [shiftDate(date, -1), shiftDate(date, 1)].map((near) =>
    Math.round(Date.parse(date) - offsetAt(Date.parse(near)) * 60_000),
  );
  const earlier = Math.min(...candidates);
  return localDateAt(earlier, offsetAt(earlier)) >= date ? earlier : Math.max(...candidates);
}

/** The instant at which a day begins in the shop. */
export function startOfLocalDate(date: LocalDate, utcOffsetMinutes: UtcOffsetMinutes): string {
  return new Date(firstInstantOf(date, (ms) => minutesAheadAt(ms, utcOffsetMinutes))).toISOString();
}

/** The instant at which the shop's clock shows `time` (`HH:mm`, or finer) on a date. */
export function instantAt(
  date: LocalDate,
  time: string,
  offsetAt: (instantMs: number) => number,
): number {
  const wallClock = Date.parse(`${date}T${time}Z`);
  const guess = wallClock - offsetAt(wallClock) * 60_000;
  return Math.round(wallClock - offsetAt(guess) * 60_000);
}

export function noonOn(date: LocalDate, utcOffsetMinutes: UtcOffsetMinutes): string {
  return new Date(
    instantAt(date, '12:00', (ms) => minutesAheadAt(ms, utcOffsetMinutes)),
  ).toISOString();
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), days));
}

export function datesIn({ from, to }: Period): LocalDate[] {
  return eachDayOfInterval({ start: parseISO(from), end: parseISO(to) }).map(toLocalDate);
}

/** Today and the six days before it. */
export function weekEnding(today: LocalDate): Period {
  return { from: shiftDate(today, -6), to: today };
}

/** The calendar month of `date`, or the one `monthsLater` from it. */
export function monthOf(date: LocalDate, monthsLater = 0): Period {
  const day = addMonths(parseISO(date), monthsLater);
  return { from: toLocalDate(startOfMonth(day)), to: toLocalDate(endOfMonth(day)) };
}

export function isWholeMonth(period: Period): boolean {
  const month = monthOf(period.from);
  return month.from === period.from && month.to === period.to;
}

/** The same number of days just before; for a whole calendar month, the month before. */
export function previousPeriod(period: Period): Period {
  if (isWholeMonth(period)) return monthOf(period.from, -1);
  const days = differenceInCalendarDays(parseISO(period.to), parseISO(period.from)) + 1;
  return { from: shiftDate(period.from, -days), to: shiftDate(period.from, -1) };
}

/** The day of the previous period that matches `today`; null if all of that period compares. */
export function matchingDayBefore(period: Period, today: LocalDate): LocalDate | null {
  if (today < period.from || today > period.to) return null;
  const previous = previousPeriod(period);
  const day = shiftDate(
    previous.from,
    differenceInCalendarDays(parseISO(today), parseISO(period.from)),
  );
  return day <= previous.to ? day : null;
}
