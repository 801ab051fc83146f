import {
  addMoney,
  divideMoney,
  NO_MONEY,
  NO_QUANTITY,
  productKind,
  stockWorth,
  subtractMoney,
  subtractQuantity,
  type Product,
  type StockMove,
  type StockState,
} from '@cashier/core';

type Worked = 'qtyAfter' | 'avgCostAfter' | 'term' | 'bookedValue' | 'difference';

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

/** A stock-in, a batch, or a count that someone entered. A sale is voided instead. */
export function canCancel({ type, cancelled, reason }: ShownMove): boolean {
  if (cancelled) return false;
  return type === 'stock_in' || type === 'production' || (type === 'adjust' && reason !== null);
}

/** A batch is corrected from the product that it made, not from an ingredient. */
export function canCorrect(move: ShownMove, product: Product): boolean {
  if (!canCancel(move) || !product.trackStock) return false;
  if (move.type !== 'production') return true;
  return (move.qty ?? 0) > 0 && productKind(product) === 'made_ahead';
}

/** The stock that a move found, worked back from what it left; unknown until it is sent. */
export function stockBefore(move: ShownMove): StockState | undefined {
  const { qty: change = NO_QUANTITY, qtyAfter, avgCostAfter = NO_MONEY } = move;
  const { bookedValue = NO_MONEY, difference = NO_MONEY } = move;
  if (qtyAfter === undefined) return undefined;
  const qty = subtractQuantity(qtyAfter, change);
  const worthAfter = stockWorth({ qty: qtyAfter, avgCost: avgCostAfter });
  const worth = subtractMoney(worthAfter, addMoney(bookedValue, difference));
  return { qty, avgCost: qty > 0 ? divideMoney(worth, qty) : NO_MONEY, hasReceived: true };
}

export function stockOf({ stockQty, avgCost = NO_MONEY, hasReceived }: Product): StockState {
  return { qty: stockQty, avgCost, hasReceived };
}
