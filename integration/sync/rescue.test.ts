import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { syncStateOf } from '@/components/sync/sync-state';
import { canBeRescued, othersItems, reviewEntries } from '@/services/sync/status';
import { dropConnection } from './support/fake-network';
import { cartOf, phoneOf } from './support/phone';
import {
  addProduct,
  addStaff,
  checksOf,
  DAY,
  idsOf,
  MINUTE,
  openShop,
  salesInBooks,
  shopWithPhone,
  spoil,
} from './support/shop';

const newCake = () => ({ id: randomUUID(), name: 'Kue', price: 5000, purchaseCost: 2000 });
const delivery = (productId: string) => ({ id: randomUUID(), productId, qty: 5, unitCost: 2000 });

test.each(['deleted their account', 'was deactivated'])(
  'a manager rescues the sale of a cashier who %s',
  async (fate) => {
    const { server, owner, user: cashier, phone, tea } = await shopWithPhone('cashier');
    const manager = await addStaff(owner, 'manager');
    const sale = await phone.sell(tea, 2);
    await owner.apply('member.update', { id: cashier.member.id, active: false });
    await phone.sync();
    if (fate !== 'was deactivated') await phone.app.deleteAccount({ password: cashier.password });
    server.advance(DAY);
    await phone.signIn(manager);
    const backup = server.backUp();

    expect(await phone.app.sync.rescue([sale.id])).toBe(1);
    expect([phone.unsent, phone.stockOf(tea)]).toEqual([[], 8]);
    for (const when of ['now', 'after a restore']) {
      const { id, number, createdAt } = sale;
      expect(await salesInBooks(owner), when).toMatchObject([
        { id, number, createdAt, memberId: cashier.member.id },
      ]);
      expect(await checksOf(owner, 'rescued')).toMatchObject([
        { facts: { saleId: id, rescuedBy: manager.member.id } },
      ]);
      await server.restore(backup, 'readable');
      await phone.sync();
    }
  },
);

test('only a manager of the same business rescues, and only what they could enter', async () => {
  const { server, owner, phone, tea } = await shopWithPhone();
  const cashier = await addStaff(owner, 'cashier');
  await phone.app.submit('stock.in', delivery(tea.id));
  await phone.sell(tea);
  const ids = idsOf(phone.unsent);
  server.advance(91 * DAY);
  await phone.sync();

  await expect((await phone.signIn(cashier)).app.sync.rescue(ids)).rejects.toThrow('forbidden');
  expect(await (await phone.signIn(await openShop(server))).app.sync.rescue(ids)).toBe(0);
  const manager = await addStaff(owner, 'manager');
  const item = { ...owner.item('product.save', newCake()), seller: { id: owner.member.id } };
  expect((await manager.post('/sync/rescue', { items: [item] })).results).toMatchObject([
    { status: 403 },
  ]);
  expect(idsOf(phone.unsent)).toEqual(ids);
});

test("a departed cashier's whole shift is rescued, and their count outranks no manager's", async () => {
  const { server, owner, user: cashier, phone, tea } = await shopWithPhone('cashier');
  const [shiftId, customerId] = [randomUUID(), randomUUID()];
  const record = (kind, fields) => phone.app.submit(kind, { id: randomUUID(), ...fields });
  await record('shift.open', { id: shiftId, float: 50_000, deviceId: phone.app.installation.id() });
  await phone.app.submit('attendance.clock_in', { offline: true });
  await phone.sell(tea);
  await record('contact.save', { id: customerId, name: 'Bu Sri' });
  await record('money.move', { from: `customer:${customerId}`, to: 'cash', amount: 20_000 });
  await record('expense.save', {
    date: '2026-01-15',
    category: 'Es',
    amount: 5000,
    paidFrom: 'cash',
    shiftId,
  });
  await record('shift.close', { id: shiftId, counted: 74_000 });
  await cashier.request('DELETE', '/account', { password: cashier.password });
  server.advance(DAY);
  await phone.sync();
  await phone.signIn(await addStaff(owner, 'manager'));

  const entries = reviewEntries(phone.app);
  expect(entries.map((entry) => canBeRescued(entry, 'manager'))).toEqual(Array(7).fill(true));
  expect(await phone.app.sync.rescue(idsOf(phone.unsent))).toBe(7);
  expect((await owner.get('/shifts')).items).toMatchObject([
    {
      memberId: cashier.member.id,
      expected: 75_000,
      difference: -1000,
      counts: [{ byManager: false }],
    },
  ]);
  expect(await checksOf(owner, 'rescued')).toHaveLength(7);
});

test("a deactivated manager's locked delivery is rescued at its cost", async () => {
  const { owner, user: manager, phone, tea } = await shopWithPhone('manager');
  await phone.app.submit('stock.in', { ...delivery(tea.id), qty: 10 });
  await owner.apply('member.update', { id: manager.member.id, active: false });
  await phone.sync();
  expect(phone.unsent).toMatchObject([{ locked: expect.any(String) }]);
  await phone.signIn(owner);
  expect(await phone.app.sync.rescue(idsOf(phone.unsent))).toBe(1);
  expect(phone.records.products.get(tea.id)).toMatchObject({ stockQty: 20, avgCost: 4000 });
});

test("a rescued sale's product and bundle get stand-ins, which yield to the real ones", async () => {
  const { server, owner, phone, tea } = await shopWithPhone();
  const manager = await addStaff(owner, 'manager');
  const cake = newCake();
  const pack = {
    id: randomUUID(),
    name: 'Paket',
    price: 18_000,
    items: [{ productId: tea.id, qty: 2 }],
  };
  phone.network.offline = true;
  await phone.app.submit('product.save', cake);
  await phone.app.submit('bundle.save', pack);
  await phone.app.submit('stock.in', delivery(cake.id));
  server.advance(MINUTE);
  const sales = [await phone.sell(cake), await phone.sell(pack)];
  await phone.app.signOut();
  phone.network.heal();
  await (await phone.signIn(manager)).app.sync.rescue(idsOf(sales));

  const booked = async () => (await owner.pull()).products.find(({ id }) => id === cake.id);
  expect(idsOf(await salesInBooks(owner))).toEqual(idsOf(sales));
  expect(await booked()).toMatchObject({ name: 'Kue', archived: true });
  expect(await checksOf(owner, 'standIn')).toHaveLength(2);

  await phone.signIn(owner);
  expect([phone.unsent, await checksOf(owner, 'standIn')]).toEqual([[], []]);
  expect([await booked(), phone.stockOf(tea)]).toMatchObject([{ archived: false, stockQty: 4 }, 8]);
  expect((await owner.get('/reports?from=2026-01-15&to=2026-01-15')).cogs).toBe(14_000);
});

test("a credit sale's customer and account get stand-ins, which yield to a cashier's record", async () => {
  const { server, owner, user: cashier, phone, tea } = await shopWithPhone('cashier');
  const backup = server.backUp();
  const account = { id: randomUUID(), name: 'GoPay' };
  await owner.apply('account.save', account);
  await phone.sync();
  const customer = { id: randomUUID(), name: 'Bu Sri', phone: '0812' };
  await phone.app.submit('contact.save', customer);
  const payments = [
    { method: 'credit', amount: 6000 },
    { method: 'ewallet', amount: 4000, accountId: account.id },
  ] as const;
  const onCredit = { paymentMethod: 'credit', customerId: customer.id } as const;
  const sale = await phone.app.recordSale({ ...cartOf(tea), ...onCredit, payments: [...payments] });
  await server.restore(backup);
  server.advance(91 * DAY);
  await phone.sync();
  await (await phone.signIn(owner)).app.sync.rescue([sale.id]);
  expect(await owner.pull()).toMatchObject({
    contacts: [{ name: 'Bu Sri', archived: true, owes: 6000 }],
    accounts: [{ name: `? ${sale.number}`, archived: true }],
  });

  await phone.signIn(cashier);
  expect([phone.unsent, (await owner.pull()).contacts]).toMatchObject([
    [],
    [{ ...customer, archived: false, owes: 6000 }],
  ]);
});

test('discarding a product takes its delivery along, and leaves its sale to be rescued', async () => {
  const { owner, phone, tea } = await shopWithPhone();
  const cake = newCake();
  await phone.app.submit('product.save', cake);
  await phone.app.submit('stock.in', delivery(cake.id));
  const sale = await phone.sell(cake);
  await phone.app.submit('product.save', { id: tea.id, name: 'Teh Manis' });
  await phone.app.submit('product.save', { id: tea.id, price: 11_000 });
  const { sync } = phone.app;
  const [product, , , renaming] = phone.unsent;

  expect(sync.dependentsOf(product!.id).map(({ kind }) => kind)).toEqual([
    'stock.in',
    'sale.create',
  ]);
  expect(sync.dependentsOf(renaming!.id)).toEqual([]);
  await sync.discard(product!.id);
  await phone.sync();
  expect(phone.unsent).toMatchObject([{ id: sale.id, lastError: { code: 'unknown_product' } }]);
  await sync.rescue([sale.id]);
  expect([idsOf(await salesInBooks(owner)), phone.unsent]).toEqual([[sale.id], []]);
});

test('Retry all sends every item that waits for Retry', async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  for (let count = 0; count < 3; count++) await phone.sell(tea);
  phone.network.on(
    '/sync/push',
    spoil(owner, () => true),
  );
  for (let round = 0; round < 5; round++) await phone.sync();
  phone.network.heal();
  await phone.sync();
  expect(phone.status.flagged).toBe(3);

  await phone.app.sync.retryAll();
  expect([phone.unsent, phone.stockOf(tea)]).toEqual([[], 7]);
});

test('a sale that lacked its product goes again by itself when that arrives', async () => {
  const { server, owner, phone } = await shopWithPhone('cashier');
  const backup = server.backUp();
  const cake = await addProduct(owner, { name: 'Kue' });
  await phone.sync();
  const sale = await phone.sell(cake);
  await server.restore(backup);
  for (let round = 0; round < 6; round++) await phone.sync();
  expect(phone.status.flagged).toBe(1);

  await owner.apply('product.save', cake);
  await phone.tick();
  expect(phone.statusOf(sale)).toBe('completed');
});

test("a cashier sees that another's sales wait, and whose, but not into them", async () => {
  const { server, owner, user, phone, tea } = await shopWithPhone('cashier');
  const evening = await addStaff(owner, 'cashier');
  await phone.sell(tea);
  await phone.sell(tea);
  server.advance(91 * DAY);
  await phone.sync();
  await phone.signIn(evening);

  expect([syncStateOf(phone.status, 0), phone.status.waiting]).toEqual(['stranded', 2]);
  expect(othersItems(phone.app)).toMatchObject([{ memberId: user.member.id, count: 2 }]);
  expect(reviewEntries(phone.app)).toEqual([]);
  await phone.signIn(await openShop(server));
  expect(othersItems(phone.app)).toEqual([{ memberId: null, name: undefined, count: 2 }]);
});

test("after the server's address changes, nothing waits on the old one", async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  phone.network.meddle = ({ host }, deliver) =>
    host === 'new.example.com' ? deliver() : dropConnection();
  const sale = await phone.sell(tea);
  await phone.sync();
  await phone.app.signOut();
  await phone.app.setServerAddress('https://new.example.com');
  phone.network.log.length = 0;
  await phone.signIn(owner);
  await phone.sync();

  expect(phone.network.log.filter(({ host }) => host !== 'new.example.com')).toEqual([]);
  expect(reviewEntries(phone.app)).toMatchObject([{ needsSignIn: true }]);
  await phone.app.sync.rescue([sale.id]);
  expect((await phoneOf(owner)).statusOf(sale)).toBe('completed');
});

test("a browser's sales reach a server at a new address through a file, once", async () => {
  const { server, owner, user, phone: browser, tea } = await shopWithPhone('cashier');
  const sale = await browser.sell(tea);
  const file = browser.app.sync.salesFile();
  const { sync } = (await phoneOf(owner)).app;
  const { sync: elsewhere } = (await phoneOf(await openShop(server))).app;

  await expect(elsewhere.rescueFromFile(file)).rejects.toMatchObject({ code: 'not_a_sales_file' });
  await expect(sync.rescueFromFile('nama,harga')).rejects.toMatchObject({
    code: 'not_a_sales_file',
  });
  expect(await sync.rescueFromFile(file)).toEqual({ rescued: 1, total: 1 });
  await sync.rescueFromFile(file);
  await browser.sync();
  expect(await salesInBooks(owner)).toMatchObject([{ id: sale.id, memberId: user.member.id }]);
});
