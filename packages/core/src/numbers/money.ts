import { RuleError } from '../input/problems';
import { MICROS_PER_UNIT, toMicros, type Quantity } from './quantity';
import { divideRounded, proportionOf } from './rounding';

/** A whole number of minor units. */
export type Money = number & { readonly __brand: 'Money' };

export const NO_MONEY = 0 as Money;

/** The guard that every computed amount passes: whole, and small enough to be exact. */
export function toMoney(value: number | bigint): Money {
  const amount = Number(value);
  if (!Number.isInteger(amount)) throw new RuleError('too_many_decimals');
  if (!Number.isSafeInteger(amount)) throw new RuleError('amount_too_large');
  return (amount + 0) as Money; // + 0 turns -0 into 0
}

export function addMoney(left: Money, right: Money): Money {
  return toMoney(left + right);
}

export function subtractMoney(left: Money, right: Money): Money {
  return toMoney(left - right);
}

export function negateMoney(amount: Money): Money {
  return toMoney(-amount);
}

export function sumMoney(amounts: readonly Money[]): Money {
  return amounts.reduce(addMoney, NO_MONEY);
}

export function totalOf<Key extends string>(rows: readonly Record<Key, Money>[], key: Key): Money {
  return sumMoney(rows.map((row) => row[key]));
}

/** `unitAmount × qty` in millionths of a minor unit, for sums that are rounded only once. */
export function exactAmount(unitAmount: Money, qty: Quantity): bigint {
  return BigInt(unitAmount) * BigInt(toMicros(qty));
}

export function roundAmount(exact: bigint): Money {
  return toMoney(divideRounded(exact, MICROS_PER_UNIT));
}

/** `round(unitAmount × qty)` */
export function multiplyMoney(unitAmount: Money, qty: Quantity): Money {
  return roundAmount(exactAmount(unitAmount, qty));
}

/** `round(total ÷ qty)`, for a quantity above zero. */
export function divideMoney(total: Money, qty: Quantity): Money {
  return toMoney(divideRounded(BigInt(total) * MICROS_PER_UNIT, BigInt(toMicros(qty))));
}

/** `round(amount × part ÷ all)`, for whole numbers `part` and `all`. */
export function partOf(amount: Money, part: number, all: number): Money {
  return toMoney(proportionOf(amount, part, all));
}

/** `round(amount × percent ÷ 100)`, for a percentage of up to 2 decimals. */
export function percentOf(amount: Money, percent: number): Money {
  return toMoney(divideRounded(BigInt(amount) * BigInt(Math.round(percent * 100)), 10_000n));
}

/** `part` as a percentage of `whole` to one decimal, or null where there is no whole. */
export function sharePercent(part: Money, whole: Money): number | null {
  if (whole === 0) return null;
  return Number(divideRounded(BigInt(part) * 1000n, BigInt(Math.abs(whole)))) / 10;
}

/**
 * Splits `amount` in proportion to `weights`, so that the shares add up to it exactly: each is
 * rounded down, and the units left over go to the largest remainders, the earlier one first.
 * Weights that are all 0 count as equal.
 */
export function apportion(amount: Money, weights: readonly Money[]): Money[] {
  if (amount === 0) return weights.map(() => NO_MONEY);
  if (amount < 0) return apportion(negateMoney(amount), weights).map(negateMoney);
  const whole = BigInt(sumMoney(weights));
  if (whole === 0n && weights.length > 0)
    return apportion(
      amount,
      weights.map(() => toMoney(1)),
    );
  const parts = weights.map((weight, index) => {
    const scaled = BigInt(amount) * BigInt(weight);
    return { index, share: Number(scaled / whole), remainder: Number(scaled % whole) };
  });
  const leftOver = parts.reduce<number>((rest, part) => rest - part.share, amount);
  const byRemainder = [...parts].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
  for (const part of byRemainder.slice(0, leftOver)) part.share += 1;
  return parts.map((part) => toMoney(part.share));
}

const LARGEST_FIGURE = 2 ** 52;

/**
 * A sum for a report, which stops at ±2^52 and so never fails. Only absurd records come near that,
 * and the stored totals stay exact, so the report is right again once they are voided.
 */
export function sumFigures(...amounts: number[]): Money {
  let sum = 0;
  for (const amount of amounts) sum += amount;
  return Math.max(-LARGEST_FIGURE, Math.min(LARGEST_FIGURE, sum)) as Money;
}
