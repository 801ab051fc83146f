import { describe, expect, it } from 'vitest';
import { totalOf, type Money } from '../numbers/money';
import { datesIn } from '../time/periods';
import { bucketDays, silentDevices, trendPercent } from './trends';

const money = (amount: number) => amount as Money;

describe('trendPercent', () => {
  it.each([
    [150, 100, 50],
    [50, 100, -50],
    [-50, -100, 50],
    [100, 0, null],
  ])('%i after %i is %s', (now, before, percent) => {
    expect(trendPercent(money(now), money(before))).toBe(percent);
  });
});

describe('bucketDays', () => {
  it.each([
    ['2026-02-14', 'day', 31],
    ['2026-04-15', 'week', 13],
    ['2027-01-14', 'month', 13],
    ['2035-12-31', 'year', 10],
  ])('up to %s goes by %s and loses no day', (to, grain, count) => {
    const days = datesIn({ from: '2026-01-15', to }).map((date, index) => ({
      date,
      sales: money(index),
      cogs: money(1),
      expenses: money(0),
    }));
    const { buckets, ...chosen } = bucketDays(days, ['sales', 'cogs']);
    expect([chosen.grain, buckets.length]).toEqual([grain, count]);
    expect(buckets.flatMap(datesIn)).toEqual(days.map(({ date }) => date));
    expect(totalOf(buckets, 'sales')).toBe(totalOf(days, 'sales'));
  });
});

it('names a device once it has been silent for an hour', () => {
  const devices = [
    { prefix: 'A', lastSyncAt: '2026-01-15T09:00:00.000Z' },
    { prefix: 'B', lastSyncAt: '2026-01-15T09:00:01.000Z' },
  ];
  expect(silentDevices({ devices }, Date.parse('2026-01-15T10:00:00Z'))).toEqual([devices[0]]);
});
