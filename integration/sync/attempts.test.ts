import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { reviewEntries } from '@/services/sync/status';
import { dropConnection, refuse } from './support/fake-network';
import { cartOf } from './support/phone';
import { idsOf, MINUTE, salesInBooks, SECOND, shopWithPhone, spoil } from './support/shop';

test('items go in order', async () => {
  const { phone, tea } = await shopWithPhone();
  const cake = { id: randomUUID(), name: 'Kue', price: 5000 };
  await phone.app.submit('product.save', cake);
  await phone.app.submit('stock.in', {
    id: randomUUID(),
    productId: cake.id,
    qty: 4,
    unitCost: 100,
  });
  await phone.sell(cake);
  await phone.app.submit('product.save', { id: tea.id, price: 11_000 });
  await (await phone.restart()).sync();

  const kinds = phone.network
    .pushes()
    .flat()
    .map(({ kind }) => kind);
  expect(kinds).toEqual(['product.save', 'stock.in', 'sale.create', 'product.save']);
  expect([phone.unsent, phone.stockOf(cake)]).toEqual([[], 3]);
});

test('no attempt is made or counted while offline, nor when the signal drops in mid-push', async () => {
  const { phone, tea } = await shopWithPhone();
  await phone.sell(tea);
  phone.network.offline = true;
  await phone.sync();
  expect(phone.network.pushes()).toEqual([]);

  phone.network.heal();
  phone.network.meddle = async () => {
    phone.network.offline = true;
    dropConnection();
  };
  await phone.sync();
  expect(phone.unsent).toMatchObject([{ attempts: 0, lastError: null }]);
  expect(phone.session.phase).toBe('ready');
});

test.each([
  ['a 5xx', async () => refuse('storage_unavailable'), 'storage_unavailable'],
  ['a server that is down', async () => dropConnection(), 'offline'],
  ["a Wi-Fi portal's page", async () => new Response('<html>'), 'unexpected'],
  ["a proxy's 401", async () => new Response('<html>', { status: 401 }), 'unexpected'],
])('%s counts with growing pauses, is flagged at five, and keeps trying', async (_, fail, code) => {
  const { server, phone, tea } = await shopWithPhone();
  const flagged = vi.fn();
  phone.app.sync.onFlagged(flagged);
  const sale = await phone.sell(tea);
  phone.network.meddle = fail;
  const triedAt = [];
  for (let second = 0; second <= 62; second++) {
    await phone.tick();
    if (phone.network.pushes().length > triedAt.length) triedAt.push(second);
    server.advance(SECOND);
  }

  expect(triedAt).toEqual([0, 2, 6, 14, 30, 62]);
  expect(phone.status).toMatchObject({ waiting: 1, failing: 1, flagged: 1, reachable: false });
  expect(flagged.mock.calls).toEqual([[{ kind: 'sale.create', code }]]);
  phone.network.heal();
  await phone.tick();
  expect(phone.statusOf(sale)).toBe('completed');
});

test('a later sale does not overtake one that could not reach the server', async () => {
  const { phone, tea } = await shopWithPhone();
  await phone.sell(tea);
  phone.network.on('/sync/push', async () => refuse('internal'));
  await phone.tick();
  await phone.sell(tea);
  await phone.tick();

  expect(phone.network.pushes()).toHaveLength(1);
});

test('a refused item is tried five times, and then waits for Retry', async () => {
  const { server, owner, phone, tea } = await shopWithPhone('cashier');
  const sale = await phone.sell(tea);
  phone.network.on(
    '/sync/push',
    spoil(owner, () => true),
  );
  for (let round = 0; round < 8; round++) {
    await phone.tick();
    server.advance(MINUTE);
  }
  phone.network.heal();
  await (await phone.restart()).sync();
  expect([phone.network.pushes().length, phone.status.flagged]).toEqual([5, 1]);

  await phone.app.sync.retry(sale.id);
  expect(phone.statusOf(sale)).toBe('completed');
});

test('a void waits with its refused sale, and uses no attempt', async () => {
  const { owner, phone, tea } = await shopWithPhone('manager');
  const bad = await phone.sell(tea);
  await phone.app.submit('sale.void', { id: bad.id, reason: 'Salah' });
  const good = await phone.sell(tea);
  phone.network.on(
    '/sync/push',
    spoil(owner, ({ id }) => id === bad.id),
  );
  await phone.sync();

  expect(idsOf(await salesInBooks(owner))).toEqual([good.id]);
  expect(reviewEntries(phone.app)[1]).toMatchObject({
    item: { kind: 'sale.void', attempts: 0 },
    waitsFor: { id: bad.id },
  });
  phone.network.heal();
  await phone.sync();
  expect([phone.statusOf(bad), phone.stockOf(tea), phone.unsent]).toEqual(['voided', 9, []]);
});

test('a sale waits for its refused new product, but not for a refused edit', async () => {
  const { owner, phone, tea } = await shopWithPhone();
  const cake = { id: randomUUID(), name: 'Kue', price: 5000 };
  await phone.app.submit('product.save', cake);
  await phone.app.submit('product.save', { id: tea.id, name: 'Teh Manis' });
  const [ofCake, ofTea] = [await phone.sell(cake), await phone.sell(tea)];
  phone.network.on(
    '/sync/push',
    spoil(owner, ({ kind }) => kind === 'product.save'),
  );
  await phone.sync();

  expect(phone.statusOf(ofTea)).toBe('completed');
  expect(phone.app.outbox.get(ofCake.id)).toMatchObject({ attempts: 0 });
});

test('a push that times out is tried in smaller batches', async () => {
  const { owner, phone, tea } = await shopWithPhone();
  for (let count = 0; count < 8; count++) await phone.sell(tea);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  phone.network.on('/sync/push', async ({ body, signal }, deliver) => {
    if (body.items.length > 2) vi.advanceTimersByTime(MINUTE);
    signal!.throwIfAborted();
    return deliver();
  });
  await phone.sync();
  expect(phone.unsent[0]).toMatchObject({ attempts: 1, lastError: { code: 'timeout' } });
  for (let round = 0; round < 5; round++) await phone.sync();

  expect(
    phone.network
      .pushes()
      .slice(0, 3)
      .map(({ length }) => length),
  ).toEqual([8, 4, 2]);
  expect(await salesInBooks(owner)).toHaveLength(8);
});

test('a push that is too large is halved at once, with no attempt counted', async () => {
  const { phone, tea } = await shopWithPhone();
  for (let count = 0; count < 3; count++) await phone.sell(tea);
  phone.network.on('/sync/push', async ({ body }, deliver) =>
    body.items.length > 1 ? refuse('body_too_large') : deliver(),
  );
  await phone.tick();

  expect([phone.unsent, phone.stockOf(tea)]).toEqual([[], 7]);
});

test('while deletion is pending, items wait and use no attempt', async () => {
  const { server, owner, phone, tea } = await shopWithPhone('cashier');
  const sale = await phone.sell(tea);
  await owner.post('/business/deletion');
  await phone.sync();

  expect(phone.unsent).toMatchObject([{ attempts: 0 }]);
  expect(phone.session.readOnly).toBe(true);
  await expect(phone.app.recordSale(cartOf(tea))).rejects.toThrow('read_only');
  await owner.request('DELETE', '/business/deletion');
  server.advance(4 * SECOND);
  await phone.tick();
  expect([phone.statusOf(sale), phone.session.readOnly]).toEqual(['completed', false]);
});

test('a long queue drains with progress', async () => {
  const { phone, tea } = await shopWithPhone('cashier');
  for (let count = 0; count < 450; count++) await phone.sell(tea);
  const seen = new Set<string>();
  phone.app.sync.status.subscribe(({ progress }) => {
    if (progress) seen.add(`${progress.done}/${progress.total}`);
  });
  await phone.tick();

  expect([...seen]).toEqual(['200/450', '400/450', '450/450']);
  expect([phone.status.progress, phone.disk.keys('outbox/'), phone.stockOf(tea)]).toEqual([
    null,
    [],
    -440,
  ]);
});
