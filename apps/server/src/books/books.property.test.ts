import { BRIDGE_TERMS, lineSales, sumMoney, totalOf, type Period, type Sale } from '@cashier/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bookkeeper, type Bookkeeper } from '../testing/bookkeeper';
import { FIRST_MIDNIGHT, randomTrade } from '../testing/random-trade';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';
import { checkBooks } from './check';

const DAY = 86_400_000;
const numRuns = Number(process.env.BOOKS_RUNS ?? 12);
const settings = { seed: 20260115, numRuns, endOnFailure: true };
const timeout = 60_000 + numRuns * 5_000;

const daysBetween = (first: number, last: number): Period => ({
  from: `2026-01-${String(9 + first).padStart(2, '0')}`,
  to: `2026-01-${String(9 + last).padStart(2, '0')}`,
});

/** Opens the list behind every figure of the report, and adds it up. */
async function expectFiguresToTrace(shop: Bookkeeper, { from, to }: Period) {
  const report = await shop.report(from, to);
  const list = (route: string, filter = '') =>
    shop.list(`${route}?from=${from}&to=${to}&${filter}`);
  const completed = (filter = '') => list('/sales', `status=completed&${filter}`);
  const sales = await completed();
  const voided = await list('/sales', 'status=voided');
  const items = await list('/reports/items');
  const stock = await shop.list(`/reports/stock?on=${to}`);
  expect(report).toMatchObject({
    count: sales.length,
    sales: totalOf(sales, 'subtotal') - totalOf(sales, 'discount'),
    collected: totalOf(sales, 'total'),
    cogs: totalOf(sales, 'cogs'),
    discounts: totalOf(await completed('having=discount'), 'discount'),
    tax: totalOf(await completed('having=tax'), 'tax'),
    expenses: totalOf(await list('/expenses'), 'amount'),
    voided: { count: voided.length, amount: totalOf(voided, 'total') },
    stockValuation: totalOf(stock, 'value'),
  });
  for (const parts of [items, report.days]) {
    expect([totalOf(parts, 'sales'), totalOf(parts, 'cogs')]).toEqual([report.sales, report.cogs]);
  }
  expect(totalOf(report.days, 'expenses')).toBe(report.expenses);
  expect(totalOf(report.paymentBreakdown, 'amount')).toBe(report.collected);
  expect(totalOf(report.cashiers, 'sales')).toBe(report.sales);

  const { closing, ...terms } = report.stockBridge;
  expect(sumMoney(Object.values(terms))).toBe(closing);
  for (const term of BRIDGE_TERMS) {
    expect(totalOf(await list('/stock-moves', `term=${term}`), 'bookedValue')).toBe(terms[term]);
  }
  const differing = await list('/stock-moves', 'term=differences');
  expect(totalOf(differing, 'difference')).toBe(terms.differences);

  for (const { method, amount } of report.paymentBreakdown) {
    expect(totalOf(await completed(`paymentMethod=${method}`), 'total')).toBe(amount);
  }
  for (const { category, amount } of report.expenseBreakdown) {
    expect(totalOf(await list('/expenses', `category=${category}`), 'amount')).toBe(amount);
  }
  for (const { memberId, cash, voidedCount } of report.cashiers) {
    expect(totalOf(await completed(`memberId=${memberId}&paymentMethod=cash`), 'total')).toBe(cash);
    expect(await list('/sales', `memberId=${memberId}&status=voided`)).toHaveLength(voidedCount);
  }
  for (const item of items) {
    const shares = (await completed(`itemId=${item.id}`)).flatMap(({ lines, discount }: Sale) =>
      lineSales({ lines, discount, tax: 0 as any }).filter(
        (_, at) => (lines[at]!.productId ?? lines[at]!.bundleId) === item.id,
      ),
    );
    expect(sumMoney(shares)).toBe(item.sales);
  }
}

it(
  'agrees with books kept on paper, in whatever order the records arrive',
  { timeout },
  async () => {
    const server = await testServer();
    const run = async (seed: number, first: number, length: number) => {
      server.advance(120_000); // stays within the limit on sign-ups
      const owner = await openShop(server);
      const shop = bookkeeper(owner);
      const { paper, products } = await randomTrade(
        [owner, await addStaff(owner, 'manager')],
        seed,
        120,
      );

      for (const [from, to] of [
        [0, 6],
        [first, first + length],
      ] as const) {
        const period = daysBetween(from, to);
        expect(await shop.report(period.from, period.to)).toMatchObject(
          paper.figures(FIRST_MIDNIGHT + from * DAY, FIRST_MIDNIGHT + (to + 1) * DAY),
        );
      }
      const pulled = (await owner.pull()).products;
      for (const id of products) {
        expect(pulled.find((product) => product.id === id)).toMatchObject(paper.product(id));
      }
      await expectFiguresToTrace(shop, daysBetween(first, first + length));
      expect(await checkBooks(server.database, owner.business.id)).toEqual([]);
    };
    await fc.assert(fc.asyncProperty(fc.nat(), fc.nat(4), fc.nat(3), run), settings);
  },
);

it(
  'has only rounding for cost differences when nothing is late, undone or short',
  { timeout },
  async () => {
    const server = await testServer();
    const run = async (seed: number) => {
      server.advance(120_000);
      const shop = bookkeeper(await openShop(server));
      await randomTrade([shop.client], seed, 80, true);
      const moves = await shop.list('/stock-moves');
      expect(moves.length).toBeGreaterThan(50);
      for (const { qty, qtyAfter, countedQty, difference } of moves) {
        // A delivery rounds the average, by up to half a unit for all that is then held.
        const rounding = qty > 0 && countedQty === null ? qtyAfter / 2 + 1.5 : 1;
        expect(Math.abs(difference)).toBeLessThanOrEqual(rounding);
      }
    };
    await fc.assert(fc.asyncProperty(fc.nat(), run), {
      ...settings,
      numRuns: Math.ceil(numRuns / 3),
    });
  },
);

it('files the past again when the time zone changes', async () => {
  const server = await testServer();
  const shop = bookkeeper(await openShop(server));
  const { paper } = await randomTrade([shop.client], 7, 150);
  await shop.client.apply('business.update', { timeZone: 'America/New_York' });

  const midnight = Date.parse('2026-01-10T00:00:00-05:00');
  expect(await shop.report('2026-01-10', '2026-01-12')).toMatchObject(
    paper.figures(midnight, midnight + 3 * DAY),
  );
  await expectFiguresToTrace(shop, { from: '2026-01-10', to: '2026-01-12' });
  expect(await checkBooks(server.database, shop.client.business.id)).toEqual([]);
});
