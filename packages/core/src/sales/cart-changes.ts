import { NO_MONEY, toMoney } from '../numbers/money';
import type { Bill, BillLine } from './bill';
import { withReplaced, type Cart } from './cart';
import type { Charges } from './pricing';

/** The lines whose price is no longer the one that the cashier saw. */
export function repricedLines({ lines }: Bill): BillLine[] {
  return lines.filter(
    ({ cartLine: { quoted }, priceOfOne }) => (quoted ?? priceOfOne) !== priceOfOne,
  );
}

/** The tax and service that the cart was rung up with, if the shop's are now different. */
export function earlierCharges({ quotedCharges }: Cart, bill: Bill): Charges | undefined {
  if (!quotedCharges) return undefined;
  const { taxRatePct, taxIncluded, servicePct } = quotedCharges;
  const isTaxedAlike =
    taxRatePct === bill.taxRatePct && (taxRatePct === 0 || taxIncluded === bill.taxIncluded);
  return isTaxedAlike && servicePct === bill.servicePct ? undefined : quotedCharges;
}

export function withChargesSeen(cart: Cart, { taxRatePct, taxIncluded, servicePct }: Bill): Cart {
  if (cart.lines.length === 0) return cart;
  return { ...cart, quotedCharges: { taxRatePct, taxIncluded, servicePct } };
}

/** Notes the prices of one item's lines as seen, or with no item, of all. `bill` is the cart's. */
export function withPricesSeen(cart: Cart, bill: Bill, itemId?: string): Cart {
  const prices = new Map(bill.lines.map(({ cartLine, priceOfOne }) => [cartLine, priceOfOne]));
  const lines = cart.lines.map((line) => {
    const quoted = prices.get(line) ?? line.quoted;
    return (itemId ?? line.itemId) === line.itemId && quoted !== line.quoted
      ? { ...line, quoted }
      : line;
  });
  return { ...cart, lines };
}

/** Holds each repriced line to what the customer was told. */
export function withPricesKept(cart: Cart, bill: Bill): Cart {
  return repricedLines(bill).reduce((kept, { cartLine, unitPrice, priceOfOne }) => {
    const price = toMoney(unitPrice + (cartLine.quoted ?? priceOfOne) - priceOfOne);
    return withReplaced(kept, cartLine, { ...cartLine, price: price > 0 ? price : NO_MONEY });
  }, cart);
}

/**
 * A discount was given on the lines that were there. An amount ends when a line is taken out, and
 * any discount when less is left than it covers, or the next items would be free.
 */
export function outlivesItsLines(cart: Cart, before: Bill, after: Bill): boolean {
  if (!cart.discount || after.subtotal >= before.subtotal) return false;
  const hasLostLine = after.lines.length < before.lines.length;
  return after.discount >= after.subtotal || (cart.discount.kind === 'amount' && hasLostLine);
}
