import { familyOf, memberOfFamily } from '../books/accounts';
import type { Posting } from '../books/postings';
import type { Takings } from '../books/takings';
import { postedFigures, stockChange, sumsBy, type DayTotal } from '../books/totals';
import { compareText } from '../collections/compare-text';
import { groupBy } from '../collections/group-by';
import { NO_MONEY, subtractMoney, sumMoney, totalOf, type Money } from '../numbers/money';
import { PAYMENT_METHODS } from '../sales/records';
import { datesIn, type Period } from '../time/periods';
import type { ItemSales, Report } from './schemas';

/** Everything that a period's report and its journal are derived from. */
export interface PeriodTotals extends Period {
  openingStock: Money;
  /** In order of day. */
  totals: readonly DayTotal[];
  takings: readonly MemberTakings[];
}

type MemberTakings = Takings & { memberId: string };

const BEST_ITEMS = 10;

function countOf<Key extends string>(rows: readonly Record<Key, number>[], key: Key): number {
  return rows.reduce((count, row) => count + row[key], 0);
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
    return { method, count: countOf(rows, 'count'), amount: totalOf(rows, 'collected') };
  }).filter(({ count }) => count > 0);
}

function expenseBreakdown(totals: readonly Posting[]): Report['expenseBreakdown'] {
  return [...sumsBy(totals, ({ account }) => account)]
    .filter(([account, amount]) => familyOf(account) === 'expense' && amount !== 0)
    .map(([account, amount]) => ({ category: memberOfFamily(account), amount }))
    .sort((a, b) => b.amount - a.amount || compareText(a.category, b.category));
}

function cashiers(takings: readonly MemberTakings[]): Report['cashiers'] {
  return [...groupBy(takings, 'memberId')]
    .map(([memberId, rows]) => ({
      memberId,
      count: countOf(rows, 'count'),
      sales: totalOf(rows, 'sales'),
      discounts: totalOf(rows, 'discounts'),
      cash: totalOf(
        rows.filter(({ method }) => method === 'cash'),
        'collected',
      ),
      voidedCount: countOf(rows, 'voidedCount'),
    }))
    .sort((a, b) => b.sales - a.sales || compareText(a.memberId, b.memberId));
}

function days(period: PeriodTotals): Report['days'] {
  const byDay = groupBy(period.totals, 'day');
  return datesIn(period).map((date) => {
    const { sales, cogs, expenses } = postedFigures(byDay.get(date) ?? []);
    return { date, sales, cogs, expenses };
  });
}

type ItemLists = 'bestSellers' | 'bestBySales' | 'bestByProfit' | 'belowCost' | 'withoutCost';

/** `stockValuation` comes from the ledger itself, so the bridge is a check and not a plug. */
export function periodFigures(
  period: PeriodTotals,
  stockValuation: Money,
): Omit<Report, ItemLists | 'currency' | 'belowZero' | 'devices' | 'previous'> {
  const { takings, totals } = period;
  const posted = postedFigures(totals);
  const profit = profitFigures(period, posted);
  const stockBridge = {
    opening: period.openingStock,
    purchases: stockChange(totals, 'purchases'),
    production: stockChange(totals, 'production'),
    sold: stockChange(totals, 'sold'),
    counts: stockChange(totals, 'counts'),
    differences: stockChange(totals, 'differences'),
    closing: stockValuation,
  };
  return {
    ...posted,
    ...profit,
    count: countOf(takings, 'count'),
    profitAfterStock: sumMoney([profit.netProfit, stockBridge.counts, stockBridge.differences]),
    stockValuation,
    stockBridge,
    paymentBreakdown: paymentBreakdown(takings),
    expenseBreakdown: expenseBreakdown(totals),
    cashiers: cashiers(takings),
    days: days(period),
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
