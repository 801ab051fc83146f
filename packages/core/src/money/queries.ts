import { z } from 'zod';
import { LISTED_FIGURES } from '../books/accounts';
import { ACTIVITIES, CASH_SOURCES } from '../books/topics';
import { expenseSchema } from '../expenses/records';
import { dateField, moneyFigure, nameField, refusedAs } from '../input/fields';
import { cursorField, datedListQuery } from '../input/queries';
import { shiftSchema } from '../shifts/records';
import { placeField } from './places';
import { moneyCountSchema, moneyMoveSchema } from './records';

const text = z.string();

export const debtsQuery = z.object({ on: dateField.optional(), cursor: cursorField });

/** Each amount is positive on its usual side. */
export const debtSchema = z.object({
  place: text,
  name: text,
  balance: moneyFigure,
  overdue: moneyFigure,
  /** The earliest due date of what is unpaid. */
  dueDate: text.nullable(),
  /** What falls due on that date. */
  due: moneyFigure,
});

const SELECTORS = {
  place: placeField.optional(),
  /** A figure of the statements that is not a place. */
  account: z.enum(Object.keys(LISTED_FIGURES) as (keyof typeof LISTED_FIGURES)[]).optional(),
  /** An expense category, with the parts of spread expenses. */
  category: nameField.optional(),
  /** An activity of the cash flow, over all money accounts; or one of its lines. */
  flow: z.enum(ACTIVITIES).optional(),
  source: z.enum(CASH_SOURCES).optional(),
};

export const postingsQuery = datedListQuery
  .safeExtend(SELECTORS)
  .refine((query) => Object.keys(SELECTORS).filter((name) => query[name as 'place']).length === 1, {
    ...refusedAs('one_selector_needed'),
    path: ['place'],
  });

export const postingSchema = z.object({
  /** For the kind `day`, a sum with no one record behind it, this is the date. */
  recordId: text,
  /** The kind of item that made the record. */
  kind: text,
  at: text,
  /** A debit is positive. */
  amount: moneyFigure,
  /** Null in a list that is only a part of its accounts' postings. */
  balanceAfter: moneyFigure.nullable(),
  /** The place, or else the account, on the other side. */
  other: text,
  dueDate: text.nullable(),
  /** The record, or for a sale and a refund what names it. */
  sale: z.object({ id: text, number: text }).optional(),
  expense: expenseSchema.optional(),
  move: moneyMoveSchema.optional(),
  count: moneyCountSchema.optional(),
  shift: shiftSchema.optional(),
});

export type DebtsQuery = z.infer<typeof debtsQuery>;
export type Debt = z.infer<typeof debtSchema>;
export type PostingsQuery = z.infer<typeof postingsQuery>;
export type ListedPosting = z.infer<typeof postingSchema>;
