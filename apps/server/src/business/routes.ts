import { createBusinessBody, invitationBody, joinBody, membershipSchema } from '@cashier/core';
import { z } from 'zod';
import { limitGuesses } from '../auth/attempts';
import { signedInUser } from '../auth/users';
import { membershipOf, userIdOf } from '../http/access';
import type { App, Services } from '../http/services';
import { createBusiness, invite, joinBusiness } from './membership';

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
      const user = await signedInUser(database.db, userIdOf(request));
      const membership = await database.write((db) =>
        createBusiness(db, user, request.body, clock()),
      );
      return reply.status(201).send(membership);
    },
  );

  app.post(
    '/business/invitations',
    {
      config: { access: 'manageBusiness' },
      schema: {
        summary: 'Invite an employee',
        body: invitationBody,
        response: { 201: z.object({ code: z.string() }) },
      },
    },
    async (request, reply) => {
      const { business } = membershipOf(request);
      const code = await invite(database.db, business.id, request.body, clock());
      return reply.status(201).send({ code });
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
      const user = await signedInUser(database.db, userIdOf(request));
      return limitGuesses(services, request.ip, user.identity, () =>
        database.write((db) => joinBusiness(db, user, request.body.code, clock())),
      );
    },
  );
}
