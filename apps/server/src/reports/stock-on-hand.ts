import {
  fromMicros,
  stockWorth,
  type Business,
  type ItemStock,
  type LocalDate,
} from '@cashier/core';
import { sql } from 'kysely';
import { dayEnd } from '../books/paging';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';

interface Moment {
  businessId: string;
  end: number;
}

const namedLevels = (db: Db, businessId: string) =>
  db
    .selectFrom('stockLevels as level')
    .crossJoin('items')
    .select(['level.id', 'items.name'])
    .where('level.businessId', '=', businessId)
    .whereRef('items.businessId', '=', 'level.businessId')
    .whereRef('items.id', '=', 'level.id');

const findUnmovedSince = prepared((db, p: Moment) =>
  namedLevels(db, p.businessId)
    .select(['level.qty', 'level.avgCost'])
    .where('level.lastMoveAt', '<', p.end),
);

const findMovedSince = prepared((db, p: Moment) =>
  namedLevels(db, p.businessId)
    .crossJoin('stockMoves as move')
    .select(['move.qtyAfter as qty', 'move.avgCostAfter as avgCost'])
    .where('level.lastMoveAt', '>=', p.end)
    .whereRef('move.businessId', '=', 'level.businessId')
    .where(
      sql<boolean>`("move"."createdAt", "move"."arrival") = (
        select "createdAt", "arrival" from "stockMoves"
        where "businessId" = "level"."businessId" and "productId" = "level"."id"
          and "createdAt" < ${p.end}
        order by "createdAt" desc, "arrival" desc limit 1)`,
    ),
);

/** What each product's last move of that day or before had left, where that is not nothing. */
export async function loadStockOnHand(
  db: Db,
  business: Business,
  date: LocalDate,
): Promise<ItemStock[]> {
  const moment = { businessId: business.id, end: dayEnd(date, business.timeZone) };
  const rows = [...(await findUnmovedSince(db, moment)), ...(await findMovedSince(db, moment))];
  return rows
    .filter(({ qty }) => qty !== 0)
    .map(({ id, name, qty: micros, avgCost }) => {
      const qty = fromMicros(micros);
      return { id, name, qty, avgCost, value: stockWorth({ qty, avgCost }) };
    });
}
