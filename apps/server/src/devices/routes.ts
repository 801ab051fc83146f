import { idField, listedDeviceSchema, pageOf } from '@cashier/core';
import { z } from 'zod';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { registerDevice } from './devices';
import { listDevices, signOutDevice } from './sign-ins';

export function deviceRoutes(app: App, { database, clock }: Services): void {
  app.post(
    '/devices',
    {
      // Part of signing in on a new device, from which an owner may want to cancel a deletion.
      config: { access: 'member', whileReadOnly: true },
      schema: {
        summary: "Get this installation's prefix for sale numbers",
        body: z.object({ id: idField }),
        response: { 200: z.object({ prefix: z.string() }) },
      },
    },
    async (request) => {
      const visit = {
        businessId: membershipOf(request).business.id,
        id: request.body.id,
        now: clock(),
      };
      return { prefix: await registerDevice(database.db, visit) };
    },
  );

  app.get(
    '/devices',
    {
      config: { access: 'manageBusiness' },
      schema: {
        summary: "List the shop's devices, and who is signed in on each",
        response: { 200: pageOf(listedDeviceSchema) },
      },
    },
    async (request) => {
      const { id } = membershipOf(request).business;
      return { items: await database.read((db) => listDevices(db, id, clock())), next: null };
    },
  );

  app.delete(
    '/devices/:id/sign-ins',
    {
      config: { access: 'manageBusiness', whileReadOnly: true },
      schema: {
        summary: 'Sign everyone out of a device',
        params: z.object({ id: idField }),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { id } = membershipOf(request).business;
      await database.write((db) => signOutDevice(db, id, request.params.id));
      return reply.status(204).send();
    },
  );
}
