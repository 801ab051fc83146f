import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { checkBooks } from '../books/check';
import { bookkeeper } from '../testing/bookkeeper';
import { groceryList, imported, productsOf, sendList } from '../testing/imports';
import { startServer, testServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { claimImport, stageImport } from './stage';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const REPORT = '/reports?from=2026-01-01&to=2026-01-31';

test('a first cost and stock reach products that were sold without them', async () => {
  const owner = await openShop(server);
  await imported(owner, 'Name,Price\nKopi,5000\nTeh,4000');
  const [coffee, tea] = await productsOf(owner);
  await bookkeeper(owner).sell([
    [coffee, 2],
    [tea, 1],
  ]);
  await imported(owner, 'Name,Price,Cost,Stock\nKopi,6000,3000,10\nGula,900,700,5\nTeh,4000,1000,');
  expect(await owner.get(REPORT)).toMatchObject({ cogs: 7000, profit: 7000 });
  expect(await productsOf(owner)).toMatchObject([
    { stockQty: 5, avgCost: 700 },
    { stockQty: 10, avgCost: 3000, price: 6000 },
    { stockQty: -1, avgCost: 1000 },
  ]);
  expect(await checkBooks(server.database, owner.business.id)).toEqual([]);
});

test('a row that an edit has overtaken is left out, and the rest of its slice is applied', async () => {
  const owner = await openShop(server);
  const tiers = [{ minQty: 5, unitPrice: 900 }];
  const candle = await bookkeeper(owner).product({ name: 'Lilin', price: 1000, tiers });
  const [businessId, id, categoryId] = [owner.business.id, randomUUID(), randomUUID()];
  const claim = { businessId, id: randomUUID(), memberId: owner.member.id, reason: 'Imported' };
  await claimImport(server.database, claim);
  await stageImport(server.database, claim, [
    { category: { id: categoryId, name: 'Rak' }, product: { id: candle.id, price: 800 } },
    {
      product: { id, name: 'Teh', price: 5000, categoryId },
      openingStock: { productId: id, countedQty: 3 },
    },
  ]);
  await imported(owner, 'Name,Price\nTeh,5000', {});
  expect(await productsOf(owner)).toMatchObject([{ price: 1000 }, { stockQty: 3, categoryId }]);
  expect(await checkBooks(server.database, businessId)).toEqual([]);
});

test('the same list sent twice at once is imported once', async () => {
  const owner = await openShop(server);
  const replies = await Promise.all([1, 2].map(() => sendList(owner, groceryList(60))));
  expect(replies.map(({ status }) => status).filter((status) => status !== 409)).toContain(200);
  expect(await productsOf(owner)).toHaveLength(60);
});

test('after a stop, an import that was bound is finished and one that was not leaves nothing', async () => {
  const own = await testServer();
  const [bound, cutShort] = [await openShop(own), await openShop(own)];
  const changes = Array.from({ length: 60 }, (_, n) => ({
    product: { id: randomUUID(), name: `P${n}`, price: 1 },
  }));
  for (const { business, member } of [bound, cutShort]) {
    const claim = {
      businessId: business.id,
      id: randomUUID(),
      memberId: member.id,
      reason: 'Imported',
    };
    await claimImport(own.database, claim);
    await stageImport(own.database, claim, changes);
  }
  await own.database.db
    .updateTable('imports')
    .set({ sliceCount: null })
    .where('businessId', '=', cutShort.business.id)
    .execute();
  expect(await bound.get('/imports/progress')).toEqual({ progress: 0 });

  await own.restart();
  await expect
    .poll(() => bound.get('/imports/progress'), { timeout: 30_000 })
    .toEqual({ progress: null });
  expect(await productsOf(bound)).toHaveLength(60);
  await imported(cutShort, 'Name,Price\nTeh,5000');
  expect(await productsOf(cutShort)).toHaveLength(1);
});

test('an import is not bound once the deletion of its business has been asked for', async () => {
  const owner = await openShop(server);
  const claim = {
    businessId: owner.business.id,
    id: randomUUID(),
    memberId: owner.member.id,
    reason: 'Imported',
  };
  await claimImport(server.database, claim);
  await owner.post('/business/deletion');
  const changes = [{ product: { id: randomUUID(), name: 'Teh', price: 5000 } }];

  await expect(stageImport(server.database, claim, changes)).rejects.toMatchObject({
    code: 'read_only',
  });
  await expect(claimImport(server.database, claim)).rejects.toMatchObject({ code: 'read_only' });
});
