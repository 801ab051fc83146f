import {
  comparativePeriod,
  shiftDate,
  type BalanceSheet,
  type Debt,
  type Period,
  type Report,
} from '@cashier/core';
import { debtsOn } from './money-rows';
import type { Reads } from './traced-row';

export interface FormalBooks {
  report: Report;
  before: Report;
  balance: BalanceSheet;
  /** At the end of the day before the period. */
  opening: BalanceSheet;
  debts: Debt[];
}

const MOST_TRIES = 3;

/** All that the formal statements show. It is read again if a sale came between two of its parts. */
export async function readFormalBooks(
  reads: Reads,
  period: Period,
  tries = MOST_TRIES,
): Promise<FormalBooks> {
  const [report, balance, before, opening, debts] = await Promise.all([
    reads.report(period),
    reads.balanceSheet(period.to),
    reads.report(comparativePeriod(period)),
    reads.balanceSheet(shiftDate(period.from, -1)),
    debtsOn(reads, period.to),
  ]);
  const agrees =
    balance.earnings - opening.earnings === report.profit &&
    balance.stock === report.stockValuation;
  if (agrees || tries <= 1) return { report, before, balance, opening, debts };
  return readFormalBooks(reads, period, tries - 1);
}
