import type { RecipeLine } from '@cashier/core';
import type { Db } from '../db/database';
import { bulkInsert, prepared, preparedIn } from '../db/prepared';

const findUses = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('recipeUses')
    .select('productId')
    .where('businessId', '=', p.businessId)
    .where('ingredientId', 'in', ids),
);

const deleteUses = prepared((db, p: { businessId: string; productId: string }) =>
  db
    .deleteFrom('recipeUses')
    .where('businessId', '=', p.businessId)
    .where('productId', '=', p.productId),
);

const insertUses = bulkInsert('recipeUses');

export async function replaceRecipeUses(
  db: Db,
  businessId: string,
  productId: string,
  recipe: readonly RecipeLine[],
): Promise<void> {
  await deleteUses(db, { businessId, productId });
  await insertUses(
    db,
    recipe.map(({ ingredientId }) => ({ businessId, ingredientId, productId })),
  );
}

/** These products, then every product whose recipe reaches one of them. */
export async function withDependents(
  db: Db,
  businessId: string,
  productIds: readonly string[],
): Promise<string[]> {
  const reached = new Set(productIds);
  let newest = [...reached];
  while (newest.length > 0) {
    const uses = await findUses(db, newest, { businessId });
    newest = [...new Set(uses.map(({ productId }) => productId))].filter((id) => !reached.has(id));
    for (const id of newest) reached.add(id);
  }
  return [...reached];
}
