import { expenseFields, moneyField, refusedAs } from '@cashier/core';
import type { ZodForm } from '@/components/form';

export const expenseFormSchema = expenseFields
  .extend({
    /** The part of the amount that the products' extra costs have counted already. */
    leftOut: moneyField.nullable(),
    /** How much of the month's extra costs is still there to leave out. */
    mostLeftOut: moneyField,
  })
  .refine(({ leftOut, mostLeftOut }) => (leftOut ?? 0) <= mostLeftOut, {
    ...refusedAs('too_much_left_out'),
    path: ['leftOut'],
  })
  .refine(({ amount, leftOut }) => (leftOut ?? 0) < amount, {
    ...refusedAs('nothing_left_to_record'),
    path: ['leftOut'],
  });

export type ExpenseForm = ZodForm<typeof expenseFormSchema>;
