import { randomUUID } from 'node:crypto';
import { tillTokensOf } from '@cashier/core';
import { expect, test } from 'vitest';
import { bookkeeper } from '../testing/bookkeeper';
import { Client } from '../testing/client';
import { openDrawer } from '../testing/drawer';

test('nothing that a cashier or a till token reads has what was expected', async () => {
  const { server, owner, ani, budi, till, tea, shiftId } = await openDrawer();
  await till.sell([[tea, 3]], { shiftId });
  await ani.apply('shift.close', { id: shiftId, counted: 223_000 });
  await owner.apply('shift.close', { id: shiftId, counted: 223_000, note: 'Kurang 7000' });
  const ownersTill = new Client(server, { ...owner.session, ...tillTokensOf(owner.session) }, '');

  for (const client of [ani, budi, ownersTill]) {
    const [pulled, listed] = [await client.pull(), await client.get('/shifts')];
    expect(pulled.shifts).toMatchObject([{ id: shiftId, counted: 223_000 }]);
    expect(listed.items).toHaveLength(client === ani ? 1 : 0);
    expect(JSON.stringify([pulled, listed])).not.toMatch(/expected|difference|230000\b|Kurang/);
  }
});

test('a cashier counts their own drawer once, and a manager corrects it in its place', async () => {
  const { server, manager, ani, budi, shiftId: id, statusOf, ...shop } = await openDrawer();
  expect(await statusOf(budi, 'shift.close', { id, counted: 1 })).toBe(403);
  await ani.apply('shift.close', { id, counted: 20_000 });
  const { closedAt } = (await shop.report()).shift;
  server.advance(60_000);
  expect(await statusOf(ani, 'shift.close', { id, counted: 20_000 })).toBe(200);
  expect(await statusOf(ani, 'shift.close', { id, counted: 200_000 })).toBe(403);

  await manager.apply('shift.close', { id, counted: 200_000, note: 'Salah ketik' });
  expect((await shop.report()).shift).toMatchObject({
    ...{ closedAt, counted: 200_000, difference: 0 },
    counts: [{ counted: 20_000 }, { counted: 200_000, note: 'Salah ketik' }],
  });
  expect((await shop.books.report()).expenses).toBe(0);
});

test("a cashier's work offline is kept where a manager closed the shift meanwhile", async () => {
  const { server, manager, ani, till, shiftId: id, ice, ...shop } = await openDrawer();
  await manager.apply('shift.close', { id, counted: 185_000 });
  await till.record('expense.save', ice, server.now - 120_000);
  await ani.apply('shift.close', { id, counted: 180_000 }, server.now - 60_000);
  expect((await shop.report()).shift).toMatchObject({
    closedAt: new Date(server.now - 60_000).toISOString(),
    ...{ counted: 185_000, difference: 0, counts: [{}, { counted: 180_000 }] },
  });
  await shop.expectSoundBooks();
});

test("a cashier's cash in and out stays inside their own shift", async () => {
  const { ani, budi, books, till, shiftId, ice, statusOf } = await openDrawer();
  const taken = { from: 'cash', to: 'owner', amount: 1_000, shiftId };
  const rent = await books.spend(500_000);
  const own = await till.record('expense.save', ice);
  const expenses = [
    { shiftId: undefined },
    { paidFrom: 'bank' },
    { date: '2025-01-01' },
    { months: 3 },
    { covers: 'goods' },
    { id: rent },
    { id: own, amount: 1 },
    { id: own, note: 'x' },
  ];
  const moves = [
    { shiftId: null },
    { from: 'bank' },
    { to: 'bank' },
    { fee: 1 },
    { at: '2025-01-01T00:00:00Z' },
  ];
  for (const change of expenses) {
    expect(await statusOf(ani, 'expense.save', { ...ice, ...change }), JSON.stringify(change)).toBe(
      403,
    );
  }
  for (const change of moves) {
    expect(await statusOf(ani, 'money.move', { ...taken, ...change }), JSON.stringify(change)).toBe(
      403,
    );
  }
  const both = async (client, fields = {}) => [
    await statusOf(client, 'expense.save', { ...ice, ...fields }),
    await statusOf(client, 'money.move', { ...taken, ...fields }),
  ];
  expect(await both(ani)).toEqual([200, 200]);
  expect(await both(ani, { shiftId: randomUUID() })).toEqual([422, 422]);
  expect(await both(budi)).toEqual([403, 403]);
  await ani.apply('shift.close', { id: shiftId, counted: 0 });
  expect(await both(ani)).toEqual([403, 403]);
  expect(await both(books.client)).toEqual([200, 200]);
  expect(await statusOf(ani, 'expense.save', { ...ice, id: own })).toBe(200);
});

test('an expense from the drawer covers what its category does', async () => {
  const { books, till, ice } = await openDrawer();
  await books.record('expense.save', { ...ice, covers: 'goods' });
  const id = await till.record('expense.save', ice);
  expect(await books.list('/expenses')).toContainEqual(
    expect.objectContaining({ id, covers: 'goods' }),
  );
});

test('the owner is shown cash that a cashier says they took, until it is cancelled', async () => {
  const { ani, books, till, shiftId, checks } = await openDrawer();
  await books.moveMoney('cash', 'owner', 1, { shiftId });
  await till.moveMoney('owner', 'cash', 2, { shiftId });
  const id = await till.moveMoney('cash', 'owner', 100_000, { shiftId });
  expect(await checks('ownerTook')).toMatchObject([{ memberId: ani.member.id, amount: 100_000 }]);
  await books.record('money.cancel', { id, reason: 'Tidak' });
  expect(await checks('ownerTook')).toEqual([]);
});

test('the owner is shown a float unlike the last close on its device, until that is explained', async () => {
  const { server, ani, budi, books, shiftId, checks } = await openDrawer();
  const { now } = server;
  await ani.apply('shift.close', { id: shiftId, counted: 430_000 }, now - 9_000);
  await bookkeeper(budi).record('shift.open', { float: 7, deviceId: randomUUID() }, now - 5_000);
  const next = await bookkeeper(budi).record('shift.open', { float: 200_000 }, now - 3_000);
  expect(await checks('oddFloat')).toMatchObject([{ shiftId: next, unexplained: -230_000 }]);
  await books.moveMoney('cash', 'owner', 230_000, { at: new Date(now - 3_000).toISOString() });
  expect(await checks('oddFloat')).toEqual([]);
});
