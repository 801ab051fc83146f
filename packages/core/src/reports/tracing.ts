import { lineFigures } from '../books/line-figures';
import { postingsOf } from '../books/postings';
import { stockChange } from '../books/totals';
import { expenseCategoryKey } from '../expenses/categories';
import { negateMoney, NO_MONEY, subtractMoney, totalOf, type Money } from '../numbers/money';
import type { SalesQuery } from '../sales/queries';
import type { PaymentMethod, Sale } from '../sales/records';
import { isLineOf } from '../sales/sale-filter';
import type { StockMovesQuery } from '../stock/queries';
import type { BridgeTerm, StockMove } from '../stock/records';
import { shiftDate, type LocalDate, type Period } from '../time/periods';
import type { ItemSales, Report } from './schemas';

// A figure of a report, the records behind it, and each record's part of it.

/** The terms that each item and each day has of its own. */
export const ITEM_TERMS = ['sales', 'cogs', 'grossProfit'] as const;
export type ItemTerm = (typeof ITEM_TERMS)[number];
export type SaleTerm = ItemTerm | 'grossSales' | 'discounts' | 'tax' | 'collected' | 'voided';

export interface SaleFigure {
  of: 'sales';
  term: SaleTerm;
  memberId?: string;
  paymentMethod?: PaymentMethod;
  itemId?: string;
}

export interface ExpenseFigure {
  of: 'expenses';
  term: 'expenses';
  category?: string;
}

export interface StockFigure {
  of: 'stock';
  term: 'opening' | 'closing';
}

/** A term of the stock bridge, or one product's worth at either end of it. */
export type MoveFigure =
  | { of: 'moves'; term: BridgeTerm | 'unentered' | 'differences'; productId?: undefined }
  | { of: 'moves'; term: StockFigure['term']; productId: string };

/** One that is made of other figures. */
export interface SumFigure {
  of: 'figures';
  term: 'netProfit' | 'profitAfterStock';
}

export type Figure = SaleFigure | ExpenseFigure | StockFigure | MoveFigure | SumFigure;
export type Term = Figure['term'];

/** The whole shop's figure for a term. */
export function figureFor(term: Term): Figure {
  switch (term) {
    case 'expenses':
      return { of: 'expenses', term };
    case 'opening':
    case 'closing':
      return { of: 'stock', term };
    case 'netProfit':
    case 'profitAfterStock':
      return { of: 'figures', term };
    case 'purchases':
    case 'production':
    case 'sold':
    case 'counts':
    case 'ownUse':
    case 'unentered':
    case 'differences':
      return { of: 'moves', term };
    default:
      return { of: 'sales', term };
  }
}

export function termAmount(report: Report, term: Term): Money {
  if (term === 'voided') return report.voided.amount;
  return { ...report, ...report.stockBridge }[term];
}

/** A term as a statement shows it: what is taken off is negative. */
export function signedAmount(report: Report, term: Term): Money {
  const isTakenOff = term === 'discounts' || term === 'cogs' || term === 'expenses';
  return isTakenOff ? negateMoney(termAmount(report, term)) : termAmount(report, term);
}

export const SUM_PARTS = {
  netProfit: ['grossProfit', 'expenses'],
  profitAfterStock: ['netProfit', 'counts', 'differences'],
} as const satisfies Record<SumFigure['term'], readonly Term[]>;

export function itemAmount(item: Pick<ItemSales, 'sales' | 'cogs'>, term: ItemTerm): Money {
  return term === 'grossProfit' ? subtractMoney(item.sales, item.cogs) : item[term];
}

function saleFigureAmount(report: Report, figure: SaleFigure): Money | undefined {
  const { term, memberId, paymentMethod } = figure;
  if (memberId) {
    const own = report.cashiers.filter((cashier) => cashier.memberId === memberId);
    if (term === 'collected' && paymentMethod === 'cash') return totalOf(own, 'cash');
    return term === 'sales' || term === 'discounts' ? totalOf(own, term) : undefined;
  }
  if (!paymentMethod) return termAmount(report, term);
  const paid = report.paymentBreakdown.filter(({ method }) => method === paymentMethod);
  return totalOf(paid, 'amount');
}

/** What the report says of a figure. It does not hold every item's or product's. */
export function figureAmount(report: Report, figure: Figure): Money | undefined {
  if (figure.of === 'sales') return figure.itemId ? undefined : saleFigureAmount(report, figure);
  if (figure.of === 'moves' && figure.productId) return undefined;
  if (figure.of !== 'expenses' || !figure.category) return termAmount(report, figure.term);
  const key = expenseCategoryKey(figure.category);
  const spent = report.expenseBreakdown.filter((row) => expenseCategoryKey(row.category) === key);
  return totalOf(spent, 'amount');
}

/** The term of a figure that the report's days add up to, if it is one. */
export function dailyTermOf(figure: Figure): ItemTerm | undefined {
  if (figure.of !== 'sales' || figure.memberId || figure.itemId || figure.paymentMethod)
    return undefined;
  return ITEM_TERMS.find((term) => term === figure.term);
}

export function salesBehind(figure: SaleFigure, { from, to }: Period): SalesQuery {
  const { term, memberId, paymentMethod, itemId } = figure;
  return {
    from,
    to,
    memberId,
    paymentMethod,
    itemId,
    status: term === 'voided' ? 'voided' : 'completed',
    ...(term === 'discounts' && { having: 'discount' }),
    ...(term === 'tax' && { having: 'tax' }),
  };
}

export function partOfSale(sale: Sale, { term, itemId }: SaleFigure): Money {
  const own = lineFigures(sale).filter(({ line }) => isLineOf(itemId, line));
  const sales = totalOf(own, itemId ? 'itemSales' : 'sales');
  if (term === 'grossProfit') return subtractMoney(sales, totalOf(own, 'cogs'));
  return term === 'sales' ? sales : totalOf(own, term);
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
  const postings = postingsOf('stockMove', {
    ...move,
    extraCost: NO_MONEY,
    paidFrom: null,
  });
  if (figure.productId === undefined) return stockChange(postings, figure.term);
  return totalOf(
    postings.filter(({ account }) => account === 'stock'),
    'amount',
  );
}
