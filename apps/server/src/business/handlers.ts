import { ROLES, RuleError } from '@cashier/core';
import { latestRestore } from '../backup/restores';
import { keepPastCharges } from '../checks/past-prices';
import { toFlag } from '../db/values';
import type { Handlers, Item, Push } from '../changes/push-context';
import { REFILERS } from './dependents';
import { hasAmounts } from './emptiness';
import { saveMember } from './members';
import { findMember, toBusiness } from './records';
import type { MemberRow } from './tables';
import { requireTimeZone } from './time-zone';

async function updateBusiness(
  push: Push,
  { payload, createdAt }: Item<'business.update'>,
): Promise<void> {
  const { db, business, changeSeq } = push;
  if (payload.timeZone) requireTimeZone(payload.timeZone);
  const changesCurrency = payload.currency && payload.currency !== business.currency;
  if (changesCurrency && (await hasAmounts(db, business.id))) {
    throw new RuleError('currency_fixed', 'currency');
  }
  const taxIncluded = toFlag(payload.taxIncluded ?? business.taxIncluded);
  const useShifts = toFlag(payload.useShifts ?? business.useShifts);
  const row = await db
    .updateTable('businesses')
    .set({ ...payload, taxIncluded, useShifts, profileChangeSeq: changeSeq })
    .where('id', '=', business.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await keepPastCharges(push, createdAt, toBusiness(row));
  if (row.timeZone === business.timeZone) return;
  const moved = { ...push, business: toBusiness(row) };
  for (const refile of REFILERS) await refile(moved);
}

/** The latest restore has kept every member as they stood after this returned item. */
async function isKeptAlready({ db, business, now, isReturned }: Push): Promise<boolean> {
  const restore = isReturned ? await latestRestore(db, business.id) : undefined;
  return restore?.accountsKept === 1 && restore.restoredAt >= now;
}

const gainsAccess = (before: MemberRow, after: MemberRow): boolean =>
  after.active > before.active || ROLES.indexOf(after.role) < ROLES.indexOf(before.role);

async function updateMember(push: Push, { payload }: Item<'member.update'>): Promise<void> {
  const { db, business, changeSeq, now } = push;
  if (await isKeptAlready(push)) return;
  const before = await findMember(db, business.id, payload.id);
  // One who has moved on, or deleted their account, stays as they left.
  if (!before?.userId) throw new RuleError('unknown_member', 'id');
  const active = payload.active === undefined ? before.active : toFlag(payload.active);
  const unconfirmed = payload.active === undefined ? before.unconfirmed : 0;
  const after = { ...before, ...payload, active, unconfirmed, changeSeq };
  if ((before.role === 'owner') !== (after.role === 'owner'))
    throw new RuleError('owner_fixed', 'role');
  if (after.role === 'owner' && !after.active) throw new RuleError('owner_fixed', 'active');
  // What took that access away again may be on a device that never returns.
  if (push.isReturned && gainsAccess(before, after)) throw new RuleError('access_not_returned');
  await saveMember(db, after, now);
}

export const businessHandlers = {
  'business.update': { applyOne: updateBusiness },
  'member.update': { applyOne: updateMember },
} satisfies Handlers;
