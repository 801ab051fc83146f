import { businessSchema, idField, passwordBody, type Business } from '@cashier/core';
import { z } from 'zod';
import { confirmedUser } from '../auth/confirmed-user';
import { isEmptyBusiness } from '../business/emptiness';
import { toBusiness } from '../business/records';
import type { Db } from '../db/database';
import { membershipOf } from '../http/access';
import { Refusal } from '../http/refusal';
import type { App, Services } from '../http/services';
import { beginChange } from '../changes/change-counter';
import { eraseBusiness } from './erase';
import { wasPurged } from './purged';
import { deleteAccount } from './users';

async function setDeletion(
  db: Db,
  id: string,
  requestedAt: number | null,
): Promise<{ business: Business }> {
  const { business, changeSeq } = await beginChange(db, id);
  // A repeated request does not start the 30 days again.
  if (requestedAt !== null && business.deletionRequestedAt) return { business };
  const row = await db
    .updateTable('businesses')
    .set({ deletionRequestedAt: requestedAt, profileChangeSeq: changeSeq })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { business: toBusiness(row) };
}

async function eraseIfEmpty(db: Db, id: string): Promise<void> {
  await beginChange(db, id);
  if (!(await isEmptyBusiness(db, id))) throw new Refusal('business_in_use');
  await eraseBusiness(db, id);
}

export function deletionRoutes(app: App, services: Services): void {
  const { database, clock } = services;
  const config = { access: 'manageBusiness', whileReadOnly: true } as const;
  const response = { 200: z.object({ business: businessSchema }) };

  app.post(
    '/business/deletion',
    {
      config,
      schema: { summary: 'Make the business read-only, and purge it in 30 days', response },
    },
    (request) =>
      database.write((db) => setDeletion(db, membershipOf(request).business.id, clock())),
  );

  app.delete(
    '/business/deletion',
    { config, schema: { summary: 'Cancel the deletion', response } },
    (request) => database.write((db) => setDeletion(db, membershipOf(request).business.id, null)),
  );

  app.delete(
    '/business',
    {
      config,
      schema: {
        summary: 'Leave an empty business, which is erased at once',
        body: passwordBody,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await confirmedUser(services, request);
      await database.write((db) => eraseIfEmpty(db, membershipOf(request).business.id));
      return reply.status(204).send();
    },
  );

  app.get(
    '/purges/:businessId',
    {
      // Its owner's account is gone, and a device may have nobody signed in.
      config: { access: 'public' },
      schema: {
        summary: 'Whether a business has been purged, so that a device can drop it',
        params: z.object({ businessId: idField }),
        response: { 200: z.object({ purged: z.boolean() }) },
      },
    },
    async ({ params }) => ({ purged: await wasPurged(database.db, params.businessId) }),
  );

  app.delete(
    '/account',
    {
      config: { access: 'user' },
      schema: {
        summary: "Delete one's own account",
        body: passwordBody,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const user = await confirmedUser(services, request);
      await database.write((db) => deleteAccount(db, user, clock()));
      return reply.status(204).send();
    },
  );
}
