import { randomUUID } from 'node:crypto';
import { proposedRefund, type Sale } from '@cashier/core';
import { expect, it } from 'vitest';
import { idOf, recipeOf } from '../testing/bookkeeper';
import { openShopForEachTest, shop } from '../testing/each-shop';
import { addStaff } from '../testing/shop';

const YESTERDAY = '2026-01-14T12:00:00+07:00';
const saleOf = (id: string): Promise<Sale> => shop.client.get(`/sales/${id}`);

/** Refunds some of a sale's first line, for the amount that the app would propose. */
async function refund(saleId: string, qty: number, fields: any = {}, at?: string) {
  const sale = await saleOf(saleId);
  const lines = [{ lineId: sale.lines[0]!.id, qty, restock: fields.restock ?? true }];
  const amount = proposedRefund(sale, lines as any);
  return shop.record(
    'sale.refund',
    { saleId, lines, amount, method: 'cash', reason: 'Damp', ...fields },
    at,
  );
}

async function threeSoldYesterday() {
  const tea = await shop.product();
  const delivery = await shop.stockIn(tea, 10, 6_000, YESTERDAY);
  return {
    tea,
    delivery,
    sale: await shop.sell([[tea, 3]], { discount: 2_000, taxRatePct: 10, at: YESTERDAY }),
  };
}

openShopForEachTest();

it('takes one of three back today, and leaves yesterday as it was', async () => {
  const { tea, sale } = await threeSoldYesterday();
  const yesterday = await shop.report('2026-01-14');
  await refund(sale, 1);
  expect(await shop.report()).toMatchObject({
    ...{ sales: -9_334, tax: -933, cogs: -6_000, count: 0 },
    refunds: { count: 1, amount: 10_267 },
    stockBridge: { sold: 6_000 },
  });
  expect(await shop.list('/reports/items?from=2026-01-15&to=2026-01-15')).toMatchObject([
    { qty: -1, sales: -9_334, cogs: -6_000 },
  ]);
  expect(await shop.report('2026-01-14')).toEqual(yesterday);
  expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 8 });
});

it('gives the whole back exactly when it is refunded in pieces, and no more', async () => {
  const { sale } = await threeSoldYesterday();
  for (let piece = 0; piece < 3; piece++) await refund(sale, 1);
  expect((await saleOf(sale)).refunds.map(({ amount }) => amount)).toEqual([
    10_267, 10_266, 10_267,
  ]);
  expect(await shop.report('2026-01-14', '2026-01-15')).toMatchObject({
    sales: 0,
    tax: 0,
    cogs: 0,
    bestSellers: [],
  });
  await expect(refund(sale, 1)).rejects.toThrow('refund_above_sold');
});

it('refuses what the sale cannot have, and takes one refund once', async () => {
  const { sale } = await threeSoldYesterday();
  const lines = [{ lineId: randomUUID(), qty: 1, restock: false }];
  await expect(refund(sale, 1, { amount: 30_801 })).rejects.toThrow('refund_above_paid');
  await expect(refund(sale, 1, { lines })).rejects.toThrow('unknown_line');
  await expect(refund(sale, 1, { method: 'credit' })).rejects.toThrow('customer_needed');
  await expect(refund(sale, 1, { saleId: randomUUID() })).rejects.toThrow('unknown_sale');
  const id = await refund(sale, 1, {}, '2026-01-01T00:00:00Z');
  await refund(sale, 1, { id });
  expect((await saleOf(sale)).refunds).toMatchObject([
    { createdAt: new Date(YESTERDAY).toISOString() },
  ]);
  await shop.voidSale(sale);
  await expect(refund(sale, 1)).rejects.toThrow('sale_voided');
});

it('leaves in the cost of goods what is not put back', async () => {
  const { tea, sale } = await threeSoldYesterday();
  await refund(sale, 1, { restock: false });
  expect(await shop.report()).toMatchObject({ sales: -9_334, cogs: 0 });
  expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 7 });
});

it("puts back the pack and the recipe of the sale's own time, at its corrected cost", async () => {
  const beans = await shop.product({}, YESTERDAY);
  const typo = await shop.stockIn(beans, 10, 60_000, YESTERDAY);
  const cup = await shop.product(
    { recipe: recipeOf([beans, 0.1]), extraCostPerUnit: 100 },
    YESTERDAY,
  );
  const sale = await shop.sell([[cup, 2, 50_000, { unitSize: 6 }]], { at: YESTERDAY });
  await shop.edit(cup, { recipe: recipeOf([beans, 1]) });
  await refund(sale, 1);
  await shop.replace(typo, beans, 10, 6_000);
  expect(await shop.stockOf(beans)).toMatchObject({ stockQty: 9.4, avgCost: 6_000 });
  expect(await shop.report()).toMatchObject({ cogs: -4_200, extraCosts: -600 });
  expect(await shop.list('/reports/items?from=2026-01-14&to=2026-01-15')).toMatchObject([
    { qty: 6, cogs: 4_200 },
  ]);
});

it('is undone by its cancel, or by the void of its sale', async () => {
  const { tea, sale } = await threeSoldYesterday();
  const before = await shop.report();
  const [first] = [await refund(sale, 1), await refund(sale, 1)];
  await shop.record('money.cancel', { id: first, reason: 'Wrong sale' });
  expect((await saleOf(sale)).refunds).toMatchObject([
    { cancelled: true, cancelReason: 'Wrong sale' },
    { cancelled: false, amount: 10_266, tax: 933 },
  ]);
  expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 8 });
  await shop.voidSale(sale);
  expect(await shop.stockOf(tea)).toMatchObject({ stockQty: 10 });
  expect(await shop.report()).toMatchObject({ sales: 0, cogs: 0, refunds: before.refunds });
});

it('takes a refund as credit off what the customer owes, whoever that turns out to be', async () => {
  const ids = [await shop.contact('customer'), await shop.contact('customer')].map((place) =>
    idOf(place),
  );
  const sale = await shop.sell([[await shop.product(), 3]], {
    paymentMethod: 'credit',
    customerId: ids[0],
  });
  await refund(sale, 1, { method: 'credit' });
  await shop.record('sale.payments', {
    id: sale,
    payments: [{ method: 'credit', amount: 30_000 }],
    customerId: ids[1],
  });
  expect(await shop.list('/debts')).toMatchObject([
    { place: `customer:${ids[1]}`, balance: 20_000 },
  ]);
});

it("shows a cashier a sale's refunds, without their cost", async () => {
  const { sale } = await threeSoldYesterday();
  const cashier = await addStaff(shop.client, 'cashier');
  const { cursor } = await cashier.pullFrom();
  await refund(sale, 1);
  const { sales } = (await cashier.pullFrom(cursor)).changes;
  expect(sales).toMatchObject([{ refunds: [{ amount: 10_267, lines: [{ qty: 1 }] }] }]);
  expect(JSON.stringify(sales)).not.toMatch(/cost|cogs/i);
});
