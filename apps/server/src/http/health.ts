import { z } from 'zod';
import { execute } from '../db/database';
import type { App, Services } from './services';

export function healthRoutes(app: App, { database }: Services): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the server and its database answer',
        response: { 200: z.object({ ok: z.boolean() }) },
      },
    },
    async () => {
      await execute(database.db, 'select 1');
      return { ok: true };
    },
  );
}
