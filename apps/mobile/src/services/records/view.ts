import {
  byTable,
  can,
  RuleError,
  visibleRow,
  type Product,
  type Row,
  type TableName,
} from '@cashier/core';
import { applyChange } from './effects';
import { deriveAverageCosts } from '../catalog/effects';
import type { EffectContext } from './effect';
import { createListeners } from '../listeners';
import { OUTBOX_KINDS, type ChangeItem, type OutboxItem } from '../outbox/item';
import type { Outbox } from '../outbox/outbox';
import type { Cache } from './cache';
import { createDraft, sourceOf } from './draft';
import { createShownTable, type ShownTable, type WritableTable } from './shown-table';
import { refsOf, type RowRef } from './tables';

/** A product less what a sale or a delivery changes. */
export type ProductListing = Omit<
  Product,
  | 'stockQty'
  | 'hasMoves'
  | 'hasReceived'
  | 'avgCost'
  | 'purchaseCost'
  | 'extraCostPerUnit'
  | 'updatedAt'
>;

export type Records = { [Name in TableName]: ShownTable<Row<Name>> } & {
  productListings: ShownTable<ProductListing>;
};

/** `added` is set when one new item is all that changed. */
interface ViewChange {
  added?: OutboxItem;
}

export interface View {
  records: Records;
  /** Works the whole outbox again, after the cache has changed. */
  refresh(): void;
  /** Throws the `RuleError` that this change would be refused with. */
  check(item: ChangeItem): void;
  onChange(listener: (change: ViewChange) => void): () => void;
}

function listingOf(product: Product): ProductListing {
  // Named one by one: a rest pattern compiles to a loop that slows the start with 5,000 products.
  const { id, businessId, categoryId, name, sku, barcode, unit, price, photoKey } = product;
  const { trackStock, lowStockAt, isIngredient, sellable, archived, tiers, recipe } = product;
  const { openPrice, favourite, packs, choices } = product;
  return {
    id,
    businessId,
    categoryId,
    name,
    sku,
    barcode,
    unit,
    price,
    photoKey,
    trackStock,
    lowStockAt,
    isIngredient,
    sellable,
    archived,
    tiers,
    recipe,
    openPrice,
    favourite,
    packs,
    choices,
  };
}

const changesCosts = ({ kind }: OutboxItem): boolean =>
  kind === 'product.save' || kind.startsWith('stock.');

function undoneBy({ kind, payload }: OutboxItem): string[] {
  const id = OUTBOX_KINDS[kind].undoes(payload);
  return id ? [id] : [];
}

function unlessRefused(work: () => void): void {
  try {
    work();
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
  }
}

/** What the screens show: the server's records with the outbox applied on top. */
export function createView(cache: Cache, outbox: Outbox): View {
  const changes = createListeners<ViewChange>();
  const tables = byTable<Record<TableName, WritableTable<Row>>>(createShownTable);
  const productListings = createShownTable<ProductListing>();
  let draft = createDraft(sourceOf(cache.rows()));
  let undone = new Set<string>();

  const context = (): EffectContext => ({
    draft,
    utcOffsetMinutes: cache.head().utcOffsetMinutes,
    isUndone: (id) => undone.has(id),
    countedSince: (time) =>
      outbox
        .items()
        .flatMap(({ kind, payload, createdAt }) =>
          kind === 'stock.adjust' && createdAt >= time && !undone.has(payload.id)
            ? [payload.productId]
            : [],
        ),
  });

  function show(table: TableName, key: string): void {
    const { holder } = cache.head();
    const found = draft.get(table, key);
    const isDeleted = found && 'deleted' in found && found.deleted;
    // The server filters its own records, but an owner's unsent changes may lie under a cashier.
    const row = found && holder && !isDeleted ? visibleRow(table, found, holder) : undefined;
    tables[table].set(key, row);
    if (table === 'products') productListings.set(key, row && listingOf(row as Product));
  }

  function apply(items: readonly OutboxItem[], alsoChanged: readonly RowRef[]): void {
    const { holder } = cache.head();
    const ours = items.filter(({ businessId }) => businessId === holder?.businessId);
    const shared = context();
    for (const item of ours) {
      if (item.kind !== 'photo.upload') unlessRefused(() => applyChange(item, shared));
    }
    if (holder && can(holder.role, 'seeBooks') && ours.some(changesCosts)) {
      unlessRefused(() => deriveAverageCosts(draft));
    }
    const shown = byTable<Record<TableName, Set<string>>>(() => new Set());
    for (const [table, key] of [...alsoChanged, ...draft.takeTouched()]) {
      if (!shown[table].has(key)) show(table, key);
      shown[table].add(key);
    }
  }

  function refresh(): void {
    const items = outbox.items();
    const overlaid = refsOf(draft.changed);
    draft = createDraft(sourceOf(cache.rows()));
    undone = new Set(items.flatMap(undoneBy));
    apply(items, [...cache.takeTouched(), ...overlaid]);
    changes.emit({});
  }

  outbox.onChange((event) => {
    if (event.type === 'tried') return;
    if (event.type !== 'appended' || undoneBy(event.item).length > 0) return refresh();
    apply([event.item], []);
    changes.emit({ added: event.item });
  });

  return {
    records: { ...tables, productListings } as unknown as Records,
    refresh,
    check: (item) => applyChange(item, { ...context(), draft: createDraft(draft) }),
    onChange: changes.add,
  };
}
