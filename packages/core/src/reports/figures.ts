import { EXPENSE_SOURCES, familyOf, memberOfFamily } from '../books/accounts';
import type { Takings, TakingsAmount } from '../books/takings';
import {
  postedFigures,
  stockChange,
  sumsBy,
  type Balance,
  type DAY_FIGURES,
} from '../books/totals';
import type { Posting } from '../books/transfer';
import { compareText } from '../collections/compare-text';
import { groupBy } from '../collections/group-by';
import { sumFigures, type Money } from '../numbers/money';
import { PAYMENT_METHODS } from '../sales/records';
import { datesIn, type LocalDate, type Period } from '../time/periods';
import type { ItemSales, Profit, Report } from './schemas';

type MemberTakings = Takings & { memberId: string };

/** Everything that a period's report is derived from. */
export interface PeriodTotals extends Period {
  openingStock: Money;
  totals: readonly Posting[];
  /** The debits of `DAY_FIGURES`. A day may have any number of entries. */
  days: readonly ({ day: LocalDate } & Record<keyof typeof DAY_FIGURES, number>)[];
  takings: readonly MemberTakings[];
}

const BEST_ITEMS = 10;

const taken = (takings: readonly Takings[], name: TakingsAmount): Money =>
  sumFigures(...takings.map((row) => row[name]));

function expenseBreakdown(totals: readonly Balance[]): Profit['expenseBreakdown'] {
  return totals
    .flatMap(({ account, amount }) => {
      const source = EXPENSE_SOURCES.find((known) => known === account);
      if (amount === 0 || (!source && familyOf(account) !== 'expense')) return [];
      return source
        ? { category: source, amount, source }
        : { category: memberOfFamily(account), amount };
    })
    .sort((a, b) => b.amount - a.amount || compareText(a.category, b.category));
}

/** Every line of the profit and loss statement. */
export function profitFigures({ from, to }: Period, totals: readonly Balance[]): Profit {
  const sums = [...sumsBy(totals, ({ account }) => account)].map(([account, amount]) => ({
    account,
    amount,
  }));
  return { from, to, ...postedFigures(sums), expenseBreakdown: expenseBreakdown(sums) };
}

function paymentBreakdown(takings: readonly Takings[]): Report['paymentBreakdown'] {
  const byMethod = groupBy(takings, 'method');
  return PAYMENT_METHODS.map((method) => {
    const rows = byMethod.get(method) ?? [];
    return { method, count: taken(rows, 'paidCount'), amount: taken(rows, 'collected') };
  }).filter(({ count, amount }) => count > 0 || amount !== 0);
}

function cashiers(takings: readonly MemberTakings[]): Report['cashiers'] {
  return [...groupBy(takings, 'memberId')]
    .filter(([, rows]) => rows.some((row) => row.count + row.voidedCount + row.refundCount > 0))
    .map(([memberId, rows]) => ({
      memberId,
      count: taken(rows, 'count'),
      sales: taken(rows, 'sales'),
      discounts: taken(rows, 'discounts'),
      cash: taken(
        rows.filter(({ method }) => method === 'cash'),
        'collected',
      ),
      voidedCount: taken(rows, 'voidedCount'),
    }))
    .sort((a, b) => b.sales - a.sales || compareText(a.memberId, b.memberId));
}

function days(period: PeriodTotals): Report['days'] {
  const byDay = groupBy(period.days, 'day');
  return datesIn(period).map((date) => {
    const debit = (name: keyof typeof DAY_FIGURES): Money =>
      sumFigures(...(byDay.get(date) ?? []).map((sums) => sums[name]));
    return {
      date,
      sales: sumFigures(-debit('sales')),
      cogs: debit('cogs'),
      expenses: debit('expenses'),
    };
  });
}

type ItemLists = 'bestSellers' | 'bestBySales' | 'bestByProfit' | 'belowCost' | 'withoutCost';

export function periodFigures(
  period: PeriodTotals,
  stockValuation: Money,
): Omit<Report, ItemLists | 'currency' | 'belowZero' | 'devices' | 'previous'> {
  const { takings } = period;
  const onStock = period.totals.filter(({ account }) => account === 'stock');
  return {
    ...profitFigures(period, period.totals),
    count: taken(takings, 'count'),
    refunds: { count: taken(takings, 'refundCount'), amount: taken(takings, 'refundAmount') },
    stockValuation,
    stockBridge: {
      opening: period.openingStock,
      purchases: stockChange(onStock, 'purchases'),
      production: stockChange(onStock, 'production'),
      sold: stockChange(onStock, 'sold'),
      counts: stockChange(onStock, 'counts'),
      ownUse: stockChange(onStock, 'ownUse'),
      unentered: stockChange(onStock, 'unentered'),
      differences: stockChange(onStock, 'differences'),
      closing: stockValuation,
    },
    paymentBreakdown: paymentBreakdown(takings),
    cashiers: cashiers(takings),
    days: days(period),
    voided: { count: taken(takings, 'voidedCount'), amount: taken(takings, 'voidedAmount') },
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

type Sold = Omit<ItemSales, 'name'>;

const SCORES = {
  bestSellers: ({ qty }: Sold) => qty,
  bestBySales: ({ sales }: Sold) => sales,
  bestByProfit: ({ sales, cogs }: Sold) => sales - cogs,
};

export const isBelowCost = ({ qty, sales, cogs }: Sold): boolean => qty > 0 && sales < cogs;

/** Those that any list of the report can hold, so that only they need their names and a ranking. */
export function notableItems(items: readonly Sold[]): Sold[] {
  const areBest = Object.values(SCORES).map((score) => {
    const least = new Float64Array(items.map(score)).sort().at(-BEST_ITEMS) ?? -Infinity;
    return (item: Sold) => score(item) >= least;
  });
  return items.filter(
    (item) => item.uncosted > 0 || isBelowCost(item) || areBest.some((isBest) => isBest(item)),
  );
}

export function itemFigures(items: readonly ItemSales[]): Pick<Report, ItemLists> {
  const best = (list: keyof typeof SCORES) => rankItems(items, SCORES[list]).slice(0, BEST_ITEMS);
  const uncosted = items.filter((item) => item.uncosted > 0);
  return {
    bestSellers: best('bestSellers'),
    bestBySales: best('bestBySales'),
    bestByProfit: best('bestByProfit'),
    belowCost: rankItems(items.filter(isBelowCost), ({ sales, cogs }) => cogs - sales),
    withoutCost: rankItems(
      uncosted.map((item) => ({ ...item, sales: item.uncosted })),
      ({ sales }) => sales,
    ),
  };
}
