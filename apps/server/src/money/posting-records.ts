import {
  groupBy,
  placeOf,
  sumFigures,
  type ListedPosting,
  type PostedRecordType,
} from '@cashier/core';
import type { PostingRow } from '../books/tables';
import type { Db } from '../db/database';
import { findsById, type RowFinder } from '../db/find-by-id';
import { toIso } from '../db/values';
import { findExpenses, toExpense } from '../expenses/records';
import { findSales } from '../sales/sale-store';
import { findShifts, toShift } from '../shifts/shift-store';
import { findMoneyCounts, findMoneyMoves } from './record-store';
import { toMoneyCount, toMoneyMove } from './records';

export type FoundPosting = Omit<PostingRow, 'businessId' | 'account' | 'topic'>;

type About = Pick<ListedPosting, 'kind' | 'sale' | 'expense' | 'move' | 'count' | 'shift'>;

/** Says what some records of one type are, by the id that finds each. */
type Describer = (
  db: Db,
  businessId: string,
  ids: string[],
) => Promise<(readonly [string, About])[]>;

function describer<Row extends { id: string }>(
  find: RowFinder<Row>,
  about: (row: Row) => About,
): Describer {
  return async (...query) => (await find(...query)).map((row) => [row.id, about(row)] as const);
}

const DESCRIBERS: Record<PostedRecordType, Describer> = {
  sale: describer(findSales, ({ id, number }) => ({ kind: 'sale.create', sale: { id, number } })),
  refund: describer(findSales, ({ id, number }) => ({ kind: 'sale.refund', sale: { id, number } })),
  stockMove: describer(findsById('stockRecords'), ({ kind }) => ({ kind })),
  expense: describer(findExpenses, (row) => ({ kind: 'expense.save', expense: toExpense(row) })),
  moneyMove: describer(findMoneyMoves, (row) => ({ kind: 'money.move', move: toMoneyMove(row) })),
  moneyCount: describer(findMoneyCounts, (row) => ({
    kind: 'money.count',
    count: toMoneyCount(row),
  })),
  shift: describer(findShifts, (row) => ({ kind: 'shift.close', shift: toShift(row) })),
};

const idToFind = ({ type, recordId, settles }: FoundPosting): string =>
  type === 'refund' ? settles : recordId;

/** Newest first. */
export function oneForEachRecord<Found extends FoundPosting>(found: Found[]): Found[] {
  const merged: Found[] = [];
  for (const row of found.sort((a, b) => b.createdAt - a.createdAt || b.arrival - a.arrival)) {
    const last = merged.at(-1);
    const isSame = last?.createdAt === row.createdAt && last.recordId === row.recordId;
    if (isSame) last.amount = sumFigures(last.amount, row.amount);
    else merged.push(row);
  }
  return merged;
}

/** Each posting with enough of its record to name it and open it. */
export async function describePostings(
  db: Db,
  businessId: string,
  postings: readonly FoundPosting[],
): Promise<Omit<ListedPosting, 'balanceAfter'>[]> {
  const known = new Map<string, About>();
  for (const [type, rows] of groupBy(postings, 'type')) {
    for (const [id, about] of await DESCRIBERS[type](db, businessId, rows.map(idToFind))) {
      known.set(`${type} ${id}`, about);
    }
  }
  return postings.map((posting) => ({
    recordId: posting.recordId,
    kind: posting.type,
    at: toIso(posting.createdAt),
    amount: posting.amount,
    other: placeOf(posting.other) ?? posting.other,
    dueDate: posting.dueDate || null,
    ...known.get(`${posting.type} ${idToFind(posting)}`),
  }));
}
