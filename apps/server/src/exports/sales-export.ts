import {
  addMoney,
  fromMicros,
  groupBy,
  lineAmount,
  lineFigures,
  NO_MONEY,
  refundLineFigures,
  type Moment,
  type SoldRow,
} from '@cashier/core';
import { sql } from 'kysely';
import { spanOf } from '../books/paging';
import { wallClockIn } from '../business/time-zone';
import type { Db } from '../db/database';
import { prepared, preparedIn } from '../db/prepared';
import { standing, type At } from '../ledger/moments';
import { findSales, fitPage, withLines } from '../sales/sale-store';
import { storedPayments } from '../sales/stored-payments';
import type { SaleRow } from '../sales/tables';
import { loadWords, type ExportScope, type Pages, type Words } from './scope';

// Few enough that a sale which arrives meanwhile hardly waits.
const AT_A_TIME = 32;

type After = At & { end: number };

const nextOf = (db: Db, table: 'sales' | 'refunds', after: After) =>
  db
    .selectFrom(table)
    .where(standing('>', after))
    .where('createdAt', '<', after.end)
    .orderBy('createdAt')
    .orderBy('arrival')
    .limit(sql.lit(AT_A_TIME));

// Handing values over is the dearest part of an export, so it reads only the columns that it needs.
const findSalesAfter = prepared((db, after: After) =>
  nextOf(db, 'sales', after)
    .select(['createdAt', 'arrival', 'lineCount', 'number', 'memberId', 'customerId'])
    .select(['paymentMethod', 'payments', 'total', 'voidedAt', 'voidReason'])
    .select(['discount', 'service', 'rounding', 'tax', 'taxIncluded']),
);

const findLines = preparedIn((db, arrivals: number[], p: { businessId: string }) =>
  db
    .selectFrom('saleLines')
    .select(['arrival', 'name', 'unit', 'qty', 'unitPrice', 'lineCost', 'costCorrection'])
    .where('businessId', '=', p.businessId)
    .where('arrival', 'in', arrivals)
    .orderBy('arrival')
    .orderBy('position'),
);

const findRefundsAfter = prepared((db, after: After) =>
  nextOf(db, 'refunds', after).select(['createdAt', 'arrival', 'id', 'memberId', 'saleId']),
);

interface Wording {
  words: Words;
  timeZone: string;
}

/** Makes the rows of some records, and says which was the last. */
type Reader = (
  db: Db,
  after: After,
  wording: Wording,
) => Promise<{ rows: SoldRow[]; last?: Moment }>;

function aboutOf(
  sale: Pick<SaleRow, 'number' | 'customerId'>,
  record: Pick<SaleRow, 'createdAt' | 'memberId'>,
  { payment, status, reason }: Record<'payment' | 'status' | 'reason', string>,
  { words, timeZone }: Wording,
): SoldRow['about'] {
  const [date = '', time = ''] = wallClockIn(record.createdAt, timeZone).split('T');
  const [cashier, customer] = [words.name(record.memberId), words.name(sale.customerId)];
  return { date, time, number: sale.number, cashier, customer, payment, status, reason };
}

/** A voided sale shows only under `voided`, so that every column adds up. */
const readSales: Reader = async (db, after, wording) => {
  const { code } = wording.words;
  const { sales } = fitPage(await findSalesAfter(db, after), AT_A_TIME);
  const arrivals = sales.map(({ arrival }) => arrival);
  const linesOf = groupBy(await findLines(db, arrivals, after), 'arrival');
  const rows = sales.flatMap((sale) => {
    const { customerId, discount, service, rounding, tax } = sale;
    const status = sale.voidedAt === null ? 'completed' : 'voided';
    const payments = storedPayments(sale);
    const payment = [...new Set(payments.map(({ method }) => code(method)))].join('+');
    const outcome = { payment, status: code(status), reason: sale.voidReason ?? '' };
    const about = aboutOf(sale, sale, outcome, wording);
    const lines = (linesOf.get(sale.arrival) ?? []).map((line) =>
      Object.assign(line, { qty: fromMicros(line.qty) }),
    );
    const taxIncluded = sale.taxIncluded === 1;
    return lineFigures({
      status,
      payments,
      customerId,
      discount,
      service,
      rounding,
      tax,
      taxIncluded,
      lines,
    }).map((figures) => {
      const amount = status === 'voided' ? NO_MONEY : lineAmount(figures.line);
      return { about, figures, qty: figures.line.qty, amount };
    });
  });
  return { rows, last: sales.at(-1) };
};

const readRefunds: Reader = async (db, after, wording) => {
  const { code } = wording.words;
  const found = await findRefundsAfter(db, after);
  const sold = await findSales(
    db,
    after.businessId,
    found.map(({ saleId }) => saleId),
  );
  const sales = new Map((await withLines(db, sold)).map((sale) => [sale.id, sale]));
  const rows = found.flatMap((row) => {
    const sale = sales.get(row.saleId);
    const refund = sale?.refunds.find(({ id }) => id === row.id);
    if (!sale || !refund) return [];
    const outcome = { payment: code(refund.method), status: code('refund'), reason: refund.reason };
    const about = aboutOf(sale, row, outcome, wording);
    return refundLineFigures(sale, refund).map((figures) => {
      const amount = addMoney(figures.itemSales, sale.taxIncluded ? figures.tax : NO_MONEY);
      return { about, figures, qty: figures.qty, amount };
    });
  });
  return { rows, last: found.at(-1) };
};

async function* oldestFirst(
  scope: ExportScope,
  read: Reader,
  words: Words,
): AsyncGenerator<SoldRow[]> {
  const { id: businessId, timeZone } = scope.business;
  const { start, end } = spanOf(scope.period, timeZone);
  for (let last: Moment | undefined = { createdAt: start, arrival: 0 }; last;) {
    const after: After = { businessId, createdAt: last.createdAt, arrival: last.arrival, end };
    const page = await scope.database.read((db) => read(db, after, { words, timeZone }));
    yield page.rows;
    last = page.last;
  }
}

/** A row for each line: the period's sales, and then its refunds. */
export const soldPages: Pages<SoldRow> = async function* (scope) {
  const words = await loadWords(scope);
  yield* oldestFirst(scope, readSales, words);
  yield* oldestFirst(scope, readRefunds, words);
};
