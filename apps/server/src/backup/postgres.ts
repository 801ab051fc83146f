import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The password goes in the environment, since any user can list a command's arguments. */
async function runTool(tool: string, databaseUrl: string, args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env };
  if (url.password) env.PGPASSWORD = decodeURIComponent(url.password);
  url.password = '';
  try {
    await promisify(execFile)(tool, [`--dbname=${url.href}`, '--no-owner', ...args], { env });
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'ENOENT') throw cause;
    throw new Error(`${tool} is not on PATH. Install PostgreSQL's client programs.`, { cause });
  }
}

export function dumpPostgres(databaseUrl: string, file: string): Promise<void> {
  return runTool('pg_dump', databaseUrl, ['--format=custom', `--file=${file}`]);
}

export function restorePostgres(databaseUrl: string, file: string): Promise<void> {
  const replaceAllOrNothing = ['--clean', '--if-exists', '--single-transaction'];
  return runTool('pg_restore', databaseUrl, [...replaceAllOrNothing, '--no-acl', '--', file]);
}
