import {
  apartStatement,
  balanceStatement,
  CASHIER_COLUMNS,
  cashStatement,
  figureFor,
  ITEM_TERMS,
  monthOf,
  profitStatement,
  profitToMoneyStatement,
  REPORT_NAMES,
  stockStatement,
  totalOf,
  type Figure,
  type Period,
} from '@cashier/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createHttpApi } from '../../apps/mobile/src/services/api/http-api';
import { readAllPages } from '../../apps/mobile/src/services/api/pages';
import { amountOf, rowsBehind } from '../../apps/mobile/src/services/reports/trace';
import { startServer } from '../../apps/server/src/testing/server';
import { openShop } from '../../apps/server/src/testing/shop';
import { keepGrocery } from './grocery';

let server, api, day;

beforeAll(async () => {
  server = await startServer();
  const owner = await openShop(server);
  ({ day } = await keepGrocery(owner));
  const answers = new Map<string, Promise<unknown>>();
  api = createHttpApi(async ({ path, query = {}, read }) => {
    const given = Object.entries(query).filter(([, value]) => value !== undefined);
    const url = `${path}?${new URLSearchParams(given)}`;
    if (!answers.has(url)) answers.set(url, owner.get(url));
    return read(Response.json(await answers.get(url)));
  });
});
afterAll(() => server.close());

/** Opens a figure and all the figures under it, as its screen does, and notes any that is off. */
async function open(
  figure: Figure,
  period: Period,
  shown: number | null,
  seen: Map<string, string>,
) {
  const key = JSON.stringify([figure, period.from, period.to]);
  const stated = await amountOf(api, figure, period);
  if (shown !== null && stated !== null && Math.abs(stated) !== Math.abs(shown)) {
    seen.set(`${key} shown`, `${shown} opens as ${stated}`);
  }
  if (seen.has(key)) return;
  const rows = await readAllPages((cursor) => rowsBehind(api, figure, period, cursor));
  const [sum, expected] = [totalOf(rows, 'part'), stated ?? shown];
  seen.set(key, expected === null || sum === expected ? '' : `${expected} has rows of ${sum}`);
  for (const row of rows)
    if (row.is === 'figure') await open(row.figure, row.period, row.part, seen);
}

async function figuresShown(period: Period): Promise<[Figure, Period, number | null][]> {
  const [report, cash] = [await api.report(period), await api.cashFlow(period)];
  const lines = [
    profitStatement(report),
    apartStatement(report),
    stockStatement(report),
    balanceStatement(await api.balanceSheet(period.to)),
    cashStatement(cash),
    profitToMoneyStatement(cash),
  ].flatMap((statement) => statement.lines.flatMap((line) => [line, ...line.parts]));
  const others = [
    ...['turnover', 'collected', 'refunds', 'profitAfterStock'].map(figureFor),
    ...['moneyIn', 'moneyOut'].map((term) => ({ of: 'cash', term })),
    { of: 'balance', term: 'liabilitiesAndEquity' },
    ...report.paymentBreakdown.map(({ method }) => ({
      of: 'sales',
      term: 'collected',
      paymentMethod: method,
    })),
    ...report.cashiers.flatMap(({ memberId }) =>
      CASHIER_COLUMNS.map(({ term, paymentMethod }) => ({
        of: 'sales',
        term,
        paymentMethod,
        memberId,
      })),
    ),
    ...report.bestSellers.flatMap(({ id }) =>
      ITEM_TERMS.map((term) => ({ of: 'sales', term, itemId: id })),
    ),
  ];
  return [
    ...lines.map((line: any) => [line.figure, line.period ?? period, line.amount]),
    ...others.map((figure) => [figure, period, null]),
    [
      { of: 'moneyMoves', term: 'taxPaid' },
      { from: monthOf(period.from).from, to: monthOf(period.to).to },
      null,
    ],
  ] as any;
}

test('every figure of every statement opens down to records that add up to it', async () => {
  const seen = new Map<string, string>();
  for (const period of [
    { from: day(100), to: day(0) },
    { from: day(2), to: day(1) },
    monthOf(day(0)),
  ]) {
    for (const figure of await figuresShown(period)) await open(...figure, seen);
  }
  expect([...seen].filter(([, fault]) => fault)).toEqual([]);
  const opened = new Set([...seen.keys()].map((key) => JSON.parse(key)[0].term));
  expect(opened.size).toBeGreaterThan(52);
  expect([...opened].filter((term) => !(term in REPORT_NAMES))).toEqual([]);
});

test('each statement adds up, line by line', async () => {
  const period = { from: day(100), to: day(0) };
  const [report, cash] = [await api.report(period), await api.cashFlow(period)];
  for (const { lines } of [profitStatement(report), stockStatement(report)]) {
    lines.forEach(({ amount, isTotal }, index) => {
      const above = lines.slice(0, index).filter((line) => !line.isTotal);
      if (isTotal) expect(totalOf(above, 'amount')).toBe(amount);
    });
  }
  const flow = cashStatement(cash).lines;
  expect(totalOf(flow.slice(0, -1), 'amount')).toBe(flow.at(-1)!.amount);
  const bridge = profitToMoneyStatement(cash).lines;
  expect(bridge[0]!.amount).toBe(report.profit);
  expect(totalOf(bridge.slice(0, -1), 'amount')).toBe(cash.closing - cash.opening);
});
