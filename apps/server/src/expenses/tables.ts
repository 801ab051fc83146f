import type { LocalDate, Money } from '@cashier/core';
import type { Flag } from '../db/values';

export interface ExpenseRow {
  businessId: string;
  id: string;
  arrival: number;
  date: LocalDate;
  category: string;
  /** The category whatever its letter case and spacing. */
  categoryKey: string;
  amount: Money;
  leftOut: Money;
  note: string;
  memberId: string;
  deleted: Flag;
  changeSeq: number;
}

export interface ExpenseTables {
  expenses: ExpenseRow;
}
