import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { checkBooks, rebuildBooks } from '../books/check';
import { bookkeeper, pushAll, recipeOf, salePayloadOf } from '../testing/bookkeeper';
import { randomTrade } from '../testing/random-trade';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';

async function newShop() {
  const server = await testServer();
  return { server, shop: bookkeeper(await openShop(server)) };
}

it('books a delivery at the total paid, and shows what rounding its cost left', async () => {
  const { shop } = await newShop();
  const tea = await shop.product();
  await shop.record('stock.in', { productId: tea.id, qty: 3, totalCost: 10_000 });
  expect(await shop.list('/stock-moves')).toMatchObject([
    { unitCost: 3_333, avgCostAfter: 3_333, bookedValue: 10_000, difference: -1 },
  ]);
});

it('takes the same move or cancellation once, under any item id', async () => {
  const { shop } = await newShop();
  const tea = await shop.product();
  const delivery = { id: randomUUID(), productId: tea.id, qty: 5, unitCost: 100 };
  for (let time = 0; time < 2; time++) await shop.record('stock.in', delivery);
  expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 5 });
  for (let time = 0; time < 2; time++) await shop.cancel(delivery.id);
  await shop.record('stock.in', delivery);
  expect(await shop.list(`/stock-moves?productId=${tea.id}`)).toMatchObject([
    { type: 'void', qty: -5, qtyAfter: 0, reason: 'Mistyped', refId: delivery.id, term: null },
    { type: 'stock_in', qty: 5, qtyAfter: 0, cancelled: true, term: null },
  ]);
});

it('gives the ingredients back when a batch is cancelled, and cancels no sale', async () => {
  const { shop } = await newShop();
  const flour = await shop.product();
  await shop.stockIn(flour, 10, 12_000);
  const bread = await shop.product({
    trackStock: true,
    recipe: recipeOf([flour, 0.25]),
    extraCostPerUnit: 500,
  });
  await shop.cancel(await shop.makeBatch(bread, 20));
  expect(await shop.report()).toMatchObject({ extraCosts: 0, stockValuation: 120_000 });
  await expect(shop.makeBatch(flour, 1)).rejects.toThrow('not_made_ahead');
  await expect(shop.cancel(await shop.sell([[bread, 1]]))).rejects.toThrow('unknown_move');
});

it('files a delivery that is dated in the future now', async () => {
  const { server, shop } = await newShop();
  await shop.stockIn(await shop.product(), 1, 1, server.now, '2030-01-01T00:00:00Z');
  expect(await shop.list('/stock-moves')).toMatchObject([
    { createdAt: new Date(server.now).toISOString() },
  ]);
});

it('works a long ledger again from a late move to its end', async () => {
  const { server, shop } = await newShop();
  const tea = await shop.product();
  const sale = (ago: number) =>
    shop.client.item('sale.create', salePayloadOf([[tea, 1]]), server.now - ago);
  await pushAll(
    shop.client,
    Array.from({ length: 300 }, (_, index) => sale(2_000 - Math.floor(index / 3))),
  );
  await shop.stockIn(tea, 2_000, 10, server.now - 3_000);
  await pushAll(shop.client, [sale(2_500), sale(1_967), sale(1_934), sale(0)]);
  const running = (await shop.list('/stock-moves')).map(({ qtyAfter }) => qtyAfter);
  expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 1_696, avgCost: 10 });
  expect(running).toEqual(Array.from({ length: 305 }, (_, index) => 1_696 + index));
  expect(await checkBooks(server.database, shop.client.business.id)).toEqual([]);
});

it('finds damage to any derived figure, and rebuilds it from the records', async () => {
  const { server, shop } = await newShop();
  const { db } = server.database;
  const businessId = shop.client.business.id;
  await randomTrade([shop.client], 3, 30);
  const picture = async () => [
    await shop.report('2026-01-09', '2026-01-14'),
    await shop.client.pull(),
  ];
  const sound = await picture();
  const damage = [
    db.updateTable('stockMoves').set({ qtyAfter: 1 }),
    db.updateTable('stockLevels').set({ qtyAfter: 1 }),
    db.updateTable('stockLevels').set({ shownCost: 1 as any }),
    db
      .updateTable('sales')
      .set({ costCorrection: 1 as any })
      .where('voidedAt', 'is', null),
    db.updateTable('takings').set({ count: 99 }),
    db.deleteFrom('itemBlocks').where('span', '=', 'day'),
    db.deleteFrom('postings'),
    db.deleteFrom('dayTotals').where('account', '=', 'stock'),
    db.deleteFrom('balances').where('account', '=', 'stock'),
    db
      .insertInto('itemBlocks')
      .values({ businessId, span: 'month', start: 0, sums: Buffer.alloc(40, 0).fill(64, 8) }),
  ];
  for (const harm of damage) {
    await harm.execute();
    expect(await checkBooks(server.database, businessId)).not.toEqual([]);
    await rebuildBooks(server.database, businessId);
    expect(await checkBooks(server.database, businessId)).toEqual([]);
  }
  expect(await picture()).toEqual(sound);

  await db.deleteFrom('saleLines').where('position', '=', 1).execute();
  expect((await checkBooks(server.database, businessId))[0]).toMatch(/lines of sale A-0001/);
});
