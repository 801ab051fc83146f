import path from 'node:path';
import { buildApp } from '../../apps/server/src/app';
import { openDatabase } from '../../apps/server/src/db/open';
import { tempStorage } from '../../apps/server/src/testing/storage';
import { APP } from '../../scripts/checkout.js';

/** The real server in this process, with a clock that stands still until it is set. */
export async function startClockedServer(time: string) {
  let now = Date.parse(time);
  const storage = await tempStorage('');
  const database = await openDatabase(storage);
  const app = await buildApp({ database, clock: () => now, webDir: path.join(APP, 'dist') });
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    setTime(instant: string) {
      now = Date.parse(instant);
    },
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await database.close();
      await storage.remove();
    },
  };
}
