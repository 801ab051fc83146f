import { copyFileSync, existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { tempStorage } from '../testing/storage';
import { execute } from './database';
import { openSqlite } from './sqlite';

const MB = 1_000_000;

async function growingDatabase() {
  const storage = await tempStorage('');
  onTestFinished(() => storage.remove());
  const file = join(storage.dataDir, 'growing.sqlite');
  const database = openSqlite(file);
  await execute(database.db, 'create table crates (content blob)');
  const add = (megabytes) =>
    database.write((db) => execute(db, `insert into crates values (zeroblob(${megabytes * MB}))`));
  return { file, database, add };
}

async function cratesIn(file) {
  const database = openSqlite(file);
  const { rows } = await sql`select count(*) as count from crates`.execute(database.db);
  await database.close();
  return rows[0].count;
}

test('a commit leaves the copying of the log to the thread', async () => {
  const { file, database, add } = await growingDatabase();
  await add(5);
  await expect.poll(() => statSync(file).size, { timeout: 60_000 }).toBeGreaterThan(5 * MB);
  await database.close();
  expect(existsSync(`${file}-wal`)).toBe(false);
  expect(await cratesIn(file)).toBe(1);
});

test('the log of long work starts again, and what a crash would leave is whole', async () => {
  const { file, database, add } = await growingDatabase();
  for (let count = 0; count < 14; count++) {
    await add(5);
    await database.pause();
  }
  expect(statSync(`${file}-wal`).size).toBeLessThan(40 * MB);

  // The database first: whatever the thread has yet to copy is then still in the log.
  for (const suffix of ['', '-wal']) copyFileSync(file + suffix, `${file}.left${suffix}`);
  await database.close();
  expect(await cratesIn(`${file}.left`)).toBe(14);
});

test('the log shrinks again after a large transaction', async () => {
  const { file, database, add } = await growingDatabase();
  await add(80);
  await database.pause();
  await add(1);
  expect(statSync(`${file}-wal`).size).toBeLessThan(70 * MB);
  await database.close();
});

test('a scrub waits for a copy that is under way', async () => {
  const { file, database, add } = await growingDatabase();
  await add(20);
  await database.scrub();
  expect(statSync(`${file}-wal`).size).toBe(0);
  await database.close();
});
