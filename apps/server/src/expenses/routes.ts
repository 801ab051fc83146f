import { expenseSchema, expensesQuery, pageOf } from '@cashier/core';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { listExpenses } from './list-expenses';

export function expenseRoutes(app: App, { database }: Services): void {
  app.get(
    '/expenses',
    {
      config: { access: 'seeBooks' },
      schema: {
        summary: 'List expenses, newest first',
        querystring: expensesQuery,
        response: { 200: pageOf(expenseSchema) },
      },
    },
    (request) =>
      database.read((db) => listExpenses(db, membershipOf(request).business.id, request.query)),
  );
}
