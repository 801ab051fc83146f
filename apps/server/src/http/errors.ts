import { RuleError, type Failure } from '@cashier/core';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage';
import { Refusal } from './refusal';

/** Fastify and its plugins mark what is the client's fault with a status. */
function classify(error: unknown): RuleError | Refusal {
  if (error instanceof RuleError || error instanceof Refusal) return error;
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return new Refusal('body_too_large');
  if (statusCode === 415 || statusCode === 406) return new Refusal('unsupported_type');
  if (statusCode === 404 || statusCode === 403) return new Refusal('not_found');
  if (statusCode < 500) return new RuleError('invalid');
  return new Refusal(isOutage(error) ? 'storage_unavailable' : 'internal');
}

/** What the client is told of an error. A fault of ours is logged, and its details stay there. */
export function explain(
  error: unknown,
  log: FastifyBaseLogger,
): { status: number; error: Failure } {
  const known = classify(error);
  const { code, message } = known;
  if (known instanceof RuleError) {
    return { status: 422, error: { code, message, field: known.field, values: known.values } };
  }
  if (known.status >= 500) log.error({ err: error }, message);
  return { status: known.status, error: { code, message } };
}

export function sendError(thrown: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, error } = explain(thrown, request.log);
  if (thrown instanceof Refusal && thrown.retryAfterSeconds) {
    reply.header('retry-after', thrown.retryAfterSeconds);
  }
  // Hanging up on a client that is still sending would reach it as a network fault, not as this.
  if (status === 413) reply.removeHeader('connection');
  // A download that fails before its first byte has set these already.
  reply.removeHeader('content-disposition').type('application/json');
  reply.status(status).send({ error });
}
