import type { Db } from '../db/database';
import { toFlag } from '../db/values';
import type { MemberRow } from './tables';

/** Writes the member, and whether they are expected at work from `since` on. */
export async function saveMember(db: Db, member: MemberRow, since: number): Promise<void> {
  await db
    .insertInto('members')
    .values(member)
    .onConflict((conflict) => conflict.columns(['businessId', 'id']).doUpdateSet(member))
    .execute();

  const { businessId, id: memberId, role, active, shiftStart } = member;
  const terms = { expected: toFlag(active === 1 && (role !== 'owner' || shiftStart !== null)) };
  await db
    .insertInto('memberTerms')
    .values({ businessId, memberId, since, ...terms })
    .onConflict((conflict) =>
      conflict.columns(['businessId', 'memberId', 'since']).doUpdateSet(terms),
    )
    .execute();
}
