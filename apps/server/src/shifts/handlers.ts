import { can, isOwnFirstCount, RuleError, withCount } from '@cashier/core';
import { nextArrival, repost } from '../books/change-books';
import { postShift } from '../books/post-rows';
import type { Handlers, Item, Push } from '../changes/push-context';
import { toIso } from '../db/values';
import { Refusal } from '../http/refusal';
import { findShifts, loadExpected, toShift, writeShifts } from './shift-store';
import type { ShiftRow } from './tables';

/** Also where shifts are off: a device that is offline may not have heard of that. */
async function openShift(push: Push, { payload, createdAt }: Item<'shift.open'>): Promise<void> {
  const { db, business, member, changeSeq } = push;
  const { id, float, deviceId = null } = payload;
  if ((await findShifts(db, business.id, [id])).length > 0) return;
  const opened = { businessId: business.id, id, float, deviceId, memberId: member.id, createdAt };
  const unclosed = { counts: '[]', closedAt: null, closeArrival: 0, counted: null };
  const [arrival, expected] = [await nextArrival(push), await loadExpected(db, opened)];
  await writeShifts(db, [
    { ...opened, ...unclosed, firstFloat: float, arrival, expected, changeSeq },
  ]);
}

async function requireShift({ db, business }: Push, id: string): Promise<ShiftRow> {
  const [row] = await findShifts(db, business.id, [id]);
  if (!row) throw new RuleError('unknown_shift', 'id');
  return row;
}

async function changeShift(push: Push, row: ShiftRow, fields: Partial<ShiftRow>): Promise<void> {
  const changed = { ...row, ...fields, changeSeq: push.changeSeq };
  await writeShifts(push.db, [changed]);
  await repost(push, postShift, row, changed);
}

async function correctFloat(
  push: Push,
  { payload: { id, float } }: Item<'shift.float'>,
): Promise<void> {
  const row = await requireShift(push, id);
  await changeShift(push, row, { float, expected: await loadExpected(push.db, { ...row, float }) });
}

async function closeShift(push: Push, { payload, createdAt }: Item<'shift.close'>): Promise<void> {
  const { member } = push;
  const row = await requireShift(push, payload.id);
  const byManager = can(member.role, 'manageShifts');
  const before = toShift(row);
  const count = { counted: payload.counted, note: payload.note ?? '', byManager };
  const after = withCount(before, { memberId: member.id, at: toIso(createdAt), ...count });
  if (after === before) return;
  if (!byManager && !isOwnFirstCount(before, member.id)) throw new Refusal('forbidden');

  const closedAt = Date.parse(after.closedAt ?? '');
  const closeArrival = closedAt === row.closedAt ? row.closeArrival : await nextArrival(push);
  const counts = JSON.stringify(after.counts);
  await changeShift(push, row, { counts, counted: after.counted, closedAt, closeArrival });
}

export const shiftHandlers = {
  'shift.open': { applyOne: openShift },
  'shift.float': { applyOne: correctFloat },
  'shift.close': { applyOne: closeShift },
} satisfies Handlers;
