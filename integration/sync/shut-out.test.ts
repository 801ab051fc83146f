import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { purgeDue } from '../../apps/server/src/deletion/purge';
import { Phone, phoneOf } from './support/phone';
import {
  addStaff,
  DAY,
  idsOf,
  MINUTE,
  openShop,
  PNG,
  salesInBooks,
  shopWithPhone,
} from './support/shop';

const anExpense = () => ({ id: randomUUID(), date: '2026-01-15', category: 'Sewa', amount: 9 });
const setActive = (owner, { member }, active) =>
  owner.apply('member.update', { id: member.id, active });

async function inviteElsewhere({ server, session }) {
  const otherOwner = await openShop(server, { name: 'Toko Lain' });
  const invitation = { identity: session.user.identity, displayName: 'Baru', role: 'manager' };
  return { otherOwner, code: await otherOwner.post('/business/invitations', invitation) };
}

/** What the server answers to a report asked for with each token on the phone, or a renewed one. */
async function reportStatuses(server, phone) {
  const stored = [...phone.tokens.values()].flatMap((text) => Object.values(JSON.parse(text).data));
  const statuses = new Set();
  for (const token of stored) {
    const renewal = { method: 'POST', url: '/auth/refresh', body: { refreshToken: token } };
    const accessToken = (await server.send(renewal)).body.accessToken ?? token;
    const url = '/reports?from=2026-01-15&to=2026-01-15';
    const headers = { authorization: `Bearer ${accessToken}` };
    statuses.add((await server.send({ method: 'GET', url, headers })).status);
  }
  return [...statuses];
}

test("a deactivated member's device says so, drops its records and takes no new work", async () => {
  const { owner, user, phone, tea } = await shopWithPhone('manager');
  const sent = await phone.sell(tea);
  await phone.sync();
  const waiting = await phone.sell(tea);
  await setActive(owner, user, false);
  for (let round = 0; round < 6; round++) await phone.sync();

  phone.network.offline = true;
  for (const open of [() => phone, () => phone.restart()]) {
    await open();
    expect(phone.session.phase).toBe('deactivated');
    expect(phone.disk.text('cache/rows')).toBe('');
    await expect(phone.sell(tea)).rejects.toThrow();
    await expect(phone.app.submit('sale.void', { id: sent.id, reason: 'Batal' })).rejects.toThrow();
  }
  expect(phone.unsent).toMatchObject([{ id: waiting.id, attempts: 1 }]);

  phone.network.heal();
  await setActive(owner, user, true);
  await phone.tick();
  await phone.sync();
  expect([phone.session.phase, phone.statusOf(waiting)]).toEqual(['ready', 'completed']);
});

test('a deactivated member signs in to delete their account', async () => {
  const { server, owner, user } = await shopWithPhone('cashier');
  await setActive(owner, user, false);
  const phone = await (await new Phone(server).restart()).signIn(user);
  expect(phone.session.phase).toBe('deactivated');

  await phone.app.deleteAccount({ password: user.password });
  expect((await owner.pull()).members).toContainEqual(expect.objectContaining({ userId: null }));
});

test('a deactivated member joins another business, which gets none of their old items', async () => {
  const { owner, user, phone } = await shopWithPhone('manager');
  const [forgotten, signedOut] = [await phoneOf(user), await phoneOf(user)];
  for (const each of [phone, forgotten, signedOut]) {
    await each.app.submit('expense.save', anExpense());
    await each.app.submit('attendance.clock_in', { offline: true });
  }
  await signedOut.app.signOut();
  await setActive(owner, user, false);
  await phone.sync();

  const { otherOwner, code } = await inviteElsewhere(user);
  await phone.app.join(code);
  for (const each of [phone, forgotten, forgotten, signedOut]) await each.sync();
  for (const each of [phone, forgotten]) {
    expect(each.session).toMatchObject({ phase: 'ready', business: { name: 'Toko Lain' } });
    expect(each.unsent).toHaveLength(2);
  }
  expect(await otherOwner.pull()).toMatchObject({ expenses: [], attendance: [] });
});

test('a wrong code does not pass for a join, since a deactivated member has a business', async () => {
  const { owner, user, phone } = await shopWithPhone('cashier');
  await setActive(owner, user, false);
  await phone.sync();
  await expect(phone.app.join({ code: 'SALAH' })).rejects.toThrow('wrong_code');
});

test("a proxy's 403 deactivates nobody", async () => {
  const { phone, tea } = await shopWithPhone('cashier');
  phone.network.forbidden = true;
  await phone.sync();
  expect([phone.session.phase, phone.stockOf(tea)]).toEqual(['ready', 10]);
});

test('the owner deactivates a member from their device while deletion is pending', async () => {
  const { owner, phone } = await shopWithPhone();
  const cashier = await addStaff(owner, 'cashier');
  const { id } = cashier.member;
  await phone.app.requestDeletion({ password: owner.password });
  await expect(phone.app.submit('member.update', { id, role: 'manager' })).rejects.toThrow(
    'read_only',
  );
  await phone.app.submit('member.update', { id, active: false });
  await phone.sync();

  expect((await cashier.request('GET', '/sync/pull')).status).toBe(403);
  for (const edit of [{ active: true }, { active: false, payNote: 'Lunas' }]) {
    expect((await owner.send('member.update', { id, ...edit })).error?.code).toBe('read_only');
  }
});

test.each([
  ['owner', 'signed in', 'signed_out'],
  ['cashier', 'signed in', 'no_business'],
  ['cashier', 'signed out', 'signed_out'],
] as const)(
  'a purged business leaves the device of its %s, %s, that never heard of the deletion',
  async (role, state, phase) => {
    const { server, owner, phone, tea } = await shopWithPhone(role);
    await phone.sell(tea);
    await phone.sync();
    await phone.sell(tea);
    await phone.app.submit('attendance.clock_in', { offline: true });
    await phone.app.attachPhoto({ type: 'selfie' }, PNG);
    if (state === 'signed out') await phone.app.signOut();
    await owner.post('/business/deletion');
    server.advance(30 * DAY);
    await purgeDue(server.database, server.now);
    await phone.sync();

    expect(phone.session.phase).toBe(phase);
    expect(phone.disk.text()).not.toMatch(/Warung Kopi|Teh/);
    expect([phone.unsent, phone.photos.size, phone.app.signIns.leaving()]).toEqual([[], 0, []]);
  },
);

test('a server that has never known the business takes nothing off the device', async () => {
  const { server, phone, tea } = await shopWithPhone();
  const sale = await phone.sell(tea);
  await server.stop();
  await server.start();
  await phone.sync();
  server.advance(DAY);
  await phone.sync();
  expect(idsOf(phone.unsent)).toEqual([sale.id]);
});

test('an owner who signs out offline leaves only a till token, which sends their sales', async () => {
  const { server, owner, phone, tea } = await shopWithPhone();
  phone.network.offline = true;
  await phone.app.submit('expense.save', anExpense());
  await phone.app.attachPhoto({ type: 'product', id: tea.id }, PNG);
  const sale = await phone.sell(tea);
  await phone.app.signOut();
  expect(await reportStatuses(server, phone)).toEqual([403]);

  server.advance(20 * MINUTE);
  phone.network.heal();
  await phone.signIn(await addStaff(owner, 'cashier'));
  await phone.sync();
  expect(await salesInBooks(owner)).toMatchObject([{ id: sale.id, memberId: owner.member.id }]);
  expect(phone.unsent).toMatchObject([
    { kind: 'expense.save', attempts: 0 },
    { kind: 'photo.upload', attempts: 0 },
  ]);
  expect(await reportStatuses(server, phone)).toEqual([403]);

  await phone.signIn(owner);
  await phone.sync();
  expect([phone.unsent, (await owner.pull()).expenses.length]).toEqual([[], 1]);
});

test('a renewal that is answered after the sign-out stores no full token', async () => {
  const { server, phone } = await shopWithPhone();
  await phone.app.submit('expense.save', anExpense());
  server.advance(20 * MINUTE);
  phone.network.on('/auth/refresh', async (_, deliver) => {
    const reply = await deliver();
    await phone.app.signOut();
    phone.network.offline = true;
    return reply;
  });
  await phone.app.signIns.api.sales({}).catch(() => undefined);
  expect(await reportStatuses(server, phone)).toEqual([403]);
});

test('the full token that release 0.1.0 kept after a sign-out is gone once the app opens', async () => {
  const { server, owner, phone, tea } = await shopWithPhone();
  phone.network.offline = true;
  const sale = await phone.sell(tea);
  const [key] = phone.tokens.keys();
  await phone.app.signOut();
  const { accessToken, refreshToken } = owner.session;
  phone.tokens.set(key, JSON.stringify({ version: 1, data: { accessToken, refreshToken } }));

  await phone.restart();
  expect(await reportStatuses(server, phone)).toEqual([403]);
  phone.network.heal();
  await phone.sync();
  expect(idsOf(await salesInBooks(owner))).toEqual([sale.id]);
});
