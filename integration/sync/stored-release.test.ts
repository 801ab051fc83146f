import { expect, onTestFinished, test } from 'vitest';
import store from './fixtures/device-store-0.1.0.json';
import { startMemoryServer } from './support/memory-server';
import { Phone } from './support/phone';
import { addProduct, HOUR, openShop, salesInBooks } from './support/shop';

// Phones in shops hold stores like this one. Never write the fixture again: change the app.
async function openStoredPhone() {
  const server = await startMemoryServer();
  onTestFinished(() => server.close());
  server.advance(HOUR);
  const phone = new Phone(server);
  for (const [key, value] of Object.entries(store))
    phone.disk.values.set(key, JSON.stringify(value));
  phone.network.offline = true;
  await phone.restart();
  const tea = phone.records.products.list().find(({ name }) => name === 'Teh')!;
  return { server, phone, tea };
}

test('a device store of release 0.1.0 opens whole, and numbers the next sale', async () => {
  const { phone, tea } = await openStoredPhone();

  expect(phone.session).toMatchObject({ phase: 'ready', member: { role: 'manager' } });
  expect(phone.status).toMatchObject({ waiting: 6, failing: 1, unreadable: 0 });
  const sales = phone.records.sales
    .list()
    .map((sale) => `${sale.number.slice(-4)} ${sale.total} ${sale.status}`);
  expect(sales.sort()).toEqual([
    '0001 10000 completed',
    '0002 20000 pending_sync',
    '0003 7000 pending_sync',
    '0004 12000 voided',
  ]);
  expect(tea.stockQty).toBe(11.5);
  expect((await phone.sell(tea)).number).toMatch(/^\w{3}-0005$/);
});

test("today's server accepts each of its unsent items", async () => {
  const { server, phone, tea } = await openStoredPhone();
  const owner = await openShop(server);
  await addProduct(owner, { id: tea.id });
  for (const product of phone.records.products.list()) await owner.apply('product.save', product);
  for (const bundle of phone.records.bundles.list()) await owner.apply('bundle.save', bundle);
  const { accessToken, refreshToken } = owner.session;
  const tokens = JSON.stringify({ version: 1, data: { accessToken, refreshToken } });
  phone.tokens.set(`tokens.${store.accounts.data.current.id}`, tokens);

  phone.network.heal();
  phone.network.meddle = async ({ path, headers }, deliver) => {
    // The owner stands in for the stored member, whom this server does not know.
    headers.delete('x-member-id');
    return path === '/sync/pull' ? new Response(null, { status: 500 }) : deliver();
  };
  await phone.sync();

  expect(phone.unsent).toEqual([]);
  expect((await salesInBooks(owner)).map(({ total }) => total)).toEqual([12_000, 7000, 20_000]);
});

test('opening it writes nothing, and the next pull starts from nothing', async () => {
  const { phone } = await openStoredPhone();

  const stored = phone.disk.keys('').map((key) => JSON.parse(phone.disk.values.get(key)));
  expect(stored).toEqual(Object.values(store));
  expect(phone.app.cache.head().cursor).toBeNull();
});
