import {
  BRIDGE_TERMS,
  itemIdOfLine,
  lineSales,
  sumMoney,
  totalOf,
  type Period,
  type Sale,
} from '@cashier/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dayAt } from '../business/time-zone';
import { bookkeeper, type Bookkeeper } from '../testing/bookkeeper';
import { randomTrade, sendDeeds, shuffled, withMistakes } from '../testing/random-trade';
import type { PaperBooks } from '../testing/paper-books';
import { testServer, type TestServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';
import { workSlowly } from '../testing/slow-worker';
import { tradeScript, type Deed } from '../testing/trade-script';
import { checkBooks } from './check';

const DAY = 86_400_000;
const numRuns = Number(process.env.BOOKS_RUNS ?? 8);
const settings = { seed: 20260115, numRuns, endOnFailure: true };
const timeout = 60_000 + numRuns * 15_000;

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
  const { timeZone } = shop.client.business;
  const isIn = (day: string) => day >= from && day <= to;
  const sales = await completed();
  const voided = await list('/sales', 'status=voided');
  const items = await list('/reports/items');
  const stock = await shop.list(`/reports/stock?on=${to}`);
  const refunds = (await shop.list('/sales')).flatMap((sale: Sale) =>
    sale.refunds
      .filter(
        ({ cancelled, createdAt }) => !cancelled && isIn(dayAt(Date.parse(createdAt), timeZone)),
      )
      .map((refund) => ({ ...refund, sale, cost: refund.cost! })),
  );
  const less = (rows: any[], name: string, refunded: any = name) =>
    totalOf(rows, name) - totalOf(refunds, refunded);
  expect(report).toMatchObject({
    count: sales.length,
    sales: less(sales, 'total', 'amount') - less(sales, 'tax'),
    collected: less(sales, 'total', 'amount'),
    cogs: less(sales, 'cogs', 'cost') + report.costCorrections,
    costCorrections: totalOf(await completed('having=correction'), 'costCorrection'),
    discounts: totalOf(await completed('having=discount'), 'discount'),
    tax: less(await completed('having=tax'), 'tax'),
    expenses: totalOf(await list('/expenses'), 'amount'),
    voided: { count: voided.length, amount: totalOf(voided, 'total') },
    stockValuation: totalOf(stock, 'value'),
  });
  for (const parts of [items, report.days]) expect(totalOf(parts, 'cogs')).toBe(report.cogs);
  expect(totalOf(report.days, 'sales')).toBe(report.sales);
  expect(totalOf(items, 'sales')).toBe(report.sales - less(sales, 'service'));
  expect(totalOf(report.days, 'expenses')).toBe(report.expenses);
  expect(totalOf(report.paymentBreakdown, 'amount')).toBe(report.collected);
  expect(totalOf(report.cashiers, 'sales')).toBe(report.sales);

  const { closing, ...terms } = report.stockBridge;
  expect(sumMoney(Object.values(terms))).toBe(closing);
  for (const term of BRIDGE_TERMS) {
    expect(totalOf(await list('/stock-moves', `term=${term}`), 'bookedValue')).toBe(terms[term]);
  }
  expect(totalOf(await list('/stock-moves', 'term=unentered'), 'unentered')).toBe(terms.unentered);
  const differing = await list('/stock-moves', 'term=differences');
  expect(totalOf(differing, 'difference')).toBe(terms.differences);

  for (const { method, amount } of report.paymentBreakdown) {
    expect(totalOf(await completed(`paymentMethod=${method}`), 'total')).toBe(
      amount +
        totalOf(
          refunds.filter((refund) => refund.method === method),
          'amount',
        ),
    );
  }
  for (const { category, amount } of report.expenseBreakdown) {
    expect(totalOf(await list('/expenses', `category=${category}`), 'amount')).toBe(amount);
  }
  for (const { memberId, cash, voidedCount } of report.cashiers) {
    expect(totalOf(await completed(`memberId=${memberId}&paymentMethod=cash`), 'total')).toBe(
      cash +
        totalOf(
          refunds.filter((refund) => refund.memberId === memberId),
          'amount',
        ),
    );
    expect(await list('/sales', `memberId=${memberId}&status=voided`)).toHaveLength(voidedCount);
  }
  for (const item of items) {
    const shares = (await completed(`itemId=${item.id}`)).flatMap((sale: Sale) =>
      lineSales(sale).filter((_, at) => itemIdOfLine(sale.lines[at]!) === item.id),
    );
    const refunded = refunds.flatMap(({ sale, lines }) =>
      lines.filter(
        ({ lineId }) => itemIdOfLine(sale.lines.find(({ id }) => id === lineId)!) === item.id,
      ),
    );
    expect(sumMoney(shares) - totalOf(refunded, 'sales')).toBe(item.sales);
  }
}

const byId = <Row extends { id: string }>(rows: Row[]) =>
  rows.sort((a, b) => a.id.localeCompare(b.id));

async function expectToAgree(
  shop: Bookkeeper,
  paper: PaperBooks,
  { from, to }: Period,
  offset = '+07:00',
) {
  const midnight = (date: string) => Date.parse(`${date}T00:00:00${offset}`);
  const { report, items } = paper.figures(midnight(from), midnight(to) + DAY);
  expect(await shop.report(from, to)).toMatchObject(report);
  const figures = items.map(({ id, qty, sales, cogs, uncosted }) => ({
    id,
    qty,
    sales,
    cogs,
    uncosted,
  }));
  expect(byId(await shop.list(`/reports/items?from=${from}&to=${to}`))).toMatchObject(
    byId(figures),
  );
}

/** Enters the deeds in a new shop, whose books must then be those on paper. */
async function expectPaperBooks(
  server: TestServer,
  seed: number,
  deeds: Deed[],
  paper: PaperBooks,
  period: Period,
) {
  server.advance(120_000); // stays within the limit on sign-ups
  const owner = await openShop(server);
  const shop = bookkeeper(owner);
  // In half the shops every push meets a rework that is under way.
  const lag = (marks: number) => workSlowly(server, owner.business.id, marks);
  await sendDeeds(
    [owner, await addStaff(owner, 'manager')],
    seed,
    deeds,
    seed % 2 ? lag : undefined,
  );
  for (const each of [daysBetween(0, 6), period]) await expectToAgree(shop, paper, each);
  expect(byId((await owner.pull()).products)).toMatchObject(byId(paper.levels()));
  expect(await checkBooks(server.database, owner.business.id)).toEqual([]);
  return shop;
}

const anySeed = fc.noBias(fc.nat());
const anyPeriod = fc
  .tuple(fc.nat(4), fc.nat(3))
  .map(([first, more]) => daysBetween(first, first + more));
// A short trade has products that never got a cost or a delivery.
const anyLength = fc.constantFrom(15, 40, 100);

it(
  'gives the figures on paper, in whatever order the same records arrive',
  { timeout },
  async () => {
    const server = await testServer();
    const run = async (seed: number, steps: number, period: Period) => {
      const { paper, opening, deeds } = tradeScript(seed, steps);
      await expectPaperBooks(server, seed, [...opening, ...shuffled(seed, deeds)], paper, period);
      const shop = await expectPaperBooks(server, seed, [...opening, ...deeds], paper, period);
      await expectFiguresToTrace(shop, period);
    };
    await fc.assert(fc.asyncProperty(anySeed, anyLength, anyPeriod, run), settings);
  },
);

it(
  'gives the figures of a trade without mistakes, once they are corrected',
  { timeout },
  async () => {
    const server = await testServer();
    const run = async (seed: number, steps: number, period: Period) => {
      const { paper, opening, deeds } = tradeScript(seed, steps);
      await expectPaperBooks(server, seed, withMistakes(seed, opening, deeds), paper, period);
    };
    await fc.assert(fc.asyncProperty(anySeed, anyLength, anyPeriod, run), { ...settings, seed: 2 });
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
        const rounding = qty > 0 && countedQty === null ? qtyAfter / 2 + 1.5 : 2;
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
  shop.client.business.timeZone = 'America/New_York';

  await expectToAgree(shop, paper, { from: '2026-01-10', to: '2026-01-12' }, '-05:00');
  await expectFiguresToTrace(shop, { from: '2026-01-10', to: '2026-01-12' });
  expect(await checkBooks(server.database, shop.client.business.id)).toEqual([]);
});
