import { savedBundleFields, type BundleFields } from '@cashier/core';
import type { Item, Push } from '../changes/push-context';
import type { LedgerPass } from '../ledger/pass';
import { workLedgers } from '../ledger/work-ledgers';
import { followRevision } from './follow-revision';
import { ItemEdits } from './item-edits';
import { checkProductsExist, storeItem } from './item-store';

async function storeBundle(pass: LedgerPass, edits: ItemEdits, item: Item<'bundle.save'>) {
  const { id, costsFrom, ...patch } = item.payload;
  const row = edits.current('bundle', id);
  const fields = savedBundleFields(row && (JSON.parse(row.fields) as BundleFields), patch);
  const productIds = fields.items.map(({ productId }) => productId);
  await checkProductsExist(pass, productIds, (index) => `items.${index}.productId`);
  const correction =
    costsFrom && patch.items ? { from: costsFrom, fields: { items: patch.items } } : undefined;
  const edit = { id, kind: 'bundle', at: item.createdAt, fields, correction } as const;
  const revision = await storeItem(pass, edits, edit);
  if (revision) await followRevision(pass, id, revision);
}

export function saveBundle(push: Push, item: Item<'bundle.save'>): Promise<void> {
  return workLedgers(push, (pass) =>
    ItemEdits.of(pass, [item.payload.id], (edits) => storeBundle(pass, edits, item)),
  );
}
