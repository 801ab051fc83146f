import {
  checkIdOf,
  withoutMarked,
  type Check,
  type CheckGroup,
  type CheckKind,
} from '@cashier/core';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServerRead } from '@/hooks/sync/use-server';
import { forgetMarkings, useMarkings } from '@/stores/checks';
import { useOverlay } from '@/stores/overlay';
import { readAllPages } from '@/services/api/pages';
import { useCan } from '@/stores/session';

interface Asked<Item> {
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

/** Those, and the marks made on this screen, which the server's list takes a moment to follow. */
function useOwnMarks(): Map<string, boolean> {
  const { made } = useMarkings();
  useFocusEffect(useCallback(() => forgetMarkings, []));
  return new Map([...made, ...useWaitingMarks()]);
}

function useSummary() {
  const isInFront = useIsFocused();
  const enabled = useCan('seeBooks') && isInFront;
  return useServerRead(['check-summary'], (api) => api.checkSummary(), {
    enabled,
    costly: true,
    quiet: true,
  });
}

export function useCheckGroups(): Asked<CheckGroup> {
  const { data, isPending, error, refetch } = useSummary();
  const [own, waiting] = [useOwnMarks(), useWaitingMarks()];
  const shown = new Set(data?.groups.flatMap(({ first }) => first.map(({ id }) => id)));
  // One that has been sent and is not shown is already out of the server's count.
  const marked = [...own.keys()].filter((id) => own.get(id) && (waiting.has(id) || shown.has(id)));
  return { items: withoutMarked(data?.groups ?? [], marked), isPending, error, refetch };
}

/** Whether the owner has said that an item costs the shop nothing. */
export function useIsFree(): (itemId: string) => boolean {
  const free = new Set(useSummary().data?.freeItemIds);
  const own = useOwnMarks();
  return (itemId) => own.get(checkIdOf('noCost', itemId)) ?? free.has(itemId);
}

export function useChecksOf<Kind extends CheckKind>(kind: Kind): Asked<Check<Kind>> {
  const { data, isPending, error, refetch } = useServerRead(
    ['checks', kind],
    (api) => readAllPages((cursor) => api.checks({ kind, cursor })),
    { enabled: useIsFocused(), costly: true },
  );
  const own = useOwnMarks();
  const items = (data ?? []).filter(({ id }) => !own.get(id)) as Check<Kind>[];
  return { items, isPending, error, refetch };
}
