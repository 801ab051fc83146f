import { sql } from 'kysely';
import { changedRows, type PullSource, type PullSources } from '../changes/pull-source';
import { fitPage, withLines } from './sale-store';

const PULL_PAGE_SALES = 500;

/** A first pull goes by time, so that it reads the last week and none of the history before it. */
const recentSales: PullSource<'sales'> = async ({ db, business, recent, after }) => {
  const [createdAt, arrival] = after
    ? [after[0], Number.parseInt(after[1].slice(0, 15)) || 0]
    : [recent.at, 0];
  const rows = await db
    .selectFrom('sales')
    .selectAll()
    .where('businessId', '=', business.id)
    .where(sql<boolean>`("createdAt", "arrival") > (${Math.max(createdAt, recent.at)}, ${arrival})`)
    .orderBy('createdAt')
    .orderBy('arrival')
    .limit(PULL_PAGE_SALES + 1)
    .execute();
  const { sales, resumeAfter: last } = fitPage(rows, PULL_PAGE_SALES);
  return {
    records: await withLines(db, sales),
    next: last && [last.createdAt, String(last.arrival)],
  };
};

const changedSales: PullSource<'sales'> = async (window) => {
  // The + 0 keeps the search on the index of changes.
  const isRecent = sql<boolean>`"createdAt" + 0 >= ${window.recent.at}`;
  const { rows, next } = await changedRows(window, 'sales', isRecent);
  const { sales, resumeAfter: last } = fitPage(rows, rows.length);
  return {
    records: await withLines(window.db, sales),
    next: last ? [last.changeSeq, last.id] : next,
  };
};

export const saleSources = {
  sales: (window) => (window.since === 0 ? recentSales : changedSales)(window),
} satisfies PullSources;
