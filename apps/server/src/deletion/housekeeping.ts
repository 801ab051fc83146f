import { milliseconds } from 'date-fns';
import type { FastifyBaseLogger } from 'fastify';
import type { App, Services } from '../http/services';
import { purgeDue } from './purge';

async function keepHouse({ database, clock }: Services, log: FastifyBaseLogger): Promise<void> {
  try {
    for (const table of ['attempts', 'sessions', 'invitations'] as const) {
      await database.db.deleteFrom(table).where('expiresAt', '<=', clock()).execute();
    }
    const purged = await purgeDue(database, clock());
    if (purged > 0) log.info({ purged }, 'Purged the businesses whose deletion was due.');
  } catch (err) {
    log.error({ err }, 'The purge did not finish. It runs again in an hour.');
  }
}

/** Removes what has expired or is due for deletion, at start-up and every hour. */
export function scheduleHousekeeping(app: App, services: Services): void {
  let timer: NodeJS.Timeout | undefined;
  let running = Promise.resolve();
  const run = (): Promise<void> => (running = running.then(() => keepHouse(services, app.log)));

  app.addHook('onReady', async () => {
    await run();
    timer = setInterval(run, milliseconds({ hours: 1 })).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
