export const ACTIVITIES = ['operating', 'investing', 'financing'] as const;
export type Activity = (typeof ACTIVITIES)[number];

/**
 * The journal entries that a day can have, in their order, each with its description. One that can
 * change the money accounts is also a line of the cash flow, and names its activity there.
 */
export const TOPICS = {
  sales: ['Sales', 'operating'],
  refunds: ['Refunds', 'operating'],
  sold: ['Cost of goods sold', null],
  purchases: ['Stock bought', 'operating'],
  production: ['Batches made', null],
  counts: ['Stock counts', null],
  ownUse: ['Stock taken by the owner', null],
  unentered: ['Stock that nobody entered', null],
  differences: ['Cost differences', null],
  expenses: ['Expenses', 'operating'],
  equipment: ['Equipment bought', 'investing'],
  spread: ['Parts of spread expenses', null],
  covering: ['Expenses already in costs', null],
  fees: ['Fees', 'operating'],
  customers: ["Customers' debts and deposits", 'operating'],
  suppliers: ['Debts to suppliers', 'operating'],
  tax: ['Tax paid over', 'operating'],
  income: ['Other income', 'operating'],
  loss: ['Debts given up', 'operating'],
  cashDifference: ['Cash differences', 'operating'],
  transfers: ['Moved between accounts', 'operating'],
  borrowed: ['Borrowed', 'financing'],
  repaid: ['Loans repaid', 'financing'],
  capital: ['Put in by the owner', 'financing'],
  drawings: ['Taken by the owner', 'financing'],
  opening: ['From before these books', 'financing'],
} as const satisfies Record<string, [string, Activity | null]>;

export type Topic = keyof typeof TOPICS;

export type CashSource = {
  [Each in Topic]: (typeof TOPICS)[Each][1] extends null ? never : Each;
}[Topic];

export const TOPIC_NAMES = Object.keys(TOPICS) as Topic[];
export const CASH_SOURCES = TOPIC_NAMES.filter((topic) => TOPICS[topic][1]) as CashSource[];

export const activityOf = (source: CashSource): Activity => TOPICS[source][1];
