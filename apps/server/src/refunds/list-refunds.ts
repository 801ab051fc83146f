import type { ListedRefund, Page } from '@cashier/core';
import { cursorAfter, leftInSpan, type Span } from '../books/paging';
import type { Db } from '../db/database';
import { findSales, withLines } from '../sales/sale-store';

// Each comes with its whole sale, so a page is short.
const REFUNDS_PER_PAGE = 20;

/** The refunds that stand, by their own time and newest first. */
export async function listRefunds(
  db: Db,
  businessId: string,
  span: Span,
  cursor: string | undefined,
): Promise<Page<ListedRefund>> {
  const rows = await db
    .selectFrom('refunds')
    .select(['id', 'saleId', 'createdAt', 'arrival'])
    .where('businessId', '=', businessId)
    .where(leftInSpan('refunds', span, cursor))
    .where('cancelled', '=', 0)
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    .limit(REFUNDS_PER_PAGE + 1)
    .execute();
  const page = rows.slice(0, REFUNDS_PER_PAGE);
  const saleIds = [...new Set(page.map(({ saleId }) => saleId))];
  const sales = await withLines(db, await findSales(db, businessId, saleIds));
  const byId = new Map(
    sales.flatMap((sale) => sale.refunds.map((refund) => [refund.id, { refund, sale }] as const)),
  );
  return {
    items: page.flatMap(({ id }) => byId.get(id) ?? []),
    next: cursorAfter(rows.length > page.length ? page.at(-1) : undefined),
  };
}
