import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from '../db/database';
import { hasDatabase, sqliteFile, withDatabase, type Storage } from '../db/open';
import { NO_ACCESS, readAccess } from './access';
import { finishRestore, PENDING_RESTORE, type PendingRestore } from './finish-restore';
import { replacedDatabaseFile } from './kept-copies';
import { checkPostgresBackup, dumpPostgres, restorePostgres } from './postgres';
import { checkSqliteBackup, copySqlite, requireUnused, setSqliteAside, withFile } from './sqlite';
import { DRAFT_SUFFIX, writeWhole } from './write-whole';

export interface Restored {
  /** Where the data that it replaced is kept, if there was any. */
  replaced: string | undefined;
  accountsKept: boolean;
}

/** One snapshot of everything, photos included. The server may keep running. */
export async function backUp({ dataDir, databaseUrl }: Storage, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`);
  await writeWhole(file, (draft) =>
    databaseUrl ? dumpPostgres(databaseUrl, draft) : copySqlite(sqliteFile(dataDir), draft),
  );
}

/** A restore keeps its own copy of what it replaces. */
const NO_BACKUP = { backsUpFirst: false };

/** What the restored data must learn from the database that it replaces, if that can be read. */
async function pendingRestoreOf(storage: Storage, restoredAt: number): Promise<string> {
  const read = async (database: Database): Promise<PendingRestore['kept']> => {
    await finishRestore(database);
    return database.read(readAccess);
  };
  const kept = hasDatabase(storage)
    ? await withDatabase(storage, read, NO_BACKUP).catch(() => NO_ACCESS)
    : NO_ACCESS;
  return JSON.stringify({ restoredAt, kept } satisfies PendingRestore);
}

/** The first half of a restore. The data that it leaves is served only after `finishRestore`. */
export async function replaceData(storage: Storage, file: string, now: number): Promise<string> {
  if (!existsSync(file)) throw new Error(`${file} does not exist.`);
  const { dataDir, databaseUrl } = storage;
  const replaced = replacedDatabaseFile(dataDir, now);
  if (databaseUrl) {
    await checkPostgresBackup(file);
    await backUp(storage, replaced);
    const pending = { name: PENDING_RESTORE, value: await pendingRestoreOf(storage, now) };
    await restorePostgres(databaseUrl, file, pending, join(dataDir, `restore${DRAFT_SUFFIX}`));
    return replaced;
  }
  const database = sqliteFile(dataDir);
  checkSqliteBackup(file);
  requireUnused(database);
  const pending = await pendingRestoreOf(storage, now);
  await writeWhole(database, async (draft) => {
    await copySqlite(file, draft);
    withFile(draft, (copy) =>
      copy.prepare('insert or replace into settings values (?, ?)').run(PENDING_RESTORE, pending),
    );
    setSqliteAside(database, replaced);
  });
  return replaced;
}

export async function restore(storage: Storage, file: string, now: number): Promise<Restored> {
  const replaced = await replaceData(storage, file, now);
  const accountsKept = await withDatabase(storage, finishRestore, NO_BACKUP);
  return { replaced: existsSync(replaced) ? replaced : undefined, accountsKept };
}
