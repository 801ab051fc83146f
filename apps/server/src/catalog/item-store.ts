import { RuleError } from '@cashier/core';
import { DAWN_OF_TIME } from '../books/counters';
import type { LedgerPass } from '../books/ledger-pass';
import { keepPastPrices } from '../checks/past-prices';
import { insertOrReplace } from '../db/upsert';
import { bulkInsert, prepared } from '../db/prepared';
import type { Push } from '../changes/push-context';
import type { ItemRow, ItemType } from './tables';
import type { ItemMakeup } from './timeline';

const findItem = prepared((db, p: { businessId: string; id: string }) =>
  db.selectFrom('items').selectAll().where('businessId', '=', p.businessId).where('id', '=', p.id),
);

const writeItems = insertOrReplace(
  'items',
  ['id'],
  ['name', 'fields', 'costedFrom', 'updatedAt', 'changeSeq'],
);
const insertVersions = bulkInsert('itemVersions');

/** The item that a save changes, or undefined for a new one. */
export async function itemToSave(
  { db, business }: Push,
  kind: ItemType,
  id: string,
): Promise<ItemRow | undefined> {
  const [item] = await findItem(db, { businessId: business.id, id });
  if (item && item.kind !== kind) throw new RuleError('id_taken', 'id');
  return item;
}

function makeupText(fields: ItemMakeup): string {
  if ('items' in fields) return JSON.stringify({ items: fields.items });
  const { trackStock, recipe, purchaseCost, extraCostPerUnit } = fields;
  return JSON.stringify({ trackStock, recipe, purchaseCost, extraCostPerUnit });
}

/**
 * Stores an edit, with a new version if it bears on cost, and answers when it came into force.
 * Edits never overtake one another, so the catalogue at any time is one that really existed.
 */
export async function storeItem(
  pass: LedgerPass,
  edit: { id: string; kind: ItemType; at: number; fields: ItemMakeup & { name: string } },
  current: ItemRow | undefined,
): Promise<number> {
  const { id, kind, fields } = edit;
  const { db, business, changeSeq } = pass.push;
  const businessId = business.id;
  const updatedAt = Math.max(edit.at, pass.counters.lastEditAt);
  pass.counters.lastEditAt = updatedAt;

  const makeup = makeupText(fields);
  let costedFrom = current?.costedFrom ?? DAWN_OF_TIME;
  if (!current || makeup !== makeupText(JSON.parse(current.fields) as ItemMakeup)) {
    if (current) costedFrom = updatedAt;
    const arrival = pass.nextArrival();
    await insertVersions(db, [
      { businessId, itemId: id, arrival, inForceFrom: costedFrom, makeup },
    ]);
  }
  const saved = { name: fields.name, fields: JSON.stringify(fields), costedFrom, updatedAt };
  if (current)
    await keepPastPrices(pass.push, id, updatedAt, { before: current.fields, after: saved.fields });
  await writeItems(db, [{ businessId, id, kind, ...saved, changeSeq }]);
  return updatedAt;
}

/** Refuses the first of these lines that names no product of the business. */
export async function checkProductsExist(
  { catalog }: LedgerPass,
  productIds: readonly string[],
  fieldAt: (index: number) => string,
): Promise<void> {
  await catalog.load(productIds);
  const unknown = productIds.findIndex((id) => !catalog.has(id, 'product'));
  if (unknown >= 0) throw new RuleError('unknown_product', fieldAt(unknown));
}
