import { negateMoney, type Money } from '../numbers/money';
import type { LocalDate } from '../time/periods';
import type { Account } from './accounts';
import type { Topic } from './topics';

/** A debit is positive and a credit negative. */
export interface Posting {
  topic: Topic;
  account: Account;
  amount: Money;
}

export interface RecordPosting extends Posting {
  other: Account;
  /** Only on a part of a spread expense. Any other posting stands when its record does. */
  day?: LocalDate;
}

/** Every posting is made by this, so no record can be out of balance. */
export function transfer(
  topic: Topic,
  debit: Account,
  credit: Account,
  amount: Money,
): RecordPosting[] {
  if (amount === 0) return [];
  return [
    { topic, account: debit, other: credit, amount },
    { topic, account: credit, other: debit, amount: negateMoney(amount) },
  ];
}
