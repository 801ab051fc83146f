import { sql } from 'kysely';
import { recentRows, type PullSource, type PullSources } from '../changes/pull-source';
import { toStockRecord } from './record-store';

const stockRecords: PullSource<'stockRecords'> = async (window) => {
  const isRecent = sql<boolean>`coalesce("cancelledAt", "enteredAt") >= ${window.recent.at}`;
  const { rows, next } = await recentRows(window, 'stockRecords', isRecent);
  return { records: rows.flatMap((row) => toStockRecord(row) ?? []), next };
};

export const stockSources = { stockRecords } satisfies PullSources;
