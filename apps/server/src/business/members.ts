import { isExpectedAtWork } from '@cashier/core';
import { beginChange } from '../changes/change-counter';
import type { Db } from '../db/database';
import { toFlag } from '../db/values';
import type { MemberRow } from './tables';

/** Writes the member, and what is expected of them from `since` on. */
export async function saveMember(db: Db, member: MemberRow, since: number): Promise<void> {
  await db
    .insertInto('members')
    .values(member)
    .onConflict((conflict) => conflict.columns(['businessId', 'id']).doUpdateSet(member))
    .execute();

  const { businessId, id: memberId, role, active, shiftStart } = member;
  const terms = {
    shiftStart,
    expected: toFlag(isExpectedAtWork({ role, shiftStart, active: active === 1 })),
  };
  await db
    .insertInto('memberTerms')
    .values({ businessId, memberId, since, ...terms })
    .onConflict((conflict) =>
      conflict.columns(['businessId', 'memberId', 'since']).doUpdateSet(terms),
    )
    .execute();
}

/** Parts the member from their account, which is then free to belong to another business. */
export async function releaseMember(db: Db, member: MemberRow, now: number): Promise<void> {
  const { changeSeq } = await beginChange(db, member.businessId);
  await db
    .deleteFrom('enrolments')
    .where((row) => row.and({ businessId: member.businessId, memberId: member.id }))
    .execute();
  const parted = { userId: null, identity: null, formerUserId: member.userId };
  await saveMember(db, { ...member, ...parted, active: 0, changeSeq }, now);
}
