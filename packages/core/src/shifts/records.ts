import { z } from 'zod';
import { everyRow, syncedTable } from '../changes/synced-table';
import { moneyFigure } from '../input/fields';
import { localDateAt } from '../time/periods';

const text = z.string();

const NEVER = '9999-12-31';

const shiftCountSchema = z.object({
  memberId: text,
  at: text,
  counted: moneyFigure,
  byManager: z.boolean(),
  /** A manager's may name the difference. */
  note: text.optional(),
});

export const shiftSchema = z.object({
  id: text,
  businessId: text,
  memberId: text,
  /** The installation whose drawer it is. */
  deviceId: text.nullable(),
  openedAt: text,
  closedAt: text.nullable(),
  float: moneyFigure,
  /** As it was entered, before any correction. */
  firstFloat: moneyFigure,
  counted: moneyFigure.nullable(),
  /** Every count that was entered, in order of arrival. */
  counts: z.array(shiftCountSchema),
  /** The float, and the cash that the shift's records brought in and took out. */
  expected: moneyFigure.optional(),
  /** Counted less expected. Null while it is open. */
  difference: moneyFigure.nullable().optional(),
});

export type ShiftCount = z.infer<typeof shiftCountSchema>;
export type Shift = z.infer<typeof shiftSchema>;

/** A cashier gets everyone's, since members take turns at one drawer. */
export const shiftTable = syncedTable(shiftSchema, {
  seenBy: 'seeShop',
  seesRow: everyRow,
  dayOf: ({ closedAt }, utcOffset) => (closedAt ? localDateAt(closedAt, utcOffset) : NEVER),
  fields: {
    id: 'seeShop',
    businessId: 'seeShop',
    memberId: 'seeShop',
    deviceId: 'seeShop',
    openedAt: 'seeShop',
    closedAt: 'seeShop',
    float: 'seeShop',
    firstFloat: 'seeShop',
    counted: 'seeShop',
    counts: {
      memberId: 'seeShop',
      at: 'seeShop',
      counted: 'seeShop',
      byManager: 'seeShop',
      note: 'seeBooks',
    },
    expected: 'seeBooks',
    difference: 'seeBooks',
  },
});
