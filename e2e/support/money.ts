import { expect, type Page } from '@playwright/test';
import { front, tap } from './app';

// The steps of keeping the books, in English.

export const type = (page: Page, name: string, text: string) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export const choose = (page: Page, group: string, name: string) =>
  page
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name, exact: true })
    .click();

/** In the open sheet that finds a person. */
export async function addPerson(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('textbox', { name: 'Name or phone' }).fill(name);
  await tap(page, new RegExp(`^Add “${name}”`));
  // The sheet keeps the focus until the person is stored.
  await expect(page.getByRole('dialog')).toBeHidden();
}

export const leadFigure = (page: Page) => front(page, 'lead-figure');
export const entries = (page: Page) => front(page, 'entry');
