import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServer } from '../../scripts/server-process.js';

export interface TestServer {
  url: string;
  dataDir: string;
  /** Stops the server and starts it again, on the same port and data. */
  restart(meanwhile?: () => Promise<unknown>): Promise<void>;
  close(): Promise<void>;
}

/** The real server on a free loopback port, with a database that is thrown away. */
export async function startTestServer(settings: NodeJS.ProcessEnv = {}): Promise<TestServer> {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'cashier-'));
  const start = (PORT: string) =>
    startServer({
      HOST: '127.0.0.1',
      PORT,
      DATA_DIR: dataDir,
      DATABASE_URL: undefined,
      ...settings,
    });
  let running = await start('0');
  return {
    url: running.url,
    dataDir,
    async restart(meanwhile) {
      await running.stop();
      await meanwhile?.();
      running = await start(new URL(running.url).port);
    },
    async close() {
      await running.stop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
