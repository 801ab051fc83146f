import { setImmediate as settle } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { cartOf } from './support/phone';
import { addProduct, addStaff, HOUR, idsOf, salesInBooks, shopWithPhone } from './support/shop';

test('two tabs selling at once share one run of numbers, and each sale arrives once', async () => {
  const { server, owner, phone: first, tea } = await shopWithPhone('cashier');
  const second = await first.openTab();
  const sales = await Promise.all([first, second, first, second].map((tab) => tab.sell(tea)));
  await settle();
  expect(sales.map(({ number }) => number.slice(-1)).sort()).toEqual(['1', '2', '3', '4']);
  expect([first.stockOf(tea), second.stockOf(tea)]).toEqual([6, 6]);

  server.advance(HOUR);
  await Promise.all([first.sync(), second.sync()]);
  expect(idsOf(await salesInBooks(owner))).toEqual(idsOf(sales));
  expect([first.stockOf(tea), second.stockOf(tea), first.disk.keys('outbox/')]).toEqual([6, 6, []]);
});

test('one cart paid in both tabs is one sale, unless the tabs had changed it apart', async () => {
  const { phone: first, tea } = await shopWithPhone('cashier');
  const second = await first.openTab();
  const cart = cartOf(tea);
  const [one, same] = await Promise.all([first, second].map(({ app }) => app.recordSale(cart)));
  const other = await second.app.recordSale({ ...cartOf(tea, 3), id: cart.id });
  await first.sync();

  expect(same).toEqual(one);
  expect([first.statusOf(one!), first.statusOf(other), first.stockOf(tea)]).toEqual([
    'completed',
    'completed',
    6,
  ]);
});

test('tabs that pull in turn leave a store with nothing missing', async () => {
  const { owner, phone: first } = await shopWithPhone();
  const second = await first.openTab();
  for (const tab of [first, second, second, first, second]) {
    await addProduct(owner);
    await tab.sync();
  }

  expect((await first.restart()).records.products.list()).toHaveLength(6);
});

test('a change of user in one tab reaches the other', async () => {
  const { owner, phone: first, tea } = await shopWithPhone();
  const second = await first.openTab();
  const cashier = await addStaff(owner, 'cashier');
  await first.app.signOut();
  await settle();
  expect([second.session.phase, second.records.products.list()]).toEqual(['signed_out', []]);

  await first.signIn(cashier);
  await settle();
  await second.sync();
  expect((await second.sell(tea)).memberId).toBe(cashier.member.id);
  expect(first.disk.text()).not.toContain('avgCost');
});

test('a sale discarded in one tab is not sent by the other', async () => {
  const { owner, phone: first, tea } = await shopWithPhone('manager');
  const sale = await first.sell(tea);
  const second = await first.openTab();
  await first.app.sync.discard(sale.id);
  await settle();
  await second.sync();
  await second.sync();

  expect([await salesInBooks(owner), second.stockOf(tea)]).toEqual([[], 10]);
});
