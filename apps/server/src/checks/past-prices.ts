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

/** No row where an edit has left the prices as they were. */
function endedBy(businessId: string, ofId: string, until: number, [before, after]: object[]) {
  const prices = JSON.stringify(before);
  return prices === JSON.stringify(after) ? [] : [{ businessId, ofId, until, prices }];
}

/** An item's fields before and after an edit, as JSON. */
export interface PriceEdit {
  itemId: string;
  editedAt: number;
  before: string;
  after: string;
}

/** Keeps the prices that edits of items end, to judge a sale from before them. */
export function keepPastPrices(
  { db, business }: Pick<Push, 'db' | 'business'>,
  edits: readonly PriceEdit[],
): Promise<void> {
  const ended = edits.flatMap(({ itemId, editedAt, before, after }) => {
    const lists = [before, after].map((text) => priceListOf(JSON.parse(text) as PriceList));
    return endedBy(business.id, itemId, editedAt, lists);
  });
  return insertPast(db, ended);
}

/** The same for the shop's tax and service. `business` is still as it was. */
export function keepPastCharges(
  { db, business }: Push,
  editedAt: number,
  after: Charges,
): Promise<void> {
  const charges = [business, after].map(chargesOf);
  return insertPast(db, endedBy(business.id, business.id, editedAt, charges));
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
