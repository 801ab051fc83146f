import { milliseconds } from 'date-fns';
import { backUpDaily } from '../backup/kept-copies';
import { purgeCopies } from '../backup/purge-copies';
import { sqliteFile, type Storage } from '../db/open';
import type { App, Services } from '../http/services';
import { sweepPhotos } from '../media/unused-photos';
import { purgeDue } from './purge';

export interface HousekeepingOptions {
  /** Where the database lies, and the copies that are kept of it. */
  storage?: Storage | undefined;
  /** How many to keep, on SQLite. */
  dailyBackups?: number | undefined;
}

/** At start-up and every hour: removes what has expired or is due for deletion, and backs up. */
export function scheduleHousekeeping(
  app: App,
  { database, clock }: Services,
  { storage, dailyBackups = 0 }: HousekeepingOptions,
): void {
  const closing = new AbortController();
  const { signal } = closing;
  let timer: NodeJS.Timeout | undefined;
  let running = Promise.resolve();

  async function purge(): Promise<void> {
    for (const table of [
      'attempts',
      'sessions',
      'invitations',
      'recentCopies',
      'returnedCopies',
    ] as const) {
      await database.db.deleteFrom(table).where('expiresAt', '<=', clock()).execute();
    }
    const purged = await purgeDue(database, clock());
    if (purged === 0) return;
    app.log.info({ purged }, 'Purged the businesses whose deletion was due.');
    await reachCopies(true);
  }

  async function reachCopies(hasJustPurged = false): Promise<void> {
    if (storage) await purgeCopies(database.db, storage, { hasJustPurged, signal });
  }

  async function backUp(): Promise<void> {
    if (!storage || database.engine !== 'sqlite' || dailyBackups === 0) return;
    // A server that has lost its database must not push the good backups out with empty ones.
    const anyBusiness = database.db.selectFrom('businesses').select('id').limit(1);
    if (!(await anyBusiness.executeTakeFirst())) return;
    await backUpDaily(sqliteFile(storage.dataDir), clock(), dailyBackups, signal);
  }

  function inTurn(name: string, chore: () => Promise<void>): Promise<void> {
    const report = (err: unknown): void => {
      if (!signal.aborted) app.log.error({ err }, `${name} failed. It runs again in an hour.`);
    };
    return (running = running.then(() => (signal.aborted ? undefined : chore())).catch(report));
  }

  /** Resolves after the purge. The other chores go on beside the sales. */
  function keepHouse(): Promise<void> {
    const purged = inTurn('The purge', purge);
    void inTurn('The purge of the backups', reachCopies);
    void inTurn('The sweep of unused photos', () => sweepPhotos(database, clock(), signal));
    void inTurn('The daily backup', backUp);
    return purged;
  }

  app.addHook('onReady', async () => {
    await keepHouse();
    timer = setInterval(keepHouse, milliseconds({ hours: 1 })).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    closing.abort();
    await running;
  });
}
