import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { milliseconds } from 'date-fns';
import { expect, test, vi } from 'vitest';
import { openDatabase } from '../db/open';
import { bookkeeper, salePayloadOf } from '../testing/bookkeeper';
import { Client } from '../testing/client';
import { serverProcess, testStorage } from '../testing/process';
import { openShop, PASSWORD } from '../testing/shop';
import { POSTGRES_URL } from '../testing/storage';

test('SIGTERM lets a push finish, and the log holds no secret and no sale', async () => {
  const server = await serverProcess(await testStorage(), { LOG_LEVEL: 'debug' });
  const owner = await openShop(server.target);
  const product = await bookkeeper(owner).product({ name: 'Obat Rahasia' });
  await owner.get('/sales?number=Rahasia');
  await owner.request('GET', '/Rahasia');
  const { accessToken, refreshToken, recoveryCode, user } = owner.session;

  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const push = request(`${server.url}/sync/push`, { method: 'POST', headers, agent: false });
  await once(push, 'continue');
  const stopped = server.stop('SIGTERM');
  await vi.waitFor(() => expect(owner.get('/health')).rejects.toThrow(), 30_000);
  push.end(JSON.stringify({ items: [owner.item('sale.create', salePayloadOf([[product, 1]]))] }));
  const [reply] = await once(push, 'response');
  expect(await json(reply)).toMatchObject({ results: [{ status: 200 }] });
  expect(await stopped).toBe(0);

  expect(server.log()).toContain('/sync/push');
  for (const secret of [
    PASSWORD,
    accessToken,
    refreshToken,
    recoveryCode,
    user.identity,
    'Rahasia',
  ]) {
    expect(server.log()).not.toContain(secret);
  }
});

test.runIf(POSTGRES_URL)(
  'two processes share migrations, tokens, cursors, limits and the purge',
  async () => {
    const storage = await testStorage();
    const startBoth = () => Promise.all([serverProcess(storage), serverProcess(storage)]);
    const servers = await startBoth();
    const owner = await openShop(servers[0].target);
    const clients = [owner, new Client(servers[1].target, owner.session, PASSWORD)];
    const product = await bookkeeper(owner).product();

    const items = Array.from({ length: 40 }, () =>
      owner.item('sale.create', salePayloadOf([[product, 1]])),
    );
    const seen = [];
    let cursor;
    for (const [index, item] of items.entries()) {
      const [page] = await Promise.all([
        clients[index % 2].pullFrom(cursor),
        ...clients.map((client) => client.push([item])),
      ]);
      expect(page.reset).toBe(false);
      seen.push(...page.changes.sales);
      cursor = page.cursor;
    }
    seen.push(...(await owner.pullFrom(cursor)).changes.sales);
    expect(seen.map(({ id }) => id)).toEqual(items.map(({ payload }) => payload.id));
    expect((await bookkeeper(owner).stockOf(product)).stockQty).toBe(-40);

    const guess = { identity: owner.session.user.identity, password: 'wrong' };
    const guesses = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        clients[index % 2].request('POST', '/auth/sign-in', guess),
      ),
    );
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);

    await Promise.all(servers.map(({ stop }) => stop('SIGTERM')));
    const database = await openDatabase(storage);
    await database.db
      .updateTable('businesses')
      .set({ deletionRequestedAt: Date.now() - milliseconds({ days: 31 }) })
      .execute();
    const restarted = await startBoth();
    expect(await database.db.selectFrom('sales').select('id').execute()).toEqual([]);
    await database.close();
    await Promise.all(restarted.map(({ stop }) => stop('SIGTERM')));
    expect(
      restarted
        .map(({ log }) => log())
        .join()
        .match(/Purged|did not finish/g),
    ).toEqual(['Purged']);
  },
);
