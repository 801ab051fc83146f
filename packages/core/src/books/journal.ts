import { groupBy } from '../collections/group-by';
import { addMoney, negateMoney, sumMoney, totalOf, type Money } from '../numbers/money';
import {
  collectedIn,
  type PeriodTotals,
  type Spending,
  type StockFlow,
  type Takings,
} from '../reports/figures';
import { datesIn, type LocalDate } from '../time/periods';

/** A debit is positive and a credit negative. */
export interface JournalPosting {
  account: string;
  amount: Money;
}

export interface JournalEntry {
  date: LocalDate;
  description: string;
  postings: JournalPosting[];
}

type Draft = [description: string, postings: [account: string, amount: Money][]];

const STOCK = 'assets:stock';
const PAID_OUT = 'assets:paid out';
const DIRECT_COSTS = 'liabilities:direct costs';

/**
 * In a plain-text journal a colon starts a sub-account, a semicolon a comment, and two spaces, a
 * tab or a line break end the account's name.
 */
export function expenseAccount(category: string): string {
  const name = category.replace(/[\s\p{Cc}:;]+/gu, ' ').trim();
  return `expenses:operating:${name || 'other'}`;
}

function transfer(description: string, debit: string, credit: string, amount: Money): Draft {
  return [
    description,
    [
      [debit, amount],
      [credit, negateMoney(amount)],
    ],
  ];
}

function salesDraft(takings: readonly Takings[]): Draft {
  const discounts = totalOf(takings, 'discounts');
  return [
    'Sales',
    [
      ...[...groupBy(takings, 'method')].map(([method, rows]): [string, Money] => [
        `assets:takings:${method}`,
        collectedIn(rows),
      ]),
      ['revenue:discounts', discounts],
      ['revenue:sales', negateMoney(addMoney(totalOf(takings, 'sales'), discounts))],
      ['liabilities:tax', negateMoney(totalOf(takings, 'tax'))],
    ],
  ];
}

function stockDrafts(flows: readonly StockFlow[], cogs: Money): Draft[] {
  const sold = totalOf(flows, 'sold');
  return [
    [
      'Cost of goods sold',
      [
        ['expenses:cogs', cogs],
        [STOCK, sold],
        [DIRECT_COSTS, negateMoney(sumMoney([cogs, sold]))],
      ],
    ],
    transfer('Stock bought', STOCK, PAID_OUT, totalOf(flows, 'purchases')),
    transfer('Batches made', STOCK, DIRECT_COSTS, totalOf(flows, 'production')),
    transfer('Stock counts', STOCK, 'expenses:stock counts', totalOf(flows, 'counts')),
    transfer('Cost differences', STOCK, 'expenses:cost differences', totalOf(flows, 'differences')),
  ];
}

function expensesDraft(spending: readonly Spending[]): Draft {
  return [
    'Expenses',
    [
      ...spending.map(({ category, amount }): [string, Money] => [
        expenseAccount(category),
        amount,
      ]),
      [PAID_OUT, negateMoney(totalOf(spending, 'amount'))],
    ],
  ];
}

function* entriesOn(date: LocalDate, drafts: readonly Draft[]): Generator<JournalEntry> {
  for (const [description, lines] of drafts) {
    const postings = lines
      .filter(([, amount]) => amount !== 0)
      .map(([account, amount]) => ({ account, amount }));
    if (postings.length > 0) yield { date, description, postings };
  }
}

/** The period in double entry: the opening stock, then balanced entries for each day. */
export function* journalEntries(totals: PeriodTotals): Generator<JournalEntry> {
  const takingsByDay = groupBy(totals.takings, 'day');
  const flowsByDay = groupBy(totals.stockFlows, 'day');
  const spendingByDay = groupBy(totals.spending, 'day');

  yield* entriesOn(totals.from, [
    transfer('Opening stock', STOCK, 'equity:opening', totals.openingStock),
  ]);
  for (const date of datesIn(totals)) {
    const takings = takingsByDay.get(date) ?? [];
    yield* entriesOn(date, [
      salesDraft(takings),
      ...stockDrafts(flowsByDay.get(date) ?? [], totalOf(takings, 'cogs')),
      expensesDraft(spendingByDay.get(date) ?? []),
    ]);
  }
}
