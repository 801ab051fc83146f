import type { PostedRecordType } from '../changes/kind';
import type { Expense } from '../expenses/records';
import type { Place } from '../money/places';
import type { MoneyMove } from '../money/records';
import type { Money } from '../numbers/money';
import type { Payment, PaymentMethod } from '../sales/records';
import type { BridgeTerm } from '../stock/records';
import type { LocalDate } from '../time/periods';

// What the books need to know of each record.

/** What of an amount is not the items' own price. */
type Charged = Record<'tax' | 'service' | 'rounding', Money>;

export interface PostedSale extends Charged {
  isVoided: boolean;
  payments: readonly Payment[];
  customerId: string | null;
  discount: Money;
  cogs: Money;
  costCorrection: Money;
  /** The part of the corrected cost that is labour or packaging. */
  extraCost: Money;
}

export interface PostedRefund extends Charged {
  /** It was cancelled, or its sale was voided. */
  cancelled: boolean;
  amount: Money;
  method: PaymentMethod;
  accountId: string | null;
  customerId: string | null;
  /** Of what was put back, and the part of that which is labour or packaging. */
  cost: Money;
  extraCost: Money;
}

export interface PostedMove {
  /** Null for a move that has no effect. */
  term: BridgeTerm | null;
  bookedValue: Money;
  unentered: Money;
  difference: Money;
  /** What a batch cost beyond its ingredients. */
  extraCost: Money;
  /** Of a purchase. Null is the owner. */
  paidFrom: Place | null;
}

type Spending = 'date' | 'category' | 'amount' | 'paidFrom' | 'covers';
type Spreading = 'months' | 'equipment' | 'endedOn';

export interface PostedExpense extends Pick<Expense, Spending | Spreading | 'deleted'> {
  enteredOn: LocalDate;
}

export type PostedMoneyMove = Pick<MoneyMove, 'cancelled' | 'from' | 'to' | 'amount' | 'fee'>;

export interface PostedMoneyCount {
  cancelled: boolean;
  accountId: string;
  difference: Money;
  /** No count of the account stands before it. */
  isFirst: boolean;
  asLoss: boolean;
}

export interface PostedShift {
  /** Null while it is open. */
  difference: Money | null;
}

export interface PostedRecords extends Record<PostedRecordType, object> {
  sale: PostedSale;
  refund: PostedRefund;
  stockMove: PostedMove;
  expense: PostedExpense;
  moneyMove: PostedMoneyMove;
  moneyCount: PostedMoneyCount;
  shift: PostedShift;
}
