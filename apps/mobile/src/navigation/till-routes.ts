import type { SalesQuery } from '@cashier/core';
import { TransactionsScreen } from '@/screens/detail/transactions-screen';
import { SaleDetailScreen } from '@/screens/detail/sale-detail-screen';
import type { RouteTable } from './types';

export type TillParams = {
  Transactions: { filter?: Partial<SalesQuery> } | undefined;
  SaleDetail: { saleId: string };
};

export const tillRoutes: RouteTable<TillParams> = {
  Transactions: { screen: TransactionsScreen },
  SaleDetail: { screen: SaleDetailScreen },
};
