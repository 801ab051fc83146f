import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expectAccessible, front, openTab, reload, shown, signIn, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { openFromMore } from './support/more';
import { PASSWORD, type Shop } from './support/shop';
import { addToCart, pressPay, ringUp } from './support/till';

const TEA = { name: 'Teh', price: 5000, stock: 10 };

const badge = (page: Page) => front(page, 'sync-badge');

async function numbersInBooks(shop: Shop): Promise<string[]> {
  const { items } = await shop.owner.get('/sales');
  return items.map(({ number }: { number: string }) => number.slice(-4)).sort();
}

test('two tabs on a plain-HTTP page share one outbox and one run of numbers', async ({
  shop,
  openDevice,
}) => {
  await shop.addProduct(TEA);
  const first = await openDevice(await shop.hire('cashier'));
  const context = first.context();
  // A page on the shop's network is no secure context, and has none of these.
  await context.addInitScript(() => {
    delete (Crypto.prototype as any).randomUUID;
    delete (Navigator.prototype as any).locks;
    delete (Navigator.prototype as any).storage;
  });
  const second = await context.newPage();
  await second.goto(first.url());
  await openTab(second, 'Cashier');

  await context.setOffline(true);
  for (const tab of [first, second, first]) await ringUp(tab, { Teh: 1 });
  await expect(badge(second)).toHaveAccessibleName('Sync: No connection. Waiting: 3');
  await first.close();
  await context.setOffline(false);

  await expect.poll(() => numbersInBooks(shop)).toEqual(['0001', '0002', '0003']);
  await expect(badge(second)).toBeHidden();
});

test('a refused sale is explained and flagged, and only a manager can rescue it', async ({
  shop,
  openDevice,
}) => {
  await shop.addProduct(TEA);
  const page = await openDevice(await shop.hire('cashier'));
  // The first sale reaches the server with a product that the shop does not have.
  await page.route('**/sync/push', (route) => {
    const { items } = route.request().postDataJSON();
    for (const { payload } of items) {
      if (payload.number.endsWith('0001')) payload.lines[0].productId = randomUUID();
    }
    return route.continue({ postData: { items } });
  });
  await ringUp(page, { Teh: 2 });
  await ringUp(page, { Teh: 1 });
  await expect.poll(() => numbersInBooks(shop)).toEqual(['0002']);

  await badge(page).click();
  const card = page.getByTestId('unsent-item');
  await expect(card).toContainText(/Sale: \w+-0001.*Kasir.*10,000.*This product does not exist/);
  await expect(async () => {
    await tap(page, 'Try again');
    await expect(card).toContainText('Needs review', { timeout: 300 });
  }).toPass({ intervals: [0] });
  await expect(card).toContainText('ask a manager');
  await expect(card.getByRole('button', { name: 'Discard' })).toBeHidden();

  await tap(page, 'Back');
  await openFromMore(page, 'Settings');
  await tap(page, /^Sign out/);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, await shop.hire('manager'));
  await badge(page).click();
  await expectAccessible(page);
  await tap(page, 'Discard');
  await expect(page.getByRole('dialog')).toContainText('will never reach the books');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await tap(page, 'Rescue');
  await tap(page, 'Put in the books');
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await numbersInBooks(shop)).toEqual(['0001', '0002']);
});

test('a sale outlasts an ended sign-in and a reload', async ({ shop, openDevice }) => {
  await shop.addProduct(TEA);
  const cashier = await shop.hire('cashier');
  const page = await openDevice(cashier);
  await page.context().setOffline(true);
  await ringUp(page, { Teh: 1 });
  // Recovering a password ends the account's other sign-ins.
  const { identity, recoveryCode } = cashier;
  await cashier.call('POST', '/auth/recover', { identity, recoveryCode, password: PASSWORD });
  await page.context().setOffline(false);

  await expect(shown(page, /^Your sign-in has run out/)).toBeVisible();
  await reload(page);
  expect(await numbersInBooks(shop)).toEqual([]);
  await signIn(page, cashier);
  await expect.poll(() => numbersInBooks(shop)).toEqual(['0001']);
  expect((await shop.owner.get('/sales')).items).toMatchObject([{ memberId: cashier.memberId }]);
});

test('a full disk refuses the sale and keeps the cart', async ({ shop, openDevice }) => {
  await shop.addProduct(TEA);
  const page = await openDevice(shop.owner);
  await openTab(page, 'Cashier');
  await addToCart(page, 'Teh');
  await pressPay(page);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    const { commit } = IDBTransaction.prototype;
    function makeRoom(): void {
      IDBObjectStore.prototype.put = put;
      IDBTransaction.prototype.commit = commit;
    }
    Object.assign(window, { makeRoom });
    // A browser takes the request and then aborts, which a page cannot do after a commit.
    IDBTransaction.prototype.commit = () => undefined;
    IDBObjectStore.prototype.put = function (...values) {
      const request = put.apply(this, values);
      request.addEventListener('success', () => this.transaction.abort());
      return request;
    };
  });
  await tap(page, 'Confirm');
  await expect(page.getByRole('alert')).toContainText('Free some space');

  await page.evaluate('makeRoom()');
  await tap(page, 'Confirm');
  await expect.poll(() => numbersInBooks(shop)).toEqual(['0001']);
});

test('a computer with no network still reaches its own server', async ({ shop, openDevice }) => {
  await shop.addProduct(TEA);
  const page = await openDevice(shop.owner);
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await reload(page);
  await ringUp(page, { Teh: 1 });

  await expect.poll(() => numbersInBooks(shop)).toEqual(['0001']);
});
