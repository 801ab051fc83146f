import type { Item, Push } from '../changes/push-context';
import { findsById } from '../db/find-by-id';
import { insertOrReplace } from '../db/upsert';

export const findCategories = findsById('categories');

const writeCategories = insertOrReplace(
  'categories',
  ['id'],
  ['name', 'sortOrder', 'archived', 'changeSeq'],
);

export async function saveCategory(push: Push, { payload }: Item<'category.save'>): Promise<void> {
  const { db, business, changeSeq } = push;
  const key = { businessId: business.id, id: payload.id };
  const [current] = await findCategories(db, business.id, [payload.id]);
  const sortOrder = payload.sortOrder ?? current?.sortOrder ?? 0;
  const archived = (payload.archived ?? current?.archived) ? 1 : 0;
  await writeCategories(db, [{ ...key, name: payload.name, sortOrder, archived, changeSeq }]);
}
