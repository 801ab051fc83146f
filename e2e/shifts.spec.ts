import type { Page } from '@playwright/test';
import { expectAccessible, front, openTab, shown, signIn, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { openFromMore, row } from './support/more';
import { addToCart, pressPay, ringUp } from './support/till';

const fill = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name }).fill(text);

async function handOver(page: Page, to: { identity: string }) {
  await page.context().setOffline(false);
  await expect(front(page, 'sync-badge')).toBeHidden();
  await openFromMore(page, 'Settings');
  await row(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, to);
}

async function closeShift(page: Page, counted: string) {
  await tap(page, 'Close the shift');
  await fill(page, 'Cash in the drawer', counted);
  await expect(shown(page, /Expected|Difference/)).toHaveCount(0);
  await tap(page, 'Close the shift');
  await tap(page, 'Yes, close it');
  await expect(shown(page, 'None is open on this device')).toBeVisible();
}

test('two cashiers and a manager share one drawer for a day, half of it offline', async ({
  shop,
  openDevice,
}) => {
  test.slow();
  await shop.addProduct({ name: 'Nasi', price: 50_000, trackStock: false });
  await shop.owner.push('business.update', { useShifts: true });
  const [ani, budi, manager] = [
    await shop.hire('cashier', { displayName: 'Ani' }),
    await shop.hire('cashier', { displayName: 'Budi' }),
    await shop.hire('manager'),
  ];
  const page = await openDevice(ani);

  await test.step('the first sale asks for the float', async () => {
    await openTab(page, 'Cashier');
    await addToCart(page, 'Nasi', 2);
    await pressPay(page);
    await fill(page, 'Float', '200rb');
    await tap(page, 'Open');
    await tap(page, 'Confirm');
    await tap(page, 'New sale');
  });

  await test.step('she pays for ice and closes offline, 5,000 short', async () => {
    await page.context().setOffline(true);
    await ringUp(page, { Nasi: 1 }, { method: 'E-wallet' });
    await tap(page, 'Shifts');
    await tap(page, 'Cash out');
    await fill(page, 'Amount', '15,000');
    await fill(page, 'What for', 'Es batu');
    await tap(page, 'Save');
    await expect(shown(page, 'Es batu')).toBeVisible();
    await expectAccessible(page);
    await closeShift(page, '280,000');
    await tap(page, 'Back');
  });

  await test.step('the next cashier works offline, and mistypes both counts', async () => {
    await handOver(page, budi);
    await expect(shown(page, 'None is open on this device')).toBeVisible();
    await expect(front(page, 'today')).not.toContainText('in cash');
    await page.context().setOffline(true);
    await tap(page, 'Open a shift');
    await fill(page, 'Float', '28000');
    await tap(page, 'Open');
    await ringUp(page, { Nasi: 1 });
    await tap(page, 'Shifts');
    await tap(page, 'Cash out');
    await page.getByRole('radio', { name: 'The owner took it' }).click();
    await fill(page, 'Amount', '100,000');
    await tap(page, 'Save');
    await closeShift(page, '23,000');
    await tap(page, 'Back');
  });

  await test.step('the manager corrects them offline, and traces the other shift', async () => {
    await handOver(page, manager);
    await openFromMore(page, 'Shifts');
    await expect(row(page, 'Budi')).toContainText('Rp45,000 over');
    await page.context().setOffline(true);
    await row(page, 'Budi').click();
    await tap(page, /^Float/);
    await fill(page, 'Float', '280,000');
    await tap(page, 'Save');
    await tap(page, 'Correct or explain');
    await fill(page, 'Cash in the drawer', '230,000');
    await tap(page, 'Save');
    await expect(front(page, 'shift-drawer')).toContainText(/Cash out.*100,000.*Exact/);
    await tap(page, 'Back');

    await page.context().setOffline(false);
    await row(page, 'Ani').click();
    await expect(front(page, 'shift-drawer')).toContainText(/Expected.*285,000.*Rp5,000 short/);
    await expectAccessible(page);
    await tap(page, /^Cash out.*15,000/);
    await expect(front(page, 'entry')).toContainText('Es batu');
    await tap(page, 'Back');
    await tap(page, /^Cash sales/);
    await front(page, 'sale-row').click();
    await tap(page, 'Void');
    await expect(shown(page, 'Does money go back now?')).toBeVisible();
  });

  await expect
    .poll(async () => (await shop.owner.get('/shifts')).items)
    .toMatchObject([
      { memberId: budi.memberId, expected: 230_000, difference: 0 },
      { memberId: ani.memberId, expected: 285_000, difference: -5_000 },
    ]);
  expect(await shop.report()).toMatchObject({ sales: 200_000, expenses: 20_000 });
  expect((await shop.owner.get('/checks?kind=ownerTook')).items).toHaveLength(1);
});
