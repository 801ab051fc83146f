import type { Page } from '@playwright/test';
import { readable } from '../apps/server/src/testing/readable';
import { expectAccessible, openTab, reload, shown, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { openFromMore, row } from './support/more';
import { doubleTap } from './support/quick-input';
import { newIdentity, PASSWORD, signUp, today } from './support/shop';
import { ZONE } from './support/zone';

const field = (page: Page, name: string | RegExp) => page.getByRole('textbox', { name });
const answer = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('acceptance 9: a cashier has no reports or costs, on screen or by asking', async ({
  shop,
  openDevice,
}) => {
  const product = await shop.addProduct({
    name: 'Kopi',
    price: 10_000,
    purchaseCost: 6123,
    stock: 10,
  });
  const cashier = await shop.hire('cashier');
  const saleId = await shop.sell([[product, 1]], { by: cashier });
  const page = await openDevice(cashier);
  const costs = page.getByText(/6,123|3,877|cost|profit|report|expense/i);

  await expect(shown(page, 'Rp10,000').first()).toBeVisible();
  await expect(costs).toHaveCount(0);
  await openTab(page, 'More');
  await expect(row(page, 'Settings')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(3);
  await expect(row(page, 'Employees')).toHaveCount(0);
  await expect(costs).toHaveCount(0);
  await expectAccessible(page);

  await row(page, 'Stock').click();
  await expect(shown(page, 'Kopi')).toBeVisible();
  await expect(costs).toHaveCount(0);
  await tap(page, 'Back');
  await openTab(page, 'Products');
  await expect(shown(page, 'Kopi')).toBeVisible();
  await expect(costs).toHaveCount(0);

  const period = `from=${today()}&to=${today()}`;
  for (const route of [
    '/reports',
    '/reports/items',
    '/expenses',
    '/stock-moves',
    '/exports/sales.csv',
  ]) {
    expect((await cashier.request('GET', `${route}?${period}`)).status, route).toBe(403);
  }
  for (const route of ['/sync/pull', `/sales/${saleId}`]) {
    expect(JSON.stringify(await shop.owner.get(route))).toMatch(/"cogs":6123/);
    expect(readable(JSON.stringify(await cashier.get(route)))).not.toMatch(/cost|cogs/i);
  }
});

test('acceptance 12: a deletion request makes the business read-only until it is cancelled', async ({
  shop,
  openDevice,
}) => {
  const cashier = await shop.hire('cashier');
  const page = await openDevice(shop.owner);
  await openFromMore(page, 'Settings');
  await expectAccessible(page);
  await row(page, 'Delete my data').click();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await expectAccessible(page);
  await answer(page, 'Delete the business');

  const purgeDay = new Date(Date.now() + 30 * 86_400_000).toLocaleDateString('en-GB', {
    day: 'numeric',
    timeZone: ZONE.name,
  });
  const banner = new RegExp(`^Read-only until deletion on ${purgeDay} `);
  await expect(shown(page, banner)).toBeVisible();
  await row(page, 'Business profile').click();
  await field(page, 'Receipt footer').fill('Terima kasih');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await expect(shop.addProduct({ name: 'Teh', price: 5000 })).rejects.toThrow('read_only');
  await expectAccessible(page);

  const till = await openDevice(cashier);
  await expect(shown(till, banner)).toBeVisible();
  await expect(row(till, 'Clock in')).toBeDisabled();
  await expect(row(till, 'Cancel deletion')).toHaveCount(0);

  await tap(page, 'Cancel deletion');
  await expect(shown(page, banner)).toHaveCount(0);
  await tap(page, 'Save');
  await expect
    .poll(async () => (await shop.owner.get('/sync/pull')).changes.businesses[0])
    .toMatchObject({ receiptFooter: 'Terima kasih', deletionRequestedAt: null });
  await expect(row(till, 'Clock in')).toBeEnabled();
});

test('an invited employee joins with the code, and is promoted and deactivated', async ({
  server,
  shop,
  openDevice,
}) => {
  const identity = newIdentity('kasir');
  const page = await openDevice(shop.owner);
  await openFromMore(page, 'Employees');
  await tap(page, 'Invite an employee');
  await field(page, 'Name').fill('Kasir Pagi');
  await field(page, /Email/).fill(` ${identity.toUpperCase()} `);
  await field(page, /Shift/).fill('25.00');
  await field(page, /Pay note/).fill('Rp80.000 sehari');
  await tap(page, 'Create the invitation code');
  await expect(field(page, /Shift/)).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await field(page, /Shift/).fill('8.00');
  await doubleTap(page.getByRole('button', { name: 'Create the invitation code' }));
  const lostCode = await page.getByTestId('invitation-code').innerText();
  await expectAccessible(page);
  await tap(page, 'Done');
  await row(page, 'Kasir Pagi').click();
  await tap(page, 'Make a new code');
  const code = await page.getByTestId('invitation-code').innerText();
  expect(code).not.toBe(lostCode);
  await page.keyboard.press('Escape');

  const employee = await signUp(server.url, 'Kasir', identity);
  const till = await openDevice();
  await field(till, /Email/).fill(identity);
  await till.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await tap(till, 'Sign in');
  await tap(till, 'I have an invitation code');
  await field(till, 'Invitation code').fill(code.toLowerCase());
  await tap(till, 'Join');
  await expect(till.getByRole('tab')).toHaveCount(3);

  await expect(shown(page, 'Invited, not yet joined')).toHaveCount(0);
  await expect(row(page, 'Kasir Pagi')).toContainText('Shift at 08:00');
  await expectAccessible(page);
  await row(page, 'Kasir Pagi').click();
  await expect(field(page, /Pay note/)).toHaveValue('Rp80.000 sehari');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Manager' }).click();
  await tap(page, 'Save');
  await expect(till.getByRole('tab', { name: 'Reports' })).toBeVisible();

  await row(page, 'Kasir Pagi').click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await tap(page, 'Save');
  await answer(page, 'Deactivate');
  await expect(row(page, 'Kasir Pagi')).toContainText('Deactivated');
  await expect.poll(async () => (await employee.request('GET', '/sync/pull')).status).toBe(403);
  await expect(shown(till, 'You have been deactivated')).toBeVisible();
  await expectAccessible(till);
});

test('an employee deletes their account, and their sales stay without a name', async ({
  shop,
  openDevice,
}) => {
  const product = await shop.addProduct({ name: 'Kopi', price: 10_000 });
  const cashier = await shop.hire('cashier', { payNote: 'Rp80.000 sehari' });
  await shop.sell([[product, 2]], { by: cashier });
  const page = await openDevice(cashier);
  await openFromMore(page, 'Settings');
  await row(page, 'Delete my data').click();
  const password = page.getByLabel('Password', { exact: true });
  await password.fill('not my password');
  await answer(page, 'Delete my account');
  await expect(page.getByRole('dialog').getByText(/wrong/i)).toBeVisible();
  await expectAccessible(page);

  await password.fill(PASSWORD);
  await answer(page, 'Delete my account');
  await expect(row(page, 'Sign in')).toBeVisible();
  const credentials = { identity: cashier.identity, password: PASSWORD };
  expect((await cashier.request('POST', '/auth/sign-in', credentials)).status).toBe(401);
  const { members } = (await shop.owner.get('/sync/pull')).changes;
  expect(members).toContainEqual(
    expect.objectContaining({ id: cashier.memberId, displayName: '', payNote: '' }),
  );
  expect((await shop.report()).sales).toBe(20_000);
});

test('the profile reaches the test print, and the language outlasts signing out', async ({
  shop,
  openDevice,
}) => {
  const page = await openDevice(shop.owner);
  await openFromMore(page, 'Settings');
  await row(page, 'Business profile').click();
  await field(page, 'Receipt footer').fill('<b>Terima kasih</b>');
  await field(page, 'Tax rate').fill('11');
  await tap(page, 'Another zone');
  await field(page, 'Time zone').fill('Asia/Jakrta');
  await tap(page, 'Save');
  await expect(field(page, 'Time zone')).toHaveAttribute('aria-invalid', 'true');
  await tap(page, ZONE.label);
  await tap(page, 'Save');

  await page.getByRole('radio', { name: '80 mm' }).click();
  await tap(page, 'Test print');
  const printed = page.frameLocator('#print-frame').locator('body');
  await expect(printed).toContainText(/Kedai Kopi.*Rp27,406.*<b>Terima kasih<\/b>/s);

  await page.getByRole('radio', { name: 'Indonesia' }).click();
  await row(page, 'Keluar').click();
  await expectAccessible(page);
  await answer(page, 'Keluar');
  await reload(page);
  await expect(row(page, 'Masuk')).toBeVisible();
});
