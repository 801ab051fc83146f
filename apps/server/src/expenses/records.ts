import type { Expense } from '@cashier/core';
import type { ExpenseRow } from './tables';

export function toExpense(row: ExpenseRow): Expense {
  const { id, businessId, date, category, amount, note, memberId } = row;
  return { id, businessId, date, category, amount, note, memberId, deleted: row.deleted === 1 };
}
