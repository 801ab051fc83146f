import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { reviewEntries } from '@/services/sync/status';
import type { Meddler } from './support/fake-network';
import { addProduct, DAY, loseReply, MINUTE, shopWithPhone, spoil } from './support/shop';

const delivery = (productId: string, qty = 5) => ({
  id: randomUUID(),
  productId,
  qty,
  unitCost: 6000,
});

const gatewayTimeout: Meddler = async (_, deliver) => {
  await deliver();
  return new Response('<html>', { status: 504 });
};

test('a refused void and a refused stock-in are not shown as done', async () => {
  const { owner, phone, tea } = await shopWithPhone();
  const sale = await phone.sell(tea, 2);
  await phone.sync();
  const delivered = delivery(tea.id);
  await phone.app.submit('sale.void', { id: sale.id, reason: 'Batal' });
  await phone.app.submit('stock.in', delivered);
  expect([phone.statusOf(sale), phone.stockOf(tea)]).toEqual(['voided', 15]);
  phone.network.on(
    '/sync/push',
    spoil(owner, () => true),
  );
  await phone.sync();

  expect([phone.statusOf(sale), phone.stockOf(tea)]).toEqual(['completed', 8]);
  const { stateOf, listed } = phone.app.view.overlay();
  expect([sale, delivered, tea].map(({ id }) => stateOf(id))).toEqual([
    'refused',
    'refused',
    undefined,
  ]);
  expect(listed('stockMoves', [])).toMatchObject([{ refId: delivered.id, qty: 5 }]);

  phone.network.meddle = async () => new Response(null, { status: 500 });
  await phone.sync();
  expect([phone.statusOf(sale), (await phone.restart()).stockOf(tea)]).toEqual(['completed', 8]);
});

test('a refused sale was paid, so it stays, marked as refused', async () => {
  const { owner, phone, tea } = await shopWithPhone('cashier');
  const sale = await phone.sell(tea, 2);
  expect(phone.app.view.overlay().stateOf(sale.id)).toBe('unsent');
  phone.network.on(
    '/sync/push',
    spoil(owner, () => true),
  );
  await phone.sync();

  expect([phone.stockOf(tea), phone.app.view.overlay().stateOf(sale.id)]).toEqual([8, 'refused']);
});

test.each([
  ['a 504', gatewayTimeout],
  ['a lost reply', loseReply],
])('after %s nothing is counted twice, however often it happens', async (_, mishap) => {
  const { server, phone, tea } = await shopWithPhone();
  await phone.app.submit('stock.in', delivery(tea.id));
  const levels = new Set();
  phone.app.view.onChange(() => levels.add(phone.stockOf(tea)));
  phone.network.on('/sync/push', mishap);
  for (let round = 0; round < 5; round++) {
    await phone.tick();
    server.advance(MINUTE);
  }

  expect([[...levels], phone.unsent]).toEqual([[15], []]);
});

test('a kill between storing a pull and clearing its items counts nothing twice', async () => {
  const { phone, tea } = await shopWithPhone();
  await phone.app.submit('stock.in', delivery(tea.id));
  phone.disk.beforeWrite = ([key, value]) => key.startsWith('outbox/') && !value && phone.kill();
  await phone.sync();
  phone.disk.beforeWrite = undefined;

  expect((await phone.restart()).stockOf(tea)).toBe(15);
  await phone.sync();
  expect(phone.disk.keys('outbox/')).toEqual([]);
});

test('a delivery waits with the refused change of its unit, but not with one of price', async () => {
  const { owner, phone, tea } = await shopWithPhone();
  const rice = await addProduct(owner, { name: 'Beras' });
  await phone.sync();
  await phone.app.submit('product.save', { id: rice.id, unit: 'kg' });
  await phone.app.submit('product.save', { id: tea.id, price: 11_000 });
  await phone.app.submit('stock.in', delivery(rice.id, 2.5));
  await phone.app.submit('stock.in', delivery(tea.id));
  phone.network.on(
    '/sync/push',
    spoil(owner, ({ kind }) => kind === 'product.save'),
  );
  await phone.sync();

  const booked = async (id: string) => (await owner.pull()).products.find((row) => row.id === id);
  expect([await booked(rice.id), await booked(tea.id)]).toMatchObject([
    { unit: 'pcs', stockQty: 0 },
    { stockQty: 15 },
  ]);
  expect(phone.records.products.get(rice.id)).toMatchObject({ unit: 'pcs', stockQty: 0 });
  expect(reviewEntries(phone.app).at(-1)?.waitsFor?.kind).toBe('product.save');
  phone.network.heal();
  await phone.sync();
  expect(await booked(rice.id)).toMatchObject({ unit: 'kg', stockQty: 2.5 });
});

test("an old expense edited offline keeps its edit, and another device's too", async () => {
  const { server, owner, phone } = await shopWithPhone();
  const id = randomUUID();
  await owner.apply('expense.save', { id, date: '2025-11-03', category: 'Sewa', amount: 900 });
  await phone.sync();
  const read = async () => (await owner.get('/expenses?from=2025-11-01&to=2025-11-30')).items;
  const fromServer = await read();
  phone.network.offline = true;
  await phone.app.submit('expense.save', { id, amount: 700 }, { expenses: fromServer });
  await owner.apply('expense.save', { id, note: 'November' });
  server.advance(MINUTE);

  for (const rows of [fromServer, []]) {
    const { over } = (await phone.restart()).app.view.overlay();
    expect(over('expenses', rows)).toMatchObject([{ id, amount: 700, category: 'Sewa' }]);
  }
  phone.network.heal();
  await phone.sync();
  expect(await read()).toMatchObject([{ amount: 700, note: 'November', category: 'Sewa' }]);
});

test('records that only the server holds show an unsent void or deletion', async () => {
  const { server, owner, phone, tea } = await shopWithPhone();
  const sale = await phone.sell(tea);
  const expense = { id: randomUUID(), date: '2026-01-15', category: 'Gas', amount: 100 };
  await phone.app.submit('expense.save', expense);
  await phone.sync();
  const [sales, expenses] = [phone.records.sales.list(), phone.records.expenses.list()];
  const moves = (await owner.get('/stock-moves?type=sale')).items;
  server.advance(10 * DAY);
  await phone.sync();
  await phone.app.submit('sale.void', { id: sale.id, reason: 'Batal' });
  await phone.app.submit('expense.delete', { id: expense.id });

  const { over, listed } = phone.app.view.overlay();
  expect([over('sales', sales), over('expenses', expenses)]).toMatchObject([
    [{ status: 'voided' }],
    [],
  ]);
  expect(listed('stockMoves', moves)).toMatchObject([{ refId: sale.id, cancelled: true }]);
});

test('a move that the server lists already is not listed again', async () => {
  const { owner, phone, tea } = await shopWithPhone();
  await phone.app.submit('stock.in', delivery(tea.id));
  phone.network.meddle = loseReply;
  await phone.sync();

  const { items } = await owner.get('/stock-moves');
  expect([phone.unsent.length, phone.app.view.overlay().listed('stockMoves', items)]).toEqual([
    1,
    items,
  ]);
});
