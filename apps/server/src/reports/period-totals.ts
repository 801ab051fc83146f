import {
  NO_MONEY,
  postedFigures,
  previousPeriod,
  profitFigures,
  subtractMoney,
  type Period,
  type PeriodTotals,
  type Report,
} from '@cashier/core';
import { sql } from 'kysely';
import { TAKINGS_AMOUNTS } from '../books/tally';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { sumOf } from '../db/sums';

type Scope = Period & { businessId: string };

const isWithin = ({ businessId, from, to }: Scope) =>
  sql<boolean>`"businessId" = ${businessId} and "day" between ${from} and ${to}`;

const sumTakings = prepared((db, scope: Scope) =>
  db
    .selectFrom('takings')
    .where(isWithin(scope))
    .select(['memberId', 'method'])
    .select(TAKINGS_AMOUNTS.map((name) => sumOf(`"${name}"`).as(name)))
    .groupBy(['memberId', 'method']),
);

const findDayTotals = prepared((db, scope: Scope) =>
  db
    .selectFrom('dayTotals')
    .where(isWithin(scope))
    .select(['day', 'account', 'topic', 'amount'])
    .orderBy('day'),
);

const sumDayTotals = prepared((db, scope: Scope) =>
  db
    .selectFrom('dayTotals')
    .where(isWithin(scope))
    .select(['account', 'topic', sumOf('"amount"').as('amount')])
    .groupBy(['account', 'topic']),
);

const findStockSince = prepared((db, p: Scope) =>
  db
    .selectFrom('balances')
    .select((eb) => [
      'amount',
      eb
        .selectFrom('dayTotals')
        .select(sumOf('"amount"').as('sum'))
        .where('businessId', '=', p.businessId)
        .where('day', '>=', p.from)
        .where('account', '=', 'stock')
        .as('since'),
    ])
    .where('businessId', '=', p.businessId)
    .where('account', '=', 'stock'),
);

export async function loadPeriodTotals(
  db: Db,
  businessId: string,
  { from, to }: Period,
): Promise<PeriodTotals> {
  const scope = { businessId, from, to };
  const [stock] = await findStockSince(db, scope);
  return {
    from,
    to,
    openingStock: subtractMoney(stock?.amount ?? NO_MONEY, stock?.since ?? NO_MONEY),
    totals: await findDayTotals(db, scope),
    takings: await sumTakings(db, scope),
  };
}

export async function loadPreviousProfit(
  db: Db,
  businessId: string,
  period: Period,
): Promise<Report['previous']> {
  const scope = { businessId, ...previousPeriod(period) };
  return profitFigures(scope, postedFigures(await sumDayTotals(db, scope)));
}
