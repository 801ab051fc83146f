import type { UserRow } from '../auth/tables';
import { lockUser } from '../auth/users';
import { saveMember } from '../business/members';
import { findMemberOfUser } from '../business/records';
import type { MemberRow } from '../business/tables';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { beginChange } from '../changes/change-counter';

export async function removeUser(
  db: Db,
  { id, identity }: Pick<UserRow, 'id' | 'identity'>,
): Promise<void> {
  await db.deleteFrom('invitations').where('identity', '=', identity).execute();
  await db.deleteFrom('sessions').where('userId', '=', id).execute();
  await db.deleteFrom('users').where('id', '=', id).execute();
}

/** The member stays, nameless, since the books' records point to them. */
async function anonymise(db: Db, member: MemberRow, now: number): Promise<void> {
  const { businessId, id } = member;
  const { changeSeq } = await beginChange(db, businessId);
  const nameless = { userId: null, identity: null, displayName: '', payNote: '' };
  await saveMember(db, { ...member, ...nameless, active: 0, changeSeq }, now);
  await db
    .deleteFrom('photos')
    .where((row) => row.and({ businessId, memberId: id, purpose: 'selfie' }))
    .execute();
  await db
    .updateTable('attendance')
    .set({ photoKey: null, changeSeq })
    .where((row) => row.and({ businessId, memberId: id }))
    .where('photoKey', 'is not', null)
    .execute();
}

export async function deleteAccount(db: Db, user: UserRow, now: number): Promise<void> {
  await lockUser(db, user);
  const member = await findMemberOfUser(db, user.id);
  if (member?.role === 'owner') throw new Refusal('owner_cannot_leave');
  if (member) await anonymise(db, member, now);
  await removeUser(db, user);
}
