import type { Page } from '@playwright/test';
import { openTab } from './app';

/** A row or tile, by the words that it starts with. */
export const row = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

export async function openFromMore(page: Page, title: string) {
  await openTab(page, 'More');
  await row(page, title).click();
}
