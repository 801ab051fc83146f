import { describe, expect, it } from 'vitest';
import { recipeOf } from '../testing/bookkeeper';
import { openShopForEachTest, server, shop } from '../testing/each-shop';

// Worked examples in rupiah, each short enough to check by hand.
// `stockIn(tea, 10, 6_000)` receives 10 at 6,000 each.

/** A time on the shop's clock, on 15 January unless another day is given. */
const at = (time: string, day = '01-15') => `2026-${day}T${time}:00+07:00`;

openShopForEachTest(at('13:00'));

it('gives the figures of the worked day in docs/bookkeeping.md', async () => {
  const tea = await shop.product({ price: 10_000 });
  await shop.stockIn(tea, 10, 6_000);
  await shop.stockIn(tea, 10, 8_000);
  await shop.sell([[tea, 12]], { discount: 10_000, taxRatePct: 10 });
  await shop.spend(15_000, 'Listrik');
  await shop.count(tea, 7);
  expect(await shop.report()).toMatchObject({
    sales: 110_000,
    cogs: 84_000,
    grossProfit: 26_000,
    netProfit: 11_000,
    profitAfterStock: 4_000,
    collected: 121_000,
    stockBridge: { purchases: 140_000, sold: -84_000, counts: -7_000, closing: 49_000 },
  });
});

describe('what a sale cost', () => {
  it('averages a dearer delivery with the stock on hand', async () => {
    const tea = await shop.product({ price: 5_000 });
    await shop.stockIn(tea, 4, 3_000);
    await shop.stockIn(tea, 6, 4_000);
    expect(await shop.stockOf(tea)).toMatchObject({ avgCost: 3_600 });
    await shop.sell([[tea, 10]]);
    expect(await shop.report()).toMatchObject({ cogs: 36_000, grossProfit: 14_000 });
  });

  it('shows a delivery into stock below zero as a cost difference', async () => {
    const tea = await shop.product({ purchaseCost: 4_000 });
    await shop.sell([[tea, 3]]);
    await shop.stockIn(tea, 3, 5_000);
    expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 0, avgCost: 5_000 });
    expect(await shop.report()).toMatchObject({
      cogs: 12_000,
      stockBridge: { differences: -3_000 },
    });
  });

  it('leaves exactly nothing after five fifths', async () => {
    const rice = await shop.product();
    await shop.stockIn(rice, 1, 5_000);
    for (let sale = 0; sale < 5; sale++) await shop.sell([[rice, 0.2]]);
    expect(await shop.stockOf(rice)).toMatchObject({ stockQty: 0 });
    expect(await shop.report()).toMatchObject({ cogs: 5_000 });
  });

  it('takes a discount from sales and not from cost', async () => {
    const tea = await shop.product({ price: 10_000 });
    await shop.stockIn(tea, 1, 6_000);
    await shop.sell([[tea, 1]], { discount: 2_000 });
    expect(await shop.report()).toMatchObject({ cogs: 6_000, grossProfit: 2_000 });
  });

  it('costs a bundle of dishes by their recipes, and takes their ingredients', async () => {
    const [rice, milk] = [await shop.product(), await shop.product()];
    await shop.stockIn(rice, 10, 14_000);
    await shop.stockIn(milk, 10, 16_000);
    const meal = await shop.product({ recipe: recipeOf([rice, 0.5]) });
    const drink = await shop.product({ recipe: recipeOf([milk, 0.25]) });
    const lunch = await shop.bundle(25_000, [
      [meal, 1],
      [drink, 1],
    ]);
    await shop.sell([[lunch, 1]]);
    expect(await shop.report()).toMatchObject({ cogs: 7_000 + 4_000 });
    expect(await shop.stockOf(rice)).toMatchObject({ stockQty: 9.5 });
    expect(await shop.stockOf(milk)).toMatchObject({ stockQty: 9.75 });
  });

  it('costs a service without moving stock', async () => {
    const haircut = await shop.product({ trackStock: false, purchaseCost: 8_000 });
    await shop.sell([[haircut, 2]]);
    expect(await shop.report()).toMatchObject({ cogs: 16_000 });
    expect(await shop.list('/stock-moves')).toEqual([]);
  });

  it('counts packaging in the cost but not in the stock', async () => {
    const cake = await shop.product({ extraCostPerUnit: 500 });
    await shop.stockIn(cake, 10, 6_000);
    await shop.sell([[cake, 2]]);
    expect(await shop.report()).toMatchObject({
      cogs: 13_000,
      extraCosts: 1_000,
      stockBridge: { sold: -12_000 },
    });
  });

  it('turns ingredients into stock with a batch, and sells from that', async () => {
    const flour = await shop.product();
    await shop.stockIn(flour, 10, 12_000);
    const recipe = recipeOf([flour, 0.25]);
    const bread = await shop.product({ trackStock: true, recipe, extraCostPerUnit: 500 });
    await shop.makeBatch(bread, 20);
    await shop.sell([[bread, 4]]);
    expect(await shop.stockOf(flour)).toMatchObject({ stockQty: 5 });
    expect(await shop.stockOf(bread)).toMatchObject({ stockQty: 16, avgCost: 3_500 });
    expect(await shop.report()).toMatchObject({
      cogs: 14_000,
      extraCosts: 10_000,
      stockBridge: { production: 10_000 },
    });
  });
});

describe('records that arrive late', () => {
  it('costs an offline sale at its own time', async () => {
    const tea = await shop.product();
    await shop.stockIn(tea, 10, 6_000, at('09:00'));
    await shop.stockIn(tea, 10, 8_000, at('11:00'));
    await shop.sell([[tea, 4]], { at: at('10:00') });
    expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 16, avgCost: 7_250 });
    expect(await shop.report()).toMatchObject({ cogs: 24_000, stockBridge: { differences: 0 } });
  });

  it('does not take an offline sale twice when a count came after it', async () => {
    const tea = await shop.product();
    await shop.stockIn(tea, 10, 6_000, at('09:00'));
    await shop.count(tea, 7, at('11:00'));
    await shop.sell([[tea, 3]], { at: at('10:00') });
    expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 7 });
    expect(await shop.report()).toMatchObject({ stockBridge: { counts: 0 } });
  });

  it('lets an invoice entered late explain the surplus of a count', async () => {
    const tea = await shop.product();
    await shop.stockIn(tea, 10, 6_000);
    server.setTime(at('18:00', '01-31'));
    await shop.count(tea, 20);
    server.setTime(at('09:00', '02-01'));
    await shop.stockIn(tea, 10, 6_000, server.now, at('10:00', '01-30'));
    expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 20 });
    expect(await shop.report('2026-01-01', '2026-01-31')).toMatchObject({
      stockBridge: { purchases: 120_000, counts: 0 },
    });
  });
});

describe('counts', () => {
  it('shows waste under the net profit', async () => {
    const tea = await shop.product();
    await shop.stockIn(tea, 10, 6_000);
    await shop.count(tea, 8);
    expect(await shop.report()).toMatchObject({
      netProfit: 0,
      stockBridge: { counts: -12_000 },
      profitAfterStock: -12_000,
    });
  });

  it('books opening stock as a purchase, not a gain', async () => {
    const tea = await shop.product({ purchaseCost: 6_000 });
    await shop.count(tea, 100);
    expect(await shop.report()).toMatchObject({
      stockValuation: 600_000,
      stockBridge: { purchases: 600_000 },
      profitAfterStock: 0,
    });
  });
});

describe('takings', () => {
  it("cuts the month at the shop's own midnight", async () => {
    const tea = await shop.product({ price: 10_000 });
    server.setTime(at('09:00', '02-01'));
    await shop.sell([[tea, 1]], { at: '2026-01-31T16:59:59Z' });
    await shop.sell([[tea, 2]], { at: '2026-01-31T17:00:00Z' });
    expect(await shop.report('2026-01-01', '2026-01-31')).toMatchObject({ sales: 10_000 });
    server.setTime('2026-03-01T03:00:00Z');
    expect(await shop.report('2026-02-01', '2026-02-28')).toMatchObject({ sales: 20_000 });
  });

  it('counts what was paid, not the cash handed over', async () => {
    const tea = await shop.product();
    await shop.sell([[tea, 1, 17_000]], { tendered: 50_000 });
    await shop.sell([[tea, 1, 8_000]], { paymentMethod: 'ewallet' });
    expect((await shop.report()).paymentBreakdown).toEqual([
      { method: 'cash', count: 1, amount: 17_000 },
      { method: 'ewallet', count: 1, amount: 8_000 },
    ]);
  });

  it('keeps tax out of sales and profit', async () => {
    const tea = await shop.product({ price: 20_000, purchaseCost: 12_000 });
    await shop.sell([[tea, 1]], { taxRatePct: 10 });
    expect(await shop.report()).toMatchObject({
      sales: 20_000,
      tax: 2_000,
      collected: 22_000,
      grossProfit: 8_000,
    });
  });
});
