import { changePasswordBody, passwordBody, recoveryCodeSchema } from '@cashier/core';
import { z } from 'zod';
import { callerOf } from '../http/access';
import type { App, Services } from '../http/services';
import { confirmedUser } from './confirmed-user';
import { hashCode, hashPassword } from './secrets';
import { endOtherSessions } from './sessions';
import { newRecoveryCode, setHashes } from './users';

const config = { access: 'user' } as const;

export function accountRoutes(app: App, services: Services): void {
  const { database } = services;

  app.post(
    '/account/password-check',
    {
      config,
      schema: {
        summary: "Check one's own password, before a grave step",
        body: passwordBody,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await confirmedUser(services, request);
      return reply.status(204).send();
    },
  );

  app.post(
    '/account/password',
    {
      config,
      schema: {
        summary: "Change one's password, and end the other sign-ins",
        body: changePasswordBody,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const user = await confirmedUser(services, request);
      const passwordHash = await hashPassword(request.body.newPassword);
      await database.write(async (db) => {
        await setHashes(db, user, { passwordHash });
        await endOtherSessions(db, user.id, callerOf(request).sessionId);
      });
      return reply.status(204).send();
    },
  );

  app.post(
    '/account/recovery-code',
    {
      config,
      schema: {
        summary: "Replace one's recovery code",
        body: passwordBody,
        response: { 200: recoveryCodeSchema },
      },
    },
    async (request) => {
      const user = await confirmedUser(services, request);
      const recoveryCode = newRecoveryCode();
      await database.write((db) => setHashes(db, user, { recoveryHash: hashCode(recoveryCode) }));
      return { recoveryCode };
    },
  );
}
