import {
  CLOCK_SLACK_MS,
  LIMITS,
  pullBody,
  pullReplySchema,
  type PullReply,
  type PullRequest,
  pushBody,
  type PushReply,
  pushReplySchema,
} from '@cashier/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Db } from '../db/database';
import { isOutage } from '../db/outage';
import { toIso } from '../db/values';
import { SyncTimes } from '../devices/devices';
import { deviceIdOf, membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { pull } from './pull';
import { applyPush } from './push';
import { recoveryRoutes } from './recovery-routes';
import { sendersOf } from './sender';

export function syncRoutes(app: App, services: Services): void {
  const { database, clock } = services;
  const senderOf = sendersOf(app, services);
  const syncTimes = new SyncTimes();
  recoveryRoutes(app, services, senderOf);

  async function answerPull(request: FastifyRequest, asked: PullRequest): Promise<PullReply> {
    const { member } = membershipOf(request);
    const deviceId = deviceIdOf(request);
    if (deviceId) {
      const visit = { businessId: member.businessId, id: deviceId, now: clock() };
      // A full disk must not stop a device from reading.
      await syncTimes
        .note(database.db, visit, false)
        .catch((err: unknown) => request.log.warn({ err }, "A device's sync time was not stored."));
    }
    return database.readBriefly((db) => pull(db, member, asked, clock()));
  }

  app.post(
    '/sync/push',
    {
      // Each item is refused as read-only, so that one accepted earlier still gets its 200.
      config: { access: 'member', whileReadOnly: true },
      bodyLimit: LIMITS.pushBytes,
      schema: {
        summary: 'Apply outbox items in order',
        body: pushBody,
        response: { 200: pushReplySchema },
      },
    },
    async (request) => {
      const { deviceTime, items } = request.body;
      if (deviceTime && Math.abs(Date.parse(deviceTime) - clock()) > CLOCK_SLACK_MS) {
        return { results: [], serverTime: toIso(clock()) };
      }
      const sender = senderOf(request);
      const { businessId } = sender.caller;
      const deviceId = deviceIdOf(request);
      async function store(db: Db, expectsNoRefusal = false): Promise<PushReply> {
        const { results, appliedKinds } = await applyPush(db, sender, items, expectsNoRefusal);
        const sold = appliedKinds.has('sale.create');
        if (deviceId) await syncTimes.note(db, { businessId, id: deviceId, now: clock() }, sold);
        return { results };
      }
      if (items.some(({ kind }) => kind !== 'sale.create')) return database.write(store);
      // A sale is hardly ever refused, and a savepoint copies every page that it changes.
      try {
        return await database.writeWithOthers((db) => store(db, true));
      } catch (error) {
        if (isOutage(error)) throw error;
        return database.write(store, true);
      }
    },
  );

  app.get(
    '/sync/pull',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Records changed since a cursor',
        querystring: z.object({ since: z.string().optional() }),
        response: { 200: pullReplySchema },
      },
    },
    (request) => answerPull(request, request.query),
  );

  app.post(
    '/sync/pull',
    {
      config: { access: 'member', whileReadOnly: true },
      bodyLimit: LIMITS.pushBytes,
      schema: {
        summary: 'The same, and which outbox items those records include',
        body: pullBody,
        response: { 200: pullReplySchema },
      },
    },
    (request) => answerPull(request, request.body),
  );
}
