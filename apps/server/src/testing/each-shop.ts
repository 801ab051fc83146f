import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { checkBooks } from '../books/check';
import { bookkeeper, type Bookkeeper } from './bookkeeper';
import { startServer, type TestServer } from './server';
import { openShop } from './shop';

export let server: TestServer;
/** The running test's own. */
export let shop: Bookkeeper;

/** Gives each test of a file a new shop at this time, whose books must be sound when it ends. */
export function openShopForEachTest(now = '2026-01-15T10:00:00+07:00'): void {
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.close());
  beforeEach(async () => {
    server.setTime(now);
    shop = bookkeeper(await openShop(server));
  });
  afterEach(async () => {
    const { assets, liabilities, equity } = await shop.balance();
    const faults = await checkBooks(server.database, shop.client.business.id);
    expect([assets, faults]).toEqual([liabilities + equity, []]);
  });
}
