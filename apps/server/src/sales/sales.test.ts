import { randomUUID } from 'node:crypto';
import { hasSaleNumberPart } from '@cashier/core';
import { expect, it } from 'vitest';
import { bookkeeper, pushAll, recipeOf, salePayloadOf } from '../testing/bookkeeper';
import { readable } from '../testing/readable';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

const DAY = 86_400_000;

async function newShop() {
  const server = await testServer();
  const owner = await openShop(server);
  const shop = bookkeeper(owner);
  return { server, owner, shop, tea: await shop.product({ purchaseCost: 6_000 }) };
}

it('records a sale once, however often and under whatever item id it comes', async () => {
  const { owner, shop, tea } = await newShop();
  const sale = salePayloadOf([[tea, 2]]);
  const twice = () =>
    pushAll(owner, [owner.item('sale.create', sale), owner.item('sale.create', sale)]);
  await Promise.all([twice(), twice()]);
  expect(await shop.report()).toMatchObject({ count: 1 });
  expect(await shop.stockOf(tea)).toMatchObject({ stockQty: -2 });
});

it("refuses a sale of another business's item, and keeps the sales around it", async () => {
  const { server, owner, shop, tea } = await newShop();
  const other = bookkeeper(await openShop(server));
  const theirs = await other.product();
  const theirSale = await other.sell([[theirs, 1]]);
  const sales = [[tea], [tea, theirs], [tea]].map((items) =>
    owner.item('sale.create', salePayloadOf(items.map((item) => [item, 1]))),
  );
  expect(await owner.push(sales)).toMatchObject([
    { status: 200 },
    { status: 422, error: { code: 'unknown_product', field: 'lines.1.productId' } },
    { status: 200 },
  ]);
  expect(await shop.stockOf(tea)).toMatchObject({ stockQty: -2 });
  await expect(shop.voidSale(theirSale)).rejects.toThrow('unknown_sale');
  expect((await owner.request('GET', `/sales/${theirSale}`)).status).toBe(404);
  expect(await shop.list(`/sales?itemId=${theirs.id}`)).toEqual([]);
});

it('takes a paid sale of an archived item at an old price, to the rupiah', async () => {
  const { shop, tea } = await newShop();
  await shop.edit(tea, { archived: true, price: 99_000 });
  await shop.sell([[tea, 0.175, 10_500]]);
  expect(await shop.report()).toMatchObject({
    sales: 1_838,
    belowZero: [{ id: tea.id, qty: -0.175 }],
  });
});

it('finds a number as a cashier would type it', async () => {
  const { shop, tea } = await newShop();
  for (const number of ['K7P-0012', 'K7P-0120', 'BXA-0012'])
    await shop.sell([[tea, 1]], { number });
  const find = async (typed: string) =>
    (await shop.list(`/sales?number=${encodeURIComponent(typed)}`)).map(({ number }) => number);
  for (const typed of ['K7P-0012', ' k7p-0012 ', 'k7p12', '#K7P 12']) {
    expect(await find(typed)).toEqual(['K7P-0012']);
  }
  expect(await find('12')).toEqual(['BXA-0012', 'K7P-0012']);
  expect(await find('k7p')).toEqual(['K7P-0120', 'K7P-0012']);
  expect(await find("z%' or 1")).toEqual([]);
});

it('finds a sale by part of its number, as a device does', async () => {
  const { shop, tea } = await newShop();
  const numbers = ['K7P-0012', 'K7P-0120', 'BXA-13412', 'BXA-0007'];
  for (const number of numbers) await shop.sell([[tea, 1]], { number });
  const searches = { 12: 3, '012': 2, '0012': 1, 7: 1, 'bx 41': 1, k7p: 2, '%_': 4, 'z 1': 0 };
  for (const [typed, count] of Object.entries(searches)) {
    const found = await shop.list(`/sales?numberPart=${encodeURIComponent(typed)}`);
    const onDevice = numbers.filter((number) => hasSaleNumberPart(number, typed));
    expect(found.map(({ number }) => number).reverse(), typed).toEqual(onDevice);
    expect(found, typed).toHaveLength(count);
  }
});

it('pages through sales that share one instant, newest first, each once', async () => {
  const { owner, shop, tea } = await newShop();
  const sales = Array.from({ length: 520 }, () =>
    salePayloadOf([
      [tea, 1],
      [tea, 2],
    ]),
  );
  const { cursor } = await owner.pullFrom();
  await pushAll(
    owner,
    sales.map((sale) => owner.item('sale.create', sale)),
  );
  const ids = sales.map(({ id }) => id).reverse();
  for (const url of ['/sales', `/sales?itemId=${tea.id}`]) {
    expect((await shop.list(url)).map(({ id }) => id)).toEqual(ids);
  }
  for (const since of [undefined, cursor]) {
    const pulled = (await owner.pullFrom(since)).changes.sales;
    expect(pulled.map(({ id }) => id).sort()).toEqual([...ids].sort());
  }
  for (const route of ['/sales?', '/stock-moves?', '/expenses?', '/reports/stock?on=2026-01-15&']) {
    expect((await owner.request('GET', `${route}cursor=WzFlOTksbnVsbF0`)).status).toBe(422);
  }
});

it('shows a cashier the last seven days, and no cost anywhere', async () => {
  const { server, owner, shop, tea } = await newShop();
  const cashier = await addStaff(owner, 'cashier');
  await shop.stockIn(tea, 10, 7_777);
  const iced = await shop.product({ recipe: recipeOf([tea, 1]), extraCostPerUnit: 500 });
  const weekStart = Date.parse('2026-01-09T00:00:00+07:00');
  const old = await shop.sell([[iced, 1]], { at: weekStart - 1 });
  const recent = await bookkeeper(cashier).sell([[await shop.bundle(1, [[iced, 1]]), 1]], {
    at: weekStart,
  });
  await shop.spend(1_000);

  const replies = [
    await cashier.pull(),
    await cashier.get('/sales?from=2020-01-01'),
    await cashier.get(`/sales/${recent}`),
  ];
  expect(replies).toMatchObject([
    { sales: [{ id: recent }], expenses: [] },
    { items: [{ id: recent }] },
    { id: recent },
  ]);
  expect(readable(JSON.stringify(replies))).not.toMatch(/cost|cogs|:7777\b/i);
  expect((await cashier.request('GET', `/sales/${old}`)).status).toBe(404);
  for (const route of [
    '/reports',
    '/reports/items',
    '/reports/stock',
    '/stock-moves',
    '/expenses',
  ]) {
    const url = `${route}?from=2026-01-15&to=2026-01-15&on=2026-01-15`;
    expect((await cashier.request('GET', url)).status).toBe(403);
  }
  server.advance(DAY);
  expect(await cashier.get('/sales')).toEqual({ items: [], next: null });
});

it('sends a void to the other devices, with who made it and why', async () => {
  const { owner, shop, tea } = await newShop();
  const id = await shop.sell([[tea, 1]]);
  const { cursor } = await owner.pullFrom();
  await shop.voidSale(id);
  expect((await owner.pullFrom(cursor)).changes).toMatchObject({
    sales: [{ id, status: 'voided', voidReason: 'Mistake', voidedBy: owner.member.id }],
    products: [{ stockQty: 0 }],
  });
  await expect(shop.voidSale(randomUUID())).rejects.toThrow('unknown_sale');
});
