import { checkSchema, checksQuery, checkSummarySchema, groupChecks, pageOf } from '@cashier/core';
import { bookReader } from '../books/book-reader';
import { rankedPage } from '../books/paging';
import type { App, Services } from '../http/services';
import { loadFreeItemIds } from './marks';
import { loadOpenChecks } from './open-checks';

const config = { access: 'seeBooks' } as const;

export function checkRoutes(app: App, { database, clock }: Services): void {
  // These go through the whole catalogue, in statements that would hold up a sale.
  const read = bookReader(database, database.readAside);

  app.get(
    '/checks',
    {
      config,
      schema: {
        summary: 'List the things to check, the most money in doubt first',
        querystring: checksQuery,
        response: { 200: pageOf(checkSchema) },
      },
    },
    async (request) => {
      const { kind, cursor } = request.query;
      const checks = await read(request, (db, business) =>
        loadOpenChecks(db, business, clock(), kind),
      );
      return rankedPage(checks, ({ inDoubt }) => inDoubt, cursor);
    },
  );

  app.get(
    '/checks/summary',
    {
      config,
      schema: {
        summary: 'Count the things to check of each kind',
        response: { 200: checkSummarySchema },
      },
    },
    (request) =>
      read(request, async (db, business) => ({
        groups: groupChecks(await loadOpenChecks(db, business, clock())),
        freeItemIds: await loadFreeItemIds(db, business.id),
      })),
  );
}
