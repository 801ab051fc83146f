import type { RouteTable } from '@/navigation/types';
import type { SalesParams } from './params';
import { PaymentScreen } from './payment-screen';
import { SaleDetailScreen } from './sale-detail-screen';
import { TransactionsScreen } from './transactions-screen';

export const salesRoutes: RouteTable<SalesParams> = {
  Payment: { screen: PaymentScreen },
  Transactions: { screen: TransactionsScreen },
  SaleDetail: { screen: SaleDetailScreen },
};
