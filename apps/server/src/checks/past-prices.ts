import { chargesOf, groupBy, priceListOf, type Charges, type PriceList } from '@cashier/core';
import type { Push } from '../changes/push-context';
import type { Db } from '../db/database';
import { bulkInsert, preparedIn } from '../db/prepared';

// Of two edits at one time, the first holds what stood before both.
const insertPast = bulkInsert('pastPrices', (insert) => insert.onConflict((on) => on.doNothing()));

const findPast = preparedIn((db, ids: string[], p: { businessId: string; since: number }) =>
  db
    .selectFrom('pastPrices')
    .select(['ofId', 'until', 'prices'])
    .where('businessId', '=', p.businessId)
    .where('ofId', 'in', ids)
    .where('until', '>', p.since)
    .orderBy('ofId')
    .orderBy('until'),
);

async function keep(
  { db, business }: Pick<Push, 'db' | 'business'>,
  ofId: string,
  until: number,
  [before, after]: object[],
): Promise<void> {
  const prices = JSON.stringify(before);
  if (prices === JSON.stringify(after)) return;
  await insertPast(db, [{ businessId: business.id, ofId, until, prices }]);
}

/** Keeps the prices that an edit of an item ends, to judge a sale from before it. */
export function keepPastPrices(
  push: Pick<Push, 'db' | 'business'>,
  itemId: string,
  editedAt: number,
  fields: { before: string; after: string },
): Promise<void> {
  const lists = [fields.before, fields.after].map((text) => JSON.parse(text) as PriceList);
  return keep(push, itemId, editedAt, lists.map(priceListOf));
}

/** The same for the shop's tax and service. `push` still has the business as it was. */
export function keepPastCharges(push: Push, editedAt: number, after: Charges): Promise<void> {
  return keep(push, push.business.id, editedAt, [push.business, after].map(chargesOf));
}

/** What stood at a time from `since` on, or undefined where that is what stands today. */
export async function loadPastPrices<Prices>(
  db: Db,
  businessId: string,
  ids: readonly string[],
  since: number,
): Promise<(id: string, at: number) => Prices | undefined> {
  const past = groupBy(await findPast(db, [...new Set(ids)], { businessId, since }), 'ofId');
  return (id, at) => {
    const row = past.get(id)?.find(({ until }) => until > at);
    return row && (JSON.parse(row.prices) as Prices);
  };
}
