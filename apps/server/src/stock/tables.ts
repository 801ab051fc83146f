import type { BridgeTerm, Money, MoveType } from '@cashier/core';
import type { Flag } from '../db/values';

// Quantities are stored in whole millionths.

/** Where a product's ledger ends. Every product has one, tracked or not. */
export interface StockLevelRow {
  businessId: string;
  id: string;
  qty: number;
  avgCost: Money;
  hasReceived: Flag;
  lastMoveAt: number | null;
  /** The product's `avgCost` as devices see it, which may come from its recipe. */
  shownCost: Money;
  changeSeq: number;
}

/** What is frozen when a move is recorded. */
export interface MoveFacts {
  id: string;
  type: MoveType;
  refId: string;
  reason: string | null;
  /** Signed. A count's is worked out, since it depends on the moves before it. */
  qty: number;
  countedQty: number | null;
  /** A delivery's cost, or the average at which stock left. */
  unitCost: Money | null;
  /** The total paid, where a delivery was entered that way. */
  totalCost: Money | null;
  startingCost: Money;
  /** What a batch cost beyond its ingredients. */
  extraCost: Money;
}

/** What follows from a move's place in the ledger. */
export interface MoveResults {
  qty: number;
  qtyAfter: number;
  avgCostAfter: Money;
  hasReceived: Flag;
  term: BridgeTerm | null;
  bookedValue: Money;
  difference: Money;
}

export interface StockMoveRow extends MoveFacts, MoveResults {
  businessId: string;
  createdAt: number;
  arrival: number;
  productId: string;
  memberId: string;
  cancelled: Flag;
}

export interface StockTables {
  stockLevels: StockLevelRow;
  stockMoves: StockMoveRow;
}
