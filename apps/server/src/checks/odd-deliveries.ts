import {
  fromMicros,
  oddDelivery,
  type Average,
  type Finding,
  type ProductFields,
} from '@cashier/core';
import { milliseconds } from 'date-fns';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { findsById } from '../db/find-by-id';
import { prepared } from '../db/prepared';

const LOOKED_BACK_MS = milliseconds({ days: 90 });

const findDeliveries = prepared((db, p: { businessId: string; since: number }) =>
  db
    .selectFrom('stockMoves as move')
    .select(['refId', 'productId', 'createdAt', 'qty', 'bookedValue'])
    .select(
      sql<Average | null>`(
        select case when "hasReceived" = 1 then "avgCostAfter" end from "stockMoves"
        where "businessId" = "move"."businessId" and "productId" = "move"."productId"
          and ("createdAt", "arrival") < ("move"."createdAt", "move"."arrival")
        order by "createdAt" desc, "arrival" desc limit 1)`.as('averageBefore'),
    )
    .where('businessId', '=', p.businessId)
    .where(sql<boolean>`"type" <> 'sale' and "type" = 'stock_in'`)
    .where('createdAt', '>=', p.since)
    .where('cancelled', '=', 0),
);

const findItems = findsById('items');

/** The deliveries of the last 90 days whose cost looks like a slip of the thumb. */
export async function oddDeliveries(db: Db, businessId: string, now: number): Promise<Finding[]> {
  const suspects = (await findDeliveries(db, { businessId, since: now - LOOKED_BACK_MS }))
    .map((row) => ({
      ...row,
      qty: fromMicros(row.qty),
      averageBefore: Number(row.averageBefore) as Average,
    }))
    .filter((row) => row.averageBefore === 0 || oddDelivery(row));
  const items = await findItems(db, businessId, [...new Set(suspects.map((row) => row.productId))]);
  const products = new Map(
    items.map(({ id, fields }) => [id, JSON.parse(fields) as ProductFields]),
  );

  return suspects.flatMap((delivery): Finding[] => {
    const { refId, productId, createdAt, qty } = delivery;
    const product = products.get(productId);
    const odd = oddDelivery(delivery, product);
    if (!product || !odd) return [];
    const facts = { recordId: refId, productId, name: product.name, qty, ...odd };
    return [{ kind: 'oddDelivery', key: `${refId}/${productId}`, at: createdAt, facts }];
  });
}
