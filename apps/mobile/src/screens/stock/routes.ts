import type { RouteTable } from '@/navigation/types';
import { BatchScreen } from './batch-screen';
import { CountReviewScreen } from './count-review-screen';
import { CountSheetScreen } from './count-sheet-screen';
import type { StockParams } from './params';
import { PurchaseScreen } from './purchase-screen';
import { PurchasesScreen } from './purchases-screen';
import { ShoppingListScreen } from './shopping-list-screen';
import { StockCountScreen } from './stock-count-screen';
import { StockHistoryScreen } from './stock-history-screen';
import { StockInScreen } from './stock-in-screen';
import { StockOutScreen } from './stock-out-screen';
import { StockRecordScreen } from './stock-record-screen';
import { StockScreen } from './stock-screen';

export const stockRoutes: RouteTable<StockParams> = {
  Stock: { screen: StockScreen },
  StockIn: { screen: StockInScreen, permission: 'moveStock' },
  StockOut: { screen: StockOutScreen, permission: 'moveStock' },
  StockCount: { screen: StockCountScreen, permission: 'moveStock' },
  Batch: { screen: BatchScreen, permission: 'moveStock' },
  CountSheet: { screen: CountSheetScreen, permission: 'moveStock' },
  CountReview: { screen: CountReviewScreen, permission: 'moveStock' },
  ShoppingList: { screen: ShoppingListScreen, permission: 'seeBooks' },
  Purchases: { screen: PurchasesScreen, permission: 'seeBooks' },
  Purchase: { screen: PurchaseScreen, permission: 'moveStock' },
  StockRecord: { screen: StockRecordScreen, permission: 'seeBooks' },
  StockHistory: { screen: StockHistoryScreen, permission: 'seeBooks' },
};
