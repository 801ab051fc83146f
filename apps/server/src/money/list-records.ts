import type { Business, Page, PostingsQuery } from '@cashier/core';
import { cursorAfter, lastBeforeMore, leftInSpan, PAGE_SIZE, spanOf } from '../books/paging';
import type { Db } from '../db/database';
import type { MoneyTables } from './tables';

/** Moves or counts, cancelled ones too, newest first. */
export async function listMoneyRecords<Table extends 'moneyMoves' | 'moneyCounts', Listed>(
  db: Db,
  business: Business,
  table: Table,
  query: Pick<PostingsQuery, 'from' | 'to' | 'cursor'>,
  toRecord: (row: MoneyTables[Table]) => Listed,
): Promise<Page<Listed>> {
  const rows = await db
    .selectFrom(table as 'moneyMoves')
    .selectAll()
    .where('businessId', '=', business.id)
    .where(leftInSpan(table, spanOf(query, business.timeZone), query.cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('arrival', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = lastBeforeMore(rows);
  // A correction shares its place with what it replaces, so a page ends after the last of them.
  const sharing = last
    ? await db
        .selectFrom(table as 'moneyMoves')
        .selectAll()
        .where('businessId', '=', business.id)
        .where('createdAt', '=', last.createdAt)
        .where('arrival', '=', last.arrival)
        .execute()
    : [];
  const page = [
    ...rows.slice(0, PAGE_SIZE).filter(({ arrival }) => arrival !== last?.arrival),
    ...sharing,
  ];
  return { items: (page as MoneyTables[Table][]).map(toRecord), next: cursorAfter(last) };
}
