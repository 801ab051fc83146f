import { z } from 'zod';
import { moneyField, moneyFigure, percentField, positiveQuantityField } from '../input/fields';
import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { addQuantity, NO_QUANTITY, type Quantity } from '../numbers/quantity';
import type { ShelfItem } from './shelf';

const cartLineSchema = z.object({
  itemId: z.string(),
  qty: positiveQuantityField,
  pack: z.object({ name: z.string(), unitSize: positiveQuantityField }).optional(),
  /** An open price, or one that was changed by hand. */
  price: moneyField.optional(),
  addOnIds: z.array(z.string()).optional(),
  note: z.string().optional(),
  /** What one cost with its add-ons when the cashier last saw it, so that a change can be told. */
  quoted: moneyFigure.optional(),
});

/** A cart's prices come from the catalogue each time it is shown. */
export const cartSchema = z.object({
  /** The id of the sale that it becomes, so that paying it twice records one sale. */
  saleId: z.string(),
  /** What it was last held under. */
  name: z.string(),
  lines: z.array(cartLineSchema),
  discount: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('amount'), amount: moneyField }),
      z.object({ kind: z.literal('percent'), percent: percentField }),
    ])
    .nullable(),
  /** The shop's tax and service when the cashier last saw them, so that a change can be told. */
  quotedCharges: z
    .object({ taxRatePct: percentField, taxIncluded: z.boolean(), servicePct: percentField })
    .optional(),
});

export type Cart = z.infer<typeof cartSchema>;
export type CartLine = Cart['lines'][number];
/** What a line is of. */
export type Order = Omit<CartLine, 'qty' | 'quoted'>;

export const EMPTY_CART: Cart = { saleId: '', name: '', lines: [], discount: null };

export function orderOf({ id, pack }: ShelfItem): Order {
  return pack ? { itemId: id, pack: { name: pack.name, unitSize: pack.unitSize } } : { itemId: id };
}

/** Orders with the same key are one line. */
export function keyOfOrder({ itemId, pack, price, addOnIds = [], note }: Order): string {
  if (!pack && price === undefined && addOnIds.length === 0 && !note) return itemId;
  return JSON.stringify([
    itemId,
    pack?.name,
    pack?.unitSize,
    price,
    [...addOnIds].sort(),
    note ?? '',
  ]);
}

/** Of an item in one unit, whatever its prices, add-ons and notes. */
export function quantityIn(cart: Cart, item: Pick<ShelfItem, 'id' | 'pack'>): Quantity {
  return cart.lines.reduce(
    (sum, { itemId, pack, qty }) =>
      itemId === item.id && pack?.name === item.pack?.name ? addQuantity(sum, qty) : sum,
    NO_QUANTITY,
  );
}

function withLines(cart: Cart, lines: CartLine[]): Cart {
  if (lines.some(({ qty }) => qty > LIMITS.quantity))
    throw new RuleError('quantity_too_large', 'qty');
  const count = lines.reduce((sum, { addOnIds }) => sum + 1 + (addOnIds?.length ?? 0), 0);
  if (count > LIMITS.saleLines) throw new RuleError('too_many_sale_lines');
  // Or the next customer would inherit this one's discount.
  return lines.length > 0 ? { ...cart, lines } : EMPTY_CART;
}

/** Adds to the order's line, or with a negative quantity takes from it. None left removes it. */
export function withAdded(cart: Cart, order: Order, qty: Quantity): Cart {
  const key = keyOfOrder(order);
  const line = cart.lines.find((each) => each.itemId === order.itemId && keyOfOrder(each) === key);
  if (!line) return qty > 0 ? withLines(cart, [...cart.lines, { ...order, qty }]) : cart;
  const sum = addQuantity(line.qty, qty);
  const changed = sum > 0 ? [{ ...line, qty: sum }] : [];
  return withLines(
    cart,
    cart.lines.flatMap((each) => (each === line ? changed : each)),
  );
}

/** Puts `next` in a line's place. It joins any line that it has become the same as. */
export function withReplaced(cart: Cart, order: Order, next: Order & { qty: Quantity }): Cart {
  const [key, nextKey] = [keyOfOrder(order), keyOfOrder(next)];
  const others = cart.lines.filter((line) => keyOfOrder(line) !== key);
  if (next.qty <= 0) return withLines(cart, others);
  if (others.length === cart.lines.length || others.some((line) => keyOfOrder(line) === nextKey)) {
    return withAdded({ ...cart, lines: others }, next, next.qty);
  }
  return withLines(
    cart,
    cart.lines.map((line) => (keyOfOrder(line) === key ? next : line)),
  );
}
