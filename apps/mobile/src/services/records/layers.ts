import { RuleError, TABLE_NAMES } from '@cashier/core';
import {
  heldItemsOver,
  recordChangedBy,
  recordsReferredToBy,
  recordUndoneBy,
} from '../outbox/dependencies';
import { isPaid, isPhoto, photoOwnerOf, type ChangeItem, type OutboxItem } from '../outbox/item';
import type { Cache } from './cache';
import { createDraft, sourceOf, type Draft } from './draft';
import type { EffectContext } from './effect';
import { applyChange } from './effects';
import type { ListedRow, ListName } from './lists';
import { keyOf } from './tables';

/** `refused` also covers a change that waits with a refused one. */
export type SendState = 'unsent' | 'refused';

interface Listed {
  name: ListName;
  row: ListedRow<ListName>;
  isApplied: boolean;
}

/** The outbox, worked over the cached records by each kind's effect. */
export interface Layers {
  draft: Draft;
  /** Oldest first. */
  listed: Listed[];
  /** These three are by record key. */
  states: Map<string | undefined, SendState>;
  undone: Set<string | undefined>;
  photos: Map<string, string>;
  /** The applied items that change or refer to a record. */
  itemsOn(key: string): ChangeItem[];
  /** Costs may change when anything but a paid item changes a product. */
  add(items: readonly OutboxItem[]): { mayChangeCosts: boolean };
  /** Works an item on another draft, and throws the `RuleError` that it would be refused with. */
  tryOn(scratch: Draft, item: ChangeItem): void;
}

export function unlessRefused(work: () => void): void {
  try {
    work();
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
  }
}

export function createLayers(cache: Cache): Layers {
  const draft = createDraft(sourceOf(cache.rows()));
  const held = heldItemsOver(cache.rows());
  const itemsByRecord = new Map<string | undefined, ChangeItem[]>();
  const listed: Listed[] = [];
  const states: Layers['states'] = new Map();
  const undone: Layers['undone'] = new Set();
  const photos: Layers['photos'] = new Map();

  function work(target: Draft, item: ChangeItem, list: EffectContext['list']): void {
    for (const table of item.seen ? TABLE_NAMES : []) {
      const lacking = item.seen?.[table]?.filter((row) => !target.get(table, keyOf(row)));
      lacking?.forEach((row) => target.put(table, row));
    }
    applyChange(item, {
      draft: target,
      utcOffsetMinutes: cache.head().utcOffsetMinutes,
      isUndone: (id) => undone.has(id),
      list,
      listedSoFar: <Name extends ListName>(name: Name) =>
        listed
          .filter((entry) => entry.isApplied && entry.name === name)
          .map(({ row }) => row as ListedRow<Name>),
    });
  }

  /** Notes how the item stands, and answers whether it is applied. */
  function judge(item: OutboxItem): boolean {
    const isRefused = item.refused || held.blockerOf(item) !== undefined;
    const key = recordChangedBy(item);
    if (isRefused) held.hold(item);
    if (key) states.set(key, isRefused ? 'refused' : 'unsent');
    if (isRefused && !isPaid(item)) return false;
    undone.add(recordUndoneBy(item));
    if (isPhoto(item)) photos.set(photoOwnerOf(item), item.id);
    return true;
  }

  function add(items: readonly OutboxItem[]): { mayChangeCosts: boolean } {
    let mayChangeCosts = false;
    // All are judged first, since an effect asks whether a later item undoes it.
    for (const [item, isApplied] of items.map((each) => [each, judge(each)] as const)) {
      if (isPhoto(item)) continue;
      const target = isApplied ? draft : createDraft(draft);
      const putsBefore = draft.putCount('products');
      unlessRefused(() => work(target, item, (name, row) => listed.push({ name, row, isApplied })));
      mayChangeCosts ||= !isPaid(item) && draft.putCount('products') > putsBefore;
      if (!isApplied) continue;
      for (const key of new Set([recordChangedBy(item), ...recordsReferredToBy(item)])) {
        if (!itemsByRecord.get(key)?.push(item)) itemsByRecord.set(key, [item]);
      }
    }
    return { mayChangeCosts };
  }

  return {
    draft,
    listed,
    states,
    undone,
    photos,
    itemsOn: (key) => itemsByRecord.get(key) ?? [],
    add,
    tryOn: (scratch, item) => work(scratch, item, () => undefined),
  };
}
