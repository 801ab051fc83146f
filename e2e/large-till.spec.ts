import { randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { shown, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { addToCart, atTill, openCart, pay, tile } from './support/till';

test.beforeEach(async ({ shop }) => {
  const items = Array.from({ length: 400 }, (_, index) => ({
    id: randomUUID(),
    kind: 'product.save',
    createdAt: new Date().toISOString(),
    payload: {
      id: randomUUID(),
      name: `Barang ${100 + index}`,
      sku: `B${100 + index}`,
      price: 5000,
    },
  }));
  await shop.owner.call('POST', '/sync/push', { items });
});

async function scrollDown(from: Locator, to: Locator) {
  await from.hover();
  await expect(async () => {
    await from.page().mouse.wheel(0, 50_000);
    await expect(to).toBeInViewport({ timeout: 500 });
  }).toPass();
}

test('a large catalogue is drawn a screen at a time, also behind Payment', async ({
  shop,
  openDevice,
}) => {
  const page = await atTill(openDevice(shop.owner));
  await scrollDown(tile(page, 'Barang 100'), tile(page, 'Barang 499'));
  await addToCart(page, 'Barang 499');
  await pay(page);
  expect(await page.getByTestId('tile').count()).toBeLessThan(40);
  await tap(page, 'New sale');
  await expect(tile(page, 'Barang 499')).toBeInViewport();
});

test('scrolling straight after a key shows only what matches', async ({ shop, openDevice }) => {
  const page = await atTill(openDevice(shop.owner));
  await expect(tile(page, 'Barang 107')).toBeAttached();
  // With timers stopped, typing never counts as paused.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole('textbox', { name: 'Name, SKU or barcode' }).fill('barang 3');
  await expect(tile(page, 'Barang 300')).toBeVisible();
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 200);

  await expect(tile(page, 'Barang 307')).toBeVisible();
  await expect(page.getByTestId('tile').filter({ hasNotText: 'Barang 3' })).toHaveCount(0);
});

for (const [place, width] of Object.entries({ 'its sheet': 360, 'its panel': 1280 })) {
  test(`sixty quick scans all reach the cart, in ${place}`, async ({ shop, openDevice }) => {
    const page = await atTill(openDevice(shop.owner, { viewport: { width, height: 740 } }));
    await page.getByRole('textbox', { name: 'Name, SKU or barcode' }).click();
    for (let number = 100; number < 160; number++) await page.keyboard.type(`B${number}\n`);
    if (place === 'its sheet') await openCart(page);
    const lines = page.getByTestId('cart-line');
    await expect(lines.first()).toContainText('Barang 159');
    expect(await lines.count()).toBeLessThan(12);

    await scrollDown(lines.first(), shown(page, 'Not enough stock'));
    await expect(lines).toHaveCount(60);
    await tap(page, 'One more Barang 100');
    await expect(lines.last()).toContainText('Rp10,000');
    await expect(await pay(page)).toContainText('TotalRp305,000');
  });
}
