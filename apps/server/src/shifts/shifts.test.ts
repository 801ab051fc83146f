import { randomUUID } from 'node:crypto';
import { entriesUnder } from '@cashier/core';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { checkBooks, rebuildBooks } from '../books/check';
import { salePayloadOf } from '../testing/bookkeeper';
import { openDrawer } from '../testing/drawer';

const HOUR = 3_600_000;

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
