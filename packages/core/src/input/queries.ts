import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { dateField, noteField, refusedAs } from './fields';
import { LIMITS } from './limits';

export const cursorField = noteField.optional();

export const datedListQuery = z
  .object({ from: dateField.optional(), to: dateField.optional(), cursor: cursorField })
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

export const periodListQuery = periodQuery.safeExtend({ cursor: cursorField });

export type PeriodListQuery = z.infer<typeof periodListQuery>;

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
