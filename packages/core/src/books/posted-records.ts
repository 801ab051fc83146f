import type { PostedRecordType } from '../changes/kind';
import type { Money } from '../numbers/money';
import type { PaymentMethod } from '../sales/records';
import type { BridgeTerm } from '../stock/records';

// What the books need to know of each record.

export interface PostedSale {
  isVoided: boolean;
  paymentMethod: PaymentMethod;
  discount: Money;
  tax: Money;
  total: Money;
  cogs: Money;
  /** The part of the cost that is labour or packaging. */
  extraCost: Money;
}

export interface PostedMove {
  /** Null for a move that has no effect. */
  term: BridgeTerm | null;
  bookedValue: Money;
  difference: Money;
  /** What a batch cost beyond its ingredients. */
  extraCost: Money;
}

export interface PostedExpense {
  deleted: boolean;
  category: string;
  amount: Money;
}

export interface PostedRecords extends Record<PostedRecordType, object> {
  sale: PostedSale;
  stockMove: PostedMove;
  expense: PostedExpense;
}
