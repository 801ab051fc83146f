import { cursorField, enrolmentBody, listedApprovalSchema, pageOf } from '@cashier/core';
import { z } from 'zod';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { listApprovals } from './list-approvals';

export function pinRoutes(app: App, { database }: Services): void {
  app.post(
    '/approvals/enrolments',
    {
      config: { access: 'voidSale' },
      schema: {
        summary: "Let a device prove the caller's approvals with a key",
        body: enrolmentBody,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { businessId, id: memberId } = membershipOf(request).member;
      await database.write((db) =>
        db
          .insertInto('enrolments')
          .values({ businessId, memberId, ...request.body })
          .onConflict((taken) => taken.doNothing())
          .execute(),
      );
      return reply.status(204).send();
    },
  );

  app.get(
    '/approvals',
    {
      config: { access: 'manageBusiness' },
      schema: {
        summary: 'List what managers have approved by PIN, newest first',
        querystring: z.object({ cursor: cursorField }),
        response: { 200: pageOf(listedApprovalSchema) },
      },
    },
    (request) => {
      const { id } = membershipOf(request).business;
      return database.read((db) => listApprovals(db, id, request.query.cursor));
    },
  );
}
