import { execFile } from 'node:child_process';
import { appendFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import pg from 'pg';
import { isTooNew, TOO_NEW } from '../db/migrate';
import { PRIVATE_FILE } from '../db/private-files';

const DROP_ALL_TABLES = `
  do $$ declare name text; begin
    for name in select tablename from pg_tables where schemaname = current_schema() loop
      execute format('drop table %I cascade', name);
    end loop;
  end $$`;

async function runTool(tool: string, args: string[], env = process.env): Promise<string> {
  try {
    return (await promisify(execFile)(tool, args, { env, maxBuffer: Infinity })).stdout;
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'ENOENT') throw cause;
    throw new Error(`${tool} is not on PATH. Install PostgreSQL's client programs.`, { cause });
  }
}

/** The password goes in the environment, since any user can list a command's arguments. */
async function runOn(databaseUrl: string, tool: string, args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env };
  if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
  url.password = '';
  await runTool(tool, [`--dbname=${url.href}`, ...args], env);
}

export function dumpPostgres(databaseUrl: string, file: string): Promise<void> {
  return runOn(databaseUrl, 'pg_dump', ['--no-owner', '--format=custom', `--file=${file}`]);
}

/** The first column of one table in a dump. */
export async function keysInDump(file: string, table: string): Promise<string[]> {
  const args = ['--data-only', `--table=${table}`, '--file=-', '--', file];
  const rows = /^COPY .*\n([^]*?)^\\\.$/m.exec(await runTool('pg_restore', args))?.[1] ?? '';
  return rows.match(/^[^\t\n]+/gm) ?? [];
}

export async function checkPostgresBackup(file: string): Promise<void> {
  const applied = await keysInDump(file, 'kysely_migration');
  if (applied.length === 0) throw new Error(`${file} is not a backup of this server.`);
  if (isTooNew(applied)) throw new Error(`${file} ${TOO_NEW}`);
}

/**
 * Replaces every table and stores one setting, all or nothing. `pg_restore --clean` would leave
 * the tables that were added after the backup's version.
 */
export async function restorePostgres(
  databaseUrl: string,
  file: string,
  setting: { name: string; value: string },
  script: string,
): Promise<void> {
  const values = [setting.name, setting.value].map(pg.escapeLiteral).join(', ');
  await writeFile(script, '', { mode: PRIVATE_FILE });
  try {
    await runTool('pg_restore', ['--no-owner', '--no-acl', `--file=${script}`, '--', file]);
    await appendFile(
      script,
      `reset search_path; insert into settings values (${values})
       on conflict (name) do update set value = excluded.value;`,
    );
    const allOrNothing = [
      '--no-psqlrc',
      '--quiet',
      '--single-transaction',
      '--set=ON_ERROR_STOP=1',
    ];
    const steps = [`--command=${DROP_ALL_TABLES}`, `--file=${script}`];
    await runOn(databaseUrl, 'psql', [...allOrNothing, ...steps]);
  } finally {
    await rm(script);
  }
}
