import {
  MICROS_PER_UNIT,
  shiftDate,
  sumFigures,
  type ItemSales,
  type LocalDate,
  type Period,
  type Quantity,
} from '@cashier/core';
import { addAmounts, amountsOf, NOTHING_SOLD, totalText, totalUpTo } from '../books/item-totals';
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
    .filter(
      ({ opening, closing }) =>
        closing !== null && closing !== (opening ?? totalText(NOTHING_SOLD)),
    )
    .map(({ id, name, opening, closing }) => {
      const { qty, sales, cogs } = addAmounts(amountsOf(closing), amountsOf(opening), -1);
      const units = (Number(qty) / Number(MICROS_PER_UNIT)) as Quantity;
      return {
        id,
        name,
        qty: units,
        sales: sumFigures(Number(sales)),
        cogs: sumFigures(Number(cogs)),
      };
    });
}
