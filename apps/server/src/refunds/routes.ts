import { datedListQuery, listedRefundSchema, pageOf } from '@cashier/core';
import { bookReader } from '../books/book-reader';
import { spanOf } from '../books/paging';
import type { App, Services } from '../http/services';
import { listRefunds } from './list-refunds';

export function refundRoutes(app: App, { database }: Services): void {
  const read = bookReader(database);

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
    (request) =>
      read(request, (db, { id, timeZone }) =>
        listRefunds(db, id, spanOf(request.query, timeZone), request.query.cursor),
      ),
  );
}
