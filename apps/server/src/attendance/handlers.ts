import { clockInStatus, RuleError } from '@cashier/core';
import { findMember } from '../business/records';
import { dayAt, wallClockIn } from '../business/time-zone';
import { toFlag } from '../db/values';
import { requireOwnSelfie } from '../media/photos';
import type { Handlers, Item, Push } from '../changes/push-context';
import { dayOf, saveDay } from './records';

type Clocking = Item<'attendance.clock_in' | 'attendance.clock_out'>;

function timeOf({ now }: Push, { payload, createdAt }: Clocking): number {
  return payload.offline ? createdAt : now;
}

async function clockIn(push: Push, item: Item<'attendance.clock_in'>): Promise<void> {
  const { db, business, member, changeSeq } = push;
  const { offline, photoKey } = item.payload;
  if (photoKey) await requireOwnSelfie(db, member, photoKey);
  const at = timeOf(push, item);
  const day = await dayOf(db, business.id, member.id, dayAt(at, business.timeZone));
  if (day.clockIn !== null && day.clockIn <= at) return;
  await saveDay(db, {
    ...day,
    status: clockInStatus(wallClockIn(at, business.timeZone), member.shiftStart),
    shiftStart: member.shiftStart,
    clockIn: at,
    offline: toFlag(offline),
    photoKey: photoKey ?? day.photoKey,
    changeSeq,
  });
}

async function clockOut(push: Push, item: Item<'attendance.clock_out'>): Promise<void> {
  const { db, business, member, changeSeq } = push;
  const at = timeOf(push, item);
  const day = await db
    .selectFrom('attendance')
    .selectAll()
    .where('businessId', '=', business.id)
    .where('memberId', '=', member.id)
    .where('date', '<=', dayAt(at, business.timeZone))
    .where('clockIn', 'is not', null)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!day || day.clockIn === null || day.clockOut !== null) throw new RuleError('no_clock_in');
  await saveDay(db, {
    ...day,
    // The two times may come from different clocks.
    clockOut: Math.max(at, day.clockIn),
    offline: item.payload.offline ? 1 : day.offline,
    changeSeq,
  });
}

async function attachSelfie(
  { db, business, member, changeSeq }: Push,
  { payload: { date, photoKey } }: Item<'attendance.photo'>,
): Promise<void> {
  await requireOwnSelfie(db, member, photoKey);
  const day = await dayOf(db, business.id, member.id, date);
  if (day.clockIn === null) throw new RuleError('no_clock_in', 'date');
  await saveDay(db, { ...day, photoKey, changeSeq });
}

async function markDay(
  { db, business, changeSeq }: Push,
  { payload: { memberId, date, status, note } }: Item<'attendance.mark'>,
): Promise<void> {
  if (!(await findMember(db, business.id, memberId)))
    throw new RuleError('unknown_member', 'memberId');
  const day = await dayOf(db, business.id, memberId, date);
  if (day.clockIn !== null) throw new RuleError('already_clocked_in', 'date');
  await saveDay(db, { ...day, status, note: note || null, changeSeq });
}

export const attendanceHandlers = {
  'attendance.clock_in': { applyOne: clockIn },
  'attendance.clock_out': { applyOne: clockOut },
  'attendance.photo': { applyOne: attachSelfie },
  'attendance.mark': { applyOne: markDay },
} satisfies Handlers;
