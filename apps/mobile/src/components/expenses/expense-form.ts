import { expenseFields } from '@cashier/core';
import type { ZodForm } from '@/components/form';

// `covers` is left out while the shop has no cost that an expense could cover.
export const expenseFormSchema = expenseFields.partial({ covers: true });

export type ExpenseForm = ZodForm<typeof expenseFormSchema>;
