import { expectAccessible, openTab, shown, tap } from './support/app';
import { field } from './support/catalog';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/more';
import { addToCart, openCart, pay } from './support/till';

test("the browser's Back closes one thing at a time, and asks before typed text is lost", async ({
  server,
  shop,
  openDevice,
}) => {
  await shop.addProduct({ name: 'Teh', price: 10_000 });
  const page = await openDevice(shop.owner);
  const question = page.getByRole('dialog', { name: 'Discard your changes?' });

  await openTab(page, 'Cashier');
  await addToCart(page, 'Teh');
  const cart = await openCart(page);
  await page.goBack();
  await expect(cart).toBeHidden();

  await pay(page);
  await tap(page, 'Void');
  await field(page, 'Reason').fill('Rung up twice');
  await page.goBack();
  await tap(page, 'Keep editing');
  await expect(field(page, 'Reason')).toHaveValue('Rung up twice');
  await page.goBack();
  await tap(page, 'Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goBack();

  await openFromMore(page, 'Expenses');
  await tap(page, 'Add expense');
  await field(page, 'Amount').fill('5000');
  await page.goBack();
  await expect(question).toBeVisible();
  await tap(page, 'Discard');
  await expect(field(page, 'Amount')).toBeHidden();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
  await page.goBack();
  await expect(shown(page, "Today's sales")).toBeVisible();
  expect(page.url()).toBe(`${server.url}/`);

  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('Home has its cards again after its button, and a date is written in the language', async ({
  shop,
  openDevice,
}) => {
  const page = await openDevice(shop.owner, { locale: 'id-ID' });
  await openTab(page, 'Kasir');
  await tap(page, 'Beranda');
  await expect(shown(page, 'Penjualan hari ini')).toBeVisible();

  await openTab(page, 'Lainnya');
  await shown(page, 'Pengeluaran').click();
  await tap(page, 'Tambah pengeluaran');
  await page.getByLabel('Tanggal').fill('2025-08-05');
  await expect(shown(page, /^5 Ag[tu] 2025$/)).toBeVisible();
  await expectAccessible(page);
});
