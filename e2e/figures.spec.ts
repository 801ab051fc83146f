import type { Locator } from '@playwright/test';
import { expectAccessible, front, openTab, shown, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { choose, expectRowsToAddUp } from './support/reports';
import { openShop, today } from './support/shop';

const row = (within: Locator, name: string | RegExp) => within.getByRole('button', { name });

test('every figure opens records that add up to it', async ({ server, openDevice }) => {
  const shop = await openShop(server.url, { taxRatePct: 10 });
  const cashier = await shop.hire('cashier');
  const coffee = await shop.addProduct({
    name: 'Kopi',
    price: 10_000,
    purchaseCost: 6000,
    stock: 20,
  });
  const bread = await shop.addProduct({ name: 'Roti', price: 5000, purchaseCost: 7000 });
  await shop.sell(
    [
      [coffee, 2],
      [bread, 2],
    ],
    { discount: 3000, by: cashier },
  );
  await shop.sell([[coffee, 1]], { paymentMethod: 'card' });
  await shop.owner.push('sale.void', { id: await shop.sell([[coffee, 4]]), reason: 'Salah ketik' });
  await shop.owner.push('stock.adjust', { productId: coffee.id, countedQty: 16, reason: 'Tumpah' });
  await shop.owner.push('expense.save', { date: today(), category: 'Sewa', amount: 1500 });
  await shop.owner.push('expense.save', { date: today(), category: 'rent', amount: 500 });

  const page = await openDevice(shop.owner);
  await openTab(page, 'Reports');
  await choose(page, '7 days');
  await expect(front(page, 'timeline')).toBeVisible();
  await expectAccessible(page);

  const [profit, bridge] = [front(page, 'profit'), front(page, 'stock-bridge')];
  const figures: [Locator, number, number][] = [
    [profit.getByTestId('line-grossSales'), 40_000, 2],
    [profit.getByTestId('line-discounts'), 3000, 1],
    [profit.getByTestId('line-sales'), 37_000, 2],
    [profit.getByTestId('line-cogs'), 32_000, 2],
    [profit.getByTestId('line-netProfit'), 3000, 2],
    [profit.getByTestId('line-counts'), -6000, 1],
    [profit.getByTestId('line-tax'), 3700, 2],
    [profit.getByTestId('line-voided'), 44_000, 1],
    [bridge.getByTestId('line-sold'), -32_000, 3],
    [row(front(page, 'best-sellers'), /^Kopi/), 28_000, 2],
    [row(front(page, 'payments'), /^Card/), 11_000, 1],
    [row(front(page, 'spending'), /^Rent/), 2000, 2],
    [row(front(page, 'cashiers'), /^Cash taken/).first(), 29_700, 1],
    [row(front(page, 'timeline'), /^Gross profit/), 5000, 2],
  ];
  for (const [figure, amount, rowCount] of figures) {
    await figure.click();
    await expectRowsToAddUp(page, amount, rowCount);
    await tap(page, 'Back');
  }

  await bridge.getByTestId('line-closing').click();
  await expectRowsToAddUp(page, 96_000, 2);
  await expectAccessible(page);
  await front(page, 'figure-record').first().click();
  await expectRowsToAddUp(page, 96_000, 6);
  await front(page, 'figure-record').first().click();
  await expect(page.getByRole('dialog')).toContainText(/Tumpah.*-Rp6,000/);
  await tap(page, 'Close');
  await tap(page, 'Back');
  await tap(page, 'Back');

  await tap(page, 'Profit by item');
  await expectAccessible(page);
  await tap(page, /^Roti/);
  await expectRowsToAddUp(page, -5000, 1);
  await choose(page, 'Cost');
  await expectRowsToAddUp(page, 14_000, 1);
  await front(page, 'figure-record').click();
  await expect(shown(page, 'Rp29,700').first()).toBeVisible();
  for (let screens = 3; screens > 0; screens--) await tap(page, 'Back');

  await front(page, 'things-to-check').click();
  await expectAccessible(page);
  await tap(page, 'Record stock in: Roti');
  await expect(page.getByRole('heading', { name: 'Stock in', level: 1 })).toBeVisible();
});

test('a figure of many sales adds up by day, and a day across its pages', async ({
  shop,
  openDevice,
}) => {
  const tea = await shop.addProduct({ name: 'Teh', price: 1000, trackStock: false });
  await shop.sell([[tea, 7]], { at: new Date(Date.now() - 48 * 3_600_000).toISOString() });
  for (let sales = 0; sales < 120; sales++) await shop.sell([[tea, 1]]);
  const page = await openDevice(shop.owner);
  await openTab(page, 'Reports');
  await choose(page, '7 days');
  await front(page, 'headline-sales').click();
  await expectRowsToAddUp(page, 127_000, 2);

  await front(page, 'figure-record').first().click();
  await expect(front(page, 'figure-sum')).toHaveText('First 50 rowsRp50,000');
  await tap(page, 'Add up the rest');
  await expect(front(page, 'figure-sum')).toHaveText('Sum of 120 rowsMatches the reportRp120,000');
});
