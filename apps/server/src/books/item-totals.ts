import { shiftDate, type LocalDate } from '@cashier/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';
import type { ItemAmounts, ItemTotalRow } from './tables';

// A running total is text, so that no lifetime of sales can outgrow it.

export const NOTHING_SOLD: ItemAmounts = { qty: 0n, sales: 0n, cogs: 0n };

type Added = Record<keyof ItemAmounts, number | bigint>;

export function addAmounts(left: ItemAmounts, right: Added, sign = 1): ItemAmounts {
  const sum = (name: keyof ItemAmounts) => left[name] + BigInt(sign) * BigInt(right[name]);
  return { qty: sum('qty'), sales: sum('sales'), cogs: sum('cogs') };
}

export const totalText = ({ qty, sales, cogs }: ItemAmounts): string => `${qty} ${sales} ${cogs}`;

export function amountsOf(total: string | null): ItemAmounts {
  const [qty = 0n, sales = 0n, cogs = 0n] = total?.split(' ').map(BigInt) ?? [];
  return { qty, sales, cogs };
}

const ofOuterItem = sql`from "itemTotals"
  where "businessId" = "items"."businessId" and "itemId" = "items"."id"`;

/** The running total of the outer query's `items` row at the end of `day`. */
export function totalUpTo(day: LocalDate): RawBuilder<string | null> {
  return sql`(select "total" ${ofOuterItem} and "day" <= ${day} order by "day" desc limit 1)`;
}

const findTotals = preparedIn((db, ids: string[], p: { businessId: string; day: LocalDate }) =>
  db
    .selectFrom('items')
    .select(['id', totalUpTo(p.day).as('total')])
    .select(sql<1 | null>`(select 1 ${ofOuterItem} and "day" > ${p.day} limit 1)`.as('hasLater'))
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

const findLater = prepared((db, p: Omit<ItemTotalRow, 'total'>) =>
  db
    .selectFrom('itemTotals')
    .selectAll()
    .where('businessId', '=', p.businessId)
    .where('itemId', '=', p.itemId)
    .where('day', '>', p.day),
);

const writeItemTotals = insertOrReplace('itemTotals', ['itemId', 'day'], ['total']);

const plus = (total: string | null, added = NOTHING_SOLD): string =>
  totalText(addAmounts(amountsOf(total), added));

/** Adds one day's sales to the items' running totals, on that day and on every later one. */
export async function addToItemTotals(
  db: Db,
  businessId: string,
  day: LocalDate,
  sold: ReadonlyMap<string, ItemAmounts>,
): Promise<void> {
  const rows: ItemTotalRow[] = [];
  for (const { id: itemId, total, hasLater } of await findTotals(db, [...sold.keys()], {
    businessId,
    day,
  })) {
    const later = hasLater ? await findLater(db, { businessId, itemId, day }) : [];
    for (const row of [{ businessId, itemId, day, total }, ...later]) {
      rows.push({ ...row, total: plus(row.total, sold.get(itemId)) });
    }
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
  await writeItemTotals(
    db,
    before.map(({ id, total }) => ({
      businessId,
      itemId: id,
      day,
      total: plus(total, sold.get(id)),
    })),
  );
}
