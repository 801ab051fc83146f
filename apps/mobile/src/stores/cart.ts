import {
  billOf,
  cartSchema,
  EMPTY_CART,
  quantityIn,
  RuleError,
  saleOfBill,
  withQuantity,
  withStep,
  type Bill,
  type Cart,
  type Discount,
  type Payment,
  type Quantity,
  type Sale,
} from '@cashier/core';
import { z } from 'zod';
import { device } from './device';
import { newId, recordSale, wasSold } from './outbox';
import { createPersistedStore } from './persisted';
import { stockTakenBy } from './records';
import { now, useBusiness } from './session';
import { currentShelf, useShelf } from './shelf';

// One value, so that holding a cart or taking one up is a single write.
const tillSchema = z.object({
  cart: cartSchema,
  held: z.array(cartSchema.extend({ heldAt: z.number() })),
});

type Till = z.infer<typeof tillSchema>;
export type HeldCart = Till['held'][number];

const EMPTY_TILL: Till = { cart: EMPTY_CART, held: [] };

/** By business and not by member, so that the next shift finds the tables still open. */
const useTills = createPersistedStore<Record<string, Till>>({
  name: 'carts',
  version: 1,
  scope: 'device',
  schema: z.record(z.string(), tillSchema),
  initial: {},
});

const businessId = (): string => device.session.getState().member?.businessId ?? '';
const tillIn = (tills: Record<string, Till>): Till => tills[businessId()] ?? EMPTY_TILL;
const till = (): Till => tillIn(useTills.getState());

function save(change: Partial<Till>): void {
  useTills.setState({ [businessId()]: { ...till(), ...change } });
}

function useTill<Slice>(select: (till: Till) => Slice): Slice {
  return useTills((tills) => select(tillIn(tills)));
}

export const useOpenCart = (): Cart => useTill(({ cart }) => cart);
export const useHeldCarts = (): readonly HeldCart[] => useTill(({ held }) => held);
export const useQuantityInCart = (itemId: string): Quantity =>
  useTill(({ cart }) => quantityIn(cart, itemId));

export function useBill(cart: Cart): Bill {
  return billOf(cart, useShelf().byId, useBusiness().taxRatePct);
}

function currentBillOf(cart: Cart): Bill {
  return billOf(cart, currentShelf().byId, device.session.getState().business?.taxRatePct ?? 0);
}

export const currentBill = (): Bill => currentBillOf(till().cart);

/** Throws a `RuleError`, and changes nothing, if the cart would grow past what a sale can hold. */
function changeCart(cart: Cart, hasGrown: boolean): void {
  if (hasGrown) {
    const bill = currentBillOf(cart);
    if (bill.isTooLarge) throw new RuleError('amount_too_large', 'qty');
    stockTakenBy(bill.lines);
  }
  save({ cart: { ...cart, saleId: newId() } });
}

export function stepQuantity(itemId: string, step: 1 | -1): void {
  changeCart(withStep(till().cart, itemId, step), step > 0);
}

export function setQuantity(itemId: string, qty: Quantity): void {
  const { cart } = till();
  changeCart(withQuantity(cart, itemId, qty), qty > quantityIn(cart, itemId));
}

export function setDiscount(discount: Discount | null): void {
  changeCart({ ...till().cart, discount }, false);
}

export function clearCart(): void {
  save({ cart: EMPTY_CART });
}

/** Rejects if the latest change could not be stored. The cart stays usable until the app closes. */
export const cartSaved = useTills.saved;

function heldWith(cart: Cart): HeldCart[] {
  const { held } = till();
  return cart.lines.length > 0 ? [...held, { ...cart, heldAt: now() }] : held;
}

export function holdCart(name: string): void {
  save({ cart: EMPTY_CART, held: heldWith({ ...till().cart, name }) });
}

/** The cart in hand, if there is one, is held in its place. */
export function resumeCart(saleId: string): void {
  const found = till().held.find((cart) => cart.saleId === saleId);
  if (!found) return;
  const { heldAt, ...cart } = found;
  save({ cart, held: heldWith(till().cart).filter((other) => other !== found) });
}

export function discardHeldCart(saleId: string): void {
  save({ held: till().held.filter((cart) => cart.saleId !== saleId) });
}

function forgetSold(saleId: string): void {
  if (till().cart.saleId === saleId) clearCart();
  else if (till().held.some((cart) => cart.saleId === saleId)) discardHeldCart(saleId);
}

/** The cart is emptied only once the sale is stored. */
export async function payBill(bill: Bill, payment: Payment): Promise<Sale> {
  const sale = await recordSale(saleOfBill(bill, payment, newId));
  forgetSold(bill.saleId);
  return sale;
}

/** For an app that was closed between storing a sale and emptying its cart. */
export async function dropCartIfSold(): Promise<void> {
  const { saleId, lines } = till().cart;
  if (lines.length > 0 && (await wasSold(saleId))) forgetSold(saleId);
}
