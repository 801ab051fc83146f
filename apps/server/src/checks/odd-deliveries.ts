import {
  fromMicros,
  oddDelivery,
  type Average,
  type Business,
  type Finding,
  type ProductFields,
} from '@cashier/core';
import { milliseconds } from 'date-fns';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { findsById } from '../db/find-by-id';
import { prepared } from '../db/prepared';

const LOOKED_BACK_MS = milliseconds({ days: 90 });
const DELIVERIES_AT_A_TIME = 200;

const findDeliveries = prepared(
  (db, p: { businessId: string; since: number; arrival: number; productId: string }) =>
    db
      .selectFrom('stockMoves as move')
      .select(['refId', 'productId', 'createdAt', 'arrival', 'qty', 'bookedValue'])
      .select(
        sql<Average | null>`(
        select case when "hasReceived" = 1 then "avgCostAfter" end from "stockMoves"
        where "businessId" = "move"."businessId" and "productId" = "move"."productId"
          and ("createdAt", "arrival") < ("move"."createdAt", "move"."arrival")
        order by "createdAt" desc, "arrival" desc limit 1)`.as('averageBefore'),
      )
      .where('businessId', '=', p.businessId)
      .where(sql<boolean>`"type" <> 'sale' and "type" = 'stock_in'`)
      .where(
        sql<boolean>`("createdAt", "arrival", "productId") > (${p.since}, ${p.arrival}, ${p.productId})`,
      )
      .where('cancelled', '=', 0)
      .orderBy('createdAt')
      .orderBy('arrival')
      .orderBy('productId')
      .limit(sql.lit(DELIVERIES_AT_A_TIME)),
);

const findItems = findsById('items');

type Deliveries = Awaited<ReturnType<typeof findDeliveries>>;

async function oddAmong(db: Db, businessId: string, deliveries: Deliveries): Promise<Finding[]> {
  const suspects = deliveries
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

/** The deliveries of the last 90 days whose cost looks like a slip of the thumb. */
export async function oddDeliveries(
  db: Db,
  { id: businessId }: Business,
  now: number,
): Promise<Finding[]> {
  const findings: Finding[] = [];
  let after = { since: now - LOOKED_BACK_MS, arrival: 0, productId: '' };
  for (;;) {
    const deliveries = await findDeliveries(db, { businessId, ...after });
    findings.push(...(await oddAmong(db, businessId, deliveries)));
    const last = deliveries[DELIVERIES_AT_A_TIME - 1];
    if (!last) return findings;
    after = { since: last.createdAt, arrival: last.arrival, productId: last.productId };
  }
}
