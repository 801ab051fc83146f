import { datedListQuery, listedRefundSchema, pageOf } from '@cashier/core';
import { spanOf } from '../books/paging';
import { readBooks } from '../books/read-books';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { listRefunds } from './list-refunds';

export function refundRoutes(app: App, { database }: Services): void {
  app.get(
    '/refunds',
    {
      config: { access: 'seeBooks' },
      schema: {
        summary: 'List refunds with their sales, newest first',
        querystring: datedListQuery,
        response: { 200: pageOf(listedRefundSchema) },
      },
    },
    (request) => {
      const { business } = membershipOf(request);
      const span = spanOf(request.query, business.timeZone);
      return readBooks(database, business.id, (db) =>
        listRefunds(db, business.id, span, request.query.cursor),
      );
    },
  );
}
