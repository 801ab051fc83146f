import {
  checkRecipes,
  COST_FIELDS,
  EMPTY_STOCK,
  fromMicros,
  NO_MONEY,
  productFields,
  RuleError,
  savedProductFields,
  type CostMakeup,
  type Moment,
  type Payload,
  type ProductFields,
} from '@cashier/core';
import type { Item, Push } from '../changes/push-context';
import { LAST_MOMENT } from '../ledger/moments';
import type { LedgerPass } from '../ledger/pass';
import { workLedgers } from '../ledger/work-ledgers';
import { findLastCount } from '../stock/move-store';
import { stateColumns } from '../stock/stock-state';
import type { StockLevelRow } from '../stock/tables';
import { followRevision, followTracking } from './follow-revision';
import { ItemEdits } from './item-edits';
import { checkProductsExist, storeItem } from './item-store';
import { findCategories } from './save-category';

type Patch = Payload<'product.save'>;

/** What the saves of one run share. */
interface Run {
  pass: LedgerPass;
  edits: ItemEdits;
  memberId: string;
  /** Of those that the saves name, the ones that exist. */
  categoryIds: ReadonlySet<string>;
}

const FIELD_NAMES = productFields.keyof().options;

function emptyLevel({ businessId, change: { changeSeq } }: LedgerPass, id: string): StockLevelRow {
  const stock = { ...stateColumns(EMPTY_STOCK), lastMoveAt: null };
  return { businessId, id, ...stock, shownCost: NO_MONEY, changeSeq };
}

/** The fields that hold from `costsFrom`. Tracking does only if no stock was ever entered. */
async function correctedFields(
  pass: LedgerPass,
  patch: Patch,
  saved: ProductFields,
): Promise<Partial<CostMakeup>> {
  const { businessId, catalog } = pass;
  const productId = patch.id;
  const counts = await findLastCount(await pass.flushed(), { businessId, productId });
  const wasStocked = pass.ledgerOf(productId).level.hasReceived === 1 || counts.length > 0;
  const setsTracking =
    patch.trackStock !== undefined || saved.trackStock !== catalog.productAt(productId).trackStock;
  const carried = COST_FIELDS.filter((name) =>
    name === 'trackStock' ? setsTracking && !wasStocked : patch[name] !== undefined,
  );
  return Object.fromEntries(carried.map((name) => [name, saved[name]]));
}

/** No version of the catalogue from that moment on may have a loop, or too deep a nest. */
async function checkRecipesFrom(pass: LedgerPass, id: string, from: Moment): Promise<void> {
  const { catalog } = pass;
  const users = await pass.dependents.of([id]);
  await catalog.load(users);
  const roots = users.filter((each) => catalog.has(each, 'product'));
  const edits = [...catalog.items.keys()].flatMap((each) => catalog.versionsAfter(each, from));
  for (const at of [from, ...edits]) {
    checkRecipes(roots, (productId) => {
      const name = catalog.nameOf(productId) ?? '';
      return { name, recipe: catalog.productAt(productId, at).recipe };
    });
  }
}

async function checkReferences({ pass, categoryIds }: Run, patch: Patch): Promise<void> {
  if (patch.categoryId && !categoryIds.has(patch.categoryId)) {
    throw new RuleError('unknown_category', 'categoryId');
  }
  for (const [choice, { productIds }] of (patch.choices ?? []).entries()) {
    await checkProductsExist(pass, productIds, (index) => `choices.${choice}.productIds.${index}`);
  }
  const ingredientIds = (patch.recipe ?? []).map(({ ingredientId }) => ingredientId);
  await checkProductsExist(pass, ingredientIds, (index) => `recipe.${index}.ingredientId`);
}

async function saveProduct(run: Run, item: Item<'product.save'>): Promise<void> {
  const { pass, edits, memberId } = run;
  const { payload: patch, createdAt: at } = item;
  const { id, costsFrom } = patch;
  const row = edits.current('product', id);
  const level = row ? pass.ledgerOf(id).level : emptyLevel(pass, id);
  const current = row && {
    ...(JSON.parse(row.fields) as ProductFields),
    stockQty: fromMicros(level.qtyAfter),
    hasMoves: level.lastMoveAt !== null,
  };
  const saved = savedProductFields(current, patch);
  const fields = Object.fromEntries(
    FIELD_NAMES.map((name) => [name, saved[name]]),
  ) as ProductFields;
  const corrected = row && costsFrom ? await correctedFields(pass, patch, fields) : undefined;
  const correction = costsFrom && corrected ? { from: costsFrom, fields: corrected } : undefined;

  const edit = { id, kind: 'product', at, fields, correction, level } as const;
  const revision = await storeItem(pass, edits, edit);
  await checkReferences(run, patch);
  if (patch.recipe?.length) await checkRecipesFrom(pass, id, revision?.from ?? LAST_MOMENT);
  pass.touched.add(id);
  if (!row || revision) pass.recosted.add(id);
  if (!revision) return;
  await followRevision(pass, id, revision);
  if (corrected?.trackStock !== undefined || current?.trackStock !== fields.trackStock) {
    await followTracking(pass, id, revision, { memberId, enteredAt: at });
  }
}

export async function saveProductsIn(
  pass: LedgerPass,
  { member }: Push,
  items: readonly Item<'product.save'>[],
): Promise<void> {
  const ids = items.map(({ payload }) => payload.id);
  const named = new Set(items.flatMap(({ payload }) => payload.categoryId ?? []));
  const categories = await findCategories(pass.db, pass.businessId, [...named]);
  const categoryIds = new Set(categories.map(({ id }) => id));
  await ItemEdits.of(pass, ids, async (edits) => {
    const run = { pass, edits, memberId: member.id, categoryIds };
    for (const item of items) await saveProduct(run, item);
  });
}

export function saveProducts(push: Push, items: Item<'product.save'>[]): Promise<void> {
  return workLedgers(push, (pass) => saveProductsIn(pass, push, items));
}
