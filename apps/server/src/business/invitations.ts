import { INVITATION_DAYS, RuleError, type Invitation, type invitationBody } from '@cashier/core';
import { milliseconds } from 'date-fns';
import type { z } from 'zod';
import { formsOf, standardIdentity } from '../auth/identities';
import { hashCode, newCode } from '../auth/secrets';
import type { Db } from '../db/database';
import { toIso } from '../db/values';
import type { Position } from './tables';

const INVITATION_LIFE_MS = milliseconds({ days: INVITATION_DAYS });
const INVITATION_CODE_GROUPS = 2;

export async function withdrawInvitation(
  db: Db,
  businessId: string,
  identity: string,
): Promise<void> {
  await db
    .deleteFrom('invitations')
    .where('businessId', '=', businessId)
    .where('identity', 'in', formsOf(identity))
    .execute();
}

/** Gives the code to hand over. Inviting the same identity again ends the earlier code. */
export async function invite(
  db: Db,
  businessId: string,
  { identity, shiftStart = null, payNote = '', ...invitee }: z.output<typeof invitationBody>,
  now: number,
): Promise<string> {
  const code = newCode(INVITATION_CODE_GROUPS);
  const invitation = {
    ...invitee,
    businessId,
    identity: standardIdentity(identity),
    shiftStart,
    payNote,
    codeHash: hashCode(code),
    expiresAt: now + INVITATION_LIFE_MS,
  };
  await withdrawInvitation(db, businessId, identity);
  await db
    .insertInto('invitations')
    .values(invitation)
    .onConflict((conflict) => conflict.columns(['businessId', 'identity']).doUpdateSet(invitation))
    .execute();
  return code;
}

/** Newest first. */
export async function openInvitations(
  db: Db,
  businessId: string,
  now: number,
): Promise<Invitation[]> {
  const rows = await db
    .selectFrom('invitations')
    .select(['identity', 'displayName', 'role', 'shiftStart', 'payNote', 'expiresAt'])
    .where('businessId', '=', businessId)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, expiresAt: toIso(row.expiresAt) }));
}

/** Uses the invitation up, and gives the position that it offered. */
export async function takeInvitation(
  db: Db,
  identity: string,
  code: string,
  now: number,
): Promise<Position> {
  const position = await db
    .deleteFrom('invitations')
    .where('identity', 'in', formsOf(identity))
    .where('codeHash', '=', hashCode(code))
    .where('expiresAt', '>', now)
    .returning(['businessId', 'displayName', 'role', 'shiftStart', 'payNote'])
    .executeTakeFirst();
  if (!position) throw new RuleError('wrong_code', 'code');
  return position;
}
