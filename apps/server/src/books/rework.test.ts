import { shiftDate } from '@cashier/core';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { dayAt } from '../business/time-zone';
import { openDatabase } from '../db/open';
import { bookkeeper, pushAll, salePayloadOf, type Bookkeeper } from '../testing/bookkeeper';
import { serverProcess, testStorage } from '../testing/process';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';
import { checkBooks } from './check';
import { isBehind, workSlice } from './rework';

const MINUTE = 60_000;
const SALES = 600;

/** Ten deliveries of 100 at 60,000, and then more sales than a push works by itself. */
async function enterLongPast(shop: Bookkeeper, saleCount: number) {
  const start = shop.client.server.now - (saleCount + 20) * MINUTE;
  const tea = await shop.product({}, start);
  const typos: string[] = [];
  while (typos.length < 10)
    typos.push(await shop.stockIn(tea, 100, 60_000, start + typos.length * MINUTE));
  const sales = Array.from({ length: saleCount }, (_, index) =>
    shop.client.item('sale.create', salePayloadOf([[tea, 1]]), start + (10 + index) * MINUTE),
  );
  await pushAll(shop.client, sales);
  const corrections = typos.map((replaces) =>
    shop.client.item('stock.in', {
      id: crypto.randomUUID(),
      productId: tea.id,
      qty: 100,
      unitCost: 6_000,
      replaces,
    }),
  );
  return { tea, corrections };
}

async function shopWithLongPast() {
  // The worker's own timer stands still, so only the test and a report work the marks.
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const server = await testServer();
  const shop = bookkeeper(await openShop(server));
  return {
    server,
    shop,
    businessId: shop.client.business.id,
    ...(await enterLongPast(shop, SALES)),
  };
}

const lately = (shop: Bookkeeper) => shop.report('2026-01-14', '2026-01-15');

afterEach(() => void vi.useRealTimers());

it('answers a push and a sale at once, and makes only reports wait', async () => {
  const { server, shop, tea, corrections, businessId } = await shopWithLongPast();
  const cashier = await addStaff(shop.client, 'cashier');
  expect(await shop.client.get('/rework')).toEqual({ working: false, progress: 1 });
  await pushAll(shop.client, corrections);

  const begun = await shop.client.get('/rework');
  const sale = await bookkeeper(cashier).sell([[tea, 1]]);
  await cashier.get('/sales');
  await shop.client.pull();
  expect(await shop.client.get('/rework')).toMatchObject({
    working: true,
    progress: begun.progress,
  });
  await workSlice(server.database, businessId);
  expect((await shop.client.get('/rework')).progress).toBeGreaterThan(begun.progress);

  expect(await lately(shop)).toMatchObject({
    cogs: (SALES + 1) * 6_000,
    stockValuation: 399 * 6_000,
  });
  expect(await shop.client.get(`/sales/${sale}`)).toMatchObject({
    cogs: 60_000,
    costCorrection: -54_000,
  });
  expect(await shop.client.get('/rework')).toEqual({ working: false, progress: 1 });
  expect(await checkBooks(server.database, businessId)).toEqual([]);
});

it('leaves one rework for ten late items', async () => {
  const { server, shop, corrections } = await shopWithLongPast();
  await pushAll(shop.client, corrections);
  const { db } = server.database;
  expect(await db.selectFrom('reworkMarks').selectAll().execute()).toHaveLength(1);
  const corrected = await db
    .selectFrom('sales')
    .select('id')
    .where('costCorrection', '<>', 0 as any)
    .execute();
  expect(corrected.length).toBeLessThan(200);
});

it('takes a correction that arrives behind the worker, and a change of time zone meanwhile', async () => {
  const { server, shop, tea, corrections, businessId } = await shopWithLongPast();
  await pushAll(shop.client, corrections.slice(5));
  await workSlice(server.database, businessId);
  await shop.client.apply('business.update', { timeZone: 'America/New_York' });
  await pushAll(shop.client, corrections.slice(0, 5));
  for (let sold = 0; sold < 5; sold++) {
    await shop.sell([[tea, 1]], { at: server.now - sold * 100 * MINUTE });
    await workSlice(server.database, businessId);
  }
  expect(await shop.report('2026-01-14')).toMatchObject({
    count: SALES + 5,
    cogs: (SALES + 5) * 6_000,
  });
  expect(await checkBooks(server.database, businessId)).toEqual([]);
});

it('finishes by itself, with nobody asking', async () => {
  const { server, shop, tea, corrections, businessId } = await shopWithLongPast();
  await pushAll(shop.client, corrections);
  vi.advanceTimersToNextTimer();
  await expect
    .poll(() => isBehind(server.database.db, businessId), { timeout: 60_000 })
    .toBe(false);
  expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 400, avgCost: 6_000 });
});

it('loses nothing when the server is killed in the middle', { timeout: 120_000 }, async () => {
  const storage = await testStorage();
  const first = await serverProcess(storage);
  const shop = bookkeeper(await openShop(first.target));
  const { corrections } = await enterLongPast(shop, 1_500);
  await pushAll(shop.client, corrections);
  const progress = async () => (await shop.client.get('/rework')).progress;
  const begun = await progress();
  await vi.waitUntil(async () => (await progress()) > begun, { timeout: 60_000, interval: 1 });
  await first.stop('SIGKILL');

  const database = await openDatabase(storage);
  onTestFinished(() => database.close());
  const businessId = shop.client.business.id;
  expect(await isBehind(database.db, businessId)).toBe(true);
  shop.client.server = (await serverProcess(storage)).target;
  const today = dayAt(Date.now(), shop.client.business.timeZone);
  expect(await shop.report(shiftDate(today, -3), today)).toMatchObject({
    count: 1_500,
    cogs: 1_500 * 6_000,
  });
  expect(await checkBooks(database, businessId)).toEqual([]);
});
