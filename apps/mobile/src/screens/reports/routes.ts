import type { RouteTable } from '@/navigation/types';
import { FigureScreen } from './figure-screen';
import { ItemProfitScreen } from './item-profit-screen';
import { MonthsScreen } from './months-screen';
import type { ReportsParams } from './params';
import { StatementsScreen } from './statements-screen';
import { TaxScreen } from './tax-screen';

export const reportsRoutes: RouteTable<ReportsParams> = {
  Figure: { screen: FigureScreen, permission: 'seeBooks' },
  Statements: { screen: StatementsScreen, permission: 'seeBooks' },
  Months: { screen: MonthsScreen, permission: 'seeBooks' },
  Tax: { screen: TaxScreen, permission: 'seeBooks' },
  ItemProfit: { screen: ItemProfitScreen, permission: 'seeBooks' },
};
