import { Migrator, sql, type Kysely } from 'kysely';
import type { Database, Db } from './database';
import { MIGRATIONS } from './migrations';
import { fixPlannerStatistics } from './migrations/planner-statistics';

const MIGRATION_LOCK = 0x63617368;

export const TOO_NEW =
  'was written by a newer version of Small Business Cashier. Install that version or a later one.';

/** None in a new database. */
async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name);
}

export function isTooNew(applied: readonly string[]): boolean {
  return applied.some((name) => !(name in MIGRATIONS));
}

export async function needsUpgrade(db: Db): Promise<boolean> {
  const applied = await appliedMigrations(db);
  const isBehind = applied.length > 0 && applied.length < Object.keys(MIGRATIONS).length;
  return isBehind && !isTooNew(applied);
}

/** For every table as it now stands, so that no migration has to remember its own. */
async function fixAllStatistics(db: Db): Promise<void> {
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  await sql`delete from sqlite_stat1`.execute(db);
  await fixPlannerStatistics(db as Kysely<unknown>, tables);
}

/** In one transaction of ours, since Kysely gives SQLite none. */
export function migrate(database: Database): Promise<void> {
  const { engine } = database;
  return database.write(async (db) => {
    if (engine === 'postgres') {
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
    }
    if (isTooNew(await appliedMigrations(db))) {
      throw new Error(`The database ${TOO_NEW} Nothing was changed.`);
    }
    const migrations = Object.fromEntries(
      Object.entries(MIGRATIONS).map(([name, up]) => [
        name,
        { up: (held: Parameters<typeof up>[0]) => up(held, engine) },
      ]),
    );
    const provider = { getMigrations: async () => migrations };
    const migrator = new Migrator({ db, provider, disableTransactions: true });
    const { error, results } = await migrator.migrateToLatest();
    if (error) throw error;
    if (engine === 'sqlite' && results?.length) await fixAllStatistics(db);
  });
}
