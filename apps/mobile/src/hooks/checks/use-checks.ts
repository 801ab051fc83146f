import {
  CHECK_KINDS,
  MOST_CHECKS_MARKED,
  withoutMarked,
  type Check,
  type CheckGroup,
  type CheckKind,
} from '@cashier/core';
import { useIsFocused } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { useServerRead } from '@/hooks/sync/use-server';
import { device } from '@/stores/device';
import { submit } from '@/stores/outbox';
import { readAllPages } from '@/stores/reports';
import { useCan } from '@/stores/session';
import { useSync } from '@/stores/sync';

export interface Asked<Item> {
  items: Item[];
  isPending: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function useMarkedIds(): string[] {
  return useSync(
    useShallow(() =>
      device.outbox
        .items()
        .flatMap((item) => (item.kind === 'check.mark' && !item.refused ? item.payload.ids : [])),
    ),
  );
}

export function useCheckGroups(): Asked<CheckGroup> {
  const isInFront = useIsFocused();
  const enabled = useCan('seeBooks') && isInFront;
  const { data, isPending, error, refetch } = useServerRead(
    ['check-summary'],
    (api) => api.checkSummary(),
    { enabled },
  );
  return { items: withoutMarked(data?.groups ?? [], useMarkedIds()), isPending, error, refetch };
}

export function useChecksOf<Kind extends CheckKind>(kind: Kind): Asked<Check<Kind>> {
  const { data, isPending, error, refetch } = useServerRead(
    ['checks', kind],
    (api) => readAllPages((cursor) => api.checks({ kind, cursor })),
    { enabled: useIsFocused() },
  );
  const marked = new Set(useMarkedIds());
  const items = (data ?? []).filter(({ id }) => !marked.has(id)) as Check<Kind>[];
  return { items, isPending, error, refetch };
}

export async function markChecks(kind: CheckKind, ids: readonly string[]): Promise<void> {
  for (let start = 0; start < ids.length; start += MOST_CHECKS_MARKED) {
    const some = ids.slice(start, start + MOST_CHECKS_MARKED);
    await submit('check.mark', { ids: some, mark: CHECK_KINDS[kind].mark });
  }
}
