import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { bookkeeper } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

const newShop = async () => bookkeeper(await openShop(await testServer()));

it('tax in the price: 3 at 25,000 with 10% included', async () => {
  const shop = await newShop();
  const meal = await shop.product({ price: 25_000 });
  await shop.sell([[meal, 3]], { taxRatePct: 10, taxIncluded: true });
  expect(await shop.report()).toMatchObject({
    ...{ collected: 75_000, tax: 6818, sales: 68_182 },
    bestSellers: [{ sales: 68_182 }],
  });
});

it('service and rounding are sales, but no item’s', async () => {
  const shop = await newShop();
  const meal = await shop.product({ price: 100_000 });
  const terms = { discount: 20_000, servicePct: 5, taxRatePct: 10, rounding: 100 };
  const id = await shop.sell([[meal, 1]], terms);
  expect(await shop.client.get(`/sales/${id}`)).toMatchObject({ ...terms, service: 4000 });
  expect(await shop.report()).toMatchObject({
    ...{ collected: 92_500, tax: 8400, sales: 84_100 },
    bestSellers: [{ sales: 80_000 }],
  });
});

it('by the carton: one of 40 and three loose, from one stock', async () => {
  const shop = await newShop();
  const noodles = await shop.product({ price: 3500 });
  await shop.record('stock.in', { productId: noodles.id, qty: 80, totalCost: 224_000 });
  const carton = { unit: 'dus', unitSize: 40 };
  const id = await shop.sell([
    [noodles, 1, 120_000, carton],
    [noodles, 3],
  ]);
  expect(await shop.stockOf(noodles)).toMatchObject({ stockQty: 37 });
  expect(await shop.report()).toMatchObject({ cogs: 120_400, bestSellers: [{ qty: 43 }] });
  expect((await shop.client.get(`/sales/${id}`)).lines[0]).toMatchObject({ qty: 1, ...carton });

  await shop.voidSale(id);
  expect(await shop.stockOf(noodles)).toMatchObject({ stockQty: 80 });
});

it('an add-on has its own cost, and keeps its place under its line', async () => {
  const shop = await newShop();
  const latte = await shop.product({ trackStock: false, purchaseCost: 7000 });
  const shot = await shop.product({ trackStock: false, purchaseCost: 2000, sellable: false });
  const parentId = randomUUID();
  const id = await shop.sell([
    [latte, 2, 25_000, { id: parentId, note: ' Less sugar ' }],
    [shot, 2, 5000, { parentId }],
  ]);
  expect((await shop.client.get(`/sales/${id}`)).lines).toMatchObject([
    { id: parentId, parentId: null, note: 'Less sugar', lineCost: 14_000 },
    { parentId, note: null, lineCost: 4000 },
  ]);
});

it('gives a cashier the packs, choices and settings that the owner saved', async () => {
  const shop = await newShop();
  const large = await shop.product({ name: 'Large' });
  const fields = {
    openPrice: true,
    favourite: true,
    packs: [{ name: 'dus', unitSize: 40, price: 120_000, barcode: '18998866200301' }],
    choices: [{ name: 'Size', min: 0, max: 1, productIds: [large.id] }],
  };
  const tea = await shop.product(fields);
  const settings = {
    taxIncluded: true,
    servicePct: 5.5,
    cashStep: 100,
    scaleLabel: '20IIIIIWWWWWC',
  };
  await shop.client.apply('business.update', settings);
  await shop.client.apply('business.update', { name: 'Kedai' });
  const cashier = await addStaff(shop.client, 'cashier');
  expect(await bookkeeper(cashier).stockOf(tea)).toMatchObject(fields);
  expect((await cashier.pull()).businesses).toMatchObject([settings]);

  const unknown = [{ ...fields.choices[0], productIds: [randomUUID()] }];
  await expect(shop.edit(tea, { choices: unknown })).rejects.toThrow('unknown_product');
  await expect(shop.client.apply('business.update', { cashStep: 1001 })).rejects.toThrow(
    'cash_step_too_large',
  );
});
