import { expect, test } from 'vitest';
import { periodQuery } from '../input/queries';
import { localDateAt, previousPeriod, weekEnding } from './periods';

test("the day turns at the shop's midnight", () => {
  expect(localDateAt('2027-01-31T16:59:59Z', 420)).toBe('2027-01-31');
  expect(localDateAt('2027-01-31T17:00:00Z', 420)).toBe('2027-02-01');
});

test('a month is compared with the month before, any other period with as many days', () => {
  expect(previousPeriod({ from: '2028-03-01', to: '2028-03-31' })).toEqual({
    from: '2028-02-01',
    to: '2028-02-29',
  });
  expect(previousPeriod(weekEnding('2027-01-06'))).toEqual({
    from: '2026-12-24',
    to: '2026-12-30',
  });
});

test.each([
  ['2017-01-01', '2026-12-31', undefined],
  ['2017-01-01', '2027-01-01', 'period_too_long'],
  ['2027-01-02', '2027-01-01', 'period_reversed'],
  ['2027-02-30', '2027-03-01', 'invalid_date'],
])('the period %s to %s has the problem %s', (from, to, problem) => {
  expect(periodQuery.safeParse({ from, to }).error?.issues[0].message).toBe(problem);
});
