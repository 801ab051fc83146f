import type { Sale, SalesQuery } from '@cashier/core';

export type SalesParams = {
  Payment: undefined;
  Transactions: { filter?: Partial<SalesQuery> } | undefined;
  SaleDetail: { saleId: string };
  SalePayments: { sale: Sale };
  Refund: { sale: Sale; isWhole?: true };
  RefundDetail: { saleId: string; refundId: string; isNew?: boolean };
  SellingSettings: undefined;
};
