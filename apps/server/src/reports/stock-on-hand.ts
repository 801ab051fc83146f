import {
  fromMicros,
  roundAverage,
  stockWorth,
  type Average,
  type Business,
  type ItemStock,
  type LocalDate,
} from '@cashier/core';
import { sql } from 'kysely';
import { packed, unpacked } from '../db/packed';
import { dayEnd } from '../books/paging';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';

/** The ledger is opened only for a product that has moved since. */
const stockBefore = (db: Db, p: { businessId: string; end: number }) =>
  db
    .selectFrom('stockLevels as level')
    .select([
      'id',
      sql<
        string | null
      >`case when "lastMoveAt" < ${p.end} then ${packed('qtyAfter', 'avgCostAfter')} else (
        select ${packed('qtyAfter', 'avgCostAfter')} from "stockMoves"
        where "businessId" = "level"."businessId" and "productId" = "level"."id"
          and "createdAt" < ${p.end}
        order by "createdAt" desc, "arrival" desc limit 1) end`.as('stock'),
    ])
    .where('businessId', '=', p.businessId)
    .where('lastMoveAt', 'is not', null);

const findStock = prepared(stockBefore);

/** What was below zero at `end` either still is, or has been lifted out of it since. */
const findStockMaybeShort = prepared((db, p: { businessId: string; end: number }) => {
  const lifted = db
    .selectFrom('stockMoves')
    .select('productId')
    .where('businessId', '=', p.businessId)
    .where('createdAt', '>=', p.end)
    .where(sql<boolean>`"qtyAfter" >= 0 and "qtyAfter" < "qty"`);
  return stockBefore(db, p).where((eb) =>
    eb.or([eb('qtyAfter', '<', sql.lit(0)), eb('id', 'in', lifted)]),
  );
});

const findNames = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('items')
    .select(['id', 'name'])
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

/** Apart from the stock itself, since a report sums every product but names only a few. */
export async function withNames<Row extends { id: string }>(
  db: Db,
  businessId: string,
  rows: readonly Row[],
): Promise<(Row & { name: string })[]> {
  const found = await findNames(
    db,
    rows.map(({ id }) => id),
    { businessId },
  );
  const names = new Map(found.map(({ id, name }) => [id, name]));
  return rows.map((row) => ({ ...row, name: names.get(row.id) ?? '' }));
}

function toStock({ id, stock }: { id: string; stock: string | null }): Omit<ItemStock, 'name'> {
  const [micros = 0, cost = 0] = unpacked(stock);
  const [qty, average] = [fromMicros(micros), cost as Average];
  return { id, qty, avgCost: roundAverage(average), value: stockWorth({ qty, average }) };
}

/** What each product's last move of that day or before had left, where that is not nothing. */
export async function loadStockValues(
  db: Db,
  { id: businessId, timeZone }: Business,
  date: LocalDate,
): Promise<Omit<ItemStock, 'name'>[]> {
  const rows = await findStock(db, { businessId, end: dayEnd(date, timeZone) });
  return rows.map(toStock).filter(({ qty }) => qty !== 0);
}

export async function loadStockBelowZero(
  db: Db,
  { id: businessId, timeZone }: Business,
  date: LocalDate,
): Promise<ItemStock[]> {
  const rows = await findStockMaybeShort(db, { businessId, end: dayEnd(date, timeZone) });
  return withNames(
    db,
    businessId,
    rows.map(toStock).filter(({ qty }) => qty < 0),
  );
}

export async function loadStockOnHand(
  db: Db,
  business: Business,
  date: LocalDate,
): Promise<ItemStock[]> {
  return withNames(db, business.id, await loadStockValues(db, business, date));
}
