import { randomUUID } from 'node:crypto';
import {
  compareMoments,
  productKind,
  type CostMakeup,
  type Moment,
  type Version,
} from '@cashier/core';
import { FIRST_MOMENT, justBefore, momentOf } from '../ledger/moments';
import type { LedgerPass } from '../ledger/pass';
import { findBatches } from '../stock/move-store';
import { deleteRecordAt, insertRecords, NOT_CANCELLED } from '../stock/record-store';
import type { Revision } from './item-store';
import { endsOfTracking, mayBeFree } from './timeline';

const isMadeAhead = (makeup: CostMakeup): boolean => productKind(makeup) === 'made_ahead';

/** A batch from before its product's recipe was written down is made by a later version. */
async function markEarlyBatches(pass: LedgerPass, productId: string): Promise<void> {
  const { db, businessId, catalog } = pass;
  const versions = catalog.versionsOf(productId);
  // A bundle has no versions here.
  if (versions.every(({ makeup }) => isMadeAhead(makeup))) return;
  if (pass.ledgerOf(productId).level.lastMoveAt === null) return;
  for (const batch of await findBatches(db, { businessId, productId })) {
    if (!isMadeAhead(catalog.productAt(productId, batch))) await pass.marks.add(batch);
  }
}

/** Marks every record whose cost, or what it takes, may differ by an item's new versions. */
export async function followRevision(
  pass: LedgerPass,
  id: string,
  { from }: Revision,
): Promise<void> {
  const affected = await pass.dependents.of([id]);
  await pass.catalog.load(affected);
  await pass.flushed();
  for (const itemId of affected) {
    await pass.marks.follow('item', itemId, from);
    await markEarlyBatches(pass, itemId);
  }
  if (pass.catalog.has(id, 'product') && mayBeFree(pass.catalog.productAt(id, justBefore(from)))) {
    await pass.followStarts(affected, FIRST_MOMENT);
  }
}

const notAmong = (others: readonly Moment[]) => (moment: Moment) =>
  !others.some((other) => compareMoments(moment, other) === 0);

/** Keeps a count to zero wherever the product's tracking is turned off, and nowhere else. */
export async function followTracking(
  pass: LedgerPass,
  productId: string,
  { before }: Revision,
  entered: { memberId: string; enteredAt: number },
): Promise<void> {
  const { db, businessId, catalog, marks } = pass;
  const was = endsOfTracking(before as Version<CostMakeup>[]).map(momentOf);
  const is = catalog.endsOfTracking(productId).map(momentOf);
  for (const end of was.filter(notAmong(is))) {
    await deleteRecordAt(db, { businessId, ...end });
    await marks.add(end);
  }
  for (const end of is.filter(notAmong(was))) {
    const [id, payload] = [randomUUID(), JSON.stringify({ productId })];
    const close = { businessId, ...end, id, kind: 'close', ...entered, payload } as const;
    await insertRecords(db, [{ ...close, ...NOT_CANCELLED, changeSeq: pass.change.changeSeq }]);
    await marks.add(end);
  }
  // What moved while it was untracked leaves stock only if tracking is turned on again.
  const untracked = catalog.versionsOf(productId).find(({ makeup }) => !makeup.trackStock);
  if (untracked) await marks.follow('moves', productId, untracked);
}
