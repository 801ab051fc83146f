import { RuleError } from '../input/problems';
import { divideRounded } from './rounding';

/**
 * An exact decimal of up to 6 places. It is a number so that it travels as JSON, but all
 * arithmetic is done on whole millionths.
 */
export type Quantity = number & { readonly __brand: 'Quantity' };

export const QUANTITY_PLACES = 6;
const MICROS = 10 ** QUANTITY_PLACES;
export const MICROS_PER_UNIT = BigInt(MICROS);

// Past 2^51 millionths, a number no longer converts there and back exactly.
const MAX_EXACT_MICROS = 2 ** 51;

export const NO_QUANTITY = 0 as Quantity;
export const ONE_UNIT = 1 as Quantity;

export function isExactQuantity(value: number): boolean {
  return Number.isFinite(value) && Math.round(value * MICROS) / MICROS === value;
}

export function toQuantity(value: number): Quantity {
  if (!isExactQuantity(value)) throw new RuleError('too_many_decimals');
  return fromMicros(toMicros(value as Quantity));
}

export function toMicros(qty: Quantity): number {
  return Math.round(qty * MICROS);
}

export function fromMicros(micros: number | bigint): Quantity {
  const whole = Number(micros);
  if (Math.abs(whole) > MAX_EXACT_MICROS) throw new RuleError('quantity_too_large');
  return (whole / MICROS + 0) as Quantity; // + 0 turns -0 into 0
}

/** No quantity is a reason to refuse a sale, so an absurd one stops where exactness would end. */
export function cappedQuantity(micros: number | bigint): Quantity {
  return fromMicros(Math.min(Math.max(Number(micros), -MAX_EXACT_MICROS), MAX_EXACT_MICROS));
}

export function isAtQuantityLimit(micros: number): boolean {
  return Math.abs(micros) >= MAX_EXACT_MICROS;
}

export function addQuantity(left: Quantity, right: Quantity): Quantity {
  return fromMicros(toMicros(left) + toMicros(right));
}

export function subtractQuantity(left: Quantity, right: Quantity): Quantity {
  return fromMicros(toMicros(left) - toMicros(right));
}

export function negateQuantity(qty: Quantity): Quantity {
  return subtractQuantity(NO_QUANTITY, qty);
}

/** `round(left × right)`, to 6 places. */
export function multiplyQuantity(left: Quantity, right: Quantity): Quantity {
  const exact = BigInt(toMicros(left)) * BigInt(toMicros(right));
  return fromMicros(divideRounded(exact, MICROS_PER_UNIT));
}
