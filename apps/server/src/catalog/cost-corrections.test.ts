import { SINCE_THE_START } from '@cashier/core';
import { describe, expect, it } from 'vitest';
import { recipeOf } from '../testing/bookkeeper';
import { openShopForEachTest, shop } from '../testing/each-shop';

// Worked examples in rupiah. Products sell at 10,000 unless they say otherwise.

const on = (day: number, time = '12:00') => `2026-01-${day}T${time}:00+07:00`;
const month = () => shop.report('2026-01-01', '2026-01-31');

openShopForEachTest(on(15, '18:00'));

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
