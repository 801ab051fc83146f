import type { RouteTable } from '@/navigation/types';
import { BatchScreen } from './batch-screen';
import type { StockParams } from './params';
import { StockCountScreen } from './stock-count-screen';
import { StockHistoryScreen } from './stock-history-screen';
import { StockInScreen } from './stock-in-screen';
import { StockScreen } from './stock-screen';

export const stockRoutes: RouteTable<StockParams> = {
  Stock: { screen: StockScreen },
  StockIn: { screen: StockInScreen, permission: 'moveStock' },
  StockCount: { screen: StockCountScreen, permission: 'moveStock' },
  Batch: { screen: BatchScreen, permission: 'moveStock' },
  StockHistory: { screen: StockHistoryScreen, permission: 'seeBooks' },
};
