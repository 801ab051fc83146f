import type { Business, Page, StockRecord, StockRecordsQuery } from '@cashier/core';
import { cursorAfter, lastBeforeMore, leftInSpan, PAGE_SIZE, spanOf } from '../books/paging';
import type { Db } from '../db/database';
import { toStockRecord } from './record-store';

export async function listRecords(
  db: Db,
  business: Business,
  query: StockRecordsQuery,
): Promise<Page<StockRecord>> {
  const rows = await db
    .selectFrom('stockRecords')
    .selectAll()
    .where('businessId', '=', business.id)
    .where('kind', '=', query.kind)
    .where(leftInSpan('stockRecords', spanOf(query, business.timeZone), query.cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    items: rows.slice(0, PAGE_SIZE).flatMap((row) => toStockRecord(row) ?? []),
    next: cursorAfter(lastBeforeMore(rows)),
  };
}
