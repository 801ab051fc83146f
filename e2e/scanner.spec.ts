import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expectAccessible, openTab, tap } from './support/app';
import { writeBarcodeVideo } from './support/barcode-video';
import { chromiumOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { scan } from './support/quick-input';

const VIDEO = join(tmpdir(), `cashier-barcode-${process.pid}.y4m`);
const TEA = { name: 'Teh Botol', price: 5000, barcode: '041234567891' };

test.use({
  launchOptions: chromiumOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO}`,
  ]),
});
test.beforeAll(() => writeBarcodeVideo(VIDEO, `0${TEA.barcode}`));
test.afterAll(() => rmSync(VIDEO));

test('the camera adds a barcode once while it is held up, and stays open', async ({
  shop,
  openDevice,
}) => {
  await shop.addProduct(TEA);
  const page = await openDevice(shop.owner, { permissions: ['camera'] });
  // Or a busy machine's long pause between two frames would pass for the code being taken away.
  await page.clock.setFixedTime(Date.now());
  await openTab(page, 'Cashier');
  await tap(page, 'Scan barcode');
  const scanner = page.getByRole('dialog');
  await expect(scanner).toContainText('1 in the cart', { timeout: 60_000 });
  await expect(scanner).toContainText('Teh Botol');

  // The code stays in view for many more frames.
  await page.waitForTimeout(2500);
  await expect(scanner).toContainText('1 in the cart');
});

test('without the camera, a code is typed by hand or by a scanner', async ({
  shop,
  openDevice,
}) => {
  await shop.addProduct(TEA);
  const page = await openDevice(shop.owner, { permissions: [] });
  await openTab(page, 'Cashier');
  await tap(page, 'Scan barcode');
  const scanner = page.getByRole('dialog');
  await expect(scanner).toContainText('Type the code below');

  const enter = async (code: string) => {
    await page.getByRole('textbox', { name: 'Or type the code' }).fill(code);
    await tap(page, 'Enter');
  };
  await enter(` 0${TEA.barcode} `);
  await expect(scanner).toContainText('1 in the cart');
  await enter('999');
  await expect(scanner).toContainText('999');
  await expect(scanner.getByRole('button', { name: /^Add/ })).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Close');

  // The scan button has the focus again, and the scanner's Enter must not press it.
  await scan(page, TEA.barcode);
  await expect(page.getByRole('button', { name: /^Cart:/ })).toContainText('Rp10,000');
  await expect(scanner).toBeHidden();
});
