import type { Page } from '@playwright/test';
import { expectAccessible, openTab, shown, signIn, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { openFromMore, row } from './support/more';
import { PASSWORD } from './support/shop';
import { addToCart, openCart, openTransactions, pressPay, ringUp } from './support/till';

const fill = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

async function setPin(page: Page, pin: string, password?: string) {
  await openFromMore(page, 'Settings');
  await row(page, 'My PIN').click();
  await fill(page, 'New PIN', pin);
  await fill(page, 'The PIN again', pin);
  if (password) await fill(page, 'Password', password);
  await tap(page, 'Save');
  await expect(row(page, 'My PIN')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Cashier');
}

async function usePassword(page: Page, user: { identity: string }) {
  await tap(page, /^Change cashier/);
  await tap(page, 'Use a password');
  await tap(page, 'Sign out');
  await signIn(page, user);
}

async function takeOver(page: Page, name: string, pin: string) {
  await tap(page, /^Change cashier/);
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await fill(page, `PIN of ${name}`, pin);
  await expect(row(page, `Change cashier. Now: ${name}`)).toBeVisible();
}

test('two cashiers and a manager share a till by PIN for a day, half of it offline', async ({
  shop,
  openDevice,
}) => {
  test.slow();
  await shop.addProduct({ name: 'Nasi', price: 50_000, trackStock: false });
  await shop.owner.push('business.update', { useShifts: true, discountLimitPct: 10 });
  const [ani, budi, citra] = [
    await shop.hire('cashier', { displayName: 'Ani' }),
    await shop.hire('cashier', { displayName: 'Budi' }),
    await shop.hire('manager', { displayName: 'Citra' }),
  ];
  const page = await openDevice(ani);

  await test.step('each signs in once and sets a PIN', async () => {
    await openTab(page, 'Cashier');
    await expect(row(page, 'Change cashier')).toHaveCount(0);
    await setPin(page, '1111');
    await usePassword(page, budi);
    await setPin(page, '2222');
    await usePassword(page, citra);
    await setPin(page, '3333', PASSWORD);
  });

  await test.step('Ani opens the shift', async () => {
    await takeOver(page, 'Ani', '1111');
    await expect(page.getByRole('tab', { name: 'Reports' })).toHaveCount(0);
    await addToCart(page, 'Nasi');
    await pressPay(page);
    await fill(page, 'Float', '200rb');
    await tap(page, 'Open');
    await tap(page, 'Confirm');
    await tap(page, 'New sale');
  });

  await test.step('offline, Budi takes her cart, and Citra approves his discount', async () => {
    await page.context().setOffline(true);
    await addToCart(page, 'Nasi', 2);
    await takeOver(page, 'Budi', '2222');
    await openCart(page);
    await tap(page, 'Discount');
    await fill(page, 'Amount off', '30,000');
    await tap(page, 'Apply');
    await pressPay(page);
    await fill(page, 'PIN of Citra', '2222');
    await expect(shown(page, 'Wrong PIN. Tries left: 4.')).toBeVisible();
    await expectAccessible(page);
    await page.keyboard.type('3333');
    await tap(page, 'Confirm');
    await tap(page, 'New sale');
  });

  await test.step('she approves a void too, and Ani closes', async () => {
    await ringUp(page, { Nasi: 3 });
    await (await openTransactions(page)).first().click();
    await tap(page, 'Void');
    await fill(page, 'Reason', 'Salah ketik');
    await tap(page, 'Void the sale');
    await fill(page, 'PIN of Citra', '3333');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await tap(page, 'Back');
    await tap(page, 'Back');
    await takeOver(page, 'Ani', '1111');
    await tap(page, 'Shifts');
    await tap(page, 'Close the shift');
    await fill(page, 'Cash in the drawer', '320,000');
    await tap(page, 'Close the shift');
    await tap(page, 'Yes, close it');
    await tap(page, 'Back');
  });

  await test.step("Citra's PIN opens the till, and her password the reports", async () => {
    await takeOver(page, 'Citra', '3333');
    await expect(page.getByRole('tab', { name: 'Reports' })).toHaveCount(0);
    await page.context().setOffline(false);
    await openFromMore(page, 'Enter your password');
    await fill(page, 'Password', PASSWORD);
    await tap(page, 'Sign in');
    await expect(page.getByRole('tab', { name: 'Reports' })).toBeVisible();
  });

  await expect
    .poll(async () => (await shop.owner.get('/shifts')).items)
    .toMatchObject([{ memberId: ani.memberId, expected: 320_000, difference: 0 }]);
  expect((await shop.owner.get('/sales')).items).toMatchObject([
    { memberId: budi.memberId, status: 'voided' },
    { memberId: budi.memberId, total: 70_000 },
    { memberId: ani.memberId, total: 50_000 },
  ]);

  await test.step('the owner reads the approvals, and signs the till out', async () => {
    const home = await openDevice(shop.owner);
    await openFromMore(home, 'Settings');
    await row(home, 'Approvals').click();
    await expect(row(home, 'Void')).toContainText('Citra for Budi');
    await expect(row(home, 'Discount')).toContainText('30,000');
    await tap(home, 'Back');
    await row(home, 'Password and devices').click();
    await row(home, 'Devices').click();
    await tap(home, 'Sign the device out');
    await tap(home, 'Sign out');
    await expect(shown(home, 'Nobody is signed in.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
    await expect(shown(page, 'Ani')).toHaveCount(0);
  });
});
