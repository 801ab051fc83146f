import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { bookkeeper, salePayloadOf } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { HANDLERS } from './handlers';

const statusesOf = (results) => results.map(({ status }) => status);

test('an accepted item is applied once, and a refused one is judged afresh', async () => {
  const owner = await openShop(await testServer());
  const books = bookkeeper(owner);
  const coffee = await books.product();
  const tea = { id: randomUUID(), name: 'Teh', price: 5000 };
  const [a, b, c] = [coffee, tea, coffee].map((item) =>
    owner.item('sale.create', salePayloadOf([[item, 1]])),
  );
  const odd = [{ ...a, id: 'no-uuid' }, owner.item('sale.refund', {}), { ...b, version: 2 }];
  expect(statusesOf(await owner.push([a, b, a, ...odd, c]))).toEqual([
    200, 422, 200, 422, 422, 422, 200,
  ]);

  await owner.apply('product.save', tea);
  const repeats = await Promise.all([owner.push([a, b, c]), owner.push([a, b, c])]);
  expect(statusesOf(repeats.flat())).toEqual(Array(6).fill(200));
  expect(await books.report()).toMatchObject({ count: 3, sales: 25_000 });
});

test('an edit that is sent again does not undo a later one', async () => {
  const owner = await openShop(await testServer());
  const [first, second] = ['Lama', 'Baru'].map((name) => owner.item('business.update', { name }));
  await owner.push([first, second]);
  await owner.push([{ ...first, id: first.id.toUpperCase() }]);
  expect((await owner.pull()).businesses[0].name).toBe('Baru');
});

test("a future time is replaced by the server's", async () => {
  const server = await testServer();
  const books = bookkeeper(await openShop(server));
  const id = await books.sell([[await books.product(), 1]], { at: '2030-01-01T00:00:00Z' });
  expect(Date.parse((await books.client.get(`/sales/${id}`)).createdAt)).toBe(server.now);
});

test('a fault of ours undoes its own item and no other', async () => {
  const owner = await openShop(await testServer({ log: undefined }));
  const handler = HANDLERS['business.update'];
  const { applyOne } = handler;
  vi.spyOn(handler, 'applyOne').mockImplementationOnce(async (push, item) => {
    await applyOne(push, item);
    await push.db.selectFrom('missing').selectAll().execute();
  });
  const items = [{ name: 'Lain' }, { taxRatePct: 11 }].map((edit) =>
    owner.item('business.update', edit),
  );
  expect(statusesOf(await owner.push(items))).toEqual([500, 200]);
  expect((await owner.pull()).businesses).toMatchObject([{ name: 'Warung Kopi', taxRatePct: 11 }]);
});
