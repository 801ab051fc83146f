import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { RuleError, type RowChanges } from '@cashier/core';
import { findMember, toMember } from '../business/records';
import { saveCategory } from '../catalog/save-category';
import { saveProducts } from '../catalog/save-product';
import { beginChange } from '../changes/change-counter';
import type { Push } from '../changes/push-context';
import { wholeOrNot } from '../changes/whole-or-not';
import { overStandIns } from '../changes/yielding';
import type { Database, Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { recordStock } from '../stock/record-stock';
import { nextSlice } from './stage';

const countStock = recordStock('stock.adjust');

async function applyRows(push: Push, rows: readonly RowChanges[], reason: string): Promise<void> {
  const itemOf = <Payload>(payload: Payload) => ({
    id: randomUUID(),
    createdAt: push.now,
    payload,
  });
  for (const { category } of rows) if (category) await saveCategory(push, itemOf(category));
  const saves = rows.flatMap(({ product }) => (product ? [itemOf(product)] : []));
  await saveProducts(push, await overStandIns(push, 'product.save', saves));
  const counts = rows.flatMap(({ openingStock }) =>
    openingStock ? [itemOf({ id: randomUUID(), reason, ...openingStock })] : [],
  );
  if (counts.length > 0) await countStock(push, counts);
}

/** Each row was checked, so only an edit made since can refuse one. That edit then stands. */
async function applyWhatFits(
  push: Push,
  rows: readonly RowChanges[],
  reason: string,
): Promise<void> {
  const failure = await wholeOrNot(push.db, () => applyRows(push, rows, reason));
  if (!failure) return;
  if (!(failure.error instanceof RuleError)) throw failure.error;
  for (const { category, ...row } of rows) {
    if (category) await applyRows(push, [{ category }], reason);
    if (rows.length > 1) await applyWhatFits(push, [row], reason);
  }
}

/** Answers whether there was one. It and its removal are one transaction. */
async function applySlice(db: Db, businessId: string, now: number): Promise<boolean> {
  const change = await beginChange(db, businessId);
  const slice = await nextSlice(db, businessId);
  const member = slice && (await findMember(db, businessId, slice.memberId));
  if (!slice || !member) {
    await db
      .deleteFrom('imports')
      .where('businessId', '=', businessId)
      .where('sliceCount', 'is not', null)
      .execute();
    return false;
  }
  const push = { db, member: toMember(member), now, ...change };
  await applyWhatFits(push, JSON.parse(slice.changes) as RowChanges[], slice.reason);
  await db
    .deleteFrom('importSlices')
    .where('businessId', '=', businessId)
    .where('position', '=', slice.position)
    .execute();
  return true;
}

export async function boundImports(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('imports')
    .select('businessId')
    .where('sliceCount', 'is not', null)
    .execute();
  return rows.map(({ businessId }) => businessId);
}

/** Applies what is left of a business's bound import. After `signal`, the next start goes on. */
export async function finishImport(
  { database, clock }: { database: Database; clock: () => number },
  businessId: string,
  signal: AbortSignal,
): Promise<void> {
  if (!(await boundImports(database.db)).includes(businessId)) return;
  while (await database.write((db) => applySlice(db, businessId, clock()), true)) {
    await setImmediate();
    if (signal.aborted) throw new Refusal('storage_unavailable');
  }
}
