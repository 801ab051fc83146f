import {
  can,
  idField,
  pageOf,
  RECENT_DAYS,
  saleSchema,
  salesQuery,
  saleTable,
  shiftDate,
  type Membership,
} from '@cashier/core';
import { z } from 'zod';
import { DAWN_OF_TIME } from '../books/counters';
import { spanOf } from '../books/paging';
import { settledBooks } from '../books/read-books';
import { dayAt, dayStart } from '../business/time-zone';
import { membershipOf } from '../http/access';
import { Refusal } from '../http/refusal';
import type { App, Services } from '../http/services';
import { listSales } from './list-sales';
import { findSale, withLines } from './sale-store';

function oldestVisible({ business: { timeZone }, member }: Membership, now: number): number {
  if (can(member.role, 'seeAllSales')) return DAWN_OF_TIME;
  return dayStart(shiftDate(dayAt(now, timeZone), 1 - RECENT_DAYS), timeZone);
}

export function saleRoutes(app: App, { database, clock }: Services): void {
  // A cashier sees no cost, and so never waits for one.
  const readerFor = ({ business, member }: Membership) =>
    can(member.role, 'seeBooks') ? settledBooks(database, business.id) : database;

  app.get(
    '/sales',
    {
      config: { access: 'member' },
      schema: {
        summary: 'List sales, newest first',
        querystring: salesQuery,
        response: { 200: pageOf(saleSchema) },
      },
    },
    async (request) => {
      const { business, member } = membershipOf(request);
      if (request.query.having === 'correction' && !can(member.role, 'seeBooks')) {
        throw new Refusal('forbidden');
      }
      const span = spanOf(request.query, business.timeZone);
      span.start = Math.max(span.start, oldestVisible({ business, member }, clock()));
      const { items, next } = await readerFor({ business, member }).read((db) =>
        listSales(db, business.id, span, request.query),
      );
      return { items: items.map((sale) => saleTable.fieldsFor(member.role, sale)), next };
    },
  );

  app.get(
    '/sales/:id',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Read one sale',
        params: z.object({ id: idField }),
        response: { 200: saleSchema },
      },
    },
    async (request) => {
      const { business, member } = membershipOf(request);
      const oldest = oldestVisible({ business, member }, clock());
      const [sale] = await readerFor({ business, member }).read(async (db) => {
        const rows = await findSale(db, { businessId: business.id, id: request.params.id });
        return withLines(
          db,
          rows.filter(({ createdAt }) => createdAt >= oldest),
        );
      });
      if (!sale) throw new Refusal('not_found');
      return saleTable.fieldsFor(member.role, sale);
    },
  );
}
