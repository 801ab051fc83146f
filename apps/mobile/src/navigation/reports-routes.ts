import { ExpensesScreen } from '@/screens/detail/expenses-screen';
import { ExpenseFormScreen } from '@/screens/detail/expense-form-screen';
import type { RouteTable } from './types';

export type ReportsParams = {
  Expenses: undefined;
  ExpenseForm: { expenseId?: string } | undefined;
};

export const reportsRoutes: RouteTable<ReportsParams> = {
  Expenses: { screen: ExpensesScreen, permission: 'seeBooks' },
  ExpenseForm: { screen: ExpenseFormScreen, permission: 'recordExpenses' },
};
