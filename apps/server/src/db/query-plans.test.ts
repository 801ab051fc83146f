import { PAYMENT_METHODS } from '@cashier/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { plansOf } from '../testing/query-plans';
import { startServer } from '../testing/server';
import { stockedShop } from '../testing/stocked-shop';
import { POSTGRES_URL } from '../testing/storage';

// SQLite plans by fixed statistics, so the plan that this small shop gets is a large shop's too.

const ID = '00000000-0000-4000-8000-000000000000';
const PERIOD = 'from=2026-01-01&to=2026-01-15';

/** A list's URL, and the index that gives its page. A new list or filter adds a line. */
const LISTS = {
  '/sales': 'sales USING PRIMARY KEY',
  [`/sales?${PERIOD}`]: 'sales USING PRIMARY KEY',
  [`/sales?${PERIOD}&memberId=${ID}`]: 'salesByMember',
  [`/sales?${PERIOD}&itemId=${ID}`]: 'saleLinesByItem',
  [`/sales?${PERIOD}&paymentMethod=card`]: 'salesByMethod',
  [`/sales?${PERIOD}&status=voided`]: 'salesVoided',
  [`/sales?${PERIOD}&status=voided&memberId=${ID}`]: 'salesVoidedByMember',
  [`/sales?${PERIOD}&having=discount`]: 'salesDiscounted',
  [`/sales?${PERIOD}&having=tax`]: 'salesTaxed',
  '/sales?number=QXA': 'salesByPrefix',
  '/sales?number=QX3-0012': 'salesBySerial',
  [`/refunds?${PERIOD}`]: 'refunds USING PRIMARY KEY',
  [`/sales/${ID}`]: 'salesById',
  [`/stock-moves?${PERIOD}`]: 'stockMoves USING PRIMARY KEY',
  '/stock-moves?productId=:flour': 'stockMovesByProduct',
  '/stock-moves?productId=:flour&type=stock_in': 'stockMovesByProductType',
  '/stock-moves?productId=:flour&without=sales': 'stockMovesByProductButSales',
  [`/stock-records?${PERIOD}&kind=stock.purchase`]: 'stockRecordsByKind',
  [`/stock-moves?${PERIOD}&type=adjust`]: 'stockMovesByType',
  [`/stock-moves?${PERIOD}&term=purchases`]: 'stockMovesByTerm',
  [`/stock-moves?${PERIOD}&term=differences`]: 'stockMovesWithDifference',
  [`/expenses?${PERIOD}`]: 'expensesByDate',
  [`/expenses?${PERIOD}&category=Sewa`]: 'expensesByCategory',
  [`/postings?${PERIOD}&place=cash`]: 'salesByMethod',
  [`/postings?${PERIOD}&place=owner`]: 'postingsByAccount',
  [`/postings?${PERIOD}&place=tax`]: 'salesTaxed',
  [`/postings?${PERIOD}&flow=financing`]: 'postingsByAccount',
  [`/money-moves?${PERIOD}`]: 'moneyMovesByTime',
  [`/money-counts?${PERIOD}`]: 'moneyCountsByTime',
  ...Object.fromEntries(
    PAYMENT_METHODS.map((method) => [`/sales?paymentMethod=${method}`, `salesPartlyBy_${method}`]),
  ),
  [`/sales?shiftId=${ID}`]: 'salesByShift',
  [`/shifts?${PERIOD}`]: 'shiftsByTime',
  [`/reports/shifts?${PERIOD}`]: 'shiftsByClose',
  '/shifts/:shift': 'salesByShift',
  [`/reports?${PERIOD}`]: 'dayTotalsButCustomers',
  '/reports?from=2026-01-01&to=2026-01-02': 'stockMovesOutOfShortage',
  '/checks?kind=oddDelivery': 'stockMovesByType',
  [`/attendance?${PERIOD}`]: 'attendance_businessId_date',
};

/** Other reads, which only must not go through the whole history. */
const READS = [
  '/sync/pull',
  '/checks/summary',
  `/reports?${PERIOD}`,
  `/reports/items?${PERIOD}`,
  '/reports/stock?on=2026-01-15',
  '/reports/balance?on=2026-01-15',
  `/reports/cash?${PERIOD}`,
  '/reports/tax?year=2026',
  '/debts?on=2026-01-14',
];

/** These grow with every sale or day. */
const HISTORY = [
  'sales',
  'saleLines',
  'stockMoves',
  'stockRecords',
  'expenses',
  'attendance',
  'itemBlocks',
  'dayTotals',
  'takings',
  'postings',
  'moneyMoves',
  'moneyCounts',
  'shifts',
  'acceptedItems',
  'changeMarks',
];

/** The statements that read all of a business's rows in such a table, and not just one end. */
function wholeHistoryReads(plans) {
  return plans.filter(({ sql, steps }) => {
    const stopsEarly = / limit \S+\)?$/.test(sql) && !steps.some((step) => /B-TREE/.test(step));
    return steps.some((step) => {
      const [, name, key] = /^(?:SCAN|SEARCH) (\w+)[^(]*(.*)/.exec(step) ?? [];
      const table = new RegExp(`"(\\w+)" as "${name}"`).exec(sql)?.[1] ?? name;
      if (
        sql.includes('order by "changeSeq" desc limit 1') &&
        /COVERING INDEX \w*change/i.test(step)
      )
        return false;
      return HISTORY.includes(table) && ['', '(businessId=?)'].includes(key) && !stopsEarly;
    });
  });
}

describe.skipIf(POSTGRES_URL)('on SQLite', () => {
  let server, shop;
  const read = (url) =>
    plansOf(server.storage, () =>
      shop.owner.request(
        'GET',
        url.replace(':flour', shop.flour.id).replace(':shift', shop.shiftId),
      ),
    );

  beforeAll(async () => {
    server = await startServer();
    shop = await stockedShop(server);
  });
  afterAll(() => server.close());

  test.each(Object.entries(LISTS))('%s is found through %s', async (url, index) => {
    const plans = await read(url);
    expect(plans.flatMap(({ steps }) => steps).join('\n')).toContain(` ${index} (`);
    expect(wholeHistoryReads(plans)).toEqual([]);
  });

  test.each(READS)('%s reads no whole history', async (url) => {
    const plans = await plansOf(server.storage, () => shop.owner.get(url));
    expect(wholeHistoryReads(plans)).toEqual([]);
  });

  test('a first pull finds where the last week begins in each table by an index', async () => {
    const plans = await read('/sync/pull');
    const steps = plans.flatMap(({ sql, steps }) => (sql.includes('min("changeSeq"') ? steps : []));
    for (const index of [
      'stockRecordsByEntry',
      'expensesByDate',
      'moneyMovesByTime',
      'moneyCountsByTime',
      'shiftsByClose',
      'attendance_businessId_date',
    ]) {
      expect(steps.join('\n')).toContain(` ${index} (businessId=? AND `);
    }
  });

  test('no kind of item, nor the pull after it, reads a whole history', async () => {
    const { owner, payloads } = shop;
    const { cursor } = await owner.pullFrom();
    const plans = await plansOf(server.storage, async () => {
      for (const kind in payloads) await owner.send(kind, await payloads[kind](owner));
      await owner.pullFrom(cursor);
    });
    expect(wholeHistoryReads(plans)).toEqual([]);
  });
});
