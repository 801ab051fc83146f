import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureInstalled } from './checkout.js';
import { serveUntilStopped, startServer } from './server-process.js';
import { ensureWebBuild } from './web-build.js';

ensureInstalled();
ensureWebBuild();

const dataDir = mkdtempSync(join(tmpdir(), 'cashier-demo-'));
process.on('exit', () => rmSync(dataDir, { recursive: true, force: true }));

// A port of its own keeps the demo's sign-ins and outbox apart from a real shop's in the browser.
const server = await startServer({
  DATA_DIR: dataDir,
  DATABASE_URL: undefined,
  HOST: '127.0.0.1',
  PORT: process.env.DEMO_PORT ?? '0',
}).catch(() => process.exit(1));
process.on('exit', () => server.stop());
const serving = serveUntilStopped(server);

console.log('Entering 90 days of trade at a demo café.');
const { register } = await import('tsx/esm/api');
register();
const { seedDemoCafe } = await import('./demo/seed');
const { password, accounts } = await seedDemoCafe(server.url);

console.log(`\nOpen ${server.url} and sign in with the password ${password}\n`);
for (const { role, identity } of accounts) console.log(`  ${role.padEnd(8)} ${identity}`);
console.log('\nCtrl+C ends the demo and deletes its data.');
await serving;
