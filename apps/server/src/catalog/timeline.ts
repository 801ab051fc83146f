import {
  groupBy,
  RuleError,
  type BundleFields,
  type BundleItem,
  type ProductFields,
} from '@cashier/core';
import { END_OF_TIME } from '../books/counters';
import type { Db } from '../db/database';
import { preparedIn } from '../db/prepared';
import { findLevels } from '../stock/move-store';
import type { StockLevelRow } from '../stock/tables';
import type { ItemType } from './tables';

export type ProductMakeup = Pick<
  ProductFields,
  'trackStock' | 'recipe' | 'purchaseCost' | 'extraCostPerUnit'
>;
export type BundleMakeup = Pick<BundleFields, 'items'>;
export type ItemMakeup = ProductMakeup | BundleMakeup;

interface LoadedItem {
  kind: ItemType;
  name: string;
  /** Oldest first. */
  versions: { inForceFrom: number; makeup: ItemMakeup }[];
  level: StockLevelRow | undefined;
}

const findItems = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('items')
    .select(['id', 'kind', 'name', 'fields', 'costedFrom'])
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

const findVersions = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('itemVersions')
    .select(['itemId', 'inForceFrom', 'makeup'])
    .where('businessId', '=', p.businessId)
    .where('itemId', 'in', ids)
    .orderBy('itemId')
    .orderBy('arrival'),
);

function partsOf(makeup: ItemMakeup): string[] {
  if ('items' in makeup) return makeup.items.map(({ productId }) => productId);
  return makeup.recipe.map(({ ingredientId }) => ingredientId);
}

/** The part of the catalogue that a pass needs, at any time from `earliest` on. */
export class CatalogTimeline {
  private readonly items = new Map<string, LoadedItem>();

  constructor(
    private readonly db: Db,
    private readonly businessId: string,
    private readonly earliest: number,
  ) {}

  /** Loads these items and all that they are made of. Unknown ids are passed over. */
  async load(ids: Iterable<string>): Promise<void> {
    const wanted = [...new Set(ids)].filter((id) => !this.items.has(id));
    if (wanted.length === 0) return;
    const { db, businessId } = this;
    const rows = await findItems(db, wanted, { businessId });
    const levels = groupBy(await findLevels(db, wanted, { businessId }), 'id');
    const editedSince = rows.filter((row) => row.costedFrom > this.earliest).map(({ id }) => id);
    const histories = groupBy(await findVersions(db, editedSince, { businessId }), 'itemId');

    const parts = new Set<string>();
    for (const { id, kind, name, fields, costedFrom } of rows) {
      const history = histories.get(id) ?? [{ inForceFrom: costedFrom, makeup: fields }];
      const versions = history.map(({ inForceFrom, makeup }) => {
        return { inForceFrom, makeup: JSON.parse(makeup) as ItemMakeup };
      });
      this.items.set(id, { kind, name, versions, level: levels.get(id)?.[0] });
      for (const { makeup } of versions) for (const part of partsOf(makeup)) parts.add(part);
    }
    await this.load(parts);
  }

  has(id: string, kind: ItemType): boolean {
    return this.items.get(id)?.kind === kind;
  }

  nameOf(id: string): string | undefined {
    return this.items.get(id)?.name;
  }

  /** When the item's newest version came into force. */
  costedFrom(id: string): number {
    return this.items.get(id)?.versions.at(-1)?.inForceFrom ?? this.earliest;
  }

  /** As it was stored when the product was loaded. */
  levelOf(productId: string): StockLevelRow {
    const level = this.items.get(productId)?.level;
    if (!level) throw new RuleError('unknown_product', 'productId');
    return level;
  }

  productAt(id: string, at = END_OF_TIME): ProductMakeup {
    const makeup = this.makeupAt(id, at);
    if (!makeup || 'items' in makeup) throw new RuleError('unknown_product', 'productId');
    return makeup;
  }

  bundleItemsAt(id: string, at: number): BundleItem[] {
    const makeup = this.makeupAt(id, at);
    if (!makeup || !('items' in makeup)) throw new RuleError('unknown_bundle', 'bundleId');
    return makeup.items;
  }

  /** The products among and under `ids` at that time, each once. */
  productsUnder(ids: Iterable<string>, at: number): string[] {
    const reached = new Set(ids);
    for (const id of reached) {
      const makeup = this.makeupAt(id, at);
      if (makeup) for (const part of partsOf(makeup)) reached.add(part);
    }
    return [...reached].filter((id) => this.has(id, 'product'));
  }

  private makeupAt(id: string, at: number): ItemMakeup | undefined {
    return this.items.get(id)?.versions.findLast(({ inForceFrom }) => inForceFrom <= at)?.makeup;
  }
}
