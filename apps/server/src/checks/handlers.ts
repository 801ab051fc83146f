import type { Handlers, Item, Push } from '../changes/push-context';
import { insertOrReplace } from '../db/upsert';

const writeMarks = insertOrReplace('checkMarks', ['checkId'], ['mark', 'memberId', 'markedAt']);

function markChecks(
  { db, business, member }: Push,
  { payload, createdAt }: Item<'check.mark'>,
): Promise<void> {
  const mark = { mark: payload.mark, memberId: member.id, markedAt: createdAt };
  return writeMarks(
    db,
    [...new Set(payload.ids)].map((checkId) => ({ businessId: business.id, checkId, ...mark })),
  );
}

export const checkHandlers = { 'check.mark': { applyOne: markChecks } } satisfies Handlers;
