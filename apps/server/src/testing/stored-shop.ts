import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sqliteFile, type Storage } from '../db/open';
import { Client, type Target } from './client';
import shop from './releases/0.1.0-shop/shop.json';
import { testServer } from './server';
import { tempStorage } from './storage';

// One shop as release 0.1.0 wrote it: a backup of 10 January, the database of 15 January, and what
// the API answered from them. `integration/sync/fixtures` has its tablet. Never write these again.

const unpack = (name: string) =>
  gunzipSync(readFileSync(new URL(`releases/0.1.0-shop/${name}.gz`, import.meta.url)));
const engineOf = (storage: Storage) => (storage.databaseUrl ? 'postgres' : 'sqlite');

export const STORED_SHOP = shop;

/** `afterSync` is what 0.1.0 answered once the tablet's unsent items had arrived. */
export const STORED_ANSWERS: Record<'atBackup' | 'stored' | 'afterSync', any> = JSON.parse(
  String(unpack('answers.json')),
);

export function loadStoredDatabase(storage: Storage): void {
  const input = unpack(`${engineOf(storage)}-database`);
  if (!storage.databaseUrl) return writeFileSync(sqliteFile(storage.dataDir), input);
  execFileSync('pg_restore', ['--no-owner', `--dbname=${storage.databaseUrl}`], { input });
}

export function storedBackupFile(storage: Storage): string {
  const file = join(storage.dataDir, 'january.backup');
  writeFileSync(file, unpack(`${engineOf(storage)}-backup`));
  return file;
}

/** Today's server on the stored database, or on what `prepare` leaves. */
export async function storedServer(prepare: (storage: Storage) => unknown = loadStoredDatabase) {
  const storage = await tempStorage();
  await prepare(storage);
  return testServer({ storage, now: shop.now });
}

/** With the tokens that 0.1.0 gave them. */
export function storedClient(server: Target, name: keyof typeof shop.accounts): Client {
  const { identity, password, accessToken, refreshToken } = shop.accounts[name];
  return new Client(server, { accessToken, refreshToken, user: { identity } } as never, password);
}
