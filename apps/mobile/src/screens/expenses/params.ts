import type { Expense, LocalDate } from '@cashier/core';

export type ExpensesParams = {
  /** Any day of the month to show. */
  Expenses: { month?: LocalDate } | undefined;
  /** The whole record, since the device keeps only the last week's. */
  ExpenseForm: { expense?: Expense } | undefined;
};
