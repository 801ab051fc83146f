import {
  can,
  cashierDifferenceSchema,
  differencesByCashier,
  idField,
  pageOf,
  periodQuery,
  shiftReportSchema,
  shiftSchema,
  shiftsQuery,
  shiftTable,
} from '@cashier/core';
import { z } from 'zod';
import { bookReader } from '../books/book-reader';
import { spanOf } from '../books/paging';
import { membershipOf } from '../http/access';
import { Refusal } from '../http/refusal';
import type { App, Services } from '../http/services';
import { findClosedShifts, listShifts } from './list-shifts';
import { loadShiftReport } from './shift-report';
import { findShifts, toShift } from './shift-store';

const config = { access: 'seeBooks' } as const;

export function shiftRoutes(app: App, { database }: Services): void {
  const read = bookReader(database);

  app.get(
    '/shifts',
    {
      config: { access: 'member' },
      schema: {
        summary: 'List shifts, the last opened first. A cashier gets their own, blind',
        querystring: shiftsQuery,
        response: { 200: pageOf(shiftSchema) },
      },
    },
    async (request) => {
      const { business, member } = membershipOf(request);
      const { query } = request;
      const memberId = can(member.role, 'manageShifts') ? query.memberId : member.id;
      const scope = { businessId: business.id, ...spanOf(query, business.timeZone) };
      const { items, next } = await database.read((db) =>
        listShifts(db, scope, { ...query, memberId }),
      );
      return { items: items.map((shift) => shiftTable.fieldsFor(member.role, shift)), next };
    },
  );

  app.get(
    '/shifts/:id',
    {
      config,
      schema: {
        summary: "Read a shift's report",
        params: z.object({ id: idField }),
        response: { 200: shiftReportSchema },
      },
    },
    (request) =>
      read(request, async (db, business) => {
        const [row] = await findShifts(db, business.id, [request.params.id]);
        if (!row) throw new Refusal('not_found');
        return loadShiftReport(db, business, row);
      }),
  );

  app.get(
    '/reports/shifts',
    {
      config,
      schema: {
        summary: 'Sum the differences of the shifts that closed in a period, by cashier',
        querystring: periodQuery,
        response: { 200: pageOf(cashierDifferenceSchema) },
      },
    },
    (request) =>
      read(request, async (db, { id: businessId, timeZone }) => {
        const rows = await findClosedShifts(db, { businessId, ...spanOf(request.query, timeZone) });
        return { items: differencesByCashier(rows.map(toShift)), next: null };
      }),
  );
}
