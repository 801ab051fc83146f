import type { Expense } from '@cashier/core';
import type { ExpenseRow } from './tables';

export function toExpense(row: ExpenseRow): Expense {
  const { id, businessId, date, category, amount, leftOut, note, memberId } = row;
  const deleted = row.deleted === 1;
  return { id, businessId, date, category, amount, leftOut, note, memberId, deleted };
}
