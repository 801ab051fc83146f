import { fromMicros, shiftDate, type LocalDate } from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';
import { packed, unpacked } from '../db/packed';
import type { ItemAmounts, ItemTotalRow } from './tables';
import { insertOrReplace } from '../db/upsert';

export const NOTHING_SOLD: ItemAmounts = { qty: 0, sales: 0, cogs: 0 };

export function addAmounts(left: ItemAmounts, right: ItemAmounts, sign = 1): ItemAmounts {
  return {
    qty: left.qty + sign * right.qty,
    sales: left.sales + sign * right.sales,
    cogs: left.cogs + sign * right.cogs,
  };
}

/** The running total of the outer query's `items` row at the end of `day`. */
export function totalUpTo(day: LocalDate): RawBuilder<string | null> {
  return sql`(
    select ${packed('qty', 'sales', 'cogs')} from "itemTotals"
    where "businessId" = "items"."businessId" and "itemId" = "items"."id" and "day" <= ${day}
    order by "day" desc limit 1)`;
}

export function amountsOf(total: string | null): ItemAmounts {
  const [qty = 0, sales = 0, cogs = 0] = unpacked(total);
  return { qty, sales, cogs };
}

const findTotals = preparedIn((db, ids: string[], p: { businessId: string; day: LocalDate }) =>
  db
    .selectFrom('items')
    .select(['id', totalUpTo(p.day).as('total')])
    .select(
      sql<number | null>`(
        select "qty" from "itemTotals"
        where "businessId" = "items"."businessId" and "itemId" = "items"."id" and "day" > ${p.day}
        order by "day" desc limit 1)`.as('laterQty'),
    )
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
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

const writeItemTotals = insertOrReplace('itemTotals', ['itemId', 'day'], ['qty', 'sales', 'cogs']);

/** Adds one day's sales to the items' running totals, on that day and on every later one. */
export async function addToItemTotals(
  db: Db,
  businessId: string,
  day: LocalDate,
  sold: ReadonlyMap<string, ItemAmounts>,
): Promise<void> {
  const rows: ItemTotalRow[] = [];
  for (const found of await findTotals(db, [...sold.keys()], { businessId, day })) {
    const { id: itemId, laterQty } = found;
    const before = amountsOf(found.total);
    const added = sold.get(itemId) ?? NOTHING_SOLD;
    fromMicros((laterQty ?? before.qty) + added.qty); // refuses what a report could not show
    if (laterQty !== null) await addToLaterDays(db, { businessId, itemId, day, ...added });
    rows.push({ businessId, itemId, day, ...addAmounts(before, added) });
  }
  await writeItemTotals(db, rows);
}

/** Makes `sold` the whole of a day's sales in the items' running totals. Later days stay as they are. */
export async function setItemTotals(
  db: Db,
  businessId: string,
  day: LocalDate,
  sold: ReadonlyMap<string, ItemAmounts>,
): Promise<void> {
  const before = await findTotals(db, [...sold.keys()], { businessId, day: shiftDate(day, -1) });
  const rows = before.map(({ id: itemId, total }) => {
    const amounts = addAmounts(amountsOf(total), sold.get(itemId) ?? NOTHING_SOLD);
    return { businessId, itemId, day, ...amounts };
  });
  await writeItemTotals(db, rows);
}
