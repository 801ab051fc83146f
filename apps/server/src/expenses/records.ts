import type { Expense } from '@cashier/core';
import { findsById } from '../db/find-by-id';
import { toIsoOrNull } from '../db/values';
import type { ExpenseRow } from './tables';

export const findExpenses = findsById('expenses');

export function toExpense(row: ExpenseRow): Expense {
  const { id, businessId, date, category, amount, note, memberId, shiftId } = row;
  const { paidFrom, dueDate, covers, months, endedOn } = row;
  const flags = { equipment: row.equipment === 1, deleted: row.deleted === 1 };
  const terms = {
    paidFrom,
    dueDate,
    covers,
    months,
    endedOn,
    shiftId,
    enteredAt: toIsoOrNull(row.enteredAt),
  };
  return { id, businessId, date, category, amount, note, memberId, ...terms, ...flags, leftOut: 0 };
}
