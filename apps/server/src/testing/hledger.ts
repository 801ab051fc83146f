import { execFileSync } from 'node:child_process';
import { parse } from 'csv-parse/sync';
import { expect, type TestContext } from 'vitest';
import which from 'which';
import type { Report } from '@cashier/core';
import type { Client } from './client';

/** CI installs hledger, so there its absence is a failure. */
export function needHledger({ skip }: TestContext): void {
  const isMissing = !which.sync('hledger', { nothrow: true });
  skip(
    isMissing && !process.env.CI,
    'hledger is not installed, so the journal was not read by it.',
  );
}

/** Each account's balance in minor units. hledger refuses an entry that does not balance. */
export function hledgerBalances(journal: string): Map<string, number> {
  const csv = execFileSync('hledger', ['-f', '-', 'balance', '--no-total', '-O', 'csv'], {
    input: journal,
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
  });
  const rows = parse(csv, { from_line: 2 });
  return new Map(
    rows.map(([account, amount]) => [account!, Number(amount!.replace(/[^-\d]/g, ''))]),
  );
}

export async function expectHledgerToAgree(owner: Client, report: Report): Promise<void> {
  const journal = await owner.get(`/exports/books.journal?from=${report.from}&to=${report.to}`);
  const balances = [...hledgerBalances(journal)];
  const under = (prefix: string) =>
    balances.reduce((sum, [account, amount]) => sum + (account.startsWith(prefix) ? amount : 0), 0);
  expect(report).toMatchObject({
    sales: under('revenue:other') - under('revenue'),
    discounts: under('revenue:discounts'),
    cogs: under('expenses:cogs'),
    expenses: under('expenses:operating'),
    stockValuation: under('assets:stock'),
    profit: 0 - under('revenue') - under('expenses'),
  });
  // A debt on its unusual side keeps its account, so hledger has it as a negative amount there.
  const sheet = await owner.get(`/reports/balance?on=${report.to}`);
  expect(sheet).toMatchObject({
    money: under('assets:money'),
    equipment: under('assets:equipment'),
    prepaidParts: { expenses: under('assets:prepaid') },
    drawings: under('equity:drawings'),
    earnings: report.profit - under('equity:earnings'),
    equity: under('assets') + under('liabilities'),
  });
  expect(sheet.receivables - sheet.deposits).toBe(under('assets:receivable'));
  expect(sheet.prepaidParts.overpaid - sheet.payables - sheet.loans - sheet.tax).toBe(
    under('liabilities'),
  );
}
