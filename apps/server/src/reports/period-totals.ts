import {
  matchingDayBefore,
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
import { loadTotals, postedTotals, withCovered } from '../books/read-totals';
import { recountDay } from '../books/recount';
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

export async function loadPeriodTotals(
  db: Db,
  businessId: string,
  { from, to }: Period,
): Promise<PeriodTotals> {
  return {
    from,
    to,
    openingStock: await balanceOf(db, businessId, ['stock'], shiftDate(from, -1)),
    totals: await loadTotals(db, businessId, { from, to }, 'trade'),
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
      ...profitFigures(whole, await loadTotals(db, business.id, whole, 'trade')),
      until: null,
    };
  }
  const until = instantOn(lastDay, time, business.timeZone) + (now % 1000);
  const { from } = whole;
  const earlier = await postedTotals(
    db,
    business.id,
    { from, to: shiftDate(lastDay, -1) },
    'trade',
  );
  const last = (await recountDay(db, business, lastDay, until + 1)).totals.rows();
  const totals = [
    ...earlier,
    ...last.map((row) => ({ ...row, amount: sumFigures(Number(row.amount)) })),
  ];
  const profit = profitFigures(
    { from, to: lastDay },
    await withCovered(db, business.id, from, totals),
  );
  return { ...profit, until: toIso(until) };
}
