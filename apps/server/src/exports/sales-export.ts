import {
  addMoney,
  lineAmount,
  lineFigures,
  NO_MONEY,
  refundLineFigures,
  type Moment,
  type Sale,
  type SoldRow,
} from '@cashier/core';
import { sql } from 'kysely';
import { spanOf } from '../books/paging';
import { wallClockIn } from '../business/time-zone';
import type { Db } from '../db/database';
import { findsById } from '../db/find-by-id';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';
import { fitPage, withLines } from '../sales/sale-store';
import { loadWords, type ExportScope, type Pages, type Words } from './scope';

// Few enough that a sale which arrives meanwhile hardly waits.
const AT_A_TIME = 25;

type After = Moment & { businessId: string; end: number };

const findsAfter = <Table extends 'sales' | 'refunds'>(table: Table) =>
  prepared((db, p: After) =>
    db
      .selectFrom(table as 'sales')
      .selectAll()
      .where('businessId', '=', p.businessId)
      .where(sql<boolean>`("createdAt", "arrival") > (${p.createdAt}, ${p.arrival})`)
      .where('createdAt', '<', p.end)
      .orderBy('createdAt')
      .orderBy('arrival')
      .limit(sql.lit(AT_A_TIME))
      .$castTo<Tables[Table]>(),
  );

const findSalesAfter = findsAfter('sales');
const findRefundsAfter = findsAfter('refunds');
const findSales = findsById('sales');

/** Makes the rows of some records, and says which was the last. */
type Reader = (
  db: Db,
  after: After,
  words: Words,
  timeZone: string,
) => Promise<{ rows: SoldRow[]; last?: Moment }>;

function aboutOf(
  sale: Sale,
  { createdAt, memberId }: Pick<Sale, 'createdAt' | 'memberId'>,
  words: Words,
  timeZone: string,
) {
  const [date = '', time = ''] = wallClockIn(Date.parse(createdAt), timeZone).split('T');
  return {
    date,
    time,
    number: sale.number,
    cashier: words.name(memberId),
    customer: words.name(sale.customerId),
  };
}

/** A voided sale shows only under `voided`, so that every column adds up. */
const readSales: Reader = async (db, after, words, timeZone) => {
  const { sales } = fitPage(await findSalesAfter(db, after), AT_A_TIME);
  const rows = (await withLines(db, sales)).flatMap((sale) => {
    const methods = new Set(sale.payments.map(({ method }) => words.code(method)));
    const about = {
      ...aboutOf(sale, sale, words, timeZone),
      payment: [...methods].join('+'),
      status: words.code(sale.status),
      reason: sale.voidReason ?? '',
    };
    return lineFigures(sale).map((figures) => {
      const amount = sale.status === 'voided' ? NO_MONEY : lineAmount(figures.line);
      return { about, figures, qty: figures.line.qty, amount };
    });
  });
  return { rows, last: sales.at(-1) };
};

const readRefunds: Reader = async (db, after, words, timeZone) => {
  const found = await findRefundsAfter(db, after);
  const sold = await findSales(
    db,
    after.businessId,
    found.map(({ saleId }) => saleId),
  );
  const sales = new Map((await withLines(db, sold)).map((sale) => [sale.id, sale]));
  const rows = found.flatMap(({ id, saleId }) => {
    const sale = sales.get(saleId);
    const refund = sale?.refunds.find((each) => each.id === id);
    if (!sale || !refund) return [];
    const about = {
      ...aboutOf(sale, refund, words, timeZone),
      payment: words.code(refund.method),
      status: words.code('refund'),
      reason: refund.reason,
    };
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
    const page = await scope.database.read((db) => read(db, after, words, timeZone));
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
