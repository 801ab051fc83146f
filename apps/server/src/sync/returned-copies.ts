import { milliseconds } from 'date-fns';
import type { Push } from '../changes/push-context';
import type { ChangeTables } from '../changes/tables';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';
import { insertOrReplace } from '../db/upsert';
import { acceptedAmong } from './accepted-items';
import type { KeptCopy } from './seals';

/** Long enough for a device that was away to bring what these wait for. */
const KEPT_MS = milliseconds({ days: 30 });

type Returned = ChangeTables['returnedCopies'];

const writeReturned = insertOrReplace('returnedCopies', ['id'], ['changeSeq', 'waitsFor']);

const selectWaiting = prepared((db, { businessId }: { businessId: string }) =>
  db
    .selectFrom('returnedCopies')
    .select(['id', 'waitsFor'])
    .where('businessId', '=', businessId)
    .where('waitsFor', 'is not', null),
);

const selectBy = (column: 'id' | 'key') =>
  preparedIn((db, values: string[], { businessId }: { businessId: string }) =>
    db
      .selectFrom('returnedCopies')
      .selectAll()
      .where('businessId', '=', businessId)
      .where(column, 'in', values),
  );
export const findReturned = selectBy('id');
const selectByKey = selectBy('key');

export function noteReturned(
  { db, business, changeSeq, now }: Push,
  copy: KeptCopy,
  waitsFor: readonly string[] | null,
): Promise<void> {
  const row = { ...copy, businessId: business.id, changeSeq, expiresAt: now + KEPT_MS };
  return writeReturned(db, [{ ...row, waitsFor: waitsFor && JSON.stringify(waitsFor) }]);
}

/** The returned copies that could not be applied for want of one of these records. */
export async function waitingFor(
  db: Db,
  businessId: string,
  keys: ReadonlySet<string>,
): Promise<Returned[]> {
  const ids = (await selectWaiting(db, { businessId }))
    .filter(({ waitsFor }) => (JSON.parse(waitsFor ?? '') as string[]).some((key) => keys.has(key)))
    .map(({ id }) => id);
  return findReturned(db, ids, { businessId });
}

export async function waitingAfter(db: Db, businessId: string, order: number): Promise<Returned[]> {
  const ids = (await selectWaiting(db, { businessId })).map(({ id }) => id);
  return (await findReturned(db, ids, { businessId })).filter((copy) => copy.order > order);
}

export async function appliedTo(db: Db, businessId: string, key: string): Promise<Returned[]> {
  const rows = await selectByKey(db, [key], { businessId });
  return rows.filter(({ waitsFor }) => waitsFor === null);
}

/** Those of these items that the server has neither applied nor been handed back. */
export async function lostAmong(db: Db, businessId: string, ids: string[]): Promise<string[]> {
  const accepted = new Set((await acceptedAmong(db, businessId, ids)).map(({ id }) => id));
  const missing = ids.filter((id) => !accepted.has(id));
  const returned = new Set((await findReturned(db, missing, { businessId })).map(({ id }) => id));
  return missing.filter((id) => !returned.has(id));
}
