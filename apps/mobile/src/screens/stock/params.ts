import type { ShownMove } from '@/services/stock/history';

type MoveParams = { productId: string; corrected?: ShownMove };

export type StockParams = {
  Stock: undefined;
  StockIn: Partial<MoveParams> | undefined;
  StockCount: MoveParams;
  Batch: MoveParams;
  StockHistory: { productId: string };
};
