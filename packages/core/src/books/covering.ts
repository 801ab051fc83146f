import { groupBy } from '../collections/group-by';
import type { Covers } from '../expenses/records';
import { sumFigures, type Money } from '../numbers/money';
import type { LocalDate } from '../time/periods';
import { COVERING } from './expense-postings';
import { sumWhere, type DayTotal } from './totals';
import { transfer, type Posting } from './transfer';

// An expense that pays for what the cost of goods already counts must not count twice. How much
// does depends on all records since the first such expense, so it is worked out on reading.

/** The two running sums at the end of some day. */
export interface Coverage {
  covers: Covers;
  /** The 1st of the month of the first covering part. */
  since: LocalDate;
  parts: Money;
  costs: Money;
}

const coveredIn = ({ parts, costs }: Coverage): number => Math.max(0, Math.min(parts, costs));

const takenOff = (amount: number): Posting[] =>
  transfer('covering', 'covered', 'alreadyInCosts', sumFigures(amount));

/** All that has been taken off the expenses so far. */
export function coveredSoFar(coverages: readonly Coverage[]): Posting[] {
  return coverages.flatMap((coverage) => takenOff(coveredIn(coverage)));
}

/** What each of the following days takes off. `totals` is in order of day. */
export function coveredByDay(before: readonly Coverage[], totals: readonly DayTotal[]): DayTotal[] {
  return before.flatMap((start) => {
    const accounts = COVERING[start.covers];
    const relevant = totals.filter(
      ({ day, account }) =>
        day >= start.since && (account === accounts.parts || account === accounts.costs),
    );
    let coverage = start;
    return [...groupBy(relevant, 'day')].flatMap(([day, rows]) => {
      const was = coveredIn(coverage);
      const added = (sum: keyof typeof accounts) =>
        sumWhere(rows, ({ account }) => account === accounts[sum]);
      const parts = sumFigures(coverage.parts, added('parts'));
      coverage = { ...coverage, parts, costs: sumFigures(coverage.costs, -added('costs')) };
      return takenOff(coveredIn(coverage) - was).map((posting) => ({ ...posting, day }));
    });
  });
}
