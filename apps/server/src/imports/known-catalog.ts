import { setImmediate } from 'node:timers/promises';
import {
  fromMicros,
  type KnownCatalog,
  type KnownProduct,
  type ProductFields,
} from '@cashier/core';
import type { Db } from '../db/database';
import { findLevels } from '../stock/move-store';

const PAGE_ROWS = 200;

async function productsAfter(db: Db, businessId: string, afterId: string) {
  const items = await db
    .selectFrom('items')
    .select(['id', 'fields'])
    .where('businessId', '=', businessId)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(PAGE_ROWS)
    .execute();
  const levels = await findLevels(
    db,
    items.map(({ id }) => id),
    { businessId },
  );
  const levelOf = new Map(levels.map((level) => [level.id, level]));
  const products = items.flatMap(({ id, fields }): KnownProduct[] => {
    const level = levelOf.get(id);
    if (!level) return [];
    const stock = {
      stockQty: fromMicros(level.qtyAfter),
      hasMoves: level.lastMoveAt !== null,
      hasReceived: level.hasReceived === 1,
    };
    return [Object.assign(JSON.parse(fields) as ProductFields, { id, ...stock })];
  });
  return { products, next: items[PAGE_ROWS - 1]?.id };
}

/** Every product and category, read a page at a time so that sales go on in between. */
export async function loadCatalog(db: Db, businessId: string): Promise<KnownCatalog> {
  const products: KnownProduct[] = [];
  for (let after: string | undefined = ''; after !== undefined; await setImmediate()) {
    const page = await productsAfter(db, businessId, after);
    products.push(...page.products);
    after = page.next;
  }
  const standIns = db.selectFrom('standIns').select('id').where('businessId', '=', businessId);
  const madeUp = new Set((await standIns.execute()).map(({ id }) => id));
  for (const product of products) product.isStandIn = madeUp.has(product.id);
  const categories = await db
    .selectFrom('categories')
    .select(['id', 'name', 'sortOrder'])
    .where('businessId', '=', businessId)
    .where('archived', '=', 0)
    .execute();
  return { products, categories };
}
