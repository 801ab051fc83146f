import { z } from 'zod';
import { idField, moneyFigure } from '../input/fields';
import { datedListQuery } from '../input/queries';
import { postingSchema } from '../money/queries';
import { PAYMENT_METHODS } from '../sales/methods';
import { shiftSchema } from './records';

export const shiftsQuery = datedListQuery.safeExtend({
  memberId: idField.optional(),
  /** The day that the dates are held against. A difference is booked on the day of closing. */
  by: z.enum(['opening', 'closing']).optional(),
});

const tally = z.object({ count: z.int(), amount: moneyFigure });

/** A refund, or any other record but a sale that changed the drawer. Money out is negative. */
const shiftEntrySchema = postingSchema
  .omit({ balanceAfter: true })
  .extend({ inDrawer: z.boolean() });

export const shiftReportSchema = z.object({
  shift: shiftSchema,
  /** Completed sales, and what they were paid with. A split sale counts under each method. */
  sales: tally,
  methods: z.array(tally.extend({ method: z.enum(PAYMENT_METHODS) })),
  voided: tally,
  /** What the sales put in the drawer. */
  cashSales: moneyFigure,
  /** Newest first. */
  entries: z.array(shiftEntrySchema),
});

/** The shifts that one member closed in a period. `short` is 0 or below, and `over` 0 or above. */
export const cashierDifferenceSchema = z.object({
  memberId: z.string(),
  count: z.int(),
  short: moneyFigure,
  over: moneyFigure,
  difference: moneyFigure,
});

export type ShiftsQuery = z.infer<typeof shiftsQuery>;
export type ShiftEntry = z.infer<typeof shiftEntrySchema>;
export type ShiftReport = z.infer<typeof shiftReportSchema>;
export type CashierDifference = z.infer<typeof cashierDifferenceSchema>;
