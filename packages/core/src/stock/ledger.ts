import {
  divideMoney,
  exactAmount,
  multiplyMoney,
  negateMoney,
  NO_MONEY,
  subtractMoney,
  toMoney,
  type Money,
} from '../numbers/money';
import {
  addQuantity,
  MICROS_PER_UNIT,
  negateQuantity,
  NO_QUANTITY,
  subtractQuantity,
  toMicros,
  type Quantity,
} from '../numbers/quantity';
import { divideRounded } from '../numbers/rounding';

/** What a product's moves have left, up to some point in its ledger. */
export interface StockState {
  qty: Quantity;
  avgCost: Money;
  /** Until it has, the average follows the catalogue's cost. */
  hasReceived: boolean;
}

export const EMPTY_STOCK: StockState = { qty: NO_QUANTITY, avgCost: NO_MONEY, hasReceived: false };

export type DeliveryCost = { unitCost: Money } | { totalCost: Money };

/**
 * The facts of a move, frozen when it is recorded; the rest is worked out from its place in the
 * ledger. `startingCost` is the catalogue's cost at the move's time.
 */
export type LedgerEntry =
  | { effect: 'receive'; qty: Quantity; cost: DeliveryCost }
  | { effect: 'issue'; qty: Quantity; frozenAverage: Money; startingCost: Money }
  | { effect: 'count'; countedQty: Quantity; startingCost: Money }
  /** A voided or cancelled move, and the move that reverses it. */
  | { effect: 'none' };

export interface LedgerStep {
  after: StockState;
  /** The signed change in quantity. */
  change: Quantity;
  bookedValue: Money;
  /** The change in the stock's worth, less the booked value. */
  difference: Money;
  /** A count that raised a product which had never received stock: a purchase, not a gain. */
  isOpeningStock: boolean;
}

export function stockWorth({ qty, avgCost }: Pick<StockState, 'qty' | 'avgCost'>): Money {
  return multiplyMoney(avgCost, qty);
}

export function deliveryUnitCost(qty: Quantity, cost: DeliveryCost): Money {
  return 'unitCost' in cost ? cost.unitCost : divideMoney(cost.totalCost, qty);
}

export function deliveryValue(qty: Quantity, cost: DeliveryCost): Money {
  return 'unitCost' in cost ? multiplyMoney(cost.unitCost, qty) : cost.totalCost;
}

function averageAfterDelivery(before: StockState, qty: Quantity, cost: DeliveryCost): Money {
  if (before.qty <= 0) return deliveryUnitCost(qty, cost);
  const paid =
    'unitCost' in cost ? exactAmount(cost.unitCost, qty) : BigInt(cost.totalCost) * MICROS_PER_UNIT;
  const held = exactAmount(before.avgCost, before.qty);
  return toMoney(divideRounded(held + paid, BigInt(toMicros(addQuantity(before.qty, qty)))));
}

/** Works one move. A product's ledger is this, folded over its moves in time order. */
export function applyLedgerEntry(before: StockState, entry: LedgerEntry): LedgerStep {
  const step = (change: Quantity, avgCost: Money, bookedValue: Money, receives: boolean) => {
    const qty = addQuantity(before.qty, change);
    const after = { qty, avgCost, hasReceived: before.hasReceived || receives };
    const changeInWorth = subtractMoney(stockWorth(after), stockWorth(before));
    const difference = subtractMoney(changeInWorth, bookedValue);
    const isOpeningStock = entry.effect === 'count' && receives;
    return { after, change, bookedValue, difference, isOpeningStock };
  };

  if (entry.effect === 'none') return step(NO_QUANTITY, before.avgCost, NO_MONEY, false);
  if (entry.effect === 'receive') {
    const { qty, cost } = entry;
    return step(qty, averageAfterDelivery(before, qty, cost), deliveryValue(qty, cost), true);
  }
  const avgCost = before.hasReceived ? before.avgCost : entry.startingCost;
  if (entry.effect === 'issue') {
    const bookedValue = negateMoney(multiplyMoney(entry.frozenAverage, entry.qty));
    return step(negateQuantity(entry.qty), avgCost, bookedValue, false);
  }
  const change = subtractQuantity(entry.countedQty, before.qty);
  return step(change, avgCost, multiplyMoney(avgCost, change), change > 0 && !before.hasReceived);
}

export type StockLevel = 'untracked' | 'below_zero' | 'out' | 'low' | 'in_stock';

export function stockLevel(product: {
  trackStock: boolean;
  stockQty: Quantity;
  lowStockAt: Quantity;
}): StockLevel {
  if (!product.trackStock) return 'untracked';
  if (product.stockQty < 0) return 'below_zero';
  if (product.stockQty === 0) return 'out';
  return product.stockQty <= product.lowStockAt ? 'low' : 'in_stock';
}

/** At or below the product's threshold. */
export function needsRestocking(level: StockLevel): boolean {
  return level !== 'untracked' && level !== 'in_stock';
}
