import { expect, test } from 'vitest';
import { multiplyMoney, toMoney } from '../numbers/money';
import { toQuantity } from '../numbers/quantity';
import { isUnusualCost, marginOf, previewOf } from './previews';

test.each([
  [10_000, 6000, 4000, 40],
  [5000, 6000, -1000, -20],
  [0, 6000, -6000, null],
])('a price of %i on a cost of %i leaves %i', (price, cost, profit, percent) => {
  expect(marginOf(toMoney(price), toMoney(cost), { taxRatePct: 10 })).toEqual({ profit, percent });
});

test('tax that a price includes is no profit', () => {
  const margin = marginOf(toMoney(22_000), toMoney(21_000), { taxRatePct: 10, taxIncluded: true });
  expect(margin).toEqual({ profit: -1000, percent: -5 });
});

test.each([
  [12_000, 6000, false],
  [12_001, 6000, true],
  [3000, 6000, false],
  [2999, 6000, true],
  [5000, 0, false],
])('a cost of %i against an average of %i is unusual: %s', (cost, average, isUnusual) => {
  expect(isUnusualCost(toMoney(cost), toMoney(average))).toBe(isUnusual);
});

test('a preview hides a refusal, but not a fault', () => {
  expect(previewOf(() => multiplyMoney(toMoney(1e13), toQuantity(1e9)))).toBeUndefined();
  expect(() => previewOf(() => BigInt(0.5))).toThrow(RangeError);
});
