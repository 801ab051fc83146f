import { deepStrictEqual } from 'node:assert';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Storage } from '../db/open';

export const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

/** Runs the real command line on a test's storage. */
export function runCommand({ dataDir, databaseUrl }: Storage, ...args: string[]) {
  const env = { ...process.env, DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  return new Promise<{ failed: boolean; output: string }>((resolve) => {
    execFile(process.execPath, ['--import', 'tsx', MAIN, ...args], { env }, (error, out, err) =>
      resolve({ failed: error !== null, output: out + err }),
    );
  });
}

/** Runs a script of this folder that ends itself by SIGKILL. */
export async function runUntilKilled(name: string, argument: object): Promise<void> {
  const script = fileURLToPath(new URL(name, import.meta.url));
  const args = ['--import', 'tsx', script, JSON.stringify(argument)];
  const child = spawn(process.execPath, args, { stdio: ['ignore', 'ignore', 'inherit'] });
  deepStrictEqual(await once(child, 'close'), [null, 'SIGKILL']);
}
