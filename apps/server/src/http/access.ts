import {
  can,
  idField,
  TILL_ROLE,
  type Member,
  type Membership,
  type Permission,
} from '@cashier/core';
import type { FastifyRequest } from 'fastify';
import { findSession, placeSession } from '../auth/sessions';
import { readToken } from '../auth/tokens';
import { findMember, toMember } from '../business/records';
import type { Db } from '../db/database';
import { Refusal } from './refusal';
import type { App, Services } from './services';

/**
 * Who may call a route: anyone, anyone signed in with a password, any active member, or a role's
 * permission. With a till token, every member is a cashier.
 */
export type Access = 'public' | 'user' | 'member' | Permission;

interface Caller {
  userId: string;
  sessionId: string;
  membership?: Membership;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    /** A member's write that is still allowed while the business's deletion is pending. */
    whileReadOnly?: boolean;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function deviceIdOf(request: FastifyRequest): string | undefined {
  const header = request.headers['x-device-id'];
  return header ? idField.safeParse(header).data : undefined;
}

/**
 * The caller as they stand now, for a transaction that must agree with its records. One who was
 * admitted with a till's rights gains no more by it.
 */
export async function rereadMember(db: Db, admitted: Member): Promise<Member> {
  const row = await findMember(db, admitted.businessId, admitted.id);
  if (!row?.active) throw new Refusal('forbidden');
  const member = toMember(row);
  return admitted.role === TILL_ROLE ? { ...member, role: TILL_ROLE } : member;
}

async function admit(request: FastifyRequest, { database, clock }: Services): Promise<void> {
  const { access, whileReadOnly } = request.routeOptions.config;
  if (request.is404 || access === 'public') return;

  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const claims = bearer && readToken(request.server.jwt, bearer, 'access', clock());
  const session = claims && (await database.lookUp((db) => findSession(db, claims.sid)));
  if (!claims || !session) throw new Refusal('unauthorized');
  const { userId, membership } = session;
  const newDeviceId = session.deviceId ? undefined : deviceIdOf(request);
  if (newDeviceId) {
    // A full disk must not stop a device from reading.
    await placeSession(database.db, claims.sid, newDeviceId).catch((err: unknown) =>
      request.log.warn({ err }, "A sign-in's device was not stored."),
    );
  }
  request.caller = { userId, sessionId: claims.sid };
  if (access === 'user' && !claims.isTill) return;
  if (access === 'user') throw new Refusal('forbidden');

  if (!membership?.member.active) throw new Refusal('forbidden');
  const { member, business } = membership;
  if (claims.isTill) member.role = TILL_ROLE;
  // A token outlives a move to another business, which must not get the old one's outbox.
  if ((request.headers['x-member-id'] ?? member.id) !== member.id) throw new Refusal('forbidden');
  if (!access || (access !== 'member' && !can(member.role, access))) {
    throw new Refusal('forbidden');
  }
  const writes = request.method !== 'GET' && request.method !== 'HEAD';
  if (writes && !whileReadOnly && business.deletionRequestedAt !== null) {
    throw new Refusal('read_only');
  }
  request.caller.membership = membership;
}

/** Checks the caller before any body is read. A route that names no `access` admits no one. */
export function guardRoutes(app: App, services: Services): void {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', (request) => admit(request, services));
}

export function callerOf(request: FastifyRequest): Caller {
  if (!request.caller) throw new Refusal('unauthorized');
  return request.caller;
}

export function membershipOf(request: FastifyRequest): Membership {
  if (!request.caller?.membership) throw new Refusal('forbidden');
  return request.caller.membership;
}
