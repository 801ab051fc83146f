import type { Expense, Figure, LocalDate, Period } from '@cashier/core';
import { ExpenseFormScreen } from '@/screens/detail/expense-form-screen';
import { ExpensesScreen } from '@/screens/detail/expenses-screen';
import { FigureScreen } from '@/screens/detail/figure-screen';
import { ItemProfitScreen } from '@/screens/detail/item-profit-screen';
import type { RouteTable } from './types';

export type ReportsParams = {
  Figure: { figure: Figure; period: Period };
  ItemProfit: { period: Period };
  /** Any day of the month to show. */
  Expenses: { month?: LocalDate } | undefined;
  /** The whole record, since the device keeps only the last week's. */
  ExpenseForm: { expense?: Expense } | undefined;
};

export const reportsRoutes: RouteTable<ReportsParams> = {
  Figure: { screen: FigureScreen, permission: 'seeBooks' },
  ItemProfit: { screen: ItemProfitScreen, permission: 'seeBooks' },
  Expenses: { screen: ExpensesScreen, permission: 'seeBooks' },
  ExpenseForm: { screen: ExpenseFormScreen, permission: 'recordExpenses' },
};
