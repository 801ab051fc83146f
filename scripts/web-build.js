import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP, ROOT, run } from './checkout.js';

const STAMP = path.join(APP, '.expo/web-build.json');
const NOT_SOURCE = /^(node_modules|dist|android|ios|\.expo)$|\.test\.tsx?$|\.tsbuildinfo$/;

/**
 * @param {string} folder
 * @returns {string[]}
 */
function sourcesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(file) : [file];
    });
}

/** @returns {{ sources: string, settings: string }} */
function describeInputs() {
  const hash = createHash('sha256');
  const files = [APP, path.join(ROOT, 'packages/core')].flatMap(sourcesIn);
  for (const file of [...files.sort(), path.join(ROOT, 'package-lock.json')]) {
    hash.update(file).update(readFileSync(file));
  }
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return { sources: hash.digest('hex'), settings: settings.sort().join(' ') };
}

/**
 * Builds the web app, unless the last build was made from the same sources and settings.
 * @returns {void}
 */
export function ensureWebBuild() {
  const inputs = describeInputs();
  const built = existsSync(STAMP) ? JSON.parse(readFileSync(STAMP, 'utf8')) : { settings: '' };
  const sameSettings = built.settings === inputs.settings;
  const isThere = existsSync(path.join(APP, 'dist/index.html'));
  if (isThere && sameSettings && built.sources === inputs.sources) return;

  console.log('Building the web app. The first time takes a minute or two.');
  rmSync(STAMP, { force: true });
  // Metro's cache keeps the settings that it inlined.
  run(`npx expo export --platform web${sameSettings ? '' : ' --clear'}`, APP);
  run('node scripts/finish-web-build.js');
  mkdirSync(path.dirname(STAMP), { recursive: true });
  writeFileSync(STAMP, JSON.stringify(inputs));
}
