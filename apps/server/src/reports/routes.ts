import {
  itemSalesSchema,
  itemStockSchema,
  pageOf,
  periodListQuery,
  periodQuery,
  reportSchema,
  stockReportQuery,
  type Page,
} from '@cashier/core';
import { bookReader } from '../books/book-reader';
import { rankedPage } from '../books/paging';
import type { Db } from '../db/database';
import type { App, Services } from '../http/services';
import { loadItemFigures } from './item-sales';
import { loadReport } from './report';
import { loadStockValues, withNames } from './stock-on-hand';

const config = { access: 'seeBooks' } as const;

async function namedPage<Row extends { id: string }>(db: Db, businessId: string, page: Page<Row>) {
  return { ...page, items: await withNames(db, businessId, page.items) };
}

export function reportRoutes(app: App, { database, clock }: Services): void {
  const read = bookReader(database);

  app.get(
    '/reports',
    {
      config,
      schema: {
        summary: "A period's profit, takings and stock",
        querystring: periodQuery,
        response: { 200: reportSchema },
      },
    },
    (request) => read(request, (db, business) => loadReport(db, business, request.query, clock())),
  );

  app.get(
    '/reports/items',
    {
      config,
      schema: {
        summary: 'List the items sold in a period, by sales',
        querystring: periodListQuery,
        response: { 200: pageOf(itemSalesSchema) },
      },
    },
    (request) =>
      read(request, async (db, business) => {
        const items = await loadItemFigures(db, business, request.query);
        return namedPage(
          db,
          business.id,
          rankedPage(items, ({ sales }) => sales, request.query.cursor),
        );
      }),
  );

  app.get(
    '/reports/stock',
    {
      config,
      schema: {
        summary: 'List the stock at the end of a day, by value',
        querystring: stockReportQuery,
        response: { 200: pageOf(itemStockSchema) },
      },
    },
    (request) =>
      read(request, async (db, business) => {
        const stock = await loadStockValues(db, business, request.query.on);
        return namedPage(
          db,
          business.id,
          rankedPage(stock, ({ value }) => value, request.query.cursor),
        );
      }),
  );
}
