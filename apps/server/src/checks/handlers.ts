import type { Handlers, Item, Push } from '../changes/push-context';
import { preparedIn } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';

const writeMarks = insertOrReplace('checkMarks', ['checkId'], ['mark', 'memberId', 'markedAt']);

const deleteMarks = preparedIn((db, ids: string[], p: { businessId: string }) =>
  db.deleteFrom('checkMarks').where('businessId', '=', p.businessId).where('checkId', 'in', ids),
);

async function markChecks(
  { db, business, member }: Push,
  { payload: { ids, mark }, createdAt }: Item<'check.mark'>,
): Promise<void> {
  const businessId = business.id;
  if (mark === null) return void (await deleteMarks(db, ids, { businessId }));
  const marked = { businessId, mark, memberId: member.id, markedAt: createdAt };
  await writeMarks(
    db,
    [...new Set(ids)].map((checkId) => ({ ...marked, checkId })),
  );
}

export const checkHandlers = { 'check.mark': { applyOne: markChecks } } satisfies Handlers;
