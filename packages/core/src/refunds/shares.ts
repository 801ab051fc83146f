import { costOf, NO_COST, type Cost } from '../catalog/cost';
import { RuleError } from '../input/problems';
import {
  apportion,
  multiplyMoney,
  NO_MONEY,
  partOf,
  subtractMoney,
  sumMoney,
  toMoney,
  totalOf,
  type Money,
} from '../numbers/money';
import {
  addQuantity,
  fromMicros,
  NO_QUANTITY,
  subtractQuantity,
  toMicros,
  type Quantity,
} from '../numbers/quantity';
import { proportionOf } from '../numbers/rounding';
import type { Sale, SaleLine } from '../sales/records';
import type { Refund, RefundLine } from './records';

// Every part is rounded on the running sum of a sale's refunds, so the whole comes back exactly.

type AskedLine = Pick<RefundLine, 'lineId' | 'qty'>;
type Asked = Pick<Refund, 'amount'> & { lines: readonly AskedLine[] };
type SoldLine = Pick<SaleLine, 'id' | 'qty' | 'unitPrice'>;
type Charged = Pick<Sale, 'total' | 'tax' | 'service' | 'rounding'> & {
  lines: readonly SoldLine[];
};
type Refunded = { refunds: readonly (Asked & Pick<Refund, 'cancelled'>)[] };

export function standingRefunds<Each extends { cancelled: boolean }>(sale: {
  refunds: readonly Each[];
}): Each[] {
  return sale.refunds.filter(({ cancelled }) => !cancelled);
}

function quantitiesOf(refunds: readonly Pick<Asked, 'lines'>[]): Map<string, Quantity> {
  const quantities = new Map<string, Quantity>();
  for (const { lineId, qty } of refunds.flatMap(({ lines }) => lines)) {
    quantities.set(lineId, addQuantity(quantities.get(lineId) ?? NO_QUANTITY, qty));
  }
  return quantities;
}

/** How much of a line has not been refunded yet. */
export function refundableQty(sale: Refunded, line: SoldLine): Quantity {
  return subtractQuantity(
    line.qty,
    quantitiesOf(standingRefunds(sale)).get(line.id) ?? NO_QUANTITY,
  );
}

function refundableAmount(sale: Refunded & Pick<Sale, 'total'>): Money {
  return subtractMoney(sale.total, totalOf(standingRefunds(sale), 'amount'));
}

/** These lines' share of the total that the customer paid. */
export function proposedRefund(
  sale: Charged & Refunded & Pick<Sale, 'subtotal'>,
  lines: readonly AskedLine[],
): Money {
  function shareOf(refunds: readonly Pick<Asked, 'lines'>[]): Money {
    const quantities = quantitiesOf(refunds);
    const prices = sale.lines.map(({ id, unitPrice }) =>
      multiplyMoney(unitPrice, quantities.get(id) ?? NO_QUANTITY),
    );
    return partOf(sale.total, sumMoney(prices), sale.subtotal);
  }
  const share = shareOf([...standingRefunds(sale), { lines }]) - shareOf(standingRefunds(sale));
  return toMoney(Math.min(share, refundableAmount(sale)));
}

/** Throws the `RuleError` for a refund that this sale cannot have. */
export function checkRefund(
  sale: Charged & Refunded & Pick<Sale, 'status' | 'customerId'>,
  refund: Asked & Pick<Refund, 'method'>,
): void {
  if (sale.status === 'voided') throw new RuleError('sale_voided', 'saleId');
  if (refund.method === 'credit' && !sale.customerId)
    throw new RuleError('customer_needed', 'method');
  const sold = new Map(sale.lines.map(({ id, qty }) => [id, qty]));
  const refunded = quantitiesOf([...standingRefunds(sale), refund]);
  refund.lines.forEach(({ lineId }, index) => {
    const qty = sold.get(lineId);
    if (qty === undefined) throw new RuleError('unknown_line', `lines.${index}.lineId`);
    if ((refunded.get(lineId) ?? 0) > qty) {
      throw new RuleError('refund_above_sold', `lines.${index}.qty`);
    }
  });
  if (refund.amount > refundableAmount(sale)) throw new RuleError('refund_above_paid', 'amount');
}

export interface RefundParts extends Pick<Refund, 'tax' | 'service' | 'rounding'> {
  /** Each line's share of the rest. */
  lineSales: Money[];
}

/** `earlier` are the sale's standing refunds that come before this one in time. */
export function refundParts(sale: Charged, earlier: readonly Asked[], refund: Asked): RefundParts {
  const before = totalOf(earlier, 'amount');
  const part = (whole: Money): Money =>
    subtractMoney(
      partOf(whole, before + refund.amount, sale.total),
      partOf(whole, before, sale.total),
    );
  const parts = { tax: part(sale.tax), service: part(sale.service), rounding: part(sale.rounding) };
  const prices = new Map(sale.lines.map(({ id, unitPrice }) => [id, unitPrice]));
  const weights = refund.lines.map(({ lineId, qty }) =>
    multiplyMoney(prices.get(lineId) ?? NO_MONEY, qty),
  );
  const rest = subtractMoney(refund.amount, sumMoney(Object.values(parts)));
  return { ...parts, lineSales: apportion(rest, weights) };
}

/** The part of a whole that goes with `qty` more of a line, of which `before` came back earlier. */
export function nextPartOf(whole: number, sold: Quantity, before: Quantity, qty: Quantity): number {
  const upTo = (micros: number): number => proportionOf(whole, micros, toMicros(sold));
  return upTo(toMicros(before) + toMicros(qty)) - upTo(toMicros(before));
}

/** What comes back of a sale line's cost when `qty` more of it is put back on the shelf. */
export function restockedCost(cost: Cost, sold: Quantity, before: Quantity, qty: Quantity): Cost {
  if (qty === 0) return NO_COST;
  const part = (whole: number): number => nextPartOf(whole, sold, before, qty);
  const parts = cost.takes.map(({ productId, qty: taken, value }) => {
    return { productId, qty: fromMicros(part(toMicros(taken))), value: toMoney(part(value)) };
  });
  // A part too small to have a quantity makes no move, so its value comes back as goods.
  const specks = parts.filter((take) => take.qty === 0);
  const goodsCost = toMoney(part(cost.goodsCost) + totalOf(specks, 'value'));
  const takes = parts.filter((take) => take.qty > 0);
  return costOf(takes, toMoney(part(cost.extraCost)), goodsCost);
}
