import { execFile } from 'node:child_process';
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
