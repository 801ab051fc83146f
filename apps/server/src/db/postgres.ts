import { setTimeout } from 'node:timers/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { execute, transactOn, type Database, type Db, type Work } from './database';

const CONNECTIONS_PER_POOL = 10;
const CONNECT_TIMEOUT_MS = 15_000;
const SCRUB_WAIT_MS = 30_000;
const POLL_MS = 100;

function exactNumber(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) throw new RangeError('A stored integer is past 2^53.');
  return value;
}

function openPool(connectionString: string): Db {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, exactNumber);
  types.setTypeParser(pg.types.builtins.NUMERIC, exactNumber);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: CONNECTIONS_PER_POOL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    // The host may have turned this off for its other databases.
    onConnect: (client) => client.query('set synchronous_commit = on'),
  });
  // A lost connection also fails its next query, which reports it. Unheard, it ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** A vacuum keeps deleted rows for as long as any transaction from before their deletion runs. */
async function outwaitTransactions(db: Db): Promise<void> {
  const { rows } = await sql<{ id: string }>`select pg_current_xact_id()::text as id`.execute(db);
  const id = rows[0]?.id;
  const older = sql`
    select 1 where pg_snapshot_xmin(pg_current_snapshot()) <= ${id}::xid8 or exists (
      select 1 from pg_stat_activity
      where datname = current_database() and age(backend_xmin) >= age(${id}::xid8::xid))`;
  for (let waited = 0; (await older.execute(db)).rows.length > 0; waited += POLL_MS) {
    if (waited >= SCRUB_WAIT_MS) throw new Error('An older transaction still sees deleted rows.');
    await setTimeout(POLL_MS);
  }
}

async function scrub(db: Db): Promise<void> {
  await outwaitTransactions(db);
  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = current_schema()`.execute(db);
  // Sales queue behind the lock that this waits for, so it gives way to a long export.
  await execute(db, "set lock_timeout = '3s'");
  try {
    for (const { name } of rows) await sql`vacuum (full, analyze) ${sql.id(name)}`.execute(db);
  } finally {
    await execute(db, 'reset lock_timeout');
  }
}

function transactionsOn(pool: Db, begin: string): <T>(work: Work<T>) => Promise<T> {
  return (work) => pool.connection().execute((held) => transactOn(held, begin, work));
}

/** Snapshots have a pool of their own, so that slow downloads cannot starve the tills. */
export function openPostgres(url: string): Database {
  const db = openPool(url);
  const readers = openPool(url);
  const read = transactionsOn(readers, 'begin isolation level repeatable read read only');
  const write = transactionsOn(db, 'begin isolation level read committed');
  return {
    engine: 'postgres',
    db,
    lookUp: (work) => work(db),
    read,
    readAside: read,
    readBriefly: read,
    write,
    // PostgreSQL joins the commits of its connections by itself.
    writeWithOthers: write,
    // Every query has let other requests in.
    pause: async () => undefined,
    scrub: () => db.connection().execute(scrub),
    close: async () => void (await Promise.all([db.destroy(), readers.destroy()])),
  };
}
