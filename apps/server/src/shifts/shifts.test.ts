import { randomUUID } from 'node:crypto';
import { entriesUnder, tillTokensOf } from '@cashier/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { checkBooks, rebuildBooks } from '../books/check';
import { dayAt } from '../business/time-zone';
import { bookkeeper, salePayloadOf } from '../testing/bookkeeper';
import { Client } from '../testing/client';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

const HOUR = 3_600_000;

async function openDrawer(float = 200_000) {
  const server = await testServer();
  const owner = await openShop(server);
  await owner.apply('business.update', { useShifts: true });
  const [manager, ani, budi] = [
    await addStaff(owner, 'manager'),
    await addStaff(owner, 'cashier'),
    await addStaff(owner, 'cashier'),
  ];
  const [books, till] = [bookkeeper(owner), bookkeeper(ani)];
  const tea = await books.product({ price: 10_000, trackStock: false }, server.now - 50 * HOUR);
  const shiftId = await till.record('shift.open', { float }, server.now - HOUR);
  const today = dayAt(server.now, owner.business.timeZone);
  const ice = { date: today, category: 'Es', amount: 15_000, paidFrom: 'cash', shiftId };
  const statusOf = async (client, kind, payload, at?) =>
    (await client.push([client.item(kind, { id: randomUUID(), ...payload }, at)]))[0].status;
  return {
    ...{ server, owner, manager, ani, budi, books, till, tea, shiftId, today, ice, statusOf },
    report: (id = shiftId) => owner.get(`/shifts/${id}`),
    checks: async (kind) =>
      (await owner.get(`/checks?kind=${kind}`)).items.map(({ facts }) => facts),
    expectSoundBooks: async () =>
      expect(await checkBooks(server.database, owner.business.id)).toEqual([]),
  };
}

test('a shift expects its float and its cash, and what is missing is an expense', async () => {
  const { ani, books, till, tea, shiftId, today, ice, ...shop } = await openDrawer();
  await till.sell([[tea, 35]], { shiftId });
  await till.sell([[tea, 9]], { shiftId, paymentMethod: 'ewallet' });
  await till.record('expense.save', ice);
  await till.moveMoney('cash', 'owner', 100_000, { shiftId });
  await ani.apply('shift.close', { id: shiftId, counted: 430_000 });

  const figures = { float: 200_000, expected: 435_000, counted: 430_000, difference: -5_000 };
  expect(await books.list(`/shifts?from=${today}&to=${today}`)).toMatchObject([
    { id: shiftId, memberId: ani.member.id, ...figures },
  ]);
  expect((await books.report()).expenses).toBe(20_000);
  expect((await books.balance()).accounts).toContainEqual(
    expect.objectContaining({ id: 'cash', balance: 230_000 }),
  );
  const report = await shop.report();
  expect(report).toMatchObject({ sales: { count: 2, amount: 440_000 }, cashSales: 350_000 });
  expect(report.methods).toEqual([
    { method: 'cash', count: 1, amount: 350_000 },
    { method: 'ewallet', count: 1, amount: 90_000 },
  ]);
  expect(entriesUnder('cashOut', report).amount).toBe(-115_000);
  expect(await books.list('/postings?account=cashDifference')).toMatchObject([
    { recordId: shiftId, kind: 'shift.close', amount: 5_000, shift: figures },
  ]);
  expect(await books.list(`/reports/shifts?from=${today}&to=${today}`)).toEqual([
    { memberId: ani.member.id, count: 1, short: -5_000, over: 0, difference: -5_000 },
  ]);
  await shop.expectSoundBooks();
});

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

test('a sale is taken for a closed or unknown shift, and puts the difference right', async () => {
  const { server, ani, books, till, tea, shiftId, ...shop } = await openDrawer();
  await ani.apply('shift.close', { id: shiftId, counted: 220_000 });
  expect((await books.report()).expenses).toBe(-20_000);
  const late = await till.sell([[tea, 2]], { shiftId, at: server.now - 1_000 });
  expect((await shop.report()).shift).toMatchObject({ expected: 220_000, difference: 0 });
  expect((await books.report()).expenses).toBe(0);

  await books.record('sale.payments', { id: late, payments: [{ method: 'card', amount: 20_000 }] });
  expect((await shop.report()).shift.difference).toBe(20_000);

  const id = randomUUID();
  await till.sell([[tea, 1]], { shiftId: id });
  await till.record('shift.open', { id, float: 5_000 });
  expect((await shop.report(id)).shift).toMatchObject({ expected: 15_000, difference: null });
  await shop.expectSoundBooks();
});

test('the report lists refunds, voids, instalments and deliveries', async () => {
  const { books, till, tea, shiftId, ...shop } = await openDrawer();
  const sale = salePayloadOf([[tea, 5]], { shiftId });
  await till.record('sale.create', sale);
  const lines = [{ lineId: sale.lines[0]!.id, qty: 1, restock: false }];
  for (const [method, amount] of [
    ['cash', 10_000],
    ['transfer', 9_000],
  ]) {
    await books.record('sale.refund', {
      saleId: sale.id,
      lines,
      method,
      amount,
      reason: 'Basi',
      shiftId,
    });
  }
  await books.voidSale(await till.sell([[tea, 7]], { shiftId }));
  await till.moveMoney(await till.contact('customer'), 'cash', 4_000, { shiftId });
  const delivery = { productId: (await books.product()).id, qty: 2, paidFrom: 'cash' };
  const replaces = await books.record('stock.in', { ...delivery, totalCost: 300_000, shiftId });
  await books.record('stock.in', { ...delivery, totalCost: 30_000, replaces });

  const report = await shop.report();
  const terms = ['refunds', 'cashRefunds', 'cashIn', 'cashOut'] as const;
  expect(terms.map((term) => entriesUnder(term, report).amount)).toEqual([
    -19_000, -10_000, 4_000, -30_000,
  ]);
  expect(report).toMatchObject({
    voided: { count: 1, amount: 70_000 },
    shift: { expected: 214_000 },
  });
  expect(await books.list(`/sales?shiftId=${shiftId}&status=completed`)).toMatchObject([
    { id: sale.id, shiftId },
  ]);
  await shop.expectSoundBooks();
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

test('a mistyped float is corrected after the close, and leaves no difference', async () => {
  const { manager, ani, shiftId: id, ...shop } = await openDrawer(20_000);
  await ani.apply('shift.close', { id, counted: 200_000 });
  await manager.apply('shift.float', { id, float: 200_000 });
  await ani.apply('shift.open', { id, float: 20_000 });
  expect((await shop.report()).shift).toMatchObject({
    float: 200_000,
    firstFloat: 20_000,
    difference: 0,
  });
  expect((await shop.books.report()).expenses).toBe(0);
  await shop.expectSoundBooks();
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

test('a damaged drawer total is found and rebuilt', async () => {
  const { server, owner, ani, till, tea, shiftId, ...shop } = await openDrawer();
  await till.sell([[tea, 1]], { shiftId });
  await ani.apply('shift.close', { id: shiftId, counted: 209_000 });
  await server.database.write(async (db) => {
    await sql`update "shiftCash" set "amount" = 5`.execute(db);
    await sql`update "shifts" set "expected" = 3`.execute(db);
  });
  expect((await checkBooks(server.database, owner.business.id)).join()).toMatch(/The shift opened/);
  await rebuildBooks(server.database, owner.business.id);
  expect((await shop.report()).shift.difference).toBe(-1_000);
  await shop.expectSoundBooks();
});

test('a forgotten expense stands at the close, so a count of cash since then holds', async () => {
  const { server, ani, books, shiftId, ice, statusOf, ...shop } = await openDrawer();
  const enteredAt = new Date(server.now).toISOString();
  expect(await statusOf(ani, 'expense.save', { ...ice, enteredAt })).toBe(403);
  await ani.apply('shift.close', { id: shiftId, counted: 185_000 });
  server.advance(HOUR);
  await books.countMoney('cash', 185_000);
  server.advance(HOUR);
  await books.record('expense.save', { ...ice, enteredAt });

  expect((await shop.report()).shift.difference).toBe(0);
  expect((await books.balance()).money).toBe(185_000);
  await shop.expectSoundBooks();
});
