import { z } from 'zod';
import { periodQuery } from '../input/queries';
import { LANGUAGES } from '../numbers/number-format';

export const EXPORT_FILES = [
  'books.xlsx',
  'sales.csv',
  'items.csv',
  'expenses.csv',
  'stock.csv',
  'journal.csv',
  'books.journal',
] as const;

export type ExportFile = (typeof EXPORT_FILES)[number];

export const WORKBOOK_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function mediaTypeOf(file: ExportFile): string {
  if (file.endsWith('.xlsx')) return WORKBOOK_TYPE;
  return file.endsWith('.csv') ? 'text/csv' : 'text/plain';
}

export const languageQuery = z.object({ language: z.enum(LANGUAGES).optional() });

/** Only the workbook has a language: programs read the other files. */
export const exportQuery = periodQuery.safeExtend(languageQuery.shape);

export type ExportQuery = z.infer<typeof exportQuery>;
