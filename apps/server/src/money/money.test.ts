import { expect, it } from 'vitest';
import { idOf } from '../testing/bookkeeper';
import { openShopForEachTest, server, shop } from '../testing/each-shop';

const HOUR = 3_600_000;

openShopForEachTest();

const accounts = async () =>
  Object.fromEntries((await shop.balance()).accounts.map(({ id, balance }) => [id, balance]));

async function onCredit(customer: string, amount: number, terms = {}) {
  const sold = { paymentMethod: 'credit', customerId: idOf(customer), ...terms };
  return shop.sell([[await shop.service(amount), 1]], sold);
}

it('keeps a kasbon, its instalment and what is given up', async () => {
  const [rice, sari] = [await shop.product(), await shop.contact('customer')];
  await shop.stockIn(rice, 10, 6_000);
  await shop.sell([[rice, 5]], { paymentMethod: 'credit', customerId: idOf(sari) });
  await shop.moveMoney(sari, 'cash', 20_000);
  await shop.moveMoney(sari, 'loss', 5_000);
  expect(await shop.balance()).toMatchObject({ money: 20_000, receivables: 25_000 });
  expect(await shop.report()).toMatchObject({
    netProfit: 15_000,
    expenseBreakdown: [{ source: 'loss', amount: 5_000 }],
    paymentBreakdown: [{ method: 'credit', count: 1, amount: 50_000 }],
  });
  expect((await shop.client.pull()).contacts).toMatchObject([{ owes: 25_000 }]);
  expect(await shop.list(`/postings?place=${sari}`)).toMatchObject([
    { kind: 'money.move', amount: -5_000, balanceAfter: 25_000, other: 'loss' },
    { kind: 'money.move', amount: -20_000, balanceAfter: 30_000, other: 'cash' },
    { kind: 'sale.create', amount: 50_000, balanceAfter: 50_000, sale: { number: 'A-0001' } },
  ]);
});

it('holds a down payment as a deposit until the job is done', async () => {
  const sari = await shop.contact('customer');
  await shop.moveMoney(sari, 'cash', 200_000);
  expect(await shop.balance()).toMatchObject({ deposits: 200_000, receivables: 0 });
  expect((await shop.report()).sales).toBe(0);

  const payments = [
    { method: 'credit', amount: 200_000 },
    { method: 'cash', amount: 150_000 },
  ];
  await onCredit(sari, 350_000, { payments });
  expect(await shop.balance()).toMatchObject({ money: 350_000, deposits: 0, receivables: 0 });
  expect((await shop.report()).sales).toBe(350_000);
  expect(await shop.list('/debts')).toEqual([]);
  expect(await shop.list('/sales?paymentMethod=cash')).toHaveLength(1);
});

it('books what the household takes as drawings, not as a cost', async () => {
  const rice = await shop.product();
  await shop.stockIn(rice, 10, 6_000);
  await shop.sell([[rice, 5]]);
  await shop.moveMoney('cash', 'owner', 30_000);
  await shop.record('stock.out', { productId: rice.id, qty: 2, use: 'owner' });
  expect((await shop.report()).profit).toBe(20_000);
  expect(await shop.balance()).toMatchObject({ drawings: 42_000, money: 20_000, stock: 18_000 });
  expect(await shop.list('/postings?place=owner')).toMatchObject([
    { kind: 'stock.out', amount: 12_000, balanceAfter: -18_000 },
    { kind: 'money.move', amount: 30_000 },
    { kind: 'stock.in', amount: -60_000 },
  ]);
});

it("takes a delivery app's fees", async () => {
  const accountId = await shop.record('account.save', { name: 'GoFood', method: 'ewallet' });
  const payments = [{ method: 'ewallet', amount: 100_000, accountId, fee: 20_000 }];
  await shop.sell([[await shop.service(100_000), 1]], { paymentMethod: 'ewallet', payments });
  await shop.moveMoney(accountId, 'bank', 80_000, { fee: 2_500 });
  expect(await shop.report()).toMatchObject({
    sales: 100_000,
    expenseBreakdown: [{ source: 'fees', amount: 22_500 }],
  });
  expect(await accounts()).toEqual({ cash: 0, bank: 77_500, ewallet: 0, [accountId]: 0 });
  expect((await shop.cashFlow()).operating).toBe(77_500);
  expect(await shop.list(`/postings?place=${accountId}`)).toMatchObject([
    { amount: -80_000, balanceAfter: 0 },
    { amount: 80_000, balanceAfter: 80_000 },
  ]);
});

it('lets a count stand when a sale from before it arrives', async () => {
  await shop.countMoney('cash', 500_000);
  await shop.sell([[await shop.service(40_000), 1]], { at: server.now - HOUR });
  expect(await shop.balance()).toMatchObject({
    money: 500_000,
    capitalParts: { opening: 460_000 },
  });
  expect((await shop.report()).sales).toBe(40_000);
});

it('books a later count to the owner or as a loss, and as the first once that is cancelled', async () => {
  const first = await shop.countMoney('cash', 500_000);
  await shop.countMoney('cash', 470_000);
  await shop.countMoney('cash', 465_000, { asLoss: true });
  expect(await shop.balance()).toMatchObject({
    money: 465_000,
    drawings: 30_000,
    earnings: -5_000,
  });
  await shop.record('money.cancel', { id: first, reason: 'Mistyped' });
  expect(await shop.balance()).toMatchObject({ capital: 470_000, drawings: 0, earnings: -5_000 });
});

it('settles the oldest debt first, and finds it overdue from the next day', async () => {
  const sari = await shop.contact('customer');
  await onCredit(sari, 30_000, { dueDate: '2026-01-08', at: '2026-01-02T03:00:00Z' });
  await onCredit(sari, 20_000, { dueDate: '2026-01-22', at: '2026-01-03T03:00:00Z' });
  await shop.moveMoney(sari, 'cash', 10_000);
  const debt = { place: sari, name: 'Bu Sari', dueDate: '2026-01-08' };
  expect(await shop.list('/debts?on=2026-01-15')).toEqual([
    { ...debt, balance: 40_000, overdue: 20_000, due: 20_000 },
  ]);
  expect(await shop.list('/debts?on=2026-01-08')).toEqual([
    { ...debt, balance: 50_000, overdue: 0, due: 30_000 },
  ]);
  expect(await shop.list('/debts?on=2026-01-09')).toMatchObject([{ overdue: 30_000 }]);
});
