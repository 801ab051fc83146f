import { z } from 'zod';
import { carriedFields } from '../catalog/saves';
import {
  dateField,
  idField,
  instantField,
  moneyField,
  nameField,
  noteField,
  positiveMoneyField,
  refusedAs,
} from '../input/fields';
import { LIMITS } from '../input/limits';
import { RuleError } from '../input/problems';
import { paidFromField } from '../money/places';
import { addMoney } from '../numbers/money';
import { COVERS, type Covers } from './records';

const monthsField = z
  .int(refusedAs('invalid_months'))
  .min(1, refusedAs('invalid_months'))
  .max(LIMITS.spreadMonths, refusedAs('invalid_months'));

export const expenseFields = z.object({
  date: dateField,
  category: nameField,
  amount: positiveMoneyField,
  note: noteField,
  paidFrom: paidFromField,
  dueDate: dateField.nullable(),
  covers: z.enum(COVERS).nullable(),
  months: monthsField.nullable(),
  equipment: z.boolean(),
  endedOn: dateField.nullable(),
});

export const expensePayload = expenseFields.partial().extend({
  id: idField,
  paidFrom: paidFromField.nullish(),
  shiftId: idField.nullish(),
  /** A new one counts as entered then, as one that was forgotten until its shift had closed. */
  enteredAt: instantField.nullish(),
  /** As 0.1.0 sent it: paid on top of `amount`, for extra costs. */
  leftOut: moneyField.optional(),
});

export type ExpenseFields = z.output<typeof expenseFields>;
type ExpensePatch = Omit<z.output<typeof expensePayload>, 'id'>;

/** What a save says that its category covers; undefined if it does not say. */
export function coversAnswerIn({ covers, leftOut }: ExpensePatch): Covers | null | undefined {
  return leftOut ? 'extra' : covers;
}

/** An expense's fields after an `expense.save`; `current` is undefined for a new one. */
export function savedExpenseFields(
  current: ExpenseFields | undefined,
  patch: ExpensePatch,
): ExpenseFields {
  const saved = { ...current, ...carriedFields({ ...patch, covers: coversAnswerIn(patch) }) };
  const { date, category, note = '', dueDate = null, covers = null } = saved;
  const { months = null, equipment = false, endedOn = null } = saved;
  if (date === undefined) throw new RuleError('required', 'date');
  if (category === undefined) throw new RuleError('required', 'category');
  if (saved.amount === undefined) throw new RuleError('required', 'amount');
  if (equipment && months === null) throw new RuleError('required', 'months');
  if (endedOn && endedOn < date) throw new RuleError('period_reversed', 'endedOn');
  const amount =
    patch.amount && patch.leftOut ? addMoney(patch.amount, patch.leftOut) : saved.amount;
  const paidFrom = saved.paidFrom ?? 'owner';
  return { date, category, amount, note, paidFrom, dueDate, covers, months, equipment, endedOn };
}
