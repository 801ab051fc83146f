import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { reportNamesIn, type ExportFile, type Language } from '@cashier/core';
import { loadBalanceSheet } from '../reports/statements';
import { moneyCaution } from './caution';
import { csvFile, csvRowOf } from './csv';
import { JOURNAL_HEADER, journalPages, journalText, loadJournal } from './journal-export';
import type { ExportScope } from './scope';
import { expenseTable, itemTable, soldTable, stockTable, type Table } from './tables';
import { bookSheets } from './workbook';
import { workbookFile } from './xlsx';

type Writer = (scope: ExportScope, reader: { language: Language; now: number }) => Readable;

/** SQLite answers without ever waiting, so an export has to make way for other requests itself. */
function textFile(write: (scope: ExportScope) => AsyncIterable<string>): Writer {
  async function* makingWay(scope: ExportScope): AsyncGenerator<string> {
    for await (const piece of write(scope)) {
      if (piece) yield piece;
      await setImmediate();
    }
  }
  return (scope) => Readable.from(makingWay(scope), { objectMode: false });
}

function csv({ columns, pages }: Table): Writer {
  async function* rows(scope: ExportScope) {
    for await (const page of pages(scope)) yield page.map(csvRowOf);
  }
  const header = columns.map(({ heading }) => heading);
  return textFile((scope) => csvFile(scope.business.currency, header, rows(scope)));
}

export const EXPORTS: Record<ExportFile, Writer> = {
  'books.xlsx': (scope, { language, now }) =>
    workbookFile(scope.business.currency, bookSheets(scope, language, now)),
  'sales.csv': csv(soldTable),
  'items.csv': csv(itemTable),
  'expenses.csv': csv(expenseTable),
  'stock.csv': csv(stockTable),
  'journal.csv': textFile(async function* ({ database, business, period }) {
    const entries = await database.read((db) => loadJournal(db, business.id, period));
    yield* csvFile(business.currency, JOURNAL_HEADER, journalPages(entries));
  }),
  'books.journal': textFile(async function* ({ database, business, period }) {
    const { entries, caution } = await database.read(async (db) => ({
      entries: await loadJournal(db, business.id, period),
      caution: moneyCaution(await loadBalanceSheet(db, business, period.to)),
    }));
    yield* journalText(entries, business.currency, caution && reportNamesIn('en')[caution]);
  }),
};
