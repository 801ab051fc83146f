import type { PostedRecordType } from '../changes/kind';
import { negateMoney, subtractMoney, type Money } from '../numbers/money';
import type { BridgeTerm } from '../stock/records';
import type { Account } from './accounts';
import type { PostedExpense, PostedMove, PostedRecords, PostedSale } from './posted-records';

/** The journal entries that a day can have, in their order. Each balances by itself. */
export const TOPICS = {
  sales: 'Sales',
  sold: 'Cost of goods sold',
  purchases: 'Stock bought',
  production: 'Batches made',
  counts: 'Stock counts',
  differences: 'Cost differences',
  expenses: 'Expenses',
} as const satisfies Record<BridgeTerm, string> & Record<string, string>;

export type Topic = keyof typeof TOPICS;

/** A debit is positive and a credit negative. */
export interface Posting {
  topic: Topic;
  account: Account;
  amount: Money;
}

/** Every posting is made by this, so no record can be out of balance. */
function transfer(topic: Topic, debit: Account, credit: Account, amount: Money): Posting[] {
  if (amount === 0) return [];
  return [
    { topic, account: debit, amount },
    { topic, account: credit, amount: negateMoney(amount) },
  ];
}

/** A cost stands as goods that never were in stock, but for what its moves then take from it. */
function salePostings(sale: PostedSale): Posting[] {
  if (sale.isVoided) return [];
  return [
    ...transfer('sales', `takings:${sale.paymentMethod}`, 'sales', sale.total),
    ...transfer('sales', 'discounts', 'sales', sale.discount),
    ...transfer('sales', 'sales', 'tax', sale.tax),
    ...transfer('sold', 'cogs', 'unrecordedGoods', subtractMoney(sale.cogs, sale.extraCost)),
    ...transfer('sold', 'cogs', 'unrecordedExtra', sale.extraCost),
  ];
}

const OTHER_SIDE_OF_STOCK: Record<BridgeTerm, Account> = {
  purchases: 'paidOut',
  production: 'unrecordedGoods',
  sold: 'unrecordedGoods',
  counts: 'stockCounts',
};

function movePostings({ term, bookedValue, difference, extraCost }: PostedMove): Posting[] {
  if (term === null) return [];
  return [
    ...transfer(term, 'stock', OTHER_SIDE_OF_STOCK[term], subtractMoney(bookedValue, extraCost)),
    ...transfer(term, 'stock', 'unrecordedExtra', extraCost),
    ...transfer('differences', 'stock', 'costDifferences', difference),
  ];
}

function expensePostings({ deleted, category, amount }: PostedExpense): Posting[] {
  return deleted ? [] : transfer('expenses', `expense:${category}`, 'paidOut', amount);
}

const RULES: { [Type in PostedRecordType]: (record: PostedRecords[Type]) => Posting[] } = {
  sale: salePostings,
  stockMove: movePostings,
  expense: expensePostings,
};

/**
 * What a record does to the accounts. The daily totals, their recount, the journal and the
 * drill-down all read this, and nothing else decides it.
 */
export function postingsOf<Type extends PostedRecordType>(
  type: Type,
  record: PostedRecords[Type],
): Posting[] {
  return RULES[type](record);
}
