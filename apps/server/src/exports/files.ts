import {
  compareText,
  EXPENSE_COLUMNS,
  ITEM_COLUMNS,
  rankItems,
  STOCK_COLUMNS,
  type Business,
  type Column,
  type Expense,
  type ItemSales,
  type ItemStock,
  type ExportFile,
  type JournalEntry,
  type Period,
} from '@cashier/core';
import type { Database } from '../db/database';
import { listExpenses } from '../expenses/list-expenses';
import { loadItemSales } from '../reports/item-sales';
import { loadStockOnHand } from '../reports/stock-on-hand';
import { csvFile, csvRowOf, type CsvRow } from './csv';
import { JOURNAL_HEADER, journalPages, journalText, loadJournal } from './journal-export';
import { SALES_HEADER, salesPages } from './sales-export';

type Reader<Result> = (database: Database, business: Business, period: Period) => Result;
type Pages<Row = CsvRow> = Reader<AsyncGenerator<Row[]>>;

const itemPages: Pages<ItemSales> = async function* (database, business, period) {
  const items = await database.read((db) => loadItemSales(db, business, period));
  yield rankItems(items, ({ sales }) => sales);
};

const stockPages: Pages<ItemStock & { date: string }> = async function* (
  database,
  business,
  { to },
) {
  const stock = await database.read((db) => loadStockOnHand(db, business, to));
  yield stock.sort((a, b) => compareText(a.name, b.name)).map((held) => ({ ...held, date: to }));
};

const expensePages: Pages<Expense> = async function* (database, business, period) {
  let cursor: string | undefined;
  do {
    const page = await database.read((db) => listExpenses(db, business.id, { ...period, cursor }));
    yield page.items;
    cursor = page.next ?? undefined;
  } while (cursor);
};

const readJournal: Reader<Promise<Iterable<JournalEntry>>> = (database, business, period) =>
  database.read((db) => loadJournal(db, business.id, period));

function csv(header: readonly string[], pages: Pages): Reader<AsyncGenerator<string>> {
  return (database, business, period) =>
    csvFile(business.currency, header, pages(database, business, period));
}

function table<Row>(
  described: Record<string, Column<Row>>,
  pages: Pages<Row>,
): Reader<AsyncGenerator<string>> {
  const columns = Object.values(described);
  return csv(
    columns.map(({ heading }) => heading),
    async function* (...scope) {
      for await (const rows of pages(...scope)) yield rows.map((row) => csvRowOf(columns, row));
    },
  );
}

/** Each export as a stream of text. */
export const EXPORTS: Record<ExportFile, Reader<AsyncGenerator<string>>> = {
  'sales.csv': csv(SALES_HEADER, salesPages),
  'items.csv': table(ITEM_COLUMNS, itemPages),
  'expenses.csv': table(EXPENSE_COLUMNS, expensePages),
  'stock.csv': table(STOCK_COLUMNS, stockPages),
  'journal.csv': csv(JOURNAL_HEADER, async function* (...scope) {
    yield* journalPages(await readJournal(...scope));
  }),
  async *'books.journal'(database, business, period) {
    yield* journalText(await readJournal(database, business, period), business.currency);
  },
};
