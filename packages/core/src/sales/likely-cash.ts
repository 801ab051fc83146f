import { LIMITS } from '../input/limits';
import { currencyDigits } from '../numbers/currency';
import { toMoney, type Money } from '../numbers/money';

/** In minor units, where the smallest amount that people round to is not one major unit. */
const ROUND_AMOUNTS: Readonly<Record<string, number>> = {
  IDR: 1000,
  VND: 1000,
  KRW: 1000,
  JPY: 100,
};

const MOST_OFFERED = 5;

/** What a customer is likely to hand over for this total, other than the total itself. */
export function likelyCash(total: Money, currency: string): Money[] {
  const unit = ROUND_AMOUNTS[currency] ?? 10 ** currencyDigits(currency);
  const roundedUp = [1, 5, 10, 50, 100].map((size) => {
    const note = size * unit;
    return total + ((note - (total % note)) % note);
  });
  return [...new Set([...roundedUp, 20 * unit])]
    .filter((amount) => total > 0 && amount > total && amount <= LIMITS.amount)
    .sort((a, b) => a - b)
    .slice(-MOST_OFFERED)
    .map(toMoney);
}
