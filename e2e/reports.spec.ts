import { readFile } from 'node:fs/promises';
import { monthOf } from '@cashier/core';
import type { Locator, Page } from '@playwright/test';
import { expectAccessible, openTab, shown, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { openShop, today, type Shop } from './support/shop';

const front = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const row = (within: Locator, name: string | RegExp) => within.getByRole('button', { name });
const lastAmountIn = (text: string) =>
  Number(
    text
      .match(/-?Rp[\d,]+/g)!
      .at(-1)!
      .replace(/Rp|,/g, ''),
  );

/** The figure on screen is this amount, and so is the sum of the rows under it. */
async function expectRowsToAddUp(page: Page, amount: number, rowCount: number) {
  const records = front(page, 'figure-record');
  await expect(records).toHaveCount(rowCount);
  const parts = (await records.allInnerTexts()).map(lastAmountIn);
  expect(parts.reduce((sum, part) => sum + part, 0)).toBe(amount);
  await expect(front(page, 'figure-sum')).toContainText('Matches the report');
  expect(lastAmountIn(await front(page, 'figure-amount').innerText())).toBe(amount);
}

async function sellTenAtCostSix(shop: Shop, name = 'Kopi') {
  const product = await shop.addProduct({ name, price: 10_000, purchaseCost: 6000, stock: 20 });
  await shop.sell([[product, 10]]);
  return product;
}

test('acceptance 11: gross and net profit, read on a second device', async ({
  shop,
  openDevice,
}) => {
  await sellTenAtCostSix(shop);
  const second = await openDevice(await shop.hire('manager'));
  await openTab(second, 'Reports');
  await expect(front(second, 'headline-netProfit')).toContainText('Rp40,000');

  const page = await openDevice(shop.owner);
  await openTab(page, 'Reports');
  await tap(page, 'Manage expenses');
  await tap(page, 'Add expense');
  await page.getByRole('textbox', { name: 'Amount' }).fill('15,000');
  await choose(page, 'Rent');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(front(page, 'month-total')).toHaveText('Rp15,000');
  await expectAccessible(page);

  await expect(front(second, 'headline-netProfit')).toContainText('Rp25,000', { timeout: 10_000 });
  await expect(front(second, 'headline-sales')).toContainText('Rp100,000');
  await expect(front(second, 'line-cogs')).toContainText('-Rp60,000');
  await expect(front(second, 'headline-expenses')).toContainText('Rp15,000');
  await expect(front(second, 'headline-grossProfit')).toContainText('Rp40,000');
});

test('every figure opens records that add up to it', async ({ server, openDevice }) => {
  const shop = await openShop(server.url, { taxRatePct: 10 });
  const cashier = await shop.hire('cashier');
  const coffee = await shop.addProduct({
    name: 'Kopi',
    price: 10_000,
    purchaseCost: 6000,
    stock: 20,
  });
  const bread = await shop.addProduct({ name: 'Roti', price: 5000, purchaseCost: 7000 });
  await shop.sell(
    [
      [coffee, 2],
      [bread, 2],
    ],
    { discount: 3000, by: cashier },
  );
  await shop.sell([[coffee, 1]], { paymentMethod: 'card' });
  await shop.owner.push('sale.void', { id: await shop.sell([[coffee, 4]]), reason: 'Salah ketik' });
  await shop.owner.push('stock.adjust', { productId: coffee.id, countedQty: 16, reason: 'Tumpah' });
  await shop.owner.push('expense.save', { date: today(), category: 'Sewa', amount: 1500 });
  await shop.owner.push('expense.save', { date: today(), category: 'rent', amount: 500 });

  const page = await openDevice(shop.owner);
  await openTab(page, 'Reports');
  await choose(page, '7 days');
  await expect(front(page, 'timeline')).toBeVisible();
  await expectAccessible(page);

  const [profit, bridge] = [front(page, 'profit'), front(page, 'stock-bridge')];
  const figures: [Locator, number, number][] = [
    [profit.getByTestId('line-grossSales'), 40_000, 2],
    [profit.getByTestId('line-discounts'), 3000, 1],
    [profit.getByTestId('line-sales'), 37_000, 2],
    [profit.getByTestId('line-cogs'), 32_000, 2],
    [profit.getByTestId('line-netProfit'), 3000, 2],
    [profit.getByTestId('line-counts'), -6000, 1],
    [profit.getByTestId('line-tax'), 3700, 2],
    [profit.getByTestId('line-voided'), 44_000, 1],
    [bridge.getByTestId('line-sold'), -32_000, 3],
    [row(front(page, 'best-sellers'), /^Kopi/), 28_000, 2],
    [row(front(page, 'payments'), /^Card/), 11_000, 1],
    [row(front(page, 'spending'), /^Rent/), 2000, 2],
    [row(front(page, 'cashiers'), /^Cash taken/).first(), 29_700, 1],
    [row(front(page, 'timeline'), /^Gross profit/), 5000, 2],
  ];
  for (const [figure, amount, rowCount] of figures) {
    await figure.click();
    await expectRowsToAddUp(page, amount, rowCount);
    await tap(page, 'Back');
  }

  await bridge.getByTestId('line-closing').click();
  await expectRowsToAddUp(page, 96_000, 2);
  await expectAccessible(page);
  await front(page, 'figure-record').first().click();
  await expectRowsToAddUp(page, 96_000, 6);
  await front(page, 'figure-record').first().click();
  await expect(page.getByRole('dialog')).toContainText(/Tumpah.*-Rp6,000/);
  await tap(page, 'Close');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Profit by item');
  await expectAccessible(page);
  await tap(page, /^Roti/);
  await expectRowsToAddUp(page, -5000, 1);
  await choose(page, 'Cost');
  await expectRowsToAddUp(page, 14_000, 1);
  await front(page, 'figure-record').click();
  await expect(shown(page, 'Rp29,700').first()).toBeVisible();
  for (let screens = 3; screens > 0; screens--) await tap(page, 'Back');

  await front(page, 'things-to-check').click();
  await expectAccessible(page);
  await tap(page, 'Record stock in: Roti');
  await expect(page.getByRole('heading', { name: 'Stock in', level: 1 })).toBeVisible();
});

test('a figure of many sales adds up by day, and a day across its pages', async ({
  shop,
  openDevice,
}) => {
  const tea = await shop.addProduct({ name: 'Teh', price: 1000, trackStock: false });
  await shop.sell([[tea, 7]], { at: new Date(Date.now() - 48 * 3_600_000).toISOString() });
  for (let sales = 0; sales < 120; sales++) await shop.sell([[tea, 1]]);
  const page = await openDevice(shop.owner);
  await openTab(page, 'Reports');
  await choose(page, '7 days');
  await front(page, 'headline-sales').click();
  await expectRowsToAddUp(page, 127_000, 2);

  await front(page, 'figure-record').first().click();
  await expect(front(page, 'figure-sum')).toHaveText('First 50 rowsRp50,000');
  await tap(page, 'Add up the rest');
  await expect(front(page, 'figure-sum')).toHaveText('Sum of 120 rowsMatches the reportRp120,000');
});

test('offline, the last report is shown with its time and says what it lacks', async ({
  shop,
  openDevice,
}) => {
  await sellTenAtCostSix(shop);
  const lastMonth = monthOf(today(), -1).from;
  await shop.owner.push('expense.save', { date: lastMonth, category: 'Kebersihan', amount: 9000 });
  const page = await openDevice(shop.owner);
  await openTab(page, 'Reports');
  await expect(front(page, 'headline-sales')).toContainText('Rp100,000');

  // The page itself still loads, as an installed app would.
  const isApi = ({ pathname }: URL) => /^\/(sync|reports|expenses|exports)/.test(pathname);
  await page.route(isApi, (route) => route.abort());
  await page.reload();
  await openTab(page, 'Reports');
  await expect(front(page, 'kept-report')).toContainText(/Last report, from .+, \d\d:\d\d/);
  await expect(front(page, 'headline-sales')).toContainText('Rp100,000');
  await choose(page, 'Month');
  await expect(front(page, 'kept-report')).toContainText('could not be loaded');
  await choose(page, 'Today');
  await page.context().setOffline(true);

  await tap(page, 'Manage expenses');
  await tap(page, 'Add expense');
  await page.getByRole('textbox', { name: 'Amount' }).fill('4000');
  await choose(page, 'Transport');
  await tap(page, 'Save');
  await expect(shown(page, 'Pending sync')).toBeVisible();
  await expect(shown(page, 'This list may be incomplete')).toBeVisible();
  await tap(page, 'Back');
  await expect(shown(page, 'Not yet synced')).toBeVisible();

  await page.unroute(isApi);
  await page.context().setOffline(false);
  await expect(front(page, 'headline-netProfit')).toContainText('Rp36,000', { timeout: 15_000 });
  await expect(shown(page, 'Not yet synced')).toBeHidden();
  await expect(front(page, 'kept-report')).toBeHidden();

  await tap(page, 'Manage expenses');
  await tap(page, 'Previous month');
  await tap(page, /^Kebersihan/);
  await page.getByRole('textbox', { name: 'Amount' }).fill('9500');
  await tap(page, 'Save');
  await expect(front(page, 'month-total')).toHaveText('Rp9,500');
  await tap(page, /^Kebersihan/);
  await page.getByRole('textbox', { name: 'Amount' }).fill('1');
  await tap(page, 'Delete expense');
  await tap(page, 'Delete');
  await expect(shown(page, 'No expenses in this month')).toBeVisible();
  await expect.poll(async () => (await shop.report(lastMonth)).expenses).toBe(0);
});

test('a chosen period exports as CSV and as a page whose text stays text', async ({
  shop,
  openDevice,
}) => {
  const name = '<b>Teh</b> & Co';
  await sellTenAtCostSix(shop, name);
  const page = await openDevice(shop.owner);
  await openTab(page, 'Reports');
  await choose(page, 'Custom');
  const { from } = monthOf(today(), -2);
  await page.getByLabel('First day').fill(monthOf(today(), 1).from);
  await tap(page, 'Show report');
  await expect(page.getByLabel('Last day')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await page.getByLabel('First day').fill(from);
  await tap(page, 'Show report');
  await expect(front(page, 'timeline')).toContainText('By week');

  await tap(page, 'Export');
  await expectAccessible(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, /^Items \(CSV\)/),
  ]);
  expect(download.suggestedFilename()).toBe(`items-${from}-${today()}.csv`);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/<b>Teh<\/b> & Co.*100000.*60000/);

  await tap(page, /^Report \(PDF\)/);
  const printed = page.frameLocator('#print-frame');
  await expect(printed.locator('td', { hasText: 'Teh' })).toHaveText(name);
  await expect(printed.locator('td b')).toHaveCount(0);
  await expect(printed.locator('tr', { hasText: 'Net profit' })).toContainText('Rp40,000');
  await expect(printed.locator('svg path')).toHaveCount(1);
});

test('a shop that keeps its money gets it on Home, in statements and in a PDF for the bank', async ({
  shop,
  openDevice,
}) => {
  await sellTenAtCostSix(shop);
  const page = await openDevice(shop.owner);
  await openTab(page, 'Reports');
  await expect(front(page, 'payments')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Money' })).toBeHidden();

  const name = '<b>Koperasi</b> & Co';
  const lender = `lender:${await shop.owner.push('contact.save', { name, kind: 'lender' })}`;
  await shop.owner.push('money.move', {
    from: lender,
    to: 'bank',
    amount: 900_000,
    dueDate: today(),
  });
  await shop.owner.push('money.move', { from: 'cash', to: 'owner', amount: 30_000 });
  await choose(page, 'Money');
  await expect(front(page, 'profit-to-money')).toContainText(/Rp40,000.*Change in moneyRp970,000/);
  await expectAccessible(page);
  await front(page, 'line-financing').click();
  await expectRowsToAddUp(page, 870_000, 2);
  await tap(page, 'Back');

  await choose(page, 'Statements');
  await front(page, 'line-assets').click();
  await expectRowsToAddUp(page, 1_030_000, 2);
  await tap(page, 'Back');
  await tap(page, /^Twelve months/);
  await expectAccessible(page);
  await tap(page, 'Net profit, Total: Rp40,000');
  await expectRowsToAddUp(page, 40_000, 2);
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, /^Tax Turnover/);
  await tap(page, 'Show the estimate');
  await page.getByRole('textbox', { name: /^Turnover free of tax/ }).fill('20rb');
  await tap(page, 'Save');
  await expect(front(page, 'final-tax')).toContainText('Rp400');
  await tap(page, 'Back');

  await tap(page, /^PDF for the bank/);
  await tap(page, 'Make the PDF');
  const printed = page.frameLocator('#print-frame');
  await expect(printed.locator('article')).toHaveCount(3);
  for (const total of ['Total assets', 'Total liabilities and equity']) {
    await expect(printed.locator('tr', { hasText: total })).toContainText('1,030,000');
  }
  await expect(printed.locator('td', { hasText: 'Koperasi' })).toHaveText(name);
  await tap(page, 'Close');

  await tap(page, 'Home');
  await expect(front(page, 'home-money')).toContainText('Rp970,000');
  await expect(front(page, 'home-due')).toContainText(/To pay.*Rp900,000.*Due today/);
});
