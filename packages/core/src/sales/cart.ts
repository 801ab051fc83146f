import { z } from 'zod';
import { moneyField, percentField, positiveQuantityField } from '../input/fields';
import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { NO_MONEY, type Money } from '../numbers/money';
import { addQuantity, NO_QUANTITY, type Quantity } from '../numbers/quantity';
import type { SalePayload } from './payloads';
import { mainMethod } from './payments';
import {
  lineAmount,
  nextTier,
  priceForQuantity,
  saleTotals,
  type Charges,
  type SaleTotals,
  type Tier,
} from './pricing';
import type { ShelfItem } from './shelf';
import { settle, type Tender } from './tender';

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

/** A `Business` has these. */
export interface BillTerms extends Required<Charges> {
  cashStep: Money;
}

export const NO_TERMS: BillTerms = {
  taxRatePct: 0,
  taxIncluded: false,
  servicePct: 0,
  cashStep: NO_MONEY,
};

/** A cart at today's prices. */
export interface Bill extends SaleTotals, BillTerms {
  saleId: string;
  lines: BillLine[];
  /** Pieces; a line sold by weight or volume counts as one. */
  itemCount: number;
  /** Past the limit on an amount. It cannot be paid, and its amounts are all zero. */
  isTooLarge: boolean;
}

function totalsWithinLimit(lines: BillLine[], cart: Cart, terms: BillTerms): SaleTotals | null {
  try {
    const totals = saleTotals(lines, cart.discount, terms);
    return totals.subtotal > LIMITS.amount || totals.total > LIMITS.saleTotal ? null : totals;
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

/** A line whose item the device does not know is left off until it does. */
export function billOf(
  cart: Cart,
  itemsById: ReadonlyMap<string, ShelfItem>,
  { taxRatePct, taxIncluded, servicePct, cashStep }: BillTerms,
): Bill {
  const terms = { taxRatePct, taxIncluded, servicePct, cashStep };
  const lines = cart.lines.flatMap(({ itemId, qty }): BillLine[] => {
    const item = itemsById.get(itemId);
    if (!item) return [];
    const [productId, bundleId] = item.isBundle ? [null, itemId] : [itemId, null];
    const price = { ...priceForQuantity(item, qty), nextTier: nextTier(item.tiers, qty) };
    return [{ item, productId, bundleId, qty, ...price, amount: NO_MONEY }];
  });
  const totals = totalsWithinLimit(lines, cart, terms);
  return {
    ...(totals ?? saleTotals([], null, terms)),
    saleId: cart.saleId,
    lines: totals ? lines.map((line) => ({ ...line, amount: lineAmount(line) })) : lines,
    ...terms,
    itemCount: lines.reduce((count, { qty }) => count + (Number.isInteger(qty) ? qty : 1), 0),
    isTooLarge: totals === null,
  };
}

/** The sale that a bill becomes, but for its number. */
export function saleOfBill(
  bill: Bill,
  tender: Tender,
  newLineId: () => string,
): Omit<SalePayload, 'number'> {
  const { subtotal, discount, servicePct, service, taxRatePct, taxIncluded, tax } = bill;
  const { rounding, total, payments, tendered, change } = settle(bill, tender);
  if (change < 0) throw new RuleError('cash_short', 'tendered');
  const isPaidPlainly = payments.length === 1 && !payments[0]?.accountId;
  return {
    id: bill.saleId,
    lines: bill.lines.map(({ item, productId, bundleId, qty, unitPrice, tierApplied }) => {
      const { name, unit } = item;
      return { id: newLineId(), productId, bundleId, name, qty, unitPrice, tierApplied, unit };
    }),
    ...{ subtotal, discount, servicePct, service, taxRatePct, taxIncluded, tax, rounding, total },
    paymentMethod: mainMethod(payments),
    payments: isPaidPlainly ? undefined : payments,
    tendered,
    change,
    customerId: tender.customerId,
    dueDate: tender.dueDate,
  };
}
