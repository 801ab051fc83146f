import { monthOf } from '@cashier/core';
import { expectAccessible, front, openTab, reload, shown, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { choose, sellTenAtCostSix } from './support/reports';
import { today } from './support/shop';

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

  await expect(front(second, 'headline-netProfit')).toContainText('Rp25,000');
  await expect(front(second, 'headline-sales')).toContainText('Rp100,000');
  await expect(front(second, 'line-cogs')).toContainText('-Rp60,000');
  await expect(front(second, 'headline-expenses')).toContainText('Rp15,000');
  await expect(front(second, 'headline-grossProfit')).toContainText('Rp40,000');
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
  await reload(page);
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
  await expect(front(page, 'headline-netProfit')).toContainText('Rp36,000');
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
