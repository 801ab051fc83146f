import { millisecondsInDay } from 'date-fns/constants';
import { expectAccessible, front, openTab, shown, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { doubleTap } from './support/quick-input';
import { addToCart, openTransactions, pay, ringUp, tile, voidSale } from './support/till';

const TEH = { name: 'Teh', price: 10_000, purchaseCost: 6000, stock: 10 };

test('acceptance 7: an offline sale waits, then reaches a second device', async ({
  shop,
  openDevice,
}) => {
  await shop.addProduct(TEH);
  const till = await openDevice(await shop.hire('cashier'));
  const office = await openDevice(shop.owner);
  const seenInOffice = await openTransactions(office);
  await expect(shown(office, 'No sales yet')).toBeVisible();

  await till.context().setOffline(true);
  await ringUp(till, { Teh: 2 });
  await expect(tile(till, 'Teh')).toContainText('8 pcs');
  const seenAtTill = await openTransactions(till);
  await expect(seenAtTill).toHaveText([/Rp20,000.*Pending sync/]);
  await expectAccessible(till);
  expect(await shop.report()).toMatchObject({ count: 0 });

  await till.context().setOffline(false);
  await expect(seenAtTill).toHaveText([/Rp20,000.*Completed/]);
  await expect(seenInOffice).toHaveText([/Rp20,000.*Kasir.*Completed/]);
});

test('a sale is there after the app is closed at its receipt, offline', async ({
  shop,
  server,
  openDevice,
}) => {
  await shop.addProduct(TEH);
  const page = await openDevice(shop.owner);
  const device = page.context();
  // The web app itself comes from the server, so only its syncing is cut off.
  await device.route('**/sync/**', (route) => route.abort());
  await openTab(page, 'Cashier');
  await addToCart(page, 'Teh');
  await pay(page);
  await page.close();

  const reopened = await device.newPage();
  await reopened.goto(server.url);
  await openTab(reopened, 'Cashier');
  await expect(reopened.getByTestId('cart-total')).toHaveText('Rp0');
  const rows = await openTransactions(reopened);
  await expect(rows).toHaveText([/Pending sync/]);

  await device.unroute('**/sync/**');
  await expect(rows).toHaveText([/Completed/], { timeout: 60_000 });
  expect(await shop.report()).toMatchObject({ count: 1, collected: 10_000 });
});

test('acceptance 8: a void restores the stock and lowers the report', async ({
  shop,
  openDevice,
}) => {
  const teh = await shop.addProduct(TEH);
  await shop.sell([[teh, 1]]);
  await shop.sell([[teh, 3]]);
  expect(await shop.report()).toMatchObject({ sales: 40_000 });
  const page = await openDevice(await shop.hire('manager'));
  const rows = await openTransactions(page);
  await rows.filter({ hasText: 'T-2' }).click();
  await expect(page.getByTestId('sale-profit')).toContainText('Cost of goods sold-Rp18,000');
  await expectAccessible(page);

  await tap(page, 'Void');
  await tap(page, 'Void the sale');
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Keep it');
  await voidSale(page, 'Rung up twice');

  await expect(page.getByTestId('receipt')).toContainText(/VOIDED.*Rung up twice/);
  await expect(page.getByRole('button', { name: 'Void', exact: true })).toHaveCount(0);
  await expect.poll(() => shop.report()).toMatchObject({ sales: 10_000, cogs: 6000 });
  expect(await shop.product(teh.id)).toMatchObject({ stockQty: 9 });
  await tap(page, 'Back');
  await expect(page.getByTestId('takings')).toContainText('Rp10,000');
  await tap(page, 'Back');
  await expect(tile(page, 'Teh')).toContainText('9 pcs');
});

test('history pages back to an old sale, whose void says what it changes', async ({
  shop,
  openDevice,
}) => {
  const teh = await shop.addProduct(TEH);
  const daysAgo = (days: number) => new Date(Date.now() - days * millisecondsInDay).toISOString();
  for (let days = 130; days > 0; days--) await shop.sell([[teh, 1]], { at: daysAgo(days) });
  await shop.owner.push('stock.adjust', { productId: teh.id, countedQty: 7, reason: 'Stocktake' });
  const page = await openDevice(shop.owner);
  const rows = await openTransactions(page);

  const oldest = rows.filter({ has: page.getByText('T-1', { exact: true }) });
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded({ timeout: 1000 });
    expect(await oldest.count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 60_000 });

  await page.getByRole('textbox', { name: 'Sale number' }).fill('t 02');
  await expect(rows).toHaveCount(12);
  await expect(rows.first()).toHaveText(/T-2Rp10,000Teh/);
  await rows.first().click();
  await tap(page, 'Void');
  await tap(page, 'No, it never happened');
  await expect(page.getByRole('dialog')).toContainText(/The report for \w+ \d{4} will change/);
  await expect(page.getByRole('dialog')).toContainText('Counted since this sale: Teh.');
  await tap(page, 'Keep it');
  await voidSale(page, 'Never paid', { isPast: true });
  await expect(page.getByTestId('receipt')).toContainText('VOIDED');
  await tap(page, 'Back');
  await expect(rows.first()).toContainText('Voided');
  expect(await shop.product(teh.id)).toMatchObject({ stockQty: 7 });
});

test('money that goes back for an old sale is a refund of today, which can be cancelled', async ({
  shop,
  openDevice,
}) => {
  const teh = await shop.addProduct(TEH);
  const at = new Date(Date.now() - 20 * 86_400_000).toISOString();
  await shop.sell([[teh, 3]], { discount: 2000, at });
  const page = await openDevice(shop.owner);
  await (await openTransactions(page)).click();
  await page.context().setOffline(true);
  await tap(page, 'Void');
  await tap(page, 'Yes, make a refund');
  await doubleTap(page.getByRole('button', { name: 'One less Teh' }));
  await page.getByRole('textbox', { name: 'Reason' }).fill('Leaking');
  await expectAccessible(page);
  await doubleTap(page.getByRole('button', { name: 'Give back Rp9,333' }));
  const receipt = front(page, 'receipt');
  await expect(receipt).toContainText('SubtotalRp10,000Discount-Rp667RefundedRp9,333CashRp9,333');

  await page.context().setOffline(false);
  await expect
    .poll(() => shop.report())
    .toMatchObject({ sales: -9333, cogs: -6000, refunds: { count: 1 } });
  await tap(page, 'Cancel this refund');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Wrong sale');
  await tap(page, 'Cancel the refund');
  await expect(receipt).toContainText('VOIDED');
  await expect.poll(() => shop.report()).toMatchObject({ sales: 0, cogs: 0 });
});
