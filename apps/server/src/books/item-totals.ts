import { fromMicros, type LocalDate } from '@cashier/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';
import type { ItemAmounts, ItemTotalRow } from './tables';
import { insertOrReplace } from './upsert';

const LAST_DAY = '9999-12-31';

export const NOTHING_SOLD: ItemAmounts = { qty: 0, sales: 0, cogs: 0 };

export function addAmounts(left: ItemAmounts, right: ItemAmounts, sign = 1): ItemAmounts {
  return {
    qty: left.qty + sign * right.qty,
    sales: left.sales + sign * right.sales,
    cogs: left.cogs + sign * right.cogs,
  };
}

/** The day of the running total that stands for the outer query's `items` row on `day`. */
export function dayOfTotal(day: LocalDate) {
  return sql<LocalDate>`(
    select max("day") from "itemTotals" as "earlier"
    where "earlier"."businessId" = "items"."businessId" and "earlier"."itemId" = "items"."id"
      and "earlier"."day" <= ${day})`;
}

const findTotals = preparedIn((db, ids: string[], p: { businessId: string; day: LocalDate }) =>
  db
    .selectFrom('items')
    // A cross join holds SQLite to this order: one seek for each item.
    .crossJoin('itemTotals')
    .select(['itemId', 'day', 'qty', 'sales', 'cogs'])
    .where('items.businessId', '=', p.businessId)
    .where('items.id', 'in', ids)
    .whereRef('itemTotals.businessId', '=', 'items.businessId')
    .whereRef('itemId', '=', 'items.id')
    .where('day', '=', dayOfTotal(p.day)),
);

const addToLaterDays = prepared((db, p: ItemTotalRow) =>
  db
    .updateTable('itemTotals')
    .set((eb) => ({
      qty: eb('qty', '+', p.qty),
      sales: eb('sales', '+', p.sales),
      cogs: eb('cogs', '+', p.cogs),
    }))
    .where('businessId', '=', p.businessId)
    .where('itemId', '=', p.itemId)
    .where('day', '>', p.day),
);

export const writeItemTotals = insertOrReplace(
  'itemTotals',
  ['itemId', 'day'],
  ['qty', 'sales', 'cogs'],
);

/** Adds one day's sales to the items' running totals, on that day and on every later one. */
export async function addToItemTotals(
  db: Db,
  businessId: string,
  day: LocalDate,
  sold: ReadonlyMap<string, ItemAmounts>,
): Promise<void> {
  const before = new Map<string, ItemAmounts>();
  const soldSince: string[] = [];
  for (const newest of await findTotals(db, [...sold.keys()], { businessId, day: LAST_DAY })) {
    const { itemId } = newest;
    const added = sold.get(itemId) ?? NOTHING_SOLD;
    fromMicros(newest.qty + added.qty); // refuses a quantity that a report could not show
    if (newest.day <= day) {
      before.set(itemId, newest);
    } else {
      soldSince.push(itemId);
      await addToLaterDays(db, { businessId, itemId, day, ...added });
    }
  }
  for (const total of await findTotals(db, soldSince, { businessId, day })) {
    before.set(total.itemId, total);
  }
  const rows = [...sold].map(([itemId, added]) => {
    return { businessId, itemId, day, ...addAmounts(before.get(itemId) ?? NOTHING_SOLD, added) };
  });
  await writeItemTotals(db, rows);
}
