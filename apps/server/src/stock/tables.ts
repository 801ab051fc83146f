import type {
  Average,
  BridgeTerm,
  LocalDate,
  Moment,
  Money,
  MoveType,
  StockRecordKind,
} from '@cashier/core';
import type { Flag } from '../db/values';

// Quantities are stored in whole millionths.

/** A delivery, count, batch or stock out. Its moves follow from it. */
export interface StockRecordRow extends Moment {
  businessId: string;
  id: string;
  /** `close` is the count to zero that goes with turning tracking off. */
  kind: StockRecordKind | 'close';
  memberId: string;
  enteredAt: number;
  /** As it was sent, in JSON. */
  payload: string;
  cancelledAt: number | null;
  cancelledBy: string | null;
  cancelReason: string | null;
  replacedBy: string | null;
  changeSeq: number;
}

/** Core's `StockState`. */
export interface StateColumns {
  qtyAfter: number;
  avgCostAfter: Average;
  hasReceived: Flag;
  shortfall: Money;
  countLoss: Money;
}

/** Where a product's ledger ends. Every product has one, tracked or not. */
export interface StockLevelRow extends StateColumns {
  businessId: string;
  id: string;
  lastMoveAt: number | null;
  /** The product's `avgCost` as devices see it, which may come from its recipe. */
  shownCost: Average;
  changeSeq: number;
}

/** A move stands at the moment of its record, which has one for each product. */
export interface StockMoveRow extends Moment, StateColumns {
  businessId: string;
  productId: string;
  /** Null where it is made from the record's and the product's. */
  id: string | null;
  type: MoveType;
  refId: string;
  /** Null for the many moves of sales, where it is the sale's. */
  memberId: string | null;
  reason: string | null;
  paidFrom: string | null;
  dueDate: LocalDate | null;
  shiftId: string | null;
  cancelled: Flag;
  /** Signed. */
  qty: number;
  countedQty: number | null;
  /** A delivery's cost, or the average at which stock left. */
  unitCost: Money | null;
  /** The total paid, where a delivery was entered that way; or what a batch cost. */
  totalCost: Money | null;
  /** The labour and packaging that a batch adds. */
  extraCost: Money;
  term: BridgeTerm | null;
  bookedValue: Money;
  unentered: Money;
  difference: Money;
}

/** What a record's moves all have from it. The move of `productId` has the record's own id. */
export type MoveSource = Pick<StockMoveRow, keyof Moment | 'businessId' | 'refId' | 'memberId'> &
  Partial<Pick<StockMoveRow, 'productId' | 'reason' | 'paidFrom' | 'dueDate' | 'shiftId'>>;

export interface StockTables {
  stockRecords: StockRecordRow;
  stockLevels: StockLevelRow;
  stockMoves: StockMoveRow;
}
