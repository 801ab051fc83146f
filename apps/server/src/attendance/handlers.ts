import {
  RuleError,
  withClockIn,
  withClockOut,
  withMark,
  withoutMark,
  workdayOf,
  type Attendance,
  type Payload,
} from '@cashier/core';
import { findMember } from '../business/records';
import { dayAt, wallClockIn } from '../business/time-zone';
import { findPhoto, requireOwnSelfie } from '../media/photos';
import type { Handlers, Item, Push } from '../changes/push-context';
import { clockInsAround, dayOf, saveDay } from './records';

type Clocking = Item<'attendance.clock_in' | 'attendance.clock_out'>;

function timeOf({ now }: Push, { payload, createdAt }: Clocking): number {
  return payload.offline ? createdAt : now;
}

/** For a time before the sender joined, the first shift start that they were given. */
async function shiftStartAt({ db, business, member }: Push, at: number): Promise<string | null> {
  const terms = await db
    .selectFrom('memberTerms')
    .select(['since', 'shiftStart'])
    .where((row) => row.and({ businessId: business.id, memberId: member.id }))
    .orderBy('since')
    .execute();
  const inForce = terms.findLast(({ since }) => since <= at);
  return (inForce ?? terms.find(({ shiftStart }) => shiftStart))?.shiftStart ?? null;
}

/** A restore cannot bring a photo back, and the clock-in matters more. */
async function selfieOf(
  { db, member, isReturned }: Push,
  key?: string | null,
): Promise<string | null> {
  if (!key || (isReturned && !(await findPhoto(db, member, key)))) return null;
  await requireOwnSelfie(db, member, key);
  return key;
}

async function clockIn(push: Push, item: Item<'attendance.clock_in'>): Promise<void> {
  const { business, member } = push;
  const payload = { ...item.payload, photoKey: await selfieOf(push, item.payload.photoKey) };
  const at = timeOf(push, item);
  const shiftStart = await shiftStartAt(push, at);
  const { date, status } = workdayOf(wallClockIn(at, business.timeZone), shiftStart);
  const day = withClockIn(await dayOf(push, member.id, date), { ...payload, at, status });
  if (day) await saveDay(push, { ...day, shiftStart });
}

async function clockOut(push: Push, item: Item<'attendance.clock_out'>): Promise<void> {
  const at = timeOf(push, item);
  const date = dayAt(at, push.business.timeZone);
  const clocking = { ...item.payload, memberId: push.member.id, date, at };
  const day = withClockOut(await clockInsAround(push, date), clocking);
  if (day) await saveDay(push, day);
}

async function attachSelfie(
  push: Push,
  { payload: { date, photoKey } }: Item<'attendance.photo'>,
): Promise<void> {
  await requireOwnSelfie(push.db, push.member, photoKey);
  const days = await clockInsAround(push, date);
  // A device that did not know the shift names the day by the calendar.
  const day =
    days.find((each) => each.date === date) ??
    days.find(
      ({ clockIn }) => clockIn && dayAt(Date.parse(clockIn), push.business.timeZone) === date,
    );
  if (!day) throw new RuleError('no_clock_in', 'date');
  await saveDay(push, { ...day, photoKey });
}

async function dayToMark(
  push: Push,
  { memberId, date }: Payload<'attendance.unmark'>,
): Promise<Attendance> {
  if (!(await findMember(push.db, push.business.id, memberId))) {
    throw new RuleError('unknown_member', 'memberId');
  }
  return dayOf(push, memberId, date);
}

async function mark(push: Push, { payload }: Item<'attendance.mark'>): Promise<void> {
  await saveDay(push, withMark(await dayToMark(push, payload), payload));
}

/** The day stays as a blank record, by which devices learn that the mark is gone. */
async function unmark(push: Push, { payload }: Item<'attendance.unmark'>): Promise<void> {
  const day = await dayToMark(push, payload);
  if (day.marked) await saveDay(push, withoutMark(day));
}

export const attendanceHandlers = {
  'attendance.clock_in': { applyOne: clockIn },
  'attendance.clock_out': { applyOne: clockOut },
  'attendance.photo': { applyOne: attachSelfie },
  'attendance.mark': { applyOne: mark },
  'attendance.unmark': { applyOne: unmark },
} satisfies Handlers;
