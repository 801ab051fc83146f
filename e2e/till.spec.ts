import { expectAccessible, front, openTab, reload, shown, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { doubleTap } from './support/quick-input';
import { openShop } from './support/shop';
import { addToCart, atTill, openCart, pay, pressPay, tile, typeQuantity } from './support/till';

const TEH = { name: 'Teh', price: 10_000, purchaseCost: 6000, stock: 20 };

test('acceptance 3: the wholesale price applies from its quantity', async ({
  shop,
  openDevice,
}) => {
  await shop.addProduct({ ...TEH, tiers: [{ minQty: 5, unitPrice: 9000 }] });
  const page = await atTill(openDevice(shop.owner));
  await addToCart(page, 'Teh', 4);
  await expectAccessible(page);

  const line = (await openCart(page)).getByTestId('cart-line');
  await expect(line).toContainText('Rp40,000');
  await expect(line).toContainText('Rp9,000 each from 5 pcs');
  await expect(line).not.toContainText('Wholesale');

  await tap(page, 'One more Teh');
  await expect(line).toContainText('Rp45,000');
  await expect(line).toContainText('Wholesale');
  await expectAccessible(page);

  await tap(page, 'One less Teh');
  await expect(line).toContainText('Rp40,000');
  await expect(line).not.toContainText('Wholesale');
});

test('acceptance 6: tax and change', async ({ server, openDevice }) => {
  const shop = await openShop(server.url, { taxRatePct: 10 });
  await shop.addProduct(TEH);
  const page = await atTill(openDevice(await shop.hire('cashier')));
  await addToCart(page, 'Teh', 2);
  await pressPay(page);
  await expect(page.getByTestId('total-due')).toContainText('Rp22,000');

  for (const key of ['2', '0', '000']) await tap(page, key);
  await expect(page.getByTestId('change-due')).toHaveText('Short byRp2,000');
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeDisabled();

  await tap(page, '50,000');
  await expect(page.getByTestId('change-due')).toHaveText('ChangeRp28,000');
  await expect(page.getByTestId('receipt')).toBeHidden();
  await expectAccessible(page);
  await tap(page, 'Confirm');

  await expect(page.getByTestId('receipt')).toContainText(
    'SubtotalRp20,000Tax 10%Rp2,000TotalRp22,000CashRp50,000ChangeRp28,000',
  );
  await expect(shown(page, 'Completed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Void' })).toHaveCount(0);
  await expectAccessible(page);
  expect(await shop.report()).toMatchObject({ sales: 20_000, tax: 2000, collected: 22_000 });
});

test('an exact sale is three taps, and a double tap presses nothing that appears under it', async ({
  shop,
  openDevice,
}) => {
  await shop.addProduct(TEH);
  const page = await atTill(openDevice(shop.owner));
  await tile(page, 'Teh').click();
  await tap(page, 'Pay');
  await tap(page, 'Confirm');
  await expect(shown(page, 'Completed')).toBeVisible();
  await tap(page, 'New sale');

  // Each of these lies where a button of the next screen appears.
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
  await doubleTap(tile(page, 'Teh'));
  await doubleTap(button(/^Cart:/));
  await doubleTap(button('Pay'));
  await button('Confirm').hover();
  await expect(page.getByTestId('receipt')).toBeHidden();
  await doubleTap(button('Confirm'));
  await expect(shown(page, 'Completed')).toBeVisible();
  await doubleTap(button('New sale'));
  await tap(page, 'Transactions');
  await doubleTap(button('Back'));
  await expect(page.getByRole('heading', { name: 'Cashier' })).toBeVisible();

  await expect(page.getByTestId('cart-total')).toHaveText('Rp0');
  await expect(tile(page, 'Teh')).toContainText('17 pcs');
  expect(await shop.report()).toMatchObject({ count: 2, collected: 30_000 });
});

test('a weighed, discounted cart and a held one survive a reload', async ({ shop, openDevice }) => {
  await shop.addProduct(TEH);
  await shop.addProduct({ name: 'Gula', unit: 'kg', price: 10_500, purchaseCost: 9000, stock: 5 });
  const page = await atTill(openDevice(shop.owner));
  await addToCart(page, 'Teh', 2);
  await openCart(page);
  await tap(page, 'Discount');
  await page.getByRole('radio', { name: 'Percentage' }).click();
  await page.getByRole('textbox', { name: 'Percentage off' }).fill('10');
  await expectAccessible(page);
  await tap(page, 'Apply');
  await tap(page, 'Hold');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Table 2');
  await tap(page, 'Hold cart');

  await addToCart(page, 'Gula');
  await openCart(page);
  await typeQuantity(page, 'Gula', '0.175');
  await expect(page.getByTestId('cart-line')).toContainText('Rp1,838');
  await tap(page, 'Close');

  await reload(page);
  await openTab(page, 'Cashier');
  await expect(page.getByTestId('cart-total')).toHaveText('Rp1,838');
  await expect(await pay(page, { method: 'Card' })).toContainText('0.175 kg × Rp10,500Rp1,838');
  await tap(page, 'New sale');

  await tap(page, '1 held cart');
  await expectAccessible(page);
  await tap(page, /^Table 2/);
  await expect(await pay(page)).toContainText('Discount-Rp2,000TotalRp18,000');
  await expect.poll(() => shop.report()).toMatchObject({ sales: 1838 + 18_000, discounts: 2000 });
});

test('on a wide screen the cart stands beside the grid, and a scanner types', async ({
  shop,
  openDevice,
}) => {
  await shop.addProduct({ ...TEH, barcode: '041234567891' });
  await shop.addProduct({ name: 'Crème Brûlée', price: 30_000, sku: 'CB-1', trackStock: false });
  const page = await atTill(openDevice(shop.owner, { viewport: { width: 1280, height: 800 } }));
  await expect(tile(page, 'Teh')).toBeVisible();

  const search = page.getByRole('textbox', { name: 'Name, SKU or barcode' });
  await search.fill('CREME bru');
  await expect(front(page, 'tile')).toHaveText([/Crème Brûlée/]);
  await page.keyboard.press('Enter');
  await expect(search).not.toBeFocused();
  for (const code of ['cb-1', '0041234567891']) {
    await search.fill(code);
    await page.keyboard.press('Enter');
    await expect(search).toBeEmpty();
  }
  await expect(search).toBeFocused();

  await expect(page.getByTestId('cart-line')).toHaveText([/Teh/, /Crème Brûlée/]);
  await expect(page.getByTestId('cart-summary-total')).toContainText('Rp40,000');
  await expectAccessible(page);
});

test('a narrow receipt keeps amounts whole and text as typed', async ({ shop, openDevice }) => {
  const name = 'Kopi Arabika Gayo Premium Sangrai Sedang 1 kg';
  await shop.addProduct({ name, price: 125_000, trackStock: false });
  await shop.addProduct({ name: '<b>Teh</b> & Co', price: 5000, trackStock: false });
  const page = await atTill(openDevice(shop.owner));
  await addToCart(page, '<b>Teh</b> & Co');
  await addToCart(page, name);
  await openCart(page);
  await typeQuantity(page, name, '12');
  await pay(page);

  await tap(page, 'Print');
  const paper = page.frameLocator('#print-frame');
  const rowsOf = (text: string) =>
    paper.getByText(text, { exact: true }).evaluate((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const rows = [...range.getClientRects()];
      return { count: rows.length, fits: rows.every(({ right }) => right <= innerWidth) };
    });
  expect(await rowsOf(name)).toEqual({ count: 2, fits: true });
  expect(await rowsOf('Rp1,500,000')).toEqual({ count: 1, fits: true });
  await expect(paper.locator('.name').first()).toHaveText('<b>Teh</b> & Co');
  await expect(paper.locator('.mark')).toHaveCount(0);

  await tap(page, 'Reprint');
  await expect(paper.locator('.mark')).toHaveText('REPRINT');
});
