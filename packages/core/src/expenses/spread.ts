import { subtractMoney, toMoney, type Money } from '../numbers/money';
import { divideRounded } from '../numbers/rounding';
import { monthOf, type LocalDate } from '../time/periods';
import type { Expense } from './records';

export interface ExpensePart {
  day: LocalDate;
  amount: Money;
}

/** The first part falls on the expense's date, and the others on the 1st of the next months. */
export function expenseParts(
  expense: Pick<Expense, 'date' | 'amount' | 'months' | 'endedOn'>,
): ExpensePart[] {
  const { date, amount, endedOn } = expense;
  const months = expense.months ?? 1;
  const upTo = (parts: number): Money =>
    toMoney(divideRounded(BigInt(amount) * BigInt(parts), BigInt(months)));
  const parts: ExpensePart[] = [];
  for (let index = 0; index < months; index++) {
    const day = index === 0 ? date : monthOf(date, index).from;
    if (endedOn && day >= endedOn) {
      return [...parts, { day: endedOn, amount: subtractMoney(amount, upTo(index)) }];
    }
    parts.push({ day, amount: subtractMoney(upTo(index + 1), upTo(index)) });
  }
  return parts;
}
