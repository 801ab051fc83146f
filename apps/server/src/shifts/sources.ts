import { sql } from 'kysely';
import { changedRows, recentRows, type PullSources } from '../changes/pull-source';
import { toShift } from './shift-store';

export const shiftSources = {
  /** After the first pull every change is sent: a device may hold an old shift as open. */
  async shifts(window) {
    const { since, recent } = window;
    const isCurrent = sql<boolean>`"closedAt" is null or "closedAt" >= ${recent.at}`;
    const { rows, next } = await (since === 0
      ? recentRows(window, 'shifts', isCurrent)
      : changedRows(window, 'shifts'));
    return { records: rows.map(toShift), next };
  },
} satisfies PullSources;
