import type { Insertable } from 'kysely';
import type { MemberRow } from '../business/tables';
import type { Db } from '../db/database';
import { bulkInsert } from '../db/prepared';
import type { Tables } from '../db/tables';
import { eraseBusiness, requireScrub } from '../deletion/erase';
import { wasPurged, wasRemoved } from '../deletion/purged';
import { deleteAccount } from '../deletion/users';
import { readAccess, type Access } from './access';

// Each step lays part of the replaced database over the restored one. What the replaced database
// merely lacks is never removed: it may itself have come from an older backup.

/** Leaves out a row whose key, or whose identity, is taken. */
function addRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  return bulkInsert(table, (insert) => insert.onConflict((taken) => taken.doNothing()))(db, rows);
}

const idsOf = (rows: readonly { id: string }[]): Set<string> => new Set(rows.map(({ id }) => id));

async function repeatDeletions(db: Db, kept: Access, now: number): Promise<void> {
  await addRows(db, 'purgedBusinesses', kept.purgedBusinesses);
  await addRows(db, 'removedUsers', kept.removedUsers);
  for (const { id } of await db.selectFrom('businesses').select('id').execute()) {
    if (!(await wasPurged(db, id))) continue;
    await eraseBusiness(db, id);
    await requireScrub(db);
  }
  const { users, members } = await readAccess(db);
  const memberOf = new Map(members.map((member) => [member.userId, member]));
  // Release 0.1.0 kept no note of a deleted account, but left its member nameless.
  const nameless = idsOf(kept.members.filter(({ displayName }) => displayName === ''));
  for (const user of users) {
    const member = memberOf.get(user.id);
    const isDeleted = nameless.has(member?.id ?? '') || (await wasRemoved(db, user.id));
    if (isDeleted && member?.role !== 'owner') await deleteAccount(db, user, now);
  }
}

/** Answers the ids of the accounts that there now are. */
async function carryAccounts(db: Db, kept: Access): Promise<Set<string>> {
  for (const { id } of kept.users) await db.deleteFrom('users').where('id', '=', id).execute();
  await addRows(db, 'users', kept.users);
  const userIds = idsOf(await db.selectFrom('users').select('id').execute());
  const sessions = kept.sessions.filter(({ userId }) => userIds.has(userId));
  await db.deleteFrom('sessions').execute();
  await addRows(db, 'sessions', sessions);
  return userIds;
}

/** The kept members, parted from an account that is gone or has a place in the backup alone. */
async function membersToCarry(db: Db, kept: Access, userIds: Set<string>): Promise<MemberRow[]> {
  const keptIds = idsOf(kept.members);
  const restored = await db.selectFrom('members').select(['id', 'userId']).execute();
  const placed = new Set(restored.filter(({ id }) => !keptIds.has(id)).map(({ userId }) => userId));
  return kept.members.map((member) =>
    member.userId === null || (userIds.has(member.userId) && !placed.has(member.userId))
      ? member
      : { ...member, userId: null, identity: null, active: 0 },
  );
}

/** One that was opened since the backup comes back empty, for its devices to fill. */
async function carryBusinesses(db: Db, kept: Access, members: MemberRow[]): Promise<Set<string>> {
  const owners = members.filter(({ role, userId }) => role === 'owner' && userId !== null);
  const owned = new Set(owners.map(({ businessId }) => businessId));
  for (const business of kept.businesses.filter(({ id }) => owned.has(id))) {
    const { deletionRequestedAt } = business;
    await db
      .insertInto('businesses')
      .values({ ...business, changeSeq: 0 })
      .onConflict((taken) => taken.column('id').doUpdateSet({ deletionRequestedAt }))
      .execute();
  }
  return owned;
}

export async function carryAccess(db: Db, kept: Access, now: number): Promise<void> {
  await repeatDeletions(db, kept, now);
  const allMembers = await membersToCarry(db, kept, await carryAccounts(db, kept));
  const carried = await carryBusinesses(db, kept, allMembers);
  const ofCarried = <Row extends { businessId: string }>(rows: Row[]): Row[] =>
    rows.filter(({ businessId }) => carried.has(businessId));

  const members = ofCarried(allMembers);
  for (const { businessId, id } of members) {
    await db
      .deleteFrom('members')
      .where((row) => row.and({ businessId, id }))
      .execute();
  }
  await addRows(db, 'members', members);
  await addRows(db, 'memberTerms', ofCarried(kept.memberTerms));
  await addRows(db, 'restores', ofCarried(kept.restores));
  await db.deleteFrom('enrolments').execute();
  await addRows(db, 'enrolments', ofCarried(kept.enrolments));
  await db.deleteFrom('invitations').execute();
  await addRows(db, 'invitations', ofCarried(kept.invitations));
}
