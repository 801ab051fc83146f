import { savedBundleFields, type BundleFields } from '@cashier/core';
import { END_OF_TIME } from '../books/counters';
import { workLedgers } from '../books/ledger-pass';
import type { Item, Push } from '../changes/push-context';
import { checkProductsExist, itemToSave, storeItem } from './item-store';

export async function saveBundle(push: Push, item: Item<'bundle.save'>): Promise<void> {
  const { id, ...patch } = item.payload;
  const row = await itemToSave(push, 'bundle', id);
  const fields = savedBundleFields(row && (JSON.parse(row.fields) as BundleFields), patch);

  await workLedgers(push, END_OF_TIME, async (pass) => {
    const productIds = fields.items.map(({ productId }) => productId);
    await checkProductsExist(pass, productIds, (index) => `items.${index}.productId`);
    await storeItem(pass, { id, kind: 'bundle', at: item.createdAt, fields }, row);
  });
}
