import { savedBundleFields, type BundleFields } from '@cashier/core';
import { END_OF_TIME } from '../books/counters';
import { post } from '../books/posting';
import type { Item, Push } from '../sync/push-context';
import { checkProductsExist, itemToSave, storeItem } from './item-store';

export async function saveBundle(push: Push, item: Item<'bundle.save'>): Promise<void> {
  const { id, ...patch } = item.payload;
  const row = await itemToSave(push, 'bundle', id);
  const fields = savedBundleFields(row && (JSON.parse(row.fields) as BundleFields), patch);

  await post(push, END_OF_TIME, async (posting) => {
    const productIds = fields.items.map(({ productId }) => productId);
    await checkProductsExist(posting, productIds, (index) => `items.${index}.productId`);
    await storeItem(posting, { id, kind: 'bundle', at: item.createdAt, fields }, row);
  });
}
