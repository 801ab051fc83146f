import {
  addMoney,
  negateMoney,
  NO_MONEY,
  partOf,
  subtractMoney,
  toMoney,
  type Money,
} from '../numbers/money';
import { cappedQuantity, NO_QUANTITY, toMicros, type Quantity } from '../numbers/quantity';
import {
  averageOf,
  averageOver,
  cappedValue,
  exactTotal,
  exactValue,
  valueAt,
  type Average,
} from './average';

/** What a product's moves have left, up to some point in its ledger. */
export interface StockState {
  qty: Quantity;
  average: Average;
  /** Until it has, the average is the product's starting cost. */
  hasReceived: boolean;
  /** What the units that are missing below zero were taken at. */
  shortfall: Money;
  /** The loss that its latest count booked, which the next one may find again. */
  countLoss: Money;
}

export const EMPTY_STOCK: StockState = {
  qty: NO_QUANTITY,
  average: NO_MONEY,
  hasReceived: false,
  shortfall: NO_MONEY,
  countLoss: NO_MONEY,
};

export type DeliveryCost = { unitCost: Money } | { totalCost: Money };

export type LedgerEntry =
  | { effect: 'receive'; qty: Quantity; cost: DeliveryCost }
  /** A refund put back on the shelf, at what it cost in its sale. */
  | { effect: 'return'; qty: Quantity; value: Money }
  /** Without a value it goes at the average. */
  | { effect: 'issue'; qty: Quantity; value?: Money }
  | { effect: 'count'; countedQty: Quantity }
  /** The count to zero with which tracking ends. */
  | { effect: 'close' };

export interface LedgerStep {
  after: StockState;
  /** The signed change in quantity. */
  change: Quantity;
  bookedValue: Money;
  /** The value of goods that nobody entered. */
  unentered: Money;
  /** The change in the stock's worth, less the booked and unentered values. */
  difference: Money;
  /** A count that raised a product which had never received stock: a purchase, not a gain. */
  isOpeningStock: boolean;
}

type Effect = Pick<LedgerStep, 'after' | 'change' | 'bookedValue' | 'unentered'>;

/** Stock below zero is worth nothing, and never less. */
export function stockWorth({ qty, average }: Pick<StockState, 'qty' | 'average'>): Money {
  return qty > 0 ? valueAt(average, qty) : NO_MONEY;
}

export function deliveryUnitCost(qty: Quantity, cost: DeliveryCost): Average {
  return 'unitCost' in cost ? cost.unitCost : averageOf(cost.totalCost, qty);
}

export function deliveryValue(qty: Quantity, cost: DeliveryCost): Money {
  return 'unitCost' in cost ? valueAt(cost.unitCost, qty) : cost.totalCost;
}

const heldMicros = ({ qty }: StockState): number => Math.max(toMicros(qty), 0);

function addStock(
  before: StockState,
  qty: Quantity,
  cost: DeliveryCost,
  receives: boolean,
): Effect {
  const [found, added, held] = [toMicros(before.qty), toMicros(qty), heldMicros(before)];
  const paid = 'unitCost' in cost ? exactValue(cost.unitCost, qty) : exactTotal(cost.totalCost);
  const value = paid + (held > 0 ? exactValue(before.average, before.qty) : 0n);
  const hasReceived = before.hasReceived || receives;
  const filled = found < 0 ? partOf(before.shortfall, Math.min(added, -found), -found) : NO_MONEY;
  const after = {
    ...before,
    qty: cappedQuantity(found + added),
    average: hasReceived ? averageOver(value, held + added) : before.average,
    hasReceived,
    shortfall: subtractMoney(before.shortfall, filled),
  };
  return {
    after,
    change: qty,
    bookedValue: deliveryValue(qty, cost),
    unentered: negateMoney(filled),
  };
}

function takeStock(before: StockState, qty: Quantity, value: Money): Effect {
  const taken = toMicros(qty);
  const missing = taken - heldMicros(before);
  const unentered = missing > 0 ? partOf(value, missing, taken) : NO_MONEY;
  const after = {
    ...before,
    qty: cappedQuantity(toMicros(before.qty) - taken),
    shortfall: cappedValue(BigInt(before.shortfall + unentered)),
  };
  return { after, change: cappedQuantity(-taken), bookedValue: negateMoney(value), unentered };
}

/** `bookedPart` says how much of the value that the count finds or misses is booked. */
function countStock(
  before: StockState,
  countedQty: Quantity,
  bookedPart: (value: Money) => Money,
): Effect {
  const counted = toMicros(countedQty);
  const value = valueAt(before.average, cappedQuantity(counted - heldMicros(before)));
  const bookedValue = bookedPart(value);
  const countLoss = toMoney(Math.max(-bookedValue, 0));
  return {
    after: { ...before, qty: countedQty, shortfall: NO_MONEY, countLoss },
    change: cappedQuantity(counted - toMicros(before.qty)),
    bookedValue,
    unentered: subtractMoney(value, bookedValue),
  };
}

function opensStock(before: StockState, entry: LedgerEntry): boolean {
  if (entry.effect !== 'count' || before.hasReceived) return false;
  return entry.countedQty > Math.max(before.qty, 0);
}

function effectOf(before: StockState, entry: LedgerEntry): Effect {
  switch (entry.effect) {
    case 'receive':
      return addStock(before, entry.qty, entry.cost, true);
    case 'return':
      return addStock(before, entry.qty, { totalCost: entry.value }, false);
    case 'issue':
      return takeStock(before, entry.qty, entry.value ?? valueAt(before.average, entry.qty));
    case 'close':
      return countStock(before, NO_QUANTITY, () => NO_MONEY);
    case 'count':
      if (opensStock(before, entry)) {
        return countStock({ ...before, hasReceived: true }, entry.countedQty, (value) => value);
      }
      // Nobody gets stock for nothing: a gain can only be what the last count missed.
      return countStock(before, entry.countedQty, (value) =>
        value > before.countLoss ? before.countLoss : value,
      );
  }
}

/**
 * Works one move. A product's ledger is this, folded over its moves in time order.
 * `startingCost` is the average of a product that has not yet received stock.
 */
export function applyLedgerEntry(
  before: StockState,
  entry: LedgerEntry,
  startingCost: Average = before.average,
): LedgerStep {
  const found = before.hasReceived ? before : { ...before, average: startingCost };
  const { after, change, bookedValue, unentered } = effectOf(found, entry);
  const changeInWorth = subtractMoney(stockWorth(after), stockWorth(before));
  const difference = subtractMoney(changeInWorth, addMoney(bookedValue, unentered));
  const isOpeningStock = opensStock(before, entry);
  return { after, change, bookedValue, unentered, difference, isOpeningStock };
}

/** A move of a product whose tracking has ended: it is booked, and leaves no stock behind. */
export function withoutStock(before: StockState, step: LedgerStep): LedgerStep {
  return { ...step, after: before, unentered: negateMoney(step.bookedValue), difference: NO_MONEY };
}
