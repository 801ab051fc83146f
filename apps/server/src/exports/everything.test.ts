import { parse } from 'csv-parse/sync';
import readWorkbook from 'read-excel-file/node';
import { expect, it } from 'vitest';
import { checkBooks } from '../books/check';
import { bookkeeper, idOf, salePayloadOf } from '../testing/bookkeeper';
import { expectHledgerToAgree, needHledger } from '../testing/hledger';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';

const TODAY = 'from=2026-01-15&to=2026-01-15';

/**
 * A carton of 40 at 1,200.00 and three cups at 35.00, less 50.00; 5% service, 10% tax included and
 * cash rounded; paid three ways, with a fee. One cup comes back.
 */
async function shopWithEverything() {
  const server = await testServer();
  const shop = bookkeeper(await openShop(server, { currency: 'GBP' }));
  const noodles = await shop.product({ name: '=1+1', price: 3_500, extraCostPerUnit: 10 });
  const [sari, toko] = [await shop.contact('customer'), await shop.contact('supplier', 'Toko')];
  await shop.record('stock.in', {
    productId: noodles.id,
    qty: 80,
    unitCost: 2_800,
    paidFrom: toko,
  });
  const accountId = await shop.record('account.save', { name: 'GoFood' });
  const sale = salePayloadOf(
    [
      [noodles, 1, 120_000, { unit: 'dus', unitSize: 40 }],
      [noodles, 3],
    ],
    {
      ...{ discount: 5_000, servicePct: 5, taxRatePct: 10, taxIncluded: true, rounding: 25 },
      ...{ paymentMethod: 'ewallet', customerId: idOf(sari), dueDate: '2026-01-22' },
      payments: [
        { method: 'ewallet', amount: 60_000, accountId, fee: 420 },
        { method: 'credit', amount: 40_000 },
        { method: 'cash', amount: 31_800 },
      ],
    },
  );
  await shop.record('sale.create', sale);
  const lines = [{ lineId: sale.lines[1]!.id, qty: 1, restock: true }];
  await shop.record('sale.refund', {
    saleId: sale.id,
    lines,
    amount: 3_535,
    method: 'credit',
    reason: 'Penyok',
  });
  await shop.record('expense.save', {
    date: '2026-01-15',
    category: 'Rent',
    amount: 1_200,
    months: 12,
    paidFrom: 'cash',
  });
  await shop.moveMoney(sari, 'cash', 1_000);
  return { server, shop, report: await shop.report() };
}

const FIGURES = {
  discounts: 5_000,
  service: 6_275 - 168,
  rounding: 25 - 1,
  tax: 11_980 - 321,
  sales: 131_800 - 11_980 - (3_535 - 321),
  collected: 131_800 - 3_535,
  cogs: 42 * 2_810,
};

it('has the same figures for a sale that uses everything in the report and in sales.csv', async () => {
  const { server, shop, report } = await shopWithEverything();
  expect(report).toMatchObject({
    ...FIGURES,
    refunds: { count: 1, amount: 3_535 },
    expenses: 420 + 100,
    bestSellers: [{ qty: 42, sales: FIGURES.sales - FIGURES.service - FIGURES.rounding }],
    paymentBreakdown: [
      { method: 'cash', amount: 31_800 },
      { method: 'ewallet', amount: 60_000 },
      { method: 'credit', amount: 36_465 },
    ],
  });
  const rows = parse<any>(await shop.client.get(`/exports/sales.csv?${TODAY}`), {
    bom: true,
    columns: true,
  });
  for (const [name, amount] of Object.entries(FIGURES)) {
    const column = rows.map((row) =>
      Number(row[name === 'discounts' ? 'discount' : name].replace('.', '')),
    );
    expect(
      column.reduce((sum, each) => sum + each),
      name,
    ).toBe(amount);
  }
  expect(rows).toMatchObject([
    { payment: 'ewallet+credit+cash', unit: 'dus', amount: '1200.00', customer: 'Bu Sari' },
    { status: 'completed', qty: '3' },
    { status: 'refund', payment: 'credit', qty: '-1', collected: '-35.35' },
  ]);
  const { assets, liabilities, equity, receivables } = await shop.balance();
  expect([assets, receivables]).toEqual([liabilities + equity, 35_465]);
  expect(await checkBooks(server.database, shop.client.business.id)).toEqual([]);
});

it('has them in hledger', async (context) => {
  needHledger(context);
  const { shop, report } = await shopWithEverything();
  await expectHledgerToAgree(shop.client, report);
});

it("has them in the workbook, as numbers and dates, in the reader's language", async () => {
  const { shop, report } = await shopWithEverything();
  const open = async (language: string) => {
    const { bytes } = await shop.client.request(
      'GET',
      `/exports/books.xlsx?${TODAY}&language=${language}`,
    );
    return Object.fromEntries((await readWorkbook(bytes)).map(({ sheet, data }) => [sheet, data]));
  };
  const [english, indonesian] = [await open('en'), await open('id')];
  const line = (sheet: string, name: string) =>
    indonesian[sheet]!.find(([first]) => first === name)?.[1];
  const today = new Date('2026-01-15');

  expect(line('Laba rugi', 'Laba bersih')).toBe(report.netProfit / 100);
  expect(indonesian.Neraca!.flat()).toContain((await shop.balance()).assets / 100);
  for (const sheet of ['Balance sheet', 'Cash flow'])
    expect(english[sheet]!.at(-1)![0]).toMatch(/never counted/);
  expect(line('Arus kas', 'Uang di akhir')).toBe((await shop.cashFlow()).closing / 100);
  expect(indonesian.Penjualan![3]).toEqual(
    expect.arrayContaining([today, 'Retur', 'Kasbon', '=1+1', -1, -35.35]),
  );
  expect(indonesian.Pengeluaran![1]).toEqual([today, 'Sewa', 12, null, 'Kas tunai', null, 12]);
  expect(english['Stock bought']![1]).toEqual([today, '=1+1', 80, 2_240]);
  expect(english['Money moved']![1]!.slice(0, 4)).toEqual([today, 'Bu Sari', 'Cash', 10]);
  expect(english.Debts!.slice(1)).toEqual([
    ['Toko', 'Supplier', 2_240, 0, null],
    ['Bu Sari', 'Customer', 354.65, 0, new Date('2026-01-22')],
  ]);
});
