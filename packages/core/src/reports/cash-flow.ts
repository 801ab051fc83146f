import { z } from 'zod';
import { ACTIVITIES, activityOf, CASH_SOURCES, type Activity } from '../books/topics';
import { sumsBy, sumWhere, type DayTotal } from '../books/totals';
import { groupBy } from '../collections/group-by';
import { moneyFigure as money } from '../input/fields';
import { NO_MONEY, sumFigures, type Money } from '../numbers/money';
import { datesIn, type Period } from '../time/periods';
import type { BalanceFigures } from './balance-sheet';

const text = z.string();

/** "Where did the profit go?" Each line is signed as it acts on the money; they add up to `change`. */
const profitToMoneySchema = z.object({
  profit: money,
  receivables: money,
  stock: money,
  prepaid: money,
  equipment: money,
  payables: money,
  loans: money,
  deposits: money,
  tax: money,
  capital: money,
  drawings: money,
  change: money,
});

export const cashFlowSchema = z.object({
  from: text,
  to: text,
  opening: money,
  operating: money,
  investing: money,
  financing: money,
  closing: money,
  /** What each activity is made of. Money that came in is positive. */
  lines: z.array(
    z.object({ activity: z.enum(ACTIVITIES), source: z.enum(CASH_SOURCES), amount: money }),
  ),
  /** Each day's lines that brought money in, and those that took it out. Both are positive. */
  days: z.array(z.object({ date: text, moneyIn: money, moneyOut: money })),
  profitToMoney: profitToMoneySchema,
});

export type CashFlow = z.infer<typeof cashFlowSchema>;

function profitToMoney(before: BalanceFigures, after: BalanceFigures): CashFlow['profitToMoney'] {
  type Line = Exclude<keyof BalanceFigures, 'capitalParts' | 'prepaidParts'>;
  const rise = (line: Line): Money => sumFigures(after[line], -before[line]);
  const fall = (line: Line): Money => sumFigures(-rise(line));
  return {
    profit: rise('earnings'),
    receivables: fall('receivables'),
    stock: fall('stock'),
    prepaid: fall('prepaid'),
    equipment: fall('equipment'),
    payables: rise('payables'),
    loans: rise('loans'),
    deposits: rise('deposits'),
    tax: rise('tax'),
    capital: rise('capital'),
    drawings: fall('drawings'),
    change: rise('money'),
  };
}

function linesOf(totals: readonly DayTotal[]): CashFlow['lines'] {
  const sums = sumsBy(totals, ({ topic }) => topic);
  return CASH_SOURCES.map((source) => {
    return { activity: activityOf(source), source, amount: sums.get(source) ?? NO_MONEY };
  }).filter(({ amount }) => amount !== 0);
}

/** `totals` are the money accounts' own; the balances are those at the two ends of the period. */
export function cashFlowFigures(
  period: Period,
  totals: readonly DayTotal[],
  { before, after }: Record<'before' | 'after', BalanceFigures>,
): CashFlow {
  const lines = linesOf(totals);
  const flowOf = (wanted: Activity): Money =>
    sumWhere(lines, ({ activity }) => activity === wanted);
  const byDay = groupBy(totals, 'day');
  return {
    from: period.from,
    to: period.to,
    opening: before.money,
    operating: flowOf('operating'),
    investing: flowOf('investing'),
    financing: flowOf('financing'),
    closing: after.money,
    lines,
    days: datesIn(period).map((date) => {
      const flows = [...sumsBy(byDay.get(date) ?? [], ({ topic }) => topic).values()];
      const moneyIn = sumFigures(...flows.filter((amount) => amount > 0));
      return { date, moneyIn, moneyOut: sumFigures(moneyIn, -sumFigures(...flows)) };
    }),
    profitToMoney: profitToMoney(before, after),
  };
}
