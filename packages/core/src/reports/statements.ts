import { expenseRowName } from '../expenses/categories';
import { negateMoney, sharePercent, type Money } from '../numbers/money';
import type { Language } from '../numbers/number-format';
import type { ReportName } from './names';
import type { Report } from './schemas';
import { figureFor, signedAmount, type Figure, type Term } from './tracing';

// The statements of a report, line by line, as the screen, the PDF and the workbook show them.

export interface StatementLine {
  term: Term;
  /** Signed: what is taken off is negative. */
  amount: Money;
  /** The same for the period before, where the report has it. */
  before: Money | null;
  /** The sum of the total before it and the lines since. */
  isTotal: boolean;
  /** A profit's share of sales. */
  margin: number | null;
  figure: Figure;
  /** What it is made of, where the report names that. */
  parts: { names: Record<Language, string>; amount: Money }[];
}

export interface Statement {
  name: ReportName;
  lines: StatementLine[];
}

export const HEADLINE_TERMS = ['sales', 'grossProfit', 'expenses', 'netProfit'] as const;

const PROFITS: readonly Term[] = ['grossProfit', 'netProfit', 'profitAfterStock'];
const TOTALS: readonly Term[] = [...PROFITS, 'sales', 'closing'];

export const isProfit = (term: Term): boolean => PROFITS.includes(term);

function earlierAmounts({ previous }: Report): Partial<Record<Term, Money>> {
  return {
    ...previous,
    cogs: negateMoney(previous.cogs),
    expenses: negateMoney(previous.expenses),
  };
}

function expenseParts({ expenseBreakdown }: Report): StatementLine['parts'] {
  return expenseBreakdown.map((row) => ({
    names: { en: expenseRowName(row, 'en'), id: expenseRowName(row, 'id') },
    amount: negateMoney(row.amount),
  }));
}

function statementOf(name: ReportName, terms: readonly Term[]): (report: Report) => Statement {
  return (report) => ({
    name,
    lines: terms.map((term) => {
      const amount = signedAmount(report, term);
      return {
        term,
        amount,
        before: earlierAmounts(report)[term] ?? null,
        isTotal: TOTALS.includes(term),
        margin: isProfit(term) ? sharePercent(amount, report.sales) : null,
        figure: figureFor(term),
        parts: term === 'expenses' ? expenseParts(report) : [],
      };
    }),
  });
}

export const profitStatement = statementOf('profitAndLoss', [
  'grossSales',
  'discounts',
  'sales',
  'cogs',
  'grossProfit',
  'expenses',
  'netProfit',
  'counts',
  'differences',
  'profitAfterStock',
]);

export const apartStatement = statementOf('apart', ['tax', 'voided']);

export const stockStatement = statementOf('stockBridge', [
  'opening',
  'purchases',
  'production',
  'sold',
  'counts',
  'ownUse',
  'unentered',
  'differences',
  'closing',
]);
