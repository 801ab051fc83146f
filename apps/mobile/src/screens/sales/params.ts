import type { Sale, SalesQuery } from '@cashier/core';

export type SalesParams = {
  Payment: undefined;
  Transactions: { filter?: Partial<SalesQuery> } | undefined;
  SaleDetail: { saleId: string };
  SalePayments: { sale: Sale };
  SellingSettings: undefined;
};
