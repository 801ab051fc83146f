import { formsOf } from '../auth/identities';
import type { UserRow } from '../auth/tables';
import { lockUser } from '../auth/users';
import { releaseMember } from '../business/members';
import { findMemberOfUser } from '../business/records';
import type { MemberRow } from '../business/tables';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { beginChange } from '../changes/change-counter';
import { noteRemoval } from './purged';

/** The member stays, nameless, since the books' records point to them. */
async function anonymise(db: Db, { businessId, id }: MemberRow): Promise<void> {
  const { changeSeq } = await beginChange(db, businessId);
  await db
    .updateTable('members')
    .set({ formerUserId: null, displayName: '', payNote: '', changeSeq })
    .where((row) => row.and({ businessId, id }))
    .execute();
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

/** Also takes their name and selfies out of each business that they have left. */
export async function removeUser(
  db: Db,
  { id, identity }: Pick<UserRow, 'id' | 'identity'>,
): Promise<void> {
  const former = await db
    .selectFrom('members')
    .selectAll()
    .where('formerUserId', '=', id)
    .execute();
  for (const member of former) await anonymise(db, member);
  await db.deleteFrom('invitations').where('identity', 'in', formsOf(identity)).execute();
  await db.deleteFrom('sessions').where('userId', '=', id).execute();
  await db.deleteFrom('users').where('id', '=', id).execute();
  await noteRemoval(db, id);
}

export async function deleteAccount(db: Db, user: UserRow, now: number): Promise<void> {
  await lockUser(db, user);
  const member = await findMemberOfUser(db, user.id);
  if (member?.role === 'owner') throw new Refusal('owner_cannot_leave');
  if (member) await releaseMember(db, member, now);
  await removeUser(db, user);
}
