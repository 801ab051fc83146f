import {
  checkRecipes,
  fromMicros,
  NO_MONEY,
  productFields,
  RuleError,
  savedProductFields,
  type ProductFields,
} from '@cashier/core';
import { END_OF_TIME } from '../books/counters';
import { workLedgers, type LedgerPass } from '../books/ledger-pass';
import { findLevels, writeLevels } from '../stock/move-store';
import type { StockLevelRow } from '../stock/tables';
import type { Item, Push } from '../changes/push-context';
import { categoryExists } from './save-category';
import { checkProductsExist, itemToSave, storeItem } from './item-store';
import { replaceRecipeUses, withDependents } from './recipe-uses';

const FIELD_NAMES = productFields.keyof().options;

function emptyLevel({ business, changeSeq }: Push, id: string): StockLevelRow {
  const stock = { qty: 0, avgCost: NO_MONEY, hasReceived: 0, lastMoveAt: null } as const;
  return { businessId: business.id, id, ...stock, shownCost: NO_MONEY, changeSeq };
}

async function storeRecipe(pass: LedgerPass, id: string, fields: ProductFields): Promise<void> {
  const { catalog, push } = pass;
  const ingredientIds = fields.recipe.map(({ ingredientId }) => ingredientId);
  await checkProductsExist(pass, ingredientIds, (index) => `recipe.${index}.ingredientId`);
  await replaceRecipeUses(push.db, push.business.id, id, fields.recipe);

  const affected = await withDependents(push.db, push.business.id, [id]);
  await catalog.load(affected);
  checkRecipes(affected, (productId) => {
    const name = catalog.nameOf(productId) ?? '';
    return { name, recipe: catalog.productAt(productId).recipe };
  });
}

export async function saveProduct(push: Push, item: Item<'product.save'>): Promise<void> {
  const { db, business } = push;
  const { id, ...patch } = item.payload;
  const row = await itemToSave(push, 'product', id);
  const [level] = row ? await findLevels(db, [id], { businessId: business.id }) : [];
  const current = row &&
    level && {
      ...(JSON.parse(row.fields) as ProductFields),
      stockQty: fromMicros(level.qty),
      hasMoves: level.lastMoveAt !== null,
    };
  const saved = savedProductFields(current, patch);
  const fields = Object.fromEntries(
    FIELD_NAMES.map((name) => [name, saved[name]]),
  ) as ProductFields;
  if (patch.categoryId && !(await categoryExists(push, patch.categoryId))) {
    throw new RuleError('unknown_category', 'categoryId');
  }

  await workLedgers(push, END_OF_TIME, async (pass) => {
    const at = await storeItem(pass, { id, kind: 'product', at: item.createdAt, fields }, row);
    if (!level) await writeLevels(db, [emptyLevel(push, id)]);
    for (const [choice, { productIds }] of (patch.choices ?? []).entries()) {
      await checkProductsExist(
        pass,
        productIds,
        (index) => `choices.${choice}.productIds.${index}`,
      );
    }
    if (patch.recipe) await storeRecipe(pass, id, fields);
    await pass.catalog.load([id]);
    pass.edited.add(id);
    if (current?.trackStock && current.hasMoves && !fields.trackStock) {
      await pass.countToZero(id, at);
    }
  });
}
