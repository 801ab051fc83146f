import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { phoneOf } from './support/phone';
import { BOSS, sharedTill } from './support/shared-till';
import { HOUR, salesInBooks } from './support/shop';

test('people take turns offline, across a restart and a sign-out, each under their name', async () => {
  const { phone, owner, ani, tea, toAni } = await sharedTill();
  const shift = { id: randomUUID(), float: 0, deviceId: phone.app.installation.id() };
  await phone.app.submit('shift.open', shift);
  await phone.sync();
  phone.network.offline = true;

  await toAni();
  const first = await phone.sell(tea);
  await phone.app.signOut();
  await phone.restart();
  expect(phone.session.phase).toBe('signed_out');
  await phone.app.takeOver(owner.member.id, BOSS);
  expect(phone.session).toMatchObject({ phase: 'ready', byPin: true, member: { role: 'cashier' } });
  const second = await phone.sell(tea);
  expect(phone.stockOf(tea)).toBe(8);

  phone.network.offline = false;
  await phone.sync();
  expect(await salesInBooks(owner)).toMatchObject([
    { id: second.id, memberId: owner.member.id, shiftId: shift.id },
    { id: first.id, memberId: ani.member.id, shiftId: shift.id },
  ]);
  // An emptied outbox does not end the sign-in behind a PIN.
  await toAni();
  await phone.sync();
  expect(phone.session.member?.id).toBe(ani.member.id);
  expect(phone.unsent).toEqual([]);
});

test('five wrong PINs ask for the password, whatever they were for and across a restart', async () => {
  const { phone, owner, toAni } = await sharedTill();
  const { id } = owner.member;
  await toAni();
  for (const left of ['4', '3', '2', '1']) {
    await expect(phone.app.takeOver(id, '0000')).rejects.toMatchObject({ values: { left } });
    await phone.restart();
  }
  const guess = phone.app.pins.approve(id, '0000', { kind: 'sale.void', id });
  await expect(guess).rejects.toMatchObject({ code: 'pin_locked' });
  await phone.restart();
  await expect(phone.app.takeOver(id, BOSS)).rejects.toMatchObject({ code: 'pin_locked' });

  await phone.signIn(owner);
  await phone.app.takeOver(id, BOSS);
  expect(phone.session.byPin).toBe(true);
});

test('a removed PIN ends its sign-in, and the last takes the catalogue with it', async () => {
  const { phone, owner, ani } = await sharedTill();
  await phone.app.pins.remove();
  await phone.signIn(ani);
  await phone.app.pins.remove();
  await phone.app.signOut();
  await phone.sync();
  expect([...phone.tokens.keys()]).toEqual([]);
  expect(phone.app.cache.rows().products.size).toBe(0);
  await expect(phone.app.takeOver(owner.member.id, BOSS)).rejects.toThrow();
});

test('a deactivated member loses their PIN, and the device their sign-in', async () => {
  const { phone, server, owner, ani, toAni } = await sharedTill();
  await owner.apply('member.update', { id: ani.member.id, active: false });
  await phone.sync();
  await expect(toAni()).rejects.toMatchObject({ code: 'pin_locked' });
  server.advance(2 * HOUR);
  await phone.sync();
  expect([...phone.tokens.keys()]).toHaveLength(2);
  expect(phone.app.signIns.signInOf(ani.member.id)).toBeUndefined();
});

test('a lost device is signed out with its PINs, and its unsent sales can be rescued', async () => {
  const { phone, owner, ani, tea, toAni } = await sharedTill();
  const home = await phoneOf(owner);
  const id = phone.app.installation.id();
  const memberIdsThere = async () =>
    (await home.app.signIns.api.devices()).items.find((device) => device.id === id)?.memberIds;
  expect(await memberIdsThere()).toEqual([ani.member.id, owner.member.id].sort());
  await toAni();
  await phone.sync();
  phone.network.offline = true;
  const sale = await phone.sell(tea);

  await home.app.signIns.api.signOutDevice(id);
  expect(await memberIdsThere()).toEqual([]);
  phone.network.offline = false;
  await phone.sync();
  expect(phone.session.phase).toBe('signed_out');
  expect([...phone.tokens.keys()]).toEqual([]);
  expect(phone.app.pins.holders()).toEqual([]);
  expect(await salesInBooks(owner)).toEqual([]);

  await phone.signIn(owner);
  expect(await phone.app.sync.rescue([sale.id])).toBe(1);
  expect(await salesInBooks(owner)).toMatchObject([{ id: sale.id, memberId: ani.member.id }]);
});
