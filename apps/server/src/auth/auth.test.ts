import { tillTokenOf } from '@cashier/core';
import { milliseconds } from 'date-fns';
import { expect, test } from 'vitest';
import { testServer } from '../testing/server';
import { newIdentity, openShop, PASSWORD, signUp } from '../testing/shop';

const post = (server, url, body, more = {}) =>
  server.send({ method: 'POST', url: `/auth/${url}`, body, ...more });
const pullStatus = async (client) => (await client.requestOnce('GET', '/sync/pull')).status;
const statusesOf = async (count, send) =>
  (await Promise.all(Array.from({ length: count }, (_, index) => send(index))))
    .map(({ status }) => status)
    .sort();

test('an access token lasts 15 minutes and a refresh token 90 days, across a restart', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  const { accessToken, refreshToken } = owner.session;
  const start = server.now;
  expect((await post(server, 'refresh', { refreshToken: accessToken })).status).toBe(401);
  server.advance(milliseconds({ minutes: 15 }) - 1);
  await server.restart();
  expect(await pullStatus(owner)).toBe(200);
  server.advance(1);
  expect(await pullStatus(owner)).toBe(401);
  owner.session.accessToken = refreshToken;
  expect(await pullStatus(owner)).toBe(401);
  server.setTime(start + milliseconds({ days: 90 }) - 1);
  expect((await post(server, 'refresh', { refreshToken })).status).toBe(200);
  server.advance(1);
  expect((await post(server, 'refresh', { refreshToken })).status).toBe(401);
});

test('a refresh token works until its successor is used, and signing out ends both tokens', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  const refresh = ({ refreshToken }) => post(server, 'refresh', { refreshToken });
  const lost = await refresh(owner.session);
  expect((await refresh(owner.session)).status).toBe(200);
  const latest = await refresh(lost.body);
  expect((await refresh(owner.session)).status).toBe(401);

  owner.session = latest.body;
  expect(await pullStatus(owner)).toBe(200);
  expect((await post(server, 'sign-out', latest.body)).status).toBe(204);
  expect([await pullStatus(owner), (await refresh(latest.body)).status]).toEqual([401, 401]);
});

test('a till token is renewed only as a till token, and cannot be made up', async () => {
  const server = await testServer();
  const [owner, other] = [await openShop(server), await openShop(server)];
  const refresh = (refreshToken) => post(server, 'refresh', { refreshToken });
  const tillToken = tillTokenOf(owner.session.refreshToken);
  const othersClaims = other.session.refreshToken.replace(/[^.]+$/, '');
  for (const madeUp of [
    tillToken.slice(0, -1),
    othersClaims + tillToken.split('.')[2],
    othersClaims,
  ]) {
    expect((await refresh(madeUp)).status).toBe(401);
  }

  const { body } = await refresh(tillToken);
  expect(body.member).not.toHaveProperty('payNote');
  for (const token of [body.accessToken, body.refreshToken]) expect(tillTokenOf(token)).toBe(token);
  expect((await post(server, 'sign-out', body)).status).toBe(204);
  expect(await pullStatus(owner)).toBe(401);
});

test('a recovery code sets a new password once, and ends the other sign-ins', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  const { identity } = owner.session.user;
  const body = {
    identity,
    password: 'teh-manis-hangat',
    recoveryCode: owner.session.recoveryCode.toLowerCase().replaceAll('-', ' '),
  };
  expect(await statusesOf(2, () => post(server, 'recover', body))).toEqual([200, 401]);
  expect(await pullStatus(owner)).toBe(401);
  expect((await post(server, 'sign-in', { identity, password: PASSWORD })).status).toBe(401);
  expect((await post(server, 'sign-in', body)).status).toBe(200);
});

test('ten wrong passwords hold up that identity, at that address, for 15 minutes', async () => {
  const server = await testServer();
  const { identity } = (await signUp(server)).session.user;
  const signIn = (password, more) => post(server, 'sign-in', { identity, password }, more);
  expect(await statusesOf(3, () => signIn(PASSWORD))).toEqual([200, 200, 200]);
  expect(await statusesOf(12, () => signIn('wrong'))).toEqual([...Array(10).fill(401), 429, 429]);
  await server.restart();
  const claimsOtherAddress = { headers: { 'x-forwarded-for': '192.0.2.9' } };
  expect(await signIn(PASSWORD, claimsOtherAddress)).toMatchObject({
    status: 429,
    headers: { 'retry-after': '900' },
  });
  expect((await signIn(PASSWORD, { address: '192.0.2.9' })).status).toBe(200);
  expect((await post(server, 'sign-in', { identity: newIdentity(), password: 'x' })).status).toBe(
    401,
  );
  server.advance(milliseconds({ minutes: 15 }));
  expect((await signIn(PASSWORD)).status).toBe(200);
});

test('ten wrong passwords do not block recovery, which ends the wait', async () => {
  const server = await testServer();
  const { user, recoveryCode } = (await signUp(server)).session;
  const body = { identity: user.identity, password: 'teh-manis-hangat', recoveryCode };
  expect((await statusesOf(11, () => post(server, 'sign-in', body))).at(-1)).toBe(429);
  expect((await post(server, 'recover', body)).status).toBe(200);
  expect((await post(server, 'sign-in', body)).status).toBe(200);
});

test('changing the password needs the old one, and ends every other sign-in', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  const { identity } = owner.session.user;
  const signIn = (password) => post(server, 'sign-in', { identity, password });
  const elsewhere = (await signIn(PASSWORD)).body;
  const newPassword = 'teh-manis-hangat';
  const change = (password) =>
    owner.request('POST', '/account/password', { password, newPassword });

  expect([(await change('wrong')).status, (await change(PASSWORD)).status]).toEqual([401, 204]);
  expect([await pullStatus(owner), (await post(server, 'refresh', elsewhere)).status]).toEqual([
    200, 401,
  ]);
  expect([(await signIn(PASSWORD)).status, (await signIn(newPassword)).status]).toEqual([401, 200]);
});

test('a new recovery code needs the password, and ends the old code', async () => {
  const server = await testServer();
  const user = await signUp(server);
  const renew = (password) => user.request('POST', '/account/recovery-code', { password });
  const recover = async ({ recoveryCode }) => {
    const body = { identity: user.session.user.identity, password: PASSWORD, recoveryCode };
    return (await post(server, 'recover', body)).status;
  };
  expect((await renew('wrong')).status).toBe(401);
  const { body } = await renew(PASSWORD);
  expect([await recover(user.session), await recover(body)]).toEqual([401, 200]);
});

test("behind a trusted proxy, wrong codes count against the client's own address", async () => {
  const server = await testServer({ trustProxy: 'loopback' });
  const body = { identity: newIdentity(), password: PASSWORD, recoveryCode: 'X' };
  const from = (address) =>
    post(server, 'recover', body, { headers: { 'x-forwarded-for': address } });
  expect(await statusesOf(11, (index) => from(`198.51.100.${index}, 192.0.2.1`))).toEqual([
    ...Array(10).fill(401),
    429,
  ]);
  expect((await from('192.0.2.2')).status).toBe(401);
});

test('an address gets 100 sign-ups an hour', async () => {
  const server = await testServer();
  const create = () =>
    post(server, 'sign-up', {
      identity: newIdentity(),
      password: PASSWORD,
      displayName: 'Kasir',
    });
  expect(await statusesOf(101, create)).toEqual([...Array(100).fill(201), 429]);
  server.advance(milliseconds({ hours: 1 }));
  expect((await create()).status).toBe(201);
});
