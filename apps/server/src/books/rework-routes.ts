import { reworkSchema } from '@cashier/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { membershipOf } from '../http/access';
import { Refusal } from '../http/refusal';
import type { App, Services } from '../http/services';
import { finishRework, reworkProgress, stopRework } from './rework';

const LOOK_EVERY_MS = 1000;
const PAUSE_AFTER_FAILURE_MS = 30_000;

async function findEachBehind(
  { db }: Database,
  finish: (businessId: string) => void,
): Promise<void> {
  const { rows } = await sql<{ businessId: string }>`
    select "businessId" from "reworkMarks" union select "businessId" from "staleBooks"
    union select "businessId" from "openItemDays" group by "businessId" having count(*) > 1`.execute(
    db,
  );
  for (const { businessId } of rows) finish(businessId);
}

/** Takes up whatever a push, a migration, a restore or a crash has left marked. */
export function scheduleRework(app: App, { database }: Services): void {
  let timer: NodeJS.Timeout | undefined;
  let looking = Promise.resolve();
  let pausedUntil = 0;
  const inHand = new Set<string>();

  function failed(err: unknown): void {
    if (err instanceof Refusal) return; // The server is stopping, or the business is gone.
    pausedUntil = performance.now() + PAUSE_AFTER_FAILURE_MS;
    app.log.error({ err }, 'Working the books again did not finish. It will be taken up again.');
  }

  function finish(businessId: string): void {
    if (inHand.has(businessId)) return;
    inHand.add(businessId);
    finishRework(database, businessId)
      .catch(failed)
      .finally(() => inHand.delete(businessId));
  }

  function look(): void {
    if (performance.now() < pausedUntil) return;
    looking = looking.then(() => findEachBehind(database, finish)).catch(failed);
  }

  app.addHook('onReady', async () => {
    timer = setInterval(look, LOOK_EVERY_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await looking;
    await stopRework(database);
  });
}

export function reworkRoutes(app: App, { database }: Services): void {
  app.get(
    '/rework',
    {
      config: { access: 'seeBooks' },
      schema: {
        summary: 'Whether reports are waiting for a correction to be worked, and how far it is',
        response: { 200: reworkSchema },
      },
    },
    (request) => database.read((db) => reworkProgress(db, membershipOf(request).business.id)),
  );
}
