import {
  localDateAt,
  matchesSalesQuery,
  shiftDate,
  weekEnding,
  type LocalDate,
  type Sale,
  type SalesQuery,
} from '@cashier/core';
import { useEffect } from 'react';
import { useOverlay } from '@/stores/overlay';
import { useSale } from '@/stores/records';
import { useCan, useToday, useUtcOffset } from '@/stores/session';
import { useServerList, useServerRead } from '@/hooks/sync/use-server';

interface SaleHistory {
  /** Newest first. */
  sales: Sale[];
  isLoading: boolean;
  /** Every sale that matches is in the list. */
  isComplete: boolean;
  /** The days after this one are in the list whole. Undefined when all are. */
  lastPartialDay: LocalDate | undefined;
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
  const isComplete = !enabled || !(isLoading || error || older.hasMore);
  const oldest = older.items.at(-1);
  const reached = oldest ? localDateAt(oldest.createdAt, utcOffsetMinutes) : lastOlderDay;

  // One day is read whole, so that it has its total.
  const needsMore = enabled && query.from !== undefined && query.from === query.to && older.hasMore;
  useEffect(() => {
    if (needsMore && !isLoading && !error) older.loadMore();
  });

  return {
    sales,
    lastPartialDay: isComplete ? undefined : reached,
    error,
    isLoading,
    isComplete,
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
