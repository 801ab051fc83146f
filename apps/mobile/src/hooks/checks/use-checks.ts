import {
  checkIdOf,
  withoutMarked,
  type Check,
  type CheckGroup,
  type CheckKind,
} from '@cashier/core';
import { useIsFocused } from '@react-navigation/native';
import { useServerRead } from '@/hooks/sync/use-server';
import { useOverlay } from '@/stores/overlay';
import { readAllPages } from '@/services/api/pages';
import { useCan } from '@/stores/session';

export interface Asked<Item> {
  items: Item[];
  isPending: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** For each entry that a waiting item names, whether it ends up marked. */
function useWaitingMarks(): Map<string, boolean> {
  const newestFirst = useOverlay().listed('checkMarks', []);
  return new Map(newestFirst.reverse().map(({ checkId, isMarked }) => [checkId, isMarked]));
}

function useSummary() {
  const isInFront = useIsFocused();
  const enabled = useCan('seeBooks') && isInFront;
  return useServerRead(['check-summary'], (api) => api.checkSummary(), { enabled });
}

export function useCheckGroups(): Asked<CheckGroup> {
  const { data, isPending, error, refetch } = useSummary();
  const marked = [...useWaitingMarks()].flatMap(([id, isMarked]) => (isMarked ? [id] : []));
  return { items: withoutMarked(data?.groups ?? [], marked), isPending, error, refetch };
}

/** Whether the owner has said that an item costs the shop nothing. */
export function useIsFree(): (itemId: string) => boolean {
  const free = new Set(useSummary().data?.freeItemIds);
  const waiting = useWaitingMarks();
  return (itemId) => waiting.get(checkIdOf('noCost', itemId)) ?? free.has(itemId);
}

export function useChecksOf<Kind extends CheckKind>(kind: Kind): Asked<Check<Kind>> {
  const { data, isPending, error, refetch } = useServerRead(
    ['checks', kind],
    (api) => readAllPages((cursor) => api.checks({ kind, cursor })),
    { enabled: useIsFocused() },
  );
  const waiting = useWaitingMarks();
  const items = (data ?? []).filter(({ id }) => !waiting.get(id)) as Check<Kind>[];
  return { items, isPending, error, refetch };
}
