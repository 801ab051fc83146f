import type { FastifyRequest } from 'fastify';
import { deviceIdOf, membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import type { Sender } from './intake';
import { loadSealer, type Sealer } from './seals';

export type SenderOf = (request: FastifyRequest) => Sender;

export function sendersOf(app: App, { database, clock }: Services): SenderOf {
  let sealer: Sealer;
  app.addHook('onReady', async () => void (sealer = await loadSealer(database.db)));
  return (request) => ({
    caller: membershipOf(request).member,
    clock,
    log: request.log,
    sealer,
    isDevice: deviceIdOf(request) !== undefined,
  });
}
