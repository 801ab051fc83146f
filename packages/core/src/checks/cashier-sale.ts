import { milliseconds } from 'date-fns/milliseconds';
import { LIMITS } from '../input/limits';
import { exactAmount, roundAmount, toMoney, type Money } from '../numbers/money';
import { MICROS_PER_UNIT, toMicros, type Quantity } from '../numbers/quantity';
import type { SalePayload } from '../sales/payloads';
import { priceForQuantity, saleTotals, type Charges, type Tier } from '../sales/pricing';
import type { CheckFacts } from './entries';

// What the owner is shown of a cashier's sale. None of it may throw, or read a cost.

const LATE_AFTER_MS = milliseconds({ days: 7 });
const LINES_NAMED = 3;
const MOST_EXACT = BigInt(LIMITS.amount) * MICROS_PER_UNIT;

export const arrivedLate = (createdAt: number, receivedAt: number): boolean =>
  receivedAt - createdAt > LATE_AFTER_MS;

/** The fields of a product or bundle that decide what it sells for. */
export interface PriceList {
  price: Money;
  openPrice?: boolean;
  tiers?: readonly Tier[];
  packs?: readonly { unitSize: Quantity; price?: Money | null }[];
}

type Line = SalePayload['lines'][number];

export const priceListOf = ({ price, openPrice, tiers, packs }: PriceList): PriceList => ({
  price,
  openPrice: openPrice ?? false,
  tiers: tiers ?? [],
  packs: (packs ?? []).map((pack) => ({ unitSize: pack.unitSize, price: pack.price ?? null })),
});

export const chargesOf = ({ taxRatePct, taxIncluded, servicePct }: Charges): Required<Charges> => ({
  taxRatePct,
  taxIncluded: taxIncluded ?? false,
  servicePct: servicePct ?? 0,
});

const capped = (exact: bigint): Money => roundAmount(exact < MOST_EXACT ? exact : MOST_EXACT);

/** Any price is right for an item that has none fixed. */
function listedPrice(
  list: PriceList | undefined,
  { unitPrice, unitSize }: Line,
  qty: Quantity,
): Money {
  if (!list || list.openPrice) return unitPrice;
  if (!unitSize) return priceForQuantity(list, qty).unitPrice;
  const packs = (list.packs ?? []).filter((pack) => pack.unitSize === unitSize);
  const byUnit = capped(exactAmount(list.price, unitSize));
  const prices = packs.map(({ price }) => price ?? byUnit);
  return prices.find((price) => price === unitPrice) ?? prices[0] ?? byUnit;
}

export const itemIdOfLine = (line: Line): string => line.productId ?? line.bundleId ?? '';

/** The lines that are not at the catalogue's price. A tier counts all of an item's loose lines. */
export function priceDifference(
  lines: readonly Line[],
  listOf: (itemId: string) => PriceList | undefined,
): Pick<CheckFacts<'salePrice'>, 'lines' | 'difference'> | undefined {
  const loose = new Map<string, number>();
  for (const line of lines.filter(({ unitSize }) => !unitSize)) {
    loose.set(itemIdOfLine(line), (loose.get(itemIdOfLine(line)) ?? 0) + toMicros(line.qty));
  }
  const differing = lines
    .map((line) => {
      const id = itemIdOfLine(line);
      const qty = ((loose.get(id) ?? 0) / Number(MICROS_PER_UNIT)) as Quantity;
      return { ...line, listed: listedPrice(listOf(id), line, qty) };
    })
    .filter(({ listed, unitPrice }) => listed !== unitPrice);
  if (differing.length === 0) return undefined;
  const exact = differing.reduce(
    (sum, { listed, unitPrice, qty }) =>
      sum + exactAmount(toMoney(Math.abs(listed - unitPrice)), qty),
    0n,
  );
  return {
    difference: capped(exact),
    lines: differing
      .slice(0, LINES_NAMED)
      .map(({ name, unitPrice, listed }) => ({ name, unitPrice, listed })),
  };
}

/** How far the sale's tax or total is from what the shop's own tax and service would give. */
export function chargeDifference(sale: SalePayload, listed: Charges): Money {
  const off = { kind: 'amount', amount: sale.discount } as const;
  const [due, charged] = [saleTotals(sale.lines, off, listed), saleTotals(sale.lines, off, sale)];
  return toMoney(Math.max(Math.abs(due.tax - charged.tax), Math.abs(due.total - charged.total)));
}
