import { insertOrReplace } from '../db/upsert';
import { prepared } from '../db/prepared';
import type { Item, Push } from '../changes/push-context';

const findCategory = prepared((db, p: { businessId: string; id: string }) =>
  db
    .selectFrom('categories')
    .select(['sortOrder', 'archived'])
    .where('businessId', '=', p.businessId)
    .where('id', '=', p.id),
);

const writeCategories = insertOrReplace(
  'categories',
  ['id'],
  ['name', 'sortOrder', 'archived', 'changeSeq'],
);

export async function categoryExists({ db, business }: Push, id: string): Promise<boolean> {
  return (await findCategory(db, { businessId: business.id, id })).length > 0;
}

export async function saveCategory(push: Push, { payload }: Item<'category.save'>): Promise<void> {
  const { db, business, changeSeq } = push;
  const key = { businessId: business.id, id: payload.id };
  const [current] = await findCategory(db, key);
  const sortOrder = payload.sortOrder ?? current?.sortOrder ?? 0;
  const archived = (payload.archived ?? current?.archived) ? 1 : 0;
  await writeCategories(db, [{ ...key, name: payload.name, sortOrder, archived, changeSeq }]);
}
