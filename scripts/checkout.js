// These scripts run before anything is installed, so they are plain JavaScript on Node's own modules.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '..');
export const APP = path.join(ROOT, 'apps/mobile');

/**
 * Runs a command line, and ends this process with its status if it fails.
 * @param {string} command
 * @param {string} [cwd]
 * @returns {void}
 */
export function run(command, cwd = ROOT) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const { status } = spawnSync(command, { cwd, env, shell: true, stdio: 'inherit' });
  if (status === 0) return;
  console.error(`Failed: ${command}`);
  process.exit(status ?? 1);
}

/** @returns {void} */
export function ensureInstalled() {
  const installed = statSync(path.join(ROOT, 'node_modules/.package-lock.json'), {
    throwIfNoEntry: false,
  });
  if (installed && installed.mtimeMs >= statSync(path.join(ROOT, 'package-lock.json')).mtimeMs) {
    return;
  }
  console.log('Installing the dependencies. The first time takes a few minutes.');
  run(`npm ${installed ? 'install --no-save' : 'ci'} --include=dev`);
}
