import type { Business } from '@cashier/core';
import type { FastifyRequest } from 'fastify';
import type { Database, Db } from '../db/database';
import { membershipOf } from '../http/access';
import { readBooks } from './read-books';

export type BookReader = <Result>(
  request: FastifyRequest,
  work: (db: Db, business: Business) => Promise<Result>,
) => Promise<Result>;

/** Reads the figures of the business that a request comes from, in one snapshot. */
export function bookReader(database: Database, snapshot?: Database['read']): BookReader {
  return (request, work) => {
    const { business } = membershipOf(request);
    return readBooks(database, business.id, (db) => work(db, business), snapshot);
  };
}
