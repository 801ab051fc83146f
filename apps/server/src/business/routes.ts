import { createBusinessBody, joinBody, membershipSchema } from '@cashier/core';
import { limitGuesses } from '../auth/attempts';
import { signedInUser } from '../auth/users';
import { callerOf } from '../http/access';
import type { App, Services } from '../http/services';
import { requireFirstBusiness } from './closed-server';
import { createBusiness, joinBusiness } from './membership';

export function businessRoutes(app: App, services: Services): void {
  const { database, clock } = services;

  app.post(
    '/business',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Create a business, as its owner',
        body: createBusinessBody,
        response: { 201: membershipSchema },
      },
    },
    async (request, reply) => {
      const user = await signedInUser(database.db, callerOf(request).userId);
      const membership = await database.write(async (db) => {
        if (services.newBusinesses === 'closed') await requireFirstBusiness(db);
        return createBusiness(db, user, request.body, clock());
      });
      return reply.status(201).send(membership);
    },
  );

  app.post(
    '/business/join',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Join a business with an invitation code',
        body: joinBody,
        response: { 200: membershipSchema },
      },
    },
    async (request) => {
      const user = await signedInUser(database.db, callerOf(request).userId);
      const guess = {
        of: 'invitation code',
        identity: user.identity,
        address: request.ip,
      } as const;
      return limitGuesses(services, guess, () =>
        database.write((db) => joinBusiness(db, user, request.body.code, clock())),
      );
    },
  );
}
