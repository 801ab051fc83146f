import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { ensureInstalled } from './checkout.js';
import { serveUntilStopped, startServer } from './server-process.js';
import { ensureWebBuild } from './web-build.js';

const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

ensureInstalled();
ensureWebBuild();

console.log('Starting the server.');
// The server has said why it could not start.
const server = await startServer(lan ? { HOST: '0.0.0.0' } : {}).catch(() => process.exit(1));

console.log(`\nOpen ${server.url}`);
if (lan) {
  const { port } = new URL(server.url);
  const addresses = Object.values(networkInterfaces())
    .flatMap((addressesOfOne) => addressesOfOne ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  const { renderANSI } = await import('uqr');
  for (const { address } of addresses) {
    const url = `http://${address}:${port}`;
    console.log(`\nOn the shop's network: ${url}\n${renderANSI(url, { border: 2 })}`);
  }
  if (addresses.length === 0) console.log('This computer is on no network.');
}
await serveUntilStopped(server);
