import { randomUUID } from 'node:crypto';
import {
  memberTable,
  TILL_ROLE,
  tillTokensOf,
  type Membership,
  type Session,
  type User,
} from '@cashier/core';
import type { JWT } from '@fastify/jwt';
import { findMemberOfUser, toBusiness, toMember } from '../business/records';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { Refusal } from '../http/refusal';
import { readToken, signToken, TOKEN_LIFE_MS, type SessionClaims } from './tokens';

const selectSession = prepared((db, { id }: { id: string }) =>
  db.selectFrom('sessions').select(['userId', 'deviceId']).where('id', '=', id),
);

/** Of two columns with one name, a row keeps the later. */
const selectSessionOfMember = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.userId', 'sessions.userId')
    .innerJoin('businesses', 'businesses.id', 'members.businessId')
    .selectAll(['members', 'businesses'])
    .select(['members.id as memberId', 'sessions.userId', 'sessions.deviceId'])
    .where('sessions.id', '=', id),
);

interface FoundSession {
  userId: string;
  deviceId?: string | null;
  /** Also one that is switched off. */
  membership?: Membership;
}

/** Every request asks this, and a member's takes one query. */
export async function findSession(db: Db, id: string): Promise<FoundSession | undefined> {
  const [row] = await selectSessionOfMember(db, { id });
  if (!row) return (await selectSession(db, { id }))[0];
  const member = { ...toMember(row), id: row.memberId };
  const { userId, deviceId } = row;
  return { userId, deviceId, membership: { member, business: toBusiness(row) } };
}

export async function placeSession(db: Db, id: string, deviceId: string): Promise<void> {
  await db.updateTable('sessions').set({ deviceId }).where('id', '=', id).execute();
}

async function issue(
  db: Db,
  signer: JWT,
  user: User,
  claims: SessionClaims,
  now: number,
): Promise<Session> {
  const member = await findMemberOfUser(db, user.id);
  return {
    accessToken: signToken(signer, claims, 'access', now),
    refreshToken: signToken(signer, claims, 'refresh', now),
    user: { id: user.id, identity: user.identity, displayName: user.displayName },
    member: member ? memberTable.fieldsFor(member.role, toMember(member)) : null,
  };
}

function forTill({ user, member, ...tokens }: Session): Session {
  const seen = member && memberTable.fieldsFor(TILL_ROLE, member);
  return { ...tillTokensOf(tokens), user, member: seen };
}

export async function startSession(db: Db, signer: JWT, user: User, now: number): Promise<Session> {
  const id = randomUUID();
  await db
    .insertInto('sessions')
    .values({ id, userId: user.id, generation: 0, expiresAt: now + TOKEN_LIFE_MS.refresh })
    .execute();
  return issue(db, signer, user, { sid: id, gen: 0 }, now);
}

/**
 * Using a token ends those before it, not itself, so a lost reply signs no one out. Nor does a
 * restored backup: a token newer than the stored generation is still signed by us.
 */
export async function refreshSession(
  db: Db,
  signer: JWT,
  token: string,
  now: number,
): Promise<Session> {
  const claims = readToken(signer, token, 'refresh', now);
  if (!claims) throw new Refusal('unauthorized');
  const session = await db
    .updateTable('sessions')
    .set({ generation: claims.gen, expiresAt: now + TOKEN_LIFE_MS.refresh })
    .where('id', '=', claims.sid)
    .where('generation', '<=', claims.gen)
    .returning('userId')
    .executeTakeFirst();
  const user =
    session &&
    (await db.selectFrom('users').selectAll().where('id', '=', session.userId).executeTakeFirst());
  if (!user) throw new Refusal('unauthorized');
  const renewed = await issue(db, signer, user, { sid: claims.sid, gen: claims.gen + 1 }, now);
  return claims.isTill ? forTill(renewed) : renewed;
}

export async function endSession(db: Db, signer: JWT, token: string, now: number): Promise<void> {
  const claims = readToken(signer, token, 'refresh', now);
  if (claims) await db.deleteFrom('sessions').where('id', '=', claims.sid).execute();
}

export async function endOtherSessions(db: Db, userId: string, keptId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', keptId).execute();
}
