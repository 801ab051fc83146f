import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { bookkeeper, pushAll, salePayloadOf, seededRandom } from '../testing/bookkeeper';
import { runCommand } from '../testing/command';
import { serverProcess, testStorage } from '../testing/process';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { administer, POSTGRES_URL } from '../testing/storage';
import { execute } from './database';

/** Each costs a start of the server, and interrupts four pushes at once. */
const KILLS = Number(process.env.KILLS ?? 5);
const hasStrace = spawnSync('strace', ['-V']).status === 0;
const UNAVAILABLE = { status: 503, body: { error: { code: 'storage_unavailable' } } };

async function till(server) {
  const owner = await openShop(server);
  const books = bookkeeper(owner);
  const product = await books.product();
  const sales = (count) =>
    Array.from({ length: count }, () => owner.item('sale.create', salePayloadOf([[product, 1]])));
  const soldIds = async () => (await books.list('/sales')).map(({ id }) => id).sort();
  return { owner, books, product, sales, soldIds };
}

const idsOf = (items) => items.map(({ payload }) => payload.id).sort();

test('killed under load, it loses and doubles no sale', { timeout: 60_000 * KILLS }, async () => {
  const storage = await testStorage();
  let server = await serverProcess(storage);
  const { owner, books, product, sales, soldIds } = await till(server.target);
  const random = seededRandom(1);
  const sent = [];
  const unanswered = [];

  // As an outbox does, it never sends an acknowledged sale again.
  async function sellUntilKilled(size) {
    for (;;) {
      const items = sales(size);
      sent.push(...items);
      const results = await owner.push(items).catch(() => undefined);
      if (!results) return unanswered.push(...items);
      expect(results.map(({ status }) => status)).toEqual(items.map(() => 200));
    }
  }

  for (let kills = 0; kills < KILLS; kills++) {
    const before = sent.length;
    const tills = Promise.all([1, 1, 5, 20].map(sellUntilKilled));
    await vi.waitUntil(() => sent.length > before + 60, { timeout: 30_000, interval: 5 });
    await setTimeout(random() * 40);
    await server.stop('SIGKILL');
    await tills;
    server = await serverProcess(storage);
    owner.server = server.target;
    await pushAll(owner, unanswered.splice(0));
  }

  expect(await soldIds()).toEqual(idsOf(sent));
  expect((await books.stockOf(product)).stockQty).toBe(-sent.length);
  expect(await runCommand(storage, 'check-books')).toMatchObject({ failed: false });
});

test('commits are set to wait for the disk, also after reopening', async () => {
  const server = await testServer();
  await server.restart();
  const [query, full] = POSTGRES_URL
    ? [sql`show synchronous_commit`, 'on']
    : [sql`pragma synchronous`, 2];
  const { rows } = await server.database.write((db) => query.execute(db));
  expect(Object.values(rows[0])).toEqual([full]);
});

test.runIf(hasStrace && !POSTGRES_URL)(
  'each sale is written and synced before its reply',
  async () => {
    const storage = await testStorage();
    const server = await serverProcess(storage);
    const { owner, sales } = await till(server.target);
    const trace = join(storage.dataDir, 'trace');
    const calls = 'trace=pwrite64,fsync,fdatasync,write,writev';
    const tracer = spawn('strace', ['-y', '-e', calls, '-o', trace, '-p', String(server.pid)]);
    expect(String(await once(tracer.stderr, 'data'))).toContain('attached');
    for (const sale of sales(5)) await pushAll(owner, [sale]);
    await owner.get('/sales/none').catch(() => undefined);
    tracer.kill();
    await once(tracer, 'close');

    const steps = (await readFile(trace, 'utf8')).split('\n').map((call) => {
      if (/^pwrite64.*-wal>/.test(call)) return 'write ';
      if (/^f(data)?sync.*-wal>\) += 0/.test(call)) return 'sync ';
      return call.includes('HTTP/1.1 200') ? 'reply ' : '';
    });
    expect(steps.join('').match(/write sync reply/g)).toHaveLength(5);
  },
);

test.skipIf(POSTGRES_URL)(
  'a full disk fails the push whole, and the same push works later',
  async () => {
    const server = await testServer({ log: undefined });
    const { owner, sales, soldIds } = await till(server);
    const items = sales(300);
    await execute(server.database.db, 'pragma max_page_count = 1');
    expect(await owner.request('POST', '/sync/push', { items })).toMatchObject(UNAVAILABLE);
    expect(await soldIds()).toEqual([]);
    await execute(server.database.db, 'pragma max_page_count = 1000000');
    await pushAll(owner, items);
    expect(await soldIds()).toEqual(idsOf(items));
  },
);

test.runIf(POSTGRES_URL)(
  'a connection lost during a push fails it, and the same push works later',
  async () => {
    const server = await testServer({ log: undefined });
    const { owner, sales, soldIds } = await till(server);
    const name = new URL(server.storage.databaseUrl).pathname.slice(1);
    const connections = `from pg_stat_activity where datname = '${name}'`;
    const items = sales(3);
    const push = () => owner.request('POST', '/sync/push', { items });

    let interrupted;
    const holding = server.database.write(async (db) => {
      await execute(db, 'lock table "acceptedItems" in exclusive mode');
      interrupted = push();
      await vi.waitUntil(
        async () =>
          (await administer(`select ${connections} and wait_event_type = 'Lock'`)).rowCount,
        30_000,
      );
      await administer(`alter database ${name} allow_connections false`);
      await administer(
        `select pg_terminate_backend(pid, 5000) ${connections} and wait_event_type = 'Lock'`,
      );
      await administer(`select pg_terminate_backend(pid, 5000) ${connections}`);
    });
    await expect(holding).rejects.toThrow();
    expect(await interrupted).toMatchObject(UNAVAILABLE);
    expect(await push()).toMatchObject(UNAVAILABLE);
    expect(await owner.request('GET', '/health')).toMatchObject(UNAVAILABLE);

    await administer(`alter database ${name} allow_connections true`);
    expect(await soldIds()).toEqual([]);
    await pushAll(owner, items);
    expect(await soldIds()).toEqual(idsOf(items));
  },
);
