import {
  DAY_FIGURES,
  matchingDayBefore,
  postedFigures,
  previousPeriod,
  profitFigures,
  shiftDate,
  sumFigures,
  TAKINGS_AMOUNTS,
  type Business,
  type Money,
  type Period,
  type PeriodTotals,
  type Report,
} from '@cashier/core';
import { sql } from 'kysely';
import { balanceOf } from '../books/balances';
import { dailySumsOf, loadCovered, loadTotals, postedTotals } from '../books/read-totals';
import { readDay } from '../books/recount';
import { instantOn, wallClockIn } from '../business/time-zone';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { toIso } from '../db/values';

const sumTakings = prepared((db, p: Period & { businessId: string }) =>
  db
    .selectFrom('takings')
    .select(['memberId', 'method'])
    .select(
      TAKINGS_AMOUNTS.map((name) =>
        sql<Money>`sum(cast(${sql.id(name)} as double precision))`.as(name),
      ),
    )
    .where('businessId', '=', p.businessId)
    .where('day', '>=', p.from)
    .where('day', '<=', p.to)
    .groupBy(['memberId', 'method']),
);

const sumDays = dailySumsOf(DAY_FIGURES);

export async function loadPeriodTotals(
  db: Db,
  businessId: string,
  { from, to }: Period,
): Promise<PeriodTotals> {
  const covered = await loadCovered(db, businessId, { from, to });
  const coveredDays = covered.map((total) => ({
    day: total.day,
    sales: 0,
    cogs: 0,
    expenses: postedFigures([total]).expenses,
  }));
  return {
    from,
    to,
    openingStock: await balanceOf(db, businessId, ['stock'], shiftDate(from, -1)),
    totals: [...(await postedTotals(db, businessId, { from, to }, 'whole')), ...covered],
    days: [...(await sumDays(db, { businessId, from, to })), ...coveredDays],
    takings: await sumTakings(db, { businessId, from, to }),
  };
}

/** Like with like: where the period is still running, the one before stops at the same point. */
export async function loadPreviousProfit(
  db: Db,
  business: Business,
  period: Period,
  now: number,
): Promise<Report['previous']> {
  const whole = previousPeriod(period);
  const [today = '', time = ''] = wallClockIn(now, business.timeZone).split('T');
  const lastDay = matchingDayBefore(period, today);
  if (lastDay === null) {
    return {
      ...profitFigures(whole, await loadTotals(db, business.id, whole, 'whole')),
      until: null,
    };
  }
  const until = instantOn(lastDay, time, business.timeZone) + (now % 1000);
  const earlier = { from: whole.from, to: shiftDate(lastDay, -1) };
  const recount = await readDay(db, business, lastDay, { end: until + 1 });
  const counted = (await recount()).totals.rows();
  const last = counted.map((row) => ({ ...row, amount: sumFigures(Number(row.amount)) }));
  const totals = [
    ...(await postedTotals(db, business.id, earlier, 'whole')),
    ...last,
    ...(await loadCovered(db, business.id, earlier, last)),
  ];
  return { ...profitFigures({ from: whole.from, to: lastDay }, totals), until: toIso(until) };
}
