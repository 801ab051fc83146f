import { existsSync, renameSync } from 'node:fs';
import Sqlite from 'better-sqlite3';

function withFile<T>(file: string, work: (connection: Sqlite.Database) => T): T {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
  const connection = new Sqlite(file, { timeout: 1000 });
  try {
    return work(connection);
  } finally {
    connection.close();
  }
}

export function copySqlite(source: string, target: string): void {
  withFile(source, (connection) => connection.prepare('vacuum into ?').run(target));
}

export function checkSqliteBackup(file: string): void {
  try {
    withFile(file, (connection) => {
      connection.prepare('select 1 from businesses');
      const verdict = connection.pragma('integrity_check', { simple: true });
      if (verdict !== 'ok') throw new Error(String(verdict));
    });
  } catch (cause) {
    throw new Error(`${file} is damaged, or is not a backup of this server.`, { cause });
  }
}

/** An exclusive lock is refused while any other process has the database open. */
function isInUse(file: string): boolean {
  try {
    withFile(file, (connection) =>
      connection.exec('pragma locking_mode = exclusive; begin exclusive'),
    );
    return false;
  } catch (error) {
    // Any other failure is a missing or damaged database, which is what a restore is for.
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  }
}

export function setSqliteAside(file: string, aside: string): void {
  if (isInUse(file)) throw new Error('The server is running. Stop it before a restore.');
  for (const suffix of ['', '-wal', '-shm']) {
    if (existsSync(file + suffix)) renameSync(file + suffix, aside + suffix);
  }
}
