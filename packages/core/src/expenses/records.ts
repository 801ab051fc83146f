import { z } from 'zod';
import { everyRow, syncedTable } from '../changes/synced-table';
import { moneyFigure } from '../input/fields';

/** The costs of goods that an expense can pay for: labour and packaging, or unstocked goods. */
export const COVERS = ['extra', 'goods'] as const;
export type Covers = (typeof COVERS)[number];

const text = z.string();
const covers = z.enum(COVERS).nullable();

export const expenseSchema = z.object({
  id: text,
  businessId: text,
  date: text,
  category: text,
  amount: moneyFigure,
  note: text,
  paidFrom: text,
  dueDate: text.nullable(),
  covers,
  /** It is spread over this many months. */
  months: z.int().nullable(),
  equipment: z.boolean(),
  /** The day on which all that was left of a spread expense fell. */
  endedOn: text.nullable(),
  shiftId: text.nullish(),
  memberId: text,
  /** When it was first saved. Release 0.1.0 did not keep that. */
  enteredAt: text.nullish(),
  deleted: z.boolean(),
  /** A field of 0.1.0. What it held is now part of `amount`. */
  leftOut: z.literal(0).optional(),
});

/** The latest answer that anyone gave for a category. Its id is the `expenseCategoryKey`. */
const coversAnswerSchema = z.object({ id: text, businessId: text, covers });

export type Expense = z.infer<typeof expenseSchema>;
export type CoversAnswer = z.infer<typeof coversAnswerSchema>;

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
    note: 'seeBooks',
    paidFrom: 'seeBooks',
    dueDate: 'seeBooks',
    covers: 'seeBooks',
    months: 'seeBooks',
    equipment: 'seeBooks',
    endedOn: 'seeBooks',
    shiftId: 'seeBooks',
    memberId: 'seeBooks',
    enteredAt: 'seeBooks',
    deleted: 'seeBooks',
    leftOut: 'seeBooks',
  },
});

export const coversAnswerTable = syncedTable(coversAnswerSchema, {
  seenBy: 'seeBooks',
  seesRow: everyRow,
  dayOf: null,
  fields: { id: 'seeBooks', businessId: 'seeBooks', covers: 'seeBooks' },
});
