import { expect, type Page } from '@playwright/test';
import { front } from './app';
import type { Shop } from './shop';

// The steps of reading reports, in English.

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();
const amountIn = (text: string) => Number(/^[-+]?Rp[\d,]+$/m.exec(text)![0].replace(/Rp|,/g, ''));

/** The figure on screen is this amount, and so is the sum of the rows under it. */
export async function expectRowsToAddUp(page: Page, amount: number, rowCount: number) {
  const records = front(page, 'figure-record');
  await expect(records).toHaveCount(rowCount);
  const parts = (await records.allInnerTexts()).map(amountIn);
  expect(parts.reduce((sum, part) => sum + part, 0)).toBe(amount);
  await expect(front(page, 'figure-sum')).toContainText('Matches the report');
  expect(amountIn(await front(page, 'figure-amount').innerText())).toBe(amount);
}

export async function sellTenAtCostSix(shop: Shop, name = 'Kopi') {
  const product = await shop.addProduct({ name, price: 10_000, purchaseCost: 6000, stock: 20 });
  await shop.sell([[product, 10]]);
  return product;
}
