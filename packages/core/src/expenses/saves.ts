import { z } from 'zod';
import { carriedFields } from '../catalog/saves';
import { dateField, moneyField, nameField, noteField, positiveMoneyField } from '../input/fields';
import { RuleError } from '../input/problems';
import { NO_MONEY } from '../numbers/money';

export const expenseFields = z.object({
  date: dateField,
  category: nameField,
  amount: positiveMoneyField,
  leftOut: moneyField,
  note: noteField,
});

export type ExpenseFields = z.output<typeof expenseFields>;

/** An expense's fields after an `expense.save`; `current` is undefined for a new one. */
export function savedExpenseFields(
  current: ExpenseFields | undefined,
  patch: Partial<ExpenseFields>,
): ExpenseFields {
  const saved = { ...current, ...carriedFields(patch) };
  const { date, category, amount, leftOut = NO_MONEY, note = '' } = saved;
  if (date === undefined) throw new RuleError('required', 'date');
  if (category === undefined) throw new RuleError('required', 'category');
  if (amount === undefined) throw new RuleError('required', 'amount');
  return { date, category, amount, leftOut, note };
}
