import { expectAccessible, tap } from './support/app';
import { field } from './support/catalog';
import { expect, test } from './support/fixtures';
import { addPerson } from './support/money';
import { scan } from './support/quick-input';
import { today } from './support/shop';
import { addToCart, atTill, openCart, openTransactions, pay, pressPay } from './support/till';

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

  await scan(page, '1001', '1001', '14006381333938');
  await expect(page.getByTestId('cart-total')).toHaveText('Rp127,000');
  await expect(page.getByTestId('cart-total')).toBeVisible();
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

test('kasbon for a new customer offline, a deposit, a split, and a correction', async ({
  shop,
  openDevice,
}) => {
  await shop.addProduct({ name: 'Beras', price: 100_030, trackStock: false });
  await shop.owner.push('business.update', { cashStep: 100 });
  const sari = await shop.owner.push('contact.save', { name: 'Sari' });
  await shop.owner.push('money.move', { from: `customer:${sari}`, to: 'cash', amount: 40_000 });
  await shop.owner.push('account.save', { name: 'Antar', method: 'ewallet', feePct: 20 });
  const page = await atTill(openDevice(shop.owner, { viewport: { width: 320, height: 568 } }));
  const choose = (name: string) => page.getByRole('radio', { name, exact: true }).last().click();
  async function confirmed() {
    await tap(page, 'Confirm');
    return page.getByTestId('receipt');
  }
  async function nextSale() {
    await tap(page, 'New sale');
    await addToCart(page, 'Beras');
    await pressPay(page);
  }

  await page.context().setOffline(true);
  await addToCart(page, 'Beras');
  await pressPay(page);
  for (const name of ['1', '000', 'Confirm']) {
    await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
  }
  await choose('On credit');
  await addPerson(page, 'Budi');
  await field(page, 'Paid now').fill('30rb');
  await tap(page, '7 days');
  await expectAccessible(page);
  await expect(await confirmed()).toContainText(
    'CashRp30,000On creditRp70,030Now owed in allRp70,030',
  );

  await nextSale();
  await choose('On credit');
  await tap(page, /^Sari/);
  await expect(page.getByTestId('total-due')).toHaveText('Left to payRp60,000');
  await expect(await confirmed()).toContainText('Rounding-Rp30TotalRp100,000');

  await nextSale();
  await tap(page, 'Split the payment');
  await choose('Antar');
  await field(page, 'This part').fill('60.030');
  await tap(page, 'Add this part');
  await tap(page, '50,000');
  await expect(await confirmed()).toContainText('AntarRp60,030CashRp50,000ChangeRp10,000');
  await page.context().setOffline(false);
  const balance = () => shop.owner.get(`/reports/balance?on=${today()}`);
  await expect.poll(balance).toMatchObject({ receivables: 70_030, deposits: 0, money: 218_024 });

  await tap(page, 'New sale');
  await (await openTransactions(page)).first().click();
  await tap(page, 'Correct payment');
  await choose('Card');
  await tap(page, 'Save');
  await expect(page.getByTestId('receipt')).toContainText('AntarRp60,030CardRp40,000');
  const bank = expect.objectContaining({ id: 'bank', balance: 40_000 });
  await expect
    .poll(balance)
    .toMatchObject({ money: 218_024, accounts: expect.arrayContaining([bank]) });
});
