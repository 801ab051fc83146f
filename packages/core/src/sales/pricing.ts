import {
  addMoney,
  apportion,
  multiplyMoney,
  NO_MONEY,
  percentOf,
  subtractMoney,
  sumMoney,
  toMoney,
  type Money,
} from '../numbers/money';
import { multiplyQuantity, type Quantity } from '../numbers/quantity';
import { divideRounded } from '../numbers/rounding';

export interface Tier {
  minQty: Quantity;
  unitPrice: Money;
}

export interface PricedLine {
  qty: Quantity;
  unitPrice: Money;
}

export type Discount = { kind: 'amount'; amount: Money } | { kind: 'percent'; percent: number };

/** What a shop adds to its prices, or finds in them. A `Business` and a `Sale` each have these. */
export interface Charges {
  taxRatePct: number;
  taxIncluded?: boolean;
  servicePct?: number;
}

/** Before any rounding of cash. */
export interface SaleTotals {
  subtotal: Money;
  discount: Money;
  service: Money;
  tax: Money;
  total: Money;
}

const byMinQty = (tiers: readonly Tier[]): Tier[] => [...tiers].sort((a, b) => a.minQty - b.minQty);

/** The tier with the largest `minQty` that the quantity reaches sets the price. */
export function priceForQuantity(
  item: { price: Money; tiers?: readonly Tier[] },
  qty: Quantity,
): { unitPrice: Money; tierApplied: boolean } {
  const tier = byMinQty(item.tiers ?? [])
    .filter(({ minQty }) => minQty <= qty)
    .pop();
  return { unitPrice: tier?.unitPrice ?? item.price, tierApplied: tier !== undefined };
}

export function nextTier(tiers: readonly Tier[], qty: Quantity): Tier | undefined {
  return byMinQty(tiers).find(({ minQty }) => minQty > qty);
}

export function lineAmount({ unitPrice, qty }: PricedLine): Money {
  return multiplyMoney(unitPrice, qty);
}

/** A line sold by the pack takes `qty × unitSize` of its item. */
export function stockQtyOf(line: { qty: Quantity; unitSize?: Quantity | null }): Quantity {
  return line.unitSize ? multiplyQuantity(line.qty, line.unitSize) : line.qty;
}

export function taxWithin(amount: Money, ratePct: number): Money {
  const rate = BigInt(Math.round(ratePct * 100));
  return toMoney(divideRounded(BigInt(amount) * rate, 10_000n + rate));
}

/** An amount off is capped at the subtotal. */
export function saleTotals(
  lines: readonly PricedLine[],
  off: Discount | null,
  { taxRatePct, taxIncluded = false, servicePct = 0 }: Charges,
): SaleTotals {
  const subtotal = sumMoney(lines.map(lineAmount));
  const asked = off?.kind === 'percent' ? percentOf(subtotal, off.percent) : off?.amount;
  const discount = asked !== undefined && asked > subtotal ? subtotal : (asked ?? NO_MONEY);
  const discounted = subtractMoney(subtotal, discount);
  const service = percentOf(discounted, servicePct);
  const base = addMoney(discounted, service);
  const tax = (taxIncluded ? taxWithin : percentOf)(base, taxRatePct);
  return { subtotal, discount, service, tax, total: taxIncluded ? base : addMoney(base, tax) };
}

/** What brings an amount in cash to the nearest multiple of `cashStep`. A step of 0 is none. */
export function cashRounding(amount: Money, cashStep: Money): Money {
  if (cashStep === 0) return NO_MONEY;
  const step = BigInt(cashStep);
  return toMoney(divideRounded(BigInt(amount), step) * step - BigInt(amount));
}

/** Negative when the cash is short, by that much. */
export function changeDue(total: Money, tendered: Money): Money {
  return subtractMoney(tendered, total);
}

/**
 * What each line sold for, after its share of the discount and of any included tax. With the
 * service and the rounding, they add up to the sale's total less its tax.
 */
export function lineSales(sale: {
  lines: readonly PricedLine[];
  discount: Money;
  tax: Money;
  taxIncluded?: boolean;
}): Money[] {
  const amounts = sale.lines.map(lineAmount);
  const shares = apportion(
    addMoney(sale.discount, sale.taxIncluded ? sale.tax : NO_MONEY),
    amounts,
  );
  return amounts.map((amount, index) => subtractMoney(amount, shares[index] ?? NO_MONEY));
}
