import { idField } from '@cashier/core';
import { z } from 'zod';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { registerDevice } from './devices';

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
}
