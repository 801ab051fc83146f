import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import { Refusal } from '../http/refusal';
import { hashCode, hashPassword, isPassword, newCode } from './secrets';
import type { UserRow } from './tables';

const RECOVERY_CODE_GROUPS = 4;

export interface Credentials {
  recoveryCode: string;
  hashes: Pick<UserRow, 'passwordHash' | 'recoveryHash'>;
}

/** Slow on purpose: call it before a transaction, not inside one. */
export async function newCredentials(password: string): Promise<Credentials> {
  const recoveryCode = newCode(RECOVERY_CODE_GROUPS);
  const passwordHash = await hashPassword(password);
  return { recoveryCode, hashes: { passwordHash, recoveryHash: hashCode(recoveryCode) } };
}

export function findUser(db: Db, identity: string): Promise<UserRow | undefined> {
  return db.selectFrom('users').selectAll().where('identity', '=', identity).executeTakeFirst();
}

export async function signedInUser(db: Db, id: string): Promise<UserRow> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!user) throw new Refusal('unauthorized');
  return user;
}

export async function createUser(db: Db, fields: Omit<UserRow, 'id'>): Promise<UserRow> {
  const user = await db
    .insertInto('users')
    .values({ id: randomUUID(), ...fields })
    .onConflict((conflict) => conflict.column('identity').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new Refusal('identity_taken');
  return user;
}

export async function requirePassword(
  user: UserRow | undefined,
  password: string,
): Promise<UserRow> {
  if (user && (await isPassword(user.passwordHash, password))) return user;
  // An unknown identity takes as long to refuse as a known one.
  if (!user) await hashPassword(password);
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

/** Sets a new password and recovery code, and ends every sign-in of the user. */
export async function replaceCredentials(
  db: Db,
  user: UserRow,
  { hashes }: Credentials,
): Promise<void> {
  await lockUser(db, user);
  await db.updateTable('users').set(hashes).where('id', '=', user.id).execute();
  await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
}
