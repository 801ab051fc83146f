import { TABLE_NAMES, TILL_ROLE, visibleRow } from '@cashier/core';
import { businessOf, type DeviceData } from '../device-data';
import type { Holder } from '../records/cache';
import { emptyRows, putRow } from '../records/tables';

/** Holds the records between two people, so that the next PIN finds the catalogue offline. */
const NOBODY = '';

/** Who the cached records are cut down for, where a PIN may need them. Otherwise they are dropped. */
export function tillHolderOf(device: DeviceData): Holder | undefined {
  const { signIns } = device;
  const business = businessOf(device);
  const signIn = signIns.current();
  if (!business) return undefined;
  const { id: businessId } = business;
  if (signIn && !(signIn.member?.active && signIn.member.businessId === businessId)) {
    return undefined;
  }
  if (signIn?.byPin && signIn.member) return { id: signIn.member.id, businessId, role: TILL_ROLE };
  const hasPins = Object.keys(signIns.pins()).some(
    (memberId) => signIns.signInOf(memberId)?.member?.businessId === businessId,
  );
  const isKept = hasPins && !business.deletionRequestedAt;
  return isKept ? { id: NOBODY, businessId, role: TILL_ROLE } : undefined;
}

/** Keeps of each record what a cashier's pull would have brought. */
export function cutCacheFor({ cache, view }: DeviceData, holder: Holder): void {
  const before = cache.head().holder;
  const hasCosts = before?.role !== TILL_ROLE;
  if (!hasCosts && before.id === holder.id) return;
  const kept = emptyRows();
  for (const table of TABLE_NAMES) {
    for (const [key, row] of cache.rows()[table]) {
      const seen = visibleRow(table, row, holder);
      if (!seen) cache.remove(table, key);
      else if (hasCosts) putRow(kept, table, seen);
    }
  }
  // From one cashier to the next, the catalogue is neither drawn nor stored again.
  if (hasCosts) cache.replace(kept);
  cache.setHead({ holder, cursor: null });
  view.refresh();
}
