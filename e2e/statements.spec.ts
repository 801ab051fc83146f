import { readFile } from 'node:fs/promises';
import { monthOf } from '@cashier/core';
import { expectAccessible, front, openTab, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { choose, expectRowsToAddUp, sellTenAtCostSix } from './support/reports';
import { today } from './support/shop';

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
  await tap(page, 'Show');
  await expect(page.getByLabel('Last day')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await page.getByLabel('First day').fill(from);
  await tap(page, 'Show');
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
  await expect(front(page, 'cash-flow')).toContainText('Never counted: Cash, Bank');
  await expectAccessible(page);
  await front(page, 'line-financing').click();
  await expectRowsToAddUp(page, 870_000, 2);
  await tap(page, 'Back');

  await choose(page, 'Statements');
  await expect(front(page, 'uncounted')).toContainText('Never counted: Cash, Bank');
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
  await expect(printed.locator('article').first()).toContainText('Not yet agreed to a count');
  for (const total of ['Total assets', 'Total liabilities and equity']) {
    await expect(printed.locator('tr', { hasText: total })).toContainText('1,030,000');
  }
  await expect(printed.locator('td', { hasText: 'Koperasi' })).toHaveText(name);
  await tap(page, 'Close');

  await tap(page, 'Home');
  await expect(front(page, 'home-money')).toContainText(/Enter what you haveLoans to repay/);
  await shop.owner.push('money.count', { accountId: 'cash', counted: 50_000 });
  await expect(front(page, 'home-money')).toContainText('Rp950,000');
  await expect(front(page, 'home-due')).toContainText(/Rp900,000To pay.*Due today/);
});
