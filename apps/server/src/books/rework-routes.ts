import { setTimeout } from 'node:timers/promises';
import { reworkSchema } from '@cashier/core';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { membershipOf } from '../http/access';
import { Refusal } from '../http/refusal';
import type { App, Services } from '../http/services';
import { reworkProgress } from './progress';
import { finishRework, makeWay, stopRework } from './rework';

const LOOK_EVERY_MS = 1000;
/** A small shop is up to date before the first request; a large one sells meanwhile. */
const HEAD_START_MS = 2000;
const PAUSE_AFTER_FAILURE_MS = 30_000;

async function businessesBehind({ db }: Database): Promise<string[]> {
  const { rows } = await sql<{ businessId: string }>`
    select "businessId" from "reworkMarks" union select "businessId" from "staleBooks"
    union select "businessId" from "openItemDays" group by "businessId" having count(*) > 1`.execute(
    db,
  );
  return rows.map(({ businessId }) => businessId);
}

/** Takes up whatever a push, a migration, a restore or a crash has left marked. */
export function scheduleRework(app: App, { database }: Services): void {
  let timer: NodeJS.Timeout | undefined;
  let looking: Promise<unknown> = Promise.resolve();
  let pausedUntil = 0;
  const inHand = new Map<string, Promise<unknown>>();

  function failed(err: unknown): void {
    if (err instanceof Refusal) return; // The server is stopping, or the business is gone.
    pausedUntil = performance.now() + PAUSE_AFTER_FAILURE_MS;
    app.log.error({ err }, 'Working the books again did not finish. It will be taken up again.');
  }

  async function takeUp(): Promise<void> {
    if (performance.now() < pausedUntil) return;
    for (const id of await businessesBehind(database)) {
      if (inHand.has(id)) continue;
      const run = finishRework(database, id).catch(failed);
      inHand.set(
        id,
        run.finally(() => inHand.delete(id)),
      );
    }
  }

  const look = (): Promise<unknown> => (looking = looking.then(takeUp).catch(failed));

  app.addHook('onRequest', async () => makeWay(database));
  // Another slice may have begun while its caller was checked or its body arrived.
  app.addHook('preHandler', async () => makeWay(database));
  app.addHook('onReady', async () => {
    await look();
    await Promise.race([
      Promise.all(inHand.values()),
      setTimeout(HEAD_START_MS, null, { ref: false }),
    ]);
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
