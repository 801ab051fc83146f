import type { Page } from '@cashier/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Api } from '@/services/api/api';
import { queryClient, SERVER_READS } from '@/stores/queries';
import { api } from '@/stores/session';
import { useIsOutOfDate, useOutOfDateNotice } from './use-out-of-date';

export interface ServerList<Item> {
  items: Item[];
  error: Error | null;
  isPending: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

export interface ReadOptions {
  enabled?: boolean;
  keepPrevious?: boolean;
  /** The screen does not say that the answer may be out of date: it says so itself, or need not. */
  quiet?: boolean;
  /** Too dear to read after each sale of another till: news from elsewhere may wait half a minute. */
  costly?: boolean;
}

const COSTLY_READ_PAUSE_MS = 30_000;

/** One read from the server, made again after any sync that changed something. */
export function useServerRead<Data>(
  key: readonly unknown[],
  read: (api: Api) => Promise<Data>,
  { enabled = true, keepPrevious = false, quiet = false, costly = false }: ReadOptions = {},
): UseQueryResult<Data> {
  const result = useQuery(
    {
      queryKey: [SERVER_READS, 'read', ...key],
      queryFn: () => read(api),
      enabled,
      meta: { costly },
      refetchInterval: ({ state }) => costly && state.isInvalidated && COSTLY_READ_PAUSE_MS,
      placeholderData: keepPrevious ? keepPreviousData : undefined,
    },
    queryClient,
  );
  useOutOfDateNotice(useIsOutOfDate(enabled && !quiet && result.data !== undefined, result));
  return result;
}

export function useServerList<Item>(
  key: readonly unknown[],
  readPage: (api: Api, cursor: string | undefined) => Promise<Page<Item>>,
  { enabled = true }: { enabled?: boolean } = {},
): ServerList<Item> {
  const result = useInfiniteQuery(
    {
      queryKey: [SERVER_READS, 'list', ...key],
      queryFn: ({ pageParam }) => readPage(api, pageParam),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ next }) => next,
      enabled,
    },
    queryClient,
  );
  const { data, error, isPending, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
    result;
  const renewal = { isFetching: result.isRefetching, isError: result.isRefetchError };
  useOutOfDateNotice(useIsOutOfDate(enabled && data !== undefined, renewal));
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return {
    items,
    error,
    isPending,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    refetch,
  };
}

/** What a `List` needs to load, retry and refresh the server's pages. */
export function pagingOf({
  isPending,
  isLoadingMore,
  error,
  refetch,
  loadMore,
}: ServerList<unknown>) {
  return {
    loading: isPending || isLoadingMore,
    error,
    onRetry: refetch,
    onRefresh: refetch,
    onEndReached: loadMore,
  };
}
