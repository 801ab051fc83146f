import type { Activity, CashSource } from '../books/topics';
import { expenseCategoryKey } from '../expenses/categories';
import type { Place } from '../money/places';
import { negateMoney, subtractMoney, sumFigures, totalOf, type Money } from '../numbers/money';
import type { PaymentMethod } from '../sales/records';
import type { BridgeTerm } from '../stock/records';
import type { BalanceFigures } from './balance-sheet';
import type { CashFlow } from './cash-flow';
import type { ItemSales, Profit, Report } from './schemas';

// Every figure that can be opened, and what the statements say that it amounts to.

/** The terms that each item and each day has of its own. */
export const ITEM_TERMS = ['sales', 'cogs', 'grossProfit'] as const;
export type ItemTerm = (typeof ITEM_TERMS)[number];

/** One that sales and refunds add up to. */
export interface SaleFigure {
  of: 'sales';
  term:
    | ItemTerm
    | 'grossSales'
    | 'discounts'
    | 'refundedSales'
    | 'service'
    | 'rounding'
    | 'costCorrections'
    | 'tax'
    | 'collected'
    | 'refunds'
    | 'voided';
  memberId?: string;
  paymentMethod?: PaymentMethod;
  itemId?: string;
}

/** All expenses, or one row of their breakdown. */
export interface ExpenseFigure {
  of: 'expenses';
  term: 'expenses';
  row?: Omit<Profit['expenseBreakdown'][number], 'amount'>;
}

export interface StockFigure {
  of: 'stock';
  term: 'opening' | 'closing';
}

/** A term of the stock bridge, or one product's worth at either end of it. */
export type MoveFigure =
  | { of: 'moves'; term: BridgeTerm | 'unentered' | 'differences'; productId?: undefined }
  | { of: 'moves'; term: StockFigure['term']; productId: string };

export const SUM_PARTS = {
  turnover: [
    ['sales', 1],
    ['discounts', 1],
  ],
  netProfit: [
    ['grossProfit', 1],
    ['expenses', -1],
  ],
  profitAfterStock: [
    ['netProfit', 1],
    ['counts', 1],
    ['differences', 1],
  ],
  profit: [
    ['netProfit', 1],
    ['counts', 1],
    ['differences', 1],
    ['otherIncome', 1],
  ],
} as const;

/** One that is made of other figures. */
export interface SumFigure {
  of: 'figures';
  term: keyof typeof SUM_PARTS;
}

/** One that money records add up to. */
export interface MoveOfMoneyFigure {
  of: 'moneyMoves';
  term: 'otherIncome' | 'taxPaid';
}

const BALANCE_AMOUNTS = {
  money: ({ money }) => money,
  receivables: ({ receivables }) => receivables,
  stock: ({ stock }) => stock,
  prepaid: ({ prepaid }) => prepaid,
  prepaidExpenses: ({ prepaidParts }) => prepaidParts.expenses,
  equipment: ({ equipment }) => equipment,
  assets: ({ assets }) => assets,
  payables: ({ payables }) => payables,
  loans: ({ loans }) => loans,
  deposits: ({ deposits }) => deposits,
  taxOwed: ({ tax }) => tax,
  liabilities: ({ liabilities }) => liabilities,
  capital: ({ capital }) => capital,
  capitalPutIn: ({ capitalParts }) => capitalParts.capital,
  capitalAtStart: ({ capitalParts }) => capitalParts.opening,
  unrecorded: ({ capitalParts }) => capitalParts.unrecorded,
  drawings: ({ drawings }) => drawings,
  earnings: ({ earnings }) => earnings,
  equity: ({ equity }) => equity,
  liabilitiesAndEquity: ({ liabilities, equity }) => sumFigures(liabilities, equity),
} satisfies Record<string, (balance: BalanceFigures) => Money>;

export type BalanceTerm = keyof typeof BALANCE_AMOUNTS;

/** A line of the balance sheet at the period's end; with `place`, one account or debt in it. */
export interface BalanceFigure {
  of: 'balance';
  term: BalanceTerm;
  place?: Place;
}

/** How much a line of the balance sheet rose in the period. */
export interface ChangeFigure {
  of: 'change';
  term: BalanceTerm;
}

export type CashFigure =
  | { of: 'cash'; term: Activity | 'moneyIn' | 'moneyOut' | 'moneyChange'; source?: undefined }
  | { of: 'cash'; term: Activity; source: CashSource };

type ReportFigure = SaleFigure | ExpenseFigure | StockFigure | MoveFigure | SumFigure;
export type Figure = ReportFigure | MoveOfMoneyFigure | BalanceFigure | ChangeFigure | CashFigure;
export type Term = Figure['term'];
export type ReportTerm = ReportFigure['term'] | 'otherIncome';

/** The whole shop's figure for a term of the report. */
export function figureFor(term: ReportTerm): Figure {
  switch (term) {
    case 'expenses':
      return { of: 'expenses', term };
    case 'opening':
    case 'closing':
      return { of: 'stock', term };
    case 'turnover':
    case 'netProfit':
    case 'profitAfterStock':
    case 'profit':
      return { of: 'figures', term };
    case 'otherIncome':
      return { of: 'moneyMoves', term };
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

export function termAmount(report: Report, term: ReportTerm): Money {
  if (term === 'voided' || term === 'refunds') return report[term].amount;
  if (term === 'turnover') return sumFigures(report.sales, report.discounts);
  return { ...report, ...report.stockBridge }[term];
}

export function itemAmount(item: Pick<ItemSales, 'sales' | 'cogs'>, term: ItemTerm): Money {
  return term === 'grossProfit' ? subtractMoney(item.sales, item.cogs) : item[term];
}

export const balanceAmount = (balance: BalanceFigures, term: BalanceTerm): Money =>
  BALANCE_AMOUNTS[term](balance);

/** The lines of the cash flow that a figure of it is made of. */
export function cashLinesOf({ lines }: CashFlow, { term, source }: CashFigure): CashFlow['lines'] {
  if (source) return lines.filter((line) => line.source === source);
  if (term === 'moneyIn') return lines.filter(({ amount }) => amount > 0);
  if (term === 'moneyOut') return lines.filter(({ amount }) => amount < 0);
  return lines.filter(({ activity }) => term === 'moneyChange' || activity === term);
}

/** The change is read from the balances, so that the lines are a check on it. */
export function cashAmount(cash: CashFlow, figure: CashFigure): Money {
  if (figure.term === 'moneyChange') return sumFigures(cash.closing, negateMoney(cash.opening));
  return sumFigures(...cashLinesOf(cash, figure).map(({ amount }) => amount));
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

export const expenseRowKey = ({ category, source }: NonNullable<ExpenseFigure['row']>): string =>
  source ?? `category/${expenseCategoryKey(category)}`;

/** What a period's report says of a figure, where it holds that figure. */
export function figureAmount(report: Report, figure: Figure): Money | undefined {
  switch (figure.of) {
    case 'sales':
      return figure.itemId ? undefined : saleFigureAmount(report, figure);
    case 'moves':
      return figure.productId ? undefined : termAmount(report, figure.term);
    case 'expenses': {
      const key = figure.row && expenseRowKey(figure.row);
      const rows = report.expenseBreakdown.filter((row) => expenseRowKey(row) === key);
      return key ? totalOf(rows, 'amount') : report.expenses;
    }
    case 'stock':
    case 'figures':
      return termAmount(report, figure.term);
    case 'moneyMoves':
      return figure.term === 'otherIncome' ? report.otherIncome : undefined;
    default:
      return undefined;
  }
}
