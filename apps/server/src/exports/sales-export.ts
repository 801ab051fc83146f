import { lineFigures, type Business, type Period, type Sale } from '@cashier/core';
import { sql } from 'kysely';
import { spanOf } from '../books/paging';
import { wallClockIn } from '../business/time-zone';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import { fitPage, withLines } from '../sales/sale-store';
import type { SaleRow } from '../sales/tables';
import { amounts, type CsvRow } from './csv';

// Few enough that a sale which arrives meanwhile hardly waits.
const SALES_AT_A_TIME = 25;

export const SALES_HEADER = [
  ...['date', 'time', 'number', 'cashier', 'payment', 'status', 'item', 'qty', 'unit price'],
  ...['amount', 'discount', 'sales', 'tax', 'collected', 'cogs', 'voided', 'void reason'],
];

const findSalesAfter = prepared(
  (db, p: { businessId: string; createdAt: number; arrival: number; end: number }) =>
    db
      .selectFrom('sales')
      .selectAll()
      .where('businessId', '=', p.businessId)
      .where(sql<boolean>`("createdAt", "arrival") > (${p.createdAt}, ${p.arrival})`)
      .where('createdAt', '<', p.end)
      .orderBy('createdAt')
      .orderBy('arrival')
      .limit(sql.lit(SALES_AT_A_TIME)),
);

/** A row for each line. A voided sale shows only under `voided`, so that every column adds up. */
function rowsOf(sale: Sale, cashier: string, timeZone: string): CsvRow[] {
  const when = wallClockIn(Date.parse(sale.createdAt), timeZone).split('T');
  const about = [...when, sale.number, cashier, sale.paymentMethod, sale.status];
  return lineFigures(sale).map(({ line, grossSales, discounts, sales, tax, ...rest }) => [
    ...[...about, line.name, line.qty],
    ...amounts(line.unitPrice, grossSales, discounts, sales, tax),
    ...amounts(rest.collected, rest.cogs, rest.voided),
    sale.voidReason ?? '',
  ]);
}

/** Oldest first. Each page is its own short read, so a slow download holds nothing open. */
export async function* salesPages(
  database: Database,
  { id: businessId, timeZone }: Business,
  period: Period,
): AsyncGenerator<CsvRow[]> {
  const members = await database.read((db) =>
    db.selectFrom('members').selectAll().where('businessId', '=', businessId).execute(),
  );
  const names = new Map(members.map(({ id, displayName }) => [id, displayName]));
  const { start, end } = spanOf(period, timeZone);
  let after: Pick<SaleRow, 'createdAt' | 'arrival'> | undefined = { createdAt: start, arrival: 0 };
  while (after) {
    const place = { businessId, createdAt: after.createdAt, arrival: after.arrival, end };
    const { rows, sales }: { rows: SaleRow[]; sales: Sale[] } = await database.read(async (db) => {
      const { sales: rows } = fitPage(await findSalesAfter(db, place), SALES_AT_A_TIME);
      return { rows, sales: await withLines(db, rows) };
    });
    yield sales.flatMap((sale) => rowsOf(sale, names.get(sale.memberId) ?? '', timeZone));
    after = rows.at(-1);
  }
}
