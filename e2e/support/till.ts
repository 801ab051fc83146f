import { expect, type Page } from '@playwright/test';
import { openTab, tap } from './app';

// The steps of a sale, in English.

export async function atTill(opening: Promise<Page>) {
  const page = await opening;
  await openTab(page, 'Cashier');
  return page;
}

export const tile = (page: Page, name: string) =>
  page.getByTestId('tile').filter({ has: page.getByText(name, { exact: true }) });

export async function addToCart(page: Page, name: string, times = 1) {
  for (let count = 0; count < times; count++) await tile(page, name).click();
}

/** On a phone; on a wide screen the cart is always open. */
export async function openCart(page: Page) {
  await tap(page, /^Cart:/);
  return page.getByRole('dialog');
}

export async function typeQuantity(page: Page, name: string, qty: string) {
  await page.getByRole('button', { name: `Quantity of ${name}:` }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill(qty);
  await tap(page, 'Save');
}

/** From the till or the open cart to Payment. */
export const pressPay = (page: Page) =>
  page.getByRole('button', { name: 'Pay', exact: true }).last().click();

/** Pays for the cart, exactly in cash unless told otherwise, and answers the receipt. */
export async function pay(page: Page, { cash = '', method = '' } = {}) {
  await pressPay(page);
  if (method) await page.getByRole('radio', { name: method }).click();
  if (cash) await page.getByRole('textbox', { name: 'Cash received' }).fill(cash);
  await tap(page, 'Confirm');
  const receipt = page.getByTestId('receipt');
  await expect(receipt).toBeVisible();
  return receipt;
}

/** A whole sale, such as `{ Teh: 2 }`, from any tab and back to the till. */
export async function ringUp(page: Page, items: Record<string, number>, payment = {}) {
  await openTab(page, 'Cashier');
  for (const [name, times] of Object.entries(items)) await addToCart(page, name, times);
  await pay(page, payment);
  await tap(page, 'New sale');
}

/** From any tab. Answers the rows, newest first. */
export async function openTransactions(page: Page) {
  await openTab(page, 'Cashier');
  await tap(page, 'Transactions');
  return page.getByTestId('sale-row');
}

/** From a receipt or a sale's detail. */
export async function voidSale(page: Page, reason: string, { isPast = false } = {}) {
  await tap(page, 'Void');
  if (isPast) await tap(page, 'No, it never happened');
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await tap(page, 'Void the sale');
  await expect(page.getByRole('dialog')).toBeHidden();
}
