import { z } from 'zod';
import { moneyField, percentField, positiveQuantityField } from '../input/fields';
import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { NO_MONEY, type Money } from '../numbers/money';
import { addQuantity, NO_QUANTITY, type Quantity } from '../numbers/quantity';
import { salePayload } from './payloads';
import {
  changeDue,
  lineAmount,
  nextTier,
  priceForQuantity,
  saleTotals,
  type SaleTotals,
  type Tier,
} from './pricing';
import type { PaymentMethod } from './records';
import type { ShelfItem } from './shelf';

/** A cart holds no prices: they come from the catalogue each time it is shown. */
export const cartSchema = z.object({
  /** The id of the sale that it becomes, so that paying it twice records one sale. */
  saleId: z.string(),
  /** What it was last held under. */
  name: z.string(),
  lines: z.array(z.object({ itemId: z.string(), qty: positiveQuantityField })),
  discount: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('amount'), amount: moneyField }),
      z.object({ kind: z.literal('percent'), percent: percentField }),
    ])
    .nullable(),
});

export type Cart = z.infer<typeof cartSchema>;

export const EMPTY_CART: Cart = { saleId: '', name: '', lines: [], discount: null };

export function quantityIn(cart: Cart, itemId: string): Quantity {
  return cart.lines.find((line) => line.itemId === itemId)?.qty ?? NO_QUANTITY;
}

/** An item has one line, so its wholesale price applies to all of it. Zero or less removes it. */
export function withQuantity(cart: Cart, itemId: string, qty: Quantity): Cart {
  if (qty > LIMITS.quantity) throw new RuleError('quantity_too_large', 'qty');
  if (qty <= 0) {
    const lines = cart.lines.filter((line) => line.itemId !== itemId);
    // Or the next customer would inherit this one's discount.
    return lines.length > 0 ? { ...cart, lines } : EMPTY_CART;
  }
  if (quantityIn(cart, itemId) > 0) {
    const lines = cart.lines.map((line) => (line.itemId === itemId ? { itemId, qty } : line));
    return { ...cart, lines };
  }
  if (cart.lines.length >= LIMITS.saleLines) throw new RuleError('too_many_sale_lines');
  return { ...cart, lines: [...cart.lines, { itemId, qty }] };
}

export function withStep(cart: Cart, itemId: string, step: 1 | -1): Cart {
  return withQuantity(cart, itemId, addQuantity(quantityIn(cart, itemId), step as Quantity));
}

export interface BillLine {
  item: ShelfItem;
  productId: string | null;
  bundleId: string | null;
  qty: Quantity;
  unitPrice: Money;
  tierApplied: boolean;
  nextTier: Tier | undefined;
  amount: Money;
}

/** A cart at today's prices. */
export interface Bill extends SaleTotals {
  saleId: string;
  lines: BillLine[];
  taxRatePct: number;
  /** Pieces; a line sold by weight or volume counts as one. */
  itemCount: number;
  /** Past the limit on an amount. It cannot be paid, and its amounts are all zero. */
  isTooLarge: boolean;
}

function totalsWithinLimit(lines: BillLine[], cart: Cart, taxRatePct: number): SaleTotals | null {
  try {
    const totals = saleTotals(lines, cart.discount, taxRatePct);
    return Math.max(totals.subtotal, totals.total) > LIMITS.amount ? null : totals;
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

/** A line whose item the device does not know is left off until it does. */
export function billOf(
  cart: Cart,
  itemsById: ReadonlyMap<string, ShelfItem>,
  taxRatePct: number,
): Bill {
  const lines = cart.lines.flatMap(({ itemId, qty }): BillLine[] => {
    const item = itemsById.get(itemId);
    if (!item) return [];
    const [productId, bundleId] = item.isBundle ? [null, itemId] : [itemId, null];
    const price = { ...priceForQuantity(item, qty), nextTier: nextTier(item.tiers, qty) };
    return [{ item, productId, bundleId, qty, ...price, amount: NO_MONEY }];
  });
  const totals = totalsWithinLimit(lines, cart, taxRatePct);
  return {
    ...(totals ?? saleTotals([], null, taxRatePct)),
    saleId: cart.saleId,
    lines: totals ? lines.map((line) => ({ ...line, amount: lineAmount(line) })) : lines,
    taxRatePct,
    itemCount: lines.reduce((count, { qty }) => count + (Number.isInteger(qty) ? qty : 1), 0),
    isTooLarge: totals === null,
  };
}

export interface Payment {
  method: PaymentMethod;
  /** The cash handed over; any other method pays the total. */
  cash: Money;
}

/** The sale that a bill becomes, but for its number. */
export function saleOfBill(
  bill: Bill,
  { method, cash }: Payment,
  newLineId: () => string,
): Omit<z.input<typeof salePayload>, 'number'> {
  const { subtotal, discount, taxRatePct, tax, total } = bill;
  const tendered = method === 'cash' ? cash : total;
  if (tendered < total) throw new RuleError('cash_short', 'tendered');
  return {
    id: bill.saleId,
    lines: bill.lines.map(({ item, productId, bundleId, qty, unitPrice, tierApplied }) => {
      return { id: newLineId(), productId, bundleId, name: item.name, qty, unitPrice, tierApplied };
    }),
    subtotal,
    discount,
    taxRatePct,
    tax,
    total,
    paymentMethod: method,
    tendered,
    change: changeDue(total, tendered),
  };
}
