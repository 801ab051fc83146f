import {
  addMoney,
  apportion,
  multiplyMoney,
  NO_MONEY,
  percentOf,
  subtractMoney,
  sumMoney,
  type Money,
} from '../numbers/money';
import type { Quantity } from '../numbers/quantity';

export interface Tier {
  minQty: Quantity;
  unitPrice: Money;
}

export interface PricedLine {
  qty: Quantity;
  unitPrice: Money;
}

export type Discount = { kind: 'amount'; amount: Money } | { kind: 'percent'; percent: number };

export interface SaleTotals {
  subtotal: Money;
  discount: Money;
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

/** An amount off is capped at the subtotal, which may have shrunk since it was typed. */
export function saleTotals(
  lines: readonly PricedLine[],
  off: Discount | null,
  taxRatePct: number,
): SaleTotals {
  const subtotal = sumMoney(lines.map(lineAmount));
  const asked = off?.kind === 'percent' ? percentOf(subtotal, off.percent) : off?.amount;
  const discount = asked !== undefined && asked > subtotal ? subtotal : (asked ?? NO_MONEY);
  const taxable = subtractMoney(subtotal, discount);
  const tax = percentOf(taxable, taxRatePct);
  return { subtotal, discount, tax, total: addMoney(taxable, tax) };
}

/** Negative when the cash is short, by that much. */
export function changeDue(total: Money, tendered: Money): Money {
  return subtractMoney(tendered, total);
}

/** What each line sold for after its share of the discount. They add up to the sale's `sales`. */
export function lineSales(lines: readonly PricedLine[], discount: Money): Money[] {
  const amounts = lines.map(lineAmount);
  const shares = apportion(discount, amounts);
  return amounts.map((amount, index) => subtractMoney(amount, shares[index] ?? NO_MONEY));
}
