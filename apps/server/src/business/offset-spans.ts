import type { OffsetSpans } from '@cashier/core';
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { utcOffsetAt } from './time-zone';

/** The library's own scan goes by whole hours of UTC, and Adelaide changes on the half hour. */
function changeBetween(start: number, end: number, timeZone: string): number {
  const minutes = (end - start) / millisecondsInMinute;
  if (minutes <= 1) return end;
  const middle = start + Math.floor(minutes / 2) * millisecondsInMinute;
  const isLater = utcOffsetAt(middle, timeZone) === utcOffsetAt(start, timeZone);
  return isLater ? changeBetween(middle, end, timeZone) : changeBetween(start, middle, timeZone);
}

function scan(timeZone: string, start: number, end: number): OffsetSpans {
  const spans = [{ fromMs: start, minutes: utcOffsetAt(start, timeZone) }];
  for (let at = start + millisecondsInWeek; at < end; at += millisecondsInWeek) {
    const minutes = utcOffsetAt(at, timeZone);
    if (minutes === spans.at(-1)?.minutes) continue;
    spans.push({ fromMs: changeBetween(at - millisecondsInWeek, at, timeZone), minutes });
  }
  return spans;
}

const scanned = new LRUCache<string, OffsetSpans>({ max: 1000 });

/** From the year before the business began to the end of next year. Undefined if none differ. */
export function offsetSpansOf(
  { timeZone, createdAt }: { timeZone: string; createdAt: number },
  now: number,
): OffsetSpans | undefined {
  const start = Date.UTC(new Date(Math.min(createdAt, now)).getUTCFullYear() - 1);
  const end = Date.UTC(new Date(now).getUTCFullYear() + 2);
  const key = `${timeZone} ${start} ${end}`;
  const spans = scanned.get(key) ?? scan(timeZone, start, end);
  scanned.set(key, spans);
  return spans.length > 1 ? spans : undefined;
}
