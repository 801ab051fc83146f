import type { RouteTable } from '@/navigation/types';
import type { SalesParams } from './params';
import { PaymentScreen } from './payment-screen';
import { RefundDetailScreen } from './refund-detail-screen';
import { RefundScreen } from './refund-screen';
import { SaleDetailScreen } from './sale-detail-screen';
import { SalePaymentsScreen } from './sale-payments-screen';
import { SellingSettingsScreen } from './selling-settings-screen';
import { TransactionsScreen } from './transactions-screen';

export const salesRoutes: RouteTable<SalesParams> = {
  Payment: { screen: PaymentScreen },
  Transactions: { screen: TransactionsScreen },
  SaleDetail: { screen: SaleDetailScreen },
  SalePayments: { screen: SalePaymentsScreen, permission: 'recordMoney' },
  Refund: { screen: RefundScreen },
  RefundDetail: { screen: RefundDetailScreen },
  SellingSettings: { screen: SellingSettingsScreen, permission: 'manageBusiness' },
};
