import {
  datedListQuery,
  debtSchema,
  debtsQuery,
  moneyCountSchema,
  moneyMoveSchema,
  pageOf,
  postingSchema,
  postingsQuery,
} from '@cashier/core';
import { bookReader } from '../books/book-reader';
import { dayAt } from '../business/time-zone';
import type { App, Services } from '../http/services';
import { listDebts } from './list-debts';
import { listPostings } from './list-postings';
import { listMoneyRecords } from './list-records';
import { toMoneyCount, toMoneyMove } from './records';

const config = { access: 'seeBooks' } as const;

export function moneyRoutes(app: App, { database, clock }: Services): void {
  const read = bookReader(database);

  app.get(
    '/debts',
    {
      config,
      schema: {
        summary: 'List what each contact owes or is owed, the most overdue first',
        querystring: debtsQuery,
        response: { 200: pageOf(debtSchema) },
      },
    },
    (request) =>
      read(request, (db, business) => {
        const { on = dayAt(clock(), business.timeZone), cursor } = request.query;
        return listDebts(db, business, on, cursor);
      }),
  );

  app.get(
    '/postings',
    {
      config,
      schema: {
        summary: 'List the records behind a place or a figure, newest first',
        querystring: postingsQuery,
        response: { 200: pageOf(postingSchema) },
      },
    },
    (request) =>
      read(request, (db, business) => listPostings(db, business, request.query, clock())),
  );

  app.get(
    '/money-moves',
    {
      config,
      schema: {
        summary: 'List moves of money, cancelled ones too, newest first',
        querystring: datedListQuery,
        response: { 200: pageOf(moneyMoveSchema) },
      },
    },
    (request) =>
      read(request, (db, business) =>
        listMoneyRecords(db, business, 'moneyMoves', request.query, toMoneyMove),
      ),
  );

  app.get(
    '/money-counts',
    {
      config,
      schema: {
        summary: 'List counts of money, cancelled ones too, newest first',
        querystring: datedListQuery,
        response: { 200: pageOf(moneyCountSchema) },
      },
    },
    (request) =>
      read(request, (db, business) =>
        listMoneyRecords(db, business, 'moneyCounts', request.query, toMoneyCount),
      ),
  );
}
