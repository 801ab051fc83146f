import { ACTIVITIES, shiftDate, totalOf } from '@cashier/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { checkBooks } from '../books/check';
import { bookkeeper, type Bookkeeper } from '../testing/bookkeeper';
import { expectHledgerToAgree, hledgerBalances, needHledger } from '../testing/hledger';
import type { PaperMoney } from '../testing/paper-money';
import { DAYS, FIRST_DAY, randomMoney } from '../testing/random-money';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';

const numRuns = Number(process.env.BOOKS_RUNS ?? 8);
const settings = { seed: 20260116, numRuns, endOnFailure: true };
const timeout = 60_000 + numRuns * 10_000;

const day = (index: number) => shiftDate(FIRST_DAY, index);
const byId = (a, b) => a.id.localeCompare(b.id);
const byPlace = (a, b) => a.place.localeCompare(b.place);

async function expectPaperToAgree(shop: Bookkeeper, paper: PaperMoney, from: string, to: string) {
  const expected = paper.statements(from, to);
  const [balance, cash] = [await shop.balance(to), await shop.cashFlow(from, to)];
  expect(await shop.report(from, to)).toMatchObject(expected.report);
  expect(balance).toMatchObject(expected.balance);
  expect(cash).toMatchObject(expected.cash);
  expect((await shop.list(`/debts?on=${to}`)).sort(byPlace)).toMatchObject(
    expected.debts.sort(byPlace),
  );

  expect(balance.assets).toBe(balance.liabilities + balance.equity);
  const { change, ...lines } = cash.profitToMoney;
  expect(Object.values(lines).reduce((sum: number, line) => sum + line, 0)).toBe(change);
  expect(totalOf(cash.days, 'moneyIn') - totalOf(cash.days, 'moneyOut')).toBe(change);
}

/** Opens the list behind every figure, and adds it up. */
async function expectFiguresToTrace(
  shop: Bookkeeper,
  paper: PaperMoney,
  places: string[],
  from: string,
  to: string,
) {
  const postings = (filter: string) => shop.list(`/postings?from=${from}&to=${to}&${filter}`);
  const [before, after] = [paper.statements(from, shiftDate(from, -1)), paper.statements(from, to)];
  for (const place of places) {
    let balance = after.places.get(place) ?? 0;
    for (const { amount, balanceAfter } of await postings(`place=${place}`)) {
      expect(balanceAfter, place).toBe(balance);
      balance -= amount;
    }
    expect(balance, place).toBe(before.places.get(place) ?? 0);
  }
  const [report, cash] = [await shop.report(from, to), await shop.cashFlow(from, to)];
  const traced: [filter: string, amount: number][] = [
    ['account=income', 0 - report.otherIncome],
    ...report.expenseBreakdown.map(({ category, source, amount }): [string, number] => [
      source ? `account=${source}` : `category=${category}`,
      amount,
    ]),
    ...ACTIVITIES.map((flow): [string, number] => [`flow=${flow}`, cash[flow]]),
    ...cash.lines.map(({ source, amount }): [string, number] => [`source=${source}`, amount]),
  ];
  for (const [filter, amount] of traced)
    expect(totalOf(await postings(filter), 'amount'), filter).toBe(amount);
  const byCashier = await shop.list(`/reports/shifts?from=${from}&to=${to}`);
  const ofShifts = (await postings('account=cashDifference')).filter(({ shift }) => shift);
  expect(totalOf(byCashier, 'difference') + totalOf(ofShifts, 'amount')).toBe(0);
  expect(totalOf(report.days, 'expenses')).toBe(report.expenses);
  expect(totalOf(report.paymentBreakdown, 'amount')).toBe(report.collected);
  expect(totalOf(report.cashiers, 'sales')).toBe(report.sales);
  const items = await shop.list(`/reports/items?from=${from}&to=${to}`);
  expect(totalOf(items, 'sales')).toBe(report.sales - report.service - report.rounding);
}

it(
  'balances, and agrees with paper books that saw no mistake and no late record',
  { timeout },
  async () => {
    const server = await testServer();
    const run = async (seed: number, first: number, length: number) => {
      server.advance(120_000); // stays within the limit on sign-ups
      const shop = bookkeeper(await openShop(server));
      const { paper, places } = await randomMoney(shop.client, seed, 150);
      for (const [from, to] of [
        [-80, 500],
        [0, DAYS],
        [first, first],
        [first, first + length],
      ]) {
        await expectPaperToAgree(shop, paper, day(from!), day(to!));
      }
      await expectFiguresToTrace(shop, paper, places, day(first), day(first + length));
      const closed = (await shop.list('/shifts')).filter(({ closedAt }) => closedAt);
      expect(closed.sort(byId)).toMatchObject(paper.shifts().sort(byId));
      expect(await checkBooks(server.database, shop.client.business.id)).toEqual([]);
    };
    await fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.integer({ min: 0, max: 60 }),
        fc.integer({ min: 0, max: 90 }),
        run,
      ),
      settings,
    );
  },
);

it('files the money again when the time zone changes, and back', { timeout }, async () => {
  const server = await testServer();
  const shop = bookkeeper(await openShop(server));
  const { paper, places } = await randomMoney(shop.client, 3, 250);
  for (const timeZone of ['America/New_York', 'Asia/Jakarta']) {
    await shop.client.apply('business.update', { timeZone });
    const { assets, liabilities, equity } = await shop.balance(day(40));
    expect(assets).toBe(liabilities + equity);
    expect(await checkBooks(server.database, shop.client.business.id)).toEqual([]);
  }
  await expectPaperToAgree(shop, paper, day(10), day(40));
  await expectFiguresToTrace(shop, paper, places, day(-80), day(DAYS));
});

it(
  'writes journals that hledger agrees with, and that can be joined',
  { timeout },
  async (context) => {
    needHledger(context);
    const shop = bookkeeper(await openShop(await testServer()));
    await randomMoney(shop.client, 5, 150);
    const journal = (from: number, to: number) =>
      shop.client.get(`/exports/books.journal?from=${day(from)}&to=${day(to)}`);
    await expectHledgerToAgree(shop.client, await shop.report(day(20), day(DAYS)));

    const joined = (await journal(20, 45)) + (await journal(46, 46)) + (await journal(47, DAYS));
    expect(joined.match(/Opening balances/g)).toHaveLength(3);
    expect(hledgerBalances(joined)).toEqual(hledgerBalances(await journal(20, DAYS)));
  },
);
