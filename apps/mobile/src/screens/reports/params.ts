import type { Figure, LocalDate, Period } from '@cashier/core';

export type ReportsParams = {
  Figure: { figure: Figure; period: Period };
  Statements: { period: Period };
  /** Any day of the last month. */
  Months: { to: LocalDate };
  Tax: { year: number };
  ItemProfit: { period: Period };
};
