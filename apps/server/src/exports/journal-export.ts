import { toMajorUnits, toMoney, type JournalEntry } from '@cashier/core';
import { amounts, type CsvRow } from './csv';

const ACCOUNT_WIDTH = 36;
const AMOUNT_WIDTH = 16;

export const JOURNAL_HEADER = ['date', 'description', 'account', 'debit', 'credit'];

export function* journalPages(entries: Iterable<JournalEntry>): Generator<CsvRow[]> {
  for (const { date, description, postings } of entries) {
    yield postings.map(({ account, amount }) => [
      ...[date, description, account],
      ...amounts(toMoney(Math.max(amount, 0)), toMoney(Math.max(-amount, 0))),
    ]);
  }
}

/** The plain text that hledger and Ledger read. */
export function* journalText(entries: Iterable<JournalEntry>, currency: string): Generator<string> {
  yield `; Amounts are in ${currency}, with a dot before the decimals.\n`;
  for (const { date, description, postings } of entries) {
    const lines = postings.map(({ account, amount }) => {
      const figure = toMajorUnits(amount, currency).padStart(AMOUNT_WIDTH);
      return `    ${account.padEnd(ACCOUNT_WIDTH)}  ${figure} ${currency}\n`;
    });
    yield `\n${date} ${description}\n${lines.join('')}`;
  }
}
