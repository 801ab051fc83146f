import { randomBytes } from 'node:crypto';
import { tillTokenOf } from '@cashier/core';
import jwt, { type JWT } from '@fastify/jwt';
import { milliseconds } from 'date-fns';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database';
import type { App } from '../http/services';
import { isSameSecret } from './secrets';

export const TOKEN_LIFE_MS = {
  access: milliseconds({ minutes: 15 }),
  refresh: milliseconds({ days: 90 }),
};

const TOKENS_REMEMBERED = 2000;

type TokenUse = keyof typeof TOKEN_LIFE_MS;

export interface SessionClaims {
  sid: string;
  /** Counts the session's refreshes. */
  gen: number;
}

type VerifiedClaims = SessionClaims & { use: TokenUse; exp: number; isTill: boolean };

/** Made on first start and kept in the database, so every process and every backup has it. */
export async function signingSecret(db: Db): Promise<string> {
  const stored = db.selectFrom('settings').select('value').where('name', '=', 'signingSecret');
  if (!(await stored.executeTakeFirst())) {
    await db
      .insertInto('settings')
      .values({ name: 'signingSecret', value: randomBytes(32).toString('hex') })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return (await stored.executeTakeFirstOrThrow()).value;
}

/** A till sends the same token for a quarter of an hour, and its signature is checked once. */
const verifiedBy = new WeakMap<JWT, LRUCache<string, VerifiedClaims>>();

export async function registerTokens(app: App, db: Db): Promise<void> {
  await app.register(jwt, {
    secret: await signingSecret(db),
    sign: { algorithm: 'HS256', noTimestamp: true },
    // Expiry is judged in `readToken`, by the server's own clock.
    verify: { algorithms: ['HS256'], ignoreExpiration: true },
  });
  verifiedBy.set(app.jwt, new LRUCache({ max: TOKENS_REMEMBERED }));
}

export function signToken(signer: JWT, claims: SessionClaims, use: TokenUse, now: number): string {
  return signer.sign({ ...claims, use, exp: Math.floor((now + TOKEN_LIFE_MS[use]) / 1000) });
}

/** What the server would have signed, in place of the till token that was cut from it. */
function wholeTokenFor(signer: JWT, tillToken: string): string | undefined {
  const whole = signer.sign(signer.decode<object>(tillToken) ?? {});
  return isSameSecret(tillTokenOf(whole), tillToken) ? whole : undefined;
}

function verify(signer: JWT, token: string): VerifiedClaims | undefined {
  try {
    const isTill = tillTokenOf(token) === token;
    const whole = isTill ? wholeTokenFor(signer, token) : token;
    return whole ? { ...signer.verify<VerifiedClaims>(whole), isTill } : undefined;
  } catch {
    return undefined;
  }
}

export function readToken(
  signer: JWT,
  token: string,
  use: TokenUse,
  now: number,
): (SessionClaims & { isTill: boolean }) | undefined {
  const verified = verifiedBy.get(signer);
  const claims = verified?.get(token) ?? verify(signer, token);
  if (claims) verified?.set(token, claims);
  return claims?.use === use && now < claims.exp * 1000 ? claims : undefined;
}
