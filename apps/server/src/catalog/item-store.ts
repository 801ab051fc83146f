import {
  correctedVersions,
  isSameMakeup,
  makeupOf,
  RuleError,
  SINCE_THE_START,
  type ItemMakeup,
  type Moment,
  type Version,
} from '@cashier/core';
import { DAWN_OF_TIME } from '../books/counters';
import { preparedIn } from '../db/prepared';
import { FIRST_MOMENT } from '../ledger/moments';
import type { LedgerPass } from '../ledger/pass';
import type { StockLevelRow } from '../stock/tables';
import type { ItemEdits } from './item-edits';
import type { ItemType } from './tables';
import { partsOf } from './timeline';

const setSold = preparedIn((db, ids: string[], p: { businessId: string; changeSeq: number }) =>
  db
    .updateTable('items')
    .set({ wasSold: 1, changeSeq: p.changeSeq })
    .where('businessId', '=', p.businessId)
    .where('id', 'in', ids),
);

export interface Edit {
  id: string;
  kind: ItemType;
  at: number;
  fields: ItemMakeup & { name: string };
  /** With `costsFrom`: that time, and the fields that hold from it. */
  correction?: { from: string; fields: Partial<ItemMakeup> };
  /** For a new product. */
  level?: StockLevelRow;
}

/** An item's versions before a save, and the moment from which the new ones differ. */
export interface Revision {
  before: Version[];
  from: Moment;
}

function revise(pass: LedgerPass, before: Version[], edit: Edit, updatedAt: number) {
  let versions = before;
  let from: Moment | undefined;
  if (edit.correction) {
    const time = Math.min(Date.parse(edit.correction.from), updatedAt);
    const createdAt = time <= Date.parse(SINCE_THE_START) ? DAWN_OF_TIME : time;
    // A negative arrival stands before the records of that time, and before earlier corrections.
    const moment = { createdAt, arrival: -pass.newMoment(time).arrival };
    const corrected = correctedVersions(before, moment, edit.correction.fields);
    if (JSON.stringify(corrected) !== JSON.stringify(before))
      [versions, from] = [corrected, moment];
  }
  const makeup = makeupOf(edit.fields);
  if (!isSameMakeup(makeup, versions.at(-1)?.makeup ?? makeup)) {
    const moment = pass.newMoment(updatedAt);
    versions = [...versions, { ...moment, makeup }];
    from ??= moment;
  }
  return { versions, from };
}

/**
 * Stores an edit, and answers how it changed the versions of an existing item, if at all.
 * Edits never overtake one another, so the catalogue at any time is one that really existed.
 */
export async function storeItem(
  pass: LedgerPass,
  edits: ItemEdits,
  edit: Edit,
): Promise<Revision | undefined> {
  const { id, kind, fields } = edit;
  const { businessId, catalog, counters } = pass;
  const updatedAt = Math.max(edit.at, counters.lastEditAt);
  counters.lastEditAt = updatedAt;

  const loaded = catalog.items.get(id);
  const before = loaded?.versions ?? [{ ...FIRST_MOMENT, makeup: makeupOf(fields) }];
  const { versions, from } = loaded
    ? revise(pass, before, edit, updatedAt)
    : { versions: before, from: undefined };
  const isRevised = !loaded || from !== undefined;
  if (isRevised) await pass.dependents.add(id, partsOf(fields));
  const costedFrom = versions.at(-1)?.createdAt ?? DAWN_OF_TIME;
  const saved = { name: fields.name, fields: JSON.stringify(fields), costedFrom, updatedAt };
  const { changeSeq } = pass.change;
  const row = { businessId, id, kind, ...saved, wasSold: 0, changeSeq } as const;
  edits.put(row, isRevised ? versions : undefined);
  catalog.items.set(id, {
    kind,
    wasSold: false,
    level: edit.level,
    ...loaded,
    name: fields.name,
    versions,
  });
  return from && { before, from };
}

/** Notes the first use of these loaded items, after which a form asks since when a new cost holds. */
export async function noteSold(pass: LedgerPass, itemIds: Iterable<string>): Promise<void> {
  const firstSold: string[] = [];
  for (const id of itemIds) {
    const item = pass.catalog.items.get(id);
    if (!item || item.wasSold) continue;
    item.wasSold = true;
    firstSold.push(id);
    if (item.kind === 'product') pass.touched.add(id);
  }
  if (firstSold.length === 0) return;
  await setSold(pass.db, firstSold, {
    businessId: pass.businessId,
    changeSeq: pass.change.changeSeq,
  });
}

/** Refuses the first of these lines that names no product of the business. */
export async function checkProductsExist(
  { catalog }: LedgerPass,
  productIds: readonly string[],
  fieldAt: (index: number) => string,
): Promise<void> {
  await catalog.load(productIds);
  const unknown = productIds.findIndex((id) => !catalog.has(id, 'product'));
  if (unknown >= 0) throw new RuleError('unknown_product', fieldAt(unknown));
}
