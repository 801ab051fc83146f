import { expenseFields } from '@cashier/core';
import type { ZodForm } from '@/components/form';

export const expenseFormSchema = expenseFields
  .pick({ date: true, category: true, amount: true, note: true })
  // Left out while the shop has no cost that an expense could cover.
  .extend({ covers: expenseFields.shape.covers.optional() });

export type ExpenseForm = ZodForm<typeof expenseFormSchema>;
