import type { RouteTable } from '@/navigation/types';
import { ExpenseFormScreen } from './expense-form-screen';
import { ExpensesScreen } from './expenses-screen';
import type { ExpensesParams } from './params';

export const expensesRoutes: RouteTable<ExpensesParams> = {
  Expenses: { screen: ExpensesScreen, permission: 'seeBooks' },
  ExpenseForm: { screen: ExpenseFormScreen, permission: 'recordExpenses' },
};
