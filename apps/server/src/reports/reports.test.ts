import { EXPORT_FILES, LIMITS, SINCE_THE_START } from '@cashier/core';
import { describe, expect, it } from 'vitest';
import { checkBooks } from '../books/check';
import {
  bookkeeper,
  pushAll,
  recipeOf,
  salePayloadOf,
  type Bookkeeper,
} from '../testing/bookkeeper';
import { testServer, type TestServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

const newShop = async (profile = {}) => bookkeeper(await openShop(await testServer(), profile));
const names = (items: { name: string }[]) => items.map(({ name }) => name);

it('ranks items, and points out those sold below cost or with none', async () => {
  const shop = await newShop();
  const tea = await shop.product({ name: 'Teh', price: 1_000 });
  const rice = await shop.product({ name: 'Nasi', price: 20_000, purchaseCost: 21_000 });
  const cake = await shop.product({ name: 'Kue', price: 15_000, purchaseCost: 1_000 });
  await shop.sell([
    [tea, 9],
    [rice, 2],
    [cake, 2],
  ]);
  await shop.voidSale(await shop.sell([[await shop.product(), 50]]));
  const report = await shop.report();
  expect(names(report.bestSellers)).toEqual(['Teh', 'Nasi', 'Kue']);
  expect(names(report.bestBySales)).toEqual(['Nasi', 'Kue', 'Teh']);
  expect(names(report.bestByProfit)).toEqual(['Kue', 'Teh', 'Nasi']);
  expect([names(report.belowCost), names(report.withoutCost)]).toEqual([['Nasi'], ['Teh']]);
});

it('gives a day the 25 hours that it has when the clocks go back', async () => {
  const shop = await newShop({ timeZone: 'Europe/London' });
  const tea = await shop.product();
  for (const at of ['25T22:59:59', '25T23:00:00', '26T23:59:59', '27T00:00:00']) {
    await shop.sell([[tea, 1]], { at: `2025-10-${at}Z` });
  }
  const { days } = await shop.report('2025-10-24', '2025-10-27');
  expect(days.map(({ sales }) => sales)).toEqual([0, 10_000, 20_000, 10_000]);
  expect(await shop.list('/sales?from=2025-10-26&to=2025-10-26')).toHaveLength(2);
});

it('lists what was below zero on a day, whatever has lifted it since', async () => {
  const shop = await newShop();
  const products = [];
  for (const name of ['Delivered', 'Counted', 'Untracked', 'Still short', 'Short later'])
    products.push(await shop.product({ name }));
  const [delivered, counted, untracked, short, later] = products;
  await shop.sell(
    [delivered, counted, untracked, short].map((product, index) => [product, 4 - index]),
    { at: '2026-01-10T03:00:00Z' },
  );
  await shop.stockIn(delivered, 4, 1, '2026-01-12T03:00:00Z');
  await shop.count(counted, 9, '2026-01-12T03:00:00Z');
  await shop.edit(untracked, { trackStock: false });
  await shop.sell([[later, 5]]);

  const belowZero = async (day: string) =>
    (await shop.report(`2026-01-${day}`)).belowZero.map(({ name, qty }) => `${name} ${qty}`);
  expect(await belowZero('09')).toEqual([]);
  expect(await belowZero('11')).toEqual([
    'Delivered -4',
    'Counted -3',
    'Untracked -2',
    'Still short -1',
  ]);
  expect(await belowZero('12')).toEqual(['Untracked -2', 'Still short -1']);
  expect(await belowZero('15')).toEqual(['Short later -5', 'Still short -1']);
});

describe('at the limits of exact numbers', () => {
  async function expectBooksToWork(shop: Bookkeeper) {
    const { server, business } = shop.client;
    const decade = 'from=2016-01-16&to=2026-01-15';
    const urls = ['/sync/pull', '/sales', '/stock-moves', '/reports/stock?on=2026-01-15'];
    urls.push(
      `/reports?${decade}`,
      `/reports/items?${decade}`,
      '/reports?from=1900-01-01&to=1900-01-02',
    );
    for (const url of [...urls, ...EXPORT_FILES.map((file) => `/exports/${file}?${decade}`)]) {
      expect([url, (await shop.client.request('GET', url)).status]).toEqual([url, 200]);
    }
    expect(await checkBooks((server as TestServer).database, business.id)).toEqual([]);
  }

  it('takes any number of the largest sales, and is as it was once they are voided', async () => {
    const shop = await newShop();
    await shop.sell([[await shop.product({ purchaseCost: 6_001 }), 1]]);
    const gold = await shop.product({ price: 100, trackStock: false, purchaseCost: 9_999 });
    const figures = async () => {
      const report = { ...(await shop.report()), voided: null, cashiers: null };
      return [report, await shop.balance(), await shop.list('/postings?place=cash')];
    };
    const before = await figures();
    const { client } = shop;
    for (let round = 0; round < 2; round++) {
      const sales = Array.from({ length: 1_000 }, () => salePayloadOf([[gold, LIMITS.quantity]]));
      await pushAll(
        client,
        sales.map((sale) => client.item('sale.create', sale)),
      );
      expect((await shop.report()).sales).toBe(1_000 * LIMITS.saleTotal + 10_000);
      await expectBooksToWork(shop);
      await pushAll(
        client,
        sales.map(({ id }) => client.item('sale.void', { id, reason: 'Test' })),
      );
      expect(await figures()).toEqual(before);
    }
  });

  it('refuses a quantity that stock could not hold', async () => {
    const shop = await newShop();
    const sand = await shop.product({ price: 0 });
    const air = await shop.product({ price: 0, trackStock: false });
    for (const at of ['2026-01-14T03:00:00Z', '1900-01-01T00:00:00Z']) {
      await shop.stockIn(sand, LIMITS.quantity, 0, at);
      await shop.sell([[air, LIMITS.quantity]], { at });
    }
    await expect(shop.stockIn(sand, LIMITS.quantity, 0)).rejects.toThrow('quantity_too_large');
    await shop.sell([[air, LIMITS.quantity]], { at: '2020-01-01T00:00:00Z' });
    await expectBooksToWork(shop);
  });

  it('refuses a delivery above the limit', async () => {
    const shop = await newShop();
    const saffron = await shop.product();
    const refused = [
      () => shop.stockIn(saffron, LIMITS.quantity, LIMITS.amount),
      () => shop.record('stock.in', { productId: saffron.id, qty: 0.000001, totalCost: 1e9 }),
    ];
    for (const attempt of refused) await expect(attempt()).rejects.toThrow(/422.*amount_too_large/);
    expect(await shop.list('/stock-moves')).toEqual([]);
  });

  it('takes a sale whose cost is a barcode, until the cost is put right', async () => {
    const shop = await newShop();
    const wash = await shop.product({ trackStock: false, purchaseCost: 8_991_002_101_234 });
    await shop.sell([[wash, 2]]);
    expect(await shop.report()).toMatchObject({ cogs: 17_982_004_202_468 });
    await shop.edit(wash, { purchaseCost: 4_000, costsFrom: SINCE_THE_START });
    expect(await shop.report()).toMatchObject({ cogs: 8_000, grossProfit: 12_000 });
  });

  it('answers a cashier alike whatever things cost, and a void leaves no trace of it', async () => {
    const answers = [];
    for (const cost of [1, LIMITS.amount]) {
      const shop = await newShop();
      const cashier = await addStaff(shop.client, 'cashier');
      const saffron = await shop.product({ extraCostPerUnit: cost });
      await shop.stockIn(saffron, 1, cost);
      const dish = await shop.product({ recipe: recipeOf([saffron, LIMITS.quantity]) });
      const figures = async () => [await shop.balance(), (await shop.report()).stockBridge];
      const before = await figures();
      const lines = Array(30).fill([dish, LIMITS.quantity, 0]);
      const sales = Array.from({ length: 20 }, () => salePayloadOf([...lines, [saffron, 5, 0]]));
      const results = await cashier.push(sales.map((sale) => cashier.item('sale.create', sale)));
      const { products } = await cashier.pull();
      answers.push([
        results.map(({ status }) => status),
        products.map(({ stockQty }) => stockQty).sort(),
      ]);
      await expectBooksToWork(shop);
      for (const { id } of sales) await shop.voidSale(id);
      expect(await figures()).toEqual(before);
      expect(await shop.stockOf(saffron)).toMatchObject({ stockQty: 1, avgCost: cost });
    }
    expect(answers[1]).toEqual(answers[0]);
    expect(answers[0]![0]).toEqual(Array(20).fill(200));
  });
});
