import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { formsOf, standardIdentity } from './identities';
import { hashCode, hashPassword, isPassword, newCode } from './secrets';
import type { UserRow } from './tables';

const RECOVERY_CODE_GROUPS = 4;

export interface Credentials {
  recoveryCode: string;
  hashes: Pick<UserRow, 'passwordHash' | 'recoveryHash'>;
}

export const newRecoveryCode = (): string => newCode(RECOVERY_CODE_GROUPS);

/** Slow on purpose: call it before a transaction, not inside one. */
export async function newCredentials(password: string): Promise<Credentials> {
  const recoveryCode = newRecoveryCode();
  const passwordHash = await hashPassword(password);
  return { recoveryCode, hashes: { passwordHash, recoveryHash: hashCode(recoveryCode) } };
}

/** One at most, unless older accounts share a number: then the one stored in this form is first. */
export async function findUsers(db: Db, identity: string): Promise<UserRow[]> {
  const forms = formsOf(identity);
  const users = await db.selectFrom('users').selectAll().where('identity', 'in', forms).execute();
  return users.sort((a, b) => forms.indexOf(a.identity) - forms.indexOf(b.identity));
}

export async function signedInUser(db: Db, id: string): Promise<UserRow> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!user) throw new Refusal('unauthorized');
  return user;
}

export async function createUser(db: Db, fields: Omit<UserRow, 'id'>): Promise<UserRow> {
  if ((await findUsers(db, fields.identity)).length > 0) throw new Refusal('identity_taken');
  const user = await db
    .insertInto('users')
    .values({ ...fields, id: randomUUID(), identity: standardIdentity(fields.identity) })
    .onConflict((conflict) => conflict.column('identity').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new Refusal('identity_taken');
  return user;
}

/** The first of the users whose password this is. */
export async function requirePassword(users: UserRow[], password: string): Promise<UserRow> {
  for (const user of users) if (await isPassword(user.passwordHash, password)) return user;
  // An unknown identity takes as long to refuse as a known one.
  if (users.length === 0) await hashPassword(password);
  throw new Refusal('wrong_credentials');
}

/** Holds the user's row until the transaction ends. Refuses if their password changed since it was read. */
export async function lockUser(db: Db, { id, passwordHash }: UserRow): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Refusal('wrong_credentials');
}

export async function setHashes(
  db: Db,
  user: UserRow,
  hashes: Partial<Credentials['hashes']>,
): Promise<void> {
  await lockUser(db, user);
  await db.updateTable('users').set(hashes).where('id', '=', user.id).execute();
}

/** Sets a new password and recovery code, and ends every sign-in of the user. */
export async function replaceCredentials(
  db: Db,
  user: UserRow,
  { hashes }: Credentials,
): Promise<void> {
  await setHashes(db, user, hashes);
  await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
}
