import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from './database';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export interface Storage {
  dataDir: string;
  /** PostgreSQL. Without it the data is in SQLite, in `dataDir`. */
  databaseUrl?: string | undefined;
}

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'cashier.sqlite');
}

export async function openDatabase({ dataDir, databaseUrl }: Storage): Promise<Database> {
  if (!databaseUrl) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = databaseUrl ? openPostgres(databaseUrl) : openSqlite(sqliteFile(dataDir));
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
