import type { Push } from '../changes/push-context';
import type { ChangeTables } from '../changes/tables';
import type { Db } from '../db/database';
import { bulkInsert, preparedIn } from '../db/prepared';

const selectAccepted = preparedIn((db, ids: string[], { businessId }: { businessId: string }) =>
  db
    .selectFrom('acceptedItems')
    .select(['id', 'changeSeq'])
    .where('businessId', '=', businessId)
    .where('id', 'in', ids),
);

const insertAccepted = bulkInsert('acceptedItems');

export type AcceptedItem = Omit<ChangeTables['acceptedItems'], 'businessId'>;

export function noteAccepted(
  { db, business, changeSeq }: Push,
  items: readonly { id: string }[],
): Promise<void> {
  return insertAccepted(
    db,
    items.map(({ id }) => ({ businessId: business.id, id, changeSeq })),
  );
}

export function acceptedAmong(
  db: Db,
  businessId: string,
  ids: readonly string[],
): Promise<AcceptedItem[]> {
  return selectAccepted(db, ids, { businessId });
}
