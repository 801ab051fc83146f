import { totalOf } from '@cashier/core';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { bookkeeper, pushAll, type Bookkeeper } from '../testing/bookkeeper';
import { expectHledgerToAgree, needHledger } from '../testing/hledger';
import { HAS_REAL_WEEK, NO_REAL_WEEK, REAL_SHOP, realWeekItems } from '../testing/real-week';
import { startServer, type TestServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { checkBooks } from './check';

let server: TestServer;
let shop: Bookkeeper;

beforeAll(async () => {
  server = await startServer();
  server.setTime('2010-12-07T23:00:00Z');
  shop = bookkeeper(await openShop(server, REAL_SHOP));
  if (HAS_REAL_WEEK) await pushAll(shop.client, realWeekItems(shop.client));
  else console.warn(NO_REAL_WEEK);
}, 180_000);
afterAll(() => server.close());
beforeEach(({ skip }) => skip(!HAS_REAL_WEEK, NO_REAL_WEEK));

it("reports a wholesaler's real week to the penny", async () => {
  expect(await shop.report('2010-12-01', '2010-12-07')).toMatchObject({
    sales: 339_876_49,
    count: 611,
  });
  expect(await shop.report('2010-12-01')).toMatchObject({ sales: 58_960_79, count: 127 });
  expect(await checkBooks(server.database, shop.client.business.id)).toEqual([]);
});

it('pages through all of its items and sales, and pulls them', async () => {
  const items = await shop.list('/reports/items?from=2010-12-01&to=2010-12-07');
  expect([items.length, totalOf(items, 'sales')]).toEqual([2_304, 339_876_49]);
  for (const sales of [await shop.list('/sales'), (await shop.client.pull()).sales]) {
    expect([sales.length, totalOf(sales, 'total')]).toEqual([611, 339_876_49]);
    expect(sales.flatMap(({ lines }) => lines)).toHaveLength(16_676);
  }
});

it('exports a journal in which hledger finds the same figures', async (context) => {
  needHledger(context);
  await expectHledgerToAgree(shop.client, await shop.report('2010-12-01', '2010-12-07'));
  await expectHledgerToAgree(shop.client, await shop.report('2010-12-03', '2010-12-06'));
});
