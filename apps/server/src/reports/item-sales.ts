import {
  fromMicros,
  shiftDate,
  toMoney,
  type ItemSales,
  type LocalDate,
  type Period,
} from '@cashier/core';
import { sql } from 'kysely';
import { dayOfTotal } from '../books/item-totals';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';

const soldBetween = <Name extends string>(column: Name) =>
  sql<number>`${sql.id('closing', column)} - coalesce(${sql.id('opening', column)}, 0)`.as(column);

const findItemSales = prepared(
  (db, p: { businessId: string; dayBefore: LocalDate; to: LocalDate }) =>
    db
      .selectFrom('items')
      .crossJoin('itemTotals as closing')
      .leftJoin('itemTotals as opening', (join) =>
        join
          .onRef('opening.businessId', '=', 'items.businessId')
          .onRef('opening.itemId', '=', 'items.id')
          .on('opening.day', '=', dayOfTotal(p.dayBefore)),
      )
      .select([
        'items.id',
        'items.name',
        soldBetween('qty'),
        soldBetween('sales'),
        soldBetween('cogs'),
      ])
      .where('items.businessId', '=', p.businessId)
      .whereRef('closing.businessId', '=', 'items.businessId')
      .whereRef('closing.itemId', '=', 'items.id')
      .where('closing.day', '=', dayOfTotal(p.to))
      .where('closing.day', '>', p.dayBefore),
);

/** Every product and bundle that was sold in the period, in no order. */
export async function loadItemSales(
  db: Db,
  businessId: string,
  { from, to }: Period,
): Promise<ItemSales[]> {
  const rows = await findItemSales(db, { businessId, dayBefore: shiftDate(from, -1), to });
  return rows
    .filter(({ qty }) => qty > 0)
    .map(({ id, name, qty, sales, cogs }) => {
      return { id, name, qty: fromMicros(qty), sales: toMoney(sales), cogs: toMoney(cogs) };
    });
}
