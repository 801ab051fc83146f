import {
  fromMicros,
  stockWorth,
  toMoney,
  type Business,
  type ItemStock,
  type LocalDate,
} from '@cashier/core';
import { sql } from 'kysely';
import { packed, unpacked } from '../books/packed';
import { dayEnd } from '../books/paging';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';

/** The ledger is opened only for a product that has moved since. */
const findStock = prepared((db, p: { businessId: string; end: number }) =>
  db
    .selectFrom('stockLevels as level')
    .select([
      'id',
      sql<string>`(select "name" from "items"
        where "businessId" = "level"."businessId" and "id" = "level"."id")`.as('name'),
      sql<string | null>`case when "lastMoveAt" < ${p.end} then ${packed('qty', 'avgCost')} else (
        select ${packed('qtyAfter', 'avgCostAfter')} from "stockMoves"
        where "businessId" = "level"."businessId" and "productId" = "level"."id"
          and "createdAt" < ${p.end}
        order by "createdAt" desc, "arrival" desc limit 1) end`.as('stock'),
    ])
    .where('businessId', '=', p.businessId)
    .where('lastMoveAt', 'is not', null),
);

/** What each product's last move of that day or before had left, where that is not nothing. */
export async function loadStockOnHand(
  db: Db,
  { id: businessId, timeZone }: Business,
  date: LocalDate,
): Promise<ItemStock[]> {
  const rows = await findStock(db, { businessId, end: dayEnd(date, timeZone) });
  return rows
    .map(({ id, name, stock }) => {
      const [micros = 0, cost = 0] = unpacked(stock);
      const [qty, avgCost] = [fromMicros(micros), toMoney(cost)];
      return { id, name, qty, avgCost, value: stockWorth({ qty, avgCost }) };
    })
    .filter(({ qty }) => qty !== 0);
}
