import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { ROOT } from './checkout.js';

/**
 * @typedef {object} ServerProcess
 * @property {string} url Its address on this computer.
 * @property {number | undefined} pid
 * @property {Promise<number>} exited Its exit status.
 * @property {(signal?: NodeJS.Signals) => Promise<number>} stop
 */

/**
 * Starts the real server, and resolves once it listens.
 * @param {NodeJS.ProcessEnv} settings Laid over this process's environment.
 * @param {string[]} [program] What Node runs, if not the checkout's source.
 * @returns {Promise<ServerProcess>}
 */
export function startServer(settings, program = ['--import', 'tsx', 'apps/server/src/main.ts']) {
  const child = spawn(process.execPath, program, {
    cwd: ROOT,
    env: { LOG_LEVEL: 'warn', ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([status]) => Number(status ?? 1));

  /** @type {ServerProcess['stop']} */
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };

  return new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      const url = /^Listening on (\S+)/.exec(line)?.[1]?.replace('0.0.0.0', '127.0.0.1');
      if (url) resolve({ url, pid: child.pid, exited, stop });
    });
    exited.then(() => reject(new Error('The server did not start.')), reject);
  });
}

/**
 * Keeps the server in the foreground until it ends or the user stops it.
 * @param {ServerProcess} server
 * @returns {Promise<void>}
 */
export async function serveUntilStopped(server) {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.stop());
  process.exitCode = await server.exited;
}
