import { shiftDate } from '@cashier/core';
import type { Page } from '@playwright/test';
import { expectAccessible, front, openTab, shown, tap } from './support/app';
import { expectStock, field, fill, openProduct, row, save } from './support/catalog';
import { expect, test } from './support/fixtures';
import { today } from './support/shop';

const move = (page: Page, text: string) => page.getByRole('button').filter({ hasText: text });

async function cancel(page: Page, text: string, reason: string) {
  await move(page, text).click();
  await tap(page, 'Cancel this entry');
  await fill(page, { Reason: reason });
  await save(page, 'Cancel entry');
}

test('a mistyped cost is queried, and can be corrected in its place or cancelled', async ({
  openDevice,
  shop,
}) => {
  const tea = await shop.addProduct({ name: 'Teh', price: 10_000, purchaseCost: 6000, stock: 10 });
  const page = await openDevice(await shop.hire('manager'));
  await openTab(page, 'Products');
  await tap(page, 'Stock');
  await expectAccessible(page);
  await row(page, 'Teh').click();
  await tap(page, 'Stock in');
  await fill(page, { 'Quantity received': '10', 'Unit cost': '80,000' });
  await tap(page, 'Save');
  await expect(shown(page, /more than double the usual cost of Rp6,000/)).toBeVisible();
  await tap(page, 'Change it');
  await expect(field(page, 'Unit cost')).toHaveValue('80,000');
  await tap(page, 'Save');
  await tap(page, 'Yes, save it');
  await expect(move(page, 'Left 20 pcs at Rp43,000')).toContainText('Manajer');
  await shop.sell([[tea, 5]]);
  await expectStock(page, '15 pcs', 'Rp43,000');

  await move(page, 'Left 20 pcs at Rp43,000').click();
  await expectAccessible(page);
  await tap(page, 'Correct');
  await page.getByRole('radio', { name: 'Total paid' }).click();
  await fill(page, { 'Reason for the correction': 'It was the total' });
  await expect(front(page, 'new-average')).toContainText('Rp7,000');
  await save(page);
  // Entered after the sale, the average would be 7,333.
  await expectStock(page, '15 pcs', 'Rp7,000');
  await expect(move(page, 'Corrected')).toContainText('+10 pcs');
  await expect(row(page, 'Cancellation')).toContainText('It was the total');
  await expectAccessible(page);

  await cancel(page, 'Left 20 pcs at Rp7,000', 'Never delivered');
  await expectStock(page, '5 pcs', 'Rp6,000');
  await expect.poll(() => shop.report()).toMatchObject({ stockBridge: { purchases: 60_000 } });
});

test('a count made offline is listed, stands over a late invoice, and is corrected at its own time', async ({
  openDevice,
  shop,
}) => {
  const tea = await shop.addProduct({ name: 'Teh', price: 10_000, purchaseCost: 6000, stock: 10 });
  const page = await openDevice(shop.owner);
  await openProduct(page, 'Teh');
  await tap(page, 'History');
  await expect(move(page, 'Left 10 pcs')).toBeVisible();
  await page.context().setOffline(true);
  await tap(page, 'Adjust');
  await fill(page, { 'Counted quantity': '8' });
  await expect(shown(page, /-Rp12,000|−Rp12,000/)).toBeVisible();
  await tap(page, 'Save');
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await tap(page, 'Damaged');
  await expectAccessible(page);
  await save(page);
  await expectStock(page, '8 pcs');
  await expect(row(page, 'Count')).toContainText('Pending sync');
  await page.context().setOffline(false);
  await expect(row(page, 'Count')).toContainText('Left 8 pcs');

  await tap(page, 'Stock in');
  await fill(page, { 'Quantity received': '4', 'Unit cost': '6000' });
  await page.getByLabel('Delivery date').fill('');
  await page.getByLabel('Delivery date').fill(shiftDate(today(), 2));
  await tap(page, 'Save');
  await expect(shown(page, 'Choose today or an earlier day.')).toBeVisible();
  await page.getByLabel('Delivery date').fill(shiftDate(today(), -2));
  await tap(page, 'Save');
  await expect(page.getByRole('radio', { name: /^This delivery/ })).toBeChecked();
  await expect(page.getByRole('dialog')).toContainText('8 → 8 pcs');
  await save(page, 'Save the entry');
  await expect(move(page, 'Left 4 pcs')).toBeVisible();
  await expectStock(page, '8 pcs');

  await shop.sell([[tea, 3]]);
  await row(page, 'Count').click();
  await tap(page, 'Correct');
  await fill(page, { 'Counted quantity': '13' });
  await save(page);
  await expect.poll(() => shop.product(tea.id)).toMatchObject({ stockQty: 10 });
  await expectStock(page, '10 pcs');
});

test('a batch turns ingredients into stock, and can be corrected', async ({ openDevice, shop }) => {
  const flour = await shop.addProduct({
    name: 'Tepung',
    price: 0,
    unit: 'kg',
    purchaseCost: 12_000,
    stock: 10,
  });
  const recipe = [{ ingredientId: flour.id, qty: 0.25 }];
  await shop.addProduct({
    name: 'Roti',
    price: 8000,
    trackStock: true,
    extraCostPerUnit: 500,
    recipe,
  });
  const page = await openDevice(shop.owner);
  await openProduct(page, 'Roti');
  await tap(page, 'Make a batch');
  await fill(page, { 'Quantity made': '50' });
  await expect(shown(page, /will go below zero/)).toBeVisible();
  await fill(page, { 'Quantity made': '20' });
  await expect(front(page, 'batch-cost')).toContainText('Rp70,000');
  await expectAccessible(page);
  await save(page);
  await expectStock(page, '20 pcs', 'Rp3,500');
  await expect.poll(() => shop.product(flour.id)).toMatchObject({ stockQty: 5 });

  await tap(page, 'History');
  await move(page, 'Left 20 pcs').click();
  await tap(page, 'Correct');
  await fill(page, { 'Quantity made': '12', 'Reason for the correction': 'One tray, not two' });
  await save(page);
  await expect.poll(() => shop.product(flour.id)).toMatchObject({ stockQty: 7 });
  await expectStock(page, '12 pcs', 'Rp3,500');
});
