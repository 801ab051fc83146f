import type { Rows } from '../records/tables';
import type { OutboxItem } from './item';

/** The record that an item changes. Changes to one record reach the server in order. */
export function subjectOf({ kind, payload }: OutboxItem): string | undefined {
  if (kind === 'business.update') return 'business';
  if (kind === 'attendance.mark') return `${payload.memberId}/${payload.date}`;
  return kind !== 'photo.upload' && 'id' in payload ? payload.id : undefined;
}

const clockInOf = (item: OutboxItem): string => `clock-in/${item.memberId}`;

/** The other records that must exist before an item makes sense. */
function referencesOf(item: OutboxItem): (string | null | undefined)[] {
  const { kind, payload } = item;
  switch (kind) {
    case 'sale.create':
      return payload.lines.map((line) => line.productId ?? line.bundleId);
    case 'product.save':
      return [payload.categoryId, ...(payload.recipe ?? []).map((line) => line.ingredientId)];
    case 'bundle.save':
      return (payload.items ?? []).map(({ productId }) => productId);
    case 'attendance.clock_out':
    case 'attendance.photo':
      return [clockInOf(item)];
    default:
      return 'productId' in payload ? [payload.productId] : [];
  }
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
  const serverHas = (id: string): boolean =>
    server.products.has(id) || server.bundles.has(id) || server.categories.has(id);

  return {
    hold(item) {
      const subject = item.kind === 'attendance.clock_in' ? clockInOf(item) : subjectOf(item);
      if (subject && !held.has(subject)) held.set(subject, item);
    },
    blockerOf(item) {
      if (held.size === 0) return undefined;
      const needs = [subjectOf(item), ...referencesOf(item).filter((id) => id && !serverHas(id))];
      return needs.map((id) => (id ? held.get(id) : undefined)).find(Boolean);
    },
  };
}
