import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sqliteFile, type Storage } from '../db/open';
import { dumpPostgres, restorePostgres } from './postgres';
import { checkSqliteBackup, copySqlite, setSqliteAside } from './sqlite';

/** The file appears only once it is whole and on disk, and only its owner can read it. */
async function writeWhole(file: string, fill: (draft: string) => unknown): Promise<void> {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const draft = `${file}.partial`;
  const descriptor = openSync(draft, 'w', 0o600);
  try {
    await fill(draft);
    fsyncSync(descriptor);
  } catch (error) {
    rmSync(draft);
    throw error;
  } finally {
    closeSync(descriptor);
  }
  renameSync(draft, file);
}

/** One snapshot of everything, photos included. The server may keep running. */
export async function backUp({ dataDir, databaseUrl }: Storage, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  await writeWhole(file, (draft) =>
    databaseUrl ? dumpPostgres(databaseUrl, draft) : copySqlite(sqliteFile(dataDir), draft),
  );
}

/** Answers where the data that it replaced is kept, if there was any. */
export async function restore(
  storage: Storage,
  file: string,
  now: number,
): Promise<string | undefined> {
  if (!existsSync(file)) throw new Error(`${file} does not exist.`);
  const kept = join(storage.dataDir, `before-restore-${now}`);
  if (storage.databaseUrl) {
    await backUp(storage, kept);
    await restorePostgres(storage.databaseUrl, file);
    return kept;
  }
  checkSqliteBackup(file);
  const database = sqliteFile(storage.dataDir);
  await writeWhole(database, (draft) => {
    copySqlite(file, draft);
    setSqliteAside(database, kept);
  });
  return existsSync(kept) ? kept : undefined;
}
