import {
  compareText,
  journalEntries,
  rankItems,
  subtractMoney,
  type Business,
  type ExportFile,
  type JournalEntry,
  type Period,
} from '@cashier/core';
import type { Database } from '../db/database';
import { listExpenses } from '../expenses/list-expenses';
import { loadItemSales } from '../reports/item-sales';
import { loadPeriodTotals } from '../reports/period-totals';
import { loadStockOnHand } from '../reports/stock-on-hand';
import { amounts, csvFile, type CsvRow } from './csv';
import { JOURNAL_HEADER, journalPages, journalText } from './journal-export';
import { SALES_HEADER, salesPages } from './sales-export';

type Reader<Result> = (database: Database, business: Business, period: Period) => Result;
type Pages = Reader<AsyncGenerator<CsvRow[]>>;

const itemPages: Pages = async function* (database, business, period) {
  const items = await database.read((db) => loadItemSales(db, business.id, period));
  yield rankItems(items, ({ sales }) => sales).map(({ name, qty, sales, cogs }) => [
    ...[name, qty],
    ...amounts(sales, cogs, subtractMoney(sales, cogs)),
  ]);
};

const stockPages: Pages = async function* (database, business, { to }) {
  const stock = await database.read((db) => loadStockOnHand(db, business, to));
  yield stock
    .sort((a, b) => compareText(a.name, b.name))
    .map(({ name, qty, avgCost, value }) => [to, name, qty, ...amounts(avgCost, value)]);
};

const expensePages: Pages = async function* (database, business, period) {
  let cursor: string | undefined;
  do {
    const page = await database.read((db) => listExpenses(db, business.id, { ...period, cursor }));
    yield page.items.map(({ date, category, amount, note }) => [
      date,
      category,
      ...amounts(amount),
      note,
    ]);
    cursor = page.next ?? undefined;
  } while (cursor);
};

const loadJournal: Reader<Promise<Iterable<JournalEntry>>> = async (database, business, period) =>
  journalEntries(await database.read((db) => loadPeriodTotals(db, business.id, period)));

function csv(header: readonly string[], pages: Pages): Reader<AsyncGenerator<string>> {
  return (database, business, period) =>
    csvFile(business.currency, header, pages(database, business, period));
}

/** Each export as a stream of text. */
export const EXPORTS: Record<ExportFile, Reader<AsyncGenerator<string>>> = {
  'sales.csv': csv(SALES_HEADER, salesPages),
  'items.csv': csv(['item', 'qty', 'sales', 'cogs', 'gross profit'], itemPages),
  'expenses.csv': csv(['date', 'category', 'amount', 'note'], expensePages),
  'stock.csv': csv(['date', 'item', 'qty', 'average cost', 'value'], stockPages),
  'journal.csv': csv(JOURNAL_HEADER, async function* (...scope) {
    yield* journalPages(await loadJournal(...scope));
  }),
  async *'books.journal'(database, business, period) {
    yield* journalText(await loadJournal(database, business, period), business.currency);
  },
};
