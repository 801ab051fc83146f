import { expenseRowName } from '../expenses/categories';
import { NO_MONEY, sharePercent, sumFigures, type Money } from '../numbers/money';
import type { Language } from '../numbers/number-format';
import type { Period } from '../time/periods';
import { REPORT_NAMES, type ReportName } from './names';
import type { Profit, Report } from './schemas';
import { expenseRowKey, figureFor, termAmount, type Figure, type ReportTerm } from './tracing';

// The statements of a report, line by line, as the screen, the PDF and the workbook show them.

interface Amounts {
  /** Signed: what is taken off is negative. */
  amount: Money;
  /** The same for the period before, where the statement has it. */
  before: Money | null;
  figure: Figure;
}

export interface StatementLine extends Amounts {
  term: ReportName;
  /** The sum of lines above it. */
  isTotal: boolean;
  /** A profit's share of sales. */
  margin: number | null;
  /** Where its figure is not of the statement's own period. */
  period?: Period;
  /** What it is made of, or a part of it that is worth naming. */
  parts: (Amounts & { names: Record<Language, string> })[];
}

export interface Statement {
  name: ReportName;
  lines: StatementLine[];
}

export const HEADLINE_TERMS = ['sales', 'grossProfit', 'expenses', 'netProfit'] as const;

export type ProfitTerm = ReportTerm & keyof Profit;

const PROFITS: readonly string[] = ['grossProfit', 'netProfit', 'profitAfterStock', 'profit'];
const TAKEN_OFF: readonly ProfitTerm[] = [
  'discounts',
  'refundedSales',
  'cogs',
  'costCorrections',
  'expenses',
];

export const isProfit = (term: string): boolean => PROFITS.includes(term);

export function lineOf(
  term: ReportName,
  figure: Figure,
  amount: Money,
  more: Partial<StatementLine> = {},
): StatementLine {
  return { term, figure, amount, before: null, isTotal: false, margin: null, parts: [], ...more };
}

export function signedAmount(profit: Profit, term: ProfitTerm): Money {
  return sumFigures(TAKEN_OFF.includes(term) ? -profit[term] : profit[term]);
}

function expenseParts(profit: Profit, before: Profit | undefined): StatementLine['parts'] {
  const amountIn = ({ expenseBreakdown }: Profit, key: string): Money =>
    sumFigures(-(expenseBreakdown.find((row) => expenseRowKey(row) === key)?.amount ?? NO_MONEY));
  const rows = [...profit.expenseBreakdown, ...(before?.expenseBreakdown ?? [])];
  return [...new Map(rows.map((row) => [expenseRowKey(row), row]))].map(([key, row]) => ({
    names: { en: expenseRowName(row, 'en'), id: expenseRowName(row, 'id') },
    amount: amountIn(profit, key),
    before: before ? amountIn(before, key) : null,
    figure: { of: 'expenses', term: 'expenses', row },
  }));
}

/** The lines of profit and loss. One that none of these periods has any use for is left out. */
export function profitTerms(periods: readonly Profit[]): ProfitTerm[] {
  const used = (...terms: ProfitTerm[]): ProfitTerm[] =>
    terms.filter((term) => periods.some((profit) => profit[term] !== 0));
  const [stock, income] = [used('counts', 'differences'), used('otherIncome')];
  const afterStock: ProfitTerm[] =
    stock.length > 0 && income.length > 0 ? ['profitAfterStock'] : [];
  const end: ProfitTerm[] = stock.length + income.length > 0 ? ['profit'] : [];
  return [
    'grossSales',
    'discounts',
    ...used('refundedSales', 'service', 'rounding'),
    'sales',
    'cogs',
    'grossProfit',
    'expenses',
    'netProfit',
    ...stock,
    ...afterStock,
    ...income,
    ...end,
  ];
}

export function profitStatement(profit: Profit, before?: Profit): Statement {
  const amountsOf = (term: ProfitTerm): Amounts => ({
    amount: signedAmount(profit, term),
    before: before ? signedAmount(before, term) : null,
    figure: figureFor(term),
  });
  const corrected = { names: REPORT_NAMES.ofWhichCorrected, ...amountsOf('costCorrections') };
  const parts: Partial<Record<ProfitTerm, StatementLine['parts']>> = {
    cogs: corrected.amount === 0 ? [] : [corrected],
    expenses: expenseParts(profit, before),
  };
  const lines = profitTerms(before ? [profit, before] : [profit]).map((term) => ({
    term,
    ...amountsOf(term),
    isTotal: term === 'sales' || isProfit(term),
    margin: isProfit(term) ? sharePercent(profit[term], profit.sales) : null,
    parts: parts[term] ?? [],
  }));
  return { name: 'profitAndLoss', lines };
}

function reportLines(
  report: Report,
  terms: readonly ReportTerm[],
  onlyIfUsed: readonly ReportTerm[],
): StatementLine[] {
  return terms
    .map((term) =>
      lineOf(term, figureFor(term), termAmount(report, term), { isTotal: term === 'closing' }),
    )
    .filter(({ term, amount }) => amount !== 0 || !onlyIfUsed.some((rare) => rare === term));
}

export const apartStatement = (report: Report): Statement => ({
  name: 'apart',
  lines: reportLines(report, ['tax', 'voided'], []),
});

export const stockStatement = (report: Report): Statement => ({
  name: 'stockBridge',
  lines: reportLines(
    report,
    [
      'opening',
      'purchases',
      'production',
      'sold',
      'counts',
      'ownUse',
      'unentered',
      'differences',
      'closing',
    ],
    ['production', 'ownUse', 'unentered', 'differences'],
  ),
});
