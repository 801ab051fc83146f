import { toMoney, type Money } from '../numbers/money';
import type { Average } from '../stock/average';

/** A smaller rise is rounding, or a different share of the freight. */
const NOTED_RISE = 1.02;

export const hasRisen = (cost: Average, before: Average): boolean =>
  before > 0 && cost >= before * NOTED_RISE;

/** The round price that keeps the old margin at a new cost: 3,700 and 12,500, never 3,673. */
export function priceKeepingMargin(price: Money, before: Average, cost: Average): Money {
  const exact = (price * cost) / before;
  const magnitude = 10 ** Math.floor(Math.log10(exact));
  const step = Math.max(1, magnitude / (exact < 3 * magnitude ? 20 : 10));
  return toMoney(Math.min(Math.ceil(exact / step) * step, Number.MAX_SAFE_INTEGER));
}
