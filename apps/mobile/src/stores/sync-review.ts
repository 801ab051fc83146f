import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { host } from '@/services/platform/host';
import {
  othersItems,
  reviewEntries,
  type OthersItems,
  type ReviewEntry,
} from '@/services/sync/status';
import { device } from './device';
import { createPersistedStore } from './persisted';

export const { retry, retryAll, rescue, dependentsOf, discard } = device.sync;

export function saveSalesFile(): Promise<void> {
  const bytes = new TextEncoder().encode(device.sync.salesFile());
  return host.offerFile('unsent-sales.json', 'application/json', bytes);
}

/** Undefined if no file is picked. */
export async function rescueFromFile(): Promise<{ rescued: number; total: number } | undefined> {
  const file = await host.pickFile();
  return file && device.sync.rescueFromFile(await file.text());
}

let entries: readonly ReviewEntry[] | undefined;
let others: readonly OthersItems[] | undefined;

for (const source of [device.outbox, device.view, device.signIns]) {
  source.onChange(() => (entries = others = undefined));
}

/** Refused items first, since only those need someone to act. */
function currentEntries(): readonly ReviewEntry[] {
  return (entries ??= reviewEntries(device).sort(
    (a, b) => Number(b.item.refused) - Number(a.item.refused),
  ));
}

export function useReviewEntries(): readonly ReviewEntry[] {
  return useSyncExternalStore(device.sync.status.subscribe, currentEntries);
}

export function useOthersItems(): readonly OthersItems[] {
  return useSyncExternalStore(device.sync.status.subscribe, () => (others ??= othersItems(device)));
}

/** How many unreadable items the user has been told of. They stay stored, but nag no more. */
export const useNotedUnreadable = createPersistedStore({
  name: 'noted-unreadable',
  schema: z.object({ count: z.int() }),
  initial: { count: 0 },
  scope: 'member',
});
