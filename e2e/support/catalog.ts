import { expect, type Page } from '@playwright/test';
import { front, openTab, tap } from './app';

// The steps of the catalogue and stock screens, in English.

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Fills fields by their labels. */
export async function fill(page: Page, typed: Record<string, string>) {
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
}

/** Saves the form in front, and waits for it to close. */
export async function save(page: Page, label = 'Save') {
  await tap(page, label);
  await expect(page.getByRole('button', { name: label, exact: true })).toBeHidden();
}

/** A row of a list, which is named by all of its text. */
export const row = (page: Page, title: string) =>
  page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

/** From any tab. */
export async function openProduct(page: Page, name: string) {
  await openTab(page, 'Products');
  await row(page, name).click();
}

/** Presses a button that offers products, and chooses one. */
export async function pick(page: Page, button: string, name: string) {
  await tap(page, button);
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

/** From a product or its history. */
export async function stockIn(page: Page, qty: string, unitCost: string) {
  await tap(page, 'Stock in');
  await fill(page, { 'Quantity received': qty, 'Unit cost': unitCost });
  await save(page);
}

export async function expectStock(page: Page, qty: string, average?: string) {
  await expect(front(page, 'stock-on-hand')).toHaveText(qty);
  if (average) await expect(front(page, 'average-cost')).toHaveText(`Average cost${average}`);
}
