import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { phoneOf } from './support/phone';
import {
  addStaff,
  checksOf,
  DAY,
  HOUR,
  loseReply,
  MINUTE,
  salesInBooks,
  shopWithPhone,
} from './support/shop';

const PERIOD = 'from=2026-01-15&to=2026-01-17';
const newCake = () => ({ id: randomUUID(), name: 'Kue', price: 5000, purchaseCost: 2000 });

test.each([
  [0, 1, 2],
  [2, 1, 0],
  [1, 2, 0],
])('the books are as they were, when devices return in the order %d, %d, %d', async (...turns) => {
  const { server, owner, phone: office, tea } = await shopWithPhone();
  const backup = server.backUp();
  const store = await phoneOf(await addStaff(owner, 'manager'));
  const till = await phoneOf(await addStaff(owner, 'cashier'));
  const phones = [office, store, till];
  const cake = newCake();
  const gas = { id: randomUUID(), date: '2026-01-15', category: 'Gas', amount: 100 };
  const move = (productId: string, fields: object) => ({ id: randomUUID(), productId, ...fields });
  const steps = [
    () => office.app.submit('product.save', cake),
    () => store.app.submit('stock.in', move(cake.id, { qty: 8, unitCost: 3000 }) as never),
    () => till.sell(cake, 2),
    () => till.sell(tea),
    () => store.app.submit('sale.void', { id: till.records.sales.list()[1]!.id, reason: 'Batal' }),
    () =>
      store.app.submit('stock.adjust', move(tea.id, { countedQty: 7, reason: 'Opname' }) as never),
    () => store.app.submit('expense.save', gas),
    () => office.app.submit('expense.save', { id: gas.id, amount: 200, note: 'Tabung' }),
    () => store.app.submit('expense.save', { id: gas.id, amount: 300 }),
    () => till.app.submit('attendance.clock_in', { offline: false }),
  ];
  for (const step of steps) {
    server.advance(HOUR);
    await step();
    for (const phone of [...phones, ...phones]) await phone.sync();
  }
  async function books() {
    const { sales, cogs, expenses, stockBridge, voided, cashiers } = await owner.get(
      `/reports?${PERIOD}`,
    );
    const pulled = await owner.pull();
    return {
      report: { sales, cogs, expenses, stockBridge, voided, cashiers },
      sales: pulled.sales.map((sale) => ({ ...sale, cogs: 0, costCorrection: 0, lines: [] })),
      products: pulled.products
        .map(({ id, name, archived, stockQty, avgCost }) => [id, name, archived, stockQty, avgCost])
        .sort(),
      expenses: pulled.expenses,
      attendance: pulled.attendance.map((day) => ({ ...day, id: '' })),
    };
  }
  const before = await books();

  server.advance(HOUR);
  await server.restore(backup, 'readable');
  expect(await checksOf(owner, 'restored')).toMatchObject([
    { facts: { broughtBack: 0, silentDevices: [expect.any(String)] } },
  ]);
  for (const turn of turns) await phones[turn]!.sync();

  expect(await books()).toEqual(before);
  expect(await checksOf(owner, 'restored')).toMatchObject([
    { facts: { broughtBack: steps.length, silentDevices: [] } },
  ]);
  expect([await checksOf(owner, 'notRestored'), await checksOf(owner, 'standIn')]).toEqual([
    [],
    [],
  ]);
});

test('an edit made after the restore stands over a lost one that returns later', async () => {
  const { server, owner, phone: away, tea } = await shopWithPhone();
  const office = await phoneOf(owner);
  const backup = server.backUp();
  await away.app.submit('product.save', { id: tea.id, name: 'Teh Tarik', price: 11_000 });
  await away.sync();
  await server.restore(backup, 'readable');
  server.advance(MINUTE);
  await office.app.submit('product.save', { id: tea.id, price: 12_000 });
  await office.sync();
  await away.sync();

  expect(away.records.products.get(tea.id)).toMatchObject({ name: 'Teh Tarik', price: 12_000 });
});

test('the owner is told what cannot come back without a device that is gone', async () => {
  const { server, owner, phone: store } = await shopWithPhone('manager');
  const backup = server.backUp();
  const cake = newCake();
  await owner.apply('product.save', cake);
  await store.sync();
  await store.app.submit('stock.in', { id: randomUUID(), productId: cake.id, qty: 5, unitCost: 9 });
  await store.sell(cake);
  await store.sync();
  await server.restore(backup);
  await store.sync();

  expect(await salesInBooks(owner)).toMatchObject([{ total: 5000 }]);
  expect(await checksOf(owner, 'restored')).toHaveLength(1);
  expect(await checksOf(owner, 'standIn')).toMatchObject([{ facts: { name: 'Kue' } }]);
  expect(await checksOf(owner, 'notRestored')).toMatchObject([{ facts: { itemKind: 'stock.in' } }]);
});

test('a cashier whom the backup lacks keeps their sales, and gets them by joining again', async () => {
  const { server, owner, phone, tea } = await shopWithPhone();
  const backup = server.backUp();
  const cashier = await addStaff(owner, 'cashier', { displayName: 'Sari' });
  await (await phone.signIn(cashier)).sell(tea);
  await phone.sync();
  phone.network.offline = true;
  await phone.sell(tea);
  await server.restore(backup, 'unreadable');
  phone.network.heal();
  await phone.sync();
  await phone.signIn(owner);

  const { id } = cashier.member;
  expect(await salesInBooks(owner)).toMatchObject([{ memberId: id }]);
  expect(phone.records.members.get(id)).toMatchObject({ displayName: 'Sari', active: false });

  const account = { identity: cashier.session.user.identity, displayName: 'Sari' };
  const { code } = await owner.post('/business/invitations', { ...account, role: 'cashier' });
  await phone.app.signUp({ ...account, password: cashier.password });
  await phone.app.join({ code });
  expect(await salesInBooks(owner)).toMatchObject([{ memberId: id }, { memberId: id }]);
});

test.each(['readable', 'unreadable'] as const)(
  'a copy lets in nobody who was shut out, where the replaced database is %s',
  async (how) => {
    const { server, owner, phone } = await shopWithPhone();
    const { member } = await addStaff(owner, 'cashier');
    const backup = server.backUp();
    await phone.sync();
    await phone.app.submit('member.update', { id: member.id, role: 'manager', active: true });
    await phone.sync();
    await owner.apply('member.update', { id: member.id, role: 'cashier', active: false });
    await server.restore(backup, how);
    await phone.signIn(owner);
    await phone.sync();

    expect(phone.records.members.get(member.id)).toMatchObject({ role: 'cashier', active: false });
  },
);

test('an item whose reply was lost has its copy too, and outlasts two restores', async () => {
  const { server, phone, tea } = await shopWithPhone();
  const backup = server.backUp();
  await phone.app.submit('stock.in', { id: randomUUID(), productId: tea.id, qty: 5, unitCost: 9 });
  phone.network.on('/sync/push', loseReply);
  await phone.sync();
  for (let times = 0; times < 2; times++) {
    await server.restore(backup, 'readable');
    await (await phone.restart()).sync();
    expect([phone.unsent, phone.stockOf(tea)]).toEqual([[], 15]);
  }
});

test('a device keeps its copies for seven days', async () => {
  const { server, owner, phone, tea } = await shopWithPhone('cashier');
  const old = await phone.sell(tea);
  await phone.sync();
  server.advance(7 * DAY);
  const recent = await phone.sell(tea);
  await phone.sync();
  expect(phone.disk.text('copies/')).toContain(old.id);

  server.advance(2 * HOUR);
  await phone.sync();
  const kept = await phone.app.copies.of(owner.business.id);
  expect(kept.map(({ id }) => id)).toEqual([recent.id]);
});

test('a clock far ahead drops no copy, even when the disk has no room to correct it', async () => {
  const { phone, tea } = await shopWithPhone('cashier');
  const sale = await phone.sell(tea);
  await phone.sync();
  phone.clockErrorMs = 30 * DAY;
  phone.disk.fill();
  await phone.sync();

  expect(phone.disk.text('copies/')).toContain(sale.id);
});

test('the copies take a bounded room, and the oldest give way', async () => {
  const { server, owner, phone } = await shopWithPhone();
  const { copies } = phone.app;
  const seal = 'x'.repeat(1_000_000);
  for (let count = 0; count < 40; count++) {
    server.advance(MINUTE);
    copies.add(owner.business.id, [{ id: String(count), seal }]);
  }
  await phone.sync();

  const kept = (await copies.of(owner.business.id)).map(({ id }) => Number(id));
  expect([kept.length, kept.at(-1)]).toEqual([31, 39]);
});
