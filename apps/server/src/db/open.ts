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
