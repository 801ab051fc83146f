import { lineFigures } from '../books/line-figures';
import { postingsOf } from '../books/postings';
import { postedFigures, stockChange, sumWhere } from '../books/totals';
import { NO_MONEY, subtractMoney, sumFigures, totalOf, type Money } from '../numbers/money';
import type { ListedRefund } from '../refunds/queries';
import type { SalesQuery } from '../sales/queries';
import type { Sale } from '../sales/records';
import { isLineOf } from '../sales/sale-filter';
import type { StockMovesQuery } from '../stock/queries';
import type { StockMove } from '../stock/records';
import { shiftDate, type LocalDate, type Period } from '../time/periods';
import {
  ITEM_TERMS,
  itemAmount,
  type ItemTerm,
  type MoveFigure,
  type SaleFigure,
  type StockFigure,
} from './tracing';

// The sales, refunds and stock moves behind a figure, and each one's part of it.

const HAVING: Partial<Record<SaleFigure['term'], SalesQuery['having']>> = {
  discounts: 'discount',
  tax: 'tax',
  costCorrections: 'correction',
};

/** The term of a figure that the report's days add up to, if it is one. */
export function dailyTermOf(figure: SaleFigure): ItemTerm | undefined {
  if (figure.memberId || figure.itemId || figure.paymentMethod) return undefined;
  return ITEM_TERMS.find((term) => term === figure.term);
}

/** Undefined for a figure that only refunds make. */
export function salesBehind(figure: SaleFigure, { from, to }: Period): SalesQuery | undefined {
  const { term, memberId, paymentMethod, itemId } = figure;
  if (term === 'refunds' || term === 'refundedSales') return undefined;
  const status = term === 'voided' ? 'voided' : 'completed';
  return { from, to, memberId, paymentMethod, itemId, status, having: HAVING[term] };
}

export function partOfSale(sale: Sale, { term, itemId, paymentMethod }: SaleFigure): Money {
  if (term === 'refunds' || term === 'refundedSales') return NO_MONEY;
  if (paymentMethod) return sumWhere(sale.payments, ({ method }) => method === paymentMethod);
  const own = lineFigures(sale).filter(({ line }) => isLineOf(itemId, line));
  const sales = totalOf(own, itemId ? 'itemSales' : 'sales');
  if (term === 'grossProfit') return subtractMoney(sales, totalOf(own, 'cogs'));
  if (term === 'costCorrections') return sale.costCorrection ?? NO_MONEY;
  return term === 'sales' ? sales : totalOf(own, term);
}

const UNCHANGED_BY_REFUNDS: readonly SaleFigure['term'][] = [
  'grossSales',
  'discounts',
  'costCorrections',
  'voided',
];

export const countsRefunds = ({ term }: SaleFigure): boolean =>
  !UNCHANGED_BY_REFUNDS.includes(term);

/** A refund counts on its own day, and under whoever gave it. */
export function partOfRefund({ refund, sale }: ListedRefund, figure: SaleFigure): Money {
  const { term, itemId, memberId = refund.memberId, paymentMethod = refund.method } = figure;
  if (term === 'voided' || memberId !== refund.memberId || paymentMethod !== refund.method)
    return NO_MONEY;
  if (term === 'refunds') return refund.amount;
  const cost = refund.cost ?? NO_MONEY;
  if (!itemId) {
    const posted = { ...refund, customerId: sale.customerId, cost, extraCost: NO_MONEY };
    return postedFigures(postingsOf('refund', posted))[term];
  }
  const ofItem = new Set(sale.lines.filter((line) => isLineOf(itemId, line)).map(({ id }) => id));
  const own = refund.lines.filter(({ lineId }) => ofItem.has(lineId));
  const given = {
    sales: totalOf(own, 'sales'),
    cogs: sumFigures(...own.map((line) => line.cost ?? 0)),
  };
  return sumFigures(-itemAmount(given, term as ItemTerm));
}

/** The day at whose end the stock is valued. */
export function valuationDay(term: StockFigure['term'], { from, to }: Period): LocalDate {
  return term === 'opening' ? shiftDate(from, -1) : to;
}

export function movesBehind(figure: MoveFigure, period: Period): StockMovesQuery {
  return figure.productId === undefined
    ? { from: period.from, to: period.to, term: figure.term }
    : { productId: figure.productId, to: valuationDay(figure.term, period) };
}

export function partOfMove(move: StockMove, figure: MoveFigure): Money {
  const postings = postingsOf('stockMove', { ...move, extraCost: NO_MONEY, paidFrom: null });
  if (figure.productId === undefined) return stockChange(postings, figure.term);
  return sumWhere(postings, ({ account }) => account === 'stock');
}
