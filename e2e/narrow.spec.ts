import type { Page } from '@playwright/test';
import { front, openTab, shown, tap } from './support/app';
import { expect, test } from './support/fixtures';
import { row } from './support/more';
import { addToCart, atTill, openCart, pressPay } from './support/till';

/** The words on the screen that are split over two lines, or cut off below the last. */
const brokenWords = (page: Page) =>
  page.locator('.bare-text:visible').evaluateAll((texts) =>
    texts.flatMap((text) => {
      const range = document.createRange();
      const { bottom } = text.getBoundingClientRect();
      return [...text.textContent.matchAll(/\p{L}+/gu)].flatMap(({ 0: word, index }) => {
        range.setStart(text.firstChild!, index);
        range.setEnd(text.firstChild!, index + word.length);
        const [first, ...rest] = range.getClientRects();
        return rest.length > 0 || first!.top >= bottom ? [word] : [];
      });
    }),
  );

test('at 320 wide, large amounts break no Indonesian word', async ({ shop, openDevice }) => {
  await shop.owner.push('money.count', { accountId: 'cash', counted: 125_000_000 });
  const sari = await shop.owner.push('contact.save', { name: 'Sari' });
  await shop.owner.push('money.move', { from: 'cash', to: `customer:${sari}`, amount: 14_500_000 });
  const viewport = { width: 320, height: 568 };
  const page = await openDevice(shop.owner, { locale: 'id-ID', viewport });

  await openTab(page, 'Lainnya');
  await row(page, 'Buku kas').click();
  await expect(shown(page, 'Pemasukan lain')).toBeVisible();
  await expect(row(page, 'Kasbon pelanggan')).toContainText('Rp14.500.000');
  await expect.poll(() => brokenWords(page)).toEqual([]);
});

test('at 320 wide, a full till has room for its title, and a cart line for a large name', async ({
  shop,
  openDevice,
}) => {
  const name = 'Teh melati dingin tanpa gula';
  await shop.addProduct({ name, price: 5_000, trackStock: false });
  await shop.owner.push('business.update', { useShifts: true });
  const page = await atTill(openDevice(shop.owner, { viewport: { width: 320, height: 568 } }));
  await addToCart(page, name);
  await page.context().setOffline(true);
  await pressPay(page);
  await page.getByRole('textbox', { name: 'Float' }).fill('1000');
  await tap(page, 'Open');
  await expect(front(page, 'total-due')).toBeVisible();
  await tap(page, 'Back');
  const line = (await openCart(page)).getByRole('button', { name: `Change ${name}` });
  const clearance = await line.evaluate((button) => {
    const text = button.querySelector<HTMLElement>('.bare-text')!;
    text.style.font = '28px/40px sans-serif';
    const [words, pencil, below] = [text, button.lastElementChild!, button.nextElementSibling!].map(
      (part) => part.getBoundingClientRect(),
    );
    return { beside: pencil!.left - words!.right, below: below!.top - words!.bottom };
  });
  expect(clearance.beside).toBeGreaterThan(12);
  expect(clearance.below).toBeGreaterThan(4);
  await tap(page, 'Hold');
  await tap(page, 'Hold cart');

  await expect(page.getByRole('button', { name: '1 held cart' })).toBeVisible();
  await expect(front(page, 'sync-badge')).toContainText('1');
  const title = page.getByRole('heading', { name: 'Cashier' });
  await expect.poll(() => title.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  await expect(title).toBeVisible();
});
