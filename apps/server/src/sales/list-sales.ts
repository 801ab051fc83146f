import {
  saleNumberKey,
  saleNumberPart,
  SERIAL_DIGITS,
  type Page,
  type Sale,
  type SalesQuery,
} from '@cashier/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import { cursorAfter, leftInSpan, PAGE_SIZE, type Span } from '../books/paging';
import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import { fitPage, withLines } from './sale-store';
import type { SaleRow } from './tables';

type Sales = SelectQueryBuilder<Tables, 'sales', SaleRow>;

/** The sales in a span, newest first. With an item they are found through its lines. */
function salesInOrder(db: Db, businessId: string, span: Span, query: SalesQuery): Sales {
  if (!query.itemId) {
    return db
      .selectFrom('sales')
      .selectAll()
      .where('businessId', '=', businessId)
      .where(leftInSpan('sales', span, query.cursor))
      .orderBy('createdAt', 'desc')
      .orderBy('arrival', 'desc');
  }
  return db
    .selectFrom('saleLines as line')
    .crossJoin('sales')
    .selectAll('sales')
    .where('line.businessId', '=', businessId)
    .where('line.itemId', '=', query.itemId)
    .where(leftInSpan('line', span, query.cursor))
    .where('line.isRepeat', '=', 0)
    .whereRef('sales.businessId', '=', 'line.businessId')
    .whereRef('sales.createdAt', '=', 'line.createdAt')
    .whereRef('sales.arrival', '=', 'line.arrival')
    .orderBy('line.createdAt', 'desc')
    .orderBy('line.arrival', 'desc') as unknown as Sales;
}

/** No index finds the middle of a serial, so this reads the span's sales until a page is full. */
function withNumberPart(sales: Sales, typed: string): Sales {
  const { prefix, digits } = saleNumberPart(typed);
  const zeros = sql.lit('0'.repeat(SERIAL_DIGITS));
  const printed = sql<string>`substr(${zeros}, length("numberSerial") + 1) || "numberSerial"`;
  return sales
    .where(printed, 'like', `%${digits}%`)
    .where(sql`"numberPrefix" || ''`, 'like', `${prefix}%`);
}

function filtered(all: Sales, query: SalesQuery): Sales {
  const { prefix, serial } = saleNumberKey(query.number ?? '');
  let sales = query.numberPart ? withNumberPart(all, query.numberPart) : all;
  if (query.memberId) sales = sales.where('memberId', '=', query.memberId);
  if (query.shiftId) sales = sales.where('shiftId', '=', query.shiftId);
  if (query.status)
    sales = sales.where('voidedAt', query.status === 'voided' ? 'is not' : 'is', null);
  const having = query.having === 'correction' ? 'costCorrection' : query.having;
  if (having) sales = sales.where(having, '<>', sql.lit(0 as never));
  if (serial) sales = sales.where('numberSerial', '=', serial);
  // A serial is far rarer than a prefix, so with both the `||` keeps the search on its index.
  if (prefix) sales = sales.where(sql.raw(`"numberPrefix"${serial ? " || ''" : ''}`), '=', prefix);
  return sales;
}

/** A method finds the sales that are mainly its own, and apart from those the ones it has a part in. */
function byMethod(sales: Sales, { paymentMethod: method }: SalesQuery): Sales[] {
  if (!method) return [sales];
  // Written out as each method's index of split payments has it, or that would not be used.
  const hasPart = sql<boolean>`"paymentMethod" <> ${sql.lit(method)}
    and "payments" like ${sql.lit(`%"method":"${method}"%`)}`;
  return [sales.where('paymentMethod', '=', method), sales.where(hasPart)];
}

export async function listSales(
  db: Db,
  businessId: string,
  span: Span,
  query: SalesQuery,
): Promise<Page<Sale>> {
  const rows: SaleRow[] = [];
  for (const found of byMethod(filtered(salesInOrder(db, businessId, span, query), query), query)) {
    rows.push(...(await found.limit(PAGE_SIZE + 1).execute()));
  }
  rows.sort((a, b) => b.createdAt - a.createdAt || b.arrival - a.arrival);
  const { sales, resumeAfter } = fitPage(rows, PAGE_SIZE);
  return { items: await withLines(db, sales), next: cursorAfter(resumeAfter) };
}
