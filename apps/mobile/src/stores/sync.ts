import type { ItemKind } from '@cashier/core';
import { useStore } from 'zustand';
import type { SyncStatus } from '@/services/sync/status';
import { device } from './device';

export const { runNow: syncNow, onFlagged: onItemFlagged } = device.sync;

export function useSync<Slice>(select: (status: SyncStatus) => Slice): Slice {
  return useStore(device.sync.status, select);
}

export const useIsCutOff = (): boolean => useSync(({ online, reachable }) => !online || !reachable);

/** How many changes to this business the device has yet to send, whoever made them. */
export function useUnsentCount(kinds?: readonly ItemKind[]): number {
  return useSync(() => {
    const businessId = device.session.getState().business?.id;
    return device.outbox
      .unsent()
      .filter(
        (item) =>
          item.businessId === businessId && (!kinds || kinds.some((kind) => kind === item.kind)),
      ).length;
  });
}
