import { spawnSync } from 'node:child_process';
import { ensureInstalled, ROOT } from './checkout.js';
import { ensureWebBuild } from './web-build.js';

ensureInstalled();
ensureWebBuild();

const playwright = ['node_modules/@playwright/test/cli.js', 'test', ...process.argv.slice(2)];
process.exitCode =
  spawnSync(process.execPath, playwright, { cwd: ROOT, stdio: 'inherit' }).status ?? 1;
