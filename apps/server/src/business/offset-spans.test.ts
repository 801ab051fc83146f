import { startOfLocalDate, wallClockAt } from '@cashier/core';
import { expect, test } from 'vitest';
import { offsetSpansOf } from './offset-spans';
import { dayStart, wallClockIn } from './time-zone';

const now = Date.parse('2026-01-15T00:00:00Z');

test.each(['Europe/London', 'Australia/Adelaide', 'America/Santiago'])(
  'with its spans a device reads the clocks of %s as the server does, around each change',
  (timeZone) => {
    const spans = offsetSpansOf({ timeZone, createdAt: now }, now)!;
    expect(spans).toHaveLength(7);
    for (const { fromMs } of spans) {
      for (const at of [fromMs - 1, fromMs, fromMs + 40 * 86_400_000]) {
        expect(wallClockAt(at, spans)).toBe(wallClockIn(at, timeZone));
      }
      const day = wallClockIn(fromMs, timeZone).slice(0, 10);
      expect(Date.parse(startOfLocalDate(day, spans))).toBe(dayStart(day, timeZone));
    }
  },
);

test('a zone whose clocks never change has none', () => {
  expect(offsetSpansOf({ timeZone: 'Asia/Jakarta', createdAt: now }, now)).toBeUndefined();
});
