import { sharePercent, signedAmount, type Money, type Report, type Term } from '@cashier/core';

// The lines of the two statements, in the order in which the screen and the PDF show them.

export interface StatementLine {
  term: Term;
  amount: Money;
  /** The sum of the total before it and the lines since. */
  isTotal: boolean;
  /** A profit's share of sales. */
  margin: number | null;
}

const PROFITS: readonly Term[] = ['grossProfit', 'netProfit', 'profitAfterStock'];
const TOTALS: readonly Term[] = [...PROFITS, 'sales', 'closing'];

export const PROFIT_TERMS = [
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
] as const;
export const APART_TERMS = ['tax', 'voided'] as const;
export const BRIDGE_LINES = [
  'opening',
  'purchases',
  'production',
  'sold',
  'counts',
  'differences',
  'closing',
] as const;
export const HEADLINE_TERMS = ['sales', 'grossProfit', 'expenses', 'netProfit'] as const;

export function isProfit(term: Term): boolean {
  return PROFITS.includes(term);
}

export function statementLines(report: Report, terms: readonly Term[]): StatementLine[] {
  return terms.map((term) => {
    const amount = signedAmount(report, term);
    const margin = isProfit(term) ? sharePercent(amount, report.sales) : null;
    return { term, amount, margin, isTotal: TOTALS.includes(term) };
  });
}
