import {
  addMoney,
  apportion,
  negateMoney,
  NO_MONEY,
  subtractMoney,
  sumMoney,
  type Money,
} from '../numbers/money';
import { negateQuantity, type Quantity } from '../numbers/quantity';
import type { Refund } from '../refunds/records';
import { lineAmount, lineSales } from '../sales/pricing';
import type { Sale, SaleLine } from '../sales/records';
import type { PostedSale } from './posted-records';
import { postingsOf } from './postings';
import { postedFigures } from './totals';

type Shared = 'discounts' | 'service' | 'rounding' | 'tax' | 'cogs';
/** `itemSales` is the item's own part of `sales`, without the service and the rounding. */
type Summed = 'grossSales' | 'itemSales' | 'sales' | 'collected' | 'voided';

export type FiguredLine = Pick<
  SaleLine,
  'name' | 'unit' | 'qty' | 'unitPrice' | 'lineCost' | 'costCorrection'
>;
export type LineFigures<Line = FiguredLine> = Record<Shared | Summed, Money> & { line: Line };

type SaleTerms = Pick<
  Sale,
  'status' | 'payments' | 'customerId' | 'discount' | 'service' | 'rounding' | 'tax' | 'taxIncluded'
>;

/** Without its cost, since each line has its own. */
function asCompleted({
  payments,
  customerId,
  discount,
  service,
  rounding,
  tax,
}: SaleTerms): PostedSale {
  const [cogs, costCorrection, extraCost] = [NO_MONEY, NO_MONEY, NO_MONEY];
  return {
    isVoided: false,
    payments,
    customerId,
    discount,
    service,
    rounding,
    tax,
    cogs,
    costCorrection,
    extraCost,
  };
}

/** What a sale posts, shared over its lines to the exact unit. A voided one has only `voided`. */
export function lineFigures<Line extends FiguredLine>(
  sale: SaleTerms & { lines: readonly Line[] },
): LineFigures<Line>[] {
  const posted = postedFigures(postingsOf('sale', asCompleted(sale)));
  const sold = lineSales(sale);
  const shares = {
    discounts: apportion(posted.discounts, sale.lines.map(lineAmount)),
    service: apportion(posted.service, sold),
    rounding: apportion(posted.rounding, sold),
    tax: apportion(posted.tax, sold),
  };
  const counted = (amount = NO_MONEY): Money => (sale.status === 'voided' ? NO_MONEY : amount);
  return sale.lines.map((line, index) => {
    const share = (name: keyof typeof shares): Money => shares[name][index] ?? NO_MONEY;
    const itemSales = sold[index] ?? NO_MONEY;
    const tax = sale.taxIncluded
      ? subtractMoney(lineAmount(line), addMoney(share('discounts'), itemSales))
      : share('tax');
    const sales = sumMoney([itemSales, share('service'), share('rounding')]);
    return {
      line,
      grossSales: counted(addMoney(itemSales, share('discounts'))),
      discounts: counted(share('discounts')),
      itemSales: counted(itemSales),
      service: counted(share('service')),
      rounding: counted(share('rounding')),
      sales: counted(sales),
      tax: counted(tax),
      collected: counted(addMoney(sales, tax)),
      cogs: counted(addMoney(line.lineCost ?? NO_MONEY, line.costCorrection ?? NO_MONEY)),
      voided: sale.status === 'voided' ? addMoney(sales, tax) : NO_MONEY,
    };
  });
}

/** What a refund posts, shared over its lines in the same way. Each figure is negative. */
export function refundLineFigures(sale: Sale, refund: Refund): (LineFigures & { qty: Quantity })[] {
  const uncosted = { ...refund, customerId: sale.customerId, cost: NO_MONEY, extraCost: NO_MONEY };
  const posted = postedFigures(postingsOf('refund', uncosted));
  const weights = refund.lines.map(({ sales }) => sales);
  const [services, roundings, taxes] = [posted.service, posted.rounding, posted.tax].map((amount) =>
    apportion(amount, weights),
  );
  const soldLines = new Map(sale.lines.map((line) => [line.id, line]));
  return refund.lines.flatMap((refunded, index) => {
    const line = soldLines.get(refunded.lineId);
    if (!line || refund.cancelled) return [];
    const [service = NO_MONEY, rounding = NO_MONEY, tax = NO_MONEY] = [
      services,
      roundings,
      taxes,
    ].map((shares) => shares?.[index]);
    const itemSales = negateMoney(refunded.sales);
    const sales = sumMoney([itemSales, service, rounding]);
    return {
      line,
      qty: negateQuantity(refunded.qty),
      grossSales: NO_MONEY,
      discounts: NO_MONEY,
      itemSales,
      service,
      rounding,
      sales,
      tax,
      collected: addMoney(sales, tax),
      cogs: negateMoney(refunded.cost ?? NO_MONEY),
      voided: NO_MONEY,
    };
  });
}
