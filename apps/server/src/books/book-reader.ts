import type { Business } from '@cashier/core';
import type { FastifyRequest } from 'fastify';
import type { Database, Db } from '../db/database';
import { membershipOf } from '../http/access';

export type BookReader = <Result>(
  request: FastifyRequest,
  work: (db: Db, business: Business) => Promise<Result>,
) => Promise<Result>;

/** Reads the figures of the business that a request comes from, in one snapshot. */
export function bookReader(database: Database): BookReader {
  return (request, work) => database.read((db) => work(db, membershipOf(request).business));
}
