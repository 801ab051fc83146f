import { compareText } from '../collections/compare-text';
import { groupBy } from '../collections/group-by';
import { addMoney, NO_MONEY, subtractMoney, sumMoney, totalOf, type Money } from '../numbers/money';
import { PAYMENT_METHODS, type PaymentMethod } from '../sales/records';
import { datesIn, type LocalDate, type Period } from '../time/periods';
import type { ItemSales, Report } from './schemas';

/** What one member took by one payment method on one day. Only `voided…` counts voided sales. */
export interface Takings {
  day: LocalDate;
  memberId: string;
  method: PaymentMethod;
  count: number;
  sales: Money;
  discounts: Money;
  tax: Money;
  cogs: Money;
  extraCosts: Money;
  voidedCount: number;
  voidedAmount: Money;
}

/** The booked values and cost differences of one day's stock moves. */
export interface StockFlow {
  day: LocalDate;
  purchases: Money;
  production: Money;
  sold: Money;
  counts: Money;
  differences: Money;
  /** What the day's batches cost beyond their ingredients. */
  extraCosts: Money;
}

/** One day's expenses in one category. */
export interface Spending {
  day: LocalDate;
  category: string;
  amount: Money;
}

/** Everything that a period's report and its journal are derived from. */
export interface PeriodTotals extends Period {
  openingStock: Money;
  takings: readonly Takings[];
  stockFlows: readonly StockFlow[];
  spending: readonly Spending[];
}

const BEST_ITEMS = 10;

function countOf<Key extends string>(rows: readonly Record<Key, number>[], key: Key): number {
  return rows.reduce((count, row) => count + row[key], 0);
}

/** What customers paid: sales with their tax. */
export function collectedIn(takings: readonly Takings[]): Money {
  return addMoney(totalOf(takings, 'sales'), totalOf(takings, 'tax'));
}

export function profitFigures(
  { from, to }: Period,
  { sales, cogs, expenses }: Record<'sales' | 'cogs' | 'expenses', Money>,
): Report['previous'] {
  const grossProfit = subtractMoney(sales, cogs);
  const netProfit = subtractMoney(grossProfit, expenses);
  return { from, to, sales, cogs, grossProfit, expenses, netProfit };
}

function paymentBreakdown(takings: readonly Takings[]): Report['paymentBreakdown'] {
  const byMethod = groupBy(takings, 'method');
  return PAYMENT_METHODS.map((method) => {
    const rows = byMethod.get(method) ?? [];
    return { method, count: countOf(rows, 'count'), amount: collectedIn(rows) };
  }).filter(({ count }) => count > 0);
}

function expenseBreakdown(spending: readonly Spending[]): Report['expenseBreakdown'] {
  return [...groupBy(spending, 'category')]
    .map(([category, rows]) => ({ category, amount: totalOf(rows, 'amount') }))
    .sort((a, b) => b.amount - a.amount || compareText(a.category, b.category));
}

function cashiers(takings: readonly Takings[]): Report['cashiers'] {
  return [...groupBy(takings, 'memberId')]
    .map(([memberId, rows]) => ({
      memberId,
      count: countOf(rows, 'count'),
      sales: totalOf(rows, 'sales'),
      discounts: totalOf(rows, 'discounts'),
      cash: collectedIn(rows.filter(({ method }) => method === 'cash')),
      voidedCount: countOf(rows, 'voidedCount'),
    }))
    .sort((a, b) => b.sales - a.sales || compareText(a.memberId, b.memberId));
}

function days(totals: PeriodTotals): Report['days'] {
  const takings = groupBy(totals.takings, 'day');
  const spending = groupBy(totals.spending, 'day');
  return datesIn(totals).map((date) => ({
    date,
    sales: totalOf(takings.get(date) ?? [], 'sales'),
    cogs: totalOf(takings.get(date) ?? [], 'cogs'),
    expenses: totalOf(spending.get(date) ?? [], 'amount'),
  }));
}

type ItemLists = 'bestSellers' | 'bestBySales' | 'bestByProfit' | 'belowCost' | 'withoutCost';

/** `stockValuation` comes from the ledger itself, so the bridge is a check and not a plug. */
export function periodFigures(
  totals: PeriodTotals,
  stockValuation: Money,
): Omit<Report, ItemLists | 'currency' | 'belowZero' | 'devices' | 'previous'> {
  const { takings, stockFlows, spending } = totals;
  const profit = profitFigures(totals, {
    sales: totalOf(takings, 'sales'),
    cogs: totalOf(takings, 'cogs'),
    expenses: totalOf(spending, 'amount'),
  });
  const stockBridge = {
    opening: totals.openingStock,
    purchases: totalOf(stockFlows, 'purchases'),
    production: totalOf(stockFlows, 'production'),
    sold: totalOf(stockFlows, 'sold'),
    counts: totalOf(stockFlows, 'counts'),
    differences: totalOf(stockFlows, 'differences'),
    closing: stockValuation,
  };
  return {
    ...profit,
    count: countOf(takings, 'count'),
    discounts: totalOf(takings, 'discounts'),
    tax: totalOf(takings, 'tax'),
    collected: collectedIn(takings),
    extraCosts: addMoney(totalOf(takings, 'extraCosts'), totalOf(stockFlows, 'extraCosts')),
    profitAfterStock: sumMoney([profit.netProfit, stockBridge.counts, stockBridge.differences]),
    stockValuation,
    stockBridge,
    paymentBreakdown: paymentBreakdown(takings),
    expenseBreakdown: expenseBreakdown(spending),
    cashiers: cashiers(takings),
    days: days(totals),
    voided: { count: countOf(takings, 'voidedCount'), amount: totalOf(takings, 'voidedAmount') },
  };
}

/** Highest first; ties go to the higher sales, then by name. */
export function rankItems(
  items: readonly ItemSales[],
  score: (item: ItemSales) => number,
): ItemSales[] {
  return [...items].sort(
    (a, b) =>
      score(b) - score(a) ||
      b.sales - a.sales ||
      compareText(a.name, b.name) ||
      compareText(a.id, b.id),
  );
}

export function itemFigures(items: readonly ItemSales[]): Pick<Report, ItemLists> {
  const best = (score: (item: ItemSales) => number) => rankItems(items, score).slice(0, BEST_ITEMS);
  return {
    bestSellers: best(({ qty }) => qty),
    bestBySales: best(({ sales }) => sales),
    bestByProfit: best(({ sales, cogs }) => sales - cogs),
    belowCost: rankItems(
      items.filter(({ sales, cogs }) => sales < cogs),
      ({ sales, cogs }) => cogs - sales,
    ),
    withoutCost: rankItems(
      items.filter(({ cogs }) => cogs === NO_MONEY),
      ({ sales }) => sales,
    ),
  };
}
