import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { backUpBeforeUpgrade, replacedDatabases } from '../backup/kept-copies';
import type { Database } from './database';
import { migrate, needsUpgrade } from './migrate';
import { openPostgres } from './postgres';
import { filesOf, makePrivate, preparePrivateDatabase } from './private-files';
import { openSqlite } from './sqlite';

export interface Storage {
  dataDir: string;
  /** PostgreSQL. Without it the data is in SQLite, in `dataDir`. */
  databaseUrl?: string | undefined;
}

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'cashier.sqlite');
}

function connect({ dataDir, databaseUrl }: Storage): Database {
  if (databaseUrl) return openPostgres(databaseUrl);
  preparePrivateDatabase(sqliteFile(dataDir));
  makePrivate(replacedDatabases(dataDir).flatMap(filesOf));
  return openSqlite(sqliteFile(dataDir));
}

/** Creates the database, or brings it up to this version. */
export async function openDatabase(
  storage: Storage,
  { backsUpFirst = true } = {},
): Promise<Database> {
  const database = connect(storage);
  try {
    if (backsUpFirst && database.engine === 'sqlite' && (await needsUpgrade(database.db))) {
      await backUpBeforeUpgrade(sqliteFile(storage.dataDir), Date.now());
    }
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

export async function withDatabase<T>(
  storage: Storage,
  work: (database: Database) => Promise<T>,
  options?: { backsUpFirst: boolean },
): Promise<T> {
  const database = await openDatabase(storage, options);
  return work(database).finally(() => database.close());
}

/** False only for SQLite, where opening would make an empty one. */
export function hasDatabase({ dataDir, databaseUrl }: Storage): boolean {
  return Boolean(databaseUrl) || existsSync(sqliteFile(dataDir));
}
