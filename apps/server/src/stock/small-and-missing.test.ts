import { expect, it } from 'vitest';
import { recipeOf } from '../testing/bookkeeper';
import { openShopForEachTest, shop } from '../testing/each-shop';

// Worked examples in rupiah. Products sell at 10,000 unless they say otherwise.

openShopForEachTest();

it('gives a millilitre and a gram their cost', async () => {
  const water = await shop.product({ unit: 'ml' });
  await shop.record('stock.in', { productId: water.id, qty: 19_000, totalCost: 7_000 });
  const ice = await shop.product({
    unit: 'g',
    trackStock: false,
    purchaseCost: 15_000,
    perQty: 10_000,
  });
  await shop.sell([[await shop.product({ recipe: recipeOf([water, 200], [ice, 100]) }), 50]]);
  expect(await shop.stockOf(water)).toMatchObject({ avgCost: 0, exactAvgCost: 0.368421 });
  expect(await shop.report()).toMatchObject({ cogs: 11_184, stockValuation: 3_316 });
});

it('lets a misnamed unit be put right, and changes no figure by it', async () => {
  const rice = await shop.product();
  await shop.stockIn(rice, 10, 14_000);
  await expect(shop.edit(rice, { unit: 'kg' })).rejects.toThrow('unit_fixed');
  await shop.edit(rice, { unit: 'kg', unitWasWrong: true });
  expect(await shop.stockOf(rice)).toMatchObject({ unit: 'kg', stockQty: 10, avgCost: 14_000 });
});

it('values stock below zero at nothing', async () => {
  const tea = await shop.product({ purchaseCost: 6_000 });
  await shop.sell([[tea, 100]]);
  expect(await shop.report()).toMatchObject({
    netProfit: 400_000,
    stockValuation: 0,
    stockBridge: { sold: -600_000, unentered: 600_000, differences: 0 },
    belowZero: [{ qty: -100 }],
  });
});

it('counts stock once when its tracking is turned off', async () => {
  const tea = await shop.product({ purchaseCost: 6_000 });
  await shop.stockIn(tea, 100, 6_000);
  await shop.edit(tea, { trackStock: false });
  await shop.sell([[tea, 100]]);
  expect(await shop.report()).toMatchObject({
    profitAfterStock: 400_000,
    stockBridge: { unentered: -600_000 },
  });
});

it('takes a surplus for no profit, but for what the last count missed', async () => {
  const tea = await shop.product();
  await shop.stockIn(tea, 10, 6_000);
  await shop.count(tea, 8);
  await shop.count(tea, 15);
  expect(await shop.stockOf(tea)).toMatchObject({ lastCount: { change: 7 } });
  expect(await shop.report()).toMatchObject({
    profitAfterStock: 0,
    stockBridge: { counts: 0, unentered: 30_000 },
  });
});

it('books waste as a loss, and what the owner takes as none', async () => {
  const tea = await shop.product();
  await shop.stockIn(tea, 10, 6_000);
  await shop.record('stock.out', { productId: tea.id, qty: 1, use: 'waste', note: 'Spilt' });
  await shop.record('stock.out', { productId: tea.id, qty: 2, use: 'owner' });
  expect(await shop.report()).toMatchObject({
    profitAfterStock: -6_000,
    stockBridge: { counts: -6_000, ownUse: -12_000, closing: 42_000 },
  });
});
