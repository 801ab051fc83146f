import { addYears, parseISO } from 'date-fns';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { dateField, idField, nameField, refusedAs, shortTextField } from './fields';
import { BRIDGE_TERMS, MOVE_TYPES, PAYMENT_METHODS } from './records';

const cursor = z.string().max(LIMITS.noteLength).optional();

const datedList = z
  .object({ from: dateField.optional(), to: dateField.optional(), cursor })
  .refine(({ from, to }) => !from || !to || from <= to, {
    ...refusedAs('period_reversed'),
    path: ['to'],
  });

export const periodQuery = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, { ...refusedAs('period_reversed'), path: ['to'] })
  .refine(({ from, to }) => parseISO(to) < addYears(parseISO(from), LIMITS.reportYears), {
    ...refusedAs('period_too_long'),
    path: ['to'],
  });

export const periodListQuery = periodQuery.safeExtend({ cursor });

export const salesQuery = datedList.safeExtend({
  memberId: idField.optional(),
  itemId: idField.optional(),
  paymentMethod: z.enum(PAYMENT_METHODS).optional(),
  status: z.enum(['completed', 'voided']).optional(),
  number: shortTextField.optional(),
  /** Only the sales that have some of this figure. */
  having: z.enum(['discount', 'tax']).optional(),
});

export const stockMovesQuery = datedList.safeExtend({
  productId: idField.optional(),
  type: z.enum(MOVE_TYPES).optional(),
  /** The moves behind one term of the stock bridge. */
  term: z.enum([...BRIDGE_TERMS, 'differences']).optional(),
});

export const expensesQuery = datedList.safeExtend({ category: nameField.optional() });

export const stockReportQuery = z.object({ on: dateField, cursor });

export type PeriodListQuery = z.infer<typeof periodListQuery>;
export type SalesQuery = z.infer<typeof salesQuery>;
export type StockMovesQuery = z.infer<typeof stockMovesQuery>;
export type ExpensesQuery = z.infer<typeof expensesQuery>;
export type StockReportQuery = z.infer<typeof stockReportQuery>;
