import { checkSchema, checksQuery, checkSummarySchema, groupChecks, pageOf } from '@cashier/core';
import { rankedPage } from '../books/paging';
import { readBooks } from '../books/read-books';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { loadFreeItemIds } from './marks';
import { loadOpenChecks } from './open-checks';

const config = { access: 'seeBooks' } as const;

export function checkRoutes(app: App, { database, clock }: Services): void {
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
      const { business } = membershipOf(request);
      const { kind, cursor } = request.query;
      const checks = await readBooks(database, business.id, (db) =>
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
    async (request) => {
      const { business } = membershipOf(request);
      return readBooks(database, business.id, async (db) => ({
        groups: groupChecks(await loadOpenChecks(db, business, clock())),
        freeItemIds: await loadFreeItemIds(db, business.id),
      }));
    },
  );
}
