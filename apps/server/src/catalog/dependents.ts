import { groupBy } from '@cashier/core';
import type { Db } from '../db/database';
import { bulkInsert, preparedIn } from '../db/prepared';

const findUses = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db
    .selectFrom('recipeUses')
    .select(['ingredientId', 'productId'])
    .where('businessId', '=', p.businessId)
    .where('ingredientId', 'in', ids),
);

const insertUses = bulkInsert('recipeUses', (insert) =>
  insert.onConflict((conflict) => conflict.doNothing()),
);

/** Which recipes and bundles hold, or ever held, a product. */
export class Dependents {
  private readonly usersOf = new Map<string, string[]>();

  constructor(
    private readonly db: Db,
    private readonly businessId: string,
  ) {}

  async add(productId: string, partIds: readonly string[]): Promise<void> {
    const { db, businessId } = this;
    for (const id of partIds) this.usersOf.delete(id);
    await insertUses(
      db,
      partIds.map((ingredientId) => ({ businessId, ingredientId, productId })),
    );
  }

  /** These items, then every item that is made from one of them at any depth. */
  async of(itemIds: readonly string[]): Promise<string[]> {
    const reached = new Set(itemIds);
    for (let newest = [...reached]; newest.length > 0;) {
      await this.load(newest.filter((id) => !this.usersOf.has(id)));
      const users = new Set(newest.flatMap((id) => this.usersOf.get(id) ?? []));
      newest = [...users].filter((id) => !reached.has(id));
      for (const id of newest) reached.add(id);
    }
    return [...reached];
  }

  private async load(ids: string[]): Promise<void> {
    const uses = groupBy(
      await findUses(this.db, ids, { businessId: this.businessId }),
      'ingredientId',
    );
    for (const id of ids) this.usersOf.set(id, uses.get(id)?.map((use) => use.productId) ?? []);
  }
}
