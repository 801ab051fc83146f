import {
  billOf,
  earlierCharges,
  EMPTY_CART,
  NO_TERMS,
  outlivesItsLines,
  quantityIn,
  repricedLines,
  RuleError,
  saleOfBill,
  withAdded,
  withChargesSeen,
  withPricesKept,
  withPricesSeen,
  withReplaced,
  type Bill,
  type Cart,
  type Discount,
  type Order,
  type Quantity,
  type Sale,
  type ShelfItem,
  type Tender,
} from '@cashier/core';
import memoizeOne from 'memoize-one';
import { useSyncExternalStore } from 'react';
import { STORED_TILLS, type Till } from '@/services/sales/tills';
import { device } from './device';
import { newId, recordSale, wasSold } from './outbox';
import { createPersistedStore } from './persisted';
import { billApprovals } from './pins';
import { stockTakenBy } from './records';
import { unlessHeld } from './redraws';
import { now, useBusiness } from './session';
import { currentShelf, useShelf } from './shelf';

export type HeldCart = Till['held'][number];

const EMPTY_TILL: Till = { cart: EMPTY_CART, held: [] };

const tills = createPersistedStore<Record<string, Till>>({ ...STORED_TILLS, initial: {} });

const businessId = (): string => device.session.getState().member?.businessId ?? '';
const till = (): Till => tills.getState()[businessId()] ?? EMPTY_TILL;
const followTills = unlessHeld(tills.subscribe);

function save(change: Partial<Till>): void {
  tills.setState({ [businessId()]: { ...till(), ...change } });
}

function useTill<Slice>(select: (till: Till) => Slice): Slice {
  return useSyncExternalStore(followTills, () => select(till()));
}

export function useOpenCart<Slice>(select: (cart: Cart) => Slice): Slice {
  return useTill(({ cart }) => select(cart));
}

export const useHasCartInHand = (): boolean => useOpenCart(({ lines }) => lines.length > 0);
export const useHeldCarts = (): readonly HeldCart[] => useTill(({ held }) => held);
export const useQuantityInCart = (item: ShelfItem): Quantity =>
  useOpenCart((cart) => quantityIn(cart, item));

// A change is priced once, for its check and for every part of the till that shows it.
const latestBillOf = memoizeOne(billOf);

export function useBill(cart: Cart): Bill {
  return latestBillOf(cart, useShelf().byId, useBusiness());
}

export const useOpenBill = (): Bill => useBill(useTill(({ cart }) => cart));

function currentBillOf(cart: Cart): Bill {
  return latestBillOf(cart, currentShelf().byId, device.session.getState().business ?? NO_TERMS);
}

export const currentBill = (): Bill => currentBillOf(till().cart);

function saveCart(cart: Cart): void {
  save({ cart: { ...cart, saleId: newId() } });
}

export interface CartChange {
  endedDiscount: boolean;
}

/** Throws a `RuleError`, and changes nothing, if the cart would grow past what a sale can hold. */
function changeLines(itemId: string, change: (cart: Cart) => Cart, mayGrow: boolean): CartChange {
  const before = currentBill();
  const changed = change(till().cart);
  const after = currentBillOf(changed);
  if (mayGrow) {
    if (after.isTooLarge) throw new RuleError('sale_too_large', 'qty');
    stockTakenBy(after.sold);
  }
  const awaitsAnswer = repricedLines(before).some(({ item }) => item.id === itemId);
  const priced = awaitsAnswer ? changed : withPricesSeen(changed, after, itemId);
  const cart = priced.quotedCharges ? priced : withChargesSeen(priced, after);
  const endedDiscount = outlivesItsLines(cart, before, after);
  saveCart(endedDiscount ? { ...cart, discount: null } : cart);
  return { endedDiscount };
}

/** A negative quantity takes from the order's line. */
export function addToCart(order: Order, qty: Quantity): CartChange {
  return changeLines(order.itemId, (cart) => withAdded(cart, order, qty), qty > 0);
}

export function replaceLine(line: Order, next: Order & { qty: Quantity }): CartChange {
  return changeLines(line.itemId, (cart) => withReplaced(cart, line, next), next.qty > 0);
}

/** A price, the tax or the service has changed since the cart in hand was rung up. */
export function isRepriced(): boolean {
  const bill = currentBill();
  return repricedLines(bill).length > 0 || earlierCharges(till().cart, bill) !== undefined;
}

/** Earlier prices can be kept. Tax and service are always the shop's present ones. */
export function answerRepricing(prices: 'new' | 'earlier'): void {
  const bill = currentBill();
  const cart = (prices === 'new' ? withPricesSeen : withPricesKept)(till().cart, bill);
  saveCart(withChargesSeen(cart, bill));
}

export function setDiscount(discount: Discount | null): void {
  saveCart({ ...till().cart, discount });
}

export function clearCart(): void {
  save({ cart: EMPTY_CART });
}

/** Rejects if the latest change could not be stored. The cart stays usable until the app closes. */
export const cartSaved = tills.saved;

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
export async function payBill(bill: Bill, tender: Tender): Promise<Sale> {
  const approval = billApprovals.get(bill);
  const sale = await recordSale({ ...saleOfBill(bill, tender, newId), approval });
  billApprovals.delete(bill);
  forgetSold(bill.saleId);
  return sale;
}

/** For an app that was closed between storing a sale and emptying its cart. */
export async function dropCartIfSold(): Promise<void> {
  const { saleId, lines } = till().cart;
  if (lines.length > 0 && (await wasSold(saleId))) forgetSold(saleId);
}
