import {
  dateField,
  expenseCategoryKey,
  type Expense,
  type ExpensesQuery,
  type Page,
} from '@cashier/core';
import { sql } from 'kysely';
import { z } from 'zod';
import { lastBeforeMore, PAGE_SIZE } from '../books/paging';
import type { Db } from '../db/database';
import { decodeCursor, encodeCursor } from '../http/cursor';
import { toExpense } from './records';

const placeSchema = z.tuple([dateField, z.int()]);

export async function listExpenses(
  db: Db,
  businessId: string,
  { from, to, category, cursor }: ExpensesQuery,
): Promise<Page<Expense>> {
  let expenses = db
    .selectFrom('expenses')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('deleted', '=', 0);
  if (cursor) {
    const [date, arrival] = decodeCursor(placeSchema, cursor);
    expenses = expenses.where(sql<boolean>`("date", "arrival") < (${date}, ${arrival})`);
  }
  if (from) expenses = expenses.where('date', '>=', from);
  if (to) expenses = expenses.where('date', '<=', to);
  if (category) expenses = expenses.where('categoryKey', '=', expenseCategoryKey(category));

  const rows = await expenses
    .orderBy('date', 'desc')
    .orderBy('arrival', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const last = lastBeforeMore(rows);
  return {
    items: rows.slice(0, PAGE_SIZE).map(toExpense),
    next: last ? encodeCursor([last.date, last.arrival]) : null,
  };
}
