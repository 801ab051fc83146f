import { can, type Member, type Membership, type Permission } from '@cashier/core';
import type { FastifyRequest } from 'fastify';
import { userIdOfSession } from '../auth/sessions';
import { readToken } from '../auth/tokens';
import { findBusiness, findMemberOfUser, toBusiness, toMember } from '../business/records';
import type { MemberRow } from '../business/tables';
import { Refusal } from './refusal';
import type { App, Services } from './services';

/** Who may call a route: anyone, anyone signed in, any active member, or a role's permission. */
export type Access = 'public' | 'user' | 'member' | Permission;

interface Caller {
  userId: string;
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

export function activeMember(row: MemberRow | undefined): Member {
  if (!row?.active) throw new Refusal('forbidden');
  return toMember(row);
}

async function admit(
  request: FastifyRequest,
  { database: { db }, clock }: Services,
): Promise<void> {
  const { access, whileReadOnly } = request.routeOptions.config;
  if (request.is404 || access === 'public') return;

  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const claims = bearer && readToken(request.server.jwt, bearer, 'access', clock());
  const userId = claims && (await userIdOfSession(db, claims.sid));
  if (!userId) throw new Refusal('unauthorized');
  request.caller = { userId };
  if (access === 'user') return;

  const member = activeMember(await findMemberOfUser(db, userId));
  const business = await findBusiness(db, member.businessId);
  if (!business || !access || (access !== 'member' && !can(member.role, access))) {
    throw new Refusal('forbidden');
  }
  const writes = request.method !== 'GET' && request.method !== 'HEAD';
  if (writes && !whileReadOnly && business.deletionRequestedAt !== null) {
    throw new Refusal('read_only');
  }
  request.caller.membership = { business: toBusiness(business), member };
}

/** Checks the caller before any body is read. A route that names no `access` admits no one. */
export function guardRoutes(app: App, services: Services): void {
  app.decorateRequest('caller', null);
  app.addHook('onRequest', (request) => admit(request, services));
}

export function userIdOf(request: FastifyRequest): string {
  if (!request.caller) throw new Refusal('unauthorized');
  return request.caller.userId;
}

export function membershipOf(request: FastifyRequest): Membership {
  if (!request.caller?.membership) throw new Refusal('forbidden');
  return request.caller.membership;
}
