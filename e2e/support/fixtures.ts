import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { signIn } from './app';
import { startTestServer, type TestServer } from './server';
import { openShop, type Shop } from './shop';

interface TestFixtures {
  /** A new business with its owner, made through the API. */
  shop: Shop;
  /** Opens the app in a browser of its own, signed in if an account is given. */
  openDevice(account?: { identity: string }, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  shop: async ({ server }, provide) => provide(await openShop(server.url)),

  // Every test also shows that the app throws nothing and asks no other host for anything.
  openDevice: async ({ browser, server }, provide) => {
    const pages: Page[] = [];
    const faults: string[] = [];
    await provide(async (account, options) => {
      const context = await browser.newContext(options);
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (/^http/.test(protocol) && origin !== server.url) faults.push(request.url());
      });
      const page = await context.newPage();
      pages.push(page);
      await page.goto(server.url);
      if (account) await signIn(page, account);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(faults).toEqual([]);
  },
});

export { expect };
