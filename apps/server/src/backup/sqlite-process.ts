import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';

export type Statement = readonly [sql: string, ...values: string[]];

const SCRIPT = `
  const { library, file, statements } = JSON.parse(require('node:fs').readFileSync(0, 'utf8'));
  try {
    const connection = new (require(library))(file, { fileMustExist: true });
    for (const [sql, ...values] of statements) connection.prepare(sql).run(values);
    connection.close();
  } catch ({ code, message }) {
    console.log(JSON.stringify({ code, message }));
  }`;

/** SQLite blocks its process, so work on a whole file gets another, which a signal can end. */
export async function runApart(
  file: string,
  statements: readonly Statement[],
  signal?: AbortSignal,
): Promise<void> {
  const library = createRequire(import.meta.url).resolve('better-sqlite3');
  const args = ['--input-type=commonjs', '--eval', SCRIPT];
  const run = promisify(execFile)(process.execPath, args, { signal });
  // If the process has died, its own failure says why.
  run.child.stdin?.on('error', () => undefined).end(JSON.stringify({ library, file, statements }));
  const { stdout } = await run;
  if (!stdout) return;
  const { message, code } = JSON.parse(stdout) as { message: string; code?: string };
  throw new Sqlite.SqliteError(message, code ?? 'SQLITE_ERROR');
}
