import { z } from 'zod';
import { dateField } from '../input/fields';
import { cursorField } from '../input/queries';

export const stockReportQuery = z.object({ on: dateField, cursor: cursorField });

export type StockReportQuery = z.infer<typeof stockReportQuery>;

export const balanceQuery = z.object({ on: dateField.optional() });
export const monthsQuery = z.object({ to: dateField });
export const taxYearQuery = z.object({ year: z.coerce.number().int().min(1900).max(2999) });
