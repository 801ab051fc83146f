import {
  sumFigures,
  type Figure,
  type ItemStock,
  type ListedPosting,
  type ListedRefund,
  type Money,
  type Page,
  type Period,
  type PostingsQuery,
  type Sale,
  type StockMove,
} from '@cashier/core';
import type { Api } from '../api/api';

export type Reads = Pick<
  Api,
  | 'report'
  | 'sales'
  | 'refunds'
  | 'itemSales'
  | 'stockReport'
  | 'stockMoves'
  | 'balanceSheet'
  | 'cashFlow'
  | 'months'
  | 'debts'
  | 'postings'
>;

export interface Asked {
  reads: Reads;
  period: Period;
  cursor: string | undefined;
}

/** Another figure. `namedBy` says what tells it from the rows beside it. */
export interface FigureRow {
  is: 'figure';
  figure: Figure;
  period: Period;
  namedBy: 'figure' | 'period' | 'date';
  held?: ItemStock;
}

export type TracedRow = { id: string; part: Money } & (
  | FigureRow
  | { is: 'sale'; sale: Sale }
  | ({ is: 'refund' } & ListedRefund)
  | { is: 'move'; move: StockMove }
  | { is: 'posting'; posting: ListedPosting }
);

export type Rows = Promise<Page<TracedRow>>;

export function figureRow(
  figure: Figure,
  period: Period,
  part: number,
  more: Partial<FigureRow> = {},
): TracedRow {
  const id = JSON.stringify([figure, period]);
  return { id, part: sumFigures(part), is: 'figure', figure, period, namedBy: 'figure', ...more };
}

export const onePage = (items: TracedRow[]): Page<TracedRow> => ({ items, next: null });

export const withoutZeros = (rows: TracedRow[]): TracedRow[] =>
  rows.filter(({ part }) => part !== 0);

/** `sign` is 1 where the figure grows with debits, and -1 where it grows with credits. */
export async function postingRows(
  { reads, cursor }: Asked,
  query: PostingsQuery,
  sign: 1 | -1,
): Promise<Page<TracedRow>> {
  const { items, next } = await reads.postings({ ...query, cursor });
  return {
    next,
    items: items.map((posting, index) => {
      const id = `${cursor ?? ''}/${index}`;
      return { id, part: sumFigures(sign * posting.amount), is: 'posting', posting };
    }),
  };
}
