import type { Figure, Period } from '@cashier/core';

export type ReportsParams = {
  Figure: { figure: Figure; period: Period };
  ItemProfit: { period: Period };
};
