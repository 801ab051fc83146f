import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Migrator, sql } from 'kysely';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

export interface Storage {
  dataDir: string;
  /** PostgreSQL. Without it the data is in SQLite, in `dataDir`. */
  databaseUrl?: string | undefined;
}

const MIGRATION_LOCK = 0x63617368;

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'cashier.sqlite');
}

/** In one transaction of ours, since Kysely gives SQLite none. */
function migrate(database: Database): Promise<void> {
  const { engine } = database;
  return database.write(async (db) => {
    if (engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
    }
    const migrations = Object.fromEntries(
      Object.entries(MIGRATIONS).map(([name, up]) => [
        name,
        { up: (held: Parameters<typeof up>[0]) => up(held, engine) },
      ]),
    );
    const provider = { getMigrations: async () => migrations };
    const migrator = new Migrator({ db, provider, disableTransactions: true });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  });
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
