import {
  itemSalesSchema,
  itemStockSchema,
  pageOf,
  periodListQuery,
  periodQuery,
  reportSchema,
  stockReportQuery,
} from '@cashier/core';
import { rankedPage } from '../books/paging';
import { readBooks } from '../books/read-books';
import { membershipOf } from '../http/access';
import type { App, Services } from '../http/services';
import { loadItemSales } from './item-sales';
import { loadReport } from './report';
import { loadStockOnHand } from './stock-on-hand';

const config = { access: 'seeBooks' } as const;

export function reportRoutes(app: App, { database, clock }: Services): void {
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
    (request) => {
      const { business } = membershipOf(request);
      return readBooks(database, business.id, (db) =>
        loadReport(db, business, request.query, clock()),
      );
    },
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
    async (request) => {
      const { business } = membershipOf(request);
      const items = await readBooks(database, business.id, (db) =>
        loadItemSales(db, business.id, request.query),
      );
      return rankedPage(items, ({ sales }) => sales, request.query.cursor);
    },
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
    async (request) => {
      const { business } = membershipOf(request);
      const stock = await readBooks(database, business.id, (db) =>
        loadStockOnHand(db, business, request.query.on),
      );
      return rankedPage(stock, ({ value }) => value, request.query.cursor);
    },
  );
}
