import {
  balanceQuery,
  balanceSheetSchema,
  cashFlowSchema,
  monthsQuery,
  monthsSchema,
  periodQuery,
  taxYearQuery,
  taxYearSchema,
} from '@cashier/core';
import { bookReader } from '../books/book-reader';
import { dayAt } from '../business/time-zone';
import type { App, Services } from '../http/services';
import { loadBalanceSheet, loadCashFlow, loadMonths, loadTaxYear } from './statements';

const config = { access: 'seeBooks' } as const;

export function statementRoutes(app: App, { database, clock }: Services): void {
  const read = bookReader(database);

  app.get(
    '/reports/balance',
    {
      config,
      schema: {
        summary: 'The balance sheet at the end of a day',
        querystring: balanceQuery,
        response: { 200: balanceSheetSchema },
      },
    },
    (request) =>
      read(request, (db, business) =>
        loadBalanceSheet(db, business, request.query.on ?? dayAt(clock(), business.timeZone)),
      ),
  );

  app.get(
    '/reports/cash',
    {
      config,
      schema: {
        summary: "A period's cash flow, and where its profit went",
        querystring: periodQuery,
        response: { 200: cashFlowSchema },
      },
    },
    (request) => read(request, (db, business) => loadCashFlow(db, business, request.query)),
  );

  app.get(
    '/reports/months',
    {
      config,
      schema: {
        summary: 'Twelve months side by side',
        querystring: monthsQuery,
        response: { 200: monthsSchema },
      },
    },
    (request) => read(request, (db, business) => loadMonths(db, business, request.query.to)),
  );

  app.get(
    '/reports/tax',
    {
      config,
      schema: {
        summary: "A year's turnover and tax, by month",
        querystring: taxYearQuery,
        response: { 200: taxYearSchema },
      },
    },
    (request) => read(request, (db, business) => loadTaxYear(db, business, request.query.year)),
  );
}
