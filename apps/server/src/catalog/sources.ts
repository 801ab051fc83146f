import {
  fromMicros,
  lastEdits,
  roundAverage,
  type BundleFields,
  type Product,
  type ProductFields,
  type Version,
} from '@cashier/core';
import { sql } from 'kysely';
import { DAWN_OF_TIME } from '../books/counters';
import { packed, unpacked } from '../db/packed';
import { preparedIn } from '../db/prepared';
import { toIso } from '../db/values';
import {
  changedRows,
  type PullSource,
  type PullSources,
  type PullWindow,
} from '../changes/pull-source';
import { NOT_A_SALE } from '../stock/move-store';
import type { ItemRow } from './tables';
import { loadVersions } from './timeline';

const findProducts = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('items')
    .select(['id', 'fields', 'updatedAt', 'costedFrom', 'wasSold'])
    .select(
      sql<string | null>`(
        select ${packed('createdAt', 'qty')} || case when "term" = 'purchases' then ' 1' else '' end
        from "stockMoves"
        where "businessId" = "items"."businessId" and "productId" = "items"."id"
          and "type" = 'adjust' and ${NOT_A_SALE} and "cancelled" = 0 and "reason" is not null
        order by "createdAt" desc, "arrival" desc limit 1)`.as('lastCount'),
    )
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

function lastCountOf(count: string | null): Product['lastCount'] {
  const [at, change = 0, opens] = unpacked(count);
  if (at === undefined) return null;
  return { at: toIso(at), change: fromMicros(change), isOpening: opens === 1 };
}

function editedVersions(
  { db, business }: PullWindow,
  items: readonly Pick<ItemRow, 'id' | 'costedFrom'>[],
): Promise<Map<string, Version[]>> {
  const ids = items.filter(({ costedFrom }) => costedFrom > DAWN_OF_TIME).map(({ id }) => id);
  return loadVersions(db, business.id, ids);
}

function editTimes(versions: readonly Version[] = []): Record<string, string> {
  return Object.fromEntries([...lastEdits(versions)].map(([field, at]) => [field, toIso(at)]));
}

const categories: PullSource<'categories'> = async (window) => {
  const { rows, next } = await changedRows(window, 'categories');
  const records = rows.map(({ id, businessId, name, sortOrder, archived }) => {
    return { id, businessId, name, sortOrder, archived: archived === 1 };
  });
  return { records, next };
};

/** A product's level is stamped by every change to it: an edit, a move or an ingredient's cost. */
const products: PullSource<'products'> = async (window) => {
  const businessId = window.business.id;
  const { rows, next } = await changedRows(window, 'stockLevels');
  const levels = new Map(rows.map((level) => [level.id, level]));
  const items = await findProducts(window.db, [...levels.keys()], { businessId });
  const versions = await editedVersions(window, items);
  const records = items.flatMap(({ id, fields, updatedAt, wasSold, lastCount }): Product[] => {
    const level = levels.get(id);
    if (!level) return [];
    const state = {
      id,
      businessId,
      updatedAt: toIso(updatedAt),
      stockQty: fromMicros(level.qtyAfter),
      avgCost: roundAverage(level.shownCost),
      exactAvgCost: level.shownCost,
      costsEditedAt: editTimes(versions.get(id)),
      lastCount: lastCountOf(lastCount),
      wasSold: wasSold === 1,
      hasMoves: level.lastMoveAt !== null,
      hasReceived: level.hasReceived === 1,
    };
    return [Object.assign(JSON.parse(fields) as ProductFields, state)];
  });
  return { records, next };
};

const bundles: PullSource<'bundles'> = async (window) => {
  const { rows, next } = await changedRows(window, 'items');
  const versions = await editedVersions(window, rows);
  const records = rows.map(({ id, businessId, fields, wasSold }) => {
    const history = { wasSold: wasSold === 1, costsEditedAt: editTimes(versions.get(id)) };
    return { id, businessId, ...(JSON.parse(fields) as BundleFields), ...history };
  });
  return { records, next };
};

export const catalogSources = { categories, products, bundles } satisfies PullSources;
