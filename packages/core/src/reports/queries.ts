import { z } from 'zod';
import { dateField } from '../input/fields';
import { cursorField } from '../input/queries';

export const stockReportQuery = z.object({ on: dateField, cursor: cursorField });

export type StockReportQuery = z.infer<typeof stockReportQuery>;
