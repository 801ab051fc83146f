import {
  balanceAmount,
  cashAmount,
  figureAmount,
  itemAmount,
  NO_MONEY,
  placeKindOf,
  shiftDate,
  sumFigures,
  valuationDay,
  type Figure,
  type ItemTerm,
  type Money,
  type Page,
  type Period,
} from '@cashier/core';
import { readAllPages } from '../api/pages';
import { balanceRows, cashRows, changeRows, debtsOn } from './money-rows';
import { expenseRows, moneyMoveRows, moveRows, saleRows, stockRows, sumRows } from './profit-rows';
import type { Reads, TracedRow } from './traced-row';

/** One page of what a figure is made of: records, or other figures. Their parts add up to it. */
export function rowsBehind(
  reads: Reads,
  figure: Figure,
  { from, to }: Period,
  cursor: string | undefined,
): Promise<Page<TracedRow>> {
  const asked = { reads, period: { from, to }, cursor };
  switch (figure.of) {
    case 'sales':
      return saleRows(figure, asked);
    case 'expenses':
      return expenseRows(figure, asked);
    case 'stock':
      return stockRows(figure, asked);
    case 'moves':
      return moveRows(figure, asked);
    case 'figures':
      return sumRows(figure, asked);
    case 'moneyMoves':
      return moneyMoveRows(figure, asked);
    case 'balance':
      return balanceRows(figure, asked);
    case 'change':
      return changeRows(figure, asked);
    case 'cash':
      return cashRows(figure, asked);
  }
}

async function placeAmount(reads: Reads, place: string, on: string): Promise<Money | null> {
  if (placeKindOf(place) === 'money') {
    const { accounts } = await reads.balanceSheet(on);
    return accounts.find(({ id }) => id === place)?.balance ?? NO_MONEY;
  }
  const debt = (await debtsOn(reads, on)).find((known) => known.place === place);
  return debt ? sumFigures(Math.abs(debt.balance)) : null;
}

/** The figure as its statement has it, never from its rows. Null where no statement holds it. */
export async function amountOf(
  reads: Reads,
  figure: Figure,
  period: Period,
): Promise<Money | null> {
  const { from, to } = period;
  if (figure.of === 'cash') return cashAmount(await reads.cashFlow({ from, to }), figure);
  if (figure.of === 'balance' && figure.place) return placeAmount(reads, figure.place, to);
  if (figure.of === 'balance') return balanceAmount(await reads.balanceSheet(to), figure.term);
  if (figure.of === 'change') {
    const at = async (on: string) => balanceAmount(await reads.balanceSheet(on), figure.term);
    return sumFigures(await at(to), -(await at(shiftDate(from, -1))));
  }
  if (figure.term === 'taxPaid') {
    const { months } = await reads.months(to);
    return sumFigures(
      ...months.filter((month) => month.from >= from).map(({ taxPaid }) => taxPaid),
    );
  }
  if (figure.of === 'sales' && figure.itemId) {
    const items = await readAllPages((cursor) => reads.itemSales({ from, to, cursor }));
    const sold = items.find(({ id }) => id === figure.itemId);
    return sold ? itemAmount(sold, figure.term as ItemTerm) : null;
  }
  if (figure.of === 'moves' && figure.productId) {
    const on = valuationDay(figure.term, period);
    const stock = await readAllPages((cursor) => reads.stockReport({ on, cursor }));
    return stock.find(({ id }) => id === figure.productId)?.value ?? null;
  }
  return figureAmount(await reads.report({ from, to }), figure) ?? null;
}
