import { LIMITS } from '../input/limits';
import { toMoney, type Money } from '../numbers/money';
import { MICROS_PER_UNIT, toMicros, type Quantity } from '../numbers/quantity';
import { divideRounded } from '../numbers/rounding';

/** The cost of one unit: whole from 1,000 minor units up, and with 6 decimals below that. */
export type Average = Money | (number & { readonly __brand: 'Average' });

const WHOLE_FROM = 1000n;
const MOST_VALUE = BigInt(LIMITS.cost);

/** A cost is never a reason to refuse a record, so an absurd one stops at the limit. */
export function cappedValue(value: bigint): Money {
  return toMoney(value > MOST_VALUE ? MOST_VALUE : value < -MOST_VALUE ? -MOST_VALUE : value);
}

/** A value in units of 10^-12, which holds any average times any quantity. */
export type ExactValue = bigint;

const EXACT_UNIT = MICROS_PER_UNIT * MICROS_PER_UNIT;

export function exactValue(average: Average, qty: Quantity): ExactValue {
  const micros = Number.isInteger(average)
    ? BigInt(average) * MICROS_PER_UNIT
    : BigInt(Math.round(average * 1e6));
  return micros * BigInt(toMicros(qty));
}

export function exactTotal(total: Money): ExactValue {
  return BigInt(total) * EXACT_UNIT;
}

/** `round(qty × average)` */
export function valueAt(average: Average, qty: Quantity): Money {
  return cappedValue(divideRounded(exactValue(average, qty), EXACT_UNIT));
}

/** For a quantity above zero. */
export function averageOver(value: ExactValue, qtyMicros: number): Average {
  const micros = divideRounded(value, BigInt(qtyMicros));
  if (micros < WHOLE_FROM * MICROS_PER_UNIT) return (Number(micros) / 1e6) as Average;
  return cappedValue(divideRounded(value, BigInt(qtyMicros) * MICROS_PER_UNIT));
}

/** What one unit costs, where `qty` cost `total`. */
export function averageOf(total: Money, qty: Quantity): Average {
  return averageOver(exactTotal(total), toMicros(qty));
}

export function roundAverage(average: Average): Money {
  return toMoney(Math.round(average));
}
