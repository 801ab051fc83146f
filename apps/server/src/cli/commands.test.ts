import { randomUUID } from 'node:crypto';
import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { backUp, restore } from '../backup/backups';
import { sqliteFile } from '../db/open';
import { salePayloadOf } from '../testing/bookkeeper';
import { runCommand } from '../testing/command';
import { testServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { POSTGRES_URL } from '../testing/storage';

async function shopWithTea() {
  const server = await testServer();
  const owner = await openShop(server);
  const add = (name) => owner.apply('product.save', { id: randomUUID(), name, price: 5000 });
  const names = async () => (await owner.pull()).products.map(({ name }) => name).sort();
  await add('Teh');
  return { server, owner, add, names, file: join(server.storage.dataDir, 'monday.backup') };
}

test('a backup made while serving is restored, and what it replaces is kept', async () => {
  const { server, owner, add, names, file } = await shopWithTea();
  expect(await runCommand(server.storage, 'backup', file)).toMatchObject({ failed: false });
  expect(statSync(file).mode & 0o077).toBe(0);
  await expect(backUp(server.storage, file)).rejects.toThrow('exists already');
  await add('Kopi');
  const { cursor } = await owner.pullFrom();

  await server.stop();
  const { output } = await runCommand(server.storage, 'restore', file);
  await server.start();
  expect(await names()).toEqual(['Teh']);
  expect((await owner.pullPage(cursor)).reset).toBe(true);

  await server.stop();
  await restore(server.storage, /replaced is in (\S+)\./.exec(output)[1], 1);
  await server.start();
  expect(await names()).toEqual(['Kopi', 'Teh']);
});

test('a file that is no backup changes nothing', async () => {
  const { server, names, file } = await shopWithTea();
  writeFileSync(file, 'a shopping list');
  await expect(restore(server.storage, file, 1)).rejects.toThrow(/not a backup|valid archive/);
  expect(await names()).toEqual(['Teh']);
});

test.skipIf(POSTGRES_URL)(
  'SQLite is restored over a damaged file, but not under a server',
  async () => {
    const { server, names, file } = await shopWithTea();
    await backUp(server.storage, file);
    const refused = await runCommand(server.storage, 'restore', file);
    expect(refused).toEqual({ failed: true, output: expect.stringContaining('Stop it') });

    await server.stop();
    writeFileSync(sqliteFile(server.storage.dataDir), 'damaged'.repeat(1000));
    await restore(server.storage, file, 1);
    await server.start();
    expect(await names()).toEqual(['Teh']);
  },
);

test('a reset password signs the user in, and ends their other sign-ins', async () => {
  const { server, owner } = await shopWithTea();
  const { identity } = owner.session.user;
  const { output } = await runCommand(server.storage, 'reset-password', identity.toUpperCase());
  const body = { identity, password: /Password: (\S+)/.exec(output)[1] };
  expect((await server.send({ method: 'POST', url: '/auth/sign-in', body })).status).toBe(200);
  expect((await owner.request('GET', '/sync/pull')).status).toBe(401);
});

test('the check finds a wrong total, and a rebuild mends it', async () => {
  const { server, owner } = await shopWithTea();
  const [tea] = (await owner.pull()).products;
  await owner.apply('sale.create', salePayloadOf([[tea, 2]]));
  await server.database.db.updateTable('takings').set({ sales: 1 }).execute();

  expect(await runCommand(server.storage, 'check-books')).toEqual({
    failed: true,
    output: expect.stringContaining('With differences: 1'),
  });
  expect((await runCommand(server.storage, 'check-books', '--rebuild')).failed).toBe(false);
  const { bestSellers } = await owner.get('/reports?from=2026-01-15&to=2026-01-15');
  expect(bestSellers).toMatchObject([{ name: 'Teh', sales: 10_000 }]);
});
