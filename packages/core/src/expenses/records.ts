import { z } from 'zod';
import { everyRow, syncedTable } from '../changes/synced-table';
import { moneyFigure } from '../input/fields';

const text = z.string();

export const expenseSchema = z.object({
  id: text,
  businessId: text,
  date: text,
  category: text,
  amount: moneyFigure,
  /** Paid on top of `amount`, but counted in the products' extra costs instead of here. */
  leftOut: moneyFigure,
  note: text,
  memberId: text,
  deleted: z.boolean(),
});

export type Expense = z.infer<typeof expenseSchema>;

export const expenseTable = syncedTable(expenseSchema, {
  seenBy: 'seeBooks',
  seesRow: everyRow,
  dayOf: ({ date }) => date,
  fields: {
    id: 'seeBooks',
    businessId: 'seeBooks',
    date: 'seeBooks',
    category: 'seeBooks',
    amount: 'seeBooks',
    leftOut: 'seeBooks',
    note: 'seeBooks',
    memberId: 'seeBooks',
    deleted: 'seeBooks',
  },
});
