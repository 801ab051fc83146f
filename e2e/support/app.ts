import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PASSWORD } from './shop';

/** Signs in through the screen, in either language, and waits for Home. */
export async function signIn(page: Page, { identity }: { identity: string }, password = PASSWORD) {
  await page.getByRole('textbox', { name: /email/i }).fill(identity);
  await page.getByLabel(/^(password|kata sandi)$/i).fill(password);
  await page.getByRole('button', { name: /^(sign in|masuk)$/i }).click();
  await expect(page.getByRole('tab').first()).toBeVisible();
}

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Text on the screen in front, since the screens behind it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const front = (page: Page, testId: string) =>
  page.getByTestId(testId).filter({ visible: true });

/** Once what the page has begun to store is stored, since a later transaction waits its turn. */
export async function reload(page: Page) {
  await page.evaluate(async () => {
    const opening = indexedDB.open('cashier');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const counting = opening.result.transaction('values').objectStore('values').count();
    await new Promise((resolve) => (counting.onsuccess = resolve));
  });
  await page.reload();
}

/** The only rules whose outcome the theme can change. */
const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Checks the screen in front with axe, in light and in dark. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Retried, since a colour that is still fading in has no contrast yet.
    await expect(async () => {
      const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
      const { violations } = await (
        colorScheme === 'dark' ? axe.withRules(COLOUR_RULES) : axe
      ).analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
        );
      expect(serious, colorScheme).toEqual([]);
    }).toPass({ timeout: 60_000 });
  }
}
