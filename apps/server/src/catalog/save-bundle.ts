import { savedBundleFields, type BundleFields } from '@cashier/core';
import type { Item, Push } from '../changes/push-context';
import { workLedgers } from '../ledger/work-ledgers';
import { followRevision } from './follow-revision';
import { checkProductsExist, itemToSave, storeItem } from './item-store';

export function saveBundle(push: Push, item: Item<'bundle.save'>): Promise<void> {
  const { id, costsFrom, ...patch } = item.payload;
  return workLedgers(push, async (pass) => {
    const row = await itemToSave(pass, 'bundle', id);
    const fields = savedBundleFields(row && (JSON.parse(row.fields) as BundleFields), patch);
    const productIds = fields.items.map(({ productId }) => productId);
    await checkProductsExist(pass, productIds, (index) => `items.${index}.productId`);
    const correction =
      costsFrom && patch.items ? { from: costsFrom, fields: { items: patch.items } } : undefined;
    const edit = {
      id,
      kind: 'bundle',
      at: item.createdAt,
      fields,
      current: row,
      correction,
    } as const;
    const revision = await storeItem(pass, edit);
    if (revision) await followRevision(pass, id, revision);
  });
}
