import {
  idField,
  pageOf,
  stockMoveSchema,
  stockMovesQuery,
  stockRecordSchema,
  stockRecordsQuery,
} from '@cashier/core';
import { z } from 'zod';
import { bookReader } from '../books/book-reader';
import { membershipOf } from '../http/access';
import { Refusal } from '../http/refusal';
import type { App, Services } from '../http/services';
import { listMoves } from './list-moves';
import { listRecords } from './list-records';
import { findRecords, toStockRecord } from './record-store';

const config = { access: 'seeBooks' } as const;

export function stockRoutes(app: App, { database }: Services): void {
  const read = bookReader(database);

  app.get(
    '/stock-moves',
    {
      config,
      schema: {
        summary: 'List stock moves, newest first',
        querystring: stockMovesQuery,
        response: { 200: pageOf(stockMoveSchema) },
      },
    },
    (request) => read(request, (db, business) => listMoves(db, business, request.query)),
  );

  app.get(
    '/stock-records',
    {
      config,
      schema: {
        summary: 'List the stock records of one kind as they were entered, newest first',
        querystring: stockRecordsQuery,
        response: { 200: pageOf(stockRecordSchema) },
      },
    },
    (request) => {
      const { business } = membershipOf(request);
      return database.read((db) => listRecords(db, business, request.query));
    },
  );

  app.get(
    '/stock-records/:id',
    {
      config,
      schema: {
        summary: 'Read a delivery, purchase, count, batch or stock out as it was entered',
        params: z.object({ id: idField }),
        response: { 200: stockRecordSchema },
      },
    },
    async (request) => {
      const businessId = membershipOf(request).business.id;
      const [row] = await database.read((db) =>
        findRecords(db, [request.params.id], { businessId }),
      );
      const record = row && toStockRecord(row);
      if (!record) throw new Refusal('not_found');
      return record;
    },
  );
}
