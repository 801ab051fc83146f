import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { bookkeeper, recipeOf } from '../testing/bookkeeper';
import { openShopForEachTest, shop } from '../testing/each-shop';
import { addStaff } from '../testing/shop';

// Worked examples in rupiah. Products sell at 10,000 unless they say otherwise.

const on = (day: number, time = '12:00') => `2026-01-${day}T${time}:00+07:00`;
const month = () => shop.report('2026-01-01', '2026-01-31');
const saleOf = (id: string) => shop.client.get(`/sales/${id}`);

openShopForEachTest(on(15, '18:00'));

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
