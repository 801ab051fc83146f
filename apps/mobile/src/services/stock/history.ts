import {
  averageOf,
  EMPTY_STOCK,
  NO_MONEY,
  NO_QUANTITY,
  productKind,
  stockWorth,
  subtractMoney,
  subtractQuantity,
  sumMoney,
  type Product,
  type StockMove,
  type StockState,
} from '@cashier/core';

type Worked =
  | 'qtyAfter'
  | 'avgCostAfter'
  | 'exactAvgCostAfter'
  | 'hasReceived'
  | 'term'
  | 'bookedValue'
  | 'unentered'
  | 'difference'
  | 'entered';

/** A move from the server, or an unsent one, which lacks what the ledger has yet to work out. */
export type ShownMove = Omit<StockMove, Worked | 'qty'> &
  Partial<Pick<StockMove, Worked | 'qty'>> & { isCancelling?: boolean };

export const stockMoveList = {
  recordOf: ({ refId }: ShownMove): string => refId,
  undone: (move: ShownMove): ShownMove =>
    move.cancelled || move.type === 'void'
      ? move
      : { ...move, cancelled: true, isCancelling: true },
};

/** A delivery, a batch, a stock out, or a count that someone entered. A sale is voided instead. */
export function canCancel({ type, cancelled, reason }: ShownMove): boolean {
  if (cancelled) return false;
  return (
    ['stock_in', 'production', 'stock_out'].includes(type) || (type === 'adjust' && reason !== null)
  );
}

/** A batch is corrected from the product that it made, not from an ingredient. */
export function canCorrect(move: ShownMove, product: Product): boolean {
  if (!canCancel(move) || !product.trackStock) return false;
  if (move.type === 'stock_out' || move.entered?.kind === 'stock.purchase') return false;
  if (move.type !== 'production') return true;
  return (move.qty ?? 0) > 0 && productKind(product) === 'made_ahead';
}

/** The stock that a move found, worked back from what it left; unknown until it is sent. */
export function stockBefore(move: ShownMove): StockState | undefined {
  const { qty: change = NO_QUANTITY, qtyAfter, exactAvgCostAfter = NO_MONEY } = move;
  const { bookedValue = NO_MONEY, unentered = NO_MONEY, difference = NO_MONEY } = move;
  if (qtyAfter === undefined) return undefined;
  const qty = subtractQuantity(qtyAfter, change);
  const worthAfter = stockWorth({ qty: qtyAfter, average: exactAvgCostAfter });
  const worth = subtractMoney(worthAfter, sumMoney([bookedValue, unentered, difference]));
  const average = qty > 0 ? averageOf(worth, qty) : NO_MONEY;
  return { ...EMPTY_STOCK, qty, average, hasReceived: true };
}

/** A device does not know a product's shortfall, nor the loss of its last count. */
export function stockOf({ stockQty, avgCost, exactAvgCost, hasReceived }: Product): StockState {
  const average = exactAvgCost ?? avgCost ?? NO_MONEY;
  return { ...EMPTY_STOCK, qty: stockQty, average, hasReceived };
}
