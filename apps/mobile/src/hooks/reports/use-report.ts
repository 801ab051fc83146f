import type { ItemSales, ItemStock, LocalDate, Period } from '@cashier/core';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { readAllPages } from '@/services/api/pages';
import { covers, useKeptReports, type FetchedReport } from '@/stores/reports';
import { now } from '@/stores/session';
import { useIsOutOfDate, useOutOfDateNotice } from '@/hooks/sync/use-out-of-date';
import { useServerRead, type ReadOptions } from '@/hooks/sync/use-server';

interface ReportState {
  /** The server's answer, or until there is one, the one kept for this period. */
  fetched: FetchedReport | undefined;
  /** It is not known to be current: the server is slow to renew it, or out of reach. */
  isOutOfDate: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Asked for only by the screen in front, so that a sale at the till costs no report. */
export function useReport(
  { from, to }: Period,
  { quiet, enabled = true }: Pick<ReadOptions, 'quiet' | 'enabled'> = {},
): ReportState {
  const kept = useKeptReports(({ readings }) =>
    readings.find((fetched) => covers(fetched, { from, to })),
  );
  const read = useServerRead(
    ['report', from, to],
    async (api) => ({ report: await api.report({ from, to }), readAt: now() }),
    { enabled: useIsFocused() && enabled, quiet: true },
  );
  const fetched = read.data ?? kept;
  const isOutOfDate = useIsOutOfDate(fetched !== undefined, read);
  useOutOfDateNotice(isOutOfDate && !quiet);
  return { fetched, isOutOfDate, error: read.error, refetch: read.refetch };
}

export function useItemSales({ from, to }: Period, enabled = true): UseQueryResult<ItemSales[]> {
  return useServerRead(
    ['item-sales', from, to],
    (api) => readAllPages((cursor) => api.itemSales({ from, to, cursor })),
    { enabled },
  );
}

export function useStockOnHand(on: LocalDate, enabled = true): UseQueryResult<ItemStock[]> {
  return useServerRead(
    ['stock-on-hand', on],
    (api) => readAllPages((cursor) => api.stockReport({ on, cursor })),
    { enabled },
  );
}
