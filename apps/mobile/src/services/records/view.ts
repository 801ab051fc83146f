import { byTable, can, visibleRow, type Product, type Row, type TableName } from '@cashier/core';
import { deriveAverageCosts } from '../catalog/effects';
import { createListeners } from '../listeners';
import { recordUndoneBy } from '../outbox/dependencies';
import type { ChangeItem, OutboxItem } from '../outbox/item';
import type { Outbox } from '../outbox/outbox';
import type { Cache } from './cache';
import { createDraft } from './draft';
import { createLayers, unlessRefused } from './layers';
import { isDeleted, overlayOf, type Overlay } from './overlay';
import { createShownTable, type ShownTable, type WritableTable } from './shown-table';
import { refsOf, type RowRef } from './tables';

/** A product less what a sale or a delivery changes. */
export type ProductListing = Omit<
  Product,
  | 'stockQty'
  | 'hasMoves'
  | 'hasReceived'
  | 'wasSold'
  | 'lastCount'
  | 'costsEditedAt'
  | 'avgCost'
  | 'exactAvgCost'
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
  overlay(): Overlay;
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
  const { openPrice, favourite, packs, choices, perQty } = product;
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
    perQty,
  };
}

/** What the screens show: the server's records with the outbox applied on top. */
export function createView(cache: Cache, outbox: Outbox): View {
  const changes = createListeners<ViewChange>();
  const tables = byTable<Record<TableName, WritableTable<Row>>>(createShownTable);
  const productListings = createShownTable<ProductListing>();
  let layers = createLayers(cache);
  let overlay = overlayOf(layers, tables);

  function show(table: TableName, key: string): void {
    const { holder } = cache.head();
    const found = layers.draft.get(table, key);
    // The server filters its own records, but an owner's unsent changes may lie under a cashier.
    const row = found && holder && !isDeleted(found) ? visibleRow(table, found, holder) : undefined;
    tables[table].set(key, row);
    if (table === 'products') productListings.set(key, row && listingOf(row as Product));
  }

  function apply(items: readonly OutboxItem[], alsoChanged: readonly RowRef[]): void {
    const { holder } = cache.head();
    const ours = items.filter(({ businessId }) => businessId === holder?.businessId);
    const { draft } = layers;
    const { mayChangeCosts } = layers.add(ours);
    if (holder && can(holder.role, 'seeBooks') && mayChangeCosts) {
      unlessRefused(() => deriveAverageCosts(draft));
    }
    const shown = byTable<Record<TableName, Set<string>>>(() => new Set());
    for (const [table, key] of [...alsoChanged, ...draft.takeTouched()]) {
      if (!shown[table].has(key)) show(table, key);
      shown[table].add(key);
    }
    overlay = overlayOf(layers, tables);
  }

  function refresh(): void {
    const overlaid = refsOf(layers.draft.changed);
    layers = createLayers(cache);
    apply(outbox.items(), [...cache.takeTouched(), ...overlaid]);
    changes.emit({});
  }

  outbox.onChange((event) => {
    if (event.type === 'tried') return;
    if (event.type !== 'appended' || recordUndoneBy(event.item)) return refresh();
    apply([event.item], []);
    changes.emit({ added: event.item });
  });

  return {
    records: { ...tables, productListings } as unknown as Records,
    refresh,
    overlay: () => overlay,
    check: (item) => layers.tryOn(createDraft(layers.draft), item),
    onChange: changes.add,
  };
}
