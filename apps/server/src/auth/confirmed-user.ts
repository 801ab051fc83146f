import type { FastifyRequest } from 'fastify';
import { callerOf } from '../http/access';
import type { Services } from '../http/services';
import { limitGuesses } from './attempts';
import type { UserRow } from './tables';
import { requirePassword, signedInUser } from './users';

/** The caller, if the request also carries their password. */
export async function confirmedUser(
  services: Services,
  request: FastifyRequest<{ Body: { password: string } }>,
): Promise<UserRow> {
  const user = await signedInUser(services.database.db, callerOf(request).userId);
  const guess = { of: 'password', identity: user.identity, address: request.ip } as const;
  return limitGuesses(services, guess, () => requirePassword([user], request.body.password));
}
