import type { RefusalCode } from '@cashier/core';
import { normalizeIP } from '@fastify/rate-limit';
import { milliseconds } from 'date-fns';
import { sql } from 'kysely';
import { Refusal } from '../http/refusal';
import type { Services } from '../http/services';
import { standardIdentity } from './identities';
import { sha256 } from './secrets';

interface Limit {
  most: number;
  windowMs: number;
  refusal: RefusalCode;
}

const GUESSES: Limit = {
  most: 10,
  windowMs: milliseconds({ minutes: 15 }),
  refusal: 'too_many_attempts',
};
const SIGN_UPS: Limit = {
  most: 100,
  windowMs: milliseconds({ hours: 1 }),
  refusal: 'too_many_sign_ups',
};

/** Hashed, so that the table holds no identity or address. */
function keyOf(address: string, subject: string): string {
  return sha256(`${normalizeIP(address)} ${subject}`);
}

/** Each secret has a count of its own, so a forgotten password leaves the recovery code usable. */
interface Guess {
  of: 'password' | 'recovery code' | 'invitation code';
  identity: string;
  address: string;
}

const guessKey = ({ of, identity, address }: Guess): string =>
  keyOf(address, `${of} ${standardIdentity(identity)}`);

/** One statement, so that requests at the same moment, in any process, are each counted. */
async function count({ database, clock }: Services, key: string, limit: Limit): Promise<void> {
  const now = clock();
  const fresh = sql`(attempts."expiresAt" <= ${now} or attempts.count = 0)`;
  const counted = await database.db
    .insertInto('attempts')
    .values({ key, count: 1, expiresAt: now + limit.windowMs })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({
          count: sql`case when ${fresh} then 1 else attempts.count + 1 end`,
          expiresAt: sql`case when ${fresh} then excluded."expiresAt" else attempts."expiresAt" end`,
        })
        .where(sql<boolean>`${fresh} or attempts.count < ${limit.most}`),
    )
    .returning('key')
    .executeTakeFirst();
  if (counted) return;
  const full = await database.db
    .selectFrom('attempts')
    .select('expiresAt')
    .where('key', '=', key)
    .executeTakeFirst();
  throw new Refusal(limit.refusal, full && Math.ceil((full.expiresAt - now) / 1000));
}

export function countSignUp(services: Services, address: string): Promise<void> {
  return count(services, keyOf(address, 'sign-up'), SIGN_UPS);
}

/**
 * Runs a check of a password or code, which throws if it is wrong. The attempt is counted first
 * and given back if it was right, so that a burst of guesses cannot outrun the count.
 */
export async function limitGuesses<T>(
  services: Services,
  guess: Guess,
  check: () => Promise<T>,
): Promise<T> {
  const key = guessKey(guess);
  await count(services, key, GUESSES);
  const result = await check();
  await services.database.db
    .updateTable('attempts')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('key', '=', key)
    .where('count', '>', 0)
    .execute();
  return result;
}

export async function forgetGuesses({ database }: Services, guess: Guess): Promise<void> {
  await database.db.deleteFrom('attempts').where('key', '=', guessKey(guess)).execute();
}
