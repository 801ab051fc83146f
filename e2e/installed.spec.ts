import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { expectAccessible, openTab, shown, signIn, tap } from './support/app';
import { startTestServer } from './support/server';
import { openShop } from './support/shop';
import { addToCart, pay, ringUp } from './support/till';

const TEH = { name: 'Teh', price: 10_000, purchaseCost: 4000, stock: 10 };

test('the web app opens with its server away, and takes a new release only when asked', async ({
  browser,
}, testInfo) => {
  const webDir = testInfo.outputPath('web');
  cpSync('apps/mobile/dist', webDir, { recursive: true });
  const server = await startTestServer({ WEB_DIR: webDir });
  const context = await browser.newContext({ serviceWorkers: 'allow' });
  try {
    const shop = await openShop(server.url);
    await shop.addProduct(TEH);
    const first = await context.newPage();
    await first.goto(server.url);
    await signIn(first, shop.owner);
    await first.waitForFunction(() => navigator.serviceWorker.controller);
    const devTools = await context.newCDPSession(first);
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    await devTools.send('Network.clearBrowserCache');
    await first.close();

    const page = await context.newPage();
    await server.restart(async () => {
      await page.goto(server.url);
      await ringUp(page, { Teh: 1 });
      await addToCart(page, 'Teh');

      const [index, worker] = [`${webDir}/index.html`, `${webDir}/service-worker.js`];
      writeFileSync(index, readFileSync(index, 'utf8').replace('<body', '<body class="newer"'));
      const newRevision = readFileSync(worker, 'utf8').replace(/revision:"/, '$&2');
      writeFileSync(worker, newRevision);
    });

    await tap(page, 'Home');
    await expect(page.getByRole('button', { name: 'Update now' })).toBeVisible({ timeout: 60_000 });
    await expect(page.locator('body.newer')).toHaveCount(0);
    await tap(page, 'Update now');
    await expect(page.locator('body.newer')).toHaveCount(1);
    await openTab(page, 'Cashier');
    await pay(page);
    await expect.poll(() => shop.report()).toMatchObject({ count: 2, collected: 20_000 });
  } finally {
    await context.close();
    await server.close();
  }
});

test("a new shop's first steps leave Home as they are done", async ({ shop, openDevice }) => {
  await shop.addProduct(TEH);
  const page = await openDevice(shop.owner);
  const steps = page.getByTestId('first-steps').getByRole('button', { name: /^(?!Hide)/ });
  await expect(steps).toHaveText([/Make a sale/, /See the profit/]);
  await expectAccessible(page);
  await ringUp(page, { Teh: 1 });
  await tap(page, 'Home');
  await expect(steps).toHaveText([/See the profit/]);
  await tap(page, /^See the profit/);
  await expect(shown(page, 'Rp6,000').first()).toBeVisible();
  await tap(page, 'Home');
  await expect(shown(page, "Today's sales")).toBeVisible();
  await expect(page.getByTestId('first-steps')).toBeHidden();
});
