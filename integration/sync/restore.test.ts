import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { cartOf, phoneOf, type Phone } from './support/phone';
import { addStaff, DAY, HOUR, idsOf, salesInBooks, shopWithPhone } from './support/shop';

const dropCopies = ({ disk }: Phone) =>
  disk.keys('copies/').forEach((key) => disk.values.delete(key));

test("after yesterday's backup is restored, devices come back in step and their sales return", async () => {
  const { server, owner, phone: till, tea } = await shopWithPhone('cashier');
  const office = await phoneOf(owner);
  const voidedSince = await till.sell(tea);
  await till.sync();
  const backup = server.backUp();

  server.advance(DAY);
  const cake = {
    id: randomUUID(),
    name: 'Kue',
    price: 5000,
    recipe: [{ ingredientId: tea.id, qty: 0.5 }],
  };
  await office.app.submit('product.save', cake);
  await office.sync();
  await office.app.submit('sale.void', { id: voidedSince.id, reason: 'Salah' });
  await till.sync();
  const sold = [await till.sell(tea, 2), await till.sell(cake), await office.sell(tea)];
  for (const phone of [till, office, till]) await phone.sync();
  const before = await owner.get('/reports?from=2026-01-15&to=2026-01-16');
  sold.push(await till.sell(tea));

  server.advance(HOUR);
  await server.restore(backup);
  for (const phone of [till, office, till, office]) await phone.sync();

  const after = await owner.get('/reports?from=2026-01-15&to=2026-01-16');
  expect([after.sales, after.cogs, after.voided]).toEqual([
    before.sales + 10_000,
    before.cogs + 6000,
    before.voided,
  ]);
  const books = await salesInBooks(owner);
  expect(books).toEqual(
    expect.arrayContaining(
      sold.map(({ id, number, createdAt, memberId }) =>
        expect.objectContaining({ id, number, createdAt, memberId }),
      ),
    ),
  );
  for (const phone of [till, office]) {
    expect([idsOf(phone.records.sales.list()), phone.stockOf(tea), phone.unsent]).toEqual([
      idsOf(books),
      5.5,
      [],
    ]);
  }
});

test('a sale that was accepted just before the restore is sent again', async () => {
  const { server, owner, phone, tea } = await shopWithPhone('cashier');
  const backup = server.backUp();
  const first = await phone.sell(tea);
  await phone.sync();
  const second = await phone.sell(tea);
  phone.network.on('/sync/pull', async (_, deliver) => {
    phone.network.heal();
    await server.restore(backup);
    return deliver();
  });
  await phone.sync();

  expect(idsOf(await salesInBooks(owner))).toEqual(idsOf([first, second]));
});

test.each(['sealed', 'sent by a release that kept no copies'])(
  'sales that were %s return as their own member, though another has signed in since',
  async (how) => {
    const { server, owner, user: morning, phone, tea } = await shopWithPhone('cashier');
    const evening = await addStaff(owner, 'cashier');
    const backup = server.backUp();
    const sales = [await phone.sell(tea)];
    await phone.sync();
    sales.push(await phone.sell(tea));
    await phone.app.signOut();
    await phone.sync();
    if (how !== 'sealed') dropCopies(phone);

    await server.restore(backup);
    await (await phone.restart()).signIn(evening);
    if (how !== 'sealed') {
      expect([await salesInBooks(owner), idsOf(phone.unsent)]).toEqual([[], idsOf(sales)]);
      await phone.signIn(morning);
    }
    expect(await salesInBooks(owner)).toMatchObject(
      sales.map(() => ({ memberId: morning.member.id })),
    );
  },
);

test('sales that have no copy outlast a restore that shuts their cashier out for a while', async () => {
  const { server, owner, user, phone, tea } = await shopWithPhone('cashier');
  const backup = server.backUp();
  const sale = await phone.sell(tea);
  await phone.sync();
  dropCopies(phone);
  await server.restore(backup, 'unreadable');
  await (await phone.restart()).sync();
  await phone.signIn(user);
  expect(phone.records.sales.list()).toEqual([]);

  await owner.apply('member.update', { id: user.member.id, active: true });
  await (await phone.restart()).signIn(user);
  expect(idsOf(await salesInBooks(owner))).toEqual([sale.id]);
});

test('a rounded sale that has no copy returns after its cash was corrected to an e-wallet', async () => {
  const { server, owner, tea } = await shopWithPhone('cashier');
  const phone = await phoneOf(owner);
  const backup = server.backUp();
  const { id, total } = await phone.app.recordSale(
    cartOf(tea, 1, { taxRatePct: 0, rounding: -35 }),
  );
  const payments = [{ method: 'ewallet' as const, amount: total }];
  await phone.app.submit('sale.payments', { id, payments });
  await phone.sync();
  dropCopies(phone);

  await server.restore(backup);
  await (await phone.restart()).signIn(owner);
  await phone.sync();
  expect(await salesInBooks(owner)).toMatchObject([{ id, total, rounding: -35, payments }]);
});

test('a sealed void waits for a sale that has no copy, and is not lost to it', async () => {
  const { server, owner, phone: till, tea } = await shopWithPhone('cashier');
  const office = await phoneOf(owner);
  const backup = server.backUp();
  const sale = await till.sell(tea);
  await till.sync();
  dropCopies(till);
  await office.sync();
  await office.app.submit('sale.void', { id: sale.id, reason: 'Salah' });
  await office.sync();
  await office.app.signOut();

  await server.restore(backup, 'readable');
  await office.signIn(await addStaff(owner, 'cashier'));
  await till.sync();
  expect(await salesInBooks(owner)).toMatchObject([
    { status: 'voided', voidedBy: owner.member.id },
  ]);
});

test("a backup newer than the device's cursor gives no reset, and still loses no sale", async () => {
  const { server, owner, phone, tea } = await shopWithPhone('cashier');
  const backup = server.backUp();
  const sale = await phone.sell(tea);
  phone.network.on('/sync/pull', async () => new Response(null, { status: 500 }));
  await phone.sync();
  await server.restore(backup);
  phone.network.heal();
  await phone.sync();
  await phone.sync();

  expect(idsOf(await salesInBooks(owner))).toEqual([sale.id]);
});

test('a sale that a full disk could not cache stays stored, and outlasts a restore', async () => {
  const { server, owner, phone, tea } = await shopWithPhone('cashier');
  const backup = server.backUp();
  const sale = await phone.sell(tea);
  phone.disk.fill();
  await phone.sync();
  await server.restore(backup);
  await (await phone.restart()).sync();

  expect(idsOf(await salesInBooks(owner))).toEqual([sale.id]);
});

test("a new price stands after a restore, though the lost one was taken while the server's clock was ahead", async () => {
  const { server, owner, tea } = await shopWithPhone('cashier');
  const phone = await phoneOf(owner);
  const backup = server.backUp();
  const moveServer = (ms: number) => (server.advance(ms), (phone.clockErrorMs -= ms));
  moveServer(HOUR);
  await owner.apply('category.save', { id: randomUUID(), name: 'Kopi' });
  await phone.app.submit('product.save', { id: tea.id, price: 11_000 });
  await phone.sync();

  await server.restore(backup, 'by hand');
  moveServer(-HOUR);
  server.advance(60_000);
  await phone.app.submit('product.save', { id: tea.id, price: 12_000 });
  await phone.sync();
  await (await phone.restart()).signIn(owner);

  expect((await owner.pull()).products).toMatchObject([{ price: 12_000 }]);
});

test("a new price stands after a restore, though it was taken while the server's clock was behind", async () => {
  const { server, owner, tea } = await shopWithPhone('cashier');
  const [phone, other] = [await phoneOf(owner), await phoneOf(owner)];
  const backup = server.backUp();
  server.advance(HOUR);
  await phone.app.submit('product.save', { id: tea.id, price: 11_000 });
  await phone.sync();
  server.advance(60_000);
  await other.app.submit('product.save', { id: tea.id, price: 12_000 });

  await server.restore(backup, 'by hand');
  const moveServer = (ms: number) => {
    server.advance(ms);
    for (const each of [phone, other]) each.clockErrorMs -= ms;
  };
  moveServer(-48 * HOUR);
  await other.sync();
  expect((await owner.pull()).products).toMatchObject([{ price: 12_000 }]);
  moveServer(48 * HOUR);
  await phone.sync();

  expect((await owner.pull()).products).toMatchObject([{ price: 12_000 }]);
});
