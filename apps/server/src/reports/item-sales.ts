import {
  fromMicros,
  shiftDate,
  toMoney,
  type ItemSales,
  type LocalDate,
  type Period,
} from '@cashier/core';
import { addAmounts, amountsOf, totalUpTo } from '../books/item-totals';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';

const findTotals = prepared((db, p: { businessId: string; dayBefore: LocalDate; to: LocalDate }) =>
  db
    .selectFrom('items')
    .select(['id', 'name', totalUpTo(p.dayBefore).as('opening'), totalUpTo(p.to).as('closing')])
    .where('businessId', '=', p.businessId),
);

/** Every product and bundle that was sold in the period, in no order. */
export async function loadItemSales(
  db: Db,
  businessId: string,
  { from, to }: Period,
): Promise<ItemSales[]> {
  const rows = await findTotals(db, { businessId, dayBefore: shiftDate(from, -1), to });
  return rows
    .filter(({ opening, closing }) => opening !== closing)
    .map(({ id, name, opening, closing }) => {
      const { qty, sales, cogs } = addAmounts(amountsOf(closing), amountsOf(opening), -1);
      return { id, name, qty: fromMicros(qty), sales: toMoney(sales), cogs: toMoney(cogs) };
    })
    .filter(({ qty }) => qty > 0);
}
