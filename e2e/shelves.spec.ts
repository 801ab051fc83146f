import { expectAccessible, front, openTab, reload, shown, tap } from './support/app';
import { field, fill, openProduct, pick, row, save } from './support/catalog';
import { expect, test } from './support/fixtures';
import { scan } from './support/quick-input';

test('an invoice is typed across a reload, owed, and corrected offline', async ({
  openDevice,
  shop,
}) => {
  const packs = [{ name: 'dus', unitSize: 40 }];
  const noodles = await shop.addProduct({
    name: 'Mi',
    price: 3500,
    purchaseCost: 2500,
    stock: 10,
    packs,
  });
  const page = await openDevice(shop.owner);
  const openPurchases = async () => {
    await openTab(page, 'More');
    await row(page, 'Purchases').click();
  };
  await shop.owner.push('contact.save', { name: 'Agen Jaya', kind: 'supplier' });
  await openPurchases();
  await tap(page, 'New purchase');
  await pick(page, 'Add a product', 'Mi');
  await expect(field(page, 'Quantity of Mi')).toBeFocused();
  await page.keyboard.type('2', { delay: 100 });
  await tap(page, 'Typed in pcs. Switch to dus');
  // The focus moves with the key itself, so that the next one cannot land in the quantity.
  const focused = await field(page, 'Quantity of Mi').evaluate((input) => {
    input.focus();
    input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    return input.ownerDocument.activeElement.ariaLabel;
  });
  expect(focused).toBe('Cost of Mi');
  await page.keyboard.type('120rb', { delay: 100 });
  await tap(page, 'Raise the price to Rp4,200');
  await field(page, 'Cost of Mi').press('Enter');
  await page.getByRole('dialog').getByRole('textbox').fill('Kecap');
  await tap(page, 'New product');
  await fill(page, { 'Selling price': '9000' });
  await tap(page, 'Add product');
  await fill(page, { 'Quantity of Kecap': '10', 'Cost of Kecap': '6000' });
  await expect(front(page, 'purchase-total')).toContainText('Rp300,000');

  await reload(page);
  await openPurchases();
  await tap(page, 'Go on with the draft');
  await expect(field(page, 'Quantity of Mi')).toHaveValue('2');
  await tap(page, /^Discount and freight/);
  await fill(page, { Freight: '15000' });
  await tap(page, /^Paid with/);
  await page.getByRole('radio', { name: 'Not paid yet' }).click();
  await page.getByRole('dialog').getByText('Agen Jaya').click();
  await expectAccessible(page);
  await save(page);
  await expect.poll(() => shop.product(noodles.id)).toMatchObject({ stockQty: 90, price: 4200 });
  const debts = async () => (await shop.owner.get('/debts')).items;
  expect(await debts()).toMatchObject([{ name: 'Agen Jaya', balance: 315_000 }]);
  await expect(shown(page, 'Pending sync')).toBeHidden();

  await page.context().setOffline(true);
  await row(page, 'Agen Jaya').click();
  await tap(page, 'Correct');
  await expect(field(page, 'Cost of Mi')).toHaveValue('120000');
  await fill(page, { 'Quantity of Mi': '1' });
  await expect(shown(page, '90 → 50 pcs')).toBeVisible();
  await save(page);
  await page.context().setOffline(false);
  await expect.poll(debts).toMatchObject([{ balance: 195_000 }]);
});

test('a count sheet is scanned and typed while the shop sells', async ({ openDevice, shop }) => {
  const stocked = { price: 5000, purchaseCost: 3000, stock: 10 };
  const coffee = await shop.addProduct({ name: 'Kopi', barcode: '8991002101234', ...stocked });
  const tea = await shop.addProduct({ name: 'Teh', ...stocked });
  const page = await openDevice(shop.owner);
  const openSheet = async () => {
    await openTab(page, 'Products');
    await tap(page, 'Stock');
    await tap(page, 'Count sheet');
  };
  await openSheet();
  await expect(field(page, 'Count of Kopi')).toBeVisible();
  await scan(page, '8991002101234', '8991002101234');
  await expect(field(page, 'Count of Kopi')).toHaveValue('2');
  await fill(page, { 'Count of Teh': '9' });
  await expectAccessible(page);
  await shop.sell([[tea, 4]]);

  await reload(page);
  await openSheet();
  await tap(page, 'Review 2 products');
  await expect(shown(page, 'Records 10, counted 9')).toBeVisible();
  await expect(front(page, 'count-missing')).toContainText('Rp27,000');
  await save(page, 'Save the count');
  await expect.poll(() => shop.product(tea.id)).toMatchObject({ stockQty: 5 });
  expect(await shop.product(coffee.id)).toMatchObject({ stockQty: 2 });
  expect(await shop.report()).toMatchObject({ stockBridge: { counts: -27_000 } });
});

test('a wrong recipe is put right from the start, and sizes are added to it', async ({
  openDevice,
  shop,
}) => {
  const beans = { name: 'Biji', price: 0, unit: 'kg', purchaseCost: 150_000, stock: 1 };
  const { id: ingredientId } = await shop.addProduct(beans);
  const recipe = [{ ingredientId, qty: 0.18 }];
  const cup = await shop.addProduct({ name: 'Kopi', price: 15_000, recipe });
  await shop.sell([[cup, 5]]);
  const page = await openDevice(shop.owner);
  await openProduct(page, 'Kopi');
  await tap(page, 'Edit product');
  await fill(page, { 'Quantity of Biji': '0.018' });
  await tap(page, /^Packs, choices and more/);
  await row(page, 'Choices and add-ons').click();
  await tap(page, 'Add a choice');
  await fill(page, { 'Choice name': 'Ukuran', 'Option 1': 'Kecil' });
  await expect(page.getByRole('radio', { name: 'Exactly one' })).not.toBeChecked();
  await page.getByRole('radio', { name: 'Exactly one' }).click();
  await field(page, 'Price of option 1').press('Enter');
  await fill(page, { 'Option 2': 'Besar', 'Price of option 2': '4000' });
  await field(page, 'Price of option 2').press('Enter');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expect(shown(page, 'The cost goes from Rp27,000 to Rp2,700.')).toBeVisible();
  await page.getByRole('radio', { name: 'Wrong from the start' }).click();
  await save(page, 'Save the change');

  await expect.poll(() => shop.product(ingredientId)).toMatchObject({ stockQty: 0.91 });
  expect(await shop.report()).toMatchObject({ cogs: 13_500 });
  const [{ min, max, productIds }] = (await shop.product(cup.id)).choices;
  expect([min, max, productIds.length]).toEqual([1, 1, 2]);
  expect(await shop.product(productIds[1])).toMatchObject({ price: 4000, sellable: false });
});
