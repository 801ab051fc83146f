import {
  isStandardAccount,
  journalEntries,
  shiftDate,
  STANDARD_ACCOUNTS,
  toMajorUnits,
  toMoney,
  type JournalEntry,
  type Period,
} from '@cashier/core';
import { loadBalances, loadTotals } from '../books/read-totals';
import type { Db } from '../db/database';
import { loadNames } from '../money/places';
import { amounts, type CsvRow } from './csv';

const ACCOUNT_WIDTH = 36;
const AMOUNT_WIDTH = 16;

export const JOURNAL_HEADER = ['date', 'description', 'account', 'debit', 'credit'];

/** Namesakes are told apart by the start of their ids. The standard accounts keep their ids. */
function distinctNames(names: Map<string, string>): [id: string, name: string][] {
  const added = [...names].filter(([id]) => !isStandardAccount(id));
  const bearers = new Map<string, number>(STANDARD_ACCOUNTS.map((id) => [id, 1]));
  for (const [, name] of added) bearers.set(name, (bearers.get(name) ?? 0) + 1);
  return added.map(([id, name]) => [
    id,
    bearers.get(name) === 1 ? name : `${name} ${id.slice(0, 8)}`,
  ]);
}

export async function loadJournal(
  db: Db,
  businessId: string,
  period: Period,
): Promise<Iterable<JournalEntry>> {
  return journalEntries({
    from: period.from,
    opening: await loadBalances(db, businessId, shiftDate(period.from, -1), 'each'),
    totals: await loadTotals(db, businessId, period, 'daily'),
    names: new Map([
      ...distinctNames(await loadNames(db, businessId, 'contacts')),
      ...distinctNames(await loadNames(db, businessId, 'moneyAccounts')),
    ]),
  });
}

export function* journalPages(entries: Iterable<JournalEntry>): Generator<CsvRow[]> {
  for (const { date, description, postings } of entries) {
    yield postings.map(({ account, amount }) => [
      ...[date, description, account],
      ...amounts(toMoney(Math.max(amount, 0)), toMoney(Math.max(-amount, 0))),
    ]);
  }
}

/**
 * The plain text that hledger and Ledger read. The opening entry assigns balances, so it changes
 * nothing where the file follows that of the period before.
 */
export function* journalText(
  entries: Iterable<JournalEntry>,
  currency: string,
  comment?: string,
): Generator<string> {
  yield `; Amounts are in ${currency}, with a dot before the decimals.\n`;
  if (comment) yield `; ${comment}\n`;
  for (const { date, description, postings, isOpening } of entries) {
    const lines = postings.map(({ account, amount }, index) => {
      if (isOpening && index === postings.length - 1) return `    ${account}\n`;
      const figure = `${isOpening ? '= ' : ''}${toMajorUnits(amount, currency)}`;
      return `    ${account.padEnd(ACCOUNT_WIDTH)}  ${figure.padStart(AMOUNT_WIDTH)} ${currency}\n`;
    });
    yield `\n${date} ${description}\n${lines.join('')}`;
  }
}
