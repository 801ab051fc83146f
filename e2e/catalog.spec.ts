import type { Page } from '@playwright/test';
import { expectAccessible, front, openTab, reload, shown, tap } from './support/app';
import { expectStock, field, fill, openProduct, pick, row, save, stockIn } from './support/catalog';
import { expect, test } from './support/fixtures';
import { newIdentity, PASSWORD } from './support/shop';
import { ringUp } from './support/till';

test('acceptance 1: a new owner adds a product and stocks it, and it outlives a restart', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  const identity = newIdentity('owner');
  await tap(page, 'Create an account');
  await fill(page, {
    'Your name': 'Pemilik',
    'Email or phone number': identity,
    Password: PASSWORD,
  });
  await tap(page, 'Create account');
  await tap(page, 'I have saved it');
  await fill(page, { 'Business name': 'Toko Baru' });
  await tap(page, 'Create business');

  await tap(page, 'Add your first product');
  await fill(page, {
    'Product name': 'Product A',
    'Selling price': '10,000',
    'Purchase cost': '6,000',
  });
  await expect(shown(page, '40% margin on a cost of Rp6,000')).toBeVisible();
  await save(page);
  await openProduct(page, 'Product A');
  await expectStock(page, '0 pcs');
  await stockIn(page, '10', '6,000');
  await expectStock(page, '10 pcs', 'Rp6,000');
  await expectAccessible(page);
  await tap(page, 'History');
  await expect(row(page, 'Stock in').last()).toContainText('Left 10 pcs at Rp6,000');

  await server.restart();
  await reload(page);
  for (const device of [page, await openDevice({ identity })]) {
    await openProduct(device, 'Product A');
    await expectStock(device, '10 pcs', 'Rp6,000');
  }
});

test('acceptance 2: a dearer delivery moves the average cost', async ({ openDevice, shop }) => {
  const { id } = await shop.addProduct({
    name: 'Product A',
    price: 10_000,
    purchaseCost: 6000,
    stock: 10,
  });
  const page = await openDevice(shop.owner);
  await tap(page, 'Stock in');
  await tap(page, 'Save');
  await expect(shown(page, 'Fill this in.')).toHaveCount(3);
  await pick(page, 'Choose a product', 'Product A');
  await fill(page, { 'Quantity received': '10', 'Unit cost': '8,000' });
  await expect(front(page, 'new-average')).toContainText('Rp7,000');
  await expectAccessible(page);
  await save(page);

  await expect.poll(() => shop.product(id)).toMatchObject({ stockQty: 20, avgCost: 7000 });
  await openProduct(page, 'Product A');
  await expectStock(page, '20 pcs', 'Rp7,000');
});

test('acceptance 4: a bundle takes its components, and costs what they do', async ({
  openDevice,
  shop,
}) => {
  await shop.addProduct({ name: 'Product A', price: 10_000, purchaseCost: 6000, stock: 10 });
  await shop.addProduct({ name: 'Product C', price: 5000, purchaseCost: 2500, stock: 10 });
  const page = await openDevice(shop.owner);
  await openTab(page, 'Products');
  await tap(page, 'Bundles');
  await tap(page, 'Add bundle');
  await fill(page, { 'Bundle name': 'Bundle B', 'Selling price': '22,000' });
  await tap(page, 'Save');
  await expect(shown(page, 'Add at least one item.')).toBeVisible();
  await pick(page, 'Add an item', 'Product A');
  await pick(page, 'Add an item', 'Product C');
  await fill(page, { 'Quantity of Product A': '2' });
  await expect(front(page, 'component-cost')).toContainText('Rp14,500');
  await expect(shown(page, 'Profit Rp7,500 each')).toBeVisible();
  await expectAccessible(page);
  await save(page);
  await expect(row(page, 'Bundle B')).toContainText('2 × Product A, 1 × Product C');
  await expectAccessible(page);
  await tap(page, 'Back');

  await ringUp(page, { 'Bundle B': 1 });
  await expect.poll(() => shop.report()).toMatchObject({ sales: 22_000, cogs: 14_500 });
  await openTab(page, 'Products');
  await expect(row(page, 'Product A')).toContainText('8 pcs in stock');
  await expect(row(page, 'Product C')).toContainText('9 pcs in stock');
  await expectAccessible(page);
});

test('acceptance 5: a recipe is costed as it is typed, and a sale takes its ingredient', async ({
  openDevice,
  shop,
}) => {
  const ingredient = { name: 'Ingredient E', price: 0, unit: 'kg', purchaseCost: 5000, stock: 1 };
  const { id } = await shop.addProduct({ ...ingredient, sellable: false, isIngredient: true });
  const page = await openDevice(shop.owner);
  await openTab(page, 'Products');
  await tap(page, 'Add product');
  await fill(page, { 'Product name': 'Product D', 'Selling price': '4,000', 'Extra cost': '500' });
  await pick(page, 'Add an ingredient', 'Ingredient E');
  await tap(page, 'Typed in kg. Switch to g');
  await fill(page, { 'Quantity of Ingredient E': '200' });
  await expect(front(page, 'production-cost')).toContainText('Rp1,500');
  await expect(shown(page, '66.7% of the cost')).toBeVisible();
  await expect(shown(page, 'Made to order')).toBeVisible();
  await expectAccessible(page);
  await save(page);

  await ringUp(page, { 'Product D': 1 });
  await expect.poll(() => shop.product(id)).toMatchObject({ stockQty: 0.8 });
  expect(await shop.report()).toMatchObject({ cogs: 1500 });
  await openProduct(page, 'Ingredient E');
  await expectStock(page, '0.8 kg');

  await tap(page, 'Edit product');
  await tap(page, 'Add an ingredient');
  await expectAccessible(page);
  await page.getByRole('dialog').getByText('Product D', { exact: true }).click();
  await expect(
    shown(page, /include itself: Ingredient E → Product D → Ingredient E/),
  ).toBeVisible();
});

test('the product form reads Indonesian numbers, and keeps what it refuses', async ({
  openDevice,
  shop,
}) => {
  await shop.addProduct({ name: 'Gula Pasir', price: 17_000, barcode: '041234567891' });
  const page = await openDevice(shop.owner, { locale: 'id-ID' });
  await openTab(page, 'Produk');
  await tap(page, 'Tambah produk');
  await tap(page, 'kg');
  await tap(page, 'Tambah harga grosir');
  await tap(page, 'Tambah harga grosir');
  await field(page, 'Jumlah minimal').first().fill('salah');
  await tap(page, 'Hapus harga grosir 1');
  await fill(page, { 'Harga jual': 'dua belas', 'Harga beli': '9.000', 'Stok awal': '2,5' });
  await fill(page, { 'Jumlah minimal': '1', 'Harga satuan': '12.000' });
  await tap(page, 'Simpan');
  for (const message of ['Wajib diisi.', 'Masukkan angka.', 'Jumlah grosir harus lebih dari 1.']) {
    await expect(shown(page, message)).toBeVisible();
  }
  await expect(field(page, 'Harga jual')).toHaveValue('dua belas');

  await fill(page, { 'Nama produk': ' Beras ', 'Harga jual': 'Rp 12.000', 'Jumlah minimal': '5' });
  await tap(page, 'Simpan');
  await expect(shown(page, 'Harga grosir harus di bawah harga jual.')).toBeVisible();
  await fill(page, { 'Harga satuan': '11.500' });

  await tap(page, 'Pindai barcode');
  await page.getByRole('dialog').getByRole('textbox').fill('0041234567891');
  await page.keyboard.press('Enter');
  await expect(shown(page, /juga dipakai Gula Pasir/)).toBeVisible();
  await tap(page, 'Kategori baru');
  await fill(page, { 'Nama kategori': 'Sembako' });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('radio', { name: 'Sembako' })).toBeChecked();
  await save(page, 'Simpan');

  await expect(row(page, 'Beras')).toContainText('Rp12.000Stok 2,5 kg');
  await expect
    .poll(async () => (await shop.owner.get('/sync/pull')).changes.products)
    .toContainEqual(
      expect.objectContaining({
        name: 'Beras',
        price: 12_000,
        stockQty: 2.5,
        avgCost: 9000,
        barcode: '0041234567891',
        tiers: [{ minQty: 5, unitPrice: 11_500 }],
      }),
    );
  expect(await shop.report()).toMatchObject({ stockBridge: { purchases: 22_500, counts: 0 } });

  await page.getByRole('button', { name: 'Kategori', exact: true }).click();
  await row(page, 'Sembako').click();
  await fill(page, { 'Nama kategori': 'Bahan Pokok' });
  await expectAccessible(page);
  await save(page, 'Simpan');
  await expectAccessible(page);
  await tap(page, 'Kembali');
  await tap(page, 'Bahan Pokok');
  await expect(row(page, 'Gula Pasir')).toBeHidden();
  await expect(row(page, 'Beras')).toBeVisible();
});

test('an edit leaves another device’s alone, and a deleted product can be restored', async ({
  openDevice,
  shop,
}) => {
  const { id } = await shop.addProduct({ name: 'Teh', price: 5000, stock: 2, lowStockAt: 3 });
  await shop.addProduct({ name: 'Kopi', price: 8000, stock: 9 });
  const page = await openDevice(shop.owner);
  await row(page, '1 item low on stock').click();
  await expect(row(page, 'Teh').filter({ hasText: 'Low: 2 pcs' })).toBeVisible();
  await expect(row(page, 'Kopi')).toBeHidden();
  await tap(page, 'All');
  await row(page, 'Teh').filter({ hasText: 'Low: 2 pcs' }).click();

  await tap(page, 'Edit product');
  await shop.owner.push('product.save', { id, name: 'Teh Manis' });
  await fill(page, { 'Selling price': '6000' });
  await save(page);
  await expect.poll(() => shop.product(id)).toMatchObject({ name: 'Teh Manis', price: 6000 });

  await tap(page, 'Delete product');
  await tap(page, 'Delete');
  await expect.poll(() => shop.product(id)).toMatchObject({ archived: true, stockQty: 2 });
  await expect(row(page, 'Teh Manis')).toBeHidden();
  await tap(page, 'Archived');
  await row(page, 'Teh Manis').click();
  await tap(page, 'Restore');
  await expect.poll(() => shop.product(id)).toMatchObject({ archived: false, stockQty: 2 });
});

async function choosePhoto(page: Page, name: string, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose photo');
  await (await chooser).setFiles({ name, mimeType, buffer });
}

const photoWidth = (page: Page) =>
  row(page, 'Teh')
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

const photoColour = (page: Page) =>
  row(page, 'Teh')
    .locator('img')
    .evaluate((image: HTMLImageElement) => {
      const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
      canvas.drawImage(image, 0, 0);
      return [...canvas.getImageData(0, 0, 1, 1).data];
    });

test('a clear photo added offline is shrunk on white, reaches another device, and is kept there', async ({
  openDevice,
  shop,
}) => {
  const { id } = await shop.addProduct({ name: 'Teh', price: 5000, stock: 5 });
  const page = await openDevice(shop.owner, { viewport: { width: 1280, height: 800 } });
  await openProduct(page, 'Teh');
  await tap(page, 'Edit product');
  await page.context().setOffline(true);
  await choosePhoto(page, 'teh.png', 'image/png', Buffer.from('not a picture'));
  await expect(shown(page, /not a picture that can be opened/)).toBeVisible();
  const blank = await page.context().newPage();
  await choosePhoto(page, 'teh.png', 'image/png', await blank.screenshot({ omitBackground: true }));
  await expect(shown(page, /not a picture that can be opened/)).toBeHidden();
  await save(page);
  await tap(page, 'Back');
  await expect.poll(() => photoWidth(page)).toBe(800);
  expect(await photoColour(page)).toEqual([255, 255, 255, 255]);

  await page.context().setOffline(false);
  await expect.poll(() => shop.product(id)).toMatchObject({ photoKey: expect.any(String) });
  const second = await openDevice(await shop.hire('cashier'));
  await openTab(second, 'Products');
  await expect.poll(() => photoWidth(second)).toBe(800);
  // The page itself comes from the server, so only its data is cut off.
  await second.route(/\/(media|sync)\//, (route) => route.abort());
  await reload(second);
  await openTab(second, 'Products');
  await expect.poll(() => photoWidth(second)).toBe(800);

  await row(page, 'Teh').click();
  await tap(page, 'Edit product');
  await tap(page, 'Remove photo');
  await save(page);
  await expect.poll(() => shop.product(id)).toMatchObject({ photoKey: null });
});
