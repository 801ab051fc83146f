import { randomUUID } from 'node:crypto';
import {
  memberTable,
  NO_MONEY,
  USUAL_FINAL_TAX,
  type createBusinessBody,
  type Membership,
} from '@cashier/core';
import type { z } from 'zod';
import type { UserRow } from '../auth/tables';
import { lockUser } from '../auth/users';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { beginChange } from '../changes/change-counter';
import { takeInvitation } from './invitations';
import { releaseMember, saveMember } from './members';
import { findMemberOfUser, toMember } from './records';
import type { MemberRow, Position } from './tables';
import { requireTimeZone } from './time-zone';

/** A user belongs to one business, and may move on from one that has deactivated them. */
async function freeToJoin(db: Db, user: UserRow, now: number): Promise<void> {
  await lockUser(db, user);
  const member = await findMemberOfUser(db, user.id);
  if (member?.active) throw new Refusal('already_member');
  if (member) await releaseMember(db, member, now);
}

async function addMember(
  db: Db,
  user: UserRow,
  position: Position,
  now: number,
): Promise<Membership> {
  const { business, changeSeq } = await beginChange(db, position.businessId);
  if (business.deletionRequestedAt) throw new Refusal('read_only');
  // One who comes back is the member that they were, so their unsent sales can go.
  const former = await db
    .selectFrom('members')
    .select('id')
    .where('businessId', '=', business.id)
    .where('userId', 'is', null)
    .where((row) => row.or({ formerUserId: user.id, identity: user.identity }))
    .executeTakeFirst();
  const member: MemberRow = {
    ...position,
    id: former?.id ?? randomUUID(),
    userId: user.id,
    formerUserId: null,
    identity: user.identity,
    active: 1,
    unconfirmed: 0,
    changeSeq,
  };
  await saveMember(db, member, now);
  await db
    .deleteFrom('standIns')
    .where((row) => row.and({ businessId: business.id, id: member.id }))
    .execute();
  return { business, member: memberTable.fieldsFor(member.role, toMember(member)) };
}

export async function createBusiness(
  db: Db,
  user: UserRow,
  profile: z.output<typeof createBusinessBody>,
  now: number,
): Promise<Membership> {
  requireTimeZone(profile.timeZone);
  await freeToJoin(db, user, now);
  const businessId = randomUUID();
  await db
    .insertInto('businesses')
    .values({
      ...profile,
      id: businessId,
      taxIncluded: 0,
      servicePct: 0,
      cashStep: NO_MONEY,
      scaleLabel: '',
      useShifts: 0,
      discountLimitPct: null,
      receiptFooter: '',
      address: '',
      phone: '',
      finalTaxPct: 0,
      finalTaxThreshold: USUAL_FINAL_TAX.finalTaxThreshold,
      createdAt: now,
      changeSeq: 0,
      profileChangeSeq: 1,
    })
    .execute();
  const { displayName } = user;
  return addMember(
    db,
    user,
    { businessId, displayName, role: 'owner', shiftStart: null, payNote: '' },
    now,
  );
}

export async function joinBusiness(
  db: Db,
  user: UserRow,
  code: string,
  now: number,
): Promise<Membership> {
  await freeToJoin(db, user, now);
  const position = await takeInvitation(db, user.identity, code, now);
  return addMember(db, user, position, now);
}
