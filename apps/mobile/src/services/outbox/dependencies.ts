import { earlierItemKey, TABLE_NAMES } from '@cashier/core';
import type { Rows } from '../records/tables';
import { OUTBOX_KINDS, type OutboxItem } from './item';

export function recordChangedBy({ kind, payload }: OutboxItem): string | undefined {
  return OUTBOX_KINDS[kind].changes(payload) ?? undefined;
}

export interface HeldItems {
  hold(item: OutboxItem): void;
  /** The held item that this later one must wait for. */
  blockerOf(item: OutboxItem): OutboxItem | undefined;
}

/**
 * Tracks the items that are set aside while walking the queue. A sale waits for its product only
 * if the server has none yet: a refused edit of it holds up no sale.
 */
export function createHeldItems(server: Rows): HeldItems {
  const held = new Map<string, OutboxItem>();
  const serverHas = (id: string): boolean => TABLE_NAMES.some((table) => server[table].has(id));

  return {
    hold(item) {
      const key = recordChangedBy(item) ?? earlierItemKey(item.kind, item.memberId);
      if (!held.has(key)) held.set(key, item);
    },
    blockerOf(item) {
      if (held.size === 0) return undefined;
      const references = OUTBOX_KINDS[item.kind].refersTo(item.payload, item.memberId);
      const needs = [recordChangedBy(item), ...references.filter((id) => id && !serverHas(id))];
      return needs.map((id) => (id ? held.get(id) : undefined)).find(Boolean);
    },
  };
}
