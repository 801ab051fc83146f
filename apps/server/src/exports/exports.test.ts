import { EXPORT_FILES } from '@cashier/core';
import { parse } from 'csv-parse/sync';
import { expect, it } from 'vitest';
import { bookkeeper, recipeOf, type Bookkeeper } from '../testing/bookkeeper';
import { expectHledgerToAgree, hledgerBalances, needHledger } from '../testing/hledger';
import { testServer } from '../testing/server';
import { addStaff, openShop } from '../testing/shop';

const TODAY = 'from=2026-01-15&to=2026-01-15';

const download = (shop: Bookkeeper, file: string): Promise<string> =>
  shop.client.get(`/exports/${file}?${TODAY}`);

const table = async (shop: Bookkeeper, file: string) =>
  parse<Record<string, string>>(await download(shop, file), { bom: true, columns: true });

/** A column's total in minor units. */
const sum = (rows: Record<string, string>[], column: string) =>
  rows.reduce((total, row) => total + Number(row[column]!.replace('.', '')), 0);

async function busyDay(currency: string) {
  const shop = bookkeeper(await openShop(await testServer(), { currency }));
  const flour = await shop.product({ name: 'Tepung' });
  await shop.stockIn(flour, 10, 12_001, '2026-01-10T03:00:00Z');
  const recipe = recipeOf([flour, 0.25]);
  const bread = await shop.product({
    name: 'Roti',
    trackStock: true,
    recipe,
    extraCostPerUnit: 500,
  });
  const tea = await shop.product({
    name: 'Teh',
    price: 1_250,
    purchaseCost: 4_000,
    extraCostPerUnit: 5,
  });
  await shop.makeBatch(bread, 20);
  const both: Parameters<Bookkeeper['sell']>[0] = [
    [bread, 2],
    [tea, 0.175],
  ];
  for (let sale = 0; sale < 30; sale++) await shop.sell(both, { discount: 1_001, taxRatePct: 11 });
  await shop.voidSale(await shop.sell(both, { taxRatePct: 11, paymentMethod: 'card' }));
  await shop.stockIn(tea, 3, 5_000);
  await shop.count(flour, 4.5);
  await shop.spend(1_000, 'Sewa');
  await shop.spend(2_345, 'Listrik');
  return { shop, report: await shop.report() };
}

it("writes tables whose columns add up to the report's figures", async () => {
  const { shop, report } = await busyDay('GBP');
  const sales = await table(shop, 'sales.csv');
  const items = await table(shop, 'items.csv');
  const journal = await table(shop, 'journal.csv');
  expect(sales).toHaveLength(62);
  expect(sales[0]).toMatchObject({ date: '2026-01-15', time: '10:00:00', 'unit price': '100.00' });
  expect(report).toMatchObject({
    sales: sum(sales, 'sales'),
    discounts: sum(sales, 'discount'),
    tax: sum(sales, 'tax'),
    collected: sum(sales, 'collected'),
    cogs: sum(sales, 'cogs'),
    voided: { amount: sum(sales, 'voided') },
    grossProfit: sum(items, 'gross profit'),
    expenses: sum(await table(shop, 'expenses.csv'), 'amount'),
    stockValuation: sum(await table(shop, 'stock.csv'), 'value'),
  });
  const onStock = journal.filter(({ account }) => account === 'assets:stock');
  expect(sum(onStock, 'debit') - sum(onStock, 'credit')).toBe(report.stockValuation);
  expect(sum(journal, 'debit')).toBe(sum(journal, 'credit'));
});

it.for(['IDR', 'GBP', 'KWD'])(
  'writes a journal in %s that hledger agrees with',
  async (currency, context) => {
    needHledger(context);
    const { shop, report } = await busyDay(currency);
    expect(Object.values(report.stockBridge).filter(Boolean).length).toBeGreaterThan(6);
    await expectHledgerToAgree(shop.client, report);
  },
);

it('says in a comment of the journal that money was never counted, until it is', async () => {
  const shop = bookkeeper(await openShop(await testServer()));
  await shop.sell([[await shop.product({ name: 'Teh' }), 1]]);
  expect(await download(shop, 'books.journal')).toMatch(/^; Some money was never counted/m);
  await shop.record('money.count', { accountId: 'cash', counted: 5_000 });
  expect(await download(shop, 'books.journal')).not.toMatch(/never counted/);
});

it('lets no text become a formula, whichever way a spreadsheet splits the line', async () => {
  const shop = bookkeeper(await openShop(await testServer()));
  for (const name of ['=1+1', '+62', '-2+3', '@SUM(A1)', '＝1', 'a;=1+1', 'a\n=1+1', 'a",=1']) {
    await shop.sell([[await shop.product({ name, purchaseCost: 20_000 }), 1]], { number: name });
    await shop.record('expense.save', {
      date: '2026-01-15',
      category: name,
      amount: 1,
      note: name,
    });
  }
  for (const file of EXPORT_FILES.filter((name) => name.endsWith('.csv'))) {
    const text = await download(shop, file);
    const cells = parse(text, { bom: true }).flat();
    expect(cells.filter((cell) => /^[=+\-@＝]/.test(cell) && !/^-\d+$/.test(cell))).toEqual([]);
    expect(text).not.toMatch(/[;\n]"?[=@]/);
  }
  expect(await table(shop, 'items.csv')).toContainEqual(
    expect.objectContaining({ item: "'=1+1", 'gross profit': '-10000' }),
  );
});

it("keeps each category's name inside its own account", async (context) => {
  needHledger(context);
  const shop = bookkeeper(await openShop(await testServer()));
  const accounts = {
    'Sewa  500 IDR': 'Sewa 500 IDR',
    'Air\tPAM': 'Air PAM',
    'Gas\n2026-01-15 x\n  a  1\n  b': 'Gas 2026-01-15 x a 1 b',
    'Listrik; token': 'Listrik token',
    'a:b': 'a b',
    ';': 'other',
    '(Kafé) ☕ = 1\u00a0\u00a0@ 2': '(Kafé) ☕ = 1 @ 2',
  };
  for (const category of Object.keys(accounts)) await shop.spend(7, category);
  expect(Object.fromEntries(hledgerBalances(await download(shop, 'books.journal')))).toEqual({
    'equity:capital': -49,
    ...Object.fromEntries(Object.values(accounts).map((name) => [`expenses:operating:${name}`, 7])),
  });
});

it.each(EXPORT_FILES.filter((name) => name !== 'books.xlsx'))(
  'gives %s for an empty period, but not to a cashier',
  async (file) => {
    const owner = await openShop(await testServer());
    const url = `/exports/${file}?${TODAY}`;
    const { body, headers } = await owner.request('GET', url);
    expect(body.trim().split('\n')).toHaveLength(1);
    expect(headers['content-disposition']).toContain('_2026-01-15_2026-01-15.');
    expect((await (await addStaff(owner, 'cashier')).request('GET', url)).status).toBe(403);
    expect((await owner.request('GET', `/exports/${file}?from=2026-02-30&to=x`)).status).toBe(422);
  },
);
