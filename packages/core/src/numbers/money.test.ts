import fc from 'fast-check';
import { expect, test } from 'vitest';
import { apportion, divideMoney, multiplyMoney, percentOf, sumMoney, toMoney } from './money';
import { addQuantity, fromMicros, subtractQuantity, toMicros } from './quantity';

test('a product of money and a quantity is exact, and rounds half away from zero', () => {
  expect(multiplyMoney(10_500, 0.175)).toBe(1838);
  expect(multiplyMoney(10_500, -0.175)).toBe(-1838);
  expect(multiplyMoney(1, 0.499999)).toBe(0);
  expect(multiplyMoney(9_999_999_999_999, 0.5)).toBe(5_000_000_000_000);
  expect(divideMoney(10_000, 3)).toBe(3333);
  expect(percentOf(3750, 11)).toBe(413);
  expect(percentOf(5000, 0.29)).toBe(15);
});

test('fractional or inexact money is refused', () => {
  expect(() => toMoney(0.5)).toThrow('decimals');
  expect(() => multiplyMoney(1e13, 1e9)).toThrow('at most');
});

test('five fifths taken from one leave exactly nothing', () => {
  expect([0.2, 0.2, 0.2, 0.2, 0.2].reduce(subtractQuantity, 1)).toBe(0);
  expect(addQuantity(0.1, 0.2)).toBe(0.3);
});

test('every quantity within the limit survives JSON', () => {
  const micros = fc.integer({ min: -1e15, max: 1e15 });
  fc.assert(
    fc.property(micros, (m) => toMicros(JSON.parse(JSON.stringify(fromMicros(m)))) === m),
    { seed: 1, numRuns: 5000 },
  );
});

test('units left over go to the largest remainders, the earlier line first', () => {
  expect(apportion(100, [1000, 1000, 1000])).toEqual([34, 33, 33]);
  expect(apportion(10, [100, 250, 350])).toEqual([1, 4, 5]);
  expect(apportion(0, [0, 0])).toEqual([0, 0]);
});

test('shares add up to the amount, and none exceeds its weight', () => {
  const weights = fc.array(fc.integer({ min: 0, max: 1e11 }), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(weights, fc.integer({ min: 0, max: 100 }), (parts, percent) => {
      const amount = percentOf(sumMoney(parts), percent);
      const shares = apportion(amount, parts);
      expect(sumMoney(shares)).toBe(amount);
      expect(shares.filter((share, index) => share > parts[index])).toEqual([]);
    }),
    { seed: 2 },
  );
});
