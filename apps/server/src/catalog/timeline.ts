import {
  averageOf,
  groupBy,
  productKind,
  RuleError,
  versionIndexAt,
  type BundleItem,
  type CostMakeup,
  type ItemMakeup,
  type Moment,
  type Version,
} from '@cashier/core';
import { DAWN_OF_TIME } from '../books/counters';
import type { Db } from '../db/database';
import { preparedIn } from '../db/prepared';
import { FIRST_MOMENT, LAST_MOMENT } from '../ledger/moments';
import type { StockLevelRow } from '../stock/tables';
import type { ItemType } from './tables';

export interface LoadedItem {
  kind: ItemType;
  name: string;
  wasSold: boolean;
  /** Oldest first. */
  versions: Version[];
  level: StockLevelRow | undefined;
}

/** A bundle has no level, and so nulls in those columns. */
const findItems = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('items')
    .leftJoin('stockLevels as level', (join) =>
      join.onRef('level.businessId', '=', 'items.businessId').onRef('level.id', '=', 'items.id'),
    )
    .selectAll('level')
    .select(['items.id as itemId', 'kind', 'name', 'fields', 'costedFrom', 'wasSold'])
    .where('items.businessId', '=', p.businessId)
    .where('items.id', 'in', ids),
);

const findVersions = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('itemVersions')
    .select(['itemId', 'createdAt', 'arrival', 'makeup'])
    .where('businessId', '=', p.businessId)
    .where('itemId', 'in', ids)
    .orderBy('itemId')
    .orderBy('createdAt')
    .orderBy('arrival'),
);

/** All the versions of these items, oldest first. */
export async function loadVersions(
  db: Db,
  businessId: string,
  ids: readonly string[],
): Promise<Map<string, Version[]>> {
  const rows = await findVersions(db, ids, { businessId });
  return groupBy(
    rows.map((row) => ({ ...row, makeup: JSON.parse(row.makeup) as ItemMakeup })),
    'itemId',
  );
}

export function partsOf(makeup: ItemMakeup): string[] {
  if ('items' in makeup) return makeup.items.map(({ productId }) => productId);
  return makeup.recipe.map(({ ingredientId }) => ingredientId);
}

/** Whether the starting cost by this version can be 0, so that a later cost would reach back. */
export function mayBeFree({ recipe, purchaseCost, perQty }: CostMakeup): boolean {
  return recipe.length > 0 || averageOf(purchaseCost, perQty) === 0;
}

/** The versions with which a product's tracking is turned off. */
export function endsOfTracking(versions: readonly Version<CostMakeup>[]): Moment[] {
  return versions.filter(
    ({ makeup }, index) => !makeup.trackStock && versions[index - 1]?.makeup.trackStock,
  );
}

/** The part of the catalogue that a pass needs, at any time from `earliest` on. */
export class CatalogTimeline {
  readonly items = new Map<string, LoadedItem>();

  constructor(
    private readonly db: Db,
    private readonly businessId: string,
    private earliest: number,
  ) {}

  /** From now on, items are loaded with all their versions. Those in hand are let go. */
  reachBack(): void {
    if (this.earliest === DAWN_OF_TIME) return;
    this.earliest = DAWN_OF_TIME;
    this.items.clear();
  }

  /** Loads these items and all that they are made of. Unknown ids are passed over. */
  async load(ids: Iterable<string>): Promise<void> {
    const wanted = [...new Set(ids)].filter((id) => !this.items.has(id));
    if (wanted.length === 0) return;
    const { db, businessId } = this;
    const rows = await findItems(db, wanted, { businessId });
    const from = Math.max(this.earliest, DAWN_OF_TIME + 1);
    const editedSince: string[] = [];
    for (const { itemId: id, kind, name, fields, wasSold, costedFrom, ...level } of rows) {
      if (costedFrom >= from) editedSince.push(id);
      this.items.set(id, {
        kind,
        name,
        wasSold: wasSold === 1,
        versions: [{ ...FIRST_MOMENT, makeup: JSON.parse(fields) as ItemMakeup }],
        level: level.id === null ? undefined : (level as StockLevelRow),
      });
    }
    for (const [id, versions] of await loadVersions(db, businessId, editedSince)) {
      const item = this.items.get(id);
      if (item) item.versions = versions;
    }
    const versions = wanted.flatMap((id) => this.items.get(id)?.versions ?? []);
    await this.load(versions.flatMap(({ makeup }) => partsOf(makeup)));
  }

  /** Loads every product of the business, and answers their ids. */
  async loadProducts(): Promise<string[]> {
    const levels = this.db.selectFrom('stockLevels').where('businessId', '=', this.businessId);
    const ids = (await levels.select('id').execute()).map(({ id }) => id);
    await this.load(ids);
    return ids;
  }

  has(id: string, kind: ItemType): boolean {
    return this.items.get(id)?.kind === kind;
  }

  nameOf(id: string): string | undefined {
    return this.items.get(id)?.name;
  }

  /** As it was stored when the product was loaded. */
  levelOf(productId: string): StockLevelRow {
    const level = this.items.get(productId)?.level;
    if (!level) throw new RuleError('unknown_product', 'productId');
    return level;
  }

  makeupAt(id: string, at: Moment): ItemMakeup {
    const versions = this.items.get(id)?.versions ?? [];
    const version = versions[versionIndexAt(versions, at)];
    if (!version) throw new RuleError('unknown_product', 'productId');
    return version.makeup;
  }

  productAt(id: string, at = LAST_MOMENT): CostMakeup {
    const makeup = this.makeupAt(id, at);
    if ('items' in makeup) throw new RuleError('unknown_product', 'productId');
    return makeup;
  }

  bundleItemsAt(id: string, at: Moment): BundleItem[] {
    const makeup = this.makeupAt(id, at);
    if (!('items' in makeup)) throw new RuleError('unknown_bundle', 'bundleId');
    return makeup.items;
  }

  /** None for a bundle. */
  versionsOf(productId: string): Version<CostMakeup>[] {
    const item = this.items.get(productId);
    return item?.kind === 'product' ? (item.versions as Version<CostMakeup>[]) : [];
  }

  versionsAfter(productId: string, at: Moment): Version<CostMakeup>[] {
    const versions = this.versionsOf(productId);
    return versions.slice(versionIndexAt(versions, at) + 1);
  }

  /** Whether its stock is tracked at a moment, or at any later one. */
  isTrackedFrom(productId: string, at: Moment): boolean {
    if (this.productAt(productId, at).trackStock) return true;
    return this.versionsAfter(productId, at).some(({ makeup }) => makeup.trackStock);
  }

  /** The first moment, from this one on, at which the product is made ahead. */
  madeAheadFrom(productId: string, at: Moment): Moment | undefined {
    if (productKind(this.productAt(productId, at)) === 'made_ahead') return at;
    return this.versionsAfter(productId, at).find(
      ({ makeup }) => productKind(makeup) === 'made_ahead',
    );
  }

  mayEverBeFree(productId: string): boolean {
    return this.versionsOf(productId).some(({ makeup }) => mayBeFree(makeup));
  }

  endsOfTracking(productId: string): Moment[] {
    return endsOfTracking(this.versionsOf(productId));
  }
}
