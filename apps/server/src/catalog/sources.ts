import { fromMicros, type BundleFields, type Product, type ProductFields } from '@cashier/core';
import { sql } from 'kysely';
import { preparedIn } from '../db/prepared';
import { toIso } from '../db/values';
import { changedRows, type PullSource, type PullSources } from '../changes/pull-source';

const findProducts = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('items')
    .select(['id', 'fields', 'updatedAt'])
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

const categories: PullSource<'categories'> = async (window) => {
  const { rows, next } = await changedRows(window, 'categories');
  const records = rows.map(({ id, businessId, name, sortOrder }) => {
    return { id, businessId, name, sortOrder };
  });
  return { records, next };
};

/** A product's level is stamped by every change to it: an edit, a move or an ingredient's cost. */
const products: PullSource<'products'> = async (window) => {
  const businessId = window.business.id;
  const { rows, next } = await changedRows(window, 'stockLevels');
  const levels = new Map(rows.map((level) => [level.id, level]));
  const items = await findProducts(window.db, [...levels.keys()], { businessId });
  const records = items.flatMap(({ id, fields, updatedAt }): Product[] => {
    const level = levels.get(id);
    if (!level) return [];
    const state = {
      id,
      businessId,
      updatedAt: toIso(updatedAt),
      stockQty: fromMicros(level.qty),
      avgCost: level.shownCost,
      hasMoves: level.lastMoveAt !== null,
      hasReceived: level.hasReceived === 1,
    };
    return [Object.assign(JSON.parse(fields) as ProductFields, state)];
  });
  return { records, next };
};

const bundles: PullSource<'bundles'> = async (window) => {
  const { rows, next } = await changedRows(window, 'items', sql<boolean>`"kind" = 'bundle'`);
  const records = rows.map(({ id, businessId, fields }) => {
    return { id, businessId, ...(JSON.parse(fields) as BundleFields) };
  });
  return { records, next };
};

export const catalogSources = { categories, products, bundles } satisfies PullSources;
