import { negateMoney, NO_MONEY, sumFigures, type Money } from '../numbers/money';
import type { LocalDate } from '../time/periods';
import { EXPENSE_SOURCES, familyOf, type AccountFamily } from './accounts';
import type { Topic } from './topics';
import type { Posting } from './transfer';

/** The sum of one day's postings to one account, under one topic. */
export interface DayTotal extends Posting {
  day: LocalDate;
}

/** A debit is positive. */
export type Balance = Omit<Posting, 'topic'>;

export function sumsBy<Row extends { amount: Money }, Key>(
  rows: readonly Row[],
  keyOf: (row: Row) => Key,
): Map<Key, Money> {
  const sums = new Map<Key, Money>();
  for (const row of rows) {
    const key = keyOf(row);
    sums.set(key, sumFigures(sums.get(key) ?? 0, row.amount));
  }
  return sums;
}

export function sumWhere<Row extends { amount: Money }>(
  rows: readonly Row[],
  isCounted: (row: Row) => boolean,
): Money {
  return rows.reduce((sum, row) => (isCounted(row) ? sumFigures(sum, row.amount) : sum), NO_MONEY);
}

/** Reads the sum of some families of accounts, on either side. */
export function sidesOf(
  rows: readonly Balance[],
): Record<'debit' | 'credit', (...families: AccountFamily[]) => Money> {
  const sums = sumsBy(rows, ({ account }) => familyOf(account));
  const debit = (...families: AccountFamily[]): Money =>
    families.reduce((sum, family) => sumFigures(sum, sums.get(family) ?? 0), NO_MONEY);
  return { debit, credit: (...families) => negateMoney(debit(...families)) };
}

export const SALES_ACCOUNTS = ['sales', 'discounts', 'refunds', 'service', 'rounding'] as const;

/** The figures that a report has for each day, and the accounts of each. */
export const DAY_FIGURES = {
  sales: SALES_ACCOUNTS,
  cogs: ['cogs', 'costCorrections'],
  expenses: ['expense', ...EXPENSE_SOURCES],
} as const;

export const PROFIT_FIGURES = [
  /** The items' prices, before discounts and without any tax. */
  'grossSales',
  'discounts',
  /** Refunds without their tax, service and rounding. */
  'refundedSales',
  'service',
  'rounding',
  'sales',
  'tax',
  'collected',
  'cogs',
  'costCorrections',
  /** What the cost of sales and batches counts for labour and packaging, and for unstocked goods. */
  'extraCosts',
  'goodsCosts',
  'grossProfit',
  'expenses',
  'netProfit',
  'counts',
  'differences',
  'profitAfterStock',
  'otherIncome',
  'profit',
] as const;

export type PostedFigures = Record<(typeof PROFIT_FIGURES)[number], Money>;

/** The figures of any postings: one record's, a day's or a period's. */
export function postedFigures(postings: readonly Balance[]): PostedFigures {
  const { debit, credit } = sidesOf(postings);
  const sales = credit(...SALES_ACCOUNTS);
  const cogs = debit(...DAY_FIGURES.cogs);
  const expenses = debit(...DAY_FIGURES.expenses);
  const netProfit = sumFigures(sales, -cogs, -expenses);
  const profitAfterStock = sumFigures(netProfit, credit('stockCounts', 'costDifferences'));
  return {
    grossSales: credit('sales'),
    discounts: debit('discounts'),
    refundedSales: debit('refunds'),
    service: credit('service'),
    rounding: credit('rounding'),
    sales,
    tax: credit('tax'),
    collected: sumFigures(sales, credit('tax')),
    cogs,
    costCorrections: debit('costCorrections'),
    extraCosts: credit('unrecordedExtra'),
    goodsCosts: credit('unrecordedGoods'),
    grossProfit: sumFigures(sales, -cogs),
    expenses,
    netProfit,
    counts: credit('stockCounts'),
    differences: credit('costDifferences'),
    profitAfterStock,
    otherIncome: credit('income'),
    profit: sumFigures(profitAfterStock, credit('income')),
  };
}

/** What the postings of one topic add to the stock's worth: a term of the stock bridge. */
export function stockChange(postings: readonly Posting[], term: Topic): Money {
  return sumWhere(postings, ({ topic, account }) => account === 'stock' && topic === term);
}
