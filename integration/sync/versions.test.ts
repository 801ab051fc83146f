import { API_VERSION, API_VERSION_HEADER, OLDEST_API_VERSION } from '@cashier/core';
import { expect, test } from 'vitest';
import { refuse, type Meddler } from './support/fake-network';
import { MINUTE, salesInBooks, shopWithPhone } from './support/shop';

const speaking =
  (version: number): Meddler =>
  (sent, deliver) => (sent.headers.set(API_VERSION_HEADER, String(version)), deliver());

/** Release 0.1.0 takes only `application/json`, has no posted pull, and names no version. */
const firstRelease: Meddler = async ({ body, headers, path }, deliver) => {
  if (body && path === '/sync/pull') return refuse('not_found');
  if (body && headers.get('content-type') !== 'application/json') return refuse('unsupported_type');
  const reply = await deliver();
  if (path !== '/sync/pull' || !reply.ok) return reply;
  return Response.json({ ...(await reply.json()), apiVersion: undefined });
};

test.each([
  ['an app that is too new', speaking(API_VERSION + 1), 'server_too_old'],
  ['an app that is too old', speaking(OLDEST_API_VERSION - 1), 'app_too_old'],
  ['an app before a server of 0.1.0', firstRelease, 'server_too_old'],
])('%s keeps its sales untried, and says what to update', async (_, meddle, outdated) => {
  const { server, owner, user, phone, tea } = await shopWithPhone('cashier');
  phone.network.meddle = meddle;
  await phone.sell(tea);
  for (let tries = 0; tries < 6; tries++) {
    server.advance(5 * MINUTE);
    await phone.sync();
    expect(phone.status).toMatchObject({ outdated, waiting: 1, failing: 0 });
  }
  expect(phone.session.phase).toBe('ready');
  expect(await salesInBooks(owner)).toEqual([]);
  await expect(phone.signIn(user)).rejects.toThrow(outdated);

  phone.network.heal();
  await phone.sync();
  expect(phone.status).toMatchObject({ outdated: null, waiting: 0 });
  expect(await salesInBooks(owner)).toHaveLength(1);
});
