import { keyOfItem, TABLE_NAMES } from '@cashier/core';
import type { Rows } from '../records/tables';
import { isPaid, OUTBOX_KINDS, type OutboxItem } from './item';

export function recordChangedBy({ kind, payload }: OutboxItem): string | undefined {
  return OUTBOX_KINDS[kind].changes(payload) ?? undefined;
}

export function recordUndoneBy({ kind, payload }: OutboxItem): string | undefined {
  return OUTBOX_KINDS[kind].undoes(payload) ?? undefined;
}

export function recordsReferredToBy({ kind, payload, memberId }: OutboxItem): string[] {
  return OUTBOX_KINDS[kind].refersTo(payload, memberId).flatMap((key) => key ?? []);
}

export const hasRecord = (rows: Rows, key: string): boolean =>
  TABLE_NAMES.some((table) => rows[table].has(key));

interface HeldItems {
  hold(item: OutboxItem): void;
  /** The held item that this later one must wait for. */
  blockerOf(item: OutboxItem): OutboxItem | undefined;
}

/**
 * Tracks the items that are set aside while walking the queue. An item waits for an earlier change
 * of its own record, and for one that makes or redefines a record that it refers to. What is paid
 * waits only for a record that the server lacks.
 */
export function createHeldItems(serverHas: (key: string) => boolean): HeldItems {
  const held = new Map<string | undefined, OutboxItem>();
  const redefining = new Map<string, OutboxItem>();

  return {
    hold(item) {
      const key = keyOfItem(OUTBOX_KINDS[item.kind], item);
      if (!held.has(key)) held.set(key, item);
      if (OUTBOX_KINDS[item.kind].redefines(item.payload)) redefining.set(key, item);
    },
    blockerOf(item) {
      if (held.size === 0) return undefined;
      const needed = recordsReferredToBy(item).map((key) => {
        if (!serverHas(key)) return held.get(key);
        return isPaid(item) ? undefined : redefining.get(key);
      });
      const own = held.get(recordChangedBy(item)) ?? held.get(recordUndoneBy(item));
      return own ?? needed.find(Boolean);
    },
  };
}

export const heldItemsOver = (server: Rows): HeldItems =>
  createHeldItems((key) => hasRecord(server, key));

/** The later items that make no sense without this one, directly or through one another. */
export function dependentsOf(
  item: OutboxItem,
  queue: readonly OutboxItem[],
  server: Rows,
): OutboxItem[] {
  const held = heldItemsOver(server);
  held.hold(item);
  return queue.slice(queue.findIndex(({ id }) => id === item.id) + 1).filter((later) => {
    const blocker = held.blockerOf(later);
    const key = recordChangedBy(later);
    // Another change of a record that the server has stands by itself.
    const isOnItsOwn =
      key && (later.seen || hasRecord(server, key)) && blocker && recordChangedBy(blocker) === key;
    if (!blocker || isOnItsOwn) return false;
    if (!isPaid(later)) held.hold(later);
    return true;
  });
}
