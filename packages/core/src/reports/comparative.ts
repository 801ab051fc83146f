import { addYears } from 'date-fns/addYears';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parseISO } from 'date-fns/parseISO';
import { monthOf, previousPeriod, shiftDate, toLocalDate, type Period } from '../time/periods';

/**
 * The period beside which formal statements show this one: for a year, or a year so far, the same
 * dates of the year before; for whole months, as many months before; else as many days before.
 */
export function comparativePeriod(period: Period): Period {
  const { from, to } = period;
  const months = differenceInCalendarMonths(parseISO(to), parseISO(from)) + 1;
  const endsMonth = to === monthOf(to).to;
  if (from !== monthOf(from).from) return previousPeriod(period);
  if (from.endsWith('-01-01') && months > 1 && months <= 12) {
    const yearBefore = endsMonth ? monthOf(to, -12).to : toLocalDate(addYears(parseISO(to), -1));
    return { from: monthOf(from, -12).from, to: yearBefore };
  }
  const first = monthOf(from, -months).from;
  if (endsMonth) return { from: first, to: shiftDate(from, -1) };
  const lastMonth = monthOf(from, -1);
  const sameDay = lastMonth.from.slice(0, 8) + to.slice(8);
  return { from: first, to: sameDay < lastMonth.to ? sameDay : lastMonth.to };
}

export const yearOf = (year: number): Period => ({ from: `${year}-01-01`, to: `${year}-12-31` });
