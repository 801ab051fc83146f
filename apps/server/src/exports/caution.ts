import { uncountedAccounts, type BalanceSheet, type ReportName } from '@cashier/core';

/** What a file must say beside the money that its period ends with. */
export const moneyCaution = (closing: BalanceSheet): ReportName | undefined =>
  uncountedAccounts(closing).length > 0 ? 'uncounted' : undefined;
