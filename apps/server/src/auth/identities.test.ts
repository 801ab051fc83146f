import { expect, test } from 'vitest';
import { testServer } from '../testing/server';
import { openShop, PASSWORD, signUp } from '../testing/shop';
import { hashPassword } from './secrets';

const post = (server, url, body) => server.send({ method: 'POST', url: `/auth/${url}`, body });
const whoSignsIn = async (server, identity, password = PASSWORD) =>
  (await post(server, 'sign-in', { identity, password })).body.user?.id;

/** An account whose number is stored as it was typed, as release 0.1.0 did. */
async function storedAsTyped(server, identity, password = PASSWORD) {
  const client = await signUp(server);
  await server.database.db
    .updateTable('users')
    .set({ identity, passwordHash: await hashPassword(password) })
    .where('id', '=', client.session.user.id)
    .execute();
  return client;
}

test.each([
  [' Toko@Example.com ', 'toko@example.COM'],
  ['0812-3456 7890', '081234567890'],
  ['0812 3456 7890', '+62 812-3456-7890'],
  ['+62 (0)812.3456.7890', '6281234567890'],
  ['(021) 555-1234', '+62215551234'],
  ['+60 12-345 6789', '+60 012 345 6789'],
])('%s and %s are one identity', async (typed, retyped) => {
  const server = await testServer();
  const { session } = await signUp(server, typed);
  const again = { identity: retyped, password: PASSWORD, displayName: 'Lain' };
  expect(await whoSignsIn(server, retyped)).toBe(session.user.id);
  expect((await post(server, 'sign-up', again)).status).toBe(409);
});

test('the same digits in another country are another identity', async () => {
  const server = await testServer();
  await storedAsTyped(server, '0123456789');
  expect(await whoSignsIn(server, '+60123456789')).toBeUndefined();
});

test('a number that was stored as typed opens by any form, and is taken', async () => {
  const server = await testServer();
  const [usual, odd] = [
    await storedAsTyped(server, '081234567890'),
    await storedAsTyped(server, '+999123456'),
  ];
  expect(await whoSignsIn(server, '+62 812 3456 7890')).toBe(usual.session.user.id);
  expect(await whoSignsIn(server, '+999123456')).toBe(odd.session.user.id);
  await expect(signUp(server, '+6281234567890')).rejects.toThrow('identity_taken');
});

test('two accounts that have become one number each keep their way in', async () => {
  const server = await testServer();
  const [national, international, bare] = [
    await storedAsTyped(server, '081234567890'),
    await storedAsTyped(server, '+6281234567890'),
    await storedAsTyped(server, '6281234567890', 'teh-manis-hangat'),
  ].map(({ session }) => session);
  expect(await whoSignsIn(server, '0812 3456 7890')).toBe(national.user.id);
  expect(await whoSignsIn(server, '+62 812 3456 7890')).toBe(international.user.id);
  expect(await whoSignsIn(server, '0812 3456 7890', 'teh-manis-hangat')).toBe(bare.user.id);

  const { recoveryCode } = international;
  const recovery = { identity: '081234567890', recoveryCode, password: 'es-jeruk-dingin' };
  expect((await post(server, 'recover', recovery)).body.user.id).toBe(international.user.id);
});

test('an invitation reaches its number in any form, and replaces one in another form', async () => {
  const server = await testServer();
  const owner = await openShop(server);
  const invitee = await storedAsTyped(server, '081234567890');
  const invite = (identity) =>
    owner.post('/business/invitations', { identity, displayName: 'Kasir', role: 'cashier' });
  const join = async (code) => (await invitee.request('POST', '/business/join', code)).status;
  const earlier = await invite('0812 3456 7890');
  await server.database.db.updateTable('invitations').set({ identity: '081234567890' }).execute();
  const later = await invite('+62 812-3456-7890');
  expect([await join(earlier), await join(later)]).toEqual([422, 200]);
});

test('wrong passwords count against the number, whatever its form', async () => {
  const server = await testServer();
  await signUp(server, '081234567890');
  for (let tries = 0; tries < 10; tries++) await whoSignsIn(server, '081234567890', 'wrong');
  const signIn = { identity: '+6281234567890', password: PASSWORD };
  expect((await post(server, 'sign-in', signIn)).status).toBe(429);
});
