import { sql } from 'kysely';
import { changedRows, recentRows, type PullSource, type PullSources } from '../changes/pull-source';
import { toExpense } from './records';

/** After the first pull every change is sent: an expense may have been dated out of the week. */
const expenses: PullSource<'expenses'> = async (window) => {
  const { since, recent } = window;
  const isRecent = sql<boolean>`"date" >= ${recent.date}`;
  const { rows, next } = await (since === 0
    ? recentRows(window, 'expenses', isRecent)
    : changedRows(window, 'expenses'));
  return { records: rows.map(toExpense), next };
};

const coversAnswers: PullSource<'coversAnswers'> = async (window) => {
  const { rows, next } = await changedRows(window, 'coversAnswers');
  return { records: rows.map(({ id, businessId, covers }) => ({ id, businessId, covers })), next };
};

export const expenseSources = { expenses, coversAnswers } satisfies PullSources;
