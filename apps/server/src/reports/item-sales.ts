import {
  MICROS_PER_UNIT,
  sumFigures,
  type Business,
  type ItemSales,
  type Period,
  type Quantity,
} from '@cashier/core';
import { spanOf } from '../books/paging';
import type { Db } from '../db/database';
import { readItemTotals } from '../item-totals/read-items';
import { withNames } from './stock-on-hand';

const MICROS = Number(MICROS_PER_UNIT);

/** Every product and bundle that was sold or refunded in the period, in no order and unnamed. */
export async function loadItemFigures(
  db: Db,
  business: Business,
  period: Period,
): Promise<Omit<ItemSales, 'name'>[]> {
  const items = await readItemTotals(db, business.id, spanOf(period, business.timeZone));
  return items.map(({ id, qty, sales, cogs, uncosted }) => ({
    id,
    qty: (qty / MICROS) as Quantity,
    sales: sumFigures(sales),
    cogs: sumFigures(cogs),
    uncosted: sumFigures(uncosted),
  }));
}

export async function loadItemSales(
  db: Db,
  business: Business,
  period: Period,
): Promise<ItemSales[]> {
  return withNames(db, business.id, await loadItemFigures(db, business, period));
}
