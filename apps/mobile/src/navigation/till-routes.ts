import type { SalesQuery } from '@cashier/core';
import { PaymentScreen } from '@/screens/detail/payment-screen';
import { ReceiptScreen } from '@/screens/detail/receipt-screen';
import { TransactionsScreen } from '@/screens/detail/transactions-screen';
import { SaleDetailScreen } from '@/screens/detail/sale-detail-screen';
import type { RouteTable } from './types';

export type TillParams = {
  Payment: undefined;
  Receipt: { saleId: string };
  Transactions: { filter?: Partial<SalesQuery> } | undefined;
  SaleDetail: { saleId: string };
};

export const tillRoutes: RouteTable<TillParams> = {
  Payment: { screen: PaymentScreen },
  Receipt: { screen: ReceiptScreen, options: { animation: 'none' } },
  Transactions: { screen: TransactionsScreen },
  SaleDetail: { screen: SaleDetailScreen },
};
