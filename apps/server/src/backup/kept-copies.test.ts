import { chmodSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import * as files from 'node:fs/promises';
import { join } from 'node:path';
import { milliseconds } from 'date-fns';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase, sqliteFile } from '../db/open';
import { bookkeeper } from '../testing/bookkeeper';
import { testServer } from '../testing/server';
import { addStaff, openShop, PASSWORD } from '../testing/shop';
import { stockedShop } from '../testing/stocked-shop';
import { POSTGRES_URL, tempStorage } from '../testing/storage';
import { loadStoredDatabase, STORED_SHOP, storedServer } from '../testing/stored-shop';
import { backUp, restore } from './backups';
import { withFile } from './sqlite';
import { runApart } from './sqlite-process';

vi.mock('node:fs/promises', { spy: true });
vi.mock('./sqlite-process', { spy: true });

const DAY = milliseconds({ days: 1 });

const pathsIn = ({ dataDir }) =>
  readdirSync(dataDir, { recursive: true }).map((name) => join(dataDir, name));
const backupsIn = (storage) => pathsIn(storage).filter((path) => /backups\/.*backup$/.test(path));
const namesOf = (paths) => paths.map((path) => path.split('/').at(-1)).sort();
const readByOthers = (storage) => pathsIn(storage).filter((path) => statSync(path).mode & 0o077);
const holding = (storage, text) =>
  pathsIn(storage).filter((path) => statSync(path).isFile() && readFileSync(path).includes(text));
const countIn = (file, table) =>
  withFile(file, (copy) => copy.prepare(`select count(*) from ${table}`).pluck().get());

async function backedUpAtStart(server) {
  await server.restart();
  const name = `daily-${new Date(server.now).toISOString().slice(0, 10)}.backup`;
  await vi.waitUntil(() => namesOf(backupsIn(server.storage)).includes(name), 30_000);
}

describe.skipIf(POSTGRES_URL)('on SQLite', () => {
  test('no other user can read the files, also those that 0.1.0 left open', async () => {
    const fresh = await testServer();
    await openShop(fresh);
    expect(readByOthers(fresh.storage)).toEqual([]);

    const upgraded = await storedServer((storage) => {
      loadStoredDatabase(storage);
      for (const name of ['cashier.sqlite-wal', 'before-restore-1']) {
        writeFileSync(join(storage.dataDir, name), '');
      }
      for (const path of pathsIn(storage)) chmodSync(path, 0o644);
    });
    expect(readByOthers(upgraded.storage)).toEqual([]);
  });

  test('an upgrade first backs up the database as it was, and a later start does not', async () => {
    const server = await storedServer();
    await server.restart();
    expect(namesOf(backupsIn(server.storage))).toEqual([expect.stringMatching(/^before-upgrade/)]);
    const [backup] = backupsIn(server.storage);
    expect([countIn(backup, 'kysely_migration'), countIn(backup, 'businesses')]).toEqual([2, 2]);
  });

  test('each day has a backup, the oldest go, and the newest can be restored', async () => {
    const server = await testServer({ dailyBackups: 2 });
    const books = bookkeeper(await openShop(server));
    const product = await books.product();
    for (let day = 0; day < 3; day++) {
      server.advance(DAY);
      await books.sell([[product, 1]]);
      await backedUpAtStart(server);
    }
    const kept = ['daily-2026-01-17.backup', 'daily-2026-01-18.backup'];
    await vi.waitFor(() => expect(namesOf(backupsIn(server.storage))).toEqual(kept), 30_000);
    expect(readByOthers(server.storage)).toEqual([]);

    await books.sell([[product, 1]]);
    await server.stop();
    await restore(server.storage, backupsIn(server.storage).sort().at(-1), server.now);
    await server.start();
    expect(await books.list('/sales')).toHaveLength(3);
  });

  test('a sale is taken while a backup is under way, and a stop leaves no half of one', async () => {
    const server = await testServer({ dailyBackups: 2 });
    const books = bookkeeper(await openShop(server));
    const product = await books.product();
    const stalled = vi.mocked(runApart).mockImplementationOnce((file, _, signal) => {
      const endless =
        'with recursive n as (select 1 union all select 1 from n) select count(*) from n';
      return runApart(file, [[`create temp table slow as ${endless}`]], signal);
    });
    stalled.mockClear();
    await server.restart();
    await vi.waitUntil(() => stalled.mock.calls.length > 0, 30_000);
    await books.sell([[product, 1]]);

    await server.stop();
    expect(readdirSync(join(server.storage.dataDir, 'backups'))).toEqual([]);
    await server.start();
  });

  test('on a disk that is nearly full, all but the newest backup give way', async () => {
    const storage = await tempStorage();
    onTestFinished(() => storage.remove());
    loadStoredDatabase(storage);
    mkdirSync(join(storage.dataDir, 'backups'));
    for (const day of [1, 2, 3]) {
      writeFileSync(join(storage.dataDir, `backups/daily-2026-01-0${day}.backup`), '');
    }
    vi.mocked(files.statfs).mockResolvedValue({ bavail: 1, bsize: 4096 });
    onTestFinished(() => void vi.mocked(files.statfs).mockReset());

    await expect(openDatabase(storage)).rejects.toThrow("twice the database's size free");
    expect(namesOf(backupsIn(storage))).toEqual(['daily-2026-01-03.backup']);
    expect(countIn(sqliteFile(storage.dataDir), 'kysely_migration')).toBe(2);
  });

  test('a deleted account leaves the backups, also where it had moved on from a shop', async () => {
    const server = await testServer({ dailyBackups: 2 });
    const [first, second] = [await openShop(server), await openShop(server)];
    const leaver = await addStaff(first, 'cashier', { displayName: 'Sari Pindah' });
    await first.apply('member.update', { id: leaver.member.id, active: false });
    const { identity } = leaver.session.user;
    const invitation = { identity, displayName: 'Sari', role: 'cashier' };
    await leaver.post('/business/join', await second.post('/business/invitations', invitation));
    await backedUpAtStart(server);
    await leaver.request('DELETE', '/account', { password: PASSWORD });
    server.advance(DAY);
    await backedUpAtStart(server);

    const backups = backupsIn(server.storage);
    expect(holding(server.storage, 'Sari Pindah').filter((path) => backups.includes(path))).toEqual(
      [],
    );
  });

  test("a purge reaches 0.1.0's backup, and removes a copy that is too damaged", async () => {
    const server = await storedServer();
    const { neighbour, owner } = STORED_SHOP.accounts;
    writeFileSync(join(server.storage.dataDir, 'before-restore-1'), 'Barber Sebelah'.repeat(99));
    server.advance(31 * DAY);
    await server.restart();

    for (const trace of ['Barber Sebelah', 'Haircut', neighbour.identity, neighbour.businessId]) {
      expect(holding(server.storage, trace), trace).toEqual([]);
    }
    expect(holding(server.storage, owner.identity)).toContain(backupsIn(server.storage)[0]);
  });
});

test('a purge reaches the daily backups, and the data that a restore replaced', async () => {
  const server = await testServer({ dailyBackups: 7 });
  const { owner } = await stockedShop(server, 'Kedai Rahasia');
  await openShop(server, { name: 'Toko Tetangga' });
  const elsewhere = await tempStorage('');
  onTestFinished(() => elsewhere.remove());
  const file = join(elsewhere.dataDir, 'monday.backup');
  await backUp(server.storage, file);
  await server.stop();
  const { replaced } = await restore(server.storage, file, server.now);
  await server.start();
  if (!POSTGRES_URL) await backedUpAtStart(server);
  await owner.post('/business/deletion');
  server.advance(31 * DAY);
  await server.restart();
  await server.stop();

  for (const trace of ['Kedai Rahasia', owner.session.user.identity, owner.business.id]) {
    expect(holding(server.storage, trace), trace).toEqual([]);
  }
  if (POSTGRES_URL) expect(pathsIn(server.storage)).toEqual([]);
  else {
    expect(namesOf(holding(server.storage, 'Toko Tetangga'))).toEqual(
      expect.arrayContaining(namesOf([replaced, 'daily-2026-01-15.backup'])),
    );
  }
  await server.start();
});
