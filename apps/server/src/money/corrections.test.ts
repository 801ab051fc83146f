import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { bookkeeper, idOf, salePayloadOf } from '../testing/bookkeeper';
import { openShopForEachTest, server, shop } from '../testing/each-shop';
import { openShop } from '../testing/shop';

const HOUR = 3_600_000;

openShopForEachTest();

it('puts a correction in the place of what it replaces, once', async () => {
  const replaces = await shop.moveMoney('owner', 'cash', 600_000);
  await shop.countMoney('cash', 60_000);
  server.advance(HOUR);
  await shop.moveMoney('owner', 'cash', 60_000, { replaces });
  const again = { id: randomUUID(), from: 'owner', to: 'cash', amount: 1, replaces };
  expect((await shop.client.send('money.move', again)).error?.code).toBe('already_cancelled');
  expect(await shop.balance()).toMatchObject({
    money: 60_000,
    capitalParts: { capital: 60_000, opening: 0 },
  });
  expect((await shop.list('/money-moves')).map(({ cancelled }) => cancelled).sort()).toEqual([
    false,
    true,
  ]);
});

it('corrects how a sale was paid, as of its own time, but not its total', async () => {
  const sari = await shop.contact('customer');
  const id = await shop.sell([[await shop.service(30_000), 1]], {
    tendered: 50_000,
    at: server.now - 24 * HOUR,
  });
  const correct = (amount: number) =>
    shop.client.send('sale.payments', {
      id,
      payments: [{ method: 'credit', amount }],
      customerId: idOf(sari),
    });
  expect([(await correct(20_000)).status, (await correct(30_000)).status]).toEqual([422, 200]);
  expect(await shop.balance('2026-01-14')).toMatchObject({ money: 0, receivables: 30_000 });
  expect(await shop.client.get(`/sales/${id}`)).toMatchObject({
    paymentMethod: 'credit',
    change: 0,
  });
});

it("refuses another business's contact or account, and places that make no sense", async () => {
  const other = bookkeeper(await openShop(server));
  const [stranger, account] = [
    await other.contact('customer'),
    await other.record('account.save', { name: 'X' }),
  ];
  const codes = [];
  for (const [from, to] of [
    [stranger, 'cash'],
    ['cash', account],
    ['cash', 'cash'],
    ['cash', 'income'],
    ['wallet', 'cash'],
  ]) {
    codes.push(
      (await shop.client.send('money.move', { id: randomUUID(), from, to, amount: 1 })).error?.code,
    );
  }
  expect(codes).toEqual([
    'unknown_contact',
    'unknown_account',
    'same_place',
    'invalid_place',
    'invalid_place',
  ]);
  const sale = salePayloadOf([[await shop.service(1), 1]], { customerId: idOf(stranger) });
  expect((await shop.client.send('sale.create', sale)).error?.field).toBe('customerId');
});

it('keeps a debt overdue when a change of time zone moves it to the next day', async () => {
  const supplier = await shop.contact('supplier');
  const late = { at: '2026-01-10T16:00:00Z', dueDate: '2026-01-12' };
  await shop.moveMoney(supplier, 'opening', 30_000, late);
  const bill = { date: '2026-01-10', category: 'Gas', amount: 5000, paidFrom: supplier };
  await shop.record('expense.save', bill);
  await shop.client.apply('business.update', { timeZone: 'Asia/Jayapura' });

  expect(await shop.list('/debts')).toMatchObject([{ balance: 35_000, overdue: 30_000 }]);
});
