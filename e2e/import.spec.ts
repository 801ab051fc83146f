import { groceryList } from '../apps/server/src/testing/imports';
import { expectAccessible, shown, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { doubleTap } from './support/quick-input';
import { addToCart, pay } from './support/till';

test('a new shop chooses its columns, imports its list and sells from it', async ({
  shop,
  openDevice,
}) => {
  const page = await openDevice(shop.owner);
  await tap(page, 'Import a spreadsheet');
  const list = `${groceryList(300).replace('Harga Jual', 'Bandrol')}\r\nB-X;Cabai;;;;pasar;1`;
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({ name: 'barang.csv', mimeType: 'text/csv', buffer: Buffer.from(list) });

  await tap(page, /^Selling price/);
  await page.getByRole('radio', { name: 'Bandrol' }).click();
  await expect(page.getByTestId('import-outcome')).toHaveText(/New products300Skipped1/);
  await expect(shown(page, 'Row 304: Cabai')).toBeVisible();
  await expectAccessible(page);
  await doubleTap(page.getByRole('button', { name: 'Import 300 products' }));
  await expect(shown(page, /^100 products have no cost/)).toBeVisible();

  await tap(page, 'Fill in costs');
  await page.getByRole('textbox', { name: 'Cost of Barang 0', exact: true }).fill('900');
  await tap(page, 'Save 1 cost');
  await expect(shown(page, 'Barang 0')).toBeHidden();
  await tap(page, 'Back');

  await tap(page, 'Start selling');
  await addToCart(page, 'Barang 0');
  await addToCart(page, 'Barang 1');
  await pay(page);
  await expect.poll(() => shop.report()).toMatchObject({ sales: 1250 + 1375, profit: 350 + 275 });
});
