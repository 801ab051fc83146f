import { sql } from 'kysely';
import { changedRows, type PullSources } from '../changes/pull-source';
import { toShift } from './shift-store';

export const shiftSources = {
  /** After the first pull every change is sent: a device may hold an old shift as open. */
  async shifts(window) {
    const { since, recent } = window;
    const isCurrent = sql<boolean>`coalesce("closedAt", ${recent.at}) >= ${recent.at}`;
    const { rows, next } = await changedRows(window, 'shifts', since === 0 ? isCurrent : undefined);
    return { records: rows.map(toShift), next };
  },
} satisfies PullSources;
