import {
  matchesSalesQuery,
  shiftDate,
  weekEnding,
  type Sale,
  type SalesQuery,
} from '@cashier/core';
import { useOverlay } from '@/stores/overlay';
import { useSale } from '@/stores/records';
import { useCan, useToday, useUtcOffset } from '@/stores/session';
import { useServerList, useServerRead } from '@/hooks/sync/use-server';

export interface SaleHistory {
  /** Newest first. */
  sales: Sale[];
  isLoading: boolean;
  /** Every sale that matches is in the list. */
  isComplete: boolean;
  /** Why the older sales could not be read. */
  error: Error | null;
  loadMore(): void;
  retry(): Promise<unknown>;
}

function newestFirst(a: Sale, b: Sale): number {
  if (a.createdAt === b.createdAt) return a.number < b.number ? 1 : -1;
  return a.createdAt < b.createdAt ? 1 : -1;
}

/** The device answers for the last 7 days, online or not, and the server for the days before. */
export function useSaleHistory(query: SalesQuery): SaleHistory {
  const utcOffsetMinutes = useUtcOffset();
  const lastOlderDay = shiftDate(weekEnding(useToday()).from, -1);
  const enabled = useCan('seeAllSales') && (!query.from || query.from <= lastOlderDay);
  const olderQuery = {
    ...query,
    to: query.to && query.to < lastOlderDay ? query.to : lastOlderDay,
  };
  const older = useServerList(
    ['sales', olderQuery],
    (api, cursor) => api.sales({ ...olderQuery, cursor }),
    { enabled },
  );

  const sales = useOverlay()
    .over('sales', enabled ? older.items : [])
    .filter((sale) => matchesSalesQuery(sale, query, utcOffsetMinutes))
    .sort(newestFirst);
  const error = enabled ? older.error : null;
  const isLoading = enabled && (older.isPending || older.isLoadingMore);
  return {
    sales,
    error,
    isLoading,
    isComplete: !enabled || !(isLoading || error || older.hasMore),
    loadMore: older.loadMore,
    retry: older.refetch,
  };
}

/** One sale, from the device if it has it and else from the server. */
export function useAnySale(saleId: string): { sale?: Sale; error: Error | null; retry(): void } {
  const held = useSale(saleId);
  const { data, error, refetch } = useServerRead(['sale', saleId], (api) => api.sale(saleId), {
    enabled: held === undefined,
  });
  const { over } = useOverlay();
  const sale = held ?? (data && over('sales', [data]).find(({ id }) => id === saleId));
  return { sale, error, retry: () => void refetch() };
}
