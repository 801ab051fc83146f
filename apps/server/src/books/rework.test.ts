import { expect, it, onTestFinished, vi } from 'vitest';
import { beginChange } from '../changes/change-counter';
import { withDatabase } from '../db/open';
import { LedgerPass } from '../ledger/pass';
import {
  bookkeeper,
  pushAll,
  recipeOf,
  salePayloadOf,
  type Bookkeeper,
} from '../testing/bookkeeper';
import { runUntilKilled } from '../testing/command';
import { holdChores, testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';
import { workSlowly } from '../testing/slow-worker';
import { checkBooks } from './check';
import { recountBooks } from './refile';
import { isBehind, workSlice } from './rework';

const MINUTE = 60_000;
const SALES = 600;

/** Ten deliveries of 100 at 60,000, and then more sales than a push works by itself. */
async function enterLongPast(shop: Bookkeeper) {
  const start = shop.client.server.now - (SALES + 20) * MINUTE;
  const tea = await shop.product({}, start);
  const typos: string[] = [];
  while (typos.length < 10)
    typos.push(await shop.stockIn(tea, 100, 60_000, start + typos.length * MINUTE));
  const sales = Array.from({ length: SALES }, (_, index) =>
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
  holdChores();
  const server = await testServer();
  const shop = bookkeeper(await openShop(server));
  return {
    server,
    shop,
    businessId: shop.client.business.id,
    ...(await enterLongPast(shop)),
  };
}

const lately = (shop: Bookkeeper) => shop.report('2026-01-14', '2026-01-15');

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
  let { progress } = begun;
  // A slice may end between two records of the same time.
  for (let slices = 0; slices < 5 && progress === begun.progress; slices++) {
    await workSlice(server.database, businessId);
    ({ progress } = await shop.client.get('/rework'));
  }
  expect(progress).toBeGreaterThan(begun.progress);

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

it('works each later sale once for ten late items, and none of them in the push', async () => {
  const { shop, corrections } = await shopWithLongPast();
  const worked = vi.spyOn(LedgerPass.prototype, 'putSale');
  onTestFinished(() => worked.mockRestore());
  await pushAll(shop.client, corrections);
  expect(worked).not.toHaveBeenCalled();
  expect(await lately(shop)).toMatchObject({ cogs: SALES * 6_000 });
  expect(worked).toHaveBeenCalledTimes(SALES);
});

it('carries a change along a ledger of every kind of move, page after page', async () => {
  holdChores();
  const server = await testServer();
  const shop = bookkeeper(await openShop(server));
  let at = server.now - 1000 * MINUTE;
  const [milk, sugar] = [await shop.product({}, at), await shop.product({}, at)];
  const recipe = recipeOf([milk, 2], [sugar, 1]);
  const latte = await shop.product({ trackStock: false, recipe }, at);
  const typo = await shop.stockIn(milk, 1_000, 60_000, (at += MINUTE));
  await shop.stockIn(sugar, 1_000, 100, (at += MINUTE));
  const firstSaleAt = at + MINUTE;
  for (let count = 1; count <= 100; count++) {
    const sale = await shop.sell([[count % 2 ? milk : latte, 1]], { at: (at += MINUTE) });
    if (count % 10 === 0) await shop.voidSale(sale, (at += MINUTE));
    if (count % 32 === 0) await shop.stockIn(milk, 10, 6_000, (at += MINUTE));
  }

  await shop.sell([[latte, 1]], { at: firstSaleAt });
  const right = { id: crypto.randomUUID(), productId: milk.id, qty: 1_000, unitCost: 6_000 };
  await shop.client.apply('stock.in', { ...right, replaces: typo });
  expect(await lately(shop)).toMatchObject({ cogs: 50 * 6_000 + 41 * 12_100 });
  expect(await shop.stockOf(milk)).toMatchObject({ stockQty: 1_030 - 50 - 82, avgCost: 6_000 });
  expect(await checkBooks(server.database, shop.client.business.id)).toEqual([]);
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

it('shows a progress that never falls, from the records on to the totals', async () => {
  const { server, shop, corrections, businessId } = await shopWithLongPast();
  await pushAll(shop.client, corrections);
  await server.database.write(async (db) => recountBooks(db, await beginChange(db, businessId)));
  await workSlowly(server, businessId, 100);
  const shown = [];
  while (await isBehind(server.database.db, businessId)) {
    shown.push((await shop.client.get('/rework')).progress);
    await workSlice(server.database, businessId);
  }
  expect(shown.length).toBeGreaterThan(1);
  expect(shown).toEqual(shown.toSorted((a, b) => a - b));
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

it('loses nothing when the server is killed in the middle', async () => {
  const { server, shop, corrections, businessId } = await shopWithLongPast();
  await pushAll(shop.client, corrections);
  await workSlowly(server, businessId, 100);
  await server.stop();
  await runUntilKilled('killed-rework.ts', { ...server.storage, businessId });

  expect(await withDatabase(server.storage, ({ db }) => isBehind(db, businessId))).toBe(true);
  await server.start();
  expect(await lately(shop)).toMatchObject({ count: SALES, cogs: SALES * 6_000 });
  expect(await checkBooks(server.database, businessId)).toEqual([]);
});
