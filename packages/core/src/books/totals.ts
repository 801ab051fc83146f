import { addMoney, negateMoney, NO_MONEY, subtractMoney, type Money } from '../numbers/money';
import type { LocalDate } from '../time/periods';
import { familyOf, type AccountFamily } from './accounts';
import type { Posting, Topic } from './postings';

/** The sum of one day's postings to one account, under one topic. */
export interface DayTotal extends Posting {
  day: LocalDate;
}

export function sumsBy<Row extends { amount: Money }, Key>(
  rows: readonly Row[],
  keyOf: (row: Row) => Key,
): Map<Key, Money> {
  const sums = new Map<Key, Money>();
  for (const row of rows) {
    const key = keyOf(row);
    sums.set(key, addMoney(sums.get(key) ?? NO_MONEY, row.amount));
  }
  return sums;
}

/** The figures of any postings: one record's, a day's or a period's. */
export function postedFigures(postings: readonly Posting[]) {
  const sums = sumsBy(postings, ({ account }) => familyOf(account));
  const debit = (family: AccountFamily): Money => sums.get(family) ?? NO_MONEY;
  const credit = (family: AccountFamily): Money => negateMoney(debit(family));
  const sales = subtractMoney(credit('sales'), debit('discounts'));
  return {
    sales,
    discounts: debit('discounts'),
    tax: credit('tax'),
    collected: addMoney(sales, credit('tax')),
    cogs: debit('cogs'),
    extraCosts: credit('unrecordedExtra'),
    expenses: debit('expense'),
  };
}

/** What the postings of one topic add to the stock's worth: a term of the stock bridge. */
export function stockChange(postings: readonly Posting[], term: Topic): Money {
  return postings.reduce(
    (sum, { topic, account, amount }) =>
      account === 'stock' && topic === term ? addMoney(sum, amount) : sum,
    NO_MONEY,
  );
}
