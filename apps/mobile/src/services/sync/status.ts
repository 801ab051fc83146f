import { can, groupBy, permissionFor, type Role } from '@cashier/core';
import type { Outdated } from '../api/versions';
import { isTillItem } from '../auth/till';
import { heldItemsOver } from '../outbox/dependencies';
import { isFlagged, isPaid, isPhoto, type OutboxItem } from '../outbox/item';
import type { DeviceData } from '../device-data';

export interface SyncStatus {
  online: boolean;
  /** The last sync got an answer from the server. */
  reachable: boolean;
  outdated: Outdated | null;
  /** The server's clock has jumped away from the device's. */
  clocksDiffer: boolean;
  /** Unsent items, whoever made them. */
  waiting: number;
  /** Other members' items that have failed, or have no sign-in to go with. */
  stranded: number;
  /** Of those that the member may look into: the failed, and those that have failed five times. */
  failing: number;
  flagged: number;
  /** Stored items that this version cannot read. They are kept. */
  unreadable: number;
  progress: { done: number; total: number } | null;
  lastSyncAt: number | null;
  /** Rises whenever a sync has changed something on the server or brought news of it. */
  serverRevision: number;
}

export interface ReviewEntry {
  item: OutboxItem;
  /** The earlier item that it cannot go without. */
  waitsFor: OutboxItem | undefined;
  /** Its member has no sign-in on this device to send it with. */
  needsSignIn: boolean;
}

/** A member's own unsent items; for a manager, everyone's in the business. */
export function reviewableItems({ cache, outbox, signIns }: DeviceData): OutboxItem[] {
  const { holder } = cache.head();
  if (!holder) return [];
  const seesAll = can(holder.role, 'reviewOutboxes');
  // What they entered with their password may show a cost.
  const isOwn = (item: OutboxItem): boolean =>
    item.memberId === holder.id && !item.locked && (!signIns.current()?.byPin || isTillItem(item));
  return outbox
    .unsent()
    .filter((item) => (seesAll ? item.businessId === holder.businessId : isOwn(item)));
}

export function countsOf(
  device: DeviceData,
): Pick<SyncStatus, 'waiting' | 'stranded' | 'failing' | 'flagged' | 'unreadable'> {
  const items = device.outbox.unsent();
  const memberId = device.cache.head().holder?.id;
  const failing = reviewableItems(device).filter(({ attempts }) => attempts > 0);
  return {
    waiting: items.length,
    stranded: items.filter(
      (item) => item.memberId !== memberId && (item.lastError || !device.signIns.signInFor(item)),
    ).length,
    failing: failing.length,
    flagged: failing.filter(isFlagged).length,
    unreadable: device.outbox.unreadableCount(),
  };
}

export function reviewEntries(device: DeviceData): ReviewEntry[] {
  const held = heldItemsOver(device.cache.rows());
  const shown = new Set(reviewableItems(device));
  const entries = device.outbox.unsent().map((item) => {
    const waitsFor = held.blockerOf(item);
    const needsSignIn = !device.signIns.signInFor(item);
    if (item.refused || waitsFor || needsSignIn) held.hold(item);
    return { item, waitsFor, needsSignIn };
  });
  return entries.filter(({ item }) => shown.has(item));
}

export interface OthersItems {
  /** Null for the members of other businesses, who are counted together. */
  memberId: string | null;
  /** As a sale of theirs gives it. */
  name: string | undefined;
  count: number;
}

/** Whose items wait that the member may not look into. */
export function othersItems(device: DeviceData): OthersItems[] {
  const shown = new Set(reviewableItems(device));
  const businessId = device.cache.head().holder?.businessId;
  const hidden = device.outbox
    .unsent()
    .filter((item) => !shown.has(item))
    .map((item) => (item.businessId === businessId ? item : { memberId: null, seller: undefined }));
  return [...groupBy(hidden, 'memberId')].map(([memberId, items]) => ({
    memberId,
    name: items.find(({ seller }) => seller)?.seller?.displayName,
    count: items.length,
  }));
}

export const isStuck = ({ item, waitsFor, needsSignIn }: ReviewEntry): boolean =>
  needsSignIn || waitsFor !== undefined || item.lastError !== null;

/**
 * A sale that is stuck for a cause other than the connection, which a rescue would need as well.
 * Other work only while its member has no sign-in to send it with.
 */
export function canBeRescued(entry: ReviewEntry, rescuer: Role): boolean {
  const { item, needsSignIn } = entry;
  if (isPhoto(item) || item.locked || !can(rescuer, 'reviewOutboxes')) return false;
  if (!isPaid(item)) return needsSignIn && can(rescuer, permissionFor(item));
  const isCutOff = ['offline', 'timeout'].includes(item.lastError?.code ?? '');
  return isStuck(entry) && (needsSignIn || !isCutOff);
}
