// npm runs this as `prepare`: before it packs, for an install from a git URL, and also after every
// install in the checkout itself, which needs no package.
import { cpSync } from 'node:fs';
import path from 'node:path';
import { APP, ensureInstalled, ROOT, run } from './checkout.js';
import { ensureWebBuild } from './web-build.js';

const { npm_command: command = '', INIT_CWD: startedIn = ROOT } = process.env;
const isOwnInstall =
  !['pack', 'publish'].includes(command) && !path.relative(ROOT, startedIn).startsWith('..');

if (!isOwnInstall) {
  // npm hands its own flags down, and the build's installs belong in this folder.
  for (const flag of ['global', 'prefix', 'dry_run']) delete process.env[`npm_config_${flag}`];
  ensureInstalled();
  ensureWebBuild();
  run('npx tsdown');
  cpSync(path.join(APP, 'dist'), path.join(ROOT, 'dist/web'), { recursive: true });
}
