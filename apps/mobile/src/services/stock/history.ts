import {
  deliveryUnitCost,
  EMPTY_STOCK,
  entryOfRecord,
  movesOfEntry,
  negateQuantity,
  NO_MONEY,
  reasonOf,
  roundAverage,
  type Costing,
  type LedgerEntry,
  type Product,
  type StockMove,
  type StockRecord,
  type StockState,
} from '@cashier/core';

type Worked =
  | 'qty'
  | 'qtyAfter'
  | 'avgCostAfter'
  | 'exactAvgCostAfter'
  | 'hasReceived'
  | 'term'
  | 'bookedValue'
  | 'unentered'
  | 'difference';

/** A move from the server, or one of the device's, which lacks what only the ledger works out. */
export type ShownMove = Omit<StockMove, Worked> & Partial<Pick<StockMove, Worked>>;

export const stockMoveList = {
  recordOf: ({ refId }: ShownMove): string => refId,
  undone: (move: ShownMove): ShownMove =>
    move.type === 'void' ? move : { ...move, cancelled: true },
};

export const NO_FIGURES = { countedQty: null, unitCost: null, totalCost: null } as const;

function figuresOf(entry: LedgerEntry): Partial<ShownMove> {
  if (entry.effect === 'count') return { countedQty: entry.countedQty };
  if (entry.effect === 'issue') return { qty: negateQuantity(entry.qty) };
  if (entry.effect !== 'receive') return {};
  const { qty, cost } = entry;
  const totalCost = 'totalCost' in cost ? cost.totalCost : null;
  return { qty, unitCost: roundAverage(deliveryUnitCost(qty, cost)), totalCost };
}

/** A record's rows in the history, as far as the device can tell them. */
export function movesOfRecord(record: StockRecord, costing: Costing): ShownMove[] {
  const { id: refId, memberId, createdAt, cancelledAt } = record;
  const entered = entryOfRecord(record);
  return movesOfEntry(entered, costing).map(({ productId, type, entry }) => ({
    ...{ id: `${refId} ${productId}`, productId, type, refId, memberId, createdAt },
    ...NO_FIGURES,
    ...figuresOf(entry),
    reason: reasonOf(entered.payload),
    cancelled: cancelledAt !== null,
    entered: record,
  }));
}

/** A device does not know a product's shortfall, nor the loss of its last count. */
export function stockOf({ stockQty, avgCost, exactAvgCost, hasReceived }: Product): StockState {
  const average = exactAvgCost ?? avgCost ?? NO_MONEY;
  return { ...EMPTY_STOCK, qty: stockQty, average, hasReceived };
}
