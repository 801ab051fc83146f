import { randomUUID } from 'node:crypto';
import { SINCE_THE_START } from '@cashier/core';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { bookkeeper, recipeOf, type Bookkeeper } from '../testing/bookkeeper';
import { startServer, type TestServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';
import { checkBooks } from './check';

// Worked examples in rupiah. Products sell at 10,000 unless they say otherwise.

let server: TestServer;
let shop: Bookkeeper;

const on = (day: number, time = '12:00') => `2026-01-${day}T${time}:00+07:00`;
const month = () => shop.report('2026-01-01', '2026-01-31');
const saleOf = (id: string) => shop.client.get(`/sales/${id}`);

beforeAll(async () => {
  server = await startServer();
  server.setTime(on(15, '18:00'));
});
afterAll(() => server.close());
beforeEach(async () => {
  shop = bookkeeper(await openShop(server));
});
afterEach(async () => {
  expect(await checkBooks(server.database, shop.client.business.id)).toEqual([]);
});

describe('a wrong delivery', () => {
  it('keeps the frozen cost of what was sold, and corrects it on the day of the sale', async () => {
    const tea = await shop.product();
    const typo = await shop.stockIn(tea, 10, 60_000, on(12));
    const sale = await shop.sell([[tea, 4]], { at: on(13) });
    const { cursor } = await shop.client.pullFrom();
    await shop.replace(typo, tea, 10, 6_000);

    const corrected = { cogs: 240_000, costCorrection: -216_000 };
    expect(await saleOf(sale)).toMatchObject({
      ...corrected,
      lines: [{ lineCost: 240_000, costCorrection: -216_000 }],
    });
    expect((await shop.client.pullFrom(cursor)).changes.sales).toMatchObject([corrected]);
    expect(await shop.list('/sales?having=correction')).toMatchObject([{ id: sale }]);
    const cashier = await addStaff(shop.client, 'cashier');
    expect((await cashier.request('GET', '/sales?having=correction')).status).toBe(403);
    expect(await shop.report('2026-01-13')).toMatchObject({
      cogs: 24_000,
      costCorrections: -216_000,
      grossProfit: 16_000,
      stockValuation: 36_000,
      stockBridge: { opening: 60_000, differences: 0 },
    });
  });

  it('stays in the history as it was entered, with who corrected it and why', async () => {
    const manager = await addStaff(shop.client, 'manager');
    const tea = await shop.product();
    const typo = await shop.record(
      'stock.in',
      { productId: tea.id, qty: 3, totalCost: 90_000 },
      on(12),
    );
    const right = {
      productId: tea.id,
      qty: 3,
      totalCost: 9_000,
      correctionReason: 'One zero too many',
    };
    const id = await bookkeeper(manager).record('stock.in', { ...right, replaces: typo });
    const cancelled = {
      cancelledBy: manager.member.id,
      cancelReason: right.correctionReason,
      replacedBy: id,
    };
    expect(await shop.list('/stock-moves')).toMatchObject([
      {
        type: 'void',
        qty: -3,
        refId: typo,
        reason: right.correctionReason,
        memberId: manager.member.id,
      },
      {
        id,
        totalCost: 9_000,
        createdAt: new Date(on(12)).toISOString(),
        entered: { payload: right },
      },
      { id: typo, cancelled: true, totalCost: 90_000, entered: cancelled },
    ]);
    expect(await shop.client.get(`/stock-records/${typo}`)).toMatchObject(cancelled);
  });

  it('takes its place among the records of its own instant', async () => {
    const tea = await shop.product();
    const typo = await shop.stockIn(tea, 10, 60_000);
    await shop.sell([[tea, 4]]);
    await shop.count(tea, 6);
    await shop.replace(typo, tea, 10, 6_000);
    expect(await shop.report()).toMatchObject({ cogs: 24_000, stockValuation: 36_000 });
  });

  it('is corrected by the first of two managers, and the second is refused', async () => {
    const manager = bookkeeper(await addStaff(shop.client, 'manager'));
    const tea = await shop.product();
    const typo = await shop.stockIn(tea, 10, 60_000);
    await shop.replace(typo, tea, 10, 6_000);
    await expect(manager.replace(typo, tea, 10, 6_000)).rejects.toThrow('already_cancelled');
    await expect(shop.replace(randomUUID(), tea, 1, 1)).rejects.toThrow('unknown_move');
    await expect(shop.replace(await shop.count(tea, 10), tea, 1, 1)).rejects.toThrow(
      'unknown_move',
    );
    expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 10, avgCost: 6_000 });
  });

  it('flows through a batch into what was made from it', async () => {
    const flour = await shop.product();
    const typo = await shop.stockIn(flour, 10, 100_000);
    const cake = await shop.product({ trackStock: true, recipe: recipeOf([flour, 0.25]) });
    await shop.makeBatch(cake, 8);
    await shop.sell([[cake, 3]]);
    await shop.replace(typo, flour, 10, 20_000);
    expect(await shop.stockOf(cake)).toMatchObject({ avgCost: 5_000 });
    expect(await shop.report()).toMatchObject({ cogs: 15_000, stockValuation: 185_000 });
  });
});

describe('late news', () => {
  it('gives goods that had no cost the first that they get', async () => {
    const tea = await shop.product();
    await shop.count(tea, 36);
    await shop.sell([[tea, 10]]);
    await shop.edit(tea, { purchaseCost: 6_000 });
    await shop.sell([[tea, 6]]);
    expect(await shop.report()).toMatchObject({
      cogs: 96_000,
      grossProfit: 64_000,
      stockValuation: 120_000,
    });
  });

  it('does not take an unknown cost for a free one', async () => {
    const tea = await shop.product();
    await shop.count(tea, 23);
    await shop.stockIn(tea, 12, 18_000);
    expect(await shop.stockOf(tea)).toMatchObject({ avgCost: 18_000 });
    expect(await shop.report()).toMatchObject({ stockValuation: 630_000 });
  });

  it('costs a sale again by an invoice that is dated before it', async () => {
    const tea = await shop.product();
    await shop.stockIn(tea, 10, 6_000, on(11));
    await shop.sell([[tea, 12]], { at: on(13) });
    await shop.stockIn(tea, 10, 8_000, on(15), on(12));
    expect(await month()).toMatchObject({
      cogs: 84_000,
      stockValuation: 56_000,
      stockBridge: { differences: 0 },
    });
  });
});

describe('a wrong recipe or cost', () => {
  it('is corrected since the start, stock and all', async () => {
    const coffee = await shop.product();
    await shop.stockIn(coffee, 1, 150_000);
    const cup = await shop.product({ recipe: recipeOf([coffee, 0.18]) });
    await shop.sell([[cup, 5]]);
    await shop.edit(cup, { recipe: recipeOf([coffee, 0.018]), costsFrom: SINCE_THE_START });
    expect(await shop.stockOf(coffee)).toMatchObject({ stockQty: 0.91 });
    expect(await shop.report()).toMatchObject({ cogs: 13_500 });
  });

  it('is corrected from the time of its last edit, over every edit since', async () => {
    const wash = await shop.product({ trackStock: false, purchaseCost: 1_000 }, on(10));
    await shop.edit(wash, { purchaseCost: 20_000 }, on(12));
    await shop.edit(wash, { extraCostPerUnit: 5 }, on(14));
    for (const day of [11, 13, 15]) await shop.sell([[wash, 1]], { at: on(day) });
    const { costsEditedAt, wasSold } = await shop.stockOf(wash);
    expect([wasSold, costsEditedAt]).toEqual([
      true,
      {
        purchaseCost: new Date(on(12)).toISOString(),
        extraCostPerUnit: new Date(on(14)).toISOString(),
      },
    ]);
    await shop.edit(wash, { purchaseCost: 2_000, costsFrom: costsEditedAt!.purchaseCost });
    expect((await month()).days.map(({ cogs }) => cogs).filter(Boolean)).toEqual([
      1_000, 2_000, 2_005,
    ]);
  });

  it('leaves a sale alone that came just before an edit, in the same instant', async () => {
    const tea = await shop.product();
    const typo = await shop.stockIn(tea, 10, 60_000);
    await shop.sell([[tea, 1]]);
    await shop.edit(tea, { extraCostPerUnit: 500 });
    await shop.replace(typo, tea, 10, 6_000);
    expect(await shop.report()).toMatchObject({ cogs: 6_000 });
  });

  it('turns tracking off in the past only for what was never received or counted', async () => {
    const [milk, latte, tea] = [await shop.product(), await shop.product(), await shop.product()];
    await shop.stockIn(milk, 10, 20_000);
    await shop.stockIn(tea, 10, 1_000);
    await shop.sell([
      [latte, 5],
      [tea, 1],
    ]);
    await shop.edit(latte, { recipe: recipeOf([milk, 0.2]), costsFrom: SINCE_THE_START });
    await shop.edit(tea, { trackStock: false, costsFrom: SINCE_THE_START });
    expect(await shop.stockOf(latte)).toMatchObject({
      trackStock: false,
      stockQty: 0,
      hasMoves: false,
    });
    expect(await shop.stockOf(milk)).toMatchObject({ stockQty: 9 });
    expect(await shop.report()).toMatchObject({ cogs: 21_000, stockBridge: { sold: -21_000 } });
  });

  it('is refused where it would put a recipe in a circle at any time since', async () => {
    const dough = await shop.product({ name: 'Adonan', trackStock: false }, on(10));
    const bread = await shop.product({ name: 'Roti', recipe: recipeOf([dough, 1]) }, on(10));
    await shop.edit(bread, { recipe: [] }, on(12));
    const recipe = recipeOf([bread, 1]);
    await expect(shop.edit(dough, { recipe, costsFrom: on(11) })).rejects.toThrow('recipe_loop');
    await shop.edit(dough, { recipe, costsFrom: on(13) });
  });

  it('reaches a batch from before the recipe was written down', async () => {
    const flour = await shop.product({ purchaseCost: 1_000 }, on(10));
    const cake = await shop.product({}, on(10));
    await shop.edit(cake, { trackStock: true, recipe: recipeOf([flour, 5]) }, on(14));
    await shop.record('stock.produce', { productId: cake.id, qty: 2, madeAt: on(12) });
    await shop.edit(cake, { recipe: recipeOf([flour, 0.5]), costsFrom: on(14) });
    expect(await shop.stockOf(cake)).toMatchObject({ stockQty: 2, avgCost: 500 });
  });
});

describe('small units and missing goods', () => {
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
});
