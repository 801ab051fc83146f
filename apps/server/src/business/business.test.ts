import { randomUUID } from 'node:crypto';
import { milliseconds } from 'date-fns';
import { expect, test } from 'vitest';
import { bookkeeper } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { addStaff, newIdentity, openShop, signUp } from '../testing/shop';
import { dayStart } from './time-zone';

test('an invitation needs its identity and its code, and works for 7 days', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  const invite = (identity) =>
    owner.post('/business/invitations', {
      identity,
      displayName: 'Kasir Pagi',
      role: 'cashier',
      shiftStart: '8.00',
    });
  const [prompt, slow] = [await signUp(server), await signUp(server)];
  const replaced = await invite(prompt.session.user.identity);
  const [first, second] = [
    await invite(prompt.session.user.identity),
    await invite(slow.session.user.identity),
  ];
  const join = async (client, code) => (await client.request('POST', '/business/join', code)).body;
  const wrong = { error: { code: 'wrong_code', field: 'code' } };

  server.advance(milliseconds({ days: 7 }) - 1);
  expect(await join(prompt, replaced)).toMatchObject(wrong);
  expect(await join(slow, first)).toMatchObject(wrong);
  expect((await join(prompt, { code: first.code.toLowerCase() })).member).toMatchObject({
    displayName: 'Kasir Pagi',
    role: 'cashier',
    shiftStart: '08:00',
  });
  server.advance(1);
  for (let tries = 1; tries < 10; tries++) expect(await join(slow, second)).toMatchObject(wrong);
  expect((await join(slow, second)).error.code).toBe('too_many_attempts');
});

test('the owner lists the open invitations, and withdraws one', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  const invite = (identity, by = owner) =>
    by.post('/business/invitations', { identity, displayName: 'Kasir', role: 'cashier' });
  const listed = async (by = owner) => (await by.get('/business/invitations')).items;
  await invite(newIdentity());
  server.advance(milliseconds({ days: 7 }));
  await addStaff(owner, 'manager');
  const invitee = await signUp(server, '0812 3456 7890');
  const code = await invite('081234567890');
  const other = await openShop(server);
  await invite('081234567890', other);
  expect(await listed()).toMatchObject([
    { identity: '+6281234567890', role: 'cashier', expiresAt: '2026-01-29T03:00:00.000Z' },
  ]);

  await owner.request('DELETE', '/business/invitations', { identity: '0812-3456-7890' });
  expect([await listed(), (await listed(other)).length]).toEqual([[], 1]);
  expect((await invitee.request('POST', '/business/join', code)).status).toBe(422);
});

test('a double tap creates one business, and an unknown time zone none', async () => {
  const user = await signUp(await testServer(), newIdentity());
  const create = (timeZone) =>
    user.request('POST', '/business', { name: 'Toko', type: 'retail', taxRatePct: 0, timeZone });
  expect((await create('Asia/Bandung')).body.error.field).toBe('timeZone');
  const replies = await Promise.all([create('UTC'), create('UTC')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test.each(['product', 'spend'])('the currency is fixed after the first %s', async (action) => {
  const owner = await openShop(await testServer());
  await owner.apply('business.update', { currency: 'usd' });
  await bookkeeper(owner)[action](action === 'spend' ? 100 : {});
  await owner.apply('business.update', { currency: 'USD', name: 'Toko' });
  expect((await owner.send('business.update', { currency: 'IDR', name: 'Lain' })).error.code).toBe(
    'currency_fixed',
  );
  expect((await owner.pull()).businesses).toMatchObject([{ currency: 'USD', name: 'Toko' }]);
});

test('there is always exactly one active owner', async () => {
  const owner = await openShop(await testServer());
  const { member } = await addStaff(owner, 'manager');
  const { id } = owner.member;
  for (const edit of [
    { id, role: 'manager' },
    { id, active: false },
    { id: member.id, role: 'owner' },
  ]) {
    expect((await owner.send('member.update', edit)).error.code).toBe('owner_fixed');
  }
});

test('each device has a prefix of its own, the same on a repeat', async () => {
  const owner = await openShop(await testServer());
  const ids = Array.from(
    { length: 400 },
    (_, index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
  );
  const register = () =>
    Promise.all(ids.map(async (id) => (await owner.post('/devices', { id })).prefix));
  const prefixes = await register();
  expect(new Set(prefixes).size).toBe(ids.length);
  expect(prefixes.join('')).toMatch(/^[A-Z]+$/);
  expect(await register()).toEqual(prefixes);
  expect(prefixes).not.toContain((await owner.post('/devices', { id: randomUUID() })).prefix);
});

test.each([
  ['Asia/Jakarta', '2026-02-01', '2026-01-31T17:00:00Z'],
  ['America/Santiago', '2026-09-06', '2026-09-06T04:00:00Z'],
  ['America/Santiago', '2026-04-05', '2026-04-05T04:00:00Z'],
  ['America/Havana', '2026-11-01', '2026-11-01T04:00:00Z'],
])('in %s, %s starts at %s', (timeZone, date, start) => {
  expect(dayStart(date, timeZone)).toBe(Date.parse(start));
});
