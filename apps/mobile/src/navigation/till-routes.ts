import type { SalesQuery } from '@cashier/core';
import { PaymentScreen } from '@/screens/detail/payment-screen';
import { TransactionsScreen } from '@/screens/detail/transactions-screen';
import { SaleDetailScreen } from '@/screens/detail/sale-detail-screen';
import type { RouteTable } from './types';

export type TillParams = {
  Payment: undefined;
  Transactions: { filter?: Partial<SalesQuery> } | undefined;
  SaleDetail: { saleId: string };
};

export const tillRoutes: RouteTable<TillParams> = {
  Payment: { screen: PaymentScreen },
  Transactions: { screen: TransactionsScreen },
  SaleDetail: { screen: SaleDetailScreen },
};
