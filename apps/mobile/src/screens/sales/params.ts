import type { SalesQuery } from '@cashier/core';

export type SalesParams = {
  Payment: undefined;
  Transactions: { filter?: Partial<SalesQuery> } | undefined;
  SaleDetail: { saleId: string };
};
