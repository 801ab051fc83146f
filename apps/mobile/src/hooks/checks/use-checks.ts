import {
  checkIdOf,
  withoutMarked,
  type Check,
  type CheckGroup,
  type CheckKind,
} from '@cashier/core';
import { useIsFocused } from '@react-navigation/native';
import { useServerRead } from '@/hooks/sync/use-server';
import { sentMarks, useMarkings, type OwnMark } from '@/stores/checks';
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

/**
 * Those, and this device's marks that are newer than an answer. An answer that has followed a mark
 * outranks it, since another device may have changed it again.
 */
function useOwnMarks(followed: ReadonlySet<OwnMark> | undefined): Map<string, boolean> {
  const { made } = useMarkings();
  const newer = [...made].filter(([, own]) => !followed?.has(own));
  return new Map([...newer.map(([id, own]) => [id, own.isMarked] as const), ...useWaitingMarks()]);
}

function useSummary() {
  const isInFront = useIsFocused();
  const enabled = useCan('seeBooks') && isInFront;
  return useServerRead(
    ['check-summary'],
    async (api) => ({ followed: sentMarks(), ...(await api.checkSummary()) }),
    {
      enabled,
      costly: true,
      quiet: true,
    },
  );
}

export function useCheckGroups(): Asked<CheckGroup> {
  const { data, isPending, error, refetch } = useSummary();
  const [own, waiting] = [useOwnMarks(data?.followed), useWaitingMarks()];
  const shown = new Set(data?.groups.flatMap(({ first }) => first.map(({ id }) => id)));
  // One that has been sent and is not shown is already out of the server's count.
  const marked = [...own.keys()].filter((id) => own.get(id) && (waiting.has(id) || shown.has(id)));
  return { items: withoutMarked(data?.groups ?? [], marked), isPending, error, refetch };
}

/** Whether the owner has said that an item costs the shop nothing. */
export function useIsFree(): (itemId: string) => boolean {
  const { data } = useSummary();
  const free = new Set(data?.freeItemIds);
  const own = useOwnMarks(data?.followed);
  return (itemId) => own.get(checkIdOf('noCost', itemId)) ?? free.has(itemId);
}

export function useChecksOf<Kind extends CheckKind>(kind: Kind): Asked<Check<Kind>> {
  const { data, isPending, error, refetch } = useServerRead(
    ['checks', kind],
    async (api) => ({
      followed: sentMarks(),
      checks: await readAllPages((cursor) => api.checks({ kind, cursor })),
    }),
    { enabled: useIsFocused(), costly: true },
  );
  const own = useOwnMarks(data?.followed);
  const items = (data?.checks ?? []).filter(({ id }) => !own.get(id)) as Check<Kind>[];
  return { items, isPending, error, refetch };
}
