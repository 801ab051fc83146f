import type { RouteTable } from '@/navigation/types';
import { FigureScreen } from './figure-screen';
import { ItemProfitScreen } from './item-profit-screen';
import type { ReportsParams } from './params';

export const reportsRoutes: RouteTable<ReportsParams> = {
  Figure: { screen: FigureScreen, permission: 'seeBooks' },
  ItemProfit: { screen: ItemProfitScreen, permission: 'seeBooks' },
};
