import { milliseconds } from 'date-fns';
import { expect, it } from 'vitest';
import { bookkeeper } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

const HOUR = milliseconds({ hours: 1 });
const WEEK = milliseconds({ days: 7 });
const SERVICE = { trackStock: false, purchaseCost: 4000 };

async function newShop(profile = {}) {
  const server = await testServer();
  const owner = bookkeeper(await openShop(server, profile));
  const cashier = bookkeeper(await addStaff(owner.client, 'cashier'));
  const mark = (ids: string[], mark: string | null) =>
    owner.client.apply('check.mark', { ids, mark });
  return {
    server,
    owner,
    cashier,
    mark,
    checks: (kind = '') => owner.list(`/checks${kind && '?kind='}${kind}`),
  };
}

it("lists a cashier's late sales, the largest first, until the owner has seen them", async () => {
  const { server, owner, cashier, mark, checks } = await newShop();
  const tea = await owner.product(SERVICE);
  await owner.sell([[tea, 9]], { at: server.now - WEEK - 1 });
  await cashier.sell([[tea, 5]], { at: server.now - WEEK });
  const small = await cashier.sell([[tea, 1]], { at: server.now - WEEK - 1 });
  const large = await cashier.sell([[tea, 2]], { at: server.now - WEEK - 1 });

  const listed = await checks();
  expect(listed).toMatchObject([
    { kind: 'saleLate', inDoubt: 20_000, facts: { saleId: large } },
    { kind: 'saleLate', inDoubt: 10_000, facts: { saleId: small } },
  ]);

  await mark([listed[0].id], 'seen');
  expect((await owner.client.get('/checks/summary')).groups).toEqual([
    { kind: 'saleLate', count: 1, inDoubt: 10_000, first: [listed[1]] },
  ]);
  await mark([listed[0].id], null);
  await owner.voidSale(small);
  expect(await checks()).toEqual([listed[0]]);
});

it("judges a cashier's price by the catalogue at the time of the sale", async () => {
  const { server, owner, cashier, checks } = await newShop();
  const ago = (hours: number) => server.now - hours * HOUR;
  const tea = await owner.product(SERVICE, ago(9));
  await owner.edit(tea, { price: 12_000 }, ago(6));
  await owner.edit(tea, { price: 15_000 }, ago(3));
  await cashier.sell([[tea, 1, 10_000]], { at: ago(7) });
  await cashier.sell([[tea, 1, 12_000]], { at: ago(5) });
  await cashier.sell([[tea, 1, 15_000]]);
  await owner.sell([[tea, 1, 9000]]);
  expect(await checks()).toEqual([]);

  const saleId = await cashier.sell([[tea, 3, 10_000]], { at: ago(5) });
  const lines = [{ name: 'Kopi', unitPrice: 10_000, listed: 12_000 }];
  expect(await checks()).toMatchObject([
    { kind: 'salePrice', inDoubt: 6000, facts: { saleId, lines } },
  ]);
});

it('knows the prices of tiers, packs, bundles and items with an open price', async () => {
  const { owner, cashier, checks } = await newShop();
  const packs = [
    { name: 'Dus', unitSize: 40, price: 380_000 },
    { name: 'Renceng', unitSize: 10 },
  ];
  const tea = await owner.product({ ...SERVICE, tiers: [{ minQty: 5, unitPrice: 9000 }], packs });
  const repair = await owner.product({ ...SERVICE, openPrice: true });
  await cashier.sell([
    [tea, 3, 9000],
    [tea, 2, 9000, { note: 'Less sugar' }],
    [tea, 1, 380_000, { unitSize: 40 }],
    [tea, 1, 100_000, { unitSize: 10 }],
    [repair, 1, 75_000],
    [await owner.bundle(18_000, [[tea, 2]]), 1],
  ]);
  expect(await checks()).toEqual([]);

  await cashier.sell([[tea, 4, 9000]]);
  await cashier.sell([[tea, 1, 300_000, { unitSize: 40 }]]);
  expect(await checks()).toMatchObject([{ inDoubt: 80_000 }, { inDoubt: 4000 }]);
});

it('takes a sale however far its price is from the catalogue', async () => {
  const { owner, cashier, checks } = await newShop();
  const gold = await owner.product({ trackStock: false, price: 1e13 });
  await cashier.sell([[gold, 1e9, 1]]);
  expect(await checks('salePrice')).toMatchObject([{ inDoubt: 1e13 }]);
});

it("judges a cashier's tax by the shop's at the time of the sale", async () => {
  const { server, owner, cashier, checks } = await newShop({ taxRatePct: 10 });
  const tea = await owner.product(SERVICE);
  await owner.client.apply('business.update', { taxRatePct: 11 }, server.now - HOUR);
  await cashier.sell([[tea, 1]], { taxRatePct: 10, at: server.now - 2 * HOUR });
  await cashier.sell([[tea, 1]], { taxRatePct: 11 });
  expect(await checks()).toEqual([]);

  await cashier.sell([[tea, 1]], { taxRatePct: 0 });
  expect(await checks()).toMatchObject([
    {
      kind: 'saleTax',
      inDoubt: 1100,
      facts: { charged: { taxRatePct: 0 }, listed: { taxRatePct: 11 } },
    },
  ]);
});

it('lists what was sold with no cost, below cost or below zero, until that is put right', async () => {
  const { owner, mark, checks } = await newShop();
  const advice = await owner.product({ name: 'Advice', trackStock: false });
  const bread = await owner.product({ name: 'Bread', ...SERVICE, purchaseCost: 11_000 });
  const soap = await owner.product({ name: 'Soap', purchaseCost: 6000 });
  await owner.sell([
    [advice, 5],
    [bread, 2],
    [soap, 3],
  ]);
  const listed = await checks();
  expect(listed).toMatchObject([
    { kind: 'noCost', inDoubt: 50_000, facts: { name: 'Advice' } },
    { kind: 'belowZero', inDoubt: 18_000, facts: { name: 'Soap', qty: -3 } },
    { kind: 'belowCost', inDoubt: 2000, facts: { name: 'Bread' } },
  ]);
  expect((await owner.report()).withoutCost).toMatchObject([{ name: 'Advice' }]);

  await mark([listed[0].id], 'free');
  await owner.stockIn(soap, 10, 6000);
  await owner.sell([[bread, 1, 15_000]]);
  expect(await owner.client.get('/checks/summary')).toEqual({
    groups: [],
    freeItemIds: [advice.id],
  });
  expect((await owner.report()).withoutCost).toEqual([]);
});

it('lists a delivery at an odd cost until it is corrected', async () => {
  const { owner, checks } = await newShop();
  const [tea, rice, ice] = [
    await owner.product({ price: 100_000 }),
    await owner.product({ price: 15_000 }),
    await owner.product({ sellable: false, unit: 'g', purchaseCost: 15_000, perQty: 10_000 }),
  ];
  await owner.stockIn(tea, 10, 6000);
  await owner.stockIn(tea, 10, 7000);
  const typo = await owner.stockIn(tea, 10, 65_000);
  await owner.sell([[rice, 1]]);
  await owner.stockIn(rice, 2, 120_000);
  await owner.record('stock.in', { productId: ice.id, qty: 10_000, totalCost: 1500 });
  expect(await checks('oddDelivery')).toMatchObject([
    { inDoubt: 585_000, facts: { recordId: typo, paid: 650_000, expected: 65_000 } },
    { inDoubt: 210_000, facts: { against: 'price', expected: 30_000 } },
    { inDoubt: 13_500, facts: { against: 'cost', expected: 15_000 } },
  ]);
  await owner.replace(typo, tea, 10, 6500);
  expect(await checks('oddDelivery')).toHaveLength(2);
});
