import type { StockRecord } from '@cashier/core';

type EntryParams = { productId: string; corrected?: StockRecord };

export type StockParams = {
  Stock: undefined;
  StockIn: Partial<EntryParams> | undefined;
  StockOut: EntryParams;
  StockCount: EntryParams;
  Batch: EntryParams;
  CountSheet: undefined;
  CountReview: undefined;
  ShoppingList: undefined;
  Purchases: undefined;
  Purchase: { corrected?: StockRecord } | undefined;
  StockRecord: { id: string };
  StockHistory: { productId: string };
};
