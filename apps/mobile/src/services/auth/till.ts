import { can, permissionFor, TILL_ROLE } from '@cashier/core';
import { heldItemsOver } from '../outbox/dependencies';
import type { OutboxItem } from '../outbox/item';
import type { Rows } from '../records/tables';

/** Whether a till token can send the item. Any other waits for its member's password. */
export function isTillItem(item: OutboxItem): boolean {
  if (item.kind === 'photo.upload') return item.payload.of === 'selfie';
  return !item.needsPassword && !item.locked && can(TILL_ROLE, permissionFor(item));
}

/** The items that a till token cannot send, with those that depend on them. */
export function needingPassword(items: readonly OutboxItem[], server: Rows): OutboxItem[] {
  const held = heldItemsOver(server);
  return items.filter((item) => {
    const waits = !isTillItem(item) || held.blockerOf(item) !== undefined;
    if (waits) held.hold(item);
    return waits;
  });
}
