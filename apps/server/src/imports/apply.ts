import { RuleError, type RowChanges } from '@cashier/core';
import { v7 as orderedId } from 'uuid';
import { DAWN_OF_TIME, loadCounters } from '../books/counters';
import { sliceOf } from '../books/rework';
import { findMember, toMember } from '../business/records';
import { saveCategory } from '../catalog/save-category';
import { saveProductsIn } from '../catalog/save-product';
import { beginChange } from '../changes/change-counter';
import type { Push } from '../changes/push-context';
import { wholeOrNot } from '../changes/whole-or-not';
import { overStandIns } from '../changes/yielding';
import type { Database, Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { LedgerPass } from '../ledger/pass';
import { closePass } from '../ledger/work-ledgers';
import { recordStockIn } from '../stock/record-stock';
import { dropSlice, nextSlice } from './stage';

async function applyRows(push: Push, rows: readonly RowChanges[], reason: string): Promise<void> {
  const itemOf = <Payload>(payload: Payload, id: string) => ({ id, createdAt: push.now, payload });
  for (const { category } of rows) {
    if (category) await saveCategory(push, itemOf(category, category.id));
  }
  const listed = rows.flatMap(({ product }) => (product ? [itemOf(product, product.id)] : []));
  const saves = await overStandIns(push, 'product.save', listed);
  const counts = rows.flatMap(({ openingStock }) => {
    if (!openingStock) return [];
    const id = orderedId();
    return [itemOf({ id, reason, ...openingStock }, id)];
  });
  const pass = new LedgerPass(push, await loadCounters(push.db, push.business.id), DAWN_OF_TIME);
  await saveProductsIn(pass, push, saves);
  await recordStockIn(pass, push, 'stock.adjust', counts);
  // Earlier sales that a first cost reaches are left to the worker, which gives way to tills.
  await closePass(pass);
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

async function endImport(db: Db, businessId: string): Promise<void> {
  await db
    .deleteFrom('imports')
    .where('businessId', '=', businessId)
    .where('sliceCount', 'is not', null)
    .execute();
}

/** Applies slices and removes them, for as long as `hasTime` allows. Answers whether any may be left. */
async function applySome(
  db: Db,
  businessId: string,
  now: number,
  hasTime: () => Promise<boolean>,
): Promise<boolean> {
  const change = await beginChange(db, businessId);
  while (await hasTime()) {
    const [slice] = await nextSlice(db, { businessId });
    const member = slice && (await findMember(db, businessId, slice.memberId));
    if (!slice || !member) {
      await endImport(db, businessId);
      return false;
    }
    const push = { db, member: toMember(member), now, ...change };
    await applyWhatFits(push, JSON.parse(slice.changes) as RowChanges[], slice.reason);
    await dropSlice(db, { businessId, position: slice.position });
  }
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
  const work = (db: Db) => applySome(db, businessId, clock(), sliceOf(database));
  while (await database.writeWithOthers(work, true)) {
    await database.pause();
    if (signal.aborted) throw new Refusal('storage_unavailable');
  }
}
