import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { bookkeeper, recipeOf, salePayloadOf } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { checkBooks } from './check';

const HOUR = 3_600_000;

async function newShop() {
  const server = await testServer();
  const shop = bookkeeper(await openShop(server));
  const faults = () => checkBooks(server.database, shop.client.business.id);
  return { server, shop, faults };
}

it('takes a count and a batch dated before a later edit, at the costs of their time', async () => {
  const { server, shop, faults } = await newShop();
  const flour = await shop.product({ purchaseCost: 1_000 });
  const bread = await shop.product({ trackStock: true, recipe: recipeOf([flour, 2]) });
  const earlier = new Date(server.now).toISOString();
  server.advance(60_000);
  await shop.edit(flour, { purchaseCost: 5_000 });
  await shop.edit(bread, { recipe: recipeOf([flour, 3]) });
  server.advance(60_000);

  const count = { productId: flour.id, countedQty: 10, reason: 'Opening', countedAt: earlier };
  await shop.record('stock.adjust', count);
  await shop.record('stock.produce', { productId: bread.id, qty: 1, madeAt: earlier });
  expect(await shop.stockOf(flour)).toMatchObject({ stockQty: 8, avgCost: 1_000 });
  expect(await shop.stockOf(bread)).toMatchObject({ stockQty: 1, avgCost: 2_000 });
  expect(await faults()).toEqual([]);
});

it('takes a sale from before the business existed, of a bundle since archived', async () => {
  const { server, shop, faults } = await newShop();
  const tea = await shop.product({ purchaseCost: 3_000 });
  const pack = await shop.bundle(15_000, [[tea, 2]]);
  await shop.edit(tea, { purchaseCost: 9_000, trackStock: false, archived: true });
  await shop.record('bundle.save', { id: pack.id, archived: true });
  await shop.sell([[pack, 1]], { at: '2019-03-01T00:00:00Z' });
  expect(await shop.report('2019-03-01')).toMatchObject({ sales: 15_000, cogs: 6_000 });
  await shop.sell([[pack, 1]], { at: server.now + HOUR });
  expect(await shop.report()).toMatchObject({ sales: 15_000, cogs: 18_000, stockValuation: 0 });
  expect(await faults()).toEqual([]);
});

it('keeps apart two businesses that send the very same items', async () => {
  const { server, shop } = await newShop();
  const other = bookkeeper(await openShop(server));
  const tea = { id: randomUUID(), name: 'Teh', price: 5_000 };
  const sale = salePayloadOf([[tea, 2]]);
  const items = [
    shop.client.item('product.save', tea),
    shop.client.item('stock.in', { id: randomUUID(), productId: tea.id, qty: 5, unitCost: 100 }),
    shop.client.item('sale.create', sale),
  ];
  for (const { client } of [shop, other]) await client.push(items);
  await other.voidSale(sale.id);
  expect(await shop.report()).toMatchObject({ sales: 10_000, stockValuation: 300 });
  expect(await other.report()).toMatchObject({ sales: 0, stockValuation: 500 });
  expect(await shop.list('/sales')).toMatchObject([{ status: 'completed', lines: [{ qty: 2 }] }]);
});

it('exports a sale that was given away, and stock below zero as numbers', async () => {
  const { shop } = await newShop();
  const tea = await shop.product({ purchaseCost: 100 });
  const at = '2026-01-10T03:00:00Z';
  await shop.sell([[tea, 1.5]], { discount: 15_000, taxRatePct: 11, at });
  const exported = async (name: string) => {
    const url = `/exports/${name}.csv?from=2026-01-10&to=2026-01-10`;
    return String((await shop.client.request('GET', url)).bytes);
  };
  expect(await exported('sales')).toContain('Kopi,1.5,10000,15000,15000,0,0,0,150,0,');
  expect(await exported('stock')).toContain('Kopi,-1.5,100,0');
});
