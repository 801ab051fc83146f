import { z } from 'zod';
import { sumWhere, type DayTotal } from '../books/totals';
import type { Business } from '../business/records';
import { moneyFigure as money } from '../input/fields';
import { percentOf, sumFigures, type Money } from '../numbers/money';
import { monthOf, type LocalDate, type Period } from '../time/periods';
import { profitFigures } from './figures';
import { profitSchema } from './schemas';

const MONTHS = 12;

/** What the owner is offered on turning the estimate on: the rule for an individual. */
export const USUAL_FINAL_TAX = { finalTaxPct: 0.5, finalTaxThreshold: 500_000_000 as Money };

const monthSchema = profitSchema.extend({
  /** `YYYY-MM` */
  month: z.string(),
  /** Sales before discounts, on which the final tax is due. */
  turnover: money,
  /** The sales tax paid over. */
  taxPaid: money,
});

export const monthsSchema = z.object({ months: z.array(monthSchema) });

const taxFigures = z.object({ turnover: money, tax: money, taxPaid: money, finalTax: money });

export const taxYearSchema = taxFigures.extend({
  year: z.int(),
  months: z.array(taxFigures.extend({ month: z.string() })),
  /** The sales tax held at the year's end; negative if too much was paid over. */
  taxOwed: money,
});

export type MonthFigures = z.infer<typeof monthSchema>;
export type Months = z.infer<typeof monthsSchema>;
export type TaxYear = z.infer<typeof taxYearSchema>;

/** The twelve calendar months that end with the month of `date`. */
export function twelveMonthsTo(date: LocalDate): Period {
  return { from: monthOf(date, 1 - MONTHS).from, to: monthOf(date).to };
}

/** Oldest first. */
export function monthFigures({ from }: Period, totals: readonly DayTotal[]): MonthFigures[] {
  return Array.from({ length: MONTHS }, (_, index) => {
    const period = monthOf(from, index);
    const own = totals.filter(({ day }) => day >= period.from && day <= period.to);
    const profit = profitFigures(period, own);
    return {
      ...profit,
      month: period.from.slice(0, 7),
      turnover: sumFigures(profit.sales, profit.discounts),
      taxPaid: sumWhere(own, ({ account, topic }) => account === 'taxSettled' && topic === 'tax'),
    };
  });
}

/** `months` is a calendar year. The final tax is an estimate, and posts nothing. */
export function taxYearFigures(
  months: readonly MonthFigures[],
  { finalTaxPct, finalTaxThreshold }: Pick<Business, keyof typeof USUAL_FINAL_TAX>,
): Omit<TaxYear, 'year' | 'taxOwed'> {
  const soFar = (name: 'turnover' | 'tax' | 'taxPaid', count = MONTHS): Money =>
    sumFigures(...months.slice(0, count).map((month) => month[name]));
  const finalTaxSoFar = (count = MONTHS): Money =>
    percentOf(sumFigures(Math.max(0, soFar('turnover', count) - finalTaxThreshold)), finalTaxPct);
  return {
    turnover: soFar('turnover'),
    tax: soFar('tax'),
    taxPaid: soFar('taxPaid'),
    finalTax: finalTaxSoFar(),
    months: months.map(({ month, turnover, tax, taxPaid }, index) => {
      const finalTax = sumFigures(finalTaxSoFar(index + 1), -finalTaxSoFar(index));
      return { month, turnover, tax, taxPaid, finalTax };
    }),
  };
}
