import { expect, test } from 'vitest';
import { doubtAboutOrder, timeOfEntry } from './timing';

const dating = { today: '2026-02-01', utcOffsetMinutes: 420 };
const iso = (time) => (time === undefined ? 'now' : new Date(time).toISOString());

test.each([
  ['stock.in', '2026-02-01', undefined, 'now'],
  ['stock.in', '2026-01-30', undefined, '2026-01-29T17:00:00.000Z'],
  ['stock.adjust', '2026-01-30', undefined, '2026-01-30T16:59:59.999Z'],
  ['stock.in', '2026-01-30', '2026-01-30T03:00:00.000Z', '2026-01-30T03:00:00.000Z'],
] as const)('%s of %s, correcting %s, stands at %s', (kind, date, correctedAt, time) => {
  expect(iso(timeOfEntry({ ...dating, kind, date, correctedAt }))).toBe(time);
});

const COUNTED = Date.parse('2026-01-31T10:00:00Z');
const NOW = Date.parse('2026-02-01T02:00:00Z');
const count = (facts = {}) => ({ at: iso(COUNTED), name: 'Teh', ...facts });

test('a record that is dated before a count may have come after it', () => {
  expect(doubtAboutOrder(COUNTED - 5000, NOW, [count()])).toMatchObject({
    asDated: 'before',
    times: { before: COUNTED - 5000, after: COUNTED + 1 },
  });
});

test("today's delivery may be the surplus of the last count", () => {
  expect(doubtAboutOrder(undefined, NOW, [count({ change: 10, delivered: 10 })])).toMatchObject({
    asDated: 'after',
    times: { before: COUNTED - 1, after: undefined },
  });
});

test.each([
  ['a loss', { change: -10, delivered: 10 }],
  ['opening stock', { change: 10, delivered: 10, isOpening: true }],
  ['a much smaller surplus', { change: 1, delivered: 10 }],
  ['a surplus of months ago', { change: 10, delivered: 10, at: '2025-11-01T00:00:00Z' }],
])('%s raises no question', (_, facts) => {
  expect(doubtAboutOrder(undefined, NOW, [count(facts)])).toBeUndefined();
});
