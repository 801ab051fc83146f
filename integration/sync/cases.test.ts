import { expect, test } from 'vitest';
import { cartOf, phoneOf } from './support/phone';
import { idsOf, loseReply, salesInBooks, shopWithPhone, spoil } from './support/shop';

test('Lost reply: a sale pushed twice more at once is one sale, with stock down once', async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  const sale = await phone.sell(tea, 2);
  phone.network.meddle = loseReply;
  await phone.sync();
  expect(phone.statusOf(sale)).toBe('pending_sync');

  phone.network.on(
    '/sync/push',
    async (_, deliver) => (await Promise.all([deliver(), deliver()]))[0],
  );
  await phone.sync();

  expect(idsOf(await salesInBooks(owner))).toEqual([sale.id]);
  expect([phone.statusOf(sale), phone.stockOf(tea), phone.unsent]).toEqual(['completed', 8, []]);
});

test('Lost reply: a pull that brings the sale first does not take its stock twice', async () => {
  const { phone, tea } = await shopWithPhone('cashier');
  const sale = await phone.sell(tea, 2);
  const levels = new Set();
  phone.app.view.onChange(() => levels.add(phone.stockOf(tea)));
  phone.network.on('/sync/push', loseReply);
  await phone.sync();

  expect([phone.statusOf(sale), phone.unsent, [...levels]]).toEqual(['completed', [], [8]]);
});

test('One bad item: A and C complete, and B stays with its error', async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  const [a, b, c] = [await phone.sell(tea), await phone.sell(tea), await phone.sell(tea)];
  phone.network.on(
    '/sync/push',
    spoil(owner, ({ id }) => id === b.id),
  );
  await phone.sync();
  await phone.restart();

  expect([a, b, c].map((sale) => phone.statusOf(sale))).toEqual([
    'completed',
    'pending_sync',
    'completed',
  ]);
  expect(phone.unsent).toMatchObject([{ id: b.id, attempts: 1, lastError: { code: 'required' } }]);
  expect(phone.stockOf(tea)).toBe(7);
});

test('Two tills, one login: three sales have three numbers, a reinstall included', async () => {
  const { owner, phone: first, tea } = await shopWithPhone();
  const second = await phoneOf(owner);
  for (const till of [first, second]) {
    till.network.offline = true;
    await till.sell(tea);
  }
  for (const till of [first, second]) {
    till.network.heal();
    await till.sync();
  }
  first.disk.values.clear();
  await (await first.restart()).signIn(owner);
  await first.sell(tea);
  await first.sync();

  const numbers = (await salesInBooks(owner)).map(({ number }) => number);
  expect(new Set(numbers).size).toBe(3);
  for (const number of numbers) expect(number).toMatch(/^\w{3}-0001$/);
});

test('Killed after Pay: the sale is there on reopening, and syncs', async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  phone.network.offline = true;
  const cart = cartOf(tea);
  const sale = await phone.app.recordSale(cart);
  await phone.restart();

  expect(phone.records.sales.get(sale.id)).toEqual(sale);
  expect(await phone.app.wasSold(cart.id)).toBe(true);
  expect(await phone.app.recordSale(cart)).toEqual(sale);
  phone.network.heal();
  await phone.sync();
  expect(await salesInBooks(owner)).toMatchObject([{ id: sale.id, number: sale.number }]);
});

test('a double tap makes one sale', async () => {
  const { phone, tea } = await shopWithPhone('cashier');
  const cart = cartOf(tea);
  const [first, second] = await Promise.all([cart, cart].map(phone.app.recordSale));

  expect(second).toEqual(first);
  expect([phone.unsent.length, phone.stockOf(tea)]).toEqual([1, 9]);
});

test('a crash between the number and the sale skips that number', async () => {
  const { phone, tea } = await shopWithPhone('cashier');
  const cart = cartOf(tea);
  phone.disk.beforeWrite = ([key]) => key.startsWith('outbox/') && phone.kill();
  await expect(phone.app.recordSale(cart)).rejects.toThrow();
  phone.disk.beforeWrite = undefined;
  await phone.restart();

  expect(await phone.app.wasSold(cart.id)).toBe(false);
  expect((await phone.app.recordSale(cart)).number).toMatch(/-0002$/);
});
