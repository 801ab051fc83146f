import {
  recoverableSessionSchema,
  recoverBody,
  refreshBody,
  sessionSchema,
  signInBody,
  signUpBody,
} from '@cashier/core';
import { z } from 'zod';
import { Refusal } from '../http/refusal';
import type { App, Services } from '../http/services';
import { countSignUp, forgetGuesses, limitGuesses } from './attempts';
import { hashCode } from './secrets';
import { endSession, refreshSession, startSession } from './sessions';
import {
  createUser,
  findUsers,
  lockUser,
  newCredentials,
  replaceCredentials,
  requirePassword,
} from './users';

const config = { access: 'public' } as const;

export function authRoutes(app: App, services: Services): void {
  const { database, clock } = services;

  app.post(
    '/auth/sign-up',
    {
      config,
      schema: {
        summary: 'Create an account',
        body: signUpBody,
        response: { 201: recoverableSessionSchema },
      },
    },
    async ({ body: { identity, displayName, password }, ip }, reply) => {
      await countSignUp(services, ip);
      const { recoveryCode, hashes } = await newCredentials(password);
      const session = await database.write(async (db) => {
        const user = await createUser(db, { identity, displayName, ...hashes });
        return startSession(db, app.jwt, user, clock());
      });
      return reply.status(201).send({ ...session, recoveryCode });
    },
  );

  app.post(
    '/auth/sign-in',
    { config, schema: { summary: 'Sign in', body: signInBody, response: { 200: sessionSchema } } },
    async ({ body: { identity, password }, ip }) => {
      const guess = { of: 'password', identity, address: ip } as const;
      const user = await limitGuesses(services, guess, async () =>
        requirePassword(await findUsers(database.db, identity), password),
      );
      return database.write(async (db) => {
        await lockUser(db, user);
        return startSession(db, app.jwt, user, clock());
      });
    },
  );

  app.post(
    '/auth/refresh',
    {
      config,
      schema: { summary: 'Get new tokens', body: refreshBody, response: { 200: sessionSchema } },
    },
    ({ body }) => database.write((db) => refreshSession(db, app.jwt, body.refreshToken, clock())),
  );

  app.post(
    '/auth/sign-out',
    {
      config,
      schema: { summary: 'End a sign-in', body: refreshBody, response: { 204: z.undefined() } },
    },
    async ({ body }, reply) => {
      await endSession(database.db, app.jwt, body.refreshToken, clock());
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/recover',
    {
      config,
      schema: {
        summary: 'Set a new password with the recovery code',
        body: recoverBody,
        response: { 200: recoverableSessionSchema },
      },
    },
    async ({ body: { identity, recoveryCode, password }, ip }) => {
      const guess = { of: 'recovery code', identity, address: ip } as const;
      const user = await limitGuesses(services, guess, async () => {
        const users = await findUsers(database.db, identity);
        const found = users.find(({ recoveryHash }) => recoveryHash === hashCode(recoveryCode));
        if (!found) throw new Refusal('wrong_credentials');
        return found;
      });
      const credentials = await newCredentials(password);
      const session = await database.write(async (db) => {
        await replaceCredentials(db, user, credentials);
        return startSession(db, app.jwt, user, clock());
      });
      await forgetGuesses(services, { ...guess, of: 'password' });
      return { ...session, recoveryCode: credentials.recoveryCode };
    },
  );
}
