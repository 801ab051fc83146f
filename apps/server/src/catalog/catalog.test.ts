import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { recipeOf, type Bookkeeper } from '../testing/bookkeeper';
import { openShopForEachTest, shop } from '../testing/each-shop';

const at = (time: string) => `2026-01-15T${time}:00+07:00`;

openShopForEachTest(at('18:00'));

const refusalOf = async (...item: Parameters<Bookkeeper['client']['send']>) =>
  (await shop.client.send(...item)).error;

const cogsOf = async (saleId: string) => (await shop.client.get(`/sales/${saleId}`)).cogs;

describe('saving', () => {
  it('changes only the fields that a save carries, and never the stock', async () => {
    const categoryId = await shop.record('category.save', { name: 'Minum', sortOrder: 3 });
    const tea = await shop.product({ categoryId, tiers: [{ minQty: 5, unitPrice: 9_000 }] });
    await shop.stockIn(tea, 10, 6_000);
    await shop.edit(tea, { name: ' Teh ' });
    await shop.edit(tea, { price: 12_000, purchaseCost: 1, stockQty: 99, avgCost: 2 });
    await shop.record('category.save', { id: categoryId, name: 'Minuman' });
    expect(await shop.client.pull()).toMatchObject({
      categories: [{ name: 'Minuman', sortOrder: 3 }],
      products: [
        {
          name: 'Teh',
          price: 12_000,
          categoryId,
          stockQty: 10,
          avgCost: 6_000,
          tiers: [{ minQty: 5 }],
        },
      ],
    });
  });

  it('refuses a recipe that includes itself, naming the loop, and stores none of it', async () => {
    const dough = await shop.product({ name: 'Adonan' });
    const bread = await shop.product({ name: 'Roti', recipe: recipeOf([dough, 1]) });
    const before = await shop.client.pull();
    expect(
      await refusalOf('product.save', { id: dough.id, price: 1, recipe: recipeOf([bread, 1]) }),
    ).toMatchObject({
      code: 'recipe_loop',
      values: { loop: 'Adonan → Roti → Adonan' },
    });
    expect(await shop.client.pull()).toEqual(before);
  });

  it('nests recipes ten deep and no deeper, from either end', async () => {
    const bottom = await shop.product({ trackStock: false, purchaseCost: 1 });
    let top = bottom;
    for (let depth = 0; depth < 10; depth++)
      top = await shop.product({ recipe: recipeOf([top, 2]) });
    expect(await shop.stockOf(top)).toMatchObject({ avgCost: 1024 });
    const above = { id: randomUUID(), name: 'x', price: 1, recipe: recipeOf([top, 1]) };
    const below = { id: bottom.id, recipe: recipeOf([await shop.product(), 1]) };
    for (const edit of [above, below]) {
      expect(await refusalOf('product.save', edit)).toMatchObject({ code: 'recipe_too_deep' });
    }
  });

  it('keeps products and bundles apart', async () => {
    const tea = await shop.product();
    const pack = await shop.bundle(1, [[tea, 1]]);
    expect(await refusalOf('product.save', pack)).toMatchObject({ code: 'id_taken' });
    expect(
      await refusalOf('product.save', { id: tea.id, recipe: recipeOf([pack, 1]) }),
    ).toMatchObject({
      code: 'unknown_product',
      field: 'recipe.0.ingredientId',
    });
    expect(
      await refusalOf('bundle.save', { id: pack.id, items: [{ productId: pack.id, qty: 1 }] }),
    ).toMatchObject({
      field: 'items.0.productId',
    });
  });

  it('fixes the unit after the first move', async () => {
    const rice = await shop.product();
    await shop.edit(rice, { unit: 'kg' });
    await shop.sell([[rice, 1]]);
    expect(await refusalOf('product.save', { id: rice.id, unit: 'l' })).toMatchObject({
      code: 'unit_fixed',
    });
  });
});

describe('costs in time', () => {
  it('costs a late sale by the recipe and bundle of its own time', async () => {
    const milk = await shop.product({ purchaseCost: 10_000 }, at('08:00'));
    const latte = await shop.product({ recipe: recipeOf([milk, 0.2]) }, at('08:00'));
    const pack = await shop.bundle(1, [[latte, 2]], at('08:00'));
    await shop.edit(latte, { recipe: recipeOf([milk, 0.3]) }, at('10:00'));
    await shop.record(
      'bundle.save',
      { id: pack.id, items: [{ productId: latte.id, qty: 3 }] },
      at('12:00'),
    );
    const costAt = async (time: string) => cogsOf(await shop.sell([[pack, 1]], { at: at(time) }));
    expect([
      await costAt('07:00'),
      await costAt('09:59'),
      await costAt('10:00'),
      await costAt('12:00'),
    ]).toEqual([4_000, 4_000, 6_000, 9_000]);
  });

  it('puts an edit in force no earlier than the edit before it', async () => {
    const wash = await shop.product({ trackStock: false, purchaseCost: 1_000 }, at('08:00'));
    await shop.product({}, at('12:00'));
    await shop.edit(wash, { purchaseCost: 2_000 }, at('09:00'));
    expect(await cogsOf(await shop.sell([[wash, 1]], { at: at('11:00') }))).toBe(1_000);
    expect(await cogsOf(await shop.sell([[wash, 1]], { at: at('12:00') }))).toBe(2_000);
  });

  it("sends a dish again when its ingredient's cost changes, and leaves old sales alone", async () => {
    const beans = await shop.product({ purchaseCost: 100_000 });
    const shot = await shop.product({ recipe: recipeOf([beans, 0.02]) });
    const latte = await shop.product({ recipe: recipeOf([shot, 2]), extraCostPerUnit: 500 });
    const sale = await shop.sell([[latte, 1]]);
    const { cursor } = await shop.client.pullFrom();
    await shop.stockIn(beans, 1, 200_000, at('07:00'));
    const { products } = (await shop.client.pullFrom(cursor)).changes;
    expect(products.find(({ id }) => id === latte.id)).toMatchObject({ avgCost: 8_500 });
    expect(await cogsOf(sale)).toBe(4_500);
  });
});

describe('turning stock tracking off', () => {
  it('counts the stock to zero, and takes no more deliveries', async () => {
    const tea = await shop.product({}, at('08:00'));
    await shop.stockIn(tea, 10, 6_000, at('09:00'));
    await shop.edit(tea, { trackStock: false }, at('11:00'));
    await shop.sell([[tea, 3]], { at: at('10:00') });
    expect(await shop.report()).toMatchObject({
      stockValuation: 0,
      stockBridge: { sold: -18_000, counts: 0, unentered: -42_000 },
    });
    const delivery = { id: randomUUID(), productId: tea.id, qty: 1, unitCost: 1 };
    expect(await refusalOf('stock.in', delivery)).toMatchObject({ code: 'not_tracked' });
  });

  it('leaves no stock behind when its only move arrives afterwards', async () => {
    const tea = await shop.product({ purchaseCost: 6_000 }, at('08:00'));
    await shop.edit(tea, { trackStock: false }, at('11:00'));
    await shop.sell([[tea, 3]], { at: at('10:00') });
    expect(await shop.report()).toMatchObject({ cogs: 18_000, stockValuation: 0, belowZero: [] });
  });
});
