import {
  addMoney,
  apportion,
  fromMicros,
  groupBy,
  multiplyMoney,
  NO_MONEY,
  subtractMoney,
  wallClockAt,
  type Business,
  type Period,
} from '@cashier/core';
import { sql } from 'kysely';
import { spanOf } from '../books/paging';
import { utcOffsetAt } from '../business/time-zone';
import type { Database } from '../db/database';
import { prepared } from '../db/prepared';
import { findLines, fitPage } from '../sales/sale-store';
import type { SaleLineRow, SaleRow } from '../sales/tables';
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
function rowsOf(sale: SaleRow, lines: SaleLineRow[], cashier: string, timeZone: string): CsvRow[] {
  const when = wallClockAt(sale.createdAt, utcOffsetAt(sale.createdAt, timeZone)).split('T');
  const isVoided = sale.voidedAt !== null;
  const about = [
    ...when,
    sale.number,
    cashier,
    sale.paymentMethod,
    isVoided ? 'voided' : 'completed',
  ];
  const taxShares = apportion(
    sale.tax,
    lines.map(({ sales }) => sales),
  );
  return lines.map(({ name, qty: micros, unitPrice, sales, lineCost }, index) => {
    const qty = fromMicros(micros);
    const amount = multiplyMoney(unitPrice, qty);
    const tax = taxShares[index] ?? NO_MONEY;
    const collected = addMoney(sales, tax);
    const counted = [amount, subtractMoney(amount, sales), sales, tax, collected, lineCost];
    const figures = isVoided ? [...counted.fill(NO_MONEY), collected] : [...counted, NO_MONEY];
    return [...about, name, qty, ...amounts(unitPrice, ...figures), sale.voidReason ?? ''];
  });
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
    const { sales, lines }: { sales: SaleRow[]; lines: SaleLineRow[] } = await database.read(
      async (db) => {
        const { sales } = fitPage(await findSalesAfter(db, place), SALES_AT_A_TIME);
        const arrivals = sales.map(({ arrival }) => arrival);
        return { sales, lines: await findLines(db, arrivals, { businessId }) };
      },
    );
    const linesBySale = groupBy(lines, 'arrival');
    yield sales.flatMap((sale) =>
      rowsOf(sale, linesBySale.get(sale.arrival) ?? [], names.get(sale.memberId) ?? '', timeZone),
    );
    after = sales.at(-1);
  }
}
