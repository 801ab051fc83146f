import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import type { Storage } from '../db/open';
import { MAIN } from './command';
import { httpTarget } from './http-target';
import { tempStorage } from './storage';

/** Storage that is removed when the current test ends. */
export async function testStorage(): Promise<Storage> {
  const storage = await tempStorage();
  onTestFinished(() => storage.remove());
  return storage;
}

/** The real server in a process of its own, which ends with the current test. */
export async function serverProcess({ dataDir, databaseUrl }: Storage, settings = {}) {
  const address = { HOST: '127.0.0.1', PORT: '0' };
  const env = {
    ...process.env,
    ...address,
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    ...settings,
  };
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], { env });
  let log = '';
  child.stderr.on('data', (text) => (log += text));
  const closed = once(child, 'close').then(([status]) => status);
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), closed);
  onTestFinished(async () => void (await stop('SIGKILL')));

  for await (const line of createInterface({ input: child.stdout })) {
    const url = line.replace('Listening on ', '');
    child.stdout.resume();
    return { url, pid: child.pid!, target: httpTarget(url), stop, log: () => log };
  }
  throw new Error(`The server did not start. ${log}`);
}
