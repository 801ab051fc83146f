import { can, rescueItemSchema, RuleError, type RescueItem } from '@cashier/core';
import { z } from 'zod';
import type { DeviceData } from '../device-data';
import { refusalOf } from '../failure';
import { unsentPhotoName } from '../media/photo-names';
import { dependentsOf, recordsReferredToBy } from '../outbox/dependencies';
import { isPaid, isPhoto, type ChangeItem, type OutboxItem } from '../outbox/item';
import { decode, encode } from '../storage/format';
import type { Attempts } from './attempts';
import { inBatches } from './batches';
import { toPushItem } from './push';
import { takeResults } from './results';
import { reviewableItems } from './status';
import type { Timekeeper } from './timekeeper';

const salesFileSchema = z.object({ businessId: z.string(), sales: z.array(rescueItemSchema) });

/** What a member can do about the items that wait on the device. */
export interface Review {
  retry(itemId: string): Promise<void>;
  retryAll(): Promise<void>;
  /** Books items under their authors' names, and answers how many the server took. */
  rescue(itemIds: readonly string[]): Promise<number>;
  /** The unsent sales as a file's text, for a browser whose server has moved to another address. */
  salesFile(): string;
  rescueFromFile(text: string): Promise<{ rescued: number; total: number }>;
  dependentsOf(itemId: string): OutboxItem[];
  /** The items that depend on it go too, but for paid ones, which can be rescued. */
  discard(itemId: string): Promise<void>;
}

export function createReview(
  device: DeviceData,
  { attempts, time, runNow }: { attempts: Attempts; time: Timekeeper; runNow(): Promise<void> },
): Review {
  const { cache, copies, outbox, ports, signIns, view } = device;
  const among = (ids: readonly string[]): OutboxItem[] => {
    const wanted = new Set(ids);
    return reviewableItems(device).filter(({ id }) => wanted.has(id));
  };
  const dependents = (itemId: string): OutboxItem[] =>
    among([itemId]).flatMap((item) => dependentsOf(item, reviewableItems(device), cache.rows()));

  function requireManager(): void {
    if (!can(cache.head().holder?.role ?? 'cashier', 'reviewOutboxes'))
      throw refusalOf('forbidden');
  }

  function toRescueItem(item: ChangeItem): RescueItem {
    const displayName =
      item.seller?.displayName || view.records.members.get(item.memberId)?.displayName;
    const seller = { ...item.seller, id: item.memberId, displayName: displayName || undefined };
    const { contacts, accounts } = view.records;
    const named = recordsReferredToBy(item).flatMap(
      (id) => contacts.get(id) ?? accounts.get(id) ?? [],
    );
    const names = Object.fromEntries(named.map(({ id, name }) => [id, name]));
    return { ...toPushItem(item, time), seller, names };
  }

  async function retry(items: readonly OutboxItem[]): Promise<void> {
    await attempts.allowAgain(items);
    await runNow();
  }

  return {
    retry: (itemId) => retry(among([itemId])),
    retryAll: () => retry(reviewableItems(device)),
    dependentsOf: dependents,

    async rescue(itemIds) {
      requireManager();
      let rescued = 0;
      const items = among(itemIds).filter((item) => !isPhoto(item) && !item.locked);
      for (const batch of inBatches(items as ChangeItem[])) {
        const results = await signIns.api.rescue(batch.map(toRescueItem));
        rescued += await takeResults(device, attempts, batch, results);
      }
      await runNow();
      return rescued;
    },

    salesFile() {
      const sales = reviewableItems(device).filter(isPaid) as ChangeItem[];
      return encode({
        businessId: cache.head().holder?.businessId,
        sales: sales.map(toRescueItem),
      });
    },

    async rescueFromFile(text) {
      requireManager();
      const file = decode(text, salesFileSchema);
      if (!file || file.businessId !== cache.head().holder?.businessId)
        throw new RuleError('not_a_sales_file');
      let rescued = 0;
      for (const batch of inBatches(file.sales)) {
        const results = await signIns.api.rescue(batch);
        copies.add(
          file.businessId,
          results.flatMap(({ id, seal }) => (seal ? { id, seal } : [])),
        );
        rescued += results.filter(({ status }) => status === 200).length;
      }
      await runNow();
      return { rescued, total: file.sales.length };
    },

    async discard(itemId) {
      requireManager();
      // Last to first, so that a crash leaves no item without the one that it needs.
      const items = [...among([itemId]), ...dependents(itemId).filter((item) => !isPaid(item))];
      await outbox.remove(items.map(({ id }) => id).reverse());
      for (const { id } of items.filter(isPhoto))
        await ports.photoFiles.remove(unsentPhotoName(id));
    },
  };
}
