import type { Db } from '../db/database';
import { bulkInsert, preparedIn } from '../db/prepared';

const selectAccepted = preparedIn((db, ids: string[], { businessId }: { businessId: string }) =>
  db
    .selectFrom('acceptedItems')
    .select('id')
    .where('businessId', '=', businessId)
    .where('id', 'in', ids),
);

export const insertAccepted = bulkInsert('acceptedItems');

export async function acceptedAmong(
  db: Db,
  businessId: string,
  ids: readonly string[],
): Promise<string[]> {
  return (await selectAccepted(db, ids, { businessId })).map(({ id }) => id);
}
