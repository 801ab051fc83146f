import { RECENT_DAYS, type SealedCopy } from '@cashier/core';
import { milliseconds } from 'date-fns';
import type { Push } from '../changes/push-context';
import type { Db } from '../db/database';
import { bulkInsert, preparedIn } from '../db/prepared';
import type { AcceptedItem } from './accepted-items';
import { findReturned } from './returned-copies';
import type { KeptCopy } from './seals';

const KEPT_MS = milliseconds({ days: RECENT_DAYS });

const insertCopies = bulkInsert('recentCopies');

const selectCopies = preparedIn((db, changes: number[], { businessId }: { businessId: string }) =>
  db
    .selectFrom('recentCopies')
    .select('copies')
    .where('businessId', '=', businessId)
    .where('changeSeq', 'in', changes),
);

const unpack = (rows: { copies: string }[]): KeptCopy[] =>
  rows.flatMap(({ copies }) => JSON.parse(copies) as KeptCopy[]);

export async function keepCopies(
  { db, business, changeSeq, now }: Push,
  kept: readonly KeptCopy[],
): Promise<void> {
  if (kept.length === 0) return;
  const row = { businessId: business.id, changeSeq };
  await insertCopies(db, [{ ...row, expiresAt: now + KEPT_MS, copies: JSON.stringify(kept) }]);
}

/** The seals that the server still has of these items, whether they were pushed or returned. */
export async function copiesOf(
  db: Db,
  businessId: string,
  items: readonly AcceptedItem[],
): Promise<SealedCopy[]> {
  const wanted = new Set(items.map(({ id }) => id));
  const changes = new Set(items.flatMap(({ changeSeq }) => changeSeq ?? []));
  const pushed = unpack(await selectCopies(db, [...changes], { businessId }));
  const returned = await findReturned(db, [...wanted], { businessId });
  return [...pushed, ...returned]
    .filter(({ id }) => wanted.has(id))
    .map(({ id, seal }) => ({ id, seal }));
}

export async function recentCopiesOf(db: Db, businessId: string): Promise<KeptCopy[]> {
  const rows = await db
    .selectFrom('recentCopies')
    .select('copies')
    .where('businessId', '=', businessId)
    .execute();
  return unpack(rows);
}
