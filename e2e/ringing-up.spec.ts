import type { Page } from '@playwright/test';
import { expectAccessible, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { addToCart, atTill, openCart, pay, pressPay } from './support/till';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** As a scanner does, with no wait between the keys. */
const scan = (page: Page, code: string) =>
  Promise.all([...code, 'Enter'].map((key) => page.keyboard.down(key)));

test('a grocery scans cartons and weights, and no scan is lost or taken for typing', async ({
  shop,
  openDevice,
}) => {
  const packs = [{ name: 'dus', unitSize: 40, price: 120_000, barcode: '14006381333938' }];
  const noodles = await shop.addProduct({ name: 'Mi', price: 3500, sku: '1001', packs, stock: 80 });
  await shop.addProduct({ name: 'Ayam', unit: 'kg', price: 40_000, sku: '123', stock: 9 });
  await shop.owner.push('business.update', { scaleLabel: '20IIIIIWWWWWC' });
  const page = await atTill(openDevice(await shop.hire('cashier')));
  await tap(page, 'Show as a list');
  await expectAccessible(page);

  await field(page, 'Name, SKU or barcode').fill('ayam 1');
  await scan(page, '1001');
  await scan(page, '8990000000001');
  await scan(page, '14006381333938');
  await expect(page.getByRole('dialog')).toContainText('No product has the code 8990000000001');
  await tap(page, 'Close');

  await openCart(page);
  await scan(page, '2000123012506');
  await tap(page, /^Quantity of Ayam: 1.25/);
  await expect(field(page, 'Quantity')).toBeFocused();
  await scan(page, '1001');
  await expect(field(page, 'Quantity')).toHaveValue('1.25');
  await tap(page, 'Cancel');

  await pressPay(page);
  await field(page, 'Cash received').click();
  await scan(page, '1001');
  await expect(page.getByTestId('cart-total')).toHaveText('Rp180,500');
  const receipt = await pay(page);
  await expect(receipt).toContainText('3 pcs × Rp3,500');
  await expect(receipt).toContainText('1 dus × Rp120,000');
  await expect.poll(() => shop.product(noodles.id)).toMatchObject({ stockQty: 37 });
});

test('a café sells choices with a note, and a job at an open price', async ({
  shop,
  openDevice,
}) => {
  const option = async (name: string, price: number, purchaseCost = 0) =>
    (await shop.addProduct({ name, price, purchaseCost, trackStock: false, sellable: false })).id;
  const choices = [
    {
      name: 'Size',
      min: 1,
      max: 1,
      productIds: [await option('Regular', 0), await option('Large', 6000)],
    },
    { name: 'Extras', min: 0, max: 1, productIds: [await option('Extra shot', 5000, 2000)] },
  ];
  await shop.addProduct({ name: 'Latte', price: 25_000, trackStock: false, choices });
  await shop.addProduct({ name: 'Catering', price: 0, trackStock: false, openPrice: true });
  const page = await atTill(openDevice(shop.owner));

  await addToCart(page, 'Latte');
  await page.getByRole('radio', { name: 'Large' }).click();
  await tap(page, /^Extra shot/);
  await field(page, 'Note').fill('Less sugar');
  await expectAccessible(page);
  await tap(page, 'Add · Rp36,000');
  await addToCart(page, 'Catering');
  await field(page, 'Price').fill('1,5jt');
  await page.keyboard.press('Enter');

  await openCart(page);
  await tap(page, /^Change Latte/);
  await field(page, 'Another price').fill('20rb');
  await tap(page, 'Save · Rp31,000');
  await expect(await pay(page)).toContainText('TotalRp1,531,000');
  await expect.poll(() => shop.report()).toMatchObject({ sales: 1_531_000, cogs: 2000 });
});
