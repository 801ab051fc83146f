import type { Page } from '@playwright/test';
import { openTab, shown } from './support/app';
import { expect, test } from './support/fixtures';
import { row } from './support/more';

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
