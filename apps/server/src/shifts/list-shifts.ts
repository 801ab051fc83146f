import type { Page, Shift, ShiftsQuery } from '@cashier/core';
import { cursorAfter, lastBeforeMore, leftInSpan, PAGE_SIZE, type Span } from '../books/paging';
import { DAWN_OF_TIME } from '../books/counters';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { toShift } from './shift-store';

type Scope = Span & { businessId: string };

const shiftsOf = (db: Db, businessId: string) =>
  db.selectFrom('shifts').selectAll().where('businessId', '=', businessId);

const closedIn = (db: Db, { businessId, start, end }: Scope) =>
  shiftsOf(db, businessId).where('closedAt', '>=', start).where('closedAt', '<', end);

export const findClosedShifts = prepared(closedIn);

/** The last opened first. */
export async function listShifts(
  db: Db,
  scope: Scope,
  { by, memberId, cursor }: ShiftsQuery,
): Promise<Page<Shift>> {
  const all =
    by === 'closing'
      ? closedIn(db, scope).where(leftInSpan('shifts', { ...scope, start: DAWN_OF_TIME }, cursor))
      : shiftsOf(db, scope.businessId).where(leftInSpan('shifts', scope, cursor));
  const rows = await (memberId ? all.where('memberId', '=', memberId) : all)
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return { items: rows.slice(0, PAGE_SIZE).map(toShift), next: cursorAfter(lastBeforeMore(rows)) };
}
