import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { NO_MONEY, sumMoney, type Money } from '../numbers/money';
import { addQuantity, NO_QUANTITY, type Quantity } from '../numbers/quantity';
import { keyOfOrder, type Cart, type CartLine } from './cart';
import {
  lineAmount,
  nextTier,
  priceForQuantity,
  saleTotals,
  type Charges,
  type SaleTotals,
  type Tier,
} from './pricing';
import { inPack, type Shelf, type ShelfItem } from './shelf';

export interface BillLine {
  cartLine: CartLine;
  item: ShelfItem;
  addOns: readonly ShelfItem[];
  qty: Quantity;
  unitPrice: Money;
  tierApplied: boolean;
  nextTier: Tier | undefined;
  /** These two include the add-ons. */
  priceOfOne: Money;
  amount: Money;
}

/** A line as the sale will have it: each add-on is one of its own, straight after its item. */
export interface SoldItem {
  item: ShelfItem;
  productId: string | null;
  bundleId: string | null;
  qty: Quantity;
  unitSize: Quantity | undefined;
  unitPrice: Money;
  tierApplied: boolean;
  isAddOn: boolean;
  note: string | undefined;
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
  sold: SoldItem[];
  /** Pieces; a line sold by weight or volume counts as one. */
  itemCount: number;
  /** Past the limit on a sale. It cannot be paid, and its amounts are all zero. */
  isTooLarge: boolean;
}

type Items = Shelf['byId'];

const NO_ADD_ONS: readonly ShelfItem[] = [];

/** A pack that was taken off its product since it was rung up sells as its contents. */
function itemOfOrder({ itemId, pack }: Omit<CartLine, 'qty'>, items: Items): ShelfItem | undefined {
  const item = items.get(itemId);
  if (!item || !pack) return item;
  const ofSize = item.packs.filter((each) => each.pack?.unitSize === pack.unitSize);
  const known = ofSize.find(({ unit }) => unit === pack.name) ?? ofSize[0];
  return known ?? inPack(item, { ...pack, price: null, barcode: null });
}

/** A note or an add-on makes another line, but all that is sold loose counts towards a tier. */
function looseQuantities(lines: readonly CartLine[]): Map<string, Quantity> {
  const quantities = new Map<string, Quantity>();
  for (const { itemId, pack, qty } of lines) {
    if (!pack) quantities.set(itemId, addQuantity(quantities.get(itemId) ?? NO_QUANTITY, qty));
  }
  return quantities;
}

function pricedLines(cart: Cart, items: Items): BillLine[] {
  const loose = looseQuantities(cart.lines);
  return cart.lines.flatMap((cartLine): BillLine[] => {
    const item = itemOfOrder(cartLine, items);
    if (!item) return [];
    const { qty, price, addOnIds } = cartLine;
    const priced = price === undefined ? item : { price, tiers: [] };
    const counted = loose.get(item.id) ?? qty;
    const { unitPrice, tierApplied } = priceForQuantity(priced, counted);
    const addOns = addOnIds?.length ? addOnIds.flatMap((id) => items.get(id) ?? []) : NO_ADD_ONS;
    const priceOfOne = sumMoney([unitPrice, ...addOns.map((addOn) => addOn.price)]);
    const figures = { unitPrice, tierApplied, priceOfOne, amount: NO_MONEY };
    return [{ cartLine, item, addOns, qty, nextTier: nextTier(priced.tiers, counted), ...figures }];
  });
}

function soldItemsOf({
  item,
  addOns,
  qty,
  unitPrice,
  tierApplied,
  cartLine,
}: BillLine): SoldItem[] {
  return [item, ...addOns].map((each, index) => ({
    item: each,
    productId: each.isBundle ? null : each.id,
    bundleId: each.isBundle ? each.id : null,
    qty,
    unitSize: each.pack?.unitSize,
    unitPrice: index > 0 ? each.price : unitPrice,
    tierApplied: index === 0 && tierApplied,
    isAddOn: index > 0,
    note: index > 0 ? undefined : cartLine.note,
  }));
}

function totalsWithinLimit(sold: SoldItem[], cart: Cart, terms: BillTerms): SaleTotals | null {
  try {
    const totals = saleTotals(sold, cart.discount, terms);
    return totals.subtotal > LIMITS.amount || totals.total > LIMITS.saleTotal ? null : totals;
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

/** A line whose item the device does not know is left off until it does. */
export function billOf(cart: Cart, items: Items, shop: BillTerms): Bill {
  const { taxRatePct, taxIncluded, servicePct, cashStep } = shop;
  const terms = { taxRatePct, taxIncluded, servicePct, cashStep };
  const lines = pricedLines(cart, items);
  const soldByLine = lines.map(soldItemsOf);
  const sold = soldByLine.flat();
  const totals = totalsWithinLimit(sold, cart, terms);
  const amountOf = (index: number): Money => sumMoney((soldByLine[index] ?? []).map(lineAmount));
  return {
    ...(totals ?? saleTotals([], null, terms)),
    ...terms,
    saleId: cart.saleId,
    lines: totals ? lines.map((line, index) => ({ ...line, amount: amountOf(index) })) : lines,
    sold,
    itemCount: lines.reduce((count, { qty }) => count + (Number.isInteger(qty) ? qty : 1), 0),
    isTooLarge: totals === null,
  };
}

export const keyOfLine = ({ cartLine }: BillLine): string => keyOfOrder(cartLine);
