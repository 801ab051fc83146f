import {
  bucketDays,
  countsRefunds,
  dailyTermOf,
  figureFor,
  itemAmount,
  movesBehind,
  partOfMove,
  partOfRefund,
  partOfSale,
  salesBehind,
  SUM_PARTS,
  termAmount,
  valuationDay,
  type ExpenseFigure,
  type MoveFigure,
  type MoveOfMoneyFigure,
  type SaleFigure,
  type StockFigure,
  type SumFigure,
} from '@cashier/core';
import { readAllPages } from '../api/pages';
import {
  figureRow,
  onePage,
  postingRows,
  withoutZeros,
  type Asked,
  type Rows,
  type TracedRow,
} from './traced-row';

const MOST_SALES_LISTED = 50;

/** A figure of too many sales to take in, as its days, weeks or months. */
async function dayRows(
  figure: SaleFigure,
  { reads, period }: Asked,
): Promise<TracedRow[] | undefined> {
  const term = dailyTermOf(figure);
  if (!term || period.from === period.to) return undefined;
  const { count, days } = await reads.report(period);
  if (count <= MOST_SALES_LISTED) return undefined;
  return bucketDays(days, ['sales', 'cogs'])
    .buckets.filter(({ sales, cogs }) => sales !== 0 || cogs !== 0)
    .map(({ from, to, ...sold }) =>
      figureRow(figure, { from, to }, itemAmount(sold, term), { namedBy: 'period' }),
    )
    .reverse();
}

async function refundRows(figure: SaleFigure, { reads, period }: Asked): Promise<TracedRow[]> {
  if (!countsRefunds(figure)) return [];
  const refunds = await readAllPages((cursor) => reads.refunds({ ...period, cursor }));
  return withoutZeros(
    refunds.map((listed) => ({
      id: listed.refund.id,
      part: partOfRefund(listed, figure),
      is: 'refund',
      ...listed,
    })),
  );
}

/** The period's refunds, which are few, and then its sales page by page. */
export async function saleRows(figure: SaleFigure, asked: Asked): Rows {
  const { reads, period, cursor } = asked;
  const days = cursor ? undefined : await dayRows(figure, asked);
  if (days) return onePage(days);
  const query = salesBehind(figure, period);
  const { items, next } = query
    ? await reads.sales({ ...query, cursor })
    : { items: [], next: null };
  const rows = items.map((sale): TracedRow => ({
    id: sale.id,
    part: partOfSale(sale, figure),
    is: 'sale',
    sale,
  }));
  // No filter picks the sales that have these.
  const sales = figure.term === 'service' || figure.term === 'rounding' ? withoutZeros(rows) : rows;
  return { items: cursor ? sales : [...(await refundRows(figure, asked)), ...sales], next };
}

export async function expenseRows(figure: ExpenseFigure, asked: Asked): Rows {
  const { reads, period } = asked;
  if (figure.row) {
    const { source, category } = figure.row;
    return postingRows(asked, { ...period, ...(source ? { account: source } : { category }) }, 1);
  }
  const { expenseBreakdown } = await reads.report(period);
  return onePage(
    expenseBreakdown.map(({ amount, ...row }) => figureRow({ ...figure, row }, period, amount)),
  );
}

export async function stockRows({ term }: StockFigure, { reads, period, cursor }: Asked): Rows {
  const { items, next } = await reads.stockReport({ on: valuationDay(term, period), cursor });
  const rows = items.map((held) =>
    figureRow({ of: 'moves', term, productId: held.id }, period, held.value, { held }),
  );
  return { items: rows, next };
}

export async function moveRows(figure: MoveFigure, { reads, period, cursor }: Asked): Rows {
  const { items, next } = await reads.stockMoves({ ...movesBehind(figure, period), cursor });
  const rows = items.map((move): TracedRow => ({
    id: move.id,
    part: partOfMove(move, figure),
    is: 'move',
    move,
  }));
  return { items: rows, next };
}

export async function sumRows({ term }: SumFigure, { reads, period }: Asked): Rows {
  const report = await reads.report(period);
  const rows = SUM_PARTS[term].map(([part, sign]) =>
    figureRow(figureFor(part), period, sign * termAmount(report, part)),
  );
  return onePage(term === 'netProfit' ? rows : withoutZeros(rows));
}

export async function moneyMoveRows({ term }: MoveOfMoneyFigure, asked: Asked): Rows {
  if (term === 'otherIncome') return postingRows(asked, { ...asked.period, account: 'income' }, -1);
  const { items, next } = await postingRows(asked, { ...asked.period, account: 'taxSettled' }, 1);
  // Tax that was owed from before these books is not a payment.
  return {
    items: items.filter((row) => row.is === 'posting' && row.posting.other !== 'opening'),
    next,
  };
}
