import { existsSync, renameSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { isTooNew, TOO_NEW } from '../db/migrate';
import { filesOf } from '../db/private-files';
import { runApart } from './sqlite-process';

export function withFile<T>(file: string, work: (connection: Sqlite.Database) => T): T {
  const connection = new Sqlite(file, { timeout: 1000, fileMustExist: true });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

export function firstColumn(connection: Sqlite.Database, query: string): string[] {
  return connection.prepare(query).pluck().all() as string[];
}

export function isDamage(error: unknown): boolean {
  return error instanceof Sqlite.SqliteError && /^SQLITE_(CORRUPT|NOTADB|ERROR)/.test(error.code);
}

export function copySqlite(source: string, target: string, signal?: AbortSignal): Promise<void> {
  if (!existsSync(source)) throw new Error(`There is no database at ${source}.`);
  return runApart(source, [['vacuum into ?', target]], signal);
}

export function checkSqliteBackup(file: string): void {
  let applied: string[];
  try {
    applied = withFile(file, (connection) => {
      connection.prepare('select 1 from businesses');
      const verdict = connection.pragma('integrity_check', { simple: true });
      if (verdict !== 'ok') throw new Error(String(verdict));
      return firstColumn(connection, 'select name from kysely_migration');
    });
  } catch (cause) {
    throw new Error(`${file} is damaged, or is not a backup of this server.`, { cause });
  }
  if (isTooNew(applied)) throw new Error(`${file} ${TOO_NEW}`);
}

/** An exclusive lock is refused while any other process has the database open. */
export function requireUnused(file: string): void {
  if (!existsSync(file)) return;
  try {
    withFile(file, (connection) =>
      connection.exec('pragma locking_mode = exclusive; begin exclusive'),
    );
  } catch (error) {
    // Any other failure is a damaged database, which is what a restore is for.
    if (error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')) {
      throw new Error('The server is running. Stop it before a restore.', { cause: error });
    }
  }
}

export function setSqliteAside(file: string, aside: string): void {
  requireUnused(file);
  for (const each of filesOf(file).filter((name) => existsSync(name))) {
    renameSync(each, aside + each.slice(file.length));
  }
}
