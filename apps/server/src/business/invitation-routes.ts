import { invitationBody, invitationSchema, pageOf, withdrawalBody } from '@cashier/core';
import { z } from 'zod';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { invite, openInvitations, withdrawInvitation } from './invitations';

const config = { access: 'manageBusiness' } as const;

export function invitationRoutes(app: App, { database, clock }: Services): void {
  app.post(
    '/business/invitations',
    {
      config,
      schema: {
        summary: 'Invite an employee',
        body: invitationBody,
        response: { 201: z.object({ code: z.string() }) },
      },
    },
    async (request, reply) => {
      const { business } = membershipOf(request);
      const code = await database.write((db) => invite(db, business.id, request.body, clock()));
      return reply.status(201).send({ code });
    },
  );

  app.get(
    '/business/invitations',
    {
      config,
      schema: { summary: 'The open invitations', response: { 200: pageOf(invitationSchema) } },
    },
    async (request) => {
      const { business } = membershipOf(request);
      return { items: await openInvitations(database.db, business.id, clock()), next: null };
    },
  );

  app.delete(
    '/business/invitations',
    {
      config,
      schema: {
        summary: 'Withdraw an invitation',
        // In the body, since a proxy may log the path.
        body: withdrawalBody,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { business } = membershipOf(request);
      await withdrawInvitation(database.db, business.id, request.body.identity);
      return reply.status(204).send();
    },
  );
}
