import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from '../db/database';

/** Milliseconds since 1970. All of the server's time comes from it. */
export type Clock = () => number;

export interface Services {
  database: Database;
  clock: Clock;
  newBusinesses?: 'open' | 'closed' | undefined;
  /** For each business. */
  photoQuotaMb?: number | undefined;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
