import {
  NO_MONEY,
  previousPeriod,
  profitFigures,
  totalOf,
  type Period,
  type PeriodTotals,
  type Report,
} from '@cashier/core';
import { TAKINGS_AMOUNTS } from '../books/rollups';
import { sumOf } from '../db/sums';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';

type Scope = Period & { businessId: string };

const takingsIn = (db: Db, { businessId, from, to }: Scope) =>
  db
    .selectFrom('takings')
    .where('businessId', '=', businessId)
    .where('day', '>=', from)
    .where('day', '<=', to);

const findTakings = prepared((db, scope: Scope) =>
  takingsIn(db, scope)
    .select(['day', 'memberId', 'method', ...TAKINGS_AMOUNTS])
    .orderBy('day')
    .orderBy('memberId')
    .orderBy('method'),
);

const sumTakings = prepared((db, scope: Scope) =>
  takingsIn(db, scope).select([sumOf('"sales"').as('sales'), sumOf('"cogs"').as('cogs')]),
);

const findStockFlows = prepared((db, p: Scope) =>
  db
    .selectFrom('stockFlows')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('day', '>=', p.from)
    .where('day', '<=', p.to),
);

const sumEarlierFlows = prepared((db, p: Scope) =>
  db
    .selectFrom('stockFlows')
    .select(sumOf('"purchases" + "production" + "sold" + "counts" + "differences"').as('worth'))
    .where('businessId', '=', p.businessId)
    .where('day', '<', p.from),
);

const findSpending = prepared((db, p: Scope) =>
  db
    .selectFrom('expenses')
    .select(['date as day', 'category', sumOf('"amount"').as('amount')])
    .where('businessId', '=', p.businessId)
    .where('date', '>=', p.from)
    .where('date', '<=', p.to)
    .where('deleted', '=', 0)
    .groupBy(['date', 'category'])
    .orderBy('date')
    .orderBy('category'),
);

export async function loadPeriodTotals(
  db: Db,
  businessId: string,
  { from, to }: Period,
): Promise<PeriodTotals> {
  const scope = { businessId, from, to };
  const [opening] = await sumEarlierFlows(db, scope);
  return {
    from,
    to,
    openingStock: opening?.worth ?? NO_MONEY,
    takings: await findTakings(db, scope),
    stockFlows: await findStockFlows(db, scope),
    spending: await findSpending(db, scope),
  };
}

export async function loadPreviousProfit(
  db: Db,
  businessId: string,
  period: Period,
): Promise<Report['previous']> {
  const scope = { businessId, ...previousPeriod(period) };
  const takings = await sumTakings(db, scope);
  return profitFigures(scope, {
    sales: totalOf(takings, 'sales'),
    cogs: totalOf(takings, 'cogs'),
    expenses: totalOf(await findSpending(db, scope), 'amount'),
  });
}
